"""Full-width rows of text, and their distribution over pages."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from typing import NamedTuple

from reportlab.lib.colors import Color

from zebulab.adapters.pdf.text import Line

MAX_UNBROKEN_LINE_COUNT = 8


class Box(NamedTuple):
    """A filled rectangle. `top` is measured downwards from the first line of its row."""

    left: float
    top: float
    width: float
    height: float
    colour: Color


@dataclass(frozen=True)
class Row:
    lines: list[Line]
    line_height: float = 11.5
    margin_top: float = 0
    padding_top: float = 1.5
    padding_bottom: float = 1.5
    background: Color | None = None
    border_colour: Color | None = None
    keep_with_next: bool = False
    boxes: Sequence[Box] = ()
    headers: Sequence["Row"] = ()
    """The rows to repeat above this row when it is the first of a page."""

    @property
    def height(self) -> float:
        text_height = len(self.lines) * self.line_height
        return self.margin_top + self.padding_top + text_height + self.padding_bottom


def measure_rows(rows: Sequence[Row]) -> float:
    return sum(row.height for row in rows)


def split_row(row: Row, continuation_headers: Sequence[Row]) -> list[Row]:
    """Split a tall `row` into parts between which a page may break."""
    parts = []
    while len(row.lines) > MAX_UNBROKEN_LINE_COUNT:
        head, tail = row.lines[:MAX_UNBROKEN_LINE_COUNT], row.lines[MAX_UNBROKEN_LINE_COUNT:]
        parts.append(replace(row, lines=head, padding_bottom=0, border_colour=None))
        row = replace(
            row, lines=tail, margin_top=0, padding_top=0, headers=continuation_headers, boxes=()
        )
    return [*parts, row]


def group_unbreakable_rows(rows: Sequence[Row]) -> Iterator[list[Row]]:
    group = []
    for row in rows:
        group.append(row)
        if not row.keep_with_next:
            yield group
            group = []
    if group:
        yield group


def paginate_rows(rows: Sequence[Row], page_height: float) -> list[list[Row]]:
    pages: list[list[Row]] = [[]]
    used_height = 0.0
    for group in group_unbreakable_rows(rows):
        if used_height + measure_rows(group) > page_height:
            pages.append([*group[0].headers])
            used_height = measure_rows(group[0].headers)
        pages[-1] += group
        used_height += measure_rows(group)
    return pages
