"""Separates the title rows, the header and the body of a table."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import mode

from zebulab.domain.result_import import labels
from zebulab.domain.result_import.model import ImportOption, TableRow, UnmappableTableError
from zebulab.domain.result_values import match_number

MAX_CELL_COUNT = 200_000


@dataclass(frozen=True)
class Table:
    titles: Sequence[TableRow]
    header: TableRow | None
    body: Sequence[TableRow]
    column_count: int
    is_comma_delimited: bool

    def get_heading(self, column_index: int) -> str:
        return self.header.get_cell(column_index) if self.header else ""

    def list_cells(self, column_index: int) -> list[str]:
        """Return the non-empty body cells, except those of single-cell rows such as a footer."""
        cells = (row.get_cell(column_index) for row in self.body if row.width > 1)
        return [cell for cell in cells if cell]

    def describe_column(self, column_index: int) -> str:
        heading = self.get_heading(column_index)
        return f"column {column_index + 1}" + (f", “{heading}”" if heading else "")

    def build_column_options(self, column_indexes: Sequence[int]) -> list[ImportOption]:
        return [
            ImportOption(
                value=str(index),
                label=self.get_heading(index) or f"Column {index + 1}",
                description=" · ".join(self.list_cells(index)[:3]),
            )
            for index in column_indexes
        ]


def split_table(
    rows: Sequence[TableRow], delimiter: str | None, analyte_index: labels.AnalyteIndex
) -> Table:
    rows = [TableRow(row.line_number, [cell.strip() for cell in row.cells]) for row in rows]
    rows = [row for row in rows if row.width]
    widest_row_width = max((row.width for row in rows), default=0)
    if len(rows) * widest_row_width > MAX_CELL_COUNT:
        raise UnmappableTableError(
            f"This table is too large: {len(rows):,} rows and {widest_row_width} columns."
            " Remove the rows and columns that hold no results of this order."
        )
    data_rows = [row for row in rows if is_data_row(row)]
    if not data_rows:
        raise UnmappableTableError(
            "No row has a sample code or tube number with a value beside it."
            " Separate the columns with tabs, semicolons or commas."
        )
    header = find_header(rows, analyte_index)
    if header is None:
        column_count = mode(row.width for row in reversed(data_rows))
        return Table([], None, rows, column_count, delimiter == ",")

    header_index = rows.index(header)
    body = rows[header_index + 1 :]
    headings = list_labels(header)
    for row in body:
        if is_text_row(row) and has_sample_heading(row) and list_labels(row) != headings:
            raise UnmappableTableError(
                f"Line {row.line_number} starts a table with other columns."
                " Import one table at a time."
            )
    return Table(rows[:header_index], header, body, len(header.cells), delimiter == ",")


def list_labels(row: TableRow) -> list[str]:
    return [labels.normalise_label(cell) for cell in row.cells[: row.width]]


def is_data_row(row: TableRow) -> bool:
    return sum(map(bool, row.cells)) > 1 and any(
        labels.is_sample_code(cell) or labels.parse_tube_number(cell) is not None
        for cell in row.cells
    )


def is_text_row(row: TableRow) -> bool:
    return (
        sum(map(bool, row.cells)) > 1
        and not is_data_row(row)
        and not any(map(match_number, row.cells))
    )


def has_sample_heading(row: TableRow) -> bool:
    headings = map(labels.normalise_label, row.cells)
    return any(map(labels.SAMPLE_HEADING_PATTERN.fullmatch, headings))


def find_header(rows: Sequence[TableRow], analyte_index: labels.AnalyteIndex) -> TableRow | None:
    """Return the text row with most known headings among those that precede the samples."""
    candidates: list[TableRow] = []
    for row in rows:
        if is_text_row(row):
            if has_sample_heading(row) or not labels.CONTROL_PATTERN.search(" ".join(row.cells)):
                candidates.append(row)
        elif is_data_row(row) and (
            any(map(labels.is_sample_code, row.cells))
            or labels.parse_tube_number(row.cells[0]) is not None
            or any(map(has_sample_heading, candidates[-1:]))
        ):
            break

    def compute_rank(row: TableRow) -> tuple[bool, int, int]:
        analyte_count = sum(bool(analyte_index.match_label(cell)[0]) for cell in row.cells)
        return has_sample_heading(row), analyte_count, row.line_number

    return max(candidates, key=compute_rank, default=None)
