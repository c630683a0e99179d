from tests.access_matrix.rows import LAB, LAB_ONLY, Row
from tests.support.data import CATALOGUE

ANALYSIS = CATALOGUE["PRRS-AB"].model_dump(mode="json")


def extend_scenario(scenario):
    scenario.ids["analysis"] = ANALYSIS["code"]


ROWS = [
    Row("POST /lab/catalogue", {LAB: 201}, json=ANALYSIS | {"code": "PRRS-AB2"}),
    Row("GET /lab/catalogue/{code}", LAB_ONLY, code="analysis"),
    Row("PUT /lab/catalogue/{code}", LAB_ONLY, code="analysis", json=ANALYSIS),
]
