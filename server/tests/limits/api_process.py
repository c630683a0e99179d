"""Connects to an API process that the test started, and reads its memory use. Linux only."""

import re
import select
import socket
from http.client import HTTPResponse
from pathlib import Path

import httpx2

from tests.support.mailbox import LOOPBACK_ADDRESS

PROXY_ADDRESS = "127.0.0.2"
IP_REQUEST_LIMIT = 3
TIMEOUT_SECONDS = 30
MEGABYTE = 1024 * 1024


def connect_to_process(process, *, source_address=LOOPBACK_ADDRESS):
    return httpx2.Client(
        base_url=f"http://{LOOPBACK_ADDRESS}:{process.port}",
        transport=httpx2.HTTPTransport(local_address=source_address),
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )


def list_descendant_pids(pid):
    paths = Path(f"/proc/{pid}/task").glob("*/children")
    child_pids = [child_pid for path in paths for child_pid in path.read_text().split()]
    return child_pids + [item for child in child_pids for item in list_descendant_pids(child)]


def read_peak_megabytes(pid):
    status = Path(f"/proc/{pid}/status").read_text()
    return int(re.search(r"VmHWM:\s+(\d+) kB", status)[1]) / 1024


def post_unfinished_body(process, path, headers, chunks=()):
    """Return the status of a request whose body never ends, which only an early refusal has."""
    head = "".join(f"{name}: {value}\r\n" for name, value in headers.items())
    with socket.create_connection((LOOPBACK_ADDRESS, process.port), TIMEOUT_SECONDS) as connection:
        connection.sendall(f"POST {path} HTTP/1.1\r\nHost: localhost\r\n{head}\r\n".encode())
        for chunk in chunks:
            if select.select([connection], [], [], 0)[0]:
                break
            connection.sendall(b"%x\r\n%b\r\n" % (len(chunk), chunk))
        with HTTPResponse(connection) as response:
            response.begin()
            return response.status
