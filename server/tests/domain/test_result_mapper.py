import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from tests.support.result_import import (
    DEV_DIRECTORY,
    ORDER_CODE,
    build_target_order,
    list_values,
    map_text,
)

IMPORT_DIRECTORY = DEV_DIRECTORY / "testing" / "imports"
PRRS_ORDER = build_target_order("PRRS-AB")
TWO_ELISA_ORDER = build_target_order("PRRS-AB", "MHYO-AB")
PANEL_ORDER = build_target_order("CHEM-SA", code="ZL-2027-000097", species="dog")
S1 = f"{ORDER_CODE}-S1"
PLATE_RESULTS = [(1, "0.45", "positive"), (2, "0.02", "negative"), (10, "1.25", "positive")]
PANEL_RESULTS = [(1, "1.5", "high"), (1, "88", "normal"), (1, "<0.1", "normal")]


def read_sample_file(file_name):
    return (IMPORT_DIRECTORY / file_name).read_text(encoding="utf-8-sig")


@pytest.mark.parametrize(
    "vary_text",
    [str, str.upper, str.lower, "Plate 14\n\n{}".format, "{}\nEnd of run\n".format],
    ids=["original", "upper", "lower", "title", "footer"],
)
@pytest.mark.parametrize(
    ("file_name", "delimiter", "order", "expected"),
    [
        ("results-semicolon.csv", ";", PRRS_ORDER, PLATE_RESULTS),
        ("results-pasted.tsv", "\t", PRRS_ORDER, PLATE_RESULTS),
        ("results-panel.csv", ",", PANEL_ORDER, PANEL_RESULTS),
    ],
)
def test_sample_file_gives_expected_results(file_name, delimiter, order, expected, vary_text):
    mapping = map_text(vary_text(read_sample_file(file_name)), order, delimiter)

    values = [(item.sample.index, item.value.text, item.value.flag) for item in mapping.values]
    assert values == expected


@pytest.mark.parametrize(
    "text",
    [
        "Tube;Test;Result;Unit\n2;crea;1,2;mg/dl\n2;Glucose;88;mg/dL",
        "Sample;Creatinine (mg/dL);CHEM-SA GLU\nS2;1.2;88",
        "Run;14\nNo.;Tube;CREA;GLU\n1;2;1.2;88",
        "Tube;CREA;GLU\n;mg/dL;mg/dL\n2;1.2;88",
        "Tube;CREA;GLU\n-;mg/dL;-\n2;1.2;88",
        "ZL-2027-000097-S2;CREA;1.2\nZL-2027-000097-S2;GLU;88",
    ],
)
def test_layouts_give_same_values(text):
    assert list_values(map_text(text, PANEL_ORDER)) == [(2, "CREA", "1.2"), (2, "GLU", "88")]


@pytest.mark.parametrize(
    ("text", "delimiter", "order", "question_id"),
    [
        ("Tube;S/P\n1;0.5", ";", TWO_ELISA_ORDER, "analyte:1:"),
        ("1;0.5", ";", TWO_ELISA_ORDER, "analyte:1:"),
        ("Tube;S/P;S/P\n1;0.5;0.6", ";", PRRS_ORDER, "analyte:1:"),
        ("Tube;OD\n1;0.5", ";", PRRS_ORDER, "value-column"),
        (f"{S1};0.5;0.6", ";", PRRS_ORDER, "value-column"),
        ("Well;S/P\n1;0.5", ";", PRRS_ORDER, "sample-column"),
        ("No.;S/P\n1;0.5", ";", PRRS_ORDER, "sample-column"),
        ("1;3;0.5\n2;4;0.6", ";", PRRS_ORDER, "sample-column"),
        ("1,25\n2,50", ",", PRRS_ORDER, "sample-column"),
        ("1;0.5", ";", build_target_order("PRRS-AB", animal_refs=["2", "1"]), "sample-column"),
    ],
)
def test_ambiguous_table_asks_and_maps_nothing(text, delimiter, order, question_id):
    mapping = map_text(text, order, delimiter)

    assert (mapping.questions[question_id].answer, mapping.values) == (None, [])


def test_answer_selects_analyte():
    mapping = map_text("1;0.5", TWO_ELISA_ORDER, answers={"analyte:1:": "MHYO-AB/RATIO"})

    assert [value.analyte.key for value in mapping.values] == ["MHYO-AB/RATIO"]


