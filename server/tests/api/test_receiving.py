from datetime import UTC, datetime
from functools import partial

import pytest

from tests.support.bodies import build_sample
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_values, read_body, read_error


def test_look_up_sample_code_ignores_case_and_spaces(client, lab):
    sample = client.create_order()["samples"][1]

    match = lab.get_json("/lab/lookup", code=f" {sample['code'].lower()} ")

    assert match["sampleId"] == sample["id"]


def test_look_up_order_code_receives_nothing(client, lab):
    match = lab.get_json("/lab/lookup", code=client.create_order()["code"])

    assert match["sampleId"] is None
    assert get_values(match["order"]["samples"], "status") == ["expected", "expected"]


@pytest.mark.parametrize("template", ["ZL-1999-000001", "{}-S3", "{}-S0", "ZL-%", ""])
def test_look_up_unknown_code_is_404(client, lab, template):
    response = lab.get("/lab/lookup", code=template.format(client.create_order()["code"]))

    assert (response.status_code, response.json()["reason"]) == (404, "Unknown code")


def test_receive_first_sample_starts_the_order(client, lab):
    order = client.create_order()

    read_body(lab.receive_samples(order, order["samples"][0]))

    order = client.get_order(order)
    assert order["status"] == "in_progress"
    assert get_values(order["samples"], "status") == ["received", "expected"]


def test_receive_sample_twice_changes_nothing(client, lab, orders, clock):
    order = orders.create_in_progress()
    clock.advance(days=1)

    receipt = read_body(lab.receive_samples(order))

    assert receipt["receivedSampleIds"] == []
    assert receipt["order"]["samples"][0]["receivedAt"] == "2027-03-01T10:00:00Z"
    assert client.get_order(order) == order


def test_receive_sample_concurrently_succeeds_once(client, lab):
    responses = run_concurrently(*[partial(lab.receive_samples, client.create_order())] * 4)

    assert sorted(len(read_body(item)["receivedSampleIds"]) for item in responses) == [0, 0, 0, 2]


@pytest.mark.parametrize("status", ["awaiting_approval", "rejected", "cancelled"])
def test_receive_sample_of_unreceivable_order_names_status_and_business(lab, orders, status):
    response = lab.receive_samples(orders.create_with_status(status))

    assert read_error(response) == (409, "order_not_receivable")
    assert status.replace("_", " ") in response.json()["reason"]
    assert "Vidal Farms" in response.json()["reason"]


def test_receive_sample_of_another_order_is_404(client, lab):
    sample = client.create_order()["samples"][0]

    assert lab.receive_samples(client.create_order(), sample).status_code == 404


def test_receive_late_tube_reopens_its_sample(client, lab):
    order = client.create_order()
    first_sample, late_sample = order["samples"]
    read_body(lab.receive_samples(order, first_sample))
    read_body(lab.close_as_not_tested(late_sample, "Missing"))

    sample = read_body(lab.receive_samples(order, late_sample))["order"]["samples"][1]

    assert (sample["status"], sample["notTestedReason"]) == ("received", None)


def test_get_expected_report_date_adds_longest_turnaround_to_latest_receipt(client, lab, clock):
    five_day_sample = build_sample(sampleType="swab", analysisCodes=["CULT-AST"])
    order = client.create_order(samples=[five_day_sample, build_sample()])
    read_body(lab.receive_samples(order, order["samples"][0]))
    # Already Thursday 4 March in the lab's time zone.
    clock.set_time(datetime(2027, 3, 3, 23, 30, tzinfo=UTC))

    read_body(lab.receive_samples(order, order["samples"][1]))

    assert client.get_order(order)["expectedReportDate"] == "2027-03-11"


@pytest.mark.parametrize("status", ["pending", "delivered"])
def test_get_expected_report_date_unless_in_progress_is_null(orders, status):
    assert orders.create_with_status(status)["expectedReportDate"] is None
