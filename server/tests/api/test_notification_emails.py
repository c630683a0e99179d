import pytest

from tests.support.bodies import build_entry
from tests.support.notifications import list_notification_types
from tests.support.responses import read_body


def read_part(mail, subtype):
    return mail.get_body([subtype]).get_content()


def reject_order(client, order, reason):
    read_body(client.post(f"/orders/{order['id']}/reject", {"reason": reason}))


def set_switches(user, *, alerts=True, emails=True):
    body = {"alertsEnabled": alerts, "emailsEnabled": emails}
    read_body(user.put("/me/notification-settings", body))


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_approval_email_names_the_order(client, vet, outbox, mailbox, subtype):
    order = vet.create_order()
    outbox.deliver_all()

    [mail] = mailbox.messages
    assert mail["To"] == client.user["email"]
    assert order["code"] in read_part(mail, subtype)


def test_receipt_sends_no_email(orders, outbox, mailbox):
    orders.create_in_progress()
    outbox.deliver_all()

    assert mailbox.messages == []


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_report_email_holds_no_result(orders, outbox, mailbox, subtype):
    order = orders.create_delivered()
    outbox.deliver_all()

    [mail] = mailbox.messages
    text = f"{mail['Subject']} {read_part(mail, subtype)}".lower()
    assert build_entry(order["samples"][0])["value"] not in text
    assert "positive" not in text


@pytest.mark.parametrize(
    ("subtype", "expected_text"),
    [("plain", "<b>Łąka</b> & {co}"), ("html", "&lt;b&gt;Łąka&lt;/b&gt; &amp; {co}")],
)
def test_rejection_email_keeps_the_reason_as_text(
    client, vet, outbox, mailbox, subtype, expected_text
):
    reject_order(client, vet.create_order(), "<b>Łąka</b> & {co}")
    outbox.deliver_all()

    [mail] = [mail for mail in mailbox.messages if mail["To"] == vet.user["email"]]
    assert expected_text in read_part(mail, subtype)


def test_email_switch_off_sends_no_email(client, vet, outbox, mailbox):
    set_switches(client, emails=False)
    set_switches(vet, emails=False)

    reject_order(client, vet.create_order(), "Not needed")
    outbox.deliver_all()

    assert mailbox.messages == []


def test_alert_switch_off_still_sends_email(client, vet, outbox, mailbox):
    set_switches(client, alerts=False)

    vet.create_order()
    outbox.deliver_all()

    assert len(mailbox.messages) == 1


def test_inbox_fills_with_both_switches_off(client, vet, outbox):
    set_switches(client, alerts=False, emails=False)

    vet.create_order()
    outbox.deliver_all()

    assert list_notification_types(client) == ["approval_needed"]


def test_encoded_word_in_a_business_name_adds_no_header(factory, outbox, mailbox):
    client = factory.create_client("=?utf-8?q?Hi=0AReply-To:_thief@example.com=0A=0A?=")
    client.invite_vet("tom@example.com")

    outbox.deliver_all()

    [mail] = mailbox.messages
    assert mail["Reply-To"] is None
    assert mail["Subject"].endswith("=0A=0A?= invites you as their veterinarian")
