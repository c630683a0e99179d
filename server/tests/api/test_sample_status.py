import pytest
from sqlalchemy import update

from tests.support.bodies import build_entry, build_sample, build_samples
from tests.support.responses import get_values, read_body, read_error, read_invalid_paths
from zebulab.models.catalogue import Analyte


@pytest.fixture(params=["expected", "not_tested", "final"])
def uneditable_sample(request, client, lab):
    """(order, sample), with the sample in each status that takes no result."""
    order = client.create_order()
    received_sample, expected_sample = order["samples"]
    read_body(lab.receive_samples(order, received_sample))
    read_body(lab.save_results(order, build_entry(received_sample)))
    if request.param == "not_tested":
        read_body(lab.close_as_not_tested(received_sample))
    if request.param == "final":
        read_body(lab.finalise_sample(received_sample))
    return order, expected_sample if request.param == "expected" else received_sample


@pytest.fixture
def incomplete_order(lab, orders):
    """One sample with a result for CREA and none for TBIL, which is also required."""
    order = orders.create_in_progress(
        samples=[build_sample(species="dog", analysisCodes=["CHEM-SA"])]
    )
    entry = build_entry(order["samples"][0], analysisCode="CHEM-SA", analyteCode="CREA")
    read_body(lab.save_results(order, entry))
    return order


def test_save_result_on_uneditable_sample_is_409(lab, uneditable_sample):
    order, sample = uneditable_sample

    assert read_error(lab.save_results(order, build_entry(sample))) == (409, "sample_not_editable")


def test_finalise_uneditable_sample_is_409(lab, uneditable_sample):
    _, sample = uneditable_sample

    assert read_error(lab.finalise_sample(sample)) == (409, "sample_not_finalisable")


def test_finalise_sample_with_missing_required_value_is_409(lab, incomplete_order):
    response = lab.finalise_sample(incomplete_order["samples"][0])

    assert (response.status_code, response.json()["reason"]) == (409, "1 value still needed.")


def test_finalise_sample_with_analyte_marked_not_tested(lab, incomplete_order):
    [sample] = incomplete_order["samples"]
    entry = build_entry(
        sample, analysisCode="CHEM-SA", analyteCode="TBIL", value=None, notTestedReason="Haemolysed"
    )
    read_body(lab.save_results(incomplete_order, entry))

    assert read_body(lab.finalise_sample(sample))["sample"]["status"] == "final"


def test_finalise_sample_with_only_empty_optional_analytes_is_409(lab, database, orders):
    # The catalogue's validation refuses this state, so it is written directly.
    database.execute(update(Analyte).values(is_required=False))
    order = orders.create_in_progress(
        samples=[build_sample(sampleType="swab", analysisCodes=["CULT-AST"])]
    )

    assert lab.finalise_sample(order["samples"][0]).status_code == 409


def test_get_joint_order_shows_results_of_final_samples_only(client, lab, orders):
    order = orders.create_in_progress()
    read_body(lab.save_results(order, *map(build_entry, order["samples"])))
    read_body(lab.finalise_sample(order["samples"][0]))

    final_sample, processing_sample = client.get_order(order)["samples"]

    assert [(item["value"], item["provisional"]) for item in final_sample["results"]] == [
        ("0.87", True)
    ]
    assert (processing_sample["status"], processing_sample["results"]) == ("processing", [])


def test_get_single_sample_order_shows_no_result_before_publication(orders):
    [sample] = orders.create_ready_to_publish(samples=build_samples(1))["samples"]

    assert (sample["status"], sample["results"]) == ("final", [])


def test_get_order_before_publication_hides_comments(client, lab, orders):
    order = orders.create_ready_to_publish()
    read_body(lab.save_comments(order, "Suspect outbreak"))

    assert "Suspect outbreak" not in client.get(f"/orders/{order['id']}").text


def test_reopen_final_sample_withdraws_its_results_visibly(client, lab, orders):
    order = orders.create_ready_to_publish()

    read_body(lab.reopen_sample(order["samples"][0], "Control failed"))

    sample = client.get_order(order)["samples"][0]
    assert (sample["results"], sample["withdrawalReason"]) == ([], "Control failed")


def test_finalise_reopened_sample_clears_the_withdrawal_reason(client, lab, orders):
    order = orders.create_ready_to_publish()
    read_body(lab.reopen_sample(order["samples"][0]))

    read_body(lab.finalise_sample(order["samples"][0]))

    assert get_values(client.get_order(order)["samples"], "withdrawalReason") == [None, None]


@pytest.mark.parametrize("reason", ["   ", "ab", "x" * 301])
def test_reopen_sample_with_invalid_reason_is_refused(lab, orders, reason):
    sample = orders.create_ready_to_publish()["samples"][0]

    assert read_invalid_paths(lab.reopen_sample(sample, reason)) == ["reason"]


def test_close_sample_as_not_tested_shows_customers_the_reason(client, lab, orders):
    order = orders.create_in_progress()

    read_body(lab.close_as_not_tested(order["samples"][0], "Tube was broken"))

    sample = client.get_order(order)["samples"][0]
    assert (sample["status"], sample["notTestedReason"]) == ("not_tested", "Tube was broken")


def test_close_final_sample_as_not_tested_is_409(lab, orders):
    sample = orders.create_ready_to_publish()["samples"][0]

    assert read_error(lab.close_as_not_tested(sample)) == (409, "sample_finished")
