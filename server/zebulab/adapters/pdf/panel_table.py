"""Results as one table per sample, grouped by analysis."""

from zoneinfo import ZoneInfo

from zebulab.adapters.pdf import styles
from zebulab.adapters.pdf.descriptions import describe_samples
from zebulab.adapters.pdf.document import CONTENT_RIGHT, FULL_WIDTH, INSET
from zebulab.adapters.pdf.result_cells import (
    ResultColumns,
    build_column_header,
    build_table_heading,
    layout_missing_results,
    layout_result,
)
from zebulab.adapters.pdf.rows import Row, split_row
from zebulab.adapters.pdf.text import Column, join_columns, layout_text
from zebulab.schemas.samples import ResultDetail, SampleDetail

ANIMAL_COLUMN = Column(INSET, 330)
CODE_COLUMN = Column(340, CONTENT_RIGHT, is_right_aligned=True)
ANALYTE_COLUMN = Column(INSET, 180)
RESULT_COLUMNS = ResultColumns(
    value=Column(188, 286),
    unit=Column(292, 350),
    reference=Column(356, 452),
    flag=Column(462, CONTENT_RIGHT),
)
COLUMN_HEADER = build_column_header({"Analyte": ANALYTE_COLUMN}, RESULT_COLUMNS)
ANALYSIS_STYLE = styles.BOLD_CELL._replace(colour=styles.PRIMARY.foreground)


def build_panel_table(
    sample: SampleDetail, analysis_names: dict[str, str], time_zone: ZoneInfo
) -> list[Row]:
    heading = build_sample_heading(sample, sample.code, time_zone)
    continued_heading = build_sample_heading(sample, f"{sample.code} (continued)", time_zone)
    if not sample.results:
        names = ", ".join(analysis_names[code] for code in sample.analysis_codes)
        lines = layout_text(names, FULL_WIDTH, ANALYSIS_STYLE)
        lines += layout_missing_results(sample, FULL_WIDTH)
        row = Row(lines, padding_top=4, padding_bottom=4, border_colour=styles.BORDER_COLOUR)
        return [heading, *split_row(row, [continued_heading])]

    results_by_analysis: dict[str, list[ResultDetail]] = {}
    for result in sample.results:
        results_by_analysis.setdefault(result.analysis_code, []).append(result)

    rows = [heading, COLUMN_HEADER]
    for analysis_code, results in results_by_analysis.items():
        rows += build_analysis_rows(analysis_names[analysis_code], results, continued_heading)
    return rows


def build_sample_heading(sample: SampleDetail, code_text: str, time_zone: ZoneInfo) -> Row:
    lines = join_columns(
        layout_text(sample.animal_ref, ANIMAL_COLUMN, styles.HEADING),
        layout_text(code_text, CODE_COLUMN, styles.CODE),
    )
    lines += layout_text(describe_samples([sample], time_zone), FULL_WIDTH, styles.MUTED)
    return build_table_heading(lines)


def build_analysis_rows(
    analysis_name: str, results: list[ResultDetail], continued_heading: Row
) -> list[Row]:
    title = Row(
        layout_text(analysis_name, FULL_WIDTH, ANALYSIS_STYLE),
        padding_top=5,
        keep_with_next=True,
        headers=[continued_heading, COLUMN_HEADER],
    )
    headers = [*title.headers, title]
    rows = [title]
    for result in results:
        lines = join_columns(
            layout_text(result.analyte_name, ANALYTE_COLUMN, styles.CELL),
            layout_result(result, RESULT_COLUMNS),
        )
        rows += split_row(Row(lines, border_colour=styles.BORDER_COLOUR, headers=headers), headers)
    return rows
