"""The PDF that accompanies a box of samples: the packing slip, then the tube labels."""

from io import BytesIO

from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from zebulab.adapters.pdf.document import (
    CONTENT_RIGHT,
    CONTENT_WIDTH,
    LOGO_SIZE,
    MARGIN,
    PAGE_HEIGHT,
    RENDER_LOCK,
    build_footer,
)
from zebulab.adapters.pdf.drawing import draw_rows
from zebulab.adapters.pdf.logo import build_logo
from zebulab.adapters.pdf.packing_slip import QR_SIZE, build_slip_body, build_slip_header
from zebulab.adapters.pdf.qr_code import draw_qr_code
from zebulab.adapters.pdf.rows import Row, paginate_rows
from zebulab.adapters.pdf.tube_labels import draw_label_sheets
from zebulab.schemas.orders import OrderDetail

CONTENT_TOP = PAGE_HEIGHT - MARGIN
QR_LEFT = MARGIN + CONTENT_RIGHT - QR_SIZE


def build_shipment_pdf(order: OrderDetail, *, lab_name: str, lab_address: str) -> bytes:
    """CPU-bound: call it off the event loop."""
    body = build_slip_body(order, lab_name, lab_address)
    output = BytesIO()
    with RENDER_LOCK:
        canvas = Canvas(output, pagesize=A4, lang="en-GB")
        canvas.setTitle(f"Packing slip and labels {order.code}")
        canvas.setAuthor(lab_name)
        canvas.setSubject("")
        # Scaling to fit the printable area would move the labels off their die-cuts.
        canvas.setViewerPreference("PrintScaling", "None")
        draw_slip_pages(canvas, order, body)
        draw_label_sheets(canvas, order.samples)
        canvas.save()
    return output.getvalue()


def draw_slip_pages(canvas: Canvas, order: OrderDetail, body: list[Row]) -> None:
    header = build_slip_header(order)
    footer_text = f"{order.business_name} · {order.farm_name}"
    footer_top = MARGIN + build_footer(footer_text, 1, 1).height
    pages = paginate_rows(body, CONTENT_TOP - header.height - footer_top)
    logo = build_logo(LOGO_SIZE)
    for page_number, rows in enumerate(pages, start=1):
        logo.drawOn(canvas, MARGIN, CONTENT_TOP - LOGO_SIZE - 12)
        draw_qr_code(canvas, order.code, left=QR_LEFT, top=CONTENT_TOP, size=QR_SIZE)
        draw_rows(canvas, [header, *rows], left=MARGIN, top=CONTENT_TOP, width=CONTENT_WIDTH)
        footer = build_footer(footer_text, page_number, len(pages))
        draw_rows(canvas, [footer], left=MARGIN, top=footer_top, width=CONTENT_WIDTH)
        canvas.showPage()
