from tests.access_matrix.rows import CUSTOMERS, LAB, RESULT_READERS, Row
from tests.support.attachments import attach_file, build_pdf
from tests.support.responses import read_body


def extend_scenario(scenario):
    orders = {
        "draft_attachment": scenario.orders["ready_to_publish"],
        "published_attachment": scenario.order_factory.create_ready_to_publish(),
    }
    for key, order in orders.items():
        scenario.ids[key] = read_body(attach_file(scenario.lab, order))["id"]
    published_order = orders["published_attachment"]
    read_body(scenario.lab.publish_report(published_order))
    report_id = scenario.lab.get_order(published_order)["reportId"]
    scenario.factory.share_report(report_id, scenario.shared_vet)


ROWS = [
    Row("GET /attachments/{id}", RESULT_READERS, id="published_attachment"),
    Row("GET /attachments/{id}", {LAB: 200, CUSTOMERS: 404}, id="draft_attachment"),
    Row(
        "POST /lab/orders/{id}/attachments",
        {LAB: 201},
        id="ready_to_publish_order",
        files={"file": ("Findings.pdf", build_pdf())},
    ),
    Row("DELETE /lab/attachments/{id}", {LAB: 204}, id="draft_attachment"),
]
