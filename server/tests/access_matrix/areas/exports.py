from tests.access_matrix.rows import RESULT_READERS, Row

ROWS = [Row("GET /reports/{id}/csv", RESULT_READERS, id="report")]
