from functools import partial
from uuid import uuid4

import pytest
from redis import Redis
from sqlalchemy import insert, select

from tests.support.concurrency import run_concurrently
from tests.support.mailbox import reserve_port
from tests.support.notifications import list_notification_types
from zebulab.adapters.redis_options import build_key_prefix
from zebulab.models.notifications import OutboxMessage
from zebulab.services.outbox_delivery import FIRST_RETRY_DELAY, delete_delivered_messages


@pytest.fixture
def failed_email(vet, outbox, settings, monkeypatch):
    """An approval's messages were delivered while SMTP refused connections."""
    vet.create_order()
    with reserve_port() as closed_port, monkeypatch.context() as patch:
        patch.setattr(settings, "smtp_port", closed_port)
        outbox.deliver_all()


def test_repeated_delivery_notifies_once(client, vet, outbox):
    vet.create_order()
    [message_id] = outbox.list_due_ids()

    outbox.deliver_message(message_id)
    outbox.deliver_message(message_id)

    assert list_notification_types(client) == ["approval_needed"]


def test_simultaneous_deliveries_send_one_email(vet, outbox, mailbox):
    vet.create_order()
    outbox.deliver_message(*outbox.list_due_ids())
    deliver_email = partial(outbox.deliver_message, *outbox.list_due_ids())

    run_concurrently(deliver_email, deliver_email)

    assert len(mailbox.messages) == 1


@pytest.mark.usefixtures("failed_email")
def test_smtp_failure_does_not_delay_the_inbox(client):
    assert list_notification_types(client) == ["approval_needed"]


@pytest.mark.usefixtures("failed_email")
def test_email_is_sent_after_the_retry_delay(outbox, mailbox, clock):
    clock.advance(seconds=FIRST_RETRY_DELAY.total_seconds())

    outbox.deliver_all()

    assert len(mailbox.messages) == 1


def test_database_error_postpones_the_message(client, outbox, database):
    payload = {"user_id": client.user["id"], "type": "samples_received", "order_id": str(uuid4())}
    database.execute(insert(OutboxMessage).values(topic="notification", payload=payload))

    outbox.deliver_message(*outbox.list_due_ids())

    assert outbox.list_due_ids() == []
    attempts = select(OutboxMessage.attempt_count, OutboxMessage.delivered_at)
    assert database.fetch_rows(attempts) == [(1, None)]


@pytest.mark.usefixtures("failed_email")
def test_purge_keeps_only_undelivered_messages(outbox, database):
    outbox.run_service(delete_delivered_messages)

    assert database.fetch_value(select(OutboxMessage.topic)) == "email"


def test_task_goes_to_the_queue_of_this_deployment(vet, settings):
    queue_key = f"{build_key_prefix(settings)}celery"
    with Redis.from_url(str(settings.redis_url)) as redis:
        initial_length = redis.llen(queue_key)

        vet.create_order()

        assert redis.llen(queue_key) == initial_length + 1
