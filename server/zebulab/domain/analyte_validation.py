"""Consistency rules of analyte definitions, beyond the limits of their single fields."""

from collections.abc import Iterator, Sequence
from decimal import ROUND_FLOOR
from itertools import pairwise

from zebulab.domain.analytes import AnalyteDefinition, FlagBand
from zebulab.domain.enums import ResultType
from zebulab.domain.flags import format_interval, get_bounds
from zebulab.domain.result_values import match_number

# (dotted camelCase path, message for the user)
Violation = tuple[str, str]


def find_violations(analytes: Sequence[AnalyteDefinition]) -> dict[str, str]:
    """Return a message that names the analyte for each invalid path within an analysis."""
    violations: dict[str, str] = {}
    if not any(analyte.active and analyte.is_required for analyte in analytes):
        violations["analytes"] = "Keep at least one analyte that is active and required."

    codes = [analyte.code for analyte in analytes]
    for index, analyte in enumerate(analytes):
        if analyte.code in codes[:index]:
            violations[f"analytes.{index}.code"] = (
                f"{analyte.name}: another analyte has the code {analyte.code}."
            )
        for check in (check_result_type, check_limits, check_ranges, check_bands, check_options):
            for path, message in check(analyte):
                violations.setdefault(f"analytes.{index}.{path}", f"{analyte.name}: {message}")
    return violations


def check_result_type(analyte: AnalyteDefinition) -> Iterator[Violation]:
    if analyte.reference_ranges and analyte.bands:
        yield "bands", "use either reference ranges or bands, not both."
    if analyte.result_type != ResultType.NUMERIC and (analyte.reference_ranges or analyte.bands):
        yield "resultType", "only a number can have reference ranges or bands."
    if analyte.result_type == ResultType.CHOICE and not analyte.options:
        yield "options", "a choice needs at least one option."
    if analyte.result_type == ResultType.TEXT and analyte.options:
        yield "options", "a text cannot have options."


def check_limits(analyte: AnalyteDefinition) -> Iterator[Violation]:
    minimum, maximum = analyte.min_value, analyte.max_value
    if minimum is not None and maximum is not None and minimum > maximum:
        yield "minValue", "the minimum is above the maximum."

    intervals = [
        (f"referenceRanges.{index}.low", f"the {item.species} range", item)
        for index, item in enumerate(analyte.reference_ranges)
    ]
    bands = [
        (f"bands.{index}.low", f"the {item.flag} band", item)
        for index, item in enumerate(analyte.bands)
    ]
    for path, name, interval in (*intervals, *bands):
        low, high = get_bounds(interval)
        if low > high:
            yield path, f"the low of {name} is above its high."
        elif interval.low is None and interval.high is None:
            yield path, f"{name} needs a low, a high or both."


def check_ranges(analyte: AnalyteDefinition) -> Iterator[Violation]:
    species = [item.species for item in analyte.reference_ranges]
    for index, item in enumerate(species):
        if item in species[:index]:
            yield f"referenceRanges.{index}.species", f"there is more than one {item} range."


def check_bands(analyte: AnalyteDefinition) -> Iterator[Violation]:
    """Every rounded value between the lowest and the highest band must lie in exactly one."""

    def describe_band(band: FlagBand) -> str:
        return f"the {band.flag} band ({format_interval(band, analyte.decimal_places)})"

    bounds = [get_bounds(band) for band in analyte.bands]
    if any(low > high or not (low.is_finite() or high.is_finite()) for low, high in bounds):
        return  # check_limits reports these bands.

    step = analyte.decimal_step
    for lower, upper in pairwise(sorted(range(len(bounds)), key=bounds.__getitem__)):
        names = f"{describe_band(analyte.bands[lower])} and {describe_band(analyte.bands[upper])}"
        gap_start, gap_end = bounds[lower][1], bounds[upper][0]
        if gap_end <= gap_start:
            yield f"bands.{upper}.low", f"{names} overlap."
        elif (next_value := gap_start.quantize(step, ROUND_FLOOR) + step) < gap_end:
            yield f"bands.{upper}.low", f"{names} leave a gap: {next_value:f} would get no flag."


def check_options(analyte: AnalyteDefinition) -> Iterator[Violation]:
    used_words: set[str] = set()
    for index, option in enumerate(analyte.options):
        words = [("value", option.value), *(("aliases", alias) for alias in option.aliases)]
        for field_name, word in words:
            path = f"options.{index}.{field_name}"
            if word.casefold() in used_words:
                yield path, f"the word “{word}” is used more than once."
            elif match_number(word):
                yield path, f"“{word}” reads as a number. Use a word."
            used_words.add(word.casefold())
