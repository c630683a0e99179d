from tests.access_matrix.rows import LAB_ONLY, RESULT_READERS, Row
from tests.support.responses import read_body


def extend_scenario(scenario):
    order = scenario.order_factory.create_delivered()
    read_body(scenario.lab.start_amendment(order))
    scenario.ids |= {"amending_order": order["id"], "revision_number": 1}


ROWS = [
    Row(
        "POST /lab/orders/{id}/amendment",
        LAB_ONLY,
        id="delivered_order",
        json={"reason": "Transcription error"},
    ),
    Row("DELETE /lab/orders/{id}/amendment", LAB_ONLY, id="amending_order"),
    Row(
        "GET /reports/{id}/revisions/{number}",
        RESULT_READERS,
        id="report",
        number="revision_number",
    ),
    Row(
        "GET /reports/{id}/revisions/{number}/pdf",
        RESULT_READERS,
        id="report",
        number="revision_number",
    ),
]
