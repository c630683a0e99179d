import pytest

from zebulab.domain.analytes import AnalyteDefinition
from zebulab.domain.herd_summaries import build_herd_summary
from zebulab.domain.histograms import HerdResult
from zebulab.domain.result_values import parse_result_value

ELISA = {
    "decimal_places": 2,
    "bands": [
        {"flag": "negative", "high": 0.09},
        {"flag": "inconclusive", "low": 0.1, "high": 0.24},
        {"flag": "positive", "low": 0.25},
    ],
}
PCR = {
    "decimal_places": 1,
    "bands": [{"flag": "positive", "high": 36.9}, {"flag": "negative", "low": 37}],
    "options": [{"value": "Not detected", "flag": "negative"}],
}
RANGE = {"reference_ranges": [{"species": "cattle", "low": 44, "high": 159}]}
UPPER_LIMIT = {"reference_ranges": [{"species": "cattle", "low": 0, "high": 200}]}


def build_results(definition, texts):
    analyte = AnalyteDefinition(code="VALUE", name="Value", result_type="numeric", **definition)
    reference_range = analyte.find_reference_range("cattle")
    return [
        HerdResult(
            species="cattle",
            analysis_code="TEST",
            analyte_code=analyte.code,
            analyte_name=analyte.name,
            result_type=analyte.result_type,
            value=value.text,
            numeric_value=value.number,
            flag=value.flag,
            unit=analyte.unit,
            ref_low=reference_range and reference_range.low,
            ref_high=reference_range and reference_range.high,
            reference_text="",
            bands=analyte.bands,
        )
        for value in (parse_result_value(analyte, "cattle", text) for text in texts)
    ]


def summarise_analyte(results, other_statuses=()):
    statuses = ["final"] * len(results) + [*other_statuses]
    [analyte] = build_herd_summary("TEST", statuses, results).analytes
    return analyte


def build_histogram(definition, texts):
    [histogram] = summarise_analyte(build_results(definition, texts)).histograms
    return histogram


def list_unplotted(histogram):
    return [(item.label, item.flag, item.count) for item in histogram.unplotted]


def test_counts_include_unflagged_untested_and_unfinished_samples():
    results = build_results(ELISA, ["0.01", "0.02", "0.90", "<0.5"])

    analyte = summarise_analyte(results, ["final", "not_tested", "processing"])

    assert [(item.outcome, item.count) for item in analyte.counts] == [
        ("positive", 1),
        ("negative", 2),
        ("no_flag", 1),
        ("not_tested", 2),
        ("not_final", 1),
    ]


@pytest.mark.parametrize(
    ("definition", "texts"),
    [
        (ELISA, ["-0.03", "0.09", "0.10", "0.24", "0.25", "1.90"]),
        (ELISA, ["0.25", "0.25"]),
        (PCR, ["18.0", "36.9", "37.0"]),
        (RANGE, ["43", "44", "159", "160"]),
        (UPPER_LIMIT, ["0", "200", "201"]),
        ({}, ["0", "0"]),
        ({}, ["7", "999999999999"]),
    ],
)
def test_each_value_is_counted_in_one_bin_of_its_own_flag(definition, texts):
    results = build_results(definition, texts)

    bins = build_histogram(definition, texts).bins

    assert sum(item.count for item in bins) == len(texts)
    for item in bins:
        flags = [result.flag for result in results if item.start <= result.numeric_value < item.end]
        assert flags == [item.flag] * item.count


@pytest.mark.parametrize(
    ("definition", "expected_labels"),
    [
        (ELISA, ["Inconclusive from 0.10", "Positive from 0.25"]),
        (PCR, ["Positive up to 36.9"]),
        (RANGE, ["Low below 44", "High above 159"]),
        (UPPER_LIMIT, ["High above 200"]),
        ({}, []),
    ],
)
def test_cutoffs_name_their_inclusive_bounds(definition, expected_labels):
    histogram = build_histogram(definition, ["20", "30"])

    assert [cutoff.label for cutoff in histogram.cutoffs] == expected_labels


def test_words_and_censored_values_are_listed_outside_the_bins():
    histogram = build_histogram(PCR, ["Not detected", "Not detected", ">40", "22.5"])

    assert list_unplotted(histogram) == [("Not detected", "negative", 2), (">40", "negative", 1)]
    assert sum(item.count for item in histogram.bins) == 1


def test_histogram_without_a_number_has_no_bins():
    assert build_histogram(PCR, ["Not detected", "Not detected"]).bins == []


def test_extreme_outlier_is_listed_and_does_not_stretch_the_axis():
    histogram = build_histogram(UPPER_LIMIT, ["50", "90", "120", "240", "99999"])

    assert list_unplotted(histogram) == [("99999", "high", 1)]
    assert histogram.bins[-1].end < 300


@pytest.mark.parametrize("other_definition", [UPPER_LIMIT, RANGE | {"unit": "mg/dL"}])
def test_different_units_or_ranges_get_separate_histograms(other_definition):
    results = build_results(RANGE, ["50"]) + build_results(other_definition, ["50"])

    assert len(summarise_analyte(results).histograms) == 2
