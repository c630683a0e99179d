import pytest

from zebulab.domain.analyte_validation import find_violations
from zebulab.domain.analytes import AnalyteDefinition

DOG_RANGE = {"species": "dog", "low": 1, "high": 2}


def build_analyte(**overrides):
    fields = {"code": "RATIO", "name": "Ratio", "resultType": "numeric", "decimalPlaces": 2}
    return AnalyteDefinition(**fields | overrides)


def build_bands(negative_high, positive_low):
    return [{"flag": "negative", "high": negative_high}, {"flag": "positive", "low": positive_low}]


@pytest.mark.parametrize(
    ("overrides", "path", "expected_text"),
    [
        ({"bands": build_bands(0.4, 0.4)}, "bands.1.low", "overlap"),
        ({"bands": build_bands(None, 0.4)}, "bands.0.low", "needs a low, a high or both"),
        ({"bands": build_bands(0.39, 0.41)}, "bands.1.low", "0.40 would get no flag"),
        ({"bands": build_bands(0.395, 0.405)}, "bands.1.low", "0.40 would get no flag"),
        ({"bands": build_bands(-0.41, -0.39)}, "bands.1.low", "-0.40 would get no flag"),
        ({"bands": [{"flag": "low", "low": 2, "high": 1}]}, "bands.0.low", "above its high"),
        ({"referenceRanges": [DOG_RANGE | {"low": 3}]}, "referenceRanges.0.low", "dog range"),
        ({"referenceRanges": [{"species": "dog"}]}, "referenceRanges.0.low", "needs a low"),
        ({"referenceRanges": [DOG_RANGE] * 2}, "referenceRanges.1.species", "more than one dog"),
        ({"referenceRanges": [DOG_RANGE], "bands": build_bands(1, 1.01)}, "bands", "not both"),
        ({"referenceRanges": [DOG_RANGE], "resultType": "text"}, "resultType", "only a number"),
        ({"minValue": 5, "maxValue": 4}, "minValue", "above the maximum"),
        ({"resultType": "choice"}, "options", "at least one option"),
        ({"resultType": "text", "options": [{"value": "None"}]}, "options", "cannot have"),
        ({"options": [{"value": "Neg"}, {"value": "neg"}]}, "options.1.value", "more than once"),
        ({"options": [{"value": "Neg", "aliases": ["NEG"]}]}, "options.0.aliases", "“NEG”"),
        ({"options": [{"value": "<0,5"}]}, "options.0.value", "reads as a number"),
        ({"options": [{"value": "Neg", "aliases": ["0"]}]}, "options.0.aliases", "as a number"),
    ],
)
def test_find_violations_names_analyte_and_field(overrides, path, expected_text):
    [(actual_path, message)] = find_violations([build_analyte(**overrides)]).items()

    assert actual_path == f"analytes.0.{path}"
    assert message.startswith("Ratio: ")
    assert expected_text in message


@pytest.mark.parametrize("bands", [build_bands(0.29, 0.3), build_bands(0.29, 0.3)[::-1]])
def test_find_violations_accepts_adjacent_bands_in_any_order(bands):
    assert find_violations([build_analyte(bands=bands)]) == {}


def test_find_violations_rejects_repeated_code():
    assert list(find_violations([build_analyte(), build_analyte()])) == ["analytes.1.code"]


def test_find_violations_requires_one_analyte_both_active_and_required():
    analytes = [build_analyte(active=False), build_analyte(code="TITRE", isRequired=False)]

    assert list(find_violations(analytes)) == ["analytes"]
