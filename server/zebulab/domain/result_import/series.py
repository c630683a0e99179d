"""Assigns an analyte to each series: the values of one column that share their row labels."""

from collections import Counter
from dataclasses import dataclass, field

from zebulab.domain.result_import.columns import ColumnLayout
from zebulab.domain.result_import.labels import AnalyteIndex
from zebulab.domain.result_import.model import (
    ImportOption,
    OrderedAnalyte,
    TableMapping,
    UnmappableTableError,
)
from zebulab.domain.result_import.samples import SampleRow
from zebulab.domain.result_import.table import Table

MAX_SERIES_COUNT = 100
# Includes the values that are then excluded, each of which the preview lists.
MAX_VALUE_COUNT = 20_000
SKIP_OPTION = ImportOption(value="skip", label="Do not import")


@dataclass
class Series:
    column_index: int
    row_labels: tuple[str, ...]
    rows: list[SampleRow] = field(default_factory=list)
    candidate_keys: set[str] = field(default_factory=set)
    units: list[str] = field(default_factory=list)
    analyte: OrderedAnalyte | None = None


def build_series(
    mapping: TableMapping,
    table: Table,
    layout: ColumnLayout,
    sample_rows: list[SampleRow],
    analyte_index: AnalyteIndex,
) -> list[Series]:
    series_by_key: dict[tuple[int, tuple[str, ...]], Series] = {}
    for row, sample in sample_rows:
        row_labels = tuple(row.get_cell(index).upper() for index in layout.analyte_columns)
        column_indexes = [index for index in layout.value_columns if row.get_cell(index)]
        if not column_indexes:
            mapping.exclude_row(row, f"S{sample.index}", "This row has no value.")
        for index in column_indexes:
            series = series_by_key.setdefault((index, row_labels), Series(index, row_labels))
            series.rows.append((row, sample))
    all_series = list(series_by_key.values())
    if len(all_series) > MAX_SERIES_COUNT:
        raise UnmappableTableError(f"Import at most {MAX_SERIES_COUNT} analytes at a time.")
    if sum(len(series.rows) for series in all_series) > MAX_VALUE_COUNT:
        raise UnmappableTableError("This table has too many values. Import it in parts.")

    for series in all_series:
        match_candidates(series, table.get_heading(series.column_index), analyte_index)
    # Two columns that name one analyte, such as replicates, need the technician's choice.
    column_counts = Counter((item.row_labels, *sorted(item.candidate_keys)) for item in all_series)
    for series in all_series:
        keys = sorted(series.candidate_keys)
        if len(keys) == 1 and column_counts[series.row_labels, *keys] == 1:
            series.analyte = analyte_index.analytes[keys[0]]
        else:
            series.analyte = ask_for_analyte(mapping, table, series, analyte_index)
    return all_series


def match_candidates(series: Series, heading: str, analyte_index: AnalyteIndex) -> None:
    """Set the analytes that agree with the heading and with every row label."""
    heading_keys, heading_unit = analyte_index.match_label(heading)
    series.candidate_keys = set(heading_keys or analyte_index.analytes)
    series.units = [heading_unit]
    for label in series.row_labels:
        keys, unit = analyte_index.match_label(label)
        series.candidate_keys &= keys
        series.units.append(unit)


def ask_for_analyte(
    mapping: TableMapping, table: Table, series: Series, analyte_index: AnalyteIndex
) -> OrderedAnalyte | None:
    """A series that matches nothing is skipped unless the technician assigns it."""
    options = [
        ImportOption(value=key, label=analyte.definition.name, description=analyte.analysis_name)
        for key, analyte in analyte_index.analytes.items()
        if key in series.candidate_keys or not series.candidate_keys
    ]
    row_label = " ".join(series.row_labels).strip()
    column = table.describe_column(series.column_index)
    answer = mapping.ask_question(
        f"analyte:{series.column_index}:{'|'.join(series.row_labels)}",
        f"Which analyte is “{row_label}” in {column}?"
        if row_label
        else f"Which analyte is in {column}?",
        [*options, SKIP_OPTION],
        default=None if series.candidate_keys else SKIP_OPTION.value,
    )
    return analyte_index.analytes.get(answer or "")