def test_answer_selects_sample_column():
    answers = {"sample-column": "1", "value-column": "2"}

    mapping = map_text("1;3;0.5", PRRS_ORDER, answers=answers)

    assert list_values(mapping) == [(3, "RATIO", "0.50")]


@pytest.mark.parametrize(
    ("text", "delimiter", "reason", "is_refused"),
    [
        (f"Sample,S/P\n{S1},0,451", ",", "split a number", True),
        (f"Sample,S/P,Note\n{S1},0,451", ",", "split a number", True),
        (f"{S1},0,451", ",", "split a number", True),
        ("Tube;S/P\n1;0.5\n1;0.1", ";", "lines 2 and 3", True),
        ("Tube;S/P\n1;0.5;0.1", ";", "has 3 columns", True),
        ("Tube;S/P\n1;4.5E-01", ";", "scientific notation", True),
        ("Tube;CT;S/P\nUnit;Ct;%\n1;30;45", ";", "reports this in S/P", True),
        ("Tube;S/P\n1;OVER", ";", "Enter a number", True),
        ("Tube;S/P (%)\n1;45", ";", "reports this in S/P", True),
        (f"Sample;S/P\n{ORDER_CODE}-S99;0.5", ";", "no tube 99", True),
        ("Sample;S/P\nZL-2027-000132-S1;0.5\n2;0.5", ";", "full sample codes", True),
        ("Sample;S/P\nZL-2027-000132-S1;0.5", ";", "another order", False),
        ("Tube;Type;S/P\n1;Pos control;1.0", ";", "control", False),
        ("Tube;Assay;S/P\n1;MHYO-AB;0.5", ";", "no analyte", False),
    ],
)
def test_excluded_row_has_cause(text, delimiter, reason, is_refused):
    mapping = map_text(text, PRRS_ORDER, delimiter)

    assert mapping.values == []
    assert reason in mapping.exclusions[-1].reason
    assert mapping.exclusions[-1].is_refused == is_refused


@pytest.mark.parametrize(
    ("text", "refusal"),
    [
        ("Order ZL-2027-000132\nTube;S/P\n1;0.5", "names order ZL-2027-000132"),
        ("Tube;S/P;OD\n1;0.5;0.9\nTube;OD;S/P\n2;0.9;0.5", "Line 3 starts a table"),
        ("0.5\n0.6", "No row has a sample code"),
    ],
)
def test_unmappable_table_has_refusal(text, refusal):
    assert refusal in map_text(text, PRRS_ORDER).refusal


@seed(5)
@given(
    rows=st.dictionaries(
        st.integers(1, 12), st.tuples(st.integers(1, 400), st.integers(1, 99)), min_size=1
    ),
    columns=st.permutations(["Sample", "Well", "GLU", "CREA"]),
    sample_format=st.sampled_from(["{}", "s{}", "zl-2027-000097-s{}"]),
    decimal_mark=st.sampled_from(".,"),
    title=st.sampled_from(["", "Run 14\n\n", "Operator;Kim\nPlate;3\n"]),
)
def test_value_stays_with_its_sample_and_analyte(rows, columns, sample_format, decimal_mark, title):
    lines, expected = [";".join(columns)], set()
    for row_number, (index, (glucose, tenths)) in enumerate(rows.items(), start=1):
        creatinine = f"{tenths / 10:.1f}"
        cells = {
            "Sample": sample_format.format(index),
            "Well": str(row_number),
            "GLU": str(glucose),
            "CREA": creatinine.replace(".", decimal_mark),
        }
        lines.append(";".join(cells[column] for column in columns))
        expected |= {(index, "GLU", str(glucose)), (index, "CREA", creatinine)}

    assert set(list_values(map_text(title + "\n".join(lines), PANEL_ORDER))) == expected


CELLS = st.sampled_from(["", "Tube", "S/P", "Test", "Result", "1", "2", "0.5", "NC", "A1", "²", S1])


@seed(5)
@given(st.lists(st.lists(CELLS, max_size=4), max_size=6), st.sampled_from(",;"))
def test_arbitrary_table_maps_at_most_one_value_per_sample(rows, delimiter):
    mapping = map_text("\n".join(map(delimiter.join, rows)), PRRS_ORDER, delimiter)

    indexes = [value.sample.index for value in mapping.values]
    assert len(indexes) == len(set(indexes))
