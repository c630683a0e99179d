from tests.access_matrix.rows import LINKED_VETS, OUTSIDERS, OWNER, Row

FARM_READERS = {OWNER + LINKED_VETS: 200, OUTSIDERS: 404}

ROWS = [Row("GET /farms/{id}/animals", FARM_READERS, id="farm", params={"species": "pig"})]
