"""The API is killed at the last write of a request, and the app then repeats the request."""

from uuid import uuid4

import httpx2

from tests.faults.database_state import interrupt_request, read_all_rows, wait_for_rollback
from tests.support.notifications import list_notification_types
from tests.support.responses import get_values, read_body, read_pdf_text
from zebulab.models.notifications import OutboxMessage
from zebulab.models.orders import OrderEvent


def assert_crash_changes_nothing(api_process, database, send_request, model):
    expected_rows = read_all_rows(database)

    future = interrupt_request(database, send_request, model=model, interrupt=api_process.stop)
    api_process.start()
    wait_for_rollback(database)

    assert isinstance(future.exception(), httpx2.TransportError)
    assert read_all_rows(database) == expected_rows


def test_interrupted_submission_is_stored_once_by_its_retry(
    api_process, process_http, database, client, vet, outbox, today
):
    vet.http = process_http
    acknowledged_order = client.create_order(dispatchDate=today)
    body = {"dispatchDate": today, "idempotencyKey": str(uuid4())}

    assert_crash_changes_nothing(
        api_process, database, lambda: vet.submit_order(**body), OutboxMessage
    )
    order = read_body(vet.submit_order(**body))
    outbox.deliver_all()

    order_ids = get_values(client.list_items("/orders"), "id")
    assert sorted(order_ids) == sorted([acknowledged_order["id"], order["id"]])
    assert len(client.get_order(order)["samples"]) == 2
    assert list_notification_types(client) == ["approval_needed"]


def test_interrupted_publication_is_stored_once_by_its_retry(
    api_process, database, orders, client, lab, outbox, mailbox, today
):
    order = orders.create_ready_to_publish(dispatchDate=today)

    assert_crash_changes_nothing(
        api_process, database, lambda: lab.publish_report(order), OrderEvent
    )
    order = orders.publish_order(order)
    outbox.deliver_all()

    assert client.get_report(order)["revisionNumber"] == 1
    assert order["code"] in read_pdf_text(client.get(f"/reports/{order['reportId']}/pdf"))
    assert list_notification_types(client) == ["report_available_client", "samples_received"]
    assert get_values(mailbox.messages, "Subject") == [f"Report available: {order['code']}"]
