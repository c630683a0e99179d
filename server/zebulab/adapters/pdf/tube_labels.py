"""Tube labels on A4 sheets of 4 by 10, with the dimensions of Avery L7654."""

from collections.abc import Sequence

from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from zebulab.adapters.pdf import styles
from zebulab.adapters.pdf.document import PAGE_HEIGHT, PAGE_WIDTH
from zebulab.adapters.pdf.drawing import draw_rows
from zebulab.adapters.pdf.qr_code import draw_qr_code
from zebulab.adapters.pdf.rows import Row
from zebulab.adapters.pdf.text import Column, layout_text
from zebulab.schemas.samples import SampleSummary

SHEET_DESCRIPTION = "A4 sheets of 40 labels, 45.7 by 25.4 mm (Avery L7654)"
COLUMN_COUNT = 4
ROW_COUNT = 10
LABELS_PER_SHEET = COLUMN_COUNT * ROW_COUNT
LABEL_WIDTH = 45.7 * mm
LABEL_HEIGHT = 25.4 * mm
COLUMN_PITCH = 48.3 * mm
SHEET_LEFT = (PAGE_WIDTH - (COLUMN_COUNT - 1) * COLUMN_PITCH - LABEL_WIDTH) / 2
SHEET_TOP = (PAGE_HEIGHT + ROW_COUNT * LABEL_HEIGHT) / 2

PADDING = 7
QR_SIZE = 36
TEXT_COLUMN = Column(2 * PADDING + QR_SIZE, LABEL_WIDTH - 5)
CODE_COLUMN = Column(PADDING, TEXT_COLUMN.right)
CODE_OFFSET = 55
CODE_STYLE = styles.CODE._replace(size=8)
TUBE_NUMBER_STYLE = styles.TITLE._replace(size=12)
ANIMAL_MAX_HEIGHT = 34
# (font size, maximum line count). A smaller font is preferred to a line break inside an ID.
ANIMAL_LAYOUTS = [(9, 1), (7, 1), (7, 4), (6, 5), (5, 6)]
OVERFLOW_TEXT = "Animal ID: see packing slip"


def draw_label_sheets(canvas: Canvas, samples: Sequence[SampleSummary]) -> None:
    for start in range(0, len(samples), LABELS_PER_SHEET):
        for position, sample in enumerate(samples[start : start + LABELS_PER_SHEET]):
            row, column = divmod(position, COLUMN_COUNT)
            left, top = SHEET_LEFT + column * COLUMN_PITCH, SHEET_TOP - row * LABEL_HEIGHT
            draw_label(canvas, sample, left=left, top=top)
        canvas.showPage()


def draw_label(canvas: Canvas, sample: SampleSummary, *, left: float, top: float) -> None:
    draw_qr_code(canvas, sample.code, left=left + PADDING, top=top - PADDING - 2, size=QR_SIZE)
    tube_number = Row(layout_text(f"S{sample.index}", TEXT_COLUMN, TUBE_NUMBER_STYLE), margin_top=6)
    animal = build_animal_row(sample.animal_ref)
    code = Row(
        layout_text(sample.code, CODE_COLUMN, CODE_STYLE),
        margin_top=CODE_OFFSET - tube_number.height - animal.height,
    )
    draw_rows(canvas, [tube_number, animal, code], left=left, top=top, width=LABEL_WIDTH)


def build_animal_row(animal_ref: str) -> Row:
    """Print all of `animal_ref` or none of it: a truncated ID could be another animal's."""
    for size, max_line_count in ANIMAL_LAYOUTS:
        lines = layout_text(animal_ref, TEXT_COLUMN, styles.BOLD_CELL._replace(size=size))
        if len(lines) <= max_line_count:
            line_height = min(1.2 * size, ANIMAL_MAX_HEIGHT / max_line_count)
            return Row(lines, line_height=line_height, padding_top=0.5, padding_bottom=0)
    return Row(layout_text(OVERFLOW_TEXT, TEXT_COLUMN, styles.CELL))
