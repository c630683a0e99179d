import re
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from pypdf import PdfReader
from report_factories import ORDER_CODE, build_report, build_result, build_sample

from zebulab.adapters.pdf.escapes import ESCAPE_LEGEND
from zebulab.adapters.pdf.report import build_report_pdf
from zebulab.domain.herd_summaries import build_herd_summary
from zebulab.domain.histograms import HerdResult

LAB = {"lab_name": "Zebu Lab", "lab_address": "4 Mill Lane", "time_zone": ZoneInfo("UTC")}
SPECIAL_TEXTS = [
    "Łąka Żółta",
    "10⁹/L",
    "β-hydroxybutyrate",
    "≤",
    "Ct <LOD in 3, >35 in 2",
    '<img src="logo.png"/> &amp;',
]
REPORT_FIELDS = [
    "business_name",
    "business_tax_id",
    "farm_name",
    "farm_reg_code",
    "ordered_by_name",
    "published_by_name",
    "amendment_reason",
    "comments",
]

# One sample is printed as a panel table, and two with few results as a herd table.
in_both_layouts = pytest.mark.parametrize("sample_count", [1, 2], ids=["panel", "herd"])
with_special_texts = pytest.mark.parametrize("text", SPECIAL_TEXTS)


def read_pages(report, **lab_overrides):
    return PdfReader(BytesIO(build_report_pdf(report, **LAB | lab_overrides))).pages


def extract_page_texts(report, **lab_overrides):
    return [" ".join(page.extract_text().split()) for page in read_pages(report, **lab_overrides)]


def extract_text(report, **lab_overrides):
    return " ".join(extract_page_texts(report, **lab_overrides))


def build_samples(sample_count, **overrides):
    return [build_sample(index, **overrides) for index in range(1, sample_count + 1)]


def remove_spaces(text):
    """A narrow column may break a line inside a word."""
    return text.replace(" ", "")


@pytest.mark.parametrize("result_count", [1, 15])
def test_report_holds_200_sample_codes_in_order(result_count):
    samples = build_samples(200, results=[build_result()] * result_count)

    text = extract_text(build_report(samples=samples))

    codes = re.findall(rf"{ORDER_CODE}-S\d+\b(?! \(continued\))", text)
    assert codes == [sample.code for sample in samples]


@pytest.mark.parametrize(("result_count", "max_page_count"), [(1, 5), (2, 9)])
def test_herd_of_200_samples_is_compact(result_count, max_page_count):
    samples = build_samples(200, results=[build_result()] * result_count)

    assert len(read_pages(build_report(samples=samples))) <= max_page_count


@in_both_layouts
def test_result_row_holds_analyte_value_unit_reference_and_flag(sample_count):
    text = extract_text(build_report(samples=build_samples(sample_count)))

    assert text.count("Creatinine 212 µmol/L 44–159 ↑ High") == sample_count


def test_result_without_flag_is_not_called_normal():
    sample = build_sample(results=[build_result(flag=None, reference_text="")])

    assert "Creatinine 212 µmol/L Published by" in extract_text(build_report(samples=[sample]))


def test_panel_groups_results_by_analysis():
    results = [
        build_result(),
        build_result(analysis_code="CBC", analyte_name="Platelets"),
        build_result(analyte_name="Urea"),
    ]
    sample = build_sample(analysis_codes=["KIDNEY", "CBC"], results=results)

    text = extract_text(build_report(samples=[sample]))

    assert re.search("Kidney profile Creatinine .* Urea .* Complete blood count Platelets", text)


def test_herd_with_two_analyses_names_the_analysis_of_each_result():
    results = [build_result(), build_result(analysis_code="CBC", analyte_name="Platelets")]
    samples = build_samples(2, analysis_codes=["KIDNEY", "CBC"], results=results)

    assert extract_text(build_report(samples=samples)).count("Complete blood count: Platelets") == 2


@with_special_texts
@pytest.mark.parametrize("field", REPORT_FIELDS)
def test_report_text_is_intact(field, text):
    assert text in extract_text(build_report(revision_number=2, **{field: text}))


@with_special_texts
@pytest.mark.parametrize("field", ["lab_name", "lab_address"])
def test_lab_text_is_intact(field, text):
    assert text in extract_text(build_report(), **{field: text})


@with_special_texts
@in_both_layouts
def test_analysis_name_is_intact_in_finding_and_table(sample_count, text):
    analyses = [{"code": "KIDNEY", "name": text}]
    report = build_report(analyses=analyses, samples=build_samples(sample_count))

    assert extract_text(report).count(text) == 2


@with_special_texts
@in_both_layouts
@pytest.mark.parametrize("field", ["animal_ref", "not_tested_reason"])
def test_sample_text_is_intact(field, sample_count, text):
    samples = build_samples(sample_count, results=[], status="not_tested", **{field: text})

    assert remove_spaces(text) in remove_spaces(extract_text(build_report(samples=samples)))


@with_special_texts
@in_both_layouts
@pytest.mark.parametrize("field", ["analyte_name", "value", "unit", "reference_text"])
def test_result_text_is_intact(field, sample_count, text):
    samples = build_samples(sample_count, results=[build_result(**{field: text})])

    assert remove_spaces(text) in remove_spaces(extract_text(build_report(samples=samples)))


