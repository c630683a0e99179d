import pytest

from tests.support.bodies import build_sample
from tests.support.responses import read_body

TAG = "UK 123456 700412"


def build_samples(*animal_refs):
    return [build_sample() | {"animalRef": animal_ref} for animal_ref in animal_refs]


def request_search(caller, term, resource="orders", **parameters):
    return caller.request("GET", f"/search/{resource}", params={"search": term, **parameters})


def find_items(*arguments, **parameters):
    return read_body(request_search(*arguments, **parameters))["items"]


def find_ids(*arguments, **parameters):
    return [item["id"] for item in find_items(*arguments, **parameters)]


@pytest.mark.parametrize(
    ("animal_ref", "term"),
    [
        (TAG, "0412"),
        (TAG, "uk123456700412"),
        (TAG, "4 56\u00a070"),
        ("Żółwik", "żÓŁ"),
        ("Lot 50%_a\\b", "0%_a\\"),
    ],
)
def test_finds_part_of_an_animal_id_and_names_it_once(client, animal_ref, term):
    client.create_order(samples=build_samples("Bella"))
    order = client.create_order(samples=build_samples("Daisy", animal_ref, animal_ref))

    [match] = find_items(client, term)

    assert (match["id"], match["matchedAnimalRefs"]) == (order["id"], [animal_ref])


@pytest.mark.parametrize(
    "term", ["B%a", "B_lla", "Be\\lla", "ella\\", "B\uff05a", "llaDai", "isyZL"]
)
def test_term_has_no_wildcards_and_never_spans_two_ids(client, term):
    client.create_order(samples=build_samples("Bella", "Daisy"))

    assert find_ids(client, term) == []


@pytest.mark.parametrize("code_length", [5, 14])
def test_finds_a_whole_or_partial_order_code(client, code_length):
    order, _ = client.create_order(), client.create_order()

    assert find_ids(client, order["code"][-code_length:].lower()) == [order["id"]]


def test_order_code_of_another_year_finds_nothing(client):
    prefix, _, number = client.create_order()["code"].split("-")

    assert find_ids(client, f"{prefix}-1999-{number}") == []


def test_finds_an_animal_id_that_has_the_form_of_an_order_code(client):
    order = client.create_order(samples=build_samples("UK-2024-700412"))

    assert find_ids(client, "uk-2024-700412") == [order["id"]]


def test_sample_code_names_its_animal(client):
    order = client.create_order(samples=build_samples("Bella", "Daisy"))

    [match] = find_items(client, f"{order['code']}-S2")

    assert match["matchedAnimalRefs"] == ["Daisy"]


def test_code_of_a_nonexistent_sample_finds_nothing(client):
    order = client.create_order(samples=build_samples("Bella", "Daisy"))

    assert find_ids(client, f"{order['code']}-S3") == []


def test_finds_a_farm_name(client):
    order = client.create_order()

    assert find_ids(client, client.farm["name"].upper()) == [order["id"]]


def test_lab_finds_a_business_name(client, other_client, lab):
    client.create_order()
    order = other_client.create_order()

    assert find_ids(lab, "brookdairy") == [order["id"]]


def test_combines_with_the_status_filter(client, orders):
    orders.create_pending()
    order = orders.create_cancelled()

    assert find_ids(client, "ZL-", status="cancelled") == [order["id"]]


def test_combines_with_the_farm_filter(factory, client, other_client, vet):
    factory.link_vet(other_client, vet)
    order, _ = client.create_order(), other_client.create_order()

    assert find_ids(vet, "ZL-", farmId=client.farm["id"]) == [order["id"]]


def test_paginates_newest_first(client):
    order_ids = [client.create_order()["id"] for _ in range(3)]

    page = read_body(request_search(client, "ZL-", limit=2))

    assert [item["id"] for item in page["items"]] == [order_ids[2], order_ids[1]]
    assert find_ids(client, "ZL-", cursor=page["nextCursor"]) == [order_ids[0]]


@pytest.mark.parametrize("term", ["", "41", "4  1", "Bella\nDaisy"])
def test_rejects_a_short_or_multiline_term(client, term):
    assert request_search(client, term).status_code == 422


def test_correction_replaces_the_indexed_animal_id(client, lab, orders):
    order = orders.create_in_progress(samples=build_samples("Bella"))
    [sample] = order["samples"]

    correction = {"species": "pig", "animalRef": "Daisy", "reason": "Label differs"}
    read_body(lab.post(f"/lab/samples/{sample['id']}/correct", correction))

    assert (find_ids(client, "Bella"), find_ids(client, "Daisy")) == ([], [order["id"]])


@pytest.mark.parametrize("resource", ["orders", "reports"])
def test_outsiders_get_neither_items_nor_a_cursor(factory, client, other_client, orders, resource):
    revoked_vet = factory.create_vet(client, status="revoked")
    orders.create_delivered()
    orders.create_delivered()

    for caller in (other_client, revoked_vet):
        page = read_body(request_search(caller, "ZL-", resource, limit=1))
        assert page == {"items": [], "nextCursor": None}


def test_vet_finds_only_the_shared_report_of_three(factory, vet, orders):
    delivered_orders = [orders.create_delivered(samples=build_samples(TAG)) for _ in range(3)]
    report_id = delivered_orders[1]["reportId"]
    factory.share_report(report_id, vet)

    page = read_body(request_search(vet, "0412", "reports", limit=1))

    assert ([item["id"] for item in page["items"]], page["nextCursor"]) == ([report_id], None)


def test_finds_no_unpublished_report(client, orders):
    orders.create_ready_to_publish(samples=build_samples(TAG))

    assert find_ids(client, "0412", "reports") == []
