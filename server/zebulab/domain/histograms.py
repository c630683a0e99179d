"""The distribution of the values of one analyte that share a unit and cut-offs."""

from bisect import bisect_left, bisect_right
from collections import Counter
from collections.abc import Sequence
from decimal import Decimal
from itertools import count, pairwise
from math import ceil

from pydantic import Field

from zebulab.domain.analytes import FlagBand, Interval
from zebulab.domain.cutoffs import Cutoff, FlagScale
from zebulab.domain.enums import Flag, ResultType, Species
from zebulab.domain.fields import CamelModel

TARGET_BIN_COUNT = 16
# An outlier lies beyond the quartiles and cut-offs by this many times their largest magnitude.
OUTLIER_FACTOR = 10


class HerdResult(CamelModel):
    """A result of a final sample, with the cut-offs that it was flagged by."""

    species: Species
    analysis_code: str
    analyte_code: str
    analyte_name: str
    result_type: ResultType
    value: str | None
    numeric_value: float | None
    flag: Flag | None
    unit: str
    ref_low: float | None
    ref_high: float | None
    reference_text: str
    bands: list[FlagBand]


class ValueCount(CamelModel):
    label: str
    flag: Flag | None
    count: int


class HistogramBin(ValueCount):
    """Values from `start` up to but excluding `end`. A bin never crosses a cut-off."""

    start: float
    end: float


class Histogram(CamelModel):
    species: list[Species]
    unit: str
    reference_text: str
    cutoffs: list[Cutoff]
    bins: list[HistogramBin] = Field(description="Contiguous; empty when no value is a number.")
    unplotted: list[ValueCount] = Field(description="Words, `<` and `>` values, and outliers.")


def build_histogram(results: Sequence[HerdResult]) -> Histogram:
    """Every item of `results` has a value, and the same unit, range and bands."""
    first = results[0]
    numbers = [item.value for item in results if item.value and is_exact_number(item)]
    has_range = first.ref_low is not None or first.ref_high is not None
    scale = FlagScale(
        first.bands,
        Interval(low=first.ref_low, high=first.ref_high) if has_range else None,
        decimal_places=max((len(text.partition(".")[2]) for text in numbers), default=0),
    )
    ticks = sorted(int(Decimal(text).scaleb(scale.decimal_places)) for text in numbers)
    # A lower bound of 0 is no cut-off for a quantity that cannot be negative.
    boundaries = [tick for tick in scale.list_boundaries() if ticks and (tick or ticks[0] < 0)]
    below, plotted, above = split_outliers(ticks, boundaries)
    words = Counter((item.value, item.flag) for item in results if not is_exact_number(item))
    return Histogram(
        species=list(dict.fromkeys(item.species for item in results)),
        unit=first.unit,
        reference_text=first.reference_text,
        cutoffs=[scale.build_cutoff(tick) for tick in boundaries],
        bins=build_bins(scale, plotted, boundaries) if plotted else [],
        unplotted=[
            *(
                ValueCount(label=text, flag=flag, count=total)
                for (text, flag), total in words.items()
            ),
            *(count_outliers(scale, side) for side in (below, above) if side),
        ],
    )


def is_exact_number(result: HerdResult) -> bool:
    return result.numeric_value is not None and not str(result.value).startswith(("<", ">"))


def count_outliers(scale: FlagScale, ticks: list[int]) -> ValueCount:
    """Ascending `ticks` lie beyond every cut-off on one side, so they share a flag."""
    label = scale.format_ticks(ticks[0], ticks[-1])
    return ValueCount(label=label, flag=scale.get_flag(ticks[0]), count=len(ticks))


def split_outliers(
    ticks: list[int], boundaries: list[int]
) -> tuple[list[int], list[int], list[int]]:
    """Split ascending `ticks` into low outliers, the rest, and high outliers."""
    if not ticks:
        return [], [], []
    quartile_index = (len(ticks) + 1) // 4
    core = [ticks[quartile_index], ticks[-1 - quartile_index], *boundaries]
    margin = OUTLIER_FACTOR * max(*map(abs, core), TARGET_BIN_COUNT)
    start = bisect_left(ticks, min(core) - margin)
    end = bisect_right(ticks, max(core) + margin)
    return ticks[:start], ticks[start:end], ticks[end:]


def build_bin_edges(ticks: list[int], boundaries: list[int]) -> list[int]:
    """Return ascending edges of near-equal bins that include every boundary."""
    low = min([ticks[0], *(tick - 1 for tick in boundaries)])
    high = max([ticks[-1], *boundaries]) + 1
    widths = (factor * 10**exponent for exponent in count() for factor in (1, 2, 5))
    width: int = next(item for item in widths if item * TARGET_BIN_COUNT >= high - low)

    anchors = boundaries or [low // width * width]
    start = anchors[0] - ceil((anchors[0] - low) / width) * width
    end = anchors[-1] + ceil((high - anchors[-1]) / width) * width
    if not boundaries:
        start, end = start - width, end + width
    edges = {end}
    for first, last in pairwise([max(start, 0) if low >= 0 else start, *anchors, end]):
        bin_count = max(1, round((last - first) / width))
        edges.update(first + (last - first) * index // bin_count for index in range(bin_count))
    return sorted(edges)


def build_bins(scale: FlagScale, ticks: list[int], boundaries: list[int]) -> list[HistogramBin]:
    return [
        HistogramBin(
            label=scale.format_ticks(start, end - 1),
            flag=scale.get_flag(start),
            count=bisect_left(ticks, end) - bisect_left(ticks, start),
            start=float(scale.convert_tick(start)),
            end=float(scale.convert_tick(end)),
        )
        for start, end in pairwise(build_bin_edges(ticks, boundaries))
    ]
