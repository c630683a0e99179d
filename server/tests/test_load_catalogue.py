import json
from unittest.mock import ANY

import pytest

from tests.support.data import CATALOGUE
from zebulab import cli

NEW_ANALYSIS = CATALOGUE["SCC"].model_dump(mode="json") | {"code": "NEW"}
DOCUMENT = json.dumps({"analyses": [NEW_ANALYSIS]})


@pytest.fixture
def load_file(database, database_url, monkeypatch, tmp_path):
    path = tmp_path / "catalogue.json"
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setattr("sys.argv", ["zebulab", "load-catalogue", str(path)])

    def write_and_load(text, encoding="utf-8"):
        path.write_text(text, encoding=encoding)
        cli.main()

    return write_and_load


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
def test_load_catalogue_creates_analysis(load_file, lab, encoding):
    load_file(DOCUMENT, encoding)

    assert lab.get_json("/lab/catalogue/NEW") == NEW_ANALYSIS | {"version": ANY}


def test_load_catalogue_with_one_invalid_analysis_loads_nothing(load_file, lab):
    analytes = [NEW_ANALYSIS["analytes"][0] | {"code": f"A{index}"} for index in range(60)]
    oversized_analysis = NEW_ANALYSIS | {"code": "SCC", "analytes": analytes}

    with pytest.raises(SystemExit, match="SCC: Use at most 60"):
        load_file(json.dumps({"analyses": [NEW_ANALYSIS, oversized_analysis]}))

    assert lab.get("/lab/catalogue/NEW").status_code == 404


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        (DOCUMENT.replace("referenceRanges", "ranges"), "NEW, analyte SCC, ranges: Unknown key"),
        (DOCUMENT.replace('"high"', '"hihg"'), "analyte SCC, referenceRanges.0.hihg: Unknown"),
        (DOCUMENT.replace('"high"', '"low"'), 'Repeated key "low"'),
        (DOCUMENT.replace('"low": 0', '"low": 900'), "NEW, analyte SCC, .* above its high"),
        (json.dumps({"analyses": [NEW_ANALYSIS] * 2}), "NEW, code: Another analysis"),
        (json.dumps({"analyses": [{}]}), "Analysis number 1, code: Field required"),
        (json.dumps([NEW_ANALYSIS]), "Expected an object"),
        (DOCUMENT[:-1], "not valid UTF-8 JSON: .* line 1"),
    ],
    ids=lambda value: value[-24:],
)
def test_load_catalogue_names_the_error(load_file, text, expected_message):
    with pytest.raises(SystemExit, match=expected_message):
        load_file(text)


def test_load_catalogue_with_missing_file_exits(load_file):
    with pytest.raises(SystemExit, match="Cannot read"):
        cli.main()
