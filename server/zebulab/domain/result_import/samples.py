"""Finds the sample column, and the sample of each row."""

import re
from itertools import pairwise

from zebulab.domain.codes import CODE_PATTERN, parse_code
from zebulab.domain.result_import import labels
from zebulab.domain.result_import.model import (
    OrderedSample,
    TableMapping,
    TableRow,
    TargetOrder,
    UnmappableTableError,
)
from zebulab.domain.result_import.table import Table

INTEGER_PART_PATTERN = re.compile(r"[<>]?\s*[+\-\N{MINUS SIGN}]?[0-9]+")
SPLIT_NUMBER_REASON = (
    "A comma may have split a number into two columns. Use decimal points, or semicolons"
    " between the columns."
)

SampleRow = tuple[TableRow, OrderedSample]


def is_split_number(left_cell: str, right_cell: str) -> bool:
    return bool(INTEGER_PART_PATTERN.fullmatch(left_cell)) and right_cell.isdecimal()


def find_sample_column(
    mapping: TableMapping, table: Table, order: TargetOrder, analyte_index: labels.AnalyteIndex
) -> int | None:
    """Return None while the question is unanswered."""
    columns = {index: table.list_cells(index) for index in range(table.column_count)}
    candidates = [index for index in columns if any(map(labels.is_sample_code, columns[index]))]
    if len(candidates) == 1:
        return candidates[0]
    if not candidates:
        validate_order_codes(table, order)
        candidates = [
            index
            for index, cells in columns.items()
            if any(labels.parse_tube_number(cell) in order.samples for cell in cells)
            and not analyte_index.match_label(table.get_heading(index))[0]
        ]
        tube_columns = [index for index in candidates if is_tube_column(table, order, index)]
        if len(tube_columns) == 1:
            return tube_columns[0]
    if not candidates:
        raise UnmappableTableError(f"No column has sample codes or tube numbers of {order.code}.")
    answer = mapping.ask_question(
        "sample-column",
        "Which column has the tube numbers or sample codes? A row number, well or animal ID is"
        " not a tube number.",
        table.build_column_options(candidates),
    )
    return None if answer is None else int(answer)


def validate_order_codes(table: Table, order: TargetOrder) -> None:
    """Tube numbers repeat in every order, so a table that names another one is refused."""
    for row in [*table.titles, *filter(None, [table.header]), *table.body]:
        for match in CODE_PATTERN.finditer(" ".join(row.cells).upper()):
            if match["order_code"] != order.code:
                raise UnmappableTableError(
                    f"Line {row.line_number} names order {match['order_code']}, so the tube"
                    f" numbers may not be those of {order.code}. Use full sample codes."
                )


def is_tube_column(table: Table, order: TargetOrder, column_index: int) -> bool:
    """Return whether the column can only be read as tube numbers."""
    cells = [cell for cell in table.list_cells(column_index) if labels.parse_tube_number(cell)]
    tube_by_animal = {
        labels.parse_tube_number(sample.animal_ref) or 0: sample.index
        for sample in order.samples.values()
    }
    numbers = [labels.parse_tube_number(cell) or 0 for cell in cells]
    if any(tube_by_animal.get(number, number) != number for number in numbers):
        return False
    if table.header:
        heading = labels.normalise_label(table.get_heading(column_index))
        return bool(labels.TUBE_HEADING_PATTERN.fullmatch(heading))
    if column_index != 0:
        return False
    if not any(cell.isdecimal() for cell in cells):
        return True
    other_cells = table.list_cells(1)
    # "1,25" may be one number, and the second of two integer columns may hold the tubes.
    is_ambiguous = all(
        cell.isdecimal() and (table.is_comma_delimited or int(cell) in order.samples)
        for cell in other_cells
    )
    return table.column_count == 2 and not is_ambiguous


def get_shape_refusal(table: Table, row: TableRow, sample_column: int) -> str | None:
    """Return why the cells of `row` may not be in their columns."""
    if table.is_comma_delimited and (not table.header or len(row.cells) > table.column_count):
        cells = ["" if index == sample_column else cell for index, cell in enumerate(row.cells)]
        if any(is_split_number(*pair) for pair in pairwise(cells)):
            return SPLIT_NUMBER_REASON
    if row.width > table.column_count:
        return f"This row has {row.width} columns, and the table has {table.column_count}."
    return None


def match_samples(
    mapping: TableMapping, table: Table, order: TargetOrder, sample_column: int
) -> list[SampleRow]:
    """Return the rows of samples that take results, and exclude every other row."""
    has_codes = any(map(labels.is_sample_code, table.list_cells(sample_column)))
    sample_rows: list[SampleRow] = []
    for row in table.body:
        text = row.get_cell(sample_column)
        subject = text or next(filter(None, row.cells))
        order_code, index = parse_code(text) or (None, labels.parse_tube_number(text))
        control = next(filter(labels.CONTROL_PATTERN.search, row.cells), None)
        if control and not order_code:
            mapping.exclude_row(row, control, "A control, not a sample.")
        elif index is None:
            mapping.exclude_row(row, subject, "Not a sample code or tube number.")
        elif order_code not in (None, order.code):
            mapping.exclude_row(row, subject, "A sample of another order.")
        elif has_codes and not order_code:
            reason = "The other rows have full sample codes. Give this one its code too."
            mapping.exclude_row(row, subject, reason, is_refused=True)
        elif (sample := order.samples.get(index)) is None:
            mapping.exclude_row(row, subject, f"This order has no tube {index}.", is_refused=True)
        elif refusal := sample.entry_refusal:
            mapping.exclude_row(row, f"S{index}", refusal)
        elif refusal := get_shape_refusal(table, row, sample_column):
            mapping.exclude_row(row, f"S{index}", refusal, is_refused=True)
        else:
            sample_rows.append((row, sample))
    return sample_rows
