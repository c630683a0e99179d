"""Requests go to one API instance and sockets to a second, so every event crosses Redis."""

from contextlib import ExitStack

import pytest

from tests.support.api_clients import ApiClient
from tests.support.api_server import run_api_server
from tests.support.responses import get_values, read_body
from tests.support.sockets import open_authenticated_socket, open_socket
from zebulab.api import live_events
from zebulab.domain.enums import Role
from zebulab.models.accounts import User
from zebulab.schemas.live_events import LiveEventType
from zebulab.services.sessions import start_session
from zebulab.services.side_effects import queue_public_event


@pytest.fixture(scope="module")
def port(shared_http):
    with run_api_server(shared_http) as port:
        yield port


@pytest.fixture
def drain_events(outbox):
    """Return a socket's events so far. A public event marks their end, as Redis keeps order."""

    async def queue_marker(session):
        await session.connection()
        queue_public_event(session, LiveEventType.NEWS_CHANGED)

    def receive_until_marker(socket):
        outbox.run_service(queue_marker)
        return socket.receive_until("news_changed")

    return receive_until_marker


@pytest.fixture
def connect_user(port, drain_events):
    with ExitStack() as stack:

        def open_drained_socket(user):
            socket = stack.enter_context(open_authenticated_socket(port, user))
            drain_events(socket)
            return socket

        yield open_drained_socket


@pytest.mark.parametrize("message", ['{"token": "not-a-token"}', "{}", "not JSON", b"binary"])
def test_invalid_first_message_closes_with_4401(port, message):
    with open_socket(port) as socket:
        socket.connection.send(message)

        assert socket.receive_close_code() == 4401


def test_idle_socket_receives_repeated_heartbeats(port, client, monkeypatch):
    monkeypatch.setattr(live_events, "HEARTBEAT_INTERVAL_SECONDS", 0.05)

    with open_authenticated_socket(port, client) as socket:
        socket.receive_until("heartbeat")

        assert socket.receive_event()["type"] == "heartbeat"


def test_missing_first_message_closes_with_4408(port, monkeypatch):
    monkeypatch.setattr(live_events, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with open_socket(port) as socket:
        assert socket.receive_close_code() == 4408


def test_revoked_token_closes_with_4401(port, client):
    read_body(client.post("/auth/signout"))

    with open_socket(port) as socket:
        socket.send_token(client.token)

        assert socket.receive_close_code() == 4401


def test_sign_out_closes_the_socket(client, connect_user):
    socket = connect_user(client)

    read_body(client.post("/auth/signout"))

    assert socket.receive_close_code() == 4401


def test_sign_out_keeps_the_socket_of_another_session(client, factory, connect_user, drain_events):
    async def start_second_session(session):
        user = await session.get_one(User, client.user["id"])
        return await start_session(session, settings=client.http.app.state.settings, user=user)

    second_session = factory.run_service(start_second_session).model_dump(mode="json")
    socket = connect_user(ApiClient(client.http, second_session))

    read_body(client.post("/auth/signout"))

    assert drain_events(socket) == []


def test_session_expiry_closes_the_socket(client, connect_user, clock, settings, monkeypatch):
    monkeypatch.setattr(live_events, "SESSION_CHECK_INTERVAL_SECONDS", 0.05)
    socket = connect_user(client)

    clock.advance(days=settings.session_lifetime_days)

    assert socket.receive_close_code() == 4401


@pytest.mark.parametrize("role", ["client", "vet", "lab"])
def test_receipt_reaches_a_user_who_sees_the_order(
    request, orders, lab, connect_user, drain_events, role
):
    order = orders.create_pending()
    socket = connect_user(request.getfixturevalue(role))

    read_body(lab.receive_samples(order))

    [event] = drain_events(socket)
    assert (event["type"], event["orderId"]) == ("order_changed", order["id"])


def test_order_events_do_not_reach_another_client(
    other_client, orders, outbox, connect_user, drain_events
):
    socket = connect_user(other_client)

    orders.create_delivered()
    outbox.deliver_all()

    assert drain_events(socket) == []


def test_unlinked_vet_receives_only_the_link_change(
    client, vet, orders, connect_user, drain_events
):
    socket = connect_user(vet)

    read_body(client.revoke_link(vet.link))
    orders.create_delivered()

    assert get_values(drain_events(socket), "type") == ["links_changed"]


def test_events_carry_only_a_type_and_ids(client, orders, outbox, connect_user, drain_events):
    socket = connect_user(client)

    orders.create_delivered()
    outbox.deliver_all()

    field_names = {name for event in drain_events(socket) for name in event}
    assert field_names == {"type", "orderId", "reportId", "notificationId"}


@pytest.mark.parametrize(("role", "expected_count"), [("client", 1), ("vet", 0), ("lab", 0)])
def test_notification_event_reaches_only_its_recipient(
    request, vet, outbox, connect_user, drain_events, role, expected_count
):
    vet.create_order()
    socket = connect_user(request.getfixturevalue(role))

    outbox.deliver_all()

    assert get_values(drain_events(socket), "type") == ["notification_created"] * expected_count


def test_deactivation_closes_the_socket(lab, factory, connect_user):
    colleague = factory.create_user(Role.LAB, "Ana Ruiz")
    socket = connect_user(colleague)

    read_body(lab.post(f"/lab/staff/{colleague.user['id']}/deactivate"))

    assert socket.receive_close_code() == 4401


def test_account_deletion_closes_the_socket(client, connect_user):
    socket = connect_user(client)

    read_body(client.delete("/me"))

    assert socket.receive_close_code() == 4401
