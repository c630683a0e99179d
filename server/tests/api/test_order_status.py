from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import get_values, read_body, read_error
from zebulab.domain.enums import OrderStatus


@pytest.mark.parametrize("status", ["pending", "awaiting_approval"])
def test_cancel_order_before_receipt(client, orders, status):
    order = orders.create_with_status(status)

    assert order["canCancel"]
    assert read_body(client.cancel_order(order))["status"] == "cancelled"


@pytest.mark.parametrize("status", ["in_progress", "delivered", "rejected", "cancelled"])
def test_cancel_order_in_later_status_is_refused(client, orders, status):
    order = orders.create_with_status(status)

    assert not order["canCancel"]
    assert read_error(client.cancel_order(order)) == (409, "order_not_cancellable")


def test_cancel_order_as_vet_who_placed_it(vet):
    assert read_body(vet.cancel_order(vet.create_order()))["status"] == "cancelled"


def test_cancel_order_as_vet_who_did_not_place_it_is_refused(client, vet):
    order = client.create_order()

    assert not vet.get_order(order)["canCancel"]
    assert read_error(vet.cancel_order(order)) == (403, "order_not_yours")


def test_cancel_order_racing_a_receipt_has_one_winner(client, lab):
    for _ in range(5):
        order = client.create_order()

        cancellation, receipt = run_concurrently(
            partial(client.cancel_order, order), partial(lab.receive_samples, order)
        )

        order = client.get_order(order)
        sample_status = order["samples"][0]["status"]
        assert (cancellation.status_code, receipt.status_code, order["status"], sample_status) in [
            (200, 409, "cancelled", "expected"),
            (409, 200, "in_progress", "received"),
        ]


def test_get_timeline_names_each_transition_and_actor(orders):
    timeline = orders.create_delivered()["timeline"]

    assert [(event["type"], event["actorName"]) for event in timeline] == [
        ("created", "Marta Vidal"),
        ("started", "Priya Nair"),
        ("published", "Priya Nair"),
    ]


def test_get_timeline_after_cancellation_has_the_time_of_each_event(client, clock):
    order = client.create_order()
    clock.advance(hours=1)

    timeline = read_body(client.cancel_order(order))["timeline"]

    assert get_values(timeline, "createdAt") == ["2027-03-01T10:00:00Z", "2027-03-01T11:00:00Z"]


@pytest.mark.parametrize(
    ("parameters", "expected_statuses"),
    [
        ({}, set(OrderStatus)),
        ({"status": "pending"}, {"pending", "awaiting_approval"}),
        ({"status": "in_progress"}, {"in_progress"}),
        ({"status": "delivered"}, {"delivered"}),
    ],
)
def test_list_orders_by_status(client, orders, parameters, expected_statuses):
    for status in OrderStatus:
        orders.create_with_status(status)

    items = client.list_items("/orders", **parameters)

    assert set(get_values(items, "status")) == expected_statuses


def test_get_home_counts_orders_by_status(client, orders):
    for status in OrderStatus:
        orders.create_with_status(status)

    counts = client.get_json("/home")["counts"]

    assert counts == {
        "pending": 2,
        "awaitingApproval": 1,
        "inProgress": 1,
        "delivered": 1,
        "total": 6,
    }
