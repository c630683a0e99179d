import pytest

from tests.support.bodies import build_entry, build_sample
from tests.support.concurrency import run_concurrently
from tests.support.data import CATALOGUE
from tests.support.responses import get_values, read_body, read_error, read_invalid_paths
from zebulab.schemas.live_events import LiveEventType
from zebulab.services.catalogue import save_analysis
from zebulab.services.side_effects import get_pending_side_effects

PATH = "/lab/catalogue/PRRS-AB"
MILK_SAMPLE = {"species": "cattle", "sampleType": "milk", "analysisCodes": ["SCC"]}
CELL_COUNT = {"analysisCode": "SCC", "analyteCode": "SCC", "value": "250"}


def get_definition(lab, path):
    return {key: value for key, value in lab.get_json(path).items() if key != "version"}


@pytest.fixture
def analysis(lab):
    return get_definition(lab, PATH)


def raise_cell_count_limit(lab):
    analysis = lab.get_json("/lab/catalogue/SCC")
    analysis["analytes"][0]["referenceRanges"][0]["high"] = 300
    read_body(lab.put("/lab/catalogue/SCC", analysis))


def test_create_analysis_stores_its_definition(lab, analysis):
    definition = analysis | {"code": "NEW", "sampleTypes": ["meat_juice"]}

    read_body(lab.post("/lab/catalogue", definition))

    assert get_definition(lab, "/lab/catalogue/NEW") == definition


def test_create_analysis_with_existing_code_overwrites_nothing(lab, analysis):
    response = lab.post("/lab/catalogue", analysis | {"name": "Other"})

    assert read_error(response) == (409, "analysis_exists")
    assert get_definition(lab, PATH) == analysis


def test_create_invalid_analysis_stores_nothing(lab, analysis):
    analysis["analytes"][0]["bands"][1]["low"] = 0.39

    response = lab.post("/lab/catalogue", analysis | {"code": "NEW"})

    assert read_invalid_paths(response) == ["analytes.0.bands.1.low"]
    assert lab.get("/lab/catalogue/NEW").status_code == 404


@pytest.mark.parametrize(("field", "value"), [("code", "CBC"), ("species", ["pig", "pig"])])
def test_update_analysis_rejects_invalid_field(lab, analysis, field, value):
    assert read_invalid_paths(lab.put(PATH, analysis | {field: value})) == [field]


def test_update_unknown_analysis_returns_404(lab, analysis):
    assert lab.put("/lab/catalogue/NEW", analysis | {"code": "NEW"}).status_code == 404


def test_update_analysis_stores_analyte_order(lab):
    analysis = lab.get_json("/lab/catalogue/FELV-FIV")
    analysis["analytes"].reverse()

    updated = read_body(lab.put("/lab/catalogue/FELV-FIV", analysis))

    assert updated["analytes"] == analysis["analytes"]


def test_stale_update_keeps_the_corrected_range(lab):
    stale_analysis = lab.get_json("/lab/catalogue/SCC")
    raise_cell_count_limit(lab)

    response = lab.put("/lab/catalogue/SCC", stale_analysis | {"name": "Cell count"})

    assert read_error(response) == (409, "analysis_changed")
    assert lab.get_json("/lab/catalogue/SCC")["analytes"][0]["referenceRanges"][0]["high"] == 300


def test_concurrent_updates_of_one_version_accept_one(lab):
    saved = lab.get_json(PATH)

    responses = run_concurrently(
        lambda: lab.put(PATH, saved | {"name": "First"}),
        lambda: lab.put(PATH, saved | {"name": "Second"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_update_returns_the_version_for_the_next_update(lab):
    updated = read_body(lab.put(PATH, lab.get_json(PATH) | {"name": "First"}))

    assert read_body(lab.put(PATH, updated | {"name": "Second"}))["name"] == "Second"


def test_retry_of_successful_update_is_accepted(lab):
    update = lab.get_json(PATH) | {"name": "Renamed"}
    updated = read_body(lab.put(PATH, update))

    assert read_body(lab.put(PATH, update)) == updated


def test_update_without_version_replaces_any_version(lab, analysis):
    read_body(lab.put(PATH, analysis | {"name": "First"}))

    assert read_body(lab.put(PATH, analysis | {"name": "Second"}))["name"] == "Second"


def test_update_analysis_deactivates_omitted_analyte(lab, analysis):
    analysis["analytes"][0]["code"] = "INDEX"

    analytes = read_body(lab.put(PATH, analysis))["analytes"]

    assert get_values(analytes, "code") == ["INDEX", "RATIO"]
    assert get_values(analytes, "active") == [True, False]


def test_update_analysis_counts_omitted_analytes_against_the_limit(lab, analysis):
    analytes = [analysis["analytes"][0] | {"code": f"A{index}"} for index in range(60)]

    assert read_invalid_paths(lab.put(PATH, analysis | {"analytes": analytes})) == ["analytes"]


def test_complete_ordered_analysis_after_it_is_redefined(lab, orders, analysis):
    order = orders.create_pending()
    analysis["analytes"][0]["code"] = "INDEX"
    read_body(lab.put(PATH, analysis | {"active": False, "species": ["cat"]}))

    order = orders.publish_order(orders.finalise_order(order, analyteCode="INDEX"))

    assert order["status"] == "delivered"


def test_save_analysis_queues_catalogue_event(factory):
    async def save_and_list_event_types(session):
        await save_analysis(session, definition=CATALOGUE["PRRS-AB"])
        return [item.event.type for item in get_pending_side_effects(session).events]

    assert factory.run_service(save_and_list_event_types) == [LiveEventType.CATALOGUE_CHANGED]


def test_change_range_leaves_published_json_and_pdf_unchanged(client, lab, orders):
    order = orders.create_pending(samples=[build_sample(**MILK_SAMPLE)])
    order = orders.publish_order(orders.finalise_order(order, **CELL_COUNT))
    report_path = f"/reports/{client.get_report(order)['id']}"
    report, pdf = client.get(report_path).content, client.get(f"{report_path}/pdf").content

    raise_cell_count_limit(lab)

    assert client.get(report_path).content == report
    assert client.get(f"{report_path}/pdf").content == pdf
    assert pdf.startswith(b"%PDF")


def test_change_range_applies_to_later_results_only(lab, orders):
    order = orders.create_in_progress(samples=[build_sample(**MILK_SAMPLE)] * 2)
    first_sample, second_sample = order["samples"]
    [saved] = read_body(lab.save_results(order, build_entry(first_sample, **CELL_COUNT)))

    raise_cell_count_limit(lab)
    [later] = read_body(lab.save_results(order, build_entry(second_sample, **CELL_COUNT)))

    assert lab.get_sample_sheet(first_sample)["fields"][0]["result"] == saved
    assert (saved["flag"], later["flag"]) == ("high", "normal")
