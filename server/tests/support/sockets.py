"""A WebSocket client for /events."""

import json
from contextlib import contextmanager

import pytest
from websockets import ConnectionClosed
from websockets.sync.client import connect

from tests.support.mailbox import LOOPBACK_ADDRESS
from tests.support.polling import TIMEOUT_SECONDS


class EventSocket:
    def __init__(self, connection):
        self.connection = connection

    def send_token(self, token):
        self.connection.send(json.dumps({"token": token}))

    def receive_event(self):
        return json.loads(self.connection.recv(TIMEOUT_SECONDS))

    def receive_until(self, event_type):
        """Return the events that precede the next one of `event_type`."""
        events = []
        while (event := self.receive_event())["type"] != event_type:
            events.append(event)
        return events

    def receive_close_code(self):
        with pytest.raises(ConnectionClosed) as error:
            self.receive_event()
        return error.value.rcvd.code


@contextmanager
def open_socket(port):
    url = f"ws://{LOOPBACK_ADDRESS}:{port}/events"
    with connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS) as connection:
        yield EventSocket(connection)


@contextmanager
def open_authenticated_socket(port, user):
    with open_socket(port) as socket:
        socket.send_token(user.token)
        socket.receive_until("ready")
        yield socket
