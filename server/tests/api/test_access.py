import re
from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.support.responses import get_values, read_body, read_error
from zebulab.models.businesses import VetLink


@pytest.fixture
def operations(shared_http):
    """(method, path) of every route, with a random ID for each path parameter."""
    return [
        (method, re.sub(r"\{\w+\}", str(uuid4()), path))
        for path, methods in shared_http.app.openapi()["paths"].items()
        for method in methods
    ]


def read_report_access(reader, order):
    """Return, for each way to reach the report of `order`, whether it works for `reader`."""
    path = f"/reports/{order['reportId']}"
    return {
        "detail": reader.get(path).status_code != 404,
        "pdf": reader.get(f"{path}/pdf").status_code != 404,
        "list": bool(reader.list_items("/reports")),
        "home": bool(reader.get_json("/home")["latestReports"]),
        "order": bool(reader.get(f"/orders/{order['id']}").json().get("reportId")),
    }


def assert_report_access(reader, order, *, is_expected):
    access = read_report_access(reader, order)
    assert access == dict.fromkeys(access, is_expected)


@pytest.mark.parametrize("role", ["client", "vet"])
def test_call_lab_route_as_customer_is_403(factory, operations, role):
    customer = factory.create_user(role, "Ana Ruiz")

    status_codes = {
        customer.request(method, path).status_code
        for method, path in operations
        if path.startswith("/lab/")
    }

    assert status_codes == {403}


def test_get_order_of_another_business_is_like_an_unknown_id(client, other_client):
    response = other_client.get(f"/orders/{client.create_order()['id']}")

    assert response.status_code == 404
    assert response.json() == other_client.get(f"/orders/{uuid4()}").json()


def test_cancel_order_of_another_business_is_404(client, other_client):
    assert other_client.cancel_order(client.create_order()).status_code == 404


@pytest.mark.parametrize("path", ["/orders", "/reports"])
def test_list_with_farm_of_another_business_is_empty(client, other_client, orders, path):
    orders.create_delivered()

    assert other_client.list_items(path, farmId=client.farm["id"]) == []


def test_list_orders_as_vet_holds_linked_businesses_only(client, other_client, vet):
    order = client.create_order()
    other_client.create_order()

    assert get_values(vet.list_items("/orders"), "id") == [order["id"]]


@pytest.mark.parametrize("status", ["invited", "revoked"])
@pytest.mark.parametrize("path", ["/orders", "/farms", "/businesses"])
def test_list_as_vet_without_active_link_is_empty(factory, client, status, path):
    client.create_order()

    assert factory.create_vet(client, status=status).list_items(path) == []


@pytest.mark.parametrize("status", ["invited", "revoked"])
def test_submit_order_without_active_link_is_403(factory, client, status):
    vet = factory.create_vet(client, status=status)

    assert read_error(vet.submit_order()) == (403, "link_not_active")


def test_submit_order_for_farm_of_another_client_is_404(client, other_client):
    assert other_client.submit_order(farmId=client.farm["id"]).status_code == 404


def test_read_report_as_its_client(client, orders):
    assert_report_access(client, orders.create_delivered(), is_expected=True)


def test_read_report_as_another_client_is_refused(other_client, orders):
    assert_report_access(other_client, orders.create_delivered(), is_expected=False)


def test_read_report_as_vet_without_share_is_refused(factory, client, vet, orders):
    order = orders.create_delivered()
    factory.share_report(order["reportId"], factory.create_vet(client))

    assert_report_access(vet, order, is_expected=False)


def test_read_report_as_vet_with_share(factory, vet, orders):
    order = orders.create_delivered()
    factory.share_report(order["reportId"], vet)

    assert_report_access(vet, order, is_expected=True)


def test_read_report_with_share_and_revoked_link_is_refused(factory, database, vet, orders):
    order = orders.create_delivered()
    factory.share_report(order["reportId"], vet)
    database.execute(update(VetLink).values(status="revoked"))

    assert_report_access(vet, order, is_expected=False)


def test_read_report_published_before_auto_share_is_refused(factory, client, orders):
    order = orders.create_delivered()

    assert_report_access(factory.create_vet(client, auto_share=True), order, is_expected=False)


def test_read_report_before_publication_is_refused(client, lab, orders):
    order = lab.get_order(orders.create_ready_to_publish())

    assert_report_access(client, order, is_expected=False)


@pytest.mark.parametrize(("auto_share", "expected_count"), [(True, 1), (False, 0)])
def test_read_provisional_results_as_vet_follows_auto_share(
    factory, client, orders, auto_share, expected_count
):
    order = orders.create_ready_to_publish()

    samples = factory.create_vet(client, auto_share=auto_share).get_order(order)["samples"]

    assert [len(sample["results"]) for sample in samples] == [expected_count] * 2


def test_read_reopening_reason_as_vet_without_access_is_hidden(vet, lab, orders):
    order = orders.create_ready_to_publish()
    read_body(lab.reopen_sample(order["samples"][0], "False positive"))

    assert "False positive" not in vet.get(f"/orders/{order['id']}").text
