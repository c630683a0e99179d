import pytest

from zebulab.adapters.results_csv import escape_text


@pytest.mark.parametrize("text", ["=1+1", "+A1", "-Daisy", "@SUM(A1)", "\t=1+1", " =A1"])
def test_escape_text_prefixes_a_formula(text):
    assert escape_text(text) == f"'{text}"


def test_escape_text_prefixes_a_formula_after_a_semicolon():
    assert escape_text("Daisy;=1+1") == "Daisy;'=1+1"


@pytest.mark.parametrize(
    "text", ["00412", "982000123456789", "12-3", "4/7", "1:64", "12E3", "1.10", "May 12", "true"]
)
def test_escape_text_prefixes_text_that_a_spreadsheet_converts(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize("text", ["", "412", "UK 123456 700412", "Daisy", "May", "E12", "<0.1"])
def test_escape_text_leaves_other_text_unchanged(text):
    assert escape_text(text) == text
