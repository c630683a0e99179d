"""A veterinarian's lists merge several businesses, and read reports through their shares."""

import pytest

from tests.support.amendments import replace_value
from tests.support.factories import OrderFactory
from tests.support.responses import get_values, read_body


@pytest.fixture
def auto_share_vet(factory, client, other_client):
    vet = factory.create_vet(client, auto_share=True)
    factory.link_vet(other_client, vet, auto_share=True)
    return vet


def test_list_orders_merges_businesses_across_pages(client, other_client, auto_share_vet):
    owners = (client, other_client, other_client, client, client)
    codes = [owner.create_order()["code"] for owner in owners]

    assert get_values(auto_share_vet.list_items("/orders", limit=2), "code") == codes[::-1]


def test_list_pending_orders_merges_statuses_across_pages(client, vet):
    codes = [creator.create_order()["code"] for creator in (client, vet, client, vet)]

    items = vet.list_items("/orders", status="pending", limit=1)

    assert get_values(items, "code") == codes[::-1]


@pytest.mark.parametrize(
    ("parameter", "farm_key"), [("farmId", "id"), ("businessId", "businessId")]
)
def test_list_reports_applies_the_filter(
    factory, client, other_client, lab, auto_share_vet, orders, parameter, farm_key
):
    order = orders.create_delivered()
    OrderFactory(factory, other_client, lab).create_delivered()

    items = auto_share_vet.list_items("/reports", **{parameter: client.farm[farm_key]})

    assert get_values(items, "id") == [order["reportId"]]


def test_list_reports_puts_an_amended_report_first(auto_share_vet, lab, orders, clock):
    amended_order = orders.create_delivered()
    clock.advance(minutes=1)
    later_order = orders.create_delivered()
    clock.advance(minutes=1)
    read_body(lab.start_amendment(amended_order))
    replace_value(lab, amended_order, "0.10")
    read_body(lab.publish_report(amended_order))

    report_ids = get_values(auto_share_vet.list_items("/reports", limit=1), "id")

    assert report_ids == [amended_order["reportId"], later_order["reportId"]]


def test_list_reports_includes_a_report_shared_after_publication(factory, vet, orders):
    order = orders.create_delivered()

    factory.share_report(order["reportId"], vet)

    assert get_values(vet.list_items("/reports"), "id") == [order["reportId"]]
