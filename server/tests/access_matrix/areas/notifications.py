from tests.access_matrix.rows import CUSTOMERS, OTHER_CLIENT, OWNER, VETS, Row


def extend_scenario(scenario):
    scenario.ids["notification"] = scenario.owner.list_items("/notifications")[0]["id"]


ROWS = [
    Row("GET /notifications", {CUSTOMERS: 200}),
    Row("GET /notifications/unread-count", {CUSTOMERS: 200}),
    Row("POST /notifications/read-all", {CUSTOMERS: 204}),
    Row("GET /notifications/{id}", {OWNER: 200, OTHER_CLIENT + VETS: 404}, id="notification"),
    Row("POST /notifications/{id}/read", {OWNER: 204, OTHER_CLIENT + VETS: 404}, id="notification"),
]
