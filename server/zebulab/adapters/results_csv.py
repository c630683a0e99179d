"""Writes a report's results as a CSV file for spreadsheets, one row per sample and analyte."""

import csv
import io
import re
from collections.abc import Iterator
from datetime import datetime
from zoneinfo import ZoneInfo

from zebulab.domain.enums import ResultType
from zebulab.domain.wording import format_slug
from zebulab.schemas.reports import ReportDetail
from zebulab.schemas.samples import ResultDetail, SampleDetail

CsvRow = dict[str, str | int]

COLUMN_NAMES = (
    "Sample",
    "Animal ID",
    "Species",
    "Sample type",
    "Analysis",
    "Analyte",
    "Result",
    "Unit",
    "Flag",
    "Reference",
    "Reason not tested",
    "Received",
    "Published",
    "Order",
    "Revision",
    "Business",
    "Farm",
)
NOT_TESTED = "Not tested"

NUMBER_PATTERN = re.compile(r"-?\d+(\.\d+)?")
# A spreadsheet that expects another separator than the comma ignores the quotes, and starts a
# cell after each such separator or line break.
FORMULA_START_PATTERN = re.compile(r"(^|[;\t\r\n])(?=[\s\"]*[=+\-@])")
WEEKDAY = r"(mon|tue|wed|thu|fri|sat|sun)"
MONTH = (
    r"(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(uary|ruary|ch|il|e|y|ust|t|t?ember|ober)?"
)
# Text that a spreadsheet converts to a number, amount, date, time or boolean.
CONVERTIBLE_PATTERN = re.compile(
    rf"true|false|(?=.*\d)([\d\s.,:/%()$£€+-]|(?<=\d)[et](?=[+-]?\d)|{MONTH}|{WEEKDAY}|[ap]m)+",
    re.IGNORECASE,
)
# Converted too, but displayed unchanged.
SHORT_INTEGER_PATTERN = re.compile(r"[1-9]\d{0,7}")


def escape_text(text: str) -> str:
    """Insert an apostrophe where a spreadsheet would evaluate or reformat `text`."""
    if CONVERTIBLE_PATTERN.fullmatch(text) and not SHORT_INTEGER_PATTERN.fullmatch(text):
        return f"'{text}"
    return FORMULA_START_PATTERN.sub(r"\1'", text)


def format_iso_date(time: datetime | None, time_zone: ZoneInfo) -> str:
    return time.astimezone(time_zone).date().isoformat() if time else ""


def format_result_value(result: ResultDetail) -> str:
    if result.value is None:
        return NOT_TESTED
    is_number = result.result_type == ResultType.NUMERIC and NUMBER_PATTERN.fullmatch(result.value)
    return result.value if is_number else escape_text(result.value)


def generate_result_cells(sample: SampleDetail, analysis_names: dict[str, str]) -> Iterator[CsvRow]:
    if sample.not_tested_reason is not None:
        for code in sample.analysis_codes:
            yield {
                "Analysis": escape_text(analysis_names[code]),
                "Result": NOT_TESTED,
                "Reason not tested": escape_text(sample.not_tested_reason),
            }
    for result in sample.results:
        yield {
            "Analysis": escape_text(analysis_names[result.analysis_code]),
            "Analyte": escape_text(result.analyte_name),
            "Result": format_result_value(result),
            "Unit": escape_text(result.unit),
            "Flag": format_slug(result.flag or ""),
            "Reference": escape_text(result.reference_text),
            "Reason not tested": escape_text(result.not_tested_reason or ""),
        }


def render_results_csv(report: ReportDetail, time_zone: ZoneInfo) -> bytes:
    analysis_names = {analysis.code: analysis.name for analysis in report.analyses}
    report_cells: CsvRow = {
        "Published": format_iso_date(report.published_at, time_zone),
        "Order": report.order_code,
        "Revision": report.revision_number,
        "Business": escape_text(report.business_name),
        "Farm": escape_text(report.farm_name),
    }
    buffer = io.StringIO()
    # LibreOffice also splits an unquoted cell at a semicolon or a tab.
    writer = csv.DictWriter(buffer, COLUMN_NAMES, quoting=csv.QUOTE_ALL)
    writer.writeheader()
    for sample in report.samples:
        sample_cells: CsvRow = {
            "Sample": sample.code,
            "Animal ID": escape_text(sample.animal_ref),
            "Species": format_slug(sample.species),
            "Sample type": escape_text(format_slug(sample.sample_type)),
            "Received": format_iso_date(sample.received_at, time_zone),
        }
        for result_cells in generate_result_cells(sample, analysis_names):
            writer.writerow(report_cells | sample_cells | result_cells)
    # Excel reads a file without a byte order mark in the system's legacy code page.
    return buffer.getvalue().encode("utf-8-sig")
