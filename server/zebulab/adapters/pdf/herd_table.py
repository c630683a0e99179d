"""Results as one table row per sample, for many samples with few results each."""

from itertools import groupby
from zoneinfo import ZoneInfo

from zebulab.adapters.pdf import styles
from zebulab.adapters.pdf.descriptions import describe_samples, format_sample_kind
from zebulab.adapters.pdf.document import CONTENT_RIGHT, FULL_WIDTH, INSET
from zebulab.adapters.pdf.result_cells import (
    ResultColumns,
    build_column_header,
    build_table_heading,
    layout_missing_results,
    layout_result,
)
from zebulab.adapters.pdf.rows import Row, split_row
from zebulab.adapters.pdf.text import Column, Line, join_columns, layout_text
from zebulab.domain.wording import format_count
from zebulab.schemas.samples import SampleDetail

CODE_COLUMN = Column(INSET, 105)
ANIMAL_COLUMN = Column(109, 193)
ANALYTE_COLUMN = Column(197, 279)
# With several analyses, the animal ID moves below the code to make room for analysis names.
WIDE_ANALYTE_COLUMN = Column(109, 279)
RESULT_COLUMNS = ResultColumns(
    value=Column(283, 339),
    unit=Column(343, 390),
    reference=Column(394, 461),
    flag=Column(468, CONTENT_RIGHT + 4),
)
# At this size a code with the longest prefix fits CODE_COLUMN.
CODE_STYLE = styles.CODE._replace(size=7)
SINGLE_ANALYSIS_HEADER = build_column_header(
    {"Sample": CODE_COLUMN, "Animal or lot": ANIMAL_COLUMN, "Analyte": ANALYTE_COLUMN},
    RESULT_COLUMNS,
)
MULTIPLE_ANALYSES_HEADER = build_column_header(
    {"Sample and animal": CODE_COLUMN, "Analysis and analyte": WIDE_ANALYTE_COLUMN}, RESULT_COLUMNS
)


def build_herd_tables(
    samples: list[SampleDetail], analysis_names: dict[str, str], time_zone: ZoneInfo
) -> list[Row]:
    """Build one table for each run of samples with the same analyses."""
    groups = groupby(samples, lambda item: item.analysis_codes)
    return [
        row for _, group in groups for row in build_herd_table([*group], analysis_names, time_zone)
    ]


def build_herd_table(
    samples: list[SampleDetail], analysis_names: dict[str, str], time_zone: ZoneInfo
) -> list[Row]:
    names = [analysis_names[code] for code in samples[0].analysis_codes]
    description = f"{format_count(len(samples), 'sample')} · {describe_samples(samples, time_zone)}"
    heading = build_table_heading(
        layout_text(" · ".join(names), FULL_WIDTH, styles.HEADING)
        + layout_text(description, FULL_WIDTH, styles.MUTED)
    )
    headers = [heading, SINGLE_ANALYSIS_HEADER if len(names) == 1 else MULTIPLE_ANALYSES_HEADER]

    has_mixed_kinds = len({format_sample_kind(sample) for sample in samples}) > 1
    rows = [*headers]
    for sample in samples:
        row = Row(
            layout_sample(sample, analysis_names, has_kind=has_mixed_kinds),
            border_colour=styles.BORDER_COLOUR,
            headers=headers,
        )
        continuation = f"{sample.code} (continued)"
        continued_row = Row(
            layout_text(continuation, FULL_WIDTH, CODE_STYLE)
            + layout_text(sample.animal_ref, FULL_WIDTH, styles.CELL)
        )
        rows += split_row(row, [*headers, continued_row])
    return rows


def layout_sample(
    sample: SampleDetail, analysis_names: dict[str, str], *, has_kind: bool
) -> list[Line]:
    has_single_analysis = len(sample.analysis_codes) == 1
    code = layout_text(sample.code, CODE_COLUMN, CODE_STYLE)
    if has_kind:
        code += layout_text(format_sample_kind(sample), CODE_COLUMN, styles.MUTED)
    if has_single_analysis:
        identity = join_columns(code, layout_text(sample.animal_ref, ANIMAL_COLUMN, styles.CELL))
        analyte_column = ANALYTE_COLUMN
    else:
        identity = code + layout_text(sample.animal_ref, CODE_COLUMN, styles.CELL)
        analyte_column = WIDE_ANALYTE_COLUMN

    results: list[Line] = []
    for result in sample.results:
        prefix = "" if has_single_analysis else f"{analysis_names[result.analysis_code]}: "
        results += join_columns(
            layout_text(prefix + result.analyte_name, analyte_column, styles.CELL),
            layout_result(result, RESULT_COLUMNS),
        )
    return join_columns(
        identity,
        results or layout_missing_results(sample, Column(analyte_column.left, CONTENT_RIGHT)),
    )
