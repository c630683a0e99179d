"""`client` and `lab` are created in process, and then call the API in `api_process`."""

import httpx2
import pytest

from tests.faults.processes import (
    build_environment,
    create_api_process,
    create_redis_process,
    create_worker_process,
)
from tests.support.mailbox import LOOPBACK_ADDRESS

# A request that waits for an unavailable Redis with Celery's defaults takes over a minute.
REQUEST_TIMEOUT_SECONDS = 15


@pytest.fixture
def clock():
    """Leaves the time unfrozen, since child processes read the system clock."""


@pytest.fixture
def redis_process(tmp_path):
    with create_redis_process(tmp_path) as process:
        yield process


@pytest.fixture
def environment(settings, database, redis_process):
    return build_environment(settings, redis_url=f"redis://{LOOPBACK_ADDRESS}:{redis_process.port}")


@pytest.fixture
def worker_process(environment):
    with create_worker_process(environment) as process:
        yield process


@pytest.fixture
def api_process(environment):
    with create_api_process(environment) as process:
        yield process


@pytest.fixture
def process_http(api_process):
    base_url = f"http://{LOOPBACK_ADDRESS}:{api_process.port}"
    with httpx2.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False) as http:
        yield http


@pytest.fixture
def client(client, process_http):
    client.http = process_http
    return client


@pytest.fixture
def lab(lab, process_http):
    lab.http = process_http
    return lab
