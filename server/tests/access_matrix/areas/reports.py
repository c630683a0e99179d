from tests.access_matrix.rows import (
    OWNER_ONLY,
    OWNER_ONLY_NO_CONTENT,
    RESULT_READERS,
    SIGNED_IN,
    Row,
)


def build_share(scenario):
    return {"vetUserId": scenario.unshared_vet.user["id"], "isShared": True}


ROWS = [
    Row("GET /reports", {SIGNED_IN: 200}),
    Row("GET /reports/{id}", RESULT_READERS, id="report"),
    Row("GET /reports/{id}/pdf", RESULT_READERS, id="report"),
    Row("GET /reports/{id}/shares", OWNER_ONLY, id="report"),
    Row("PUT /reports/{id}/shares", OWNER_ONLY_NO_CONTENT, id="report", json=build_share),
]
