from datetime import UTC, datetime
from functools import partial

import pytest

from tests.support.bodies import build_order, build_sample, build_samples
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_values, read_body, read_error, read_invalid_paths


def test_submit_order_as_client_is_pending(client):
    order = client.create_order()

    assert (order["status"], order["businessId"]) == ("pending", client.farm["businessId"])


def test_submit_order_as_vet_awaits_approval(vet):
    assert vet.create_order()["status"] == "awaiting_approval"


@pytest.mark.parametrize(("sample_count", "is_joint"), [(1, False), (2, True)])
def test_submit_order_is_joint_with_several_samples(client, sample_count, is_joint):
    assert client.create_order(samples=build_samples(sample_count))["isJoint"] is is_joint


def test_submit_order_codes_samples_in_entry_order(client):
    submitted = read_body(client.submit_order(samples=build_samples(11)))

    expected = [(f"{submitted['code']}-S{index}", f"Sow {index}") for index in range(1, 12)]
    for order in (submitted, client.get_order(submitted)):
        assert [(item["code"], item["animalRef"]) for item in order["samples"]] == expected


def test_submit_order_code_has_the_year_of_the_lab_time_zone(client, clock):
    clock.set_time(datetime(2026, 12, 31, 23, 30, tzinfo=UTC))

    assert client.create_order(dispatchDate="2027-01-01")["code"].startswith("ZL-2027-0")


def test_submit_order_code_has_the_configured_prefix(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "order_code_prefix", "VET")

    assert client.create_order()["code"].startswith("VET-2027-")


@pytest.mark.parametrize("sample_count", [0, 201])
def test_submit_order_outside_sample_limits_is_refused(client, sample_count):
    response = client.submit_order(samples=build_samples(sample_count))

    assert read_invalid_paths(response) == ["samples"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"analysisCodes": []},
        {"analysisCodes": ["PRRS-AB", "UNKNOWN"]},
        {"species": "cattle"},
        {"sampleType": "milk"},
    ],
)
def test_submit_order_with_unsuitable_analysis_names_the_sample(client, overrides):
    response = client.submit_order(samples=[build_sample(), build_sample(**overrides)])

    assert read_invalid_paths(response) == ["samples.1.analysisCodes"]


def test_submit_order_with_inactive_analysis_is_refused(client, factory):
    factory.edit_analysis("PRRS-AB", active=False)

    response = client.submit_order(samples=[build_sample()])

    assert read_invalid_paths(response) == ["samples.0.analysisCodes"]


def test_list_catalogue_shows_inactive_analysis_to_lab_only(client, lab, factory):
    factory.edit_analysis("PRRS-AB", active=False)

    assert "PRRS-AB" not in get_values(client.list_items("/catalogue"), "code")
    assert "PRRS-AB" in get_values(lab.list_items("/catalogue"), "code")


def test_get_dispatch_options_uses_the_lab_time_zone(client, clock):
    clock.set_time(datetime(2027, 3, 1, 23, 30, tzinfo=UTC))

    options = client.get_json("/dispatch-options")

    assert (options["earliestDate"], options["latestDate"]) == ("2027-03-02", "2027-04-01")


@pytest.mark.parametrize("date", ["2027-03-01", "2027-03-31"])
def test_submit_order_within_thirty_days_keeps_the_date(client, date):
    assert client.create_order(dispatchDate=date)["dispatchDate"] == date


@pytest.mark.parametrize("date", ["2027-02-28", "2027-04-01", "2027-03-01T23:00:00Z"])
def test_submit_order_with_invalid_dispatch_date_is_refused(client, date):
    assert read_invalid_paths(client.submit_order(dispatchDate=date)) == ["dispatchDate"]


def test_submit_twenty_orders_concurrently_assigns_twenty_codes(client):
    responses = run_concurrently(*[client.submit_order] * 20)

    assert len({read_body(response)["code"] for response in responses}) == 20


def test_retry_submission_after_dispatch_date_returns_the_same_order(client, clock):
    body = build_order(client.farm)
    order = read_body(client.post("/orders", body))
    clock.advance(days=1)

    assert read_body(client.post("/orders", body)) == order
    assert len(client.list_items("/orders")) == 1


def test_retry_submission_concurrently_creates_one_order(client):
    submit_order = partial(client.post, "/orders", build_order(client.farm))

    responses = run_concurrently(*[submit_order] * 8)

    [order] = client.list_items("/orders")
    assert {read_body(response)["code"] for response in responses} == {order["code"]}


def test_retry_submission_with_another_body_names_the_existing_order(client):
    body = build_order(client.farm)
    order = read_body(client.post("/orders", body))

    response = client.post("/orders", body | {"notes": "Changed"})

    assert read_error(response) == (409, "order_already_submitted")
    assert order["code"] in response.json()["reason"]


def test_submit_order_with_key_of_another_user_creates_a_new_order(client, vet):
    body = build_order(client.farm)

    assert (
        read_body(client.post("/orders", body))["id"] != read_body(vet.post("/orders", body))["id"]
    )
