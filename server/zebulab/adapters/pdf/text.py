"""Line breaking of plain text.

reportlab's Paragraph is not used: it parses its text as markup, and is several times slower.
"""

import re
from collections.abc import Iterator
from functools import lru_cache
from itertools import chain, zip_longest
from typing import NamedTuple

from reportlab.pdfbase.pdfmetrics import stringWidth

from zebulab.adapters.pdf.escapes import ESCAPE_OR_CHARACTER_PATTERN, escape_unprintable_characters
from zebulab.adapters.pdf.styles import TextStyle

BLANK_LINES_PATTERN = re.compile(r"\n\s*\n")


class Column(NamedTuple):
    """Points from the left margin."""

    left: float
    right: float
    is_right_aligned: bool = False


class Span(NamedTuple):
    x: float
    width: float
    text: str
    style: TextStyle
    cell_key: object
    """Shared by the lines of one wrapped text."""


Line = list[Span]


def layout_text(text: str, column: Column, style: TextStyle) -> list[Line]:
    lines = []
    cell_key = object()
    for line, width in wrap_text(text, style.font, style.size, column.right - column.left):
        x = column.right - width if column.is_right_aligned else column.left
        lines.append([Span(x, width, line, style, cell_key)])
    return lines


def join_columns(*columns: list[Line]) -> list[Line]:
    """Put the lines of `columns` side by side, aligned at the top."""
    return [list(chain(*lines)) for lines in zip_longest(*columns, fillvalue=())]


# Analyte names, units, references and flags repeat for every sample.
@lru_cache(maxsize=512)
def wrap_text(text: str, font: str, size: float, max_width: float) -> list[tuple[str, float]]:
    """Return each line with its width. Consecutive blank lines become one."""
    text = BLANK_LINES_PATTERN.sub("\n\n", escape_unprintable_characters(text))
    return [
        (line, stringWidth(line, font, size))
        for paragraph in text.splitlines()
        for line in wrap_paragraph(paragraph, font, size, max_width)
    ]


def wrap_paragraph(paragraph: str, font: str, size: float, max_width: float) -> Iterator[str]:
    """Break at the last space that fits, or inside a word that is wider than `max_width`."""
    line = ""
    for word in paragraph.split():
        extended_line = f"{line} {word}".lstrip()
        if stringWidth(extended_line, font, size) <= max_width:
            line = extended_line
            continue
        if line:
            yield line
        *full_lines, line = split_word(word, font, size, max_width)
        yield from full_lines
    yield line


def split_word(word: str, font: str, size: float, max_width: float) -> list[str]:
    """Split `word` into parts that fit `max_width`, and never inside an escape."""
    parts = [""]
    for unit in ESCAPE_OR_CHARACTER_PATTERN.findall(word):
        if parts[-1] and stringWidth(parts[-1] + unit, font, size) > max_width:
            parts.append("")
        parts[-1] += unit
    return parts
