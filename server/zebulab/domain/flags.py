"""Flags and reference texts of numeric results."""

from decimal import ROUND_HALF_DOWN, ROUND_HALF_UP, Decimal

from zebulab.domain.analytes import AnalyteDefinition, FlagBand, Interval, convert_to_decimal
from zebulab.domain.enums import Flag, Species

INFINITY = Decimal("Infinity")
UNREMARKABLE_FLAGS = (Flag.NORMAL, Flag.NEGATIVE)


def get_bounds(interval: Interval) -> tuple[Decimal, Decimal]:
    low = -INFINITY if interval.low is None else convert_to_decimal(interval.low)
    high = INFINITY if interval.high is None else convert_to_decimal(interval.high)
    return low, high


def compute_flag(analyte: AnalyteDefinition, species: Species, number: Decimal) -> Flag | None:
    """Return the flag of a rounded `number`, or None when no band or range applies."""
    return match_flag(analyte.bands, analyte.find_reference_range(species), number)


def match_flag(
    bands: list[FlagBand], reference_range: Interval | None, number: Decimal
) -> Flag | None:
    for band in bands:
        low, high = get_bounds(band)
        if low <= number <= high:
            return band.flag

    if reference_range is None:
        return None
    low, high = get_bounds(reference_range)
    if number < low:
        return Flag.LOW
    return Flag.HIGH if number > high else Flag.NORMAL


def compute_censored_flag(
    analyte: AnalyteDefinition, species: Species, comparator: str, limit: Decimal
) -> Flag | None:
    """Return the flag shared by every value that "<limit" or ">limit" allows, else None.

    Values are taken at the analyte's decimal places, so "<200" lies within a range of 0-199.
    """
    reference_range = analyte.find_reference_range(species)
    intervals = [item for item in (reference_range, *analyte.bands) if item]
    bounds = [bound for interval in intervals for bound in get_bounds(interval)]
    step = analyte.decimal_step
    is_rounded = limit % step == 0

    if comparator == "<":
        highest = limit - step if is_rounded else limit.quantize(step, ROUND_HALF_DOWN)
        # A lowest bound of 0 is open: such a quantity cannot be negative.
        lowest = min(Decimal(0), highest) if min(bounds, default=None) == 0 else -INFINITY
    else:
        lowest = limit + step if is_rounded else limit.quantize(step, ROUND_HALF_UP)
        highest = INFINITY

    # The flag changes only at a bound, so the rounded numbers next to each bound cover every flag.
    adjacent_numbers = (
        bound.quantize(step) + offset
        for bound in bounds
        if bound.is_finite()
        for offset in (-step, 0, step)
    )
    numbers = [lowest, highest, *(item for item in adjacent_numbers if lowest < item < highest)]
    flags = {compute_flag(analyte, species, number) for number in numbers}
    return flags.pop() if len(flags) == 1 else None


def format_bound(bound: float, decimal_places: int) -> str:
    """Pad `bound` to `decimal_places` without rounding it."""
    number = convert_to_decimal(bound).normalize()
    padded = f"{number:.{decimal_places}f}"
    return padded if Decimal(padded) == number else f"{number:f}"


def format_interval(interval: Interval, decimal_places: int) -> str:
    low, high = (
        None if bound is None else format_bound(bound, decimal_places)
        for bound in (interval.low, interval.high)
    )
    if low and high:
        return f"{low}–{high}"
    if low:
        return f"≥ {low}"
    return f"≤ {high}" if high else ""


def describe_reference(analyte: AnalyteDefinition, species: Species) -> str:
    """Return the reference column's text, such as "0.6–1.4" or "Negative ≤ 0.39"."""
    if reference_range := analyte.find_reference_range(species):
        return format_interval(reference_range, analyte.decimal_places)
    for band in analyte.bands:
        if band.flag in UNREMARKABLE_FLAGS:
            return f"{band.flag.capitalize()} {format_interval(band, analyte.decimal_places)}"
    return next(
        (option.value for option in analyte.options if option.flag in UNREMARKABLE_FLAGS), ""
    )
