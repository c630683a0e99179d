import pytest

from tests.support.bodies import build_entry, build_sample, build_samples
from tests.support.responses import get_values, read_body, read_error, read_invalid_paths

ANALYTE = {"analysisCode": "IAV-PCR", "analyteCode": "CT"}
SWAB = {"analysisCodes": ["IAV-PCR"], "sampleType": "swab"}


@pytest.fixture
def order(lab, orders):
    """S1 is final, S2 has a value, S3 is not tested, S4 and S5 are empty, S6 is expected."""
    order = orders.create_pending(samples=build_samples(6, **SWAB))
    samples = order["samples"]
    read_body(lab.receive_samples(order, *samples[:5]))
    entries = [build_entry(sample, **ANALYTE, value="24.5") for sample in samples[:2]]
    read_body(lab.save_results(order, *entries))
    read_body(lab.finalise_sample(samples[0]))
    read_body(lab.close_as_not_tested(samples[2]))
    return order


def get_rows(lab, order):
    return lab.get_json(f"/lab/orders/{order['id']}/analyte-sheet", **ANALYTE)["rows"]


def get_saved_values(lab, order):
    return [(row["field"]["result"] or {}).get("value") for row in get_rows(lab, order)]


def fill_remaining(lab, order, **overrides):
    body = ANALYTE | {"value": "Not detected", "sampleIds": get_values(order["samples"], "id")}
    return lab.post(f"/lab/orders/{order['id']}/fill-remaining", body | overrides)


def finalise_order(lab, order):
    return lab.post(f"/lab/orders/{order['id']}/finalise")


def test_analyte_sheet_refuses_edits_of_expected_and_finished_samples(lab, order):
    rows = get_rows(lab, order)

    assert [row["sample"]["index"] for row in rows if row["editRefusal"]] == [1, 3, 6]


def test_analyte_sheet_omits_samples_without_the_analysis(lab, orders):
    order = orders.create_in_progress(samples=[build_sample(), build_sample(**SWAB)])

    assert [row["sample"]["index"] for row in get_rows(lab, order)] == [2]


def test_list_analytes_names_each_analyte_once(lab, order):
    analytes = lab.get_json(f"/lab/orders/{order['id']}/analytes")["analytes"]

    assert get_values(analytes, "analyteName") == ["Ct"]


def test_fill_remaining_changes_only_received_samples_without_result(lab, order):
    read_body(fill_remaining(lab, order))

    expected_values = ["24.5", "24.5", None, "Not detected", "Not detected", None]
    assert get_saved_values(lab, order) == expected_values


def test_fill_remaining_lists_skipped_samples_with_reasons(lab, order):
    assert read_body(fill_remaining(lab, order))["skipped"] == [
        {"sampleIndexes": [1], "reason": "This sample is final. Reopen it to change a result."},
        {"sampleIndexes": [2], "reason": "This sample already has a result."},
        {"sampleIndexes": [3], "reason": "This sample is closed as not tested."},
        {"sampleIndexes": [6], "reason": "This sample has not been received."},
    ]


def test_fill_remaining_skips_sample_received_after_confirmation(lab, order):
    confirmed_ids = get_values(order["samples"][3:5], "id")
    read_body(lab.receive_samples(order, order["samples"][5]))

    outcome = read_body(fill_remaining(lab, order, sampleIds=confirmed_ids))

    assert outcome["changedSampleIds"] == confirmed_ids


def test_fill_remaining_refuses_value_that_is_not_an_option(lab, order):
    assert read_invalid_paths(fill_remaining(lab, order, value="30")) == ["value"]


def test_fill_remaining_refuses_analyte_that_was_not_ordered(lab, order):
    assert read_error(fill_remaining(lab, order, analyteCode="RATIO")) == (404, "not_found")


def test_lab_order_counts_complete_samples(lab, order):
    assert lab.get_order(order)["completeSampleCount"] == 1


def test_finalise_order_changes_only_complete_samples(lab, order):
    read_body(finalise_order(lab, order))

    statuses = get_values(lab.get_order(order)["samples"], "status")
    assert statuses == ["final", "final", "not_tested", "received", "received", "expected"]


def test_finalise_order_groups_skipped_samples_by_reason(lab, order):
    skipped = read_body(finalise_order(lab, order))["skipped"]

    assert get_values(skipped, "sampleIndexes") == [[3], [4, 5], [6]]


def test_finalise_order_refuses_delivered_order(lab, orders):
    response = finalise_order(lab, orders.create_delivered())

    assert read_error(response) == (409, "order_not_editable")
