"""Parsing of a typed result into its stored value and flag."""

import re
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from zebulab.domain.analytes import AnalyteDefinition, ResultOption, convert_to_decimal
from zebulab.domain.enums import Flag, ResultType, Species
from zebulab.domain.flags import compute_censored_flag, compute_flag, format_bound

NUMBER_PATTERN = re.compile(
    r"(?P<comparator>[<>]?)\s*(?P<number>[+-]?(?:[0-9]{1,12}|[0-9]{0,12}[.,][0-9]{1,15}))"
)
THOUSANDS_PATTERN = re.compile(r"[+-]?[1-9][0-9]{0,2}[.,][0-9]{3}")


class InvalidResultValueError(ValueError):
    """The message is shown to the technician beside the field."""


@dataclass(frozen=True)
class ResultValue:
    text: str
    flag: Flag | None
    number: Decimal | None = None
    """The measured number, or the limit of a "<" or ">" value."""


def parse_result_value(analyte: AnalyteDefinition, species: Species, text: str) -> ResultValue:
    text = text.strip()
    if not text:
        raise InvalidResultValueError("Enter a value.")
    if analyte.result_type == ResultType.TEXT:
        return ResultValue(text, flag=None)
    if option := find_option(analyte, text):
        return ResultValue(option.value, option.flag)
    if analyte.result_type == ResultType.CHOICE:
        choices = ", ".join(option.value for option in analyte.options)
        raise InvalidResultValueError(f"Choose one of: {choices}.")
    return parse_numeric_value(analyte, species, text)


def find_option(analyte: AnalyteDefinition, text: str) -> ResultOption | None:
    for option in analyte.options:
        if text.casefold() in (word.casefold() for word in (option.value, *option.aliases)):
            return option
    return None


def match_number(text: str) -> re.Match[str] | None:
    return NUMBER_PATTERN.fullmatch(text.replace("\N{MINUS SIGN}", "-"))


def parse_numeric_value(analyte: AnalyteDefinition, species: Species, text: str) -> ResultValue:
    match = match_number(text)
    if match is None:
        words = "".join(f" or “{option.value}”" for option in analyte.options)
        raise InvalidResultValueError(f"Enter a number{words}.")
    comparator, digits = match["comparator"], match["number"]
    if analyte.decimal_places == 0 and THOUSANDS_PATTERN.fullmatch(digits):
        raise InvalidResultValueError(
            f"“{digits}” can be read in two ways. Enter a whole number with no separator."
        )

    number = Decimal(digits.replace(",", "."))
    validate_measurable(analyte, number)
    if comparator:
        flag = compute_censored_flag(analyte, species, comparator, number)
        return ResultValue(f"{comparator}{number:zf}", flag, number)
    number = number.quantize(analyte.decimal_step, ROUND_HALF_UP)
    return ResultValue(f"{number:zf}", compute_flag(analyte, species, number), number)


def validate_measurable(analyte: AnalyteDefinition, number: Decimal) -> None:
    if analyte.min_value is not None and number < convert_to_decimal(analyte.min_value):
        minimum = format_bound(analyte.min_value, analyte.decimal_places)
        raise InvalidResultValueError(f"{analyte.name} cannot be below {minimum}.")
    if analyte.max_value is not None and number > convert_to_decimal(analyte.max_value):
        maximum = format_bound(analyte.max_value, analyte.decimal_places)
        raise InvalidResultValueError(f"{analyte.name} cannot be above {maximum}.")