@with_special_texts
@in_both_layouts
def test_untested_analyte_shows_its_reason(sample_count, text):
    result = build_result(value=None, flag=None, not_tested_reason=text)
    report = build_report(samples=build_samples(sample_count, results=[result]))

    assert f"Creatinine Not tested: {text}" in extract_text(report)


def test_combining_accent_is_composed():
    assert "Żółta" in extract_text(build_report(farm_name="Z\u0307o\u0301łta"))


@in_both_layouts
def test_animal_id_outside_the_font_is_printed_as_code_points(sample_count):
    text = extract_text(build_report(samples=build_samples(sample_count, animal_ref="牛 12")))

    assert text.count("[U+725B] 12") == sample_count


@pytest.mark.parametrize(("animal_ref", "has_legend"), [("牛", True), ("Bruno", False)])
def test_legend_is_printed_only_with_a_code_point(animal_ref, has_legend):
    text = extract_text(build_report(samples=[build_sample(animal_ref=animal_ref)]))

    assert (ESCAPE_LEGEND in text) == has_legend


def test_details_taller_than_a_page_continue_on_the_next():
    names = dict.fromkeys(["business_name", "farm_name", "ordered_by_name"], "牛" * 80)

    first_page, second_page, *_ = extract_page_texts(build_report(**names))

    assert ("Client" in first_page, "Ordered by" in second_page) == (True, True)


def test_attachments_are_listed_by_name():
    attachment = {
        "id": uuid4(),
        "file_name": "Blood smear.jpg",
        "media_type": "image/jpeg",
        "byte_count": 5000,
        "revision_number": 1,
    }

    text = extract_text(build_report(attachments=[attachment]))

    assert "Attachments, to open in the app Blood smear.jpg" in text


def test_every_page_is_numbered():
    pages = extract_page_texts(build_report(samples=build_samples(100)))

    assert [re.search(r"Page \d+ of \d+", page)[0] for page in pages] == [
        "Page 1 of 3",
        "Page 2 of 3",
        "Page 3 of 3",
    ]


def test_continued_panel_repeats_sample_and_headers():
    report = build_report(samples=[build_sample(results=[build_result()] * 60)])

    second_page = extract_page_texts(report)[1]

    assert f"Bruno {ORDER_CODE}-S1 (continued)" in second_page
    assert "ANALYTE RESULT UNIT REFERENCE FLAG Kidney profile" in second_page


def test_continued_herd_repeats_headers():
    second_page = extract_page_texts(build_report(samples=build_samples(60)))[1]

    assert "SAMPLE ANIMAL OR LOT ANALYTE RESULT UNIT REFERENCE FLAG" in second_page


@in_both_layouts
def test_value_taller_than_a_page_continues_under_its_sample_code(sample_count):
    samples = build_samples(sample_count, results=[build_result(value="§\n" * 250)])

    pages = extract_page_texts(build_report(samples=samples))

    assert f"{ORDER_CODE}-S1 (continued)" in pages[1]
    assert "".join(pages).count("§") == 250 * sample_count


def test_comments_with_2000_line_breaks_lose_no_line():
    assert extract_text(build_report(comments="§\n" * 2000)).count("§") == 2000


def test_dates_use_the_lab_time_zone():
    text = extract_text(build_report(), time_zone=ZoneInfo("Europe/Warsaw"))

    assert "Dispatch date 7 Jan 2027 Received 9 Jan 2027 Published 9 Jan 2027, 00:30 CET" in text


def test_draft_is_marked_on_every_page():
    pages = extract_page_texts(build_report(status="draft", samples=build_samples(100)))

    assert ["Preview, not published" in page for page in pages] == [True] * 3


def test_draft_names_no_publisher_or_publication_date():
    assert "Published" not in extract_text(build_report(status="draft"))


def test_first_published_revision_has_no_preview_or_amendment_mark():
    assert not re.search("Preview|Amended", extract_text(build_report()))


def test_second_revision_is_marked_amended_with_its_reason():
    text = extract_text(build_report(revision_number=2, amendment_reason="Tubes were swapped."))

    assert "Amended: revision 2 replaces all earlier revisions Tubes were swapped." in text


def test_concurrent_renders_keep_their_own_text():
    reports = [build_report(comments=text) for text in SPECIAL_TEXTS]

    with ThreadPoolExecutor() as executor:
        texts = list(executor.map(extract_text, reports))

    assert texts == [extract_text(report) for report in reports]


def test_herd_summary_precedes_the_samples():
    samples = build_samples(2)
    results = [HerdResult(**dict(item.results[0]), species="dog") for item in samples]
    summary = build_herd_summary("KIDNEY", ["final", "final"], results)

    text = extract_text(build_report(samples=samples, herd_summaries=[summary]))

    opening = text.partition(f"{ORDER_CODE}-S1")[0]
    assert "Creatinine: 2 high µmol/L · Low below 44 · High above 159" in opening


def test_single_analyte_herd_of_two_species_is_one_table():
    samples = [build_sample(1), build_sample(2, species="cat"), build_sample(3)]

    text = extract_text(build_report(samples=samples))

    assert (text.count("ANIMAL OR LOT"), text.count("Cat · Serum")) == (1, 1)
