from tests.access_matrix.rows import LAB_ONLY, Row
from tests.support.bodies import build_samples

ANALYTE = {"analysisCode": "IAV-PCR", "analyteCode": "CT"}


def extend_scenario(scenario):
    samples = build_samples(1, analysisCodes=["IAV-PCR"], sampleType="swab")
    order = scenario.order_factory.create_in_progress(samples=samples)
    scenario.ids["pcr_order"] = order["id"]
    scenario.ids["pcr_sample"] = order["samples"][0]["id"]


def build_fill_request(scenario):
    return ANALYTE | {"value": "Not detected", "sampleIds": [scenario.ids["pcr_sample"]]}


ROWS = [
    Row("GET /lab/worklist/analyses", LAB_ONLY),
    Row("GET /lab/orders/{id}/analytes", LAB_ONLY, id="pcr_order"),
    Row("GET /lab/orders/{id}/analyte-sheet", LAB_ONLY, id="pcr_order", params=ANALYTE),
    Row("POST /lab/orders/{id}/fill-remaining", LAB_ONLY, id="pcr_order", json=build_fill_request),
    Row("POST /lab/orders/{id}/finalise", LAB_ONLY, id="pcr_order"),
]
