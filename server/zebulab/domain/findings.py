"""The one-line summary of a report."""

from collections.abc import Sequence
from typing import Literal

from zebulab.domain.enums import Flag
from zebulab.domain.fields import CamelModel

OUT_OF_RANGE_FLAGS = (Flag.LOW, Flag.HIGH)


class Finding(CamelModel):
    label: str
    severity: Literal["abnormal", "inconclusive", "normal", "neutral"]


def summarise_flags(
    flags_by_sample: Sequence[Sequence[Flag | None]], *, has_untested: bool
) -> Finding:
    """Summarise the tested samples. `has_untested` covers whole samples and single analytes."""
    # A final sample whose analytes are all marked not tested has no flags.
    sample_count = sum(map(bool, flags_by_sample))
    flags = [flag for sample_flags in flags_by_sample for flag in sample_flags]

    def count_samples(*matching_flags: Flag) -> int:
        return sum(not set(items).isdisjoint(matching_flags) for items in flags_by_sample)

    def format_share(count: int, word: str) -> str:
        return word.capitalize() if sample_count == 1 else f"{count} of {sample_count} {word}"

    if count := count_samples(Flag.POSITIVE):
        return Finding(label=format_share(count, "positive"), severity="abnormal")
    if count := count_samples(*OUT_OF_RANGE_FLAGS):
        if sample_count > 1:
            return Finding(label=format_share(count, "out of range"), severity="abnormal")
        value_count = sum(flag in OUT_OF_RANGE_FLAGS for flag in flags)
        return Finding(label=f"{value_count} out of range", severity="abnormal")
    if count := count_samples(Flag.INCONCLUSIVE):
        return Finding(label=format_share(count, "inconclusive"), severity="inconclusive")
    if not flags:
        return Finding(label="Not tested", severity="inconclusive")
    if has_untested:
        return Finding(label="Not all tested", severity="inconclusive")
    if None in flags:
        return Finding(label="See results", severity="neutral")
    if set(flags) == {Flag.NEGATIVE}:
        return Finding(label="All negative" if len(flags) > 1 else "Negative", severity="normal")
    return Finding(label="All normal", severity="normal")
