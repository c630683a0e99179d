"""A connection pool that serves waiting requests in order of arrival."""

import asyncio
from functools import cached_property

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection, exc
from sqlalchemy.util import await_


class FairPool(AsyncAdaptedQueuePool):
    """In the base class, a new caller can take a returned connection before a woken waiter runs.

    That waiter then rejoins the end of the queue, and under load it starves until `pool_timeout`.
    Here only the holder of a FIFO lock waits for a connection.
    """

    @cached_property
    def checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    async def acquire_checkout_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self.checkout_lock.acquire()
        except TimeoutError:
            raise exc.TimeoutError(f"No connection within pool_timeout={self.timeout()}") from None

    def connect(self) -> PoolProxiedConnection:
        await_(self.acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self.checkout_lock.release()
