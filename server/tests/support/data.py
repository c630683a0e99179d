"""The files in tests/data."""

import json
from pathlib import Path

from zebulab.schemas.catalogue import AnalysisDefinition

DATA_DIRECTORY = Path(__file__).parents[1] / "data"


def load_json(file_name):
    return json.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


CATALOGUE = {item["code"]: AnalysisDefinition(**item) for item in load_json("catalogue.json")}


def get_analyte(analysis_code, analyte_code):
    return next(item for item in CATALOGUE[analysis_code].analytes if item.code == analyte_code)
