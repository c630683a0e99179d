from tests.access_matrix.rows import (
    CUSTOMERS,
    LINKED_VETS,
    ORDER_READERS,
    OTHER_CLIENT,
    OUTSIDERS,
    OWNER,
    OWNER_ONLY,
    SHARED_VET,
    SIGNED_IN,
    Row,
)
from tests.support.bodies import build_order

SUBMITTERS = {OWNER + LINKED_VETS: 201, OTHER_CLIENT: 404}
CANCELLERS = {OWNER + SHARED_VET: 200, OUTSIDERS: 404}
UNAPPROVED_ORDER = "awaiting_approval_order"

ROWS = [
    Row("GET /catalogue", {SIGNED_IN: 200}),
    Row("GET /home", {CUSTOMERS: 200}),
    Row("GET /dispatch-options", {CUSTOMERS: 200}),
    Row("GET /orders", {SIGNED_IN: 200}),
    Row("POST /orders", SUBMITTERS, json=lambda scenario: build_order(scenario.owner.farm)),
    Row("GET /orders/{id}", ORDER_READERS, id="delivered_order"),
    Row("GET /orders/{id}/labels/pdf", ORDER_READERS, id="delivered_order"),
    Row("POST /orders/{id}/cancel", CANCELLERS, id=UNAPPROVED_ORDER),
    Row("POST /orders/{id}/approve", OWNER_ONLY, id=UNAPPROVED_ORDER, json={}),
    Row("POST /orders/{id}/reject", OWNER_ONLY, id=UNAPPROVED_ORDER, json={"reason": "Too early"}),
]
