import pytest

from tests.support.concurrency import run_concurrently
from tests.support.notifications import list_notification_types
from tests.support.responses import read_body


def create_approved_order(client, vet):
    return read_body(client.approve_order(vet.create_order()))


def test_vet_order_notifies_only_the_client(client, other_client, vet, outbox):
    vet.create_order()
    outbox.deliver_all()

    assert list_notification_types(client) == ["approval_needed"]
    assert list_notification_types(vet) == list_notification_types(other_client) == []


def test_client_order_notifies_nobody(client, outbox):
    client.create_order()

    assert outbox.list_due_ids() == []


def test_receipt_notifies_the_ordering_vet_and_no_other(client, vet, lab, factory, outbox):
    other_vet = factory.create_vet(client)

    read_body(lab.receive_samples(create_approved_order(client, vet)))
    outbox.deliver_all()

    assert list_notification_types(vet) == ["samples_received"]
    assert list_notification_types(other_vet) == []


def test_receipt_after_unlink_is_not_shown_after_a_new_link(client, vet, lab, factory, outbox):
    order = create_approved_order(client, vet)
    read_body(client.revoke_link(vet.link))

    read_body(lab.receive_samples(order))
    factory.link_vet(client, vet)
    outbox.deliver_all()

    assert list_notification_types(vet) == []


def test_undelivered_notification_is_not_created_after_a_new_link(
    client, vet, lab, factory, outbox
):
    read_body(lab.receive_samples(create_approved_order(client, vet)))

    read_body(client.revoke_link(vet.link))
    factory.link_vet(client, vet)
    outbox.deliver_all()

    assert list_notification_types(vet) == []


def test_unlinking_keeps_undelivered_notifications_of_other_businesses(
    client, other_client, vet, lab, factory, outbox
):
    read_body(lab.receive_samples(create_approved_order(client, vet)))

    factory.link_vet(other_client, vet, status="revoked")
    outbox.deliver_all()

    assert list_notification_types(vet) == ["samples_received"]


def test_simultaneous_first_receipts_notify_each_person_once(client, vet, lab, outbox):
    order = create_approved_order(client, vet)
    first_sample, second_sample = order["samples"]

    run_concurrently(
        lambda: read_body(lab.receive_samples(order, first_sample)),
        lambda: read_body(lab.receive_samples(order, second_sample)),
    )
    outbox.deliver_all()

    assert list_notification_types(client) == ["approval_needed", "samples_received"]
    assert list_notification_types(vet) == ["samples_received"]


def test_publication_notifies_the_client(client, orders, outbox):
    orders.create_delivered()
    outbox.deliver_all()

    assert list_notification_types(client) == ["report_available_client", "samples_received"]


@pytest.mark.parametrize(
    ("auto_share", "expected_types"), [(True, ["report_available_vet"]), (False, [])]
)
def test_publication_notifies_a_vet_only_with_auto_share(
    client, factory, orders, outbox, auto_share, expected_types
):
    vet = factory.create_vet(client, auto_share=auto_share)

    orders.create_delivered()
    outbox.deliver_all()

    assert list_notification_types(vet) == expected_types


def test_sharing_again_after_unsharing_notifies_once(client, vet, orders, outbox, mailbox):
    order = orders.create_delivered()

    for is_shared in (True, False, True):
        read_body(client.set_share(order["reportId"], vet, is_shared=is_shared))
        outbox.deliver_all()

    assert list_notification_types(vet) == ["report_available_vet"]
    assert [mail["To"] for mail in mailbox.messages].count(vet.user["email"]) == 1


def test_share_withdrawn_before_delivery_sends_no_email(client, vet, orders, outbox, mailbox):
    order = orders.create_delivered()

    read_body(client.set_share(order["reportId"], vet, is_shared=True))
    read_body(client.set_share(order["reportId"], vet, is_shared=False))
    outbox.deliver_all()

    assert [mail["To"] for mail in mailbox.messages] == [client.user["email"]]


def test_unsharing_hides_the_report_notification(client, vet, orders, outbox):
    order = orders.create_delivered()
    read_body(client.set_share(order["reportId"], vet, is_shared=True))
    outbox.deliver_all()

    read_body(client.set_share(order["reportId"], vet, is_shared=False))

    assert list_notification_types(vet) == []
    assert vet.get_json("/notifications/unread-count") == {"count": 0}


def test_unlinking_hides_the_notifications_of_the_business(client, vet, lab, outbox):
    read_body(lab.receive_samples(create_approved_order(client, vet)))
    outbox.deliver_all()
    [notification] = vet.list_items("/notifications")

    read_body(client.revoke_link(vet.link))

    assert list_notification_types(vet) == []
    assert vet.get(f"/notifications/{notification['id']}").status_code == 404
