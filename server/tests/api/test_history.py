import pytest

from tests.api.test_query_counts import record_statements
from tests.support.amendments import replace_value
from tests.support.bodies import build_entry, build_sample
from tests.support.responses import read_body
from zebulab.services import farm_trend

TAG = "UK 123456 700412"
OTHER_TAG = "UK 123456 700413"


@pytest.fixture
def publish_value(orders, clock):
    """Publish `value` for each of `animal_refs`, received a minute after the last report."""

    def publish(value, animal_refs=(TAG,), **overrides):
        clock.advance(minutes=1)
        samples = [build_sample(animalRef=ref, **overrides) for ref in animal_refs]
        order = orders.create_pending(samples=samples)
        return orders.publish_order(orders.finalise_order(order, value=value))

    return publish


def get_previous_values(reader, order):
    body = read_body(reader.get(f"/reports/{order['reportId']}/previous-values"))
    return [item["value"] for item in body["items"]]


def get_history(reader, order):
    return read_body(reader.get(f"/animals/{order['samples'][0]['animalId']}/history"))


def get_history_values(reader, order):
    reports = get_history(reader, order)["reports"]
    return [report["samples"][0]["results"][0]["value"] for report in reports]


def get_trend(reader):
    return read_body(reader.get(f"/farms/{reader.farm['id']}/trend", analysisCode="PRRS-AB"))


def get_trend_counts(reader):
    return [(item["positiveCount"], item["sampleCount"]) for item in get_trend(reader)["reports"]]


def test_previous_value_is_from_the_closest_earlier_report(client, publish_value):
    reports = [publish_value(value) for value in ("0.10", "0.20", "0.90")]

    assert [get_previous_values(client, order) for order in reports] == [[], ["0.10"], ["0.20"]]


def test_previous_value_ignores_another_animal(client, publish_value):
    publish_value("0.10", [OTHER_TAG])

    assert get_previous_values(client, publish_value("0.20")) == []


def test_previous_value_ignores_another_sample_of_the_same_report(client, publish_value):
    assert get_previous_values(client, publish_value("0.20", [TAG, TAG])) == []


def test_lot_has_no_previous_value(client, publish_value):
    publish_value("0.10", ["Pen 4"], isLot=True)

    assert get_previous_values(client, publish_value("0.20", ["Pen 4"], isLot=True)) == []


def test_unpublished_result_is_absent(client, orders, publish_value):
    orders.create_ready_to_publish(samples=[build_sample(animalRef=TAG)])
    order = publish_value("0.20")

    assert get_previous_values(client, order) == []
    assert get_history_values(client, order) == ["0.20"]
    assert get_trend_counts(client) == [(0, 1)]


def test_reports_are_ordered_by_receipt_not_by_publication(client, orders, publish_value):
    early_order = orders.create_ready_to_publish(samples=[build_sample(animalRef=TAG)])
    late_order = publish_value("0.20")
    orders.publish_order(early_order)

    assert get_previous_values(client, late_order) == ["0.87"]
    assert get_history_values(client, late_order) == ["0.20", "0.87"]
    assert get_trend_counts(client) == [(0, 1), (1, 1)]


def test_vet_sees_only_the_shared_one_of_three_reports(factory, vet, publish_value):
    _, shared_order, _ = (publish_value(value) for value in ("0.91", "0.20", "0.93"))
    factory.share_report(shared_order["reportId"], vet)

    assert get_previous_values(vet, shared_order) == []
    assert get_history_values(vet, shared_order) == ["0.20"]
    assert get_trend_counts(vet) == [(0, 1)]


def test_previous_value_skips_an_unshared_report(factory, vet, publish_value):
    first_order, _, last_order = (publish_value(value) for value in ("0.10", "0.92", "0.30"))
    factory.share_report(first_order["reportId"], vet)
    factory.share_report(last_order["reportId"], vet)

    assert get_previous_values(vet, last_order) == ["0.10"]


def test_history_finding_covers_only_the_animal(client, publish_value):
    order = publish_value("0.90", [TAG, OTHER_TAG])

    assert get_history(client, order)["reports"][0]["finding"]["label"] == "Positive"


def test_trend_counts_only_tested_samples(client, lab, orders):
    order = orders.create_in_progress(samples=[build_sample()] * 3)
    positive, negative, untested = order["samples"]
    entries = (
        build_entry(positive),
        build_entry(negative, value="0.10"),
        build_entry(untested, value=None, notTestedReason="Haemolysed"),
    )
    read_body(lab.save_results(order, *entries))
    for sample in order["samples"]:
        read_body(lab.finalise_sample(sample))
    orders.publish_order(order)

    assert get_trend_counts(client) == [(1, 2)]


def test_trend_omits_a_report_without_flags(client, publish_value):
    publish_value("<5")

    assert get_trend_counts(client) == []


def test_trend_keeps_the_latest_reports_at_its_limit(client, publish_value):
    publish_value("0.90")
    for _ in range(farm_trend.MAX_TREND_REPORT_COUNT):
        publish_value("0.10")

    assert get_trend(client)["isTruncated"]
    assert get_trend_counts(client) == [(0, 1)] * farm_trend.MAX_TREND_REPORT_COUNT


def test_query_count_does_not_grow_with_samples_or_reports(client, publish_value):
    def count_queries(order):
        with record_statements(client.http) as statements:
            get_previous_values(client, order)
            get_history(client, order)
            get_trend(client)
        return len(statements)

    expected_count = count_queries(publish_value("0.10"))

    assert count_queries(publish_value("0.20", [TAG, OTHER_TAG, TAG])) == expected_count


def test_history_has_the_cutoffs_that_flagged_the_value(client, publish_value):
    (report,) = get_history(client, publish_value("0.90"))["reports"]

    assert report["samples"][0]["results"][0]["bands"] == [
        {"flag": "negative", "low": None, "high": 0.39},
        {"flag": "positive", "low": 0.4, "high": None},
    ]


def test_amendment_changes_the_value_but_not_its_position(client, lab, clock, publish_value):
    first_order, last_order = publish_value("0.90"), publish_value("0.80")
    clock.advance(minutes=1)
    read_body(lab.start_amendment(first_order))
    replace_value(lab, first_order, "0.12")
    read_body(lab.publish_report(first_order))

    assert get_previous_values(client, last_order) == ["0.12"]
    assert get_history_values(client, last_order) == ["0.80", "0.12"]
    assert get_trend_counts(client) == [(1, 1), (0, 1)]
