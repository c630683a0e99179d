from tests.access_matrix.rows import SIGNED_IN, Row

ROWS = [
    Row("GET /search/orders", {SIGNED_IN: 200}, params={"search": "ZL-"}),
    Row("GET /search/reports", {SIGNED_IN: 200}, params={"search": "ZL-"}),
]
