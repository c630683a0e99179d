"""The counts and histograms that open the report of a herd."""

from zebulab.adapters.pdf import styles
from zebulab.adapters.pdf.document import CONTENT_RIGHT, FULL_WIDTH, INSET
from zebulab.adapters.pdf.result_cells import FLAG_TONES, build_table_heading
from zebulab.adapters.pdf.rows import Box, Row, split_row
from zebulab.adapters.pdf.text import Column, Line, Span, join_columns, layout_text
from zebulab.domain.enums import Flag
from zebulab.domain.flags import UNREMARKABLE_FLAGS
from zebulab.domain.herd_summaries import AnalyteSummary, HerdSummary
from zebulab.domain.histograms import Histogram
from zebulab.domain.wording import format_count

TEXT_COLUMN = Column(INSET, 250)
CHART_COLUMN = Column(262, CONTENT_RIGHT)
LINE_HEIGHT = 10.5
PADDING = 3
CHART_LINE_COUNT = 7
PANEL_CHART_LINE_COUNT = 4
MIN_BAR_SIZE = 1.5
CHART_LABEL = styles.MUTED._replace(size=6.5)
BAR_COLOURS = {flag: tone.foreground for flag, tone in FLAG_TONES.items()} | {
    Flag.INCONCLUSIVE: styles.CHART_AMBER
}


def build_herd_summary_rows(summary: HerdSummary, analysis_name: str) -> list[Row]:
    title = f"Summary: {analysis_name} · {format_count(summary.sample_count, 'sample')}"
    heading = build_table_heading(layout_text(title, FULL_WIDTH, styles.HEADING))
    is_panel = len(summary.analytes) > 1
    line_count = PANEL_CHART_LINE_COUNT if is_panel else CHART_LINE_COUNT
    rows = []
    for analyte in summary.analytes:
        counts = " · ".join(
            f"{item.count} {item.outcome.replace('_', ' ')}" for item in analyte.counts
        )
        # Like the app, a panel opens without the charts of its unremarkable analytes.
        is_muted = is_panel and all(item.outcome in UNREMARKABLE_FLAGS for item in analyte.counts)
        style = styles.CELL if is_muted else styles.BOLD_CELL
        lines = layout_text(f"{analyte.name}: {counts}", TEXT_COLUMN, style)
        for histogram in [] if is_muted else analyte.histograms:
            lines += layout_text(describe_scale(analyte, histogram), TEXT_COLUMN, styles.MUTED)
            rows += build_histogram_rows(lines, histogram, line_count, heading)
            lines = []
        if lines:
            rows.append(build_summary_row(lines, heading))
    return [heading, *rows] if rows else []


def build_summary_row(lines: list[Line], heading: Row, boxes: tuple[Box, ...] = ()) -> Row:
    return Row(
        lines,
        line_height=LINE_HEIGHT,
        padding_top=PADDING,
        padding_bottom=PADDING,
        border_colour=styles.BORDER_COLOUR,
        headers=[heading],
        boxes=boxes,
    )


def describe_scale(analyte: AnalyteSummary, histogram: Histogram) -> str:
    species = ", ".join(histogram.species).capitalize() if len(analyte.histograms) > 1 else ""
    cutoffs = [cutoff.label for cutoff in histogram.cutoffs]
    reference = cutoffs or [histogram.reference_text or "No reference range"]
    return " · ".join(filter(None, [species, histogram.unit, *reference]))


def build_histogram_rows(
    lines: list[Line], histogram: Histogram, line_count: int, heading: Row
) -> list[Row]:
    if histogram.unplotted:
        values = "; ".join(
            f"{item.label} ({format_count(item.count, 'sample')}, {item.flag or 'no flag'})"
            for item in histogram.unplotted
        )
        prefix = "Not in the chart: " if histogram.bins else ""
        lines = lines + layout_text(prefix + values, TEXT_COLUMN, styles.CELL)
    if not histogram.bins:
        return split_row(build_summary_row(lines, heading), [heading])
    # One cell_key keeps the description together in copied text, ahead of the chart's labels.
    lines = [[span._replace(cell_key=TEXT_COLUMN) for span in line] for line in lines]
    labels, boxes = layout_chart(histogram, line_count)
    return split_row(build_summary_row(join_columns(lines, labels), heading, boxes), [heading])


def layout_chart(histogram: Histogram, line_count: int) -> tuple[list[Line], tuple[Box, ...]]:
    """Lay out the bars between a first line of counts and a last line of axis labels."""
    start, end = histogram.bins[0].start, histogram.bins[-1].end
    max_count = max(item.count for item in histogram.bins)
    plot_height = (line_count - 2) * LINE_HEIGHT
    baseline = LINE_HEIGHT + plot_height
    left, right, _ = CHART_COLUMN

    def get_x(value: float) -> float:
        return left + (right - left) * (value - start) / (end - start)

    boxes = [Box(left, baseline, right - left, 0.5, styles.GREY.foreground)]
    count_labels = []
    for item in (item for item in histogram.bins if item.count):
        width = max(get_x(item.end) - get_x(item.start) - 2, MIN_BAR_SIZE)
        height = max(plot_height * item.count / max_count, MIN_BAR_SIZE)
        centre = get_x((item.start + item.end) / 2)
        colour = BAR_COLOURS[item.flag] if item.flag else styles.GREY.foreground
        boxes.append(Box(centre - width / 2, baseline - height, width, height, colour))
        count_labels.append(centre_label(str(item.count), centre))
    boxes += [
        Box(get_x(cutoff.value), LINE_HEIGHT, 0.5, plot_height + 2, styles.TEXT_COLOUR)
        for cutoff in histogram.cutoffs
    ]

    axis_labels: Line = []
    for value in (start, end, *(cutoff.value for cutoff in histogram.cutoffs)):
        label = centre_label(f"{value:.12g}", get_x(value))
        if all(
            label.x > item.x + item.width + 2 or item.x > label.x + label.width + 2
            for item in axis_labels
        ):
            axis_labels.append(label)
    return [count_labels, *([] for _ in range(line_count - 2)), axis_labels], tuple(boxes)


def centre_label(text: str, x: float) -> Span:
    [[span]] = layout_text(text, CHART_COLUMN, CHART_LABEL)
    return span._replace(x=x - span.width / 2)
