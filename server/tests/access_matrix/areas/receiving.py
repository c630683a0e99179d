from tests.access_matrix.rows import LAB_ONLY, Row

CORRECTION = {"species": "pig", "animalRef": "Sow 99", "reason": "Label differs"}


def build_selection(scenario):
    return {"sampleIds": [scenario.ids["in_progress_sample"]]}


ROWS = [
    Row(
        "POST /lab/orders/{id}/undo-receipt", LAB_ONLY, id="in_progress_order", json=build_selection
    ),
    Row("POST /lab/samples/{id}/correct", LAB_ONLY, id="in_progress_sample", json=CORRECTION),
]
