"""Counts and distributions of an analysis that was run on several samples."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from typing import Literal

from pydantic import Field

from zebulab.domain.cutoffs import FLAGS_BY_SEVERITY
from zebulab.domain.enums import Flag, ResultType, SampleStatus
from zebulab.domain.fields import CamelModel
from zebulab.domain.histograms import HerdResult, Histogram, build_histogram
from zebulab.domain.order_status import FINISHED_SAMPLE_STATUSES


class OutcomeCount(CamelModel):
    outcome: Flag | Literal["no_flag", "not_tested", "not_final"]
    count: int


class AnalyteSummary(CamelModel):
    code: str
    name: str
    counts: list[OutcomeCount] = Field(description="Most severe first; sums to the sample count.")
    histograms: list[Histogram] = Field(description="One for each unit and set of cut-offs.")


class HerdSummary(CamelModel):
    # Report revisions store this model as JSON: a new field needs a default or a migration.
    analysis_code: str
    sample_count: int
    analytes: list[AnalyteSummary]


def build_herd_summary(
    analysis_code: str, statuses: Sequence[SampleStatus], results: Sequence[HerdResult]
) -> HerdSummary:
    """`statuses` has one item for each sample on which the analysis was ordered."""
    results_by_analyte = defaultdict(list)
    for result in results:
        if result.analysis_code == analysis_code:
            results_by_analyte[result.analyte_code].append(result)
    return HerdSummary(
        analysis_code=analysis_code,
        sample_count=len(statuses),
        analytes=[
            AnalyteSummary(
                code=code,
                name=items[0].analyte_name,
                counts=count_outcomes(statuses, items),
                histograms=build_histograms(items),
            )
            for code, items in results_by_analyte.items()
        ],
    )


def count_outcomes(
    statuses: Sequence[SampleStatus], results: Sequence[HerdResult]
) -> list[OutcomeCount]:
    flags = Counter(result.flag for result in results if result.value is not None)
    finished_count = sum(status in FINISHED_SAMPLE_STATUSES for status in statuses)
    counts = [
        *(OutcomeCount(outcome=flag or "no_flag", count=flags[flag]) for flag in FLAGS_BY_SEVERITY),
        OutcomeCount(outcome="not_tested", count=finished_count - flags.total()),
        OutcomeCount(outcome="not_final", count=len(statuses) - finished_count),
    ]
    return [item for item in counts if item.count > 0]


def build_histograms(results: Sequence[HerdResult]) -> list[Histogram]:
    groups = defaultdict(list)
    for result in results:
        if result.result_type == ResultType.NUMERIC and result.value is not None:
            bands = tuple((band.flag, band.low, band.high) for band in result.bands)
            groups[result.unit, result.ref_low, result.ref_high, bands].append(result)
    return [build_histogram(group) for group in groups.values()]
