from tests.support.bodies import build_entry
from tests.support.responses import get_values, read_body, read_error


def undo_receipt(lab, order, *samples):
    sample_ids = get_values(samples or order["samples"], "id")
    return lab.post(f"/lab/orders/{order['id']}/undo-receipt", {"sampleIds": sample_ids})


def test_undo_only_receipt_restores_the_pending_order(client, lab):
    order = client.create_order()
    read_body(lab.receive_samples(order))

    read_body(undo_receipt(lab, order))

    restored_order = client.get_order(order)
    for key in ("status", "expectedReportDate", "timeline", "samples", "canCancel"):
        assert restored_order[key] == order[key]


def test_undo_latest_receipt_restores_the_earlier_due_date(client, lab, clock):
    order = client.create_order()
    first_receipt = read_body(lab.receive_samples(order, order["samples"][0]))
    clock.advance(days=2)
    read_body(lab.receive_samples(order))

    order = read_body(undo_receipt(lab, order, order["samples"][1]))

    assert (order["status"], order["expectedReportDate"]) == (
        "in_progress",
        first_receipt["order"]["expectedReportDate"],
    )


def test_undo_only_receipt_reopens_samples_that_never_arrived(client, lab):
    order = client.create_order()
    read_body(lab.receive_samples(order, order["samples"][0]))
    read_body(lab.close_as_not_tested(order["samples"][1]))

    order = read_body(undo_receipt(lab, order))

    assert get_values(order["samples"], "status") == ["expected", "expected"]


def test_undo_receipt_with_a_result_changes_nothing(lab, orders):
    order = orders.create_in_progress()
    read_body(lab.save_results(order, build_entry(order["samples"][1])))

    assert read_error(undo_receipt(lab, order)) == (409, "sample_has_results")
    assert get_values(lab.get_order(order)["samples"], "status") == ["received", "processing"]


def test_undo_receipt_of_closed_sample_is_refused(lab, orders):
    order = orders.create_in_progress()
    read_body(lab.close_as_not_tested(order["samples"][0]))

    assert read_error(undo_receipt(lab, order)) == (409, "sample_finished")


def test_undo_receipt_of_delivered_order_is_refused(lab, orders):
    assert read_error(undo_receipt(lab, orders.create_delivered())) == (409, "order_not_editable")


def test_undo_receipt_twice_changes_nothing(lab, orders):
    order = read_body(undo_receipt(lab, orders.create_in_progress()))

    assert read_body(undo_receipt(lab, order)) == order


def test_receive_after_undo_does_not_notify_again(client, lab, orders, outbox):
    order = orders.create_in_progress()
    outbox.deliver_all()
    read_body(undo_receipt(lab, order))

    read_body(lab.receive_samples(order))
    outbox.deliver_all()

    assert get_values(client.get_json("/notifications")["items"], "type") == ["samples_received"]
