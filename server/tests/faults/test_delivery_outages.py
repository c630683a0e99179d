from sqlalchemy import func, select

from tests.faults.database_state import block_writes, wait_for_blocked_write, wait_for_delivery
from tests.faults.processes import create_worker_process
from tests.support.notifications import list_notification_types
from tests.support.polling import wait_until
from tests.support.responses import get_values
from zebulab.models.notifications import Notification, OutboxMessage

EXPECTED_TYPES = ["report_available_client", "samples_received"]


def test_task_of_a_killed_worker_notifies_once(
    environment, database, orders, outbox, client, mailbox, today
):
    order = orders.create_ready_to_publish(dispatchDate=today)
    outbox.deliver_all()
    orders.publish_order(order)

    # The task has updated its outbox row when it blocks on the insert of the notification.
    # Leaving the context kills the worker, and then releases the lock.
    with block_writes(database, Notification), create_worker_process(environment):
        wait_for_blocked_write(database)
    assert list_notification_types(client) == ["samples_received"]
    with create_worker_process(environment):
        wait_for_delivery(database)

    assert list_notification_types(client) == EXPECTED_TYPES
    assert get_values(mailbox.messages, "Subject") == [f"Report available: {order['code']}"]


def test_email_due_during_smtp_outage_is_sent_once_after_it(
    worker_process, smtp_server, database, orders, client, mailbox, today
):
    failure_count = select(func.count()).where(
        OutboxMessage.delivered_at.is_(None), OutboxMessage.attempt_count > 0
    )
    smtp_server.stop()
    order = orders.create_delivered(dispatchDate=today)
    wait_until(lambda: database.fetch_value(failure_count), "the e-mail has failed once")

    smtp_server.start()
    wait_for_delivery(database)

    assert list_notification_types(client) == EXPECTED_TYPES
    assert get_values(mailbox.messages, "Subject") == [f"Report available: {order['code']}"]
