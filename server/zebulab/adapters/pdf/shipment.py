"""The PDF that accompanies a box of samples: the packing slip, then the tube labels."""

from reportlab.pdfgen.canvas import Canvas

from zebulab.adapters.pdf.document import render_document
from zebulab.adapters.pdf.packing_slip import draw_packing_slip
from zebulab.adapters.pdf.tube_labels import draw_label_sheets
from zebulab.schemas.orders import OrderDetail


def build_shipment_pdf(order: OrderDetail, *, lab_name: str, lab_address: str) -> bytes:
    """CPU-bound: call it off the event loop."""

    def draw_content(canvas: Canvas) -> None:
        # Scaling to fit the printable area would move the labels off their die-cuts.
        canvas.setViewerPreference("PrintScaling", "None")
        draw_packing_slip(canvas, order, lab_name, lab_address)
        draw_label_sheets(canvas, order.samples)

    title = f"Packing slip and labels {order.code}"
    return render_document(draw_content, title=title, author=lab_name)
