"""Readers of a report learn nothing of an amendment before its publication."""

from tests.support.amendments import correct_identity, replace_value
from tests.support.api_server import run_api_server
from tests.support.attachments import attach_file
from tests.support.bodies import build_sample
from tests.support.crawler import Crawler, list_object_ids
from tests.support.responses import read_body
from tests.support.sockets import open_authenticated_socket


def edit_under_amendment(lab, order):
    read_body(lab.start_amendment(order))
    replace_value(lab, order, "0.12")
    read_body(lab.save_comments(order, "Retest"))
    read_body(attach_file(lab, order))
    correct_identity(lab, order, animal_ref="Gilt 71")


def test_get_routes_are_unchanged_by_open_amendment(client, lab, orders, database, clock, outbox):
    order = orders.create_delivered()
    outbox.deliver_all()
    clock.advance(minutes=1)
    texts = ["Sow 1", "Gilt 71", "PRRS-AB", "RATIO", order["code"]]
    crawler = Crawler(client, database, texts)
    expected_bodies = crawler.fetch_bodies()

    edit_under_amendment(lab, order)
    outbox.deliver_all()

    # The correction replaces an animal ID, and both IDs must be requested.
    crawler.object_ids = list({*crawler.object_ids, *list_object_ids(database)})
    bodies = crawler.fetch_bodies()
    assert [path for path in bodies if bodies[path] != expected_bodies[path]] == []


def test_open_amendment_sends_no_event_to_reader(http, client, vet, lab, orders):
    order = orders.create_delivered()

    with run_api_server(http) as port, open_authenticated_socket(port, client) as socket:
        edit_under_amendment(lab, order)
        # This request's event marks the end of the stream.
        read_body(client.set_auto_share(vet.link, auto_share=True))
        events = socket.receive_until("links_changed")

    assert [event for event in events if event["type"] != "ready"] == []


def test_published_animal_can_be_ordered_again_during_amendment(client, lab, orders):
    order = orders.create_delivered()
    animal_id = order["samples"][0]["animalId"]
    edit_under_amendment(lab, order)

    new_order = client.create_order(samples=[build_sample(animalRef="Sow 1", animalId=animal_id)])

    assert new_order["samples"][0]["animalId"] == animal_id
