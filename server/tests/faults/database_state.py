"""Stops another process's transaction at a chosen statement, and reads what it left."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import select, text

from tests.support.interleaving import SELECT_IS_BLOCKED
from tests.support.polling import wait_until
from zebulab.models.base import Base
from zebulab.models.notifications import OutboxMessage

SELECT_HAS_WRITER = text(
    "SELECT count(backend_xid) > 0 FROM pg_stat_activity WHERE backend_type = 'client backend'"
)


def read_all_rows(database):
    return {
        table.name: database.fetch_rows(select(table).order_by(*table.primary_key))
        for table in Base.metadata.sorted_tables
    }


@contextmanager
def block_writes(database, model):
    with database.engine.connect() as connection:
        connection.execute(text(f"LOCK TABLE {model.__tablename__} IN SHARE MODE"))
        try:
            yield
        finally:
            # Closing releases the lock. Unlike a rollback, it works when PostgreSQL is stopped.
            connection.invalidate()


def wait_for_blocked_write(database):
    wait_until(lambda: database.fetch_value(SELECT_IS_BLOCKED), "a statement waits for a lock")


def wait_for_rollback(database):
    wait_until(lambda: not database.fetch_value(SELECT_HAS_WRITER), "no transaction is open")


def interrupt_request(database, send_request, *, model, interrupt):
    """Call `interrupt` while `send_request` waits to write to `model`. Return its future."""
    with ThreadPoolExecutor(1) as executor, block_writes(database, model):
        future = executor.submit(send_request)
        wait_for_blocked_write(database)
        interrupt()
    return future


def wait_for_delivery(database):
    undelivered = select(OutboxMessage.id).where(OutboxMessage.delivered_at.is_(None))
    wait_until(lambda: not database.fetch_rows(undelivered), "every outbox message is delivered")
