from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import func, insert, select

from tests.support.api_clients import CustomerApi
from tests.support.bodies import build_order
from tests.support.code_sign_in import verify_email
from tests.support.interleaving import interleave_request
from tests.support.responses import get_values, read_body, read_error
from zebulab.models.accounts import Passkey, UserSession
from zebulab.models.base import Base
from zebulab.models.notifications import Notification
from zebulab.models.orders import Order
from zebulab.schemas.order_submission import OrderRequest
from zebulab.services.account_deletion import delete_account
from zebulab.services.lab.receiving import receive_samples
from zebulab.services.order_submission import submit_order


def find_tables_with_text(database, text):
    return [
        table.name
        for table in Base.metadata.sorted_tables
        if text in str(database.fetch_rows(select(table)))
    ]


@pytest.mark.parametrize("role", ["client", "vet"])
def test_deletion_erases_the_address_from_every_table(
    request, role, factory, database, anonymous, client, vet
):
    user = request.getfixturevalue(role)
    read_body(client.revoke_link(vet.link))
    factory.link_vet(client, vet)
    read_body(client.reject_order(vet.create_order()))
    read_body(anonymous.post("/auth/code/request", {"email": user.user["email"]}))

    read_body(user.delete("/me"))

    assert find_tables_with_text(database, user.user["email"]) == []


@pytest.mark.parametrize("model", [UserSession, Passkey, Notification])
def test_deletion_erases_the_rows_of_the_user(model, database, client, orders, outbox):
    user_id = UUID(client.user["id"])
    passkey = {"credential_id": b"id", "public_key": b"key", "sign_count": 0, "name": "Phone"}
    database.execute(insert(Passkey).values(user_id=user_id, **passkey))
    orders.create_delivered()
    outbox.deliver_all()

    read_body(client.delete("/me"))

    assert database.fetch_value(select(func.count()).where(model.user_id == user_id)) == 0


def test_deletion_erases_pending_notifications(client, orders, outbox):
    orders.create_delivered()

    read_body(client.delete("/me"))

    assert outbox.list_due_ids() == []


def test_deletion_erases_the_name(database, client):
    read_body(client.delete("/me"))

    assert find_tables_with_text(database, client.user["displayName"]) == []


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("pending", "cancelled"), ("awaiting_approval", "cancelled"), ("delivered", "delivered")],
)
def test_client_deletion_cancels_only_pending_orders(client, lab, orders, status, expected_status):
    order = orders.create_with_status(status)

    read_body(client.delete("/me"))

    assert lab.get_order(order)["status"] == expected_status


def test_client_deletion_ends_the_access_of_veterinarians(factory, client, vet, orders):
    report_id = orders.create_delivered()["reportId"]
    factory.share_report(report_id, vet)

    read_body(client.delete("/me"))

    assert vet.get(f"/reports/{report_id}").status_code == 404


def test_client_deletion_with_an_order_in_progress_changes_nothing(client, orders):
    orders.create_pending()
    orders.create_in_progress()

    assert read_error(client.delete("/me")) == (409, "order_in_progress")
    assert get_values(client.list_items("/orders"), "status") == ["in_progress", "pending"]


def test_vet_deletion_cancels_only_unapproved_orders(client, vet):
    read_body(client.approve_order(vet.create_order()))
    vet.create_order()

    read_body(vet.delete("/me"))

    assert get_values(client.list_items("/orders"), "status") == ["cancelled", "pending"]


@pytest.mark.parametrize("role", ["client", "vet"])
def test_address_registers_again_with_no_data(request, role, http, mailbox, anonymous, vet, orders):
    user = request.getfixturevalue(role)
    orders.create_delivered()
    read_body(user.delete("/me"))

    token = read_body(verify_email(http, mailbox, user.user["email"]))["registrationToken"]
    registration = {"registrationToken": token, "displayName": "Ana Ruiz", "role": role}
    new_user = CustomerApi(http, read_body(anonymous.post("/auth/register", registration)))

    paths = ["/orders", "/reports", "/vet-links", "/notifications"]
    assert [item for path in paths for item in new_user.list_items(path)] == []


def test_submission_during_deletion_is_refused(factory, client):
    response = interleave_request(factory, client.submit_order, delete_account, client)

    assert response.status_code == 401


def test_vet_submission_during_client_deletion_is_refused(factory, client, vet):
    response = interleave_request(factory, vet.submit_order, delete_account, client)

    assert read_error(response) == (403, "link_not_active")


def test_invitation_during_deletion_is_refused(factory, client):
    send_invitation = partial(client.invite_vet, "vet@example.com")

    assert interleave_request(factory, send_invitation, delete_account, client).status_code == 401


def test_deletion_during_submission_cancels_the_order(factory, database, settings, client):
    arguments = {"settings": settings, "request": OrderRequest(**build_order(client.farm))}
    send_deletion = partial(client.delete, "/me")

    read_body(interleave_request(factory, send_deletion, submit_order, client, **arguments))

    assert database.fetch_value(select(Order.status)) == "cancelled"


def test_receipt_during_deletion_is_refused(factory, client, lab):
    send_receipt = partial(lab.receive_samples, client.create_order())

    assert interleave_request(factory, send_receipt, delete_account, client).status_code == 409


def test_deletion_during_receipt_is_refused(factory, settings, client, lab):
    order = client.create_order()
    arguments = {
        "settings": settings,
        "order_id": UUID(order["id"]),
        "sample_ids": [UUID(order["samples"][0]["id"])],
    }
    send_deletion = partial(client.delete, "/me")

    response = interleave_request(factory, send_deletion, receive_samples, lab, **arguments)

    assert read_error(response) == (409, "order_in_progress")
