"""Nothing of an unshared report reaches a linked veterinarian, by any GET route or event."""

import re
from types import SimpleNamespace

import pytest

from tests.support.api_server import run_api_server
from tests.support.attachments import attach_file, build_pdf
from tests.support.clock import START_TIME, Clock
from tests.support.crawler import Crawler
from tests.support.factories import Factory, OrderFactory
from tests.support.outbox import Outbox
from tests.support.responses import read_body
from tests.support.sockets import open_authenticated_socket

POSITIVE_VALUE = "3.71"
NEGATIVE_VALUE = "0.13"
COMMENTS = "Xylophone comment"
REOPENING_REASON = "Quasar reason"
ATTACHMENT_NAME = "Zeppelin findings.pdf"
ATTACHMENT_TEXT = "Juniper histology"
AMENDMENT_REASON = "Nebula amendment"
SECRETS = (
    POSITIVE_VALUE,
    COMMENTS,
    AMENDMENT_REASON,
    REOPENING_REASON,
    ATTACHMENT_NAME,
    ATTACHMENT_TEXT,
    "positive",
)
# UUIDs, generated e-mail addresses and order codes differ between two runs.
GENERATED_VALUE = re.compile(r"[0-9a-f-]{32,36}|ZL-\d+-\d+")


def create_orders(factory, clock, vet, value):
    """Create a provisional and a published order by both the client and `vet`.

    The client's report has an open amendment, and that of `vet` a published one.
    """
    lab = factory.create_user("lab", "Priya Nair")
    order_factory = OrderFactory(factory, vet.client, lab)
    orders = []
    for is_published in (False, True):
        for creator in (vet.client, vet):
            # Distinct creation times give the lists a fixed order.
            clock.advance(minutes=1)
            order = creator.create_order()
            if creator is vet:
                read_body(vet.client.approve_order(order))
            order_factory.finalise_order(order, value=value)
            read_body(lab.save_comments(order, COMMENTS))
            read_body(attach_file(lab, order, build_pdf(ATTACHMENT_TEXT), ATTACHMENT_NAME))
            read_body(lab.reopen_sample(order["samples"][0], REOPENING_REASON))
            if is_published:
                read_body(lab.finalise_sample(order["samples"][0]))
                order_factory.publish_order(order)
                read_body(lab.start_amendment(order, AMENDMENT_REASON))
                read_body(lab.save_comments(order, f"{COMMENTS}, corrected"))
                if creator is vet:
                    order_factory.publish_order(order)
            orders.append(order)
    Outbox(factory.http).deliver_all()
    return orders


def observe_as_vet(http, database, *, value, is_shared=False):
    """Return every body and event that a veterinarian gets. A colleague always has a share."""
    database.reset()
    factory = Factory(http, database)
    with Clock() as clock:
        clock.set_time(START_TIME)
        client = factory.create_client("Vidal Farms")
        factory.create_vet(client, auto_share=True)
        vet = factory.create_vet(client, auto_share=is_shared)
        with run_api_server(http) as port, open_authenticated_socket(port, vet) as socket:
            orders = create_orders(factory, clock, vet, value)
            # This request's event marks the end of the stream.
            read_body(client.set_auto_share(vet.link, auto_share=is_shared))
            events = socket.receive_until("links_changed")
        texts = ["Sow 1", "PRRS-AB", "RATIO", *(order["code"] for order in orders)]
        return SimpleNamespace(bodies=Crawler(vet, database, texts).fetch_bodies(), events=events)


def find_secrets(bodies):
    return {
        (path, secret)
        for path, texts in bodies.items()
        for secret in SECRETS
        if any(secret.lower() in text.lower() for text in texts)
    }


def mask_generated_values(bodies):
    return {
        path: {GENERATED_VALUE.sub("*", text) for text in texts} for path, texts in bodies.items()
    }


@pytest.fixture(scope="module")
def unshared(shared_http, shared_database):
    return observe_as_vet(shared_http, shared_database, value=POSITIVE_VALUE)


def test_get_routes_with_share_reveal_every_secret(shared_http, shared_database):
    """The control for the tests below: the crawler does find what is there."""
    shared = observe_as_vet(shared_http, shared_database, value=POSITIVE_VALUE, is_shared=True)

    assert {secret for _path, secret in find_secrets(shared.bodies)} == set(SECRETS)


def test_get_routes_without_share_reveal_no_secret(unshared):
    assert find_secrets(unshared.bodies) == set()


def test_get_routes_without_share_do_not_depend_on_flags(unshared, shared_http, shared_database):
    """Covers a flag or a count of flags in any form."""
    negative = observe_as_vet(shared_http, shared_database, value=NEGATIVE_VALUE)

    assert mask_generated_values(unshared.bodies) == mask_generated_values(negative.bodies)


def test_events_without_share_hold_only_a_type_and_ids(unshared):
    values = {value for event in unshared.events for value in event.values() if value}

    assert {GENERATED_VALUE.sub("*", value) for value in values} - {"ready"} == {
        "*",
        "order_changed",
        "notification_created",
    }
