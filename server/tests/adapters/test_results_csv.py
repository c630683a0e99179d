from zoneinfo import ZoneInfo

import pytest
from report_factories import build_report, build_sample

from zebulab.adapters.results_csv import escape_text, render_results_csv


@pytest.mark.parametrize("text", ["=1+1", "+A1", "-Daisy", "@SUM(A1)", " =A1"])
def test_escape_text_prefixes_a_formula(text):
    assert escape_text(text) == f"'{text}"


def test_escape_text_prefixes_a_formula_on_both_sides_of_a_leading_tab():
    assert escape_text("\t=1+1") == "'\t'=1+1"


@pytest.mark.parametrize("separator", [";", "\t", "\r", "\n"])
def test_escape_text_prefixes_a_formula_after_a_separator(separator):
    assert escape_text(f"Daisy{separator}=1+1") == f"Daisy{separator}'=1+1"


@pytest.mark.parametrize(
    "text",
    [
        "00412",
        "982000123456789",
        "12-3",
        "4/7",
        "1:64",
        "12E3",
        "1.10",
        "May 12",
        "true",
        "Mon 12 May",
        "2027-01-09T10:00",
    ],
)
def test_escape_text_prefixes_text_that_a_spreadsheet_converts(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize("text", ["", "412", "UK 123456 700412", "Daisy", "May", "E12", "<0.1"])
def test_escape_text_leaves_other_text_unchanged(text):
    assert escape_text(text) == text


def test_cell_with_a_semicolon_is_quoted():
    report = build_report(samples=[build_sample(animal_ref="Daisy; pen 4")])

    assert b',"Daisy; pen 4",' in render_results_csv(report, ZoneInfo("UTC"))
