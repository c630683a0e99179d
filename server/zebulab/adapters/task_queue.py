"""The Celery application, and the API's way to wake its worker."""

import logging
from collections.abc import Iterable
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from zebulab.adapters.redis_options import REDIS_TIMEOUT_SECONDS, build_key_prefix
from zebulab.settings import Settings

DELIVERY_TASK_NAME = "deliver_outbox_message"

logger = logging.getLogger(__name__)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("zebulab", broker=str(settings.redis_url))
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": build_key_prefix(settings),
            # Without these, sending a task blocks for over a minute on an unresponsive Redis.
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        task_publish_retry=False,
        task_ignore_result=True,
    )
    return celery


class TaskQueue:
    def __init__(self, celery: Celery) -> None:
        self.celery = celery

    def request_deliveries(self, message_ids: Iterable[UUID]) -> None:
        """Blocks. Never raises for an unavailable Redis: the sweep delivers the messages."""
        try:
            for message_id in message_ids:
                self.celery.send_task(DELIVERY_TASK_NAME, args=(str(message_id),))
        except OperationalError as error:
            logger.warning("Deliveries were left to the sweep: %s", type(error).__name__)
