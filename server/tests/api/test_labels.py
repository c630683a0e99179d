from tests.support.responses import read_pdf_text


def read_labels(user, order):
    return read_pdf_text(user.get(f"/orders/{order['id']}/labels/pdf"))


def test_get_labels_prints_the_samples_of_the_order(client, orders):
    order = orders.create_pending()

    assert f"S2 Sow 2 {order['code']}-S2" in read_labels(client, order)


def test_get_labels_does_not_depend_on_results(client, orders):
    order = orders.create_in_progress()
    expected_text = read_labels(client, order)

    orders.finalise_order(order)

    assert read_labels(client, order) == expected_text
