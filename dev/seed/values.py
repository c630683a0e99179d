"""Generates plausible result values."""

from random import Random

from zebulab.domain.analytes import AnalyteDefinition
from zebulab.domain.enums import Flag, Species


def generate_value(random: Random, analyte: AnalyteDefinition, species: Species, flag: Flag) -> str:
    """Return a value with `flag`: positive, inconclusive, or negative for an unremarkable one."""
    option = next((option for option in analyte.options if option.flag == flag), None)
    if option:
        return option.value

    if band := next((band for band in analyte.bands if band.flag == flag), None):
        low = (
            band.low
            if band.low is not None
            else (band.high or 0) * (0.6 if analyte.min_value else 0.05)
        )
        high = band.high if band.high is not None else low * 4
    elif reference_range := analyte.find_reference_range(species):
        low, high = reference_range.low or 0, reference_range.high or 100
        if flag == Flag.POSITIVE:
            low, high = high * 1.2, high * 3
    else:
        low, high = 20, 300
    return f"{random.triangular(low, high):.{analyte.decimal_places}f}"
