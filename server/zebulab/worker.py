"""The Celery worker. Run it with `celery --app zebulab.worker worker --beat`."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar
from uuid import UUID

from celery.signals import setup_logging
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncSession

from zebulab.adapters.event_bus import EventBus
from zebulab.adapters.task_queue import DELIVERY_TASK_NAME, TaskQueue, create_celery
from zebulab.database import create_database_engine, create_session
from zebulab.logs import configure_logging
from zebulab.services.dispatch import Dispatcher
from zebulab.services.outbox_delivery import deliver_message, list_due_message_ids
from zebulab.services.purge import purge_expired_rows
from zebulab.settings import Settings

SWEEP_INTERVAL_SECONDS = 5
PURGE_INTERVAL_SECONDS = 900

ResultT = TypeVar("ResultT")

settings = Settings()
app = create_celery(settings)
task_queue = TaskQueue(app)
# Each task has an event loop of its own, and a pooled connection cannot outlive its loop.
engine = create_database_engine(settings, poolclass=NullPool)
# The default scheduler keeps a state file in the working directory, which is not needed here.
app.conf.beat_scheduler = "celery.beat:Scheduler"
# By default the worker exits after 100 failed attempts to reach Redis.
app.conf.broker_connection_max_retries = None
# A task that is lost with its worker or with Redis needs no redelivery: the sweep repeats it.
app.conf.beat_schedule = {
    "sweep_outbox": {
        "task": "sweep_outbox",
        "schedule": SWEEP_INTERVAL_SECONDS,
        "options": {"expires": SWEEP_INTERVAL_SECONDS},
    },
    "purge_database": {"task": "purge_database", "schedule": PURGE_INTERVAL_SECONDS},
}


@setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    configure_logging(settings.log_level)


def run_in_transaction(service: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    async def call_and_commit() -> ResultT:
        event_bus = EventBus(settings)
        try:
            async with create_session(engine) as session:
                result = await service(session)
                await session.commit()
            await Dispatcher(event_bus, task_queue, engine).dispatch_side_effects(session)
            return result
        finally:
            await event_bus.close()

    return asyncio.run(call_and_commit())


@app.task(name=DELIVERY_TASK_NAME)
def deliver_outbox_message(message_id: str) -> None:
    run_in_transaction(
        lambda session: deliver_message(session, settings=settings, message_id=UUID(message_id))
    )


@app.task(name="sweep_outbox")
def sweep_outbox() -> None:
    task_queue.request_deliveries(run_in_transaction(list_due_message_ids))


@app.task(name="purge_database")
def purge_database() -> None:
    run_in_transaction(purge_expired_rows)
