from datetime import timedelta

import pytest
from sqlalchemy import insert, select

from tests.support.clock import START_TIME
from zebulab.models.accounts import OneTimeCode, PasskeyChallenge, RateLimitCounter, UserSession
from zebulab.models.notifications import OutboxMessage
from zebulab.services.purge import purge_expired_rows

LATER_TIME = START_TIME + timedelta(seconds=1)
ROW_BUILDERS = {
    OneTimeCode: lambda key: {"email": key, "code_hmac": b"", "attempt_count": 0},
    PasskeyChallenge: lambda key: {"challenge": key.encode()},
    RateLimitCounter: lambda key: {"key": key, "request_count": 1},
}


def insert_row(database, model, key, expires_at):
    database.execute(insert(model).values(**ROW_BUILDERS[model](key), expires_at=expires_at))


@pytest.mark.parametrize("model", ROW_BUILDERS)
def test_purge_deletes_only_expired_rows(factory, database, model):
    insert_row(database, model, "expired", START_TIME)
    insert_row(database, model, "valid", LATER_TIME)

    factory.run_service(purge_expired_rows)

    assert database.fetch_value(select(model.expires_at)) == LATER_TIME


def test_purge_deletes_only_expired_sessions(factory, database, settings, clock, lab):
    clock.advance(days=settings.session_lifetime_days)
    client = factory.create_client("Vidal Farms")

    factory.run_service(purge_expired_rows)

    assert str(database.fetch_value(select(UserSession.user_id))) == client.user["id"]


def test_purge_deletes_only_delivered_messages(factory, database, orders, outbox):
    orders.create_in_progress()
    outbox.deliver_all()
    orders.create_in_progress()

    factory.run_service(purge_expired_rows)

    assert database.fetch_value(select(OutboxMessage.delivered_at)) is None


def test_purge_skips_a_row_that_a_request_has_locked(factory, database):
    insert_row(database, RateLimitCounter, "locked", START_TIME)

    with database.engine.begin() as connection:
        connection.execute(select(RateLimitCounter).with_for_update())
        factory.run_service(purge_expired_rows)

    assert database.fetch_value(select(RateLimitCounter.key)) == "locked"
