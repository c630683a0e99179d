import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.data import get_analyte, load_json
from zebulab.domain.analytes import AnalyteDefinition
from zebulab.domain.flags import describe_reference
from zebulab.domain.result_values import InvalidResultValueError, parse_result_value


def build_analyte(**overrides):
    return AnalyteDefinition(code="X", name="X", result_type="numeric", **overrides)


CASES = load_json("result-values.json")
CREATININE = get_analyte("CHEM-SA", "CREA")
BILIRUBIN = get_analyte("CHEM-SA", "TBIL")
CT = get_analyte("IAV-PCR", "CT")
EGG_COUNT = build_analyte(reference_ranges=[{"species": "dog", "low": 0, "high": 199}])
PRRS_RATIO = get_analyte("PRRS-AB", "RATIO")


def format_case_id(case):
    return f"{case['analysisCode']}:{case['input']}"


def parse_case(case):
    analyte = get_analyte(case["analysisCode"], case["analyteCode"])
    return parse_result_value(analyte, case["species"], case["input"])


@pytest.mark.parametrize(
    "case", [item for item in CASES if "expectedValue" in item], ids=format_case_id
)
def test_parse_valid_value(case):
    value = parse_case(case)

    assert (value.text, value.flag) == (case["expectedValue"], case["expectedFlag"])


@pytest.mark.parametrize(
    "case", [item for item in CASES if "expectedError" in item], ids=format_case_id
)
def test_parse_invalid_value_raises(case):
    with pytest.raises(InvalidResultValueError):
        parse_case(case)


@pytest.mark.parametrize(
    "text", ["Infinity", "1e3", "١٢", "1 250", "<", "<<5", "4.9", "50.1", "<0"]
)
def test_parse_unmeasurable_ct_raises(text):
    with pytest.raises(InvalidResultValueError):
        parse_result_value(CT, "pig", text)


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("0.385", "0.39"), ("-0.001", "0.00"), (",5", "0.50"), ("−0.02", "-0.02")],
)
def test_parse_number_normalises_its_text(text, expected_text):
    assert parse_result_value(PRRS_RATIO, "pig", text).text == expected_text


@pytest.mark.parametrize(
    ("analyte", "text", "expected_flag"),
    [
        (CREATININE, "<0.6", "low"),
        (CREATININE, "<0.55", "low"),
        (CREATININE, "<0.61", None),
        (CREATININE, "<1.4", None),
        (CREATININE, ">0.6", None),
        (CREATININE, ">1.39", None),
        (CREATININE, ">1.4", "high"),
        (CREATININE, ">1.45", "high"),
        (BILIRUBIN, "<0.01", "normal"),
        (BILIRUBIN, "<0.2", "normal"),
        (BILIRUBIN, "<0.25", "normal"),
        (BILIRUBIN, "<0.26", None),
        (BILIRUBIN, "<0.4", None),
        (EGG_COUNT, "<200", "normal"),
        (EGG_COUNT, "<201", None),
        (BILIRUBIN, ">0.2", "high"),
        (PRRS_RATIO, "<0.4", "negative"),
        (PRRS_RATIO, "<0.41", None),
        (PRRS_RATIO, ">0.38", None),
        (PRRS_RATIO, ">0.4", "positive"),
        (CT, "<35", "positive"),
        (CT, "<36", None),
        (CT, ">35", None),
        (CT, ">40", "negative"),
    ],
    ids=lambda value: getattr(value, "code", value),
)
def test_flag_censored_value_at_boundary(analyte, text, expected_flag):
    value = parse_result_value(analyte, "dog", text)

    assert (value.text, value.flag) == (text, expected_flag)


def test_flag_censored_value_without_range_for_species_is_null():
    assert parse_result_value(CREATININE, "goat", "<0.1").flag is None


def test_flag_censored_value_spanning_a_gap_between_bands_is_null():
    analyte = build_analyte(
        bands=[{"flag": "positive", "high": 10}, {"flag": "positive", "low": 20}]
    )

    assert parse_result_value(analyte, "dog", ">5").flag is None


def test_flag_censored_value_spanning_a_band_inside_the_range_is_null():
    analyte = build_analyte(
        bands=[{"flag": "inconclusive", "low": 40, "high": 45}],
        reference_ranges=[{"species": "dog", "low": 0, "high": 100}],
    )

    assert parse_result_value(analyte, "dog", "<80").flag is None


@given(st.decimals(0, 3, places=3), st.decimals(0, 3, places=3))
def test_flag_censored_value_agrees_with_each_distinct_value_it_allows(limit, number):
    comparator = "<" if number < limit else ">"
    censored_flag = parse_result_value(CREATININE, "dog", f"{comparator}{limit}").flag
    value = parse_result_value(CREATININE, "dog", str(number))

    # A number that equals or rounds to the limit would be reported as the limit itself.
    is_distinct = limit not in (number, value.number)
    assert not is_distinct or censored_flag in (None, value.flag)


@pytest.mark.parametrize(
    ("analyte", "species", "expected_text"),
    [
        (CREATININE, "dog", "0.6–1.4"),
        (CREATININE, "cat", "0.8–2.1"),
        (CREATININE, "goat", ""),
        (PRRS_RATIO, "pig", "Negative ≤ 0.39"),
        (CT, "pig", "Negative ≥ 40.0"),
        (get_analyte("FELV-FIV", "FELV"), "cat", "Negative"),
    ],
)
def test_describe_reference_for_species(analyte, species, expected_text):
    assert describe_reference(analyte, species) == expected_text
