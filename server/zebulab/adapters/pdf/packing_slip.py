"""The packing slip. It prints no result."""

from functools import partial

from reportlab.pdfgen.canvas import Canvas

from zebulab.adapters.pdf import styles
from zebulab.adapters.pdf.blocks import build_note, layout_fields
from zebulab.adapters.pdf.descriptions import format_date, format_sample_kind
from zebulab.adapters.pdf.document import (
    CONTENT_RIGHT,
    CONTENT_TOP,
    FULL_WIDTH,
    INSET,
    MARGIN,
    draw_pages,
)
from zebulab.adapters.pdf.logo import LOGO_SIZE, draw_logo
from zebulab.adapters.pdf.qr_code import draw_qr_code
from zebulab.adapters.pdf.rows import Row, split_row
from zebulab.adapters.pdf.text import Column, join_columns, layout_text
from zebulab.adapters.pdf.tube_labels import SHEET_DESCRIPTION
from zebulab.domain.enums import OrderStatus
from zebulab.schemas.orders import OrderDetail

QR_SIZE = 68
TITLE_COLUMN = Column(LOGO_SIZE + 10, CONTENT_RIGHT - QR_SIZE - 20)
ADDRESS_COLUMN = Column(INSET, 220)
DETAILS_COLUMN = Column(240, CONTENT_RIGHT)
TABLE_COLUMNS = {
    "Sample": Column(INSET, 122),
    "Animal or lot": Column(126, 250),
    "Species and type": Column(256, 356),
    "Analyses": Column(362, CONTENT_RIGHT),
}
CELL_STYLES = [styles.CODE._replace(size=8), styles.BOLD_CELL, styles.CELL, styles.CELL]
STATUS_WARNINGS = {
    OrderStatus.AWAITING_APPROVAL: "The lab can start only once the client has approved it.",
    OrderStatus.REJECTED: "The lab will not accept these samples.",
    OrderStatus.CANCELLED: "The lab will not accept these samples.",
}
INSTRUCTIONS = (
    "Put this slip in the box. "
    f"Print the labels that follow it at actual size (100%), on {SHEET_DESCRIPTION}."
)


def draw_packing_slip(canvas: Canvas, order: OrderDetail, lab_name: str, lab_address: str) -> None:
    draw_pages(
        canvas,
        build_slip_body(order, lab_name, lab_address),
        header=[build_slip_header(order)],
        draw_header_graphics=partial(draw_logo_and_qr_code, order_code=order.code),
        footer_text=f"{order.business_name} · {order.farm_name}",
    )


def draw_logo_and_qr_code(canvas: Canvas, order_code: str) -> None:
    draw_logo(canvas, left=MARGIN, top=CONTENT_TOP - 12)
    qr_left = MARGIN + CONTENT_RIGHT - QR_SIZE
    draw_qr_code(canvas, order_code, left=qr_left, top=CONTENT_TOP, size=QR_SIZE)


def build_slip_header(order: OrderDetail) -> Row:
    """Leave room for the logo at the left and for the QR code at the right."""
    title_style = styles.TITLE._replace(colour=styles.PRIMARY.foreground)
    lines = layout_text("Packing slip", TITLE_COLUMN, title_style) + layout_text(
        order.code, TITLE_COLUMN, styles.CODE._replace(size=22)
    )
    return Row(lines, line_height=28, padding_bottom=26, border_colour=styles.PRIMARY.foreground)


def build_slip_body(order: OrderDetail, lab_name: str, lab_address: str) -> list[Row]:
    rows = split_row(build_addresses(order, lab_name, lab_address), [])
    if warning := STATUS_WARNINGS.get(order.status):
        rows += build_note(f"Order {order.status.replace('_', ' ')}", warning, styles.AMBER)
    if order.notes:
        rows += build_note("Notes for the lab", order.notes, styles.GREY)
    rows.append(Row(layout_text(INSTRUCTIONS, FULL_WIDTH, styles.MUTED), margin_top=8))
    return rows + build_sample_table(order)


def build_addresses(order: OrderDetail, lab_name: str, lab_address: str) -> Row:
    recipient = (
        layout_text("SEND TO", ADDRESS_COLUMN, styles.LABEL)
        + layout_text(lab_name, ADDRESS_COLUMN, styles.HEADING._replace(size=11))
        + layout_text(lab_address, ADDRESS_COLUMN, styles.BODY._replace(size=10))
    )
    fields = {
        "Client": order.business_name,
        "Farm or site": order.farm_name,
        "Ordered by": order.created_by_name,
        "Dispatch date": format_date(order.dispatch_date),
        "Samples": str(order.sample_count),
    }
    lines = join_columns(recipient, layout_fields(fields, DETAILS_COLUMN))
    return Row(lines, line_height=14, margin_top=10)


def build_sample_table(order: OrderDetail) -> list[Row]:
    analysis_names = {analysis.code: analysis.name for analysis in order.analyses}
    titles = [
        layout_text(title.upper(), column, styles.LABEL) for title, column in TABLE_COLUMNS.items()
    ]
    header = Row(
        join_columns(*titles), margin_top=8, background=styles.GREY.background, keep_with_next=True
    )
    rows = [header]
    for sample in order.samples:
        analyses = ", ".join(analysis_names[code] for code in sample.analysis_codes)
        texts = [sample.code, sample.animal_ref, format_sample_kind(sample), analyses]
        cells = map(layout_text, texts, TABLE_COLUMNS.values(), CELL_STYLES)
        row = Row(join_columns(*cells), border_colour=styles.BORDER_COLOUR, headers=[header])
        rows += split_row(row, [header])
    return rows
