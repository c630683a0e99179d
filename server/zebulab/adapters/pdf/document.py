"""Rendering of rows as an A4 document with a header, a footer and page numbers."""

from collections.abc import Callable, Sequence
from io import BytesIO
from threading import Lock

from reportlab import rl_config
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from zebulab.adapters.pdf.drawing import draw_rows
from zebulab.adapters.pdf.escapes import ESCAPE_LEGEND, ESCAPE_PREFIX
from zebulab.adapters.pdf.rows import Row, measure_rows, paginate_rows
from zebulab.adapters.pdf.styles import MUTED
from zebulab.adapters.pdf.text import Column, join_columns, layout_text

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 36
CONTENT_TOP = PAGE_HEIGHT - MARGIN
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
INSET = 8
CONTENT_RIGHT = CONTENT_WIDTH - INSET
FULL_WIDTH = Column(INSET, CONTENT_RIGHT)
FOOTER_COLUMN = Column(INSET, 430)
PAGE_NUMBER_COLUMN = Column(440, CONTENT_RIGHT, is_right_aligned=True)

# Documents share the registered fonts, and subsetting a font moves its read offset.
RENDER_LOCK = Lock()

# ASCII85 is encoded in pure Python and makes every stream 25% larger.
rl_config.useA85 = 0


def render_document(draw_content: Callable[[Canvas], None], *, title: str, author: str) -> bytes:
    output = BytesIO()
    with RENDER_LOCK:
        canvas = Canvas(output, pagesize=A4, lang="en-GB")
        canvas.setTitle(title)
        canvas.setAuthor(author)
        canvas.setSubject("")
        draw_content(canvas)
        canvas.save()
    return output.getvalue()


def draw_pages(
    canvas: Canvas,
    body: Sequence[Row],
    *,
    header: Sequence[Row],
    draw_header_graphics: Callable[[Canvas], None],
    footer_text: str,
) -> None:
    """Distribute `body` over numbered pages, each with `header` and its graphics."""
    if has_escapes([*header, *body]):
        footer_text += f"\n{ESCAPE_LEGEND}"
    footer_top = MARGIN + build_footer(footer_text, 1, 1).height
    pages = paginate_rows(body, CONTENT_TOP - measure_rows(header) - footer_top)

    # A form is stored once, however many pages show it.
    canvas.beginForm("header")
    draw_header_graphics(canvas)
    canvas.endForm()
    for page_number, rows in enumerate(pages, start=1):
        footer = build_footer(footer_text, page_number, len(pages))
        canvas.doForm("header")
        draw_rows(canvas, [*header, *rows], left=MARGIN, top=CONTENT_TOP, width=CONTENT_WIDTH)
        draw_rows(canvas, [footer], left=MARGIN, top=footer_top, width=CONTENT_WIDTH)
        canvas.showPage()


def has_escapes(rows: Sequence[Row]) -> bool:
    return any(ESCAPE_PREFIX in span.text for row in rows for line in row.lines for span in line)


def build_footer(text: str, page_number: int, page_count: int) -> Row:
    lines = join_columns(
        layout_text(text, FOOTER_COLUMN, MUTED),
        layout_text(f"Page {page_number} of {page_count}", PAGE_NUMBER_COLUMN, MUTED),
    )
    return Row(lines, margin_top=8, padding_bottom=0)
