from functools import partial
from uuid import UUID

import pytest

from tests.support.code_sign_in import verify_email
from tests.support.interleaving import interleave_request
from tests.support.responses import get_values, read_body, read_error
from zebulab.domain.enums import Role
from zebulab.services.account_deletion import delete_account
from zebulab.services.lab.staff import deactivate_member

LAST_ACCOUNT = (409, "last_lab_account")
NEW_MEMBER = {"email": " Ben@Example.com ", "displayName": "Ben Cole"}


@pytest.fixture
def colleague(factory):
    return factory.create_user(Role.LAB, "Ana Ruiz")


def deactivate_user(caller, member):
    return caller.post(f"/lab/staff/{member.user['id']}/deactivate")


def reactivate_user(caller, member):
    return caller.post(f"/lab/staff/{member.user['id']}/reactivate")


def test_list_has_only_lab_accounts_by_name(lab, colleague, client):
    members = lab.list_items("/lab/staff", limit=1)

    assert get_values(members, "id") == [colleague.user["id"], lab.user["id"]]


def test_added_member_signs_in_with_the_lab_role(lab, http, mailbox):
    read_body(lab.post("/lab/staff", NEW_MEMBER))

    result = read_body(verify_email(http, mailbox, "ben@example.com"))

    assert result["session"]["user"]["role"] == "lab"


def test_add_address_of_a_customer_is_refused(lab, client):
    response = lab.post("/lab/staff", NEW_MEMBER | {"email": client.user["email"]})

    assert read_error(response) == (409, "account_exists")


def test_deactivated_member_cannot_sign_in(lab, colleague, http, mailbox):
    read_body(deactivate_user(lab, colleague))

    response = verify_email(http, mailbox, colleague.user["email"])

    assert read_error(response) == (403, "account_deactivated")


def test_reactivated_member_can_sign_in(lab, colleague, http, mailbox):
    read_body(deactivate_user(lab, colleague))
    read_body(reactivate_user(lab, colleague))

    assert read_body(verify_email(http, mailbox, colleague.user["email"]))["session"]


def test_reactivation_restores_no_session(lab, colleague):
    read_body(deactivate_user(lab, colleague))
    read_body(reactivate_user(lab, colleague))

    assert colleague.get("/me").status_code == 401


def test_deactivate_customer_is_404(lab, client):
    assert deactivate_user(lab, client).status_code == 404


def test_reactivate_deleted_member_is_404(lab, colleague):
    read_body(colleague.delete("/me"))

    assert reactivate_user(lab, colleague).status_code == 404


def test_deactivate_last_active_member_is_refused(lab, colleague):
    read_body(deactivate_user(lab, colleague))

    assert read_error(deactivate_user(lab, lab)) == LAST_ACCOUNT


def test_delete_last_active_member_is_refused(lab):
    assert read_error(lab.delete("/me")) == LAST_ACCOUNT


def test_mutual_deactivation_keeps_one_member(factory, lab, colleague):
    send_request = partial(deactivate_user, colleague, lab)

    response = interleave_request(
        factory, send_request, deactivate_member, lab, user_id=UUID(colleague.user["id"])
    )

    assert (response.status_code, lab.get("/me").status_code) == (401, 200)


def test_concurrent_deletions_keep_one_member(factory, lab, colleague):
    response = interleave_request(factory, partial(lab.delete, "/me"), delete_account, colleague)

    assert read_error(response) == LAST_ACCOUNT
