from tests.access_matrix.rows import LAB, LAB_ONLY, Row
from tests.support.responses import read_body
from zebulab.domain.enums import Role


def extend_scenario(scenario):
    colleague_id = scenario.factory.create_user(Role.LAB, "Ana Ruiz").user["id"]
    read_body(scenario.lab.post(f"/lab/staff/{colleague_id}/deactivate"))
    scenario.ids["colleague"] = colleague_id


ROWS = [
    Row("GET /lab/staff", LAB_ONLY),
    Row("POST /lab/staff", {LAB: 201}, json={"email": "ben@example.com", "displayName": "Ben"}),
    Row("POST /lab/staff/{id}/deactivate", {LAB: 204}, id="colleague"),
    Row("POST /lab/staff/{id}/reactivate", {LAB: 204}, id="colleague"),
]
