"""Real Redis, API and worker processes and an SMTP server, on loopback ports of their own."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import suppress

from aiosmtpd.controller import Controller
from pydantic import SecretStr

from tests.support.database import SERVER_DIRECTORY
from tests.support.mailbox import LOOPBACK_ADDRESS, Mailbox, reserve_port
from tests.support.polling import wait_until


def find_free_port():
    with reserve_port() as port:
        return port


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def build_environment(settings, **overrides):
    """Return the environment in which a child process reads `settings` with `overrides`."""
    values = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in (dict(settings) | overrides).items()
        if value is not None
    }
    return os.environ | values


class Process:
    """Runs while its context is open, and can be stopped and started again within it."""

    stop_signal = signal.SIGKILL

    def __init__(
        self, command, *, port=None, environment=None, directory=SERVER_DIRECTORY, **options
    ):
        """`options` are passed to subprocess.Popen."""
        self.command = command
        self.port = port
        self.environment = environment
        self.directory = directory
        self.options = options
        self.child = None

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.stop()

    def start(self):
        self.child = subprocess.Popen(
            self.command, cwd=self.directory, env=self.environment, process_group=0, **self.options
        )
        if self.port:
            try:
                wait_until(self.is_listening, f"{self.command} listens on port {self.port}")
            except BaseException:
                self.stop()
                raise

    def is_listening(self):
        assert self.child.poll() is None, f"{self.command} exited with {self.child.returncode}"
        return is_port_open(self.port)

    def stop(self):
        """Kill the process and its children, as a crash would."""
        if self.child:
            with suppress(ProcessLookupError):
                os.killpg(self.child.pid, self.stop_signal)
            self.child.wait()
            self.child = None

    def suspend(self):
        """Leave the port open, and answer nothing."""
        self.child.send_signal(signal.SIGSTOP)

    def resume(self):
        self.child.send_signal(signal.SIGCONT)


class SmtpServer:
    """Keeps its port and its mailbox when it is stopped and started again."""

    def __init__(self):
        self.mailbox = Mailbox(find_free_port())
        self.controller = None

    def start(self):
        self.controller = Controller(
            self.mailbox, LOOPBACK_ADDRESS, self.mailbox.port, server_hostname="localhost"
        )
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
            self.controller = None


def create_redis_process(data_directory):
    port = find_free_port()
    command = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]
    return Process([*command, "--loglevel", "warning"], port=port, directory=data_directory)


def create_api_process(environment, **options):
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "--factory", "zebulab.main:create_app"]
    address = ["--host", LOOPBACK_ADDRESS, "--port", str(port)]
    return Process([*command, *address], port=port, environment=environment, **options)


def create_worker_process(environment, **options):
    command = [sys.executable, "-m", "celery", "--app", "zebulab.worker", "worker", "--beat"]
    return Process([*command, "--concurrency", "2"], environment=environment, **options)
