import pytest

from tests.support.bodies import build_entry, build_samples
from tests.support.responses import get_values, read_body
from tests.support.result_import import DEMO_CATALOGUE


@pytest.fixture
def order(orders):
    return orders.create_in_progress()


def preview_import(lab, order, *records):
    rows = [{"lineNumber": number, "cells": cells} for number, cells in enumerate(records, start=1)]
    path = f"/lab/orders/{order['id']}/result-import-preview"
    return read_body(lab.post(path, {"rows": rows, "delimiter": "\t"}))


def save_preview(lab, order, preview):
    return lab.save_results(order, *get_values(preview["values"], "entry"))


def test_preview_shows_flag_and_replaced_value(lab, order):
    read_body(lab.save_results(order, build_entry(order["samples"][0], value="0.1")))

    [value] = preview_import(lab, order, ["1", "0,451"])["values"]

    assert (value["value"], value["flag"], value["replacedValue"]) == ("0.45", "positive", "0.10")


def test_preview_skips_final_sample(lab, order):
    read_body(lab.save_results(order, build_entry(order["samples"][0])))
    read_body(lab.finalise_sample(order["samples"][0]))

    preview = preview_import(lab, order, ["1", "0.1"], ["2", "0.2"])

    assert get_values(preview["values"], "sampleIndex") == [2]
    assert "is final" in preview["exclusions"][0]["reason"]


def test_preview_of_delivered_order_is_refused(lab, orders):
    preview = preview_import(lab, orders.create_delivered(), ["1", "0.1"])

    assert preview["refusal"]
    assert preview["values"] == []


def test_stale_preview_saves_nothing(lab, order):
    preview = preview_import(lab, order, ["1", "0.1"], ["2", "0.2"])
    read_body(lab.save_results(order, build_entry(order["samples"][1])))

    assert save_preview(lab, order, preview).status_code == 409
    assert lab.get_sample_sheet(order["samples"][0])["fields"][0]["result"] is None


def test_200_panels_are_overwritten_in_one_request(lab, orders, factory):
    analytes = DEMO_CATALOGUE["CHEM-SA"].analytes
    factory.edit_analysis("CHEM-SA", analytes=analytes)
    samples = build_samples(200, species="dog", analysisCodes=["CHEM-SA"])
    order = orders.create_in_progress(samples=samples)
    header = ["Tube", *(analyte.code for analyte in analytes)]
    records = [header, *([str(index), *["12.5"] * 16] for index in range(1, 201))]
    read_body(save_preview(lab, order, preview_import(lab, order, *records)))

    results = read_body(save_preview(lab, order, preview_import(lab, order, *records)))

    assert len(results) == 3200
