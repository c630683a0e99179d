from functools import partial

import pytest

from tests.support.bodies import build_entry, build_sample
from tests.support.concurrency import run_concurrently
from tests.support.data import get_analyte
from tests.support.responses import get_values, read_body, read_error, read_invalid_paths
from zebulab.domain.analytes import FlagBand


@pytest.fixture
def order(orders):
    return orders.create_in_progress()


@pytest.fixture
def sample(order):
    return order["samples"][0]


def get_saved_result(lab, sample):
    return lab.get_sample_sheet(sample)["fields"][0]["result"]


def test_save_result_returns_value_flag_and_reference(lab, orders):
    order = orders.create_in_progress(
        samples=[build_sample(species="dog", analysisCodes=["CHEM-SA"])]
    )
    entry = build_entry(
        order["samples"][0], analysisCode="CHEM-SA", analyteCode="CREA", value="1,45"
    )

    [result] = read_body(lab.save_results(order, entry))

    expected = {"value": "1.5", "flag": "high", "unit": "mg/dL", "refLow": 0.6, "refHigh": 1.4}
    assert {key: result[key] for key in expected} == expected


def test_save_first_result_sets_processing(lab, order, sample):
    read_body(lab.save_results(order, build_entry(sample)))

    assert get_values(lab.get_order(order)["samples"], "status") == ["processing", "received"]


def test_save_results_with_one_invalid_value_saves_none(lab, order, sample):
    invalid_entry = build_entry(order["samples"][1], value="NaN")

    response = lab.save_results(order, build_entry(sample), invalid_entry)

    assert read_invalid_paths(response) == ["entries.1.value"]
    assert get_saved_result(lab, sample) is None


def test_save_result_of_analysis_that_was_not_ordered_is_refused(lab, order, sample):
    response = lab.save_results(order, build_entry(sample, analysisCode="MAP-AB"))

    assert read_invalid_paths(response) == ["entries.0.value"]


def test_save_result_for_sample_of_another_order_is_404(lab, orders, sample):
    assert lab.save_results(orders.create_in_progress(), build_entry(sample)).status_code == 404


def test_save_result_with_current_version_replaces_it(lab, order, sample):
    [saved] = read_body(lab.save_results(order, build_entry(sample)))

    read_body(lab.save_results(order, build_entry(sample, value="0.1", version=saved["version"])))

    result = get_saved_result(lab, sample)
    assert (result["value"], result["flag"]) == ("0.10", "negative")


def test_save_result_with_stale_version_is_409(lab, order, sample):
    [saved] = read_body(lab.save_results(order, build_entry(sample)))
    entry = build_entry(sample, value="0.1", version=saved["version"])
    read_body(lab.save_results(order, entry))

    assert read_error(lab.save_results(order, entry)) == (409, "result_changed")


def test_save_result_concurrently_has_one_winner(lab, order, sample):
    responses = run_concurrently(*[partial(lab.save_results, order, build_entry(sample))] * 3)

    assert sorted(item.status_code for item in responses) == [200, 409, 409]


def test_clear_result_deletes_it(lab, order, sample):
    [saved] = read_body(lab.save_results(order, build_entry(sample)))

    read_body(lab.save_results(order, build_entry(sample, value=None, version=saved["version"])))

    assert get_saved_result(lab, sample) is None


def test_edit_catalogue_changes_no_saved_result(lab, factory, order, sample):
    [saved] = read_body(lab.save_results(order, build_entry(sample)))
    changes = {"name": "Renamed", "unit": "%", "bands": [FlagBand(flag="negative", low=0)]}

    factory.edit_analysis(
        "PRRS-AB", analytes=[get_analyte("PRRS-AB", "RATIO").model_copy(update=changes)]
    )

    assert get_saved_result(lab, sample) == saved


def test_complete_sample_after_its_analysis_is_deactivated(lab, factory, order, sample):
    factory.edit_analysis("PRRS-AB", active=False)

    read_body(lab.save_results(order, build_entry(sample)))

    assert read_body(lab.finalise_sample(sample))["sample"]["status"] == "final"
