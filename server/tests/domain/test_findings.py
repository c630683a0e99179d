import pytest

from zebulab.domain.findings import summarise_flags


@pytest.mark.parametrize(
    ("flags_by_sample", "expected_label", "expected_severity"),
    [
        ([["positive"]], "Positive", "abnormal"),
        ([["positive", "positive"], ["high"], ["negative"]], "1 of 3 positive", "abnormal"),
        ([["low", "high", "normal"]], "2 out of range", "abnormal"),
        ([["low", "high"], ["inconclusive"]], "1 of 2 out of range", "abnormal"),
        ([["inconclusive"], ["negative"]], "1 of 2 inconclusive", "inconclusive"),
        ([["negative"]], "Negative", "normal"),
        ([["negative"], ["negative"]], "All negative", "normal"),
        ([["normal", "negative"]], "All normal", "normal"),
        ([["normal", None]], "See results", "neutral"),
    ],
)
def test_summarise_flags_reports_the_most_severe(
    flags_by_sample, expected_label, expected_severity
):
    finding = summarise_flags(flags_by_sample, has_untested=False)

    assert (finding.label, finding.severity) == (expected_label, expected_severity)


@pytest.mark.parametrize(
    ("flags_by_sample", "expected_label"),
    [([], "Not tested"), ([["negative"]], "Not all tested"), ([["positive"]], "Positive")],
)
def test_summarise_flags_with_untested_sample_is_never_normal(flags_by_sample, expected_label):
    finding = summarise_flags(flags_by_sample, has_untested=True)

    assert finding.label == expected_label
    assert finding.severity != "normal"


def test_summarise_flags_does_not_count_a_sample_without_values():
    finding = summarise_flags([["positive"], ["negative"], []], has_untested=True)

    assert finding.label == "1 of 2 positive"
