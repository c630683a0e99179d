"""The PDF of a report revision or of its preview."""

from dataclasses import replace
from functools import partial
from zoneinfo import ZoneInfo

from reportlab.pdfgen.canvas import Canvas

from zebulab.adapters.pdf import styles
from zebulab.adapters.pdf.blocks import build_note
from zebulab.adapters.pdf.changes_table import build_changes_table
from zebulab.adapters.pdf.document import CONTENT_TOP, MARGIN, draw_pages, render_document
from zebulab.adapters.pdf.herd_summary import build_herd_summary_rows
from zebulab.adapters.pdf.herd_table import build_herd_tables
from zebulab.adapters.pdf.logo import draw_logo
from zebulab.adapters.pdf.panel_table import build_panel_table
from zebulab.adapters.pdf.report_sections import (
    build_attachment_list,
    build_details,
    build_finding,
    build_letterhead,
    build_sign_off,
)
from zebulab.adapters.pdf.rows import Row
from zebulab.schemas.reports import ReportDetail
from zebulab.schemas.samples import SampleDetail

MAX_HERD_RESULT_COUNT = 3


def build_report_pdf(
    report: ReportDetail, *, lab_name: str, lab_address: str, time_zone: ZoneInfo
) -> bytes:
    """Render `report` with its dates in `time_zone`. CPU-bound: call it off the event loop."""

    def draw_content(canvas: Canvas) -> None:
        draw_pages(
            canvas,
            build_report_body(report, time_zone),
            header=build_letterhead(report, lab_name, lab_address),
            draw_header_graphics=partial(draw_logo, left=MARGIN, top=CONTENT_TOP),
            footer_text=(
                f"{report.business_name} · {report.farm_name} · Revision {report.revision_number}"
            ),
        )

    title = f"Laboratory report {report.order_code}"
    return render_document(draw_content, title=title, author=lab_name)


def build_report_body(report: ReportDetail, time_zone: ZoneInfo) -> list[Row]:
    body = build_details(report, time_zone)
    if report.revision_number > 1:
        title = f"Amended: revision {report.revision_number} replaces all earlier revisions"
        body += build_note(title, report.amendment_reason or "", styles.AMBER)
        body += build_changes_table(report)
    body += build_finding(report)
    if report.comments:
        body += build_note("Lab comments", report.comments, styles.PRIMARY)
    body += build_attachment_list(report)
    analysis_names = {analysis.code: analysis.name for analysis in report.analyses}
    for summary in report.herd_summaries:
        body += build_herd_summary_rows(summary, analysis_names[summary.analysis_code])
    body += build_result_tables(report.samples, analysis_names, time_zone)
    # The sign-off never stands on a page without a result.
    body[-1] = replace(body[-1], keep_with_next=True)
    return [*body, build_sign_off(report, time_zone)]


def build_result_tables(
    samples: list[SampleDetail], analysis_names: dict[str, str], time_zone: ZoneInfo
) -> list[Row]:
    if len(samples) > 1 and all(len(item.results) <= MAX_HERD_RESULT_COUNT for item in samples):
        return build_herd_tables(samples, analysis_names, time_zone)
    return [row for item in samples for row in build_panel_table(item, analysis_names, time_zone)]
