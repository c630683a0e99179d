import pytest

from tests.support.data import CATALOGUE
from tests.support.responses import get_values, read_invalid_paths


def test_list_orders_pages_newest_first(client):
    codes = [client.create_order()["code"] for _ in range(5)]

    assert get_values(client.list_items("/orders", limit=2), "code") == codes[::-1]


def test_list_orders_after_an_insertion_repeats_no_row(client):
    first_order, _ = client.create_order(), client.create_order()
    cursor = client.get_json("/orders", limit=1)["nextCursor"]
    client.create_order()

    page = client.get_json("/orders", limit=1, cursor=cursor)

    assert (get_values(page["items"], "id"), page["nextCursor"]) == ([first_order["id"]], None)


def test_list_orders_by_farm(client):
    farm = client.create_farm(name="Oak Farm")
    order = client.create_order(farmId=farm["id"])
    client.create_order()

    assert get_values(client.list_items("/orders", farmId=farm["id"]), "id") == [order["id"]]


def test_list_reports_pages_latest_first_across_equal_times(client, orders, clock):
    earlier_ids = [orders.create_delivered()["reportId"] for _ in range(2)]
    clock.advance(microseconds=1)
    latest_id = orders.create_delivered()["reportId"]

    report_ids = get_values(client.list_items("/reports", limit=1), "id")

    assert report_ids == [latest_id, *sorted(earlier_ids, reverse=True)]


def test_list_farms_with_equal_names_skips_no_row(client):
    farms = [client.farm, *(client.create_farm(name='Łąka "A" \\', regCode=code) for code in "123")]

    items = client.list_items("/farms", limit=1)

    assert sorted(get_values(items, "id")) == sorted(get_values(farms, "id"))


def test_list_catalogue_pages_through_all_analyses(client):
    assert sorted(get_values(client.list_items("/catalogue", limit=4), "code")) == sorted(CATALOGUE)


def test_list_worklist_pages_earliest_date_first(client, lab):
    for date in ["2027-03-09", "2027-03-02", "2027-03-09"]:
        client.create_order(dispatchDate=date)

    items = lab.list_items("/lab/worklist", stage="expected", limit=1)

    assert get_values(items, "dispatchDate") == ["2027-03-02", "2027-03-09", "2027-03-09"]


@pytest.mark.parametrize("limit", [0, 201])
def test_list_orders_with_limit_out_of_range_is_422(client, limit):
    assert read_invalid_paths(client.get("/orders", limit=limit)) == ["limit"]


@pytest.mark.parametrize(
    ("path", "cursor"),
    [
        ("/orders", "abc"),
        ("/orders", "[1, 2]"),
        ("/orders", "[null]"),
        ("/orders", "[NaN]"),
        ("/orders", f"[{2**63}]"),
        ("/orders", "\x00"),
        ("/reports", '["2027-03-01T10:00:00Z", "1"]'),
        ("/catalogue", r'["\u0000", "A"]'),
        ("/catalogue", r'["\ud800", "A"]'),
    ],
)
def test_list_with_invalid_cursor_is_422(client, path, cursor):
    assert read_invalid_paths(client.get(path, cursor=cursor)) == ["cursor"]
