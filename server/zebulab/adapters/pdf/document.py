"""Rendering of rows as an A4 document with the mark, a header, a footer and page numbers."""

from collections.abc import Sequence
from io import BytesIO
from threading import Lock

from reportlab import rl_config
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from zebulab.adapters.pdf.drawing import draw_rows
from zebulab.adapters.pdf.logo import build_logo
from zebulab.adapters.pdf.rows import Row, measure_rows, paginate_rows
from zebulab.adapters.pdf.styles import MUTED
from zebulab.adapters.pdf.text import Column, join_columns, layout_text

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 36
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
INSET = 8
CONTENT_RIGHT = CONTENT_WIDTH - INSET
FULL_WIDTH = Column(INSET, CONTENT_RIGHT)
FOOTER_COLUMN = Column(INSET, 430)
PAGE_NUMBER_COLUMN = Column(440, CONTENT_RIGHT, is_right_aligned=True)
LOGO_SIZE = 32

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
            draw_rows(
                canvas, [*header, *rows], left=MARGIN, top=PAGE_HEIGHT - MARGIN, width=CONTENT_WIDTH
            )
            draw_rows(
                canvas, [footer], left=MARGIN, top=MARGIN + footer_height, width=CONTENT_WIDTH
            )
            canvas.showPage()
        canvas.save()
    return output.getvalue()


def build_footer(text: str, page_number: int, page_count: int) -> Row:
    lines = join_columns(
        layout_text(text, FOOTER_COLUMN, MUTED),
        layout_text(f"Page {page_number} of {page_count}", PAGE_NUMBER_COLUMN, MUTED),
    )
    return Row(lines, margin_top=8, padding_bottom=0)
