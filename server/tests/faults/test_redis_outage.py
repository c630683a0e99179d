import pytest

from tests.faults.database_state import wait_for_delivery
from tests.support.notifications import list_notification_types
from tests.support.sockets import open_authenticated_socket


@pytest.mark.usefixtures("connected_worker")
@pytest.mark.parametrize(("begin_outage", "end_outage"), [("stop", "start"), ("suspend", "resume")])
def test_order_published_during_outage_notifies_once_after_it(
    redis_process, orders, client, database, mailbox, today, begin_outage, end_outage
):
    getattr(redis_process, begin_outage)()
    order = orders.create_delivered(dispatchDate=today)
    getattr(redis_process, end_outage)()
    wait_for_delivery(database)

    expected_types = ["report_available_client", "samples_received", "samples_received"]
    assert list_notification_types(client) == expected_types
    assert [mail["Subject"] for mail in mailbox.messages] == [f"Report available: {order['code']}"]


def test_worker_notification_reaches_the_socket(worker_process, api_process, client, orders, today):
    with open_authenticated_socket(api_process.port, client) as socket:
        orders.create_in_progress(dispatchDate=today)

        socket.receive_until("notification_created")

    assert list_notification_types(client) == ["samples_received"]


def test_socket_is_told_to_refetch_after_outage(redis_process, api_process, client):
    redis_process.stop()
    with open_authenticated_socket(api_process.port, client) as socket:
        redis_process.start()

        assert socket.receive_event()["type"] == "ready"


def test_api_stays_ready_without_redis(redis_process, anonymous):
    redis_process.stop()

    assert anonymous.get("/health/ready").status_code == 204
