"""Finds the columns that hold values, analyte names and units."""

from dataclasses import dataclass

from zebulab.domain.result_import import labels
from zebulab.domain.result_import.model import TableMapping, TableRow, UnmappableTableError
from zebulab.domain.result_import.samples import SampleRow
from zebulab.domain.result_import.table import Table, is_text_row


@dataclass(frozen=True)
class ColumnLayout:
    value_columns: list[int]
    analyte_columns: list[int]
    unit_columns: list[int]
    unused_columns: list[int]
    unit_row: TableRow | None

    def list_units(self, row: TableRow, value_column: int) -> list[str]:
        units = [row.get_cell(index) for index in self.unit_columns]
        return [*units, self.unit_row.get_cell(value_column)] if self.unit_row else units


def find_columns(
    mapping: TableMapping,
    table: Table,
    sample_column: int,
    sample_rows: list[SampleRow],
    analyte_index: labels.AnalyteIndex,
) -> ColumnLayout:
    value_columns, analyte_columns, unit_columns, other_columns = [], [], [], []
    for index in range(table.column_count):
        cells = [cell for row, _ in sample_rows if (cell := row.get_cell(index))]
        if index == sample_column or not cells:
            continue
        heading = labels.normalise_label(table.get_heading(index))
        if analyte_index.match_label(table.get_heading(index))[0]:
            value_columns.append(index)
        elif heading in labels.UNIT_HEADINGS:
            unit_columns.append(index)
        elif labels.ANALYTE_HEADING_PATTERN.fullmatch(heading):
            analyte_columns.append(index)
        elif not all(map(labels.WELL_PATTERN.fullmatch, cells)):
            other_columns.append(index)

    if not value_columns:
        if not analyte_columns and len(other_columns) > 1:
            analyte_columns = [
                index for index in other_columns if is_analyte_column(table, index, analyte_index)
            ]
        candidates = [index for index in other_columns if index not in analyte_columns]
        value_columns = find_value_column(mapping, table, candidates)

    used_columns = value_columns + analyte_columns
    unused_columns = [index for index in other_columns if index not in used_columns]
    first_row = table.body[0]
    sample_label = labels.normalise_unit(first_row.get_cell(sample_column))
    has_unit_row = sample_label in {"", *labels.UNIT_HEADINGS} and (
        is_text_row(first_row) or sum(map(bool, first_row.cells)) == 1
    )
    unit_row = first_row if table.header and has_unit_row else None
    return ColumnLayout(value_columns, analyte_columns, unit_columns, unused_columns, unit_row)


def is_analyte_column(table: Table, column_index: int, analyte_index: labels.AnalyteIndex) -> bool:
    """Return whether most cells are analyte labels. One "NA" among values is not sodium."""
    cells = table.list_cells(column_index)
    return 2 * sum(bool(analyte_index.match_label(cell)[0]) for cell in cells) > len(cells)


def find_value_column(mapping: TableMapping, table: Table, candidates: list[int]) -> list[int]:
    """Return the value column of a table with no analyte heading, or [] until it is chosen."""
    if not candidates:
        raise UnmappableTableError("The samples have no values beside them.")
    if not table.header and len(candidates) == 1:
        return candidates
    named_columns = [
        index
        for index in candidates
        if labels.normalise_label(table.get_heading(index)) in labels.VALUE_HEADINGS
    ]
    if len(named_columns) == 1:
        return named_columns
    answer = mapping.ask_question(
        "value-column", "Which column has the results?", table.build_column_options(candidates)
    )
    return [] if answer is None else [int(answer)]
