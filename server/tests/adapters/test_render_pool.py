import asyncio
import os
import signal
import subprocess
import sys
from concurrent.futures.process import BrokenProcessPool

import pytest

from tests.support.database import SERVER_DIRECTORY
from tests.support.polling import TIMEOUT_SECONDS
from zebulab.adapters.render_pool import run_in_render_pool

KILLED_PARENT_SCRIPT = """
import asyncio, os, signal
from zebulab.adapters.render_pool import run_in_render_pool

asyncio.run(run_in_render_pool(os.getpid))
os.kill(os.getpid(), signal.SIGKILL)
"""


def get_child_pid():
    return asyncio.run(run_in_render_pool(os.getpid))


def test_call_runs_in_another_process():
    assert get_child_pid() != os.getpid()


def test_exception_reaches_the_caller():
    with pytest.raises(ValueError, match="invalid literal"):
        asyncio.run(run_in_render_pool(int, "text"))


def test_call_succeeds_after_a_child_is_killed():
    killed_pid = get_child_pid()
    os.kill(killed_pid, signal.SIGKILL)

    assert get_child_pid() != killed_pid


def test_call_that_always_crashes_fails_and_leaves_the_pool_usable():
    with pytest.raises(BrokenProcessPool):
        asyncio.run(run_in_render_pool(os._exit, 1))

    assert get_child_pid() != os.getpid()


def test_children_exit_with_a_killed_parent():
    # The children inherit the output pipes, so `run` returns only after all of them have exited.
    parent = subprocess.run(
        [sys.executable, "-c", KILLED_PARENT_SCRIPT],
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert parent.returncode == -signal.SIGKILL
