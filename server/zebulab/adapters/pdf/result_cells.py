"""The headings and result cells that the panel table and the herd table share."""

from typing import NamedTuple

from zebulab.adapters.pdf import styles
from zebulab.adapters.pdf.document import CONTENT_RIGHT
from zebulab.adapters.pdf.rows import Row
from zebulab.adapters.pdf.text import Column, Line, join_columns, layout_text
from zebulab.domain.enums import Flag
from zebulab.domain.flags import UNREMARKABLE_FLAGS
from zebulab.schemas.samples import ResultDetail, SampleDetail


class ResultColumns(NamedTuple):
    value: Column
    unit: Column
    reference: Column
    flag: Column


FLAG_TONES = {
    Flag.NORMAL: styles.GREEN,
    Flag.NEGATIVE: styles.GREEN,
    Flag.LOW: styles.BLUE,
    Flag.HIGH: styles.RED,
    Flag.POSITIVE: styles.RED,
    Flag.INCONCLUSIVE: styles.AMBER,
}
FLAG_SYMBOLS = {Flag.LOW: "↓", Flag.HIGH: "↑", Flag.POSITIVE: "+"}
NOT_TESTED_STYLE = styles.CELL._replace(colour=styles.AMBER.foreground)


def build_table_heading(lines: list[Line]) -> Row:
    return Row(
        lines,
        line_height=12.5,
        margin_top=12,
        padding_top=4,
        padding_bottom=4,
        background=styles.GREY.background,
        keep_with_next=True,
    )


def build_column_header(leading_titles: dict[str, Column], columns: ResultColumns) -> Row:
    titles = leading_titles | dict(
        zip(("Result", "Unit", "Reference", "Flag"), columns, strict=True)
    )
    cells = [layout_text(title.upper(), column, styles.LABEL) for title, column in titles.items()]
    return Row(
        join_columns(*cells),
        padding_top=3,
        border_colour=styles.GREY.foreground,
        keep_with_next=True,
    )


def layout_result(result: ResultDetail, columns: ResultColumns) -> list[Line]:
    wide_column = Column(columns.value.left, CONTENT_RIGHT)
    if result.value is None:
        return layout_text(f"Not tested: {result.not_tested_reason}", wide_column, NOT_TESTED_STYLE)
    if not (result.unit or result.reference_text or result.flag):
        return layout_text(result.value, wide_column, styles.BOLD_CELL)

    value_style = styles.BOLD_CELL
    if result.flag and result.flag not in UNREMARKABLE_FLAGS:
        value_style = value_style._replace(colour=FLAG_TONES[result.flag].foreground)
    value_column = columns.value if result.unit else Column(columns.value.left, columns.unit.right)
    return join_columns(
        layout_text(result.value, value_column, value_style),
        layout_text(result.unit, columns.unit, styles.MUTED),
        layout_text(result.reference_text, columns.reference, styles.MUTED),
        layout_flag(result.flag, columns.flag) if result.flag else [],
    )


def get_flag_style(flag: Flag) -> styles.TextStyle:
    """Only a flag that needs attention is bold and on a badge, so it stands out in greyscale."""
    tone = FLAG_TONES[flag]
    if flag in UNREMARKABLE_FLAGS:
        return styles.CELL._replace(colour=tone.foreground)
    return styles.BOLD_CELL._replace(colour=tone.foreground, badge_colour=tone.background)


def layout_flag(flag: Flag, column: Column) -> list[Line]:
    label = f"{FLAG_SYMBOLS.get(flag, '')} {flag.capitalize()}"
    return layout_text(label, column, get_flag_style(flag))


def layout_missing_results(sample: SampleDetail, column: Column) -> list[Line]:
    reason = sample.not_tested_reason
    return layout_text(
        f"Not tested: {reason}" if reason else "No results", column, NOT_TESTED_STYLE
    )
