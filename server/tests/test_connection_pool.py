import asyncio

import pytest
from sqlalchemy import exc, select

from zebulab.connection_pool import FairPool
from zebulab.database import create_read_engine


def run_with_engine(settings, use_engine, **pool_options):
    async def call_and_dispose():
        engine = create_read_engine(
            settings, poolclass=FairPool, pool_size=1, max_overflow=0, **pool_options
        )
        try:
            return await use_engine(engine)
        finally:
            await engine.dispose()

    return asyncio.run(call_and_dispose())


async def fetch_number(engine, number):
    async with engine.connect() as connection:
        return await connection.scalar(select(number))


def test_waiter_is_served_before_a_later_caller(settings):
    async def compete_for_connection(engine):
        connection = await engine.connect()
        waiter = asyncio.create_task(fetch_number(engine, 1))
        await asyncio.sleep(0)
        await connection.close()
        await fetch_number(engine, 2)
        return waiter.done()

    assert run_with_engine(settings, compete_for_connection)


def test_pool_is_usable_after_waiters_time_out(settings):
    async def exhaust_pool(engine):
        async with engine.connect():
            for waiter in [asyncio.create_task(fetch_number(engine, 1)) for _ in range(4)]:
                with pytest.raises(exc.TimeoutError):
                    await waiter
        return await fetch_number(engine, 2)

    assert run_with_engine(settings, exhaust_pool, pool_timeout=0.05) == 2
