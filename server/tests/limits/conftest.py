"""API processes that all tests of this directory share. Each test resets their database."""

import pytest

from tests.faults.processes import build_environment, create_api_process
from tests.limits.api_process import IP_REQUEST_LIMIT, PROXY_ADDRESS, connect_to_process


@pytest.fixture
def clock():
    """Leaves the time unfrozen, since child processes read the system clock."""


@pytest.fixture(scope="package")
def environment(settings):
    return build_environment(settings, code_requests_per_ip=IP_REQUEST_LIMIT)


@pytest.fixture(scope="package")
def api_process(environment):
    with create_api_process(environment) as process:
        yield process


@pytest.fixture(scope="package")
def proxied_process(environment):
    with create_api_process(environment | {"FORWARDED_ALLOW_IPS": PROXY_ADDRESS}) as process:
        yield process


@pytest.fixture
def lab(lab, api_process):
    with connect_to_process(api_process) as lab.http:
        yield lab
