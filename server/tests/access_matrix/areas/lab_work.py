from tests.access_matrix.rows import LAB, LAB_ONLY, Row
from tests.support.bodies import build_entry
from tests.support.responses import read_body

REASON = {"reason": "Control failed"}
COMMENTS = {"comments": "Retest in two weeks."}


def extend_scenario(scenario):
    order = scenario.order_factory.create_in_progress()
    read_body(scenario.lab.save_results(order, build_entry(order["samples"][0])))
    scenario.ids["processing_sample"] = order["samples"][0]["id"]


def build_lookup(scenario):
    return {"code": scenario.orders["pending"]["code"]}


def build_receipt(scenario):
    return {"sampleIds": [scenario.ids["pending_sample"]]}


def build_entries(scenario):
    return {"entries": [build_entry(scenario.orders["in_progress"]["samples"][0])]}


ROWS = [
    Row("GET /lab/work-counts", LAB_ONLY),
    Row("GET /lab/worklist", LAB_ONLY, params={"stage": "testing"}),
    Row("GET /lab/lookup", LAB_ONLY, params=build_lookup),
    Row("GET /lab/orders/{id}", LAB_ONLY, id="pending_order"),
    Row("POST /lab/orders/{id}/receive", LAB_ONLY, id="pending_order", json=build_receipt),
    Row("PUT /lab/orders/{id}/results", LAB_ONLY, id="in_progress_order", json=build_entries),
    Row("GET /lab/samples/{id}", LAB_ONLY, id="in_progress_sample"),
    Row("POST /lab/samples/{id}/finalise", LAB_ONLY, id="processing_sample"),
    Row("POST /lab/samples/{id}/not-tested", LAB_ONLY, id="in_progress_sample", json=REASON),
    Row("POST /lab/samples/{id}/reopen", LAB_ONLY, id="ready_to_publish_sample", json=REASON),
    Row("PUT /lab/orders/{id}/comments", {LAB: 204}, id="in_progress_order", json=COMMENTS),
    Row("GET /lab/orders/{id}/preview", LAB_ONLY, id="ready_to_publish_order"),
    Row("GET /lab/orders/{id}/preview/pdf", LAB_ONLY, id="ready_to_publish_order"),
    Row("POST /lab/orders/{id}/publish", LAB_ONLY, id="ready_to_publish_order"),
]
