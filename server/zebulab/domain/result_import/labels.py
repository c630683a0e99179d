"""Recognises what a heading or cell names."""

import re
import unicodedata
from collections.abc import Iterable

from zebulab.domain.codes import parse_code
from zebulab.domain.result_import.model import OrderedAnalyte

TUBE_HEADING_PATTERN = re.compile(r"(sample|tube)(code|no\.?|nr\.?|number|#)?")
SAMPLE_HEADING_PATTERN = re.compile(rf"{TUBE_HEADING_PATTERN.pattern}|(sample|specimen)(id|name)")
ANALYTE_HEADING_PATTERN = re.compile(r"(analyte|analysis|assay|test|parameter|target)(code|name)?")
VALUE_HEADINGS = {"result", "results", "value"}
UNIT_HEADINGS = {"unit", "units"}

TUBE_PATTERN = re.compile(r"(?:s|tube ?)?([0-9]{1,9})", re.IGNORECASE)
WELL_PATTERN = re.compile(r"[a-p][0-9]{1,2}", re.IGNORECASE)
CONTROL_PATTERN = re.compile(
    r"\b(control|ctrl|blank|standard|std|calibrator|pc|nc|ntc|qc)[0-9]*\b", re.IGNORECASE
)
EXPONENT_PATTERN = re.compile(r"[+-]?[0-9.,]+e[+-]?[0-9]+", re.IGNORECASE)
QUALIFIED_LABEL_PATTERN = re.compile(r"(.+)[(\[]([^()\[\]]+)[)\]]")


def normalise_label(text: str) -> str:
    return re.sub(r"[\s_^]", "", unicodedata.normalize("NFKC", text).casefold())


def normalise_unit(text: str) -> str:
    """Return "" for a placeholder such as "-"."""
    return normalise_label(text).strip("()[]-").lstrip("x\N{MULTIPLICATION SIGN}")


def is_sample_code(text: str) -> bool:
    code = parse_code(text)
    return code is not None and code[1] is not None


def parse_tube_number(text: str) -> int | None:
    match = TUBE_PATTERN.fullmatch(text)
    return int(match[1]) if match else None


class AnalyteIndex:
    """Finds analytes by code, name or unit, or by the code or name of their analysis."""

    def __init__(self, analytes: Iterable[OrderedAnalyte]) -> None:
        self.analytes = {analyte.key: analyte for analyte in analytes}
        self.keys_by_label: dict[str, set[str]] = {}
        for key, analyte in self.analytes.items():
            definition = analyte.definition
            for prefix in ("", analyte.analysis_code, analyte.analysis_name):
                for name in ("", definition.code, definition.name, definition.unit):
                    self.keys_by_label.setdefault(normalise_label(prefix + name), set()).add(key)
        self.keys_by_label.pop("", None)
        # "Result" is an analyte's name, and also an instrument's verdict on any other analysis.
        if len({analyte.analysis_code for analyte in self.analytes.values()}) > 1:
            for heading in VALUE_HEADINGS:
                self.keys_by_label.pop(heading, None)

    def match_label(self, text: str) -> tuple[set[str], str]:
        """Return the keys that `text` names, and the unit that it states in brackets, if any."""
        keys = self.keys_by_label.get(normalise_label(text), set())
        match = QUALIFIED_LABEL_PATTERN.fullmatch(text)
        if keys or match is None:
            return keys, ""
        keys = self.keys_by_label.get(normalise_label(match[1]), set())
        qualified_keys = keys & self.keys_by_label.get(normalise_label(match[2]), set())
        return (qualified_keys, "") if qualified_keys else (keys, match[2])
