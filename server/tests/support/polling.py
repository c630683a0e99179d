import time

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def wait_until(predicate, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"Timeout after {TIMEOUT_SECONDS} s: {description}"
        time.sleep(POLL_INTERVAL_SECONDS)
