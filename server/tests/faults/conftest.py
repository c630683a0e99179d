"""PostgreSQL, Redis and SMTP are servers of these tests, never the configured ones.

`client` and `lab` are created in process, and then call the API in `api_process`.
"""

import os

import httpx2
import pytest
from alembic import command
from fastapi.testclient import TestClient

from tests.faults.database_state import wait_for_delivery
from tests.faults.postgresql import run_postgresql
from tests.faults.processes import (
    SmtpServer,
    build_environment,
    create_api_process,
    create_redis_process,
    create_worker_process,
)
from tests.support.database import Database, run_alembic, seed_catalogue
from tests.support.mailbox import LOOPBACK_ADDRESS
from zebulab.clock import get_today
from zebulab.main import create_app
from zebulab.settings import Settings

# A request that waits for an unavailable Redis with Celery's defaults takes over a minute.
REQUEST_TIMEOUT_SECONDS = 15


@pytest.fixture
def clock():
    """Leaves the time unfrozen, since child processes read the system clock."""


@pytest.fixture
def redis_process(tmp_path):
    with create_redis_process(tmp_path) as process:
        yield process


@pytest.fixture(scope="package")
def postgresql_process():
    with run_postgresql() as process:
        yield process


@pytest.fixture(scope="package")
def database_url(postgresql_process):
    url = postgresql_process.create_database("zebulab")
    run_alembic(url, command.upgrade, "head")
    seed_catalogue(url)
    return url


@pytest.fixture
def shared_database(postgresql_process, migrated_database):
    """Usable whatever state the previous test left PostgreSQL in."""
    if postgresql_process.child is None:
        postgresql_process.start()
    yield migrated_database
    migrated_database.engine.dispose()


@pytest.fixture(scope="package")
def migrated_database(database_url):
    return Database(database_url)


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
def mailbox(smtp_server):
    return smtp_server.mailbox


@pytest.fixture
def settings(database_url, redis_process, mailbox):
    return Settings(
        database_url=database_url,
        redis_url=f"redis://{LOOPBACK_ADDRESS}:{redis_process.port}",
        secret_key=os.urandom(32).hex(),
        log_level="INFO",
        smtp_host=LOOPBACK_ADDRESS,
        smtp_port=mailbox.port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        mail_from="lab@example.com",
        lab_address="4 Mill Lane",
        lab_time_zone="UTC",
    )


@pytest.fixture
def shared_http(settings):
    with TestClient(create_app(settings)) as http:
        yield http


@pytest.fixture
def today(settings):
    return get_today(settings.lab_time_zone).isoformat()


@pytest.fixture
def environment(settings, database, tmp_path_factory):
    # Without a bytecode cache, each start of a process compiles every library again.
    cache_directory = tmp_path_factory.getbasetemp() / "bytecode"
    cache_variables = {"PYTHONPYCACHEPREFIX": str(cache_directory), "PYTHONDONTWRITEBYTECODE": ""}
    return build_environment(settings) | cache_variables


@pytest.fixture
def worker_process(environment):
    with create_worker_process(environment) as process:
        yield process


@pytest.fixture
def connected_worker(worker_process, database, orders, today):
    """The worker has delivered `client` one notification of type samples_received."""
    orders.create_in_progress(dispatchDate=today)
    wait_for_delivery(database)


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
