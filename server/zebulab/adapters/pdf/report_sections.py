"""The parts of a report around its result tables."""

from zoneinfo import ZoneInfo

from zebulab.adapters.pdf import styles
from zebulab.adapters.pdf.blocks import build_callout, build_note, layout_fields
from zebulab.adapters.pdf.descriptions import format_date, format_receipt_dates, format_timestamp
from zebulab.adapters.pdf.document import CONTENT_RIGHT, FULL_WIDTH, INSET
from zebulab.adapters.pdf.logo import LOGO_SIZE
from zebulab.adapters.pdf.rows import Row, split_row
from zebulab.adapters.pdf.text import Column, join_columns, layout_text
from zebulab.domain.enums import ReportStatus
from zebulab.domain.wording import format_count
from zebulab.schemas.reports import ReportDetail

PREVIEW_LABEL = "Preview, not published"
LAB_COLUMN = Column(LOGO_SIZE + 10, 350)
TITLE_COLUMN = Column(360, CONTENT_RIGHT, is_right_aligned=True)
SEVERITY_TONES = {
    "abnormal": styles.RED,
    "inconclusive": styles.AMBER,
    "normal": styles.GREEN,
    "neutral": styles.GREY,
}


def build_letterhead(report: ReportDetail, lab_name: str, lab_address: str) -> list[Row]:
    title = "Amended report" if report.revision_number > 1 else "Laboratory report"
    lines = join_columns(
        layout_text(lab_name, LAB_COLUMN, styles.TITLE._replace(colour=styles.PRIMARY.foreground))
        + layout_text(", ".join(lab_address.splitlines()), LAB_COLUMN, styles.MUTED),
        layout_text(title, TITLE_COLUMN, styles.TITLE)
        + layout_text(report.order_code, TITLE_COLUMN, styles.CODE._replace(size=10)),
    )
    rows = [Row(lines, line_height=16, padding_bottom=8, border_colour=styles.PRIMARY.foreground)]
    if report.status == ReportStatus.DRAFT:
        style = styles.HEADING._replace(colour=styles.AMBER.foreground)
        banner = layout_text(PREVIEW_LABEL, FULL_WIDTH, style)
        rows.append(Row(banner, line_height=18, background=styles.AMBER.background))
    return rows


def build_details(report: ReportDetail, time_zone: ZoneInfo) -> list[Row]:
    is_published = report.status == ReportStatus.PUBLISHED
    client_fields = {
        "Client": report.business_name,
        "Tax ID": report.business_tax_id,
        "Farm or site": report.farm_name,
        "Registration": report.farm_reg_code,
        "Ordered by": report.ordered_by_name,
    }
    date_fields = {
        "Ordered": format_timestamp(report.ordered_at, time_zone),
        "Dispatch date": format_date(report.dispatch_date),
        "Received": format_receipt_dates(report.samples, time_zone),
        "Published": format_timestamp(report.published_at, time_zone) if is_published else "",
    }
    lines = join_columns(
        layout_fields(client_fields, Column(INSET, 300)),
        layout_fields(date_fields, Column(316, CONTENT_RIGHT)),
    )
    return split_row(Row(lines, line_height=14, margin_top=10), [])


def build_finding(report: ReportDetail) -> list[Row]:
    finding = report.headline.finding
    tone = SEVERITY_TONES[finding.severity]
    names = [analysis.name for analysis in report.analyses]
    scope = " · ".join([format_count(len(report.samples), "sample"), *names])
    lines = layout_text(finding.label, FULL_WIDTH, styles.TITLE._replace(colour=tone.foreground))
    return build_callout("Finding", lines + layout_text(scope, FULL_WIDTH, styles.CELL), tone)


def build_attachment_list(report: ReportDetail) -> list[Row]:
    if not report.attachments:
        return []
    file_names = "\n".join(attachment.file_name for attachment in report.attachments)
    return build_note("Attachments, to open in the app", file_names, styles.GREY)


def build_sign_off(report: ReportDetail, time_zone: ZoneInfo) -> Row:
    if report.status == ReportStatus.PUBLISHED:
        published_at = format_timestamp(report.published_at, time_zone)
        statement = f"Published by {report.published_by_name} on {published_at}"
    else:
        statement = PREVIEW_LABEL
    note = "The results relate only to the samples as received. End of report."
    lines = layout_text(statement, FULL_WIDTH, styles.BOLD_CELL)
    return Row(lines + layout_text(note, FULL_WIDTH, styles.MUTED), margin_top=14)
