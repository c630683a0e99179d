"""The entry point of the mapper: a pure function of the table, the order and the answers."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence

from zebulab.domain.enums import ResultType
from zebulab.domain.result_import.columns import ColumnLayout, find_columns
from zebulab.domain.result_import.labels import EXPONENT_PATTERN, AnalyteIndex, normalise_unit
from zebulab.domain.result_import.model import (
    MappedValue,
    OrderedAnalyte,
    OrderedSample,
    TableMapping,
    TableRow,
    TargetOrder,
    UnmappableTableError,
)
from zebulab.domain.result_import.samples import (
    SPLIT_NUMBER_REASON,
    find_sample_column,
    is_split_number,
    match_samples,
)
from zebulab.domain.result_import.series import Series, build_series
from zebulab.domain.result_import.table import Table, split_table
from zebulab.domain.result_values import InvalidResultValueError, parse_result_value


def map_table(
    rows: Sequence[TableRow], delimiter: str | None, order: TargetOrder, answers: Mapping[str, str]
) -> TableMapping:
    """The mapping has no values while it has a refusal or an unanswered question."""
    mapping = TableMapping(answers)
    try:
        table = split_table(rows, delimiter, build_analyte_index(order.samples.values()))
        map_body(mapping, table, order)
    except UnmappableTableError as error:
        mapping.refusal = str(error)
    mapping.values.sort(key=lambda value: value.line_number)
    mapping.exclusions.sort(key=lambda exclusion: exclusion.line_number)
    return mapping


def build_analyte_index(samples: Iterable[OrderedSample]) -> AnalyteIndex:
    return AnalyteIndex(analyte for sample in samples for analyte in sample.analytes.values())


def map_body(mapping: TableMapping, table: Table, order: TargetOrder) -> None:
    order_analytes = build_analyte_index(order.samples.values())
    sample_column = find_sample_column(mapping, table, order, order_analytes)
    if sample_column is None:
        return
    for row in table.titles:
        mapping.exclude_row(row, next(filter(None, row.cells)), "Above the column headings.")
    sample_rows = match_samples(mapping, table, order, sample_column)
    if not sample_rows:
        return
    layout = find_columns(mapping, table, sample_column, sample_rows, order_analytes)
    if not layout.value_columns:
        return
    all_series = build_series(mapping, table, layout, sample_rows, order_analytes)
    if any(question.answer is None for question in mapping.questions.values()):
        return
    for index in layout.unused_columns:
        row = table.header or sample_rows[0][0]
        subject = table.get_heading(index) or f"Column {index + 1}"
        mapping.exclude_row(row, subject, "This column names no analyte of this order.")
    map_values(mapping, table, layout, all_series)


def map_values(
    mapping: TableMapping, table: Table, layout: ColumnLayout, all_series: Sequence[Series]
) -> None:
    sources: dict[tuple[int, str], list[tuple[TableRow, OrderedSample, Series]]] = defaultdict(list)
    for series in all_series:
        for row, sample in series.rows:
            if series.analyte and series.analyte.key in sample.analytes:
                sources[sample.index, series.analyte.key].append((row, sample, series))
            elif series.analyte:
                subject = f"S{sample.index}, {series.analyte.definition.name}"
                mapping.exclude_row(row, subject, "Not ordered for this sample.")
            else:
                label = " ".join(series.row_labels) or table.describe_column(series.column_index)
                mapping.exclude_row(row, f"S{sample.index}, {label}", "Assigned to no analyte.")

    for (_, key), duplicates in sources.items():
        duplicate_refusal = get_duplicate_refusal([row for row, _, _ in duplicates])
        for row, sample, series in duplicates:
            analyte, text = sample.analytes[key], row.get_cell(series.column_index)
            refusal = duplicate_refusal or get_source_refusal(table, layout, row, series, analyte)
            if refusal is None:
                try:
                    value = parse_result_value(analyte.definition, sample.species, text)
                except InvalidResultValueError as error:
                    refusal = str(error)
                else:
                    mapping.values.append(
                        MappedValue(row.line_number, sample, analyte, text, value)
                    )
            if refusal:
                subject = f"S{sample.index}, {analyte.definition.name}: “{text}”"
                mapping.exclude_row(row, subject, refusal, is_refused=True)


def get_duplicate_refusal(rows: Sequence[TableRow]) -> str | None:
    if len(rows) == 1:
        return None
    first, second = sorted(row.line_number for row in rows)[:2]
    location = f"line {first}" if first == second else f"lines {first} and {second}"
    return f"This sample has {len(rows)} values for this analyte ({location}). Keep one."


def get_source_refusal(
    table: Table, layout: ColumnLayout, row: TableRow, series: Series, analyte: OrderedAnalyte
) -> str | None:
    """Return why the cell may not mean what it says: another unit, or a split number."""
    definition, index = analyte.definition, series.column_index
    if definition.result_type != ResultType.NUMERIC:
        return None
    for unit in filter(normalise_unit, [*series.units, *layout.list_units(row, index)]):
        if definition.unit and normalise_unit(unit) != normalise_unit(definition.unit):
            return f"The table says “{unit}”, but the lab reports this in {definition.unit}."
    if EXPONENT_PATTERN.fullmatch(row.get_cell(index)):
        return "This is scientific notation, which may have lost digits. Use a plain number."
    next_cell = row.get_cell(index + 1)
    if (
        table.is_comma_delimited
        and index + 1 in layout.unused_columns
        and is_split_number(row.get_cell(index), next_cell)
        and (definition.decimal_places > 0 or len(next_cell) == 3)
    ):
        return SPLIT_NUMBER_REASON
    return None
