import pytest

from tests.support.responses import get_values, read_body, read_error
from zebulab.services.vet_links import INVITATIONS_PER_WINDOW


@pytest.fixture
def invitee(factory, client):
    return factory.create_vet(client, status="invited")


@pytest.mark.parametrize("role", ["vet", "client", "lab"])
def test_invite_account_is_answered_like_an_unknown_address(factory, client, role):
    known = read_body(client.invite_vet(factory.create_user(role, "Ana Ruiz").user["email"]))
    unknown = read_body(client.invite_vet("nobody@example.com"))

    assert {key for key in known if known[key] != unknown[key]} == {"id", "email"}


def test_invite_sends_an_email(outbox, client, mailbox):
    read_body(client.invite_vet("nobody@example.com"))
    outbox.deliver_all()

    assert get_values(mailbox.messages, "To") == ["nobody@example.com"]


def test_invite_ignores_case_and_surrounding_spaces(factory, client):
    vet = factory.create_user("vet", "Ana Ruiz")
    link = read_body(client.invite_vet(f" {vet.user['email'].upper()} "))

    assert get_values(vet.list_items("/vet-links"), "id") == [link["id"]]


def test_invite_twice_is_refused(client, invitee):
    assert read_error(client.invite_vet(invitee.user["email"])) == (409, "already_invited")


def test_invite_beyond_the_rate_limit_is_429(client):
    for index in range(INVITATIONS_PER_WINDOW):
        read_body(client.invite_vet(f"vet{index}@example.com"))

    assert client.invite_vet("last@example.com").status_code == 429


def test_accept_invitation_activates_the_link(client, invitee):
    read_body(invitee.accept_invitation(invitee.link))

    [link] = client.list_items("/vet-links")
    assert (link["status"], link["vetName"]) == ("active", "Tom Okafor")


def test_accept_withdrawn_invitation_is_404(client, invitee):
    read_body(client.revoke_link(invitee.link))

    assert invitee.accept_invitation(invitee.link).status_code == 404


def test_decline_invitation_removes_it(client, invitee):
    read_body(invitee.decline_invitation(invitee.link))

    assert client.list_items("/vet-links") == []


def test_decline_accepted_invitation_is_refused(vet):
    assert read_error(vet.decline_invitation(vet.link)) == (409, "invitation_accepted")


def test_revoke_link_cancels_only_that_vets_unapproved_orders(client, vet, orders):
    unapproved, other_vets = vet.create_order(), orders.create_awaiting_approval()
    approved = read_body(client.approve_order(vet.create_order()))

    read_body(client.revoke_link(vet.link))

    statuses = [client.get_order(order)["status"] for order in (unapproved, approved, other_vets)]
    assert statuses == ["cancelled", "pending", "awaiting_approval"]


def test_revoke_link_keeps_the_shares_of_another_vet(factory, client, vet, orders):
    other_vet = factory.create_vet(client, auto_share=True)
    order = orders.create_delivered()

    read_body(client.revoke_link(vet.link))

    assert other_vet.has_result_access(order)


def test_revoke_link_keeps_the_shares_of_another_business(factory, other_client, vet, orders):
    order = orders.create_delivered()
    factory.share_report(order["reportId"], vet)

    factory.link_vet(other_client, vet, status="revoked")

    assert vet.has_result_access(order)


@pytest.mark.parametrize("stage", ["ready_to_publish", "delivered"])
def test_link_again_restores_no_result_access(factory, client, orders, stage):
    vet = factory.create_vet(client, auto_share=True)
    order = orders.create_with_status(stage)
    read_body(client.revoke_link(vet.link))

    factory.link_vet(client, vet)

    assert not vet.has_result_access(order)


def test_link_again_restores_no_notification(factory, outbox, client, vet, lab):
    read_body(lab.receive_samples(read_body(client.approve_order(vet.create_order()))))
    outbox.deliver_all()
    assert len(vet.list_items("/notifications")) == 1
    read_body(client.revoke_link(vet.link))

    factory.link_vet(client, vet)

    assert vet.list_items("/notifications") == []
