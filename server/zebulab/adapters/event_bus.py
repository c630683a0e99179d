"""Fans live events out to every API process, through one Redis channel."""

import asyncio
import logging
from collections.abc import AsyncIterator, Sequence

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from zebulab.adapters.redis_options import REDIS_TIMEOUT_SECONDS, build_key_prefix
from zebulab.schemas.live_events import AddressedEvent
from zebulab.settings import Settings

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


class EventBus:
    def __init__(self, settings: Settings) -> None:
        self.channel = f"{build_key_prefix(settings)}events"
        self.redis = Redis.from_url(
            str(settings.redis_url),
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )

    async def close(self) -> None:
        await self.redis.aclose()

    async def publish_events(self, events: Sequence[AddressedEvent]) -> None:
        """Never raises for an unavailable Redis: subscribers resynchronise when it returns."""
        try:
            for event in events:
                await self.redis.publish(self.channel, event.model_dump_json())
        except RedisError as error:
            logger.warning("Live events were not published: %s", type(error).__name__)

    async def receive_events(self) -> AsyncIterator[AddressedEvent | None]:
        """Yield events forever, and None after each subscription, as events may have been lost."""
        while True:
            try:
                async for event in self.receive_until_failure():
                    yield event
            except RedisError as error:
                logger.warning("The live event subscription failed: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def receive_until_failure(self) -> AsyncIterator[AddressedEvent | None]:
        async with self.redis.pubsub() as subscription:
            await subscription.subscribe(self.channel)
            is_awaiting_pong = False
            while True:
                message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None and is_awaiting_pong:
                    raise RedisError(f"No reply to PING within {PING_INTERVAL_SECONDS} s")
                is_awaiting_pong = message is None
                if message is None:
                    await subscription.ping()
                elif message["type"] == "subscribe":
                    yield None
                elif message["type"] == "message":
                    yield AddressedEvent.model_validate_json(message["data"])
