from tests.access_matrix.rows import ORDER_READERS, RESULT_READERS, Row


def extend_scenario(scenario):
    scenario.ids["published_animal"] = scenario.orders["delivered"]["samples"][0]["animalId"]


ROWS = [
    Row("GET /reports/{id}/previous-values", RESULT_READERS, id="report"),
    Row("GET /animals/{id}/history", RESULT_READERS, id="published_animal"),
    Row("GET /farms/{id}/trend", ORDER_READERS, id="farm", params={"analysisCode": "PRRS-AB"}),
]
