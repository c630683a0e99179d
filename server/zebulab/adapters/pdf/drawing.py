"""Drawing of laid-out rows on a canvas."""

from collections.abc import Iterator, Sequence
from itertools import chain

from reportlab.pdfgen.canvas import Canvas

from zebulab.adapters.pdf.rows import Row
from zebulab.adapters.pdf.text import Span

CAP_HEIGHT_RATIO = 0.73
BORDER_WIDTH = 0.5
BADGE_HEIGHT = 10.5
BADGE_PADDING = 4

# A span and the y coordinate of the middle of its line.
PositionedSpan = tuple[Span, float]


def draw_rows(
    canvas: Canvas, rows: Sequence[Row], *, left: float, top: float, width: float
) -> None:
    """Draw `rows` downwards from the page coordinates (`left`, `top`)."""
    canvas.saveState()
    canvas.translate(left, top)
    spans: list[PositionedSpan] = []
    row_top = 0.0
    for row in rows:
        spans += position_spans(row, row_top)
        row_top -= row.height
        draw_row_box(canvas, row, row_top, width)
    draw_badges(canvas, spans)
    draw_text(canvas, spans)
    canvas.restoreState()


def position_spans(row: Row, top: float) -> Iterator[PositionedSpan]:
    """Order the spans cell by cell, so that a wrapped text can be searched and copied whole."""
    cells: dict[object, list[PositionedSpan]] = {}
    for line_index, line in enumerate(row.lines):
        middle = top - row.margin_top - row.padding_top - (line_index + 0.5) * row.line_height
        for span in line:
            cells.setdefault(span.cell_key, []).append((span, middle))
    return chain(*cells.values())


def draw_row_box(canvas: Canvas, row: Row, bottom: float, width: float) -> None:
    if row.background:
        canvas.setFillColor(row.background)
        canvas.rect(0, bottom, width, row.height - row.margin_top, stroke=0, fill=1)
    if row.border_colour:
        canvas.setFillColor(row.border_colour)
        canvas.rect(0, bottom, width, BORDER_WIDTH, stroke=0, fill=1)
    text_top = bottom + row.height - row.margin_top - row.padding_top
    for box in row.boxes:
        canvas.setFillColor(box.colour)
        canvas.rect(box.left, text_top - box.top, box.width, -box.height, stroke=0, fill=1)


def draw_badges(canvas: Canvas, spans: list[PositionedSpan]) -> None:
    """A badge is a thick line with round caps, which is far cheaper to write than a roundRect."""
    canvas.setLineWidth(BADGE_HEIGHT)
    canvas.setLineCap(1)
    inset = BADGE_HEIGHT / 2 - BADGE_PADDING
    for span, middle in spans:
        if span.style.badge_colour:
            canvas.setStrokeColor(span.style.badge_colour)
            canvas.line(span.x + inset, middle, span.x + span.width - inset, middle)


def draw_text(canvas: Canvas, spans: list[PositionedSpan]) -> None:
    """Set the font and the colour only when they change: each operator is costly to format."""
    text_object = canvas.beginText()
    font, colour = None, None
    for span, middle in spans:
        style = span.style
        if (style.font, style.size) != font:
            font = (style.font, style.size)
            text_object.setFont(*font)
        if style.colour is not colour:
            colour = style.colour
            text_object.setFillColor(colour)
        text_object.setTextOrigin(span.x, middle - style.size * CAP_HEIGHT_RATIO / 2)
        text_object.textLine(span.text)
    canvas.drawText(text_object)
