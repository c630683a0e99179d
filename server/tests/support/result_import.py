"""Builders for the result mapper's input."""

import csv
import json
from pathlib import Path

from zebulab.domain.result_import.mapper import map_table
from zebulab.domain.result_import.model import OrderedAnalyte, OrderedSample, TableRow, TargetOrder
from zebulab.schemas.catalogue import AnalysisDefinition

DEV_DIRECTORY = Path(__file__).parents[3] / "dev"
DEMO_CATALOGUE = {
    item["code"]: AnalysisDefinition(**item)
    for item in json.loads((DEV_DIRECTORY / "seed/catalogue.json").read_bytes())["analyses"]
}
ORDER_CODE = "ZL-2027-000131"


def build_target_order(*analysis_codes, code=ORDER_CODE, species="pig", animal_refs=None):
    ordered_analytes = [
        OrderedAnalyte(analysis_code, DEMO_CATALOGUE[analysis_code].name, definition)
        for analysis_code in analysis_codes
        for definition in DEMO_CATALOGUE[analysis_code].analytes
    ]
    analytes = {analyte.key: analyte for analyte in ordered_analytes}
    samples = {
        index: OrderedSample(index, animal_ref, species, None, analytes)
        for index, animal_ref in enumerate(animal_refs or ["Lot A"] * 12, start=1)
    }
    return TargetOrder(code, samples)


def map_text(text, order, delimiter=";", answers=None):
    records = csv.reader(text.splitlines(), delimiter=delimiter)
    rows = [TableRow(line_number, cells) for line_number, cells in enumerate(records, start=1)]
    return map_table(rows, delimiter, order, answers or {})


def list_values(mapping):
    return [
        (item.sample.index, item.analyte.definition.code, item.value.text)
        for item in mapping.values
    ]
