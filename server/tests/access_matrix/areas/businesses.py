from tests.access_matrix.rows import CLIENTS, CUSTOMERS, OWNER_ONLY, Row
from tests.support.bodies import build_farm

ROWS = [
    Row("GET /businesses", {CUSTOMERS: 200}),
    # Both clients have a business already.
    Row("POST /businesses", {CLIENTS: 409}, json={"name": "Oak Ltd", "farm": build_farm()}),
    Row("PUT /businesses/{id}", OWNER_ONLY, id="business", json={"name": "Oak Ltd"}),
    Row("GET /farms", {CUSTOMERS: 200}),
    Row("POST /farms", {CLIENTS: 201}, json=build_farm(name="Oak Farm")),
    Row("PUT /farms/{id}", OWNER_ONLY, id="farm", json=build_farm(name="Oak Farm")),
]
