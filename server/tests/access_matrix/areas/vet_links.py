from tests.access_matrix.rows import (
    CLIENTS,
    CUSTOMERS,
    OWNER_ONLY_NO_CONTENT,
    REVOKED_VET,
    SHARED_VET,
    UNSHARED_VET,
    Row,
)
from tests.support.responses import read_body

INVITEE_ONLY = {UNSHARED_VET: 204, SHARED_VET + REVOKED_VET: 404}


def extend_scenario(scenario):
    response = scenario.other_client.invite_vet(scenario.unshared_vet.user["email"])
    scenario.ids["invitation"] = read_body(response)["id"]


ROWS = [
    Row("GET /vet-links", {CUSTOMERS: 200}),
    Row("POST /vet-links", {CLIENTS: 201}, json={"email": "new.vet@example.com"}),
    Row("PUT /vet-links/{id}", OWNER_ONLY_NO_CONTENT, id="link", json={"autoShare": True}),
    Row("DELETE /vet-links/{id}", OWNER_ONLY_NO_CONTENT, id="link"),
    Row("POST /vet-links/{id}/accept", INVITEE_ONLY, id="invitation"),
    Row("POST /vet-links/{id}/decline", INVITEE_ONLY, id="invitation"),
]
