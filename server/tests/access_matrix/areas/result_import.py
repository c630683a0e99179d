from tests.access_matrix.rows import LAB_ONLY, Row

TABLE = {"rows": [{"lineNumber": 1, "cells": ["1", "0.45"]}], "delimiter": "\t"}

ROWS = [
    Row(
        "POST /lab/orders/{id}/result-import-preview", LAB_ONLY, id="in_progress_order", json=TABLE
    ),
]
