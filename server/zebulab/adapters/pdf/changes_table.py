"""The differences between an amended report and its previous revision."""

from itertools import groupby
from operator import attrgetter

from zebulab.adapters.pdf import styles
from zebulab.adapters.pdf.document import CONTENT_RIGHT, FULL_WIDTH, INSET
from zebulab.adapters.pdf.result_cells import build_table_heading, layout_flag
from zebulab.adapters.pdf.rows import Row, split_row
from zebulab.adapters.pdf.text import Column, Line, join_columns, layout_text
from zebulab.schemas.report_changes import DisplayValue, ReportChange
from zebulab.schemas.reports import ReportDetail

SAMPLE_COLUMN = Column(INSET, 110)
LABEL_COLUMN = Column(118, 230)
PREVIOUS_COLUMN = Column(238, 376)
CURRENT_COLUMN = Column(384, CONTENT_RIGHT)
COLUMN_HEADER = Row(
    join_columns(
        layout_text("SAMPLE", SAMPLE_COLUMN, styles.LABEL),
        layout_text("ITEM", LABEL_COLUMN, styles.LABEL),
        layout_text("PREVIOUSLY", PREVIOUS_COLUMN, styles.LABEL),
        layout_text("NOW", CURRENT_COLUMN, styles.LABEL),
    ),
    padding_top=3,
    border_colour=styles.GREY.foreground,
    keep_with_next=True,
)


def build_changes_table(report: ReportDetail) -> list[Row]:
    if not report.changes:
        return []
    title = f"Changes since revision {report.revision_number - 1}"
    heading = build_table_heading(layout_text(title, FULL_WIDTH, styles.HEADING))
    headers = [heading, COLUMN_HEADER]
    rows = [*headers]
    for _, changes in groupby(report.changes, attrgetter("sample_index")):
        for index, change in enumerate(changes):
            lines = layout_change(change, has_animal_ref=index == 0)
            row = Row(lines, border_colour=styles.BORDER_COLOUR, headers=headers)
            rows += split_row(row, headers)
    return rows


def layout_change(change: ReportChange, *, has_animal_ref: bool) -> list[Line]:
    subject = f"S{change.sample_index}" if change.sample_index else "Report"
    if change.animal_ref and has_animal_ref:
        subject += f" · {change.animal_ref}"
    return join_columns(
        layout_text(subject, SAMPLE_COLUMN, styles.CELL),
        layout_text(change.label, LABEL_COLUMN, styles.CELL),
        layout_previous_value(change.previous),
        layout_current_value(change.current),
    )


def layout_previous_value(value: DisplayValue) -> list[Line]:
    """The flag has no badge, so that it cannot be mistaken for a current finding."""
    text = f"{value.text} ({value.flag.capitalize()})" if value.flag else value.text
    return layout_text(text, PREVIOUS_COLUMN, styles.MUTED)


def layout_current_value(value: DisplayValue) -> list[Line]:
    lines = layout_text(value.text, CURRENT_COLUMN, styles.BOLD_CELL)
    return lines + layout_flag(value.flag, CURRENT_COLUMN) if value.flag else lines
