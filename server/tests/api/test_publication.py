import re
from functools import partial

import pytest
from sqlalchemy import update

from tests.support.bodies import build_entry, build_farm, build_samples
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_values, read_body, read_error, read_pdf_text
from zebulab.models.samples import Sample


def download_pdf(reader, order):
    return reader.get(f"/reports/{reader.get_order(order)['reportId']}/pdf")


def test_publish_report_delivers_results_and_comments(client, lab, orders):
    order = orders.create_ready_to_publish()
    read_body(lab.save_comments(order, "Retest in 3 weeks."))

    assert read_body(lab.publish_report(order))["status"] == "delivered"

    report = client.get_report(order)
    [result] = report["samples"][0]["results"]
    assert (result["value"], result["flag"], result["provisional"]) == ("0.87", "positive", False)
    assert report["comments"] == "Retest in 3 weeks."
    assert report["headline"]["finding"]["label"] == "2 of 2 positive"


@pytest.mark.parametrize("status", ["pending", "in_progress", "cancelled", "delivered"])
def test_publish_report_that_is_not_ready_is_409(lab, orders, status):
    response = lab.publish_report(orders.create_with_status(status))

    assert read_error(response) == (409, "report_not_publishable")


def test_publish_report_omits_results_of_sample_closed_as_not_tested(client, lab, orders):
    order = orders.create_ready_to_publish()
    read_body(lab.reopen_sample(order["samples"][0]))
    read_body(lab.close_as_not_tested(order["samples"][0], "Contaminated"))

    read_body(lab.publish_report(order))

    sample = client.get_report(order)["samples"][0]
    assert (sample["results"], sample["notTestedReason"]) == ([], "Contaminated")


def test_publish_report_concurrently_has_one_winner(lab, orders):
    publish_report = partial(lab.publish_report, orders.create_ready_to_publish())

    responses = run_concurrently(publish_report, publish_report)

    assert sorted(item.status_code for item in responses) == [200, 409]


def test_publish_report_racing_a_reopening_has_one_winner(lab, orders):
    order = orders.create_ready_to_publish()

    responses = run_concurrently(
        partial(lab.publish_report, order), partial(lab.reopen_sample, order["samples"][0])
    )

    assert sorted(item.status_code for item in responses) == [200, 409]


def test_edit_published_report_is_409(lab, orders):
    order = orders.create_delivered()
    sample = order["samples"][0]

    responses = [
        lab.save_results(order, build_entry(sample)),
        lab.save_comments(order, "Changed"),
        lab.reopen_sample(sample),
        lab.close_as_not_tested(sample),
    ]

    assert {read_error(item) for item in responses} == {(409, "order_not_editable")}


def test_preview_report_equals_the_published_report(client, lab, orders):
    order = orders.create_ready_to_publish()
    preview = lab.get_json(f"/lab/orders/{order['id']}/preview")

    read_body(lab.publish_report(order))

    assert client.get_report(order) == preview | {"status": "published"}


def test_preview_pdf_of_unfinished_order_is_marked(lab, orders):
    response = lab.get(f"/lab/orders/{orders.create_in_progress()['id']}/preview/pdf")

    assert "Preview, not published" in read_pdf_text(response)


def test_download_pdf_keeps_special_characters(client, lab, orders):
    comments = "Ct <LOD in 3, >35 in 2. 10⁹/L"
    order = orders.create_ready_to_publish(farmId=client.create_farm(name="Łąka Żółta")["id"])
    read_body(lab.save_comments(order, comments))
    read_body(lab.publish_report(order))

    text = read_pdf_text(download_pdf(client, order))

    assert comments in text
    assert "Łąka Żółta" in text


def test_download_pdf_after_later_changes_returns_the_same_bytes(client, orders, clock):
    order = orders.create_delivered()
    content = download_pdf(client, order).content
    clock.advance(days=1)
    read_body(client.put(f"/farms/{client.farm['id']}", build_farm(name="Renamed")))

    assert content.startswith(b"%PDF")
    assert download_pdf(client, order).content == content


def test_download_pdf_of_200_samples_holds_all_codes_in_order(client, lab, orders, database):
    order = orders.create_in_progress(samples=build_samples(200))
    read_body(lab.save_results(order, *map(build_entry, order["samples"])))
    # One UPDATE replaces 200 requests to finalise.
    database.execute(update(Sample).values(status="final"))
    read_body(lab.publish_report(order))

    response = download_pdf(client, order)

    expected_codes = [f"{order['code']}-S{index}" for index in range(1, 201)]
    assert re.findall(rf"{order['code']}-S\d+", read_pdf_text(response)) == expected_codes
    assert get_values(client.get_report(order)["samples"], "code") == expected_codes
    assert download_pdf(client, order).content == response.content


def test_publish_report_stores_the_herd_summary(client, lab, orders):
    order = orders.create_delivered()

    [summary] = client.get_report(order)["herdSummaries"]

    [analyte] = summary["analytes"]
    assert analyte["counts"] == [{"outcome": "positive", "count": 2}]
    assert analyte["histograms"][0]["cutoffs"][-1]["label"].startswith("Positive from")
