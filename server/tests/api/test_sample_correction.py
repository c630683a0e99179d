import pytest

from tests.support.bodies import build_entry, build_sample
from tests.support.data import get_analyte
from tests.support.responses import read_body, read_error, read_invalid_paths

TAG = "UK 123456 700412"


def correct_sample(lab, sample, **changes):
    body = {key: sample[key] for key in ("species", "animalRef")} | {"reason": "Label differs"}
    return lab.post(f"/lab/samples/{sample['id']}/correct", body | changes)


def create_sample(orders, **overrides):
    return orders.create_in_progress(samples=[build_sample(**overrides)])["samples"][0]


def correct_animal_ref(lab, sample, animal_ref):
    """Return the corrected sample's animalId."""
    return read_body(correct_sample(lab, sample, animalRef=animal_ref))["samples"][0]["animalId"]


def get_creatinine(lab, sample):
    return next(item["result"] for item in lab.get_sample_sheet(sample)["fields"] if item["result"])


@pytest.fixture
def dog_sample(lab, orders):
    order = orders.create_in_progress(
        samples=[build_sample(species="dog", analysisCodes=["CHEM-SA"])]
    )
    [sample] = order["samples"]
    entry = build_entry(sample, analysisCode="CHEM-SA", analyteCode="CREA", value="1.8")
    read_body(lab.save_results(order, entry))
    return sample


def test_correct_species_recomputes_range_and_flag(lab, dog_sample):
    read_body(correct_sample(lab, dog_sample, species="cat"))

    result = get_creatinine(lab, dog_sample)
    assert (result["value"], result["flag"], result["refHigh"]) == ("1.8", "normal", 2.1)


def test_correct_species_invalidates_the_result_version(lab, dog_sample):
    old_version = get_creatinine(lab, dog_sample)["version"]

    read_body(correct_sample(lab, dog_sample, species="cat"))

    assert get_creatinine(lab, dog_sample)["version"] != old_version


def test_correct_species_after_unit_change_is_refused(lab, factory, dog_sample):
    analyte = get_analyte("CHEM-SA", "CREA").model_copy(update={"unit": "µmol/L"})
    factory.edit_analysis("CHEM-SA", analytes=[analyte])

    assert read_error(correct_sample(lab, dog_sample, species="cat")) == (409, "analyte_changed")


def test_correct_to_species_that_the_analysis_rejects_is_refused(lab, orders):
    response = correct_sample(lab, create_sample(orders), species="cat")

    assert read_invalid_paths(response) == ["species"]


def test_correct_final_sample_is_refused(lab, orders):
    sample = orders.create_ready_to_publish()["samples"][0]

    assert read_error(correct_sample(lab, sample, animalRef="Sow 9")) == (409, "sample_finished")


def test_correct_species_starts_a_new_history(lab, dog_sample):
    [sample] = read_body(correct_sample(lab, dog_sample, species="cat"))["samples"]

    assert sample["animalId"] not in (dog_sample["animalId"], None)


def test_correct_to_official_tag_joins_its_history(lab, orders):
    expected_id = create_sample(orders, animalRef=TAG)["animalId"]

    assert correct_animal_ref(lab, create_sample(orders), "uk123456700412") == expected_id


def test_correct_to_name_merges_with_no_other_animal(lab, orders):
    namesake, sample = create_sample(orders, animalRef="Rosa"), create_sample(orders, animalRef=TAG)

    assert correct_animal_ref(lab, sample, "Rosa") not in (namesake["animalId"], sample["animalId"])


def test_correct_letter_case_keeps_the_history(lab, orders):
    sample = create_sample(orders, animalRef="rosa")

    assert correct_animal_ref(lab, sample, "Rosa") == sample["animalId"]


def test_correct_lot_creates_no_history(lab, orders):
    assert correct_animal_ref(lab, create_sample(orders, isLot=True), TAG) is None
