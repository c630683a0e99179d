import pytest

from tests.support.bodies import build_sample, build_samples
from tests.support.responses import get_values, read_invalid_paths

TAG = "UK 123456 700412"
CATTLE = {"species": "cattle", "analysisCodes": ["MAP-AB"]}


def create_animal_id(client, farm=None, **overrides):
    farm_id = (farm or client.farm)["id"]
    order = client.create_order(farmId=farm_id, samples=[build_sample(**overrides)])
    return order["samples"][0]["animalId"]


@pytest.mark.parametrize("animal_ref", ["00412", TAG, "Łatka <2>"])
def test_submit_order_keeps_animal_ref_as_text(client, animal_ref):
    order = client.create_order(samples=[build_sample(animalRef=animal_ref)])

    assert get_values(order["samples"], "animalRef") == [animal_ref]


def test_submit_order_with_scientific_notation_names_the_sample(client):
    response = client.submit_order(samples=[build_sample(), build_sample(animalRef="9.82E+14")])

    assert read_invalid_paths(response) == ["samples.1.animalRef"]


def test_match_official_tag_ignores_case_and_spaces(client):
    animal_id = create_animal_id(client, animalRef=TAG)

    assert animal_id is not None
    assert create_animal_id(client, animalRef="uk123456700412") == animal_id


def test_match_official_tag_of_another_farm_is_another_animal(client):
    animal_id = create_animal_id(client, animalRef=TAG)

    assert create_animal_id(client, client.create_farm(name="Oak Farm"), animalRef=TAG) != animal_id


def test_match_official_tag_of_another_species_is_another_animal(client):
    animal_id = create_animal_id(client, animalRef=TAG)

    assert create_animal_id(client, animalRef=TAG, **CATTLE) != animal_id


def test_match_name_without_selection_is_another_animal(client):
    assert create_animal_id(client) != create_animal_id(client)


def test_match_name_with_selected_animal_is_the_same_animal(client):
    animal_id = create_animal_id(client)

    assert create_animal_id(client, animalId=animal_id) == animal_id


@pytest.mark.parametrize("overrides", [{"animalRef": "Sow 13"}, CATTLE])
def test_match_selected_animal_with_other_details_creates_no_order(client, overrides):
    sample = build_sample(animalId=create_animal_id(client), **overrides)

    assert read_invalid_paths(client.submit_order(samples=[sample])) == ["samples.0.animalRef"]
    assert len(client.list_items("/orders")) == 1


def test_match_selected_animal_of_another_farm_is_refused(client, other_client):
    sample = build_sample(animalId=create_animal_id(other_client))

    assert read_invalid_paths(client.submit_order(samples=[sample])) == ["samples.0.animalRef"]


@pytest.mark.parametrize("overrides", [{"isLot": True}, {"sampleType": "oral_fluid"}])
def test_match_lot_or_pooled_sample_has_no_animal(client, overrides):
    assert create_animal_id(client, animalRef=TAG, **overrides) is None


def test_match_repeated_name_has_no_animal(client):
    order = client.create_order(samples=build_samples(3, animalRef="Pen 4"))

    assert get_values(order["samples"], "animalId") == [None] * 3
