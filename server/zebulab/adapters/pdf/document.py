"""Rendering of rows as an A4 document with the mark, a header, a footer and page numbers."""

from collections.abc import Sequence
from io import BytesIO
from threading import Lock

from reportlab import rl_config
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas
from reportlab.pdfgen.textobject import PDFTextObject

from zebulab.adapters.pdf.logo import build_logo
from zebulab.adapters.pdf.rows import Row, measure_rows, paginate_rows
from zebulab.adapters.pdf.styles import MUTED, TextStyle
from zebulab.adapters.pdf.text import Column, Span, join_columns, layout_text

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 36
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
INSET = 8
CONTENT_RIGHT = CONTENT_WIDTH - INSET
FULL_WIDTH = Column(INSET, CONTENT_RIGHT)
FOOTER_COLUMN = Column(INSET, 430)
PAGE_NUMBER_COLUMN = Column(440, CONTENT_RIGHT, is_right_aligned=True)
LOGO_SIZE = 32
CAP_HEIGHT_RATIO = 0.73

# Documents share the registered fonts, and subsetting a font moves its read offset.
RENDER_LOCK = Lock()

# ASCII85 is encoded in pure Python and makes every stream 25% larger.
rl_config.useA85 = 0


def render_document(
    body: Sequence[Row], *, header: Sequence[Row], footer_text: str, title: str, author: str
) -> bytes:
    """`header` is drawn on every page, and leaves LOGO_SIZE points free at its top left."""
    footer_height = build_footer(footer_text, 1, 1).height
    pages = paginate_rows(body, PAGE_HEIGHT - 2 * MARGIN - measure_rows(header) - footer_height)

    output = BytesIO()
    with RENDER_LOCK:
        canvas = Canvas(output, pagesize=A4, lang="en-GB")
        canvas.setTitle(title)
        canvas.setAuthor(author)
        canvas.setSubject("")
        canvas.beginForm("logo")
        build_logo(LOGO_SIZE).drawOn(canvas, MARGIN, PAGE_HEIGHT - MARGIN - LOGO_SIZE)
        canvas.endForm()
        for page_number, rows in enumerate(pages, start=1):
            footer = build_footer(footer_text, page_number, len(pages))
            canvas.doForm("logo")
            draw_rows(canvas, [*header, *rows], top=PAGE_HEIGHT - MARGIN)
            draw_rows(canvas, [footer], top=MARGIN + footer_height)
            canvas.showPage()
        canvas.save()
    return output.getvalue()


def build_footer(text: str, page_number: int, page_count: int) -> Row:
    lines = join_columns(
        layout_text(text, FOOTER_COLUMN, MUTED),
        layout_text(f"Page {page_number} of {page_count}", PAGE_NUMBER_COLUMN, MUTED),
    )
    return Row(lines, margin_top=8, padding_bottom=0)


def draw_rows(canvas: Canvas, rows: Sequence[Row], *, top: float) -> None:
    positioned_spans: list[tuple[Span, float]] = []
    for row in rows:
        draw_row_box(canvas, row, top)
        for line_index, line in enumerate(row.lines):
            middle = top - row.margin_top - row.padding_top - (line_index + 0.5) * row.line_height
            positioned_spans += [(span, middle) for span in line]
        top -= row.height

    for span, middle in positioned_spans:
        if span.style.badge_colour:
            canvas.setFillColor(span.style.badge_colour)
            canvas.roundRect(MARGIN + span.x - 4, middle - 5.25, span.width + 8, 10.5, 5, 0, 1)
    canvas.drawText(build_text_object(canvas, positioned_spans))


def draw_row_box(canvas: Canvas, row: Row, top: float) -> None:
    bottom = top - row.height
    if row.background:
        canvas.setFillColor(row.background)
        canvas.rect(MARGIN, bottom, CONTENT_WIDTH, row.height - row.margin_top, stroke=0, fill=1)
    if row.border_colour:
        canvas.setFillColor(row.border_colour)
        canvas.rect(MARGIN, bottom, CONTENT_WIDTH, 0.5, stroke=0, fill=1)


def build_text_object(canvas: Canvas, positioned_spans: list[tuple[Span, float]]) -> PDFTextObject:
    text_object = canvas.beginText()
    style: TextStyle | None = None
    for span, middle in positioned_spans:
        if span.style is not style:
            style = span.style
            text_object.setFont(style.font, style.size)
            text_object.setFillColor(style.colour)
        text_object.setTextOrigin(MARGIN + span.x, middle - style.size * CAP_HEIGHT_RATIO / 2)
        text_object.textOut(span.text)
    return text_object
