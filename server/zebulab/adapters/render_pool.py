"""Child processes for PDFs and images. In a thread, rendering would hold the API's GIL."""

import asyncio
import multiprocessing
import os
import signal
from collections.abc import Callable
from concurrent.futures.process import BrokenProcessPool, ProcessPoolExecutor
from functools import cache, partial
from threading import Thread
from typing import ParamSpec, TypeVar

PROCESS_COUNT = 2

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def exit_with_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)


def initialise_child() -> None:
    # Ctrl-C reaches the whole process group, and the parent still finishes its open requests.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    # A parent that receives SIGKILL cannot shut the pool down.
    Thread(target=exit_with_parent, daemon=True).start()


@cache
def get_executor() -> ProcessPoolExecutor:
    """Children start on demand. A forked child would inherit the API's sockets and locks."""
    return ProcessPoolExecutor(
        PROCESS_COUNT, multiprocessing.get_context("spawn"), initializer=initialise_child
    )


def close_render_pool() -> None:
    if get_executor.cache_info().currsize:
        get_executor().shutdown(cancel_futures=True)
        get_executor.cache_clear()


async def submit_call(call: Callable[[], ResultT]) -> ResultT:
    executor = get_executor()
    try:
        return await asyncio.wrap_future(executor.submit(call))
    except BrokenProcessPool:
        # All pending calls fail together, and only the first one replaces the executor.
        if get_executor() is executor:
            get_executor.cache_clear()
        raise


async def run_in_render_pool(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """`function` must be picklable and free of side effects: it is retried once if a child dies."""
    call = partial(function, *args, **kwargs)
    try:
        return await submit_call(call)
    except BrokenProcessPool:
        return await submit_call(call)
