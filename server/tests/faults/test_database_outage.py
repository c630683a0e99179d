import pytest
from fastapi.testclient import TestClient

from tests.faults.database_state import interrupt_request, read_all_rows, wait_for_delivery
from tests.support.notifications import list_notification_types
from tests.support.responses import get_values, read_error
from zebulab.main import create_app
from zebulab.models.orders import OrderEvent

UNAVAILABLE = (503, "service_unavailable")


@pytest.mark.usefixtures("connected_worker")
def test_publication_interrupted_by_a_restart_is_stored_once_by_its_retry(
    postgresql_process, database, orders, client, lab, mailbox, today
):
    order = orders.create_ready_to_publish(dispatchDate=today)
    wait_for_delivery(database)
    expected_rows = read_all_rows(database)

    future = interrupt_request(
        database,
        lambda: lab.publish_report(order),
        model=OrderEvent,
        interrupt=postgresql_process.stop,
    )
    postgresql_process.start()
    database.engine.dispose()

    assert read_error(future.result()) == UNAVAILABLE
    assert read_all_rows(database) == expected_rows

    orders.publish_order(order)
    wait_for_delivery(database)

    expected_types = ["report_available_client", "samples_received", "samples_received"]
    assert list_notification_types(client) == expected_types
    assert get_values(mailbox.messages, "Subject") == [f"Report available: {order['code']}"]


def test_api_is_live_but_not_ready_without_postgresql(postgresql_process, anonymous):
    postgresql_process.stop()

    assert anonymous.get("/health/live").status_code == 204
    assert read_error(anonymous.get("/health/ready")) == UNAVAILABLE


def test_first_requests_after_a_restart_succeed(postgresql_process, factory, today):
    client = factory.create_client("Vidal Farms")

    postgresql_process.stop()
    postgresql_process.start()

    assert client.create_order(dispatchDate=today)["status"] == "pending"


def test_exhausted_pool_refuses_requests_until_a_connection_is_free(settings, database):
    pool_settings = {"database_pool_size": 1, "database_pool_timeout_seconds": 0.1}
    with TestClient(create_app(settings.model_copy(update=pool_settings))) as http:
        with http.portal.wrap_async_context_manager(http.app.state.read_engine.connect()):
            assert read_error(http.get("/health/ready")) == UNAVAILABLE

        assert http.get("/health/ready").status_code == 204
