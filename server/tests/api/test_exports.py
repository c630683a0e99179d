import codecs
import csv
import io

import pytest

from tests.support.bodies import build_entry, build_sample
from tests.support.responses import read_body


def export_csv(reader, order):
    return reader.get(f"/reports/{order['reportId']}/csv")


def read_rows(reader, order):
    return list(csv.DictReader(io.StringIO(export_csv(reader, order).content.decode("utf-8-sig"))))


def publish_value(orders, value, *, analysis_code="PRRS-AB", analyte_code="RATIO", **overrides):
    order = orders.create_pending(
        samples=[build_sample(analysisCodes=[analysis_code], **overrides)]
    )
    orders.finalise_order(order, analysisCode=analysis_code, analyteCode=analyte_code, value=value)
    return orders.publish_order(order)


def test_export_has_a_row_for_each_result(client, orders):
    rows = read_rows(client, orders.create_delivered())

    assert [(row["Animal ID"], row["Result"], row["Unit"], row["Flag"]) for row in rows] == [
        ("Sow 1", "0.87", "S/P", "Positive"),
        ("Sow 2", "0.87", "S/P", "Positive"),
    ]


def test_export_starts_with_a_byte_order_mark(client, orders):
    assert export_csv(client, orders.create_delivered()).content.startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize("value", ["-0.02", "<0.1"])
def test_export_leaves_a_numeric_value_unchanged(client, orders, value):
    [row] = read_rows(client, publish_value(orders, value))

    assert row["Result"] == value


@pytest.mark.parametrize(
    ("animal_ref", "expected_cell"),
    [("=1+1", "'=1+1"), ("040000123456789", "'040000123456789"), ('Żaba, "Jr"', 'Żaba, "Jr"')],
)
def test_export_keeps_an_animal_id_as_text(client, orders, animal_ref, expected_cell):
    [row] = read_rows(client, publish_value(orders, "0.1", animalRef=animal_ref))

    assert row["Animal ID"] == expected_cell


def test_export_lists_a_sample_that_was_not_tested(client, lab, orders):
    order = orders.create_in_progress()
    tested_sample, broken_sample = order["samples"]
    read_body(lab.save_results(order, build_entry(tested_sample)))
    read_body(lab.finalise_sample(tested_sample))
    read_body(lab.close_as_not_tested(broken_sample, "=Broken"))

    _, row = read_rows(client, orders.publish_order(order))

    assert (row["Result"], row["Flag"], row["Reason not tested"]) == ("Not tested", "", "'=Broken")


def test_export_lists_an_analyte_that_was_not_tested(client, orders):
    order = orders.create_pending(samples=[build_sample()])
    orders.finalise_order(order, value=None, notTestedReason="Haemolysed")

    [row] = read_rows(client, orders.publish_order(order))

    assert (row["Result"], row["Reason not tested"]) == ("Not tested", "Haemolysed")


def test_vet_exports_only_the_shared_one_of_three_reports(factory, vet, orders):
    delivered_orders = [
        publish_value(orders, value, animalRef="UK 123456 700412")
        for value in ("0.11", "0.22", "0.33")
    ]
    factory.share_report(delivered_orders[1]["reportId"], vet)

    assert [export_csv(vet, order).status_code for order in delivered_orders] == [404, 200, 404]
    assert [row["Result"] for row in read_rows(vet, delivered_orders[1])] == ["0.22"]
