from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(*functions):
    """Start `functions` together, one per thread, and return their results in argument order."""
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))
