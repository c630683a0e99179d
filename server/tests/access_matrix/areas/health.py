from tests.access_matrix.rows import EVERYONE, Row

ROWS = [Row("GET /health/ready", {EVERYONE: 204})]
