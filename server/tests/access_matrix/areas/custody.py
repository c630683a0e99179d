from tests.access_matrix.rows import ORDER_READERS, Row

ROWS = [Row("GET /orders/{id}/custody", ORDER_READERS, id="delivered_order")]
