import pytest

from tests.support.bodies import build_sample, build_samples
from tests.support.responses import get_values
from zebulab.services.recent_animals import RECENT_ORDER_COUNT

TAG = "UK 123456 700412"


def list_animals(client, **parameters):
    return client.list_items(f"/farms/{client.farm['id']}/animals", species="pig", **parameters)


def list_animal_refs(client, **parameters):
    return get_values(list_animals(client, **parameters), "animalRef")


def test_list_animals_returns_an_animal_once_with_its_latest_order(client):
    client.create_order(samples=[build_sample(animalRef="uk123456700412")])
    order = client.create_order(samples=[build_sample(animalRef=TAG)])

    assert list_animals(client) == [
        {
            "animalId": order["samples"][0]["animalId"],
            "animalRef": TAG,
            "lastOrderCode": order["code"],
            "lastOrderedAt": order["createdAt"],
        }
    ]


def test_list_animals_keeps_two_animals_with_one_name_apart(client):
    client.create_order(samples=[build_sample(animalRef="Daisy")])
    client.create_order(samples=[build_sample(animalRef="Daisy")])

    assert list_animal_refs(client) == ["Daisy", "Daisy"]


@pytest.mark.parametrize(
    "overrides", [{"isLot": True}, {"species": "cattle", "analysisCodes": ["MAP-AB"]}]
)
def test_list_animals_omits_lots_and_other_species(client, overrides):
    client.create_order(samples=[build_sample(**overrides)])

    assert list_animals(client) == []


def test_list_animals_omits_other_farms(client):
    client.create_order(farmId=client.create_farm(name="Oak Farm")["id"])

    assert list_animals(client) == []


def test_list_animals_omits_cancelled_orders(client):
    client.cancel_order(client.create_order())

    assert list_animals(client) == []


@pytest.mark.parametrize(("search", "expected_refs"), [("uk1234 567", [TAG]), ("%", ["5% lame"])])
def test_search_is_literal_and_ignores_case_and_spaces(client, search, expected_refs):
    client.create_order(samples=[build_sample(animalRef=TAG), build_sample(animalRef="5% lame")])

    assert list_animal_refs(client, search=search) == expected_refs


def test_list_animals_pages_newest_first(client):
    client.create_order(samples=build_samples(3))
    client.create_order(samples=[build_sample(animalRef="Daisy")])

    assert list_animal_refs(client, limit=2) == ["Daisy", "Sow 3", "Sow 2", "Sow 1"]


def test_list_animals_reads_only_the_latest_orders(client):
    client.create_order(samples=[build_sample(animalRef="Daisy")])
    for _ in range(RECENT_ORDER_COUNT):
        client.create_order(samples=[build_sample(animalRef=TAG)])

    assert list_animal_refs(client) == [TAG]
