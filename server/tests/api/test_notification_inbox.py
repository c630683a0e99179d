import pytest
from sqlalchemy import select

from tests.support.responses import get_values, read_body
from zebulab.models.accounts import User


@pytest.fixture
def order_codes(vet, outbox, clock):
    """The codes of two orders that await approval, oldest first."""
    first_order = vet.create_order()
    clock.advance(minutes=1)
    second_order = vet.create_order()
    outbox.deliver_all()
    return [first_order["code"], second_order["code"]]


def count_unread(user):
    return user.get_json("/notifications/unread-count")["count"]


def test_inbox_lists_the_newest_first(client, order_codes):
    assert get_values(client.list_items("/notifications"), "orderCode") == order_codes[::-1]


@pytest.mark.usefixtures("order_codes")
def test_mark_read_changes_one_notification(client):
    newest = client.list_items("/notifications")[0]

    read_body(client.post(f"/notifications/{newest['id']}/read"))

    assert get_values(client.list_items("/notifications"), "read") == [True, False]


@pytest.mark.usefixtures("order_codes")
def test_mark_all_read_clears_the_unread_count(client):
    read_body(client.post("/notifications/read-all"))

    assert count_unread(client) == 0


@pytest.mark.usefixtures("order_codes")
def test_mark_all_read_leaves_other_users_unread(client, vet):
    read_body(vet.post("/notifications/read-all"))

    assert count_unread(client) == 2


def test_push_token_is_stored(client, database):
    read_body(client.put("/me/push-token", {"pushToken": "device-token"}))

    assert database.fetch_value(select(User.push_token)) == "device-token"
