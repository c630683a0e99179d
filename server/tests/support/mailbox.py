"""A real SMTP server on loopback that keeps what it receives."""

import re
import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

LOOPBACK_ADDRESS = "127.0.0.1"


class Mailbox:
    def __init__(self, port):
        self.port = port
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def read_latest_code(self):
        return re.search(r"\b[0-9]{6}\b", self.messages[-1].get_body("plain").get_content())[0]


@contextmanager
def reserve_port():
    """Yield a loopback port that is bound but not listening, so it refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_ADDRESS, 0))
        yield bound_socket.getsockname()[1]


@contextmanager
def run_smtp_server():
    with reserve_port() as port:
        mailbox = Mailbox(port)
    controller = Controller(
        mailbox, LOOPBACK_ADDRESS, port, server_hostname="localhost", enable_SMTPUTF8=False
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
