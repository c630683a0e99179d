import pytest

from tests.support.notifications import list_notification_types
from tests.support.responses import read_body


def list_shares(client, report_id):
    shares = client.list_items(f"/reports/{report_id}/shares")
    return [(share["isShared"], share["isAutoShared"]) for share in shares]


def test_unshare_draft_withdraws_the_share_given_at_approval(client, vet):
    order = read_body(client.approve_order(vet.create_order(), shareResults=True))

    read_body(client.set_share(order["draftReportId"], vet, is_shared=False))

    assert not vet.has_result_access(order)


def test_share_draft_reveals_provisional_results(client, vet, orders):
    order = orders.create_ready_to_publish()

    read_body(client.set_share(order["draftReportId"], vet, is_shared=True))

    assert [len(sample["results"]) for sample in vet.get_order(order)["samples"]] == [1, 1]


def test_share_draft_does_not_reveal_the_report(client, vet, orders):
    report_id = orders.create_ready_to_publish()["draftReportId"]

    read_body(client.set_share(report_id, vet, is_shared=True))

    assert vet.get(f"/reports/{report_id}").status_code == 404


def test_share_draft_notifies_only_at_publication(client, vet, orders, outbox):
    order = orders.create_ready_to_publish()
    read_body(client.set_share(order["draftReportId"], vet, is_shared=True))
    outbox.deliver_all()
    assert list_notification_types(vet) == []

    orders.publish_order(order)
    outbox.deliver_all()

    assert list_notification_types(vet) == ["report_available_vet"]


def test_list_shares_marks_auto_share_until_publication(factory, client, orders):
    factory.create_vet(client, auto_share=True)
    order = orders.create_ready_to_publish()
    assert list_shares(client, order["draftReportId"]) == [(False, True)]

    orders.publish_order(order)

    assert list_shares(client, order["draftReportId"]) == [(True, False)]


def test_share_draft_of_another_business_is_refused(other_client, vet, orders):
    report_id = orders.create_in_progress()["draftReportId"]

    assert other_client.set_share(report_id, vet, is_shared=True).status_code == 404


def test_share_draft_of_cancelled_order_is_refused(client, vet, orders):
    order = client.get_order(orders.create_pending())
    read_body(client.cancel_order(order))

    assert client.set_share(order["draftReportId"], vet, is_shared=True).status_code == 404


@pytest.mark.parametrize("status", ["awaiting_approval", "rejected", "cancelled", "delivered"])
def test_get_order_without_shareable_draft_has_no_draft_report_id(orders, status):
    assert orders.create_with_status(status)["draftReportId"] is None


def test_get_order_as_vet_has_no_draft_report_id(vet, orders):
    assert vet.get_order(orders.create_pending())["draftReportId"] is None
