"""Fixtures for tests that use the API. A test that requests none needs no database."""

import os

import pytest
from alembic import command
from fastapi.testclient import TestClient

from tests.support.api_clients import ApiClient
from tests.support.clock import START_TIME, Clock
from tests.support.database import Database, create_temporary_database, run_alembic, seed_catalogue
from tests.support.factories import Factory, OrderFactory
from tests.support.mailbox import LOOPBACK_ADDRESS, run_smtp_server
from tests.support.outbox import Outbox
from tests.support.redis_keys import delete_redis_keys
from zebulab.domain.enums import Role
from zebulab.main import create_app
from zebulab.settings import Settings


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        run_alembic(url, command.upgrade, "head")
        seed_catalogue(url)
        yield url


@pytest.fixture(scope="session")
def shared_database(database_url):
    database = Database(database_url)
    yield database
    database.engine.dispose()


@pytest.fixture(scope="session")
def shared_mailbox():
    with run_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
def settings(database_url, shared_mailbox):
    """Change a value for one test with monkeypatch.setattr."""
    settings = Settings(
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL", "redis://localhost:6379"),
        secret_key=os.urandom(32).hex(),
        smtp_host=LOOPBACK_ADDRESS,
        smtp_port=shared_mailbox.port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        mail_from="Zebu Lab <lab@example.com>",
        lab_address="4 Mill Lane",
        lab_time_zone="Europe/Warsaw",
        passkey_rp_id="lab.example.com",
    )
    yield settings
    delete_redis_keys(settings)


@pytest.fixture(scope="session")
def shared_http(settings):
    with TestClient(create_app(settings)) as http:
        yield http


@pytest.fixture
def database(shared_database):
    """The migrated database, holding only tests/data/catalogue.json."""
    shared_database.reset()
    return shared_database


@pytest.fixture
def mailbox(shared_mailbox):
    shared_mailbox.messages.clear()
    return shared_mailbox


@pytest.fixture
def clock():
    with Clock() as clock:
        clock.set_time(START_TIME)
        yield clock


@pytest.fixture
def http(shared_http, database, mailbox, clock):
    """The application, with its database, mailbox and clock reset."""
    return shared_http


@pytest.fixture
def factory(http, database):
    return Factory(http, database)


@pytest.fixture
def outbox(http):
    return Outbox(http)


@pytest.fixture
def anonymous(http):
    return ApiClient(http)


@pytest.fixture
def client(factory):
    """A signed-in user of role `client`, with a business and one farm."""
    return factory.create_client("Vidal Farms")


@pytest.fixture
def other_client(factory):
    return factory.create_client("Brook Dairy")


@pytest.fixture
def vet(factory, client):
    """A veterinarian with an active link to `client`, without auto-share."""
    return factory.create_vet(client)


@pytest.fixture
def lab(factory):
    return factory.create_user(Role.LAB, "Priya Nair")


@pytest.fixture
def orders(factory, client, lab):
    return OrderFactory(factory, client, lab)
