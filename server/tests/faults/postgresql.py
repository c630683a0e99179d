"""A PostgreSQL cluster in a temporary directory, on a loopback port of its own."""

import os
import shutil
import signal
import subprocess
from contextlib import contextmanager
from glob import glob
from tempfile import TemporaryDirectory

from tests.faults.processes import Process, find_free_port
from tests.support.mailbox import LOOPBACK_ADDRESS

# initdb and postgres refuse to run as root.
USER_NAME = "nobody" if os.geteuid() == 0 else None


def find_program(name):
    """Debian keeps the server's programs off PATH."""
    directories = sorted(glob("/usr/lib/postgresql/*/bin"), reverse=True)
    path = shutil.which(name, path=os.pathsep.join([*directories, os.environ["PATH"]]))
    assert path, f"PostgreSQL's {name} is not on PATH"
    return path


def run_program(name, *arguments, **options):
    subprocess.run([find_program(name), *arguments], check=True, **options)


class PostgresqlProcess(Process):
    # An immediate shutdown: there is no checkpoint, and the next start runs crash recovery.
    stop_signal = signal.SIGQUIT

    def __init__(self, data_directory):
        port = find_free_port()
        command = [find_program("postgres"), "-D", data_directory, "-c", "fsync=off"]
        address = ["-h", LOOPBACK_ADDRESS, "-p", str(port), "-k", ""]
        super().__init__([*command, *address], port=port, directory=data_directory, user=USER_NAME)

    def build_url(self, database_name):
        return f"postgresql://postgres@{LOOPBACK_ADDRESS}:{self.port}/{database_name}"

    def is_listening(self):
        """The port opens before recovery ends."""
        command = [find_program("pg_isready"), "--quiet", "--dbname", self.build_url("postgres")]
        return super().is_listening() and subprocess.run(command).returncode == 0

    def create_database(self, name):
        run_program("createdb", "--maintenance-db", self.build_url("postgres"), name)
        return self.build_url(name)


@contextmanager
def run_postgresql():
    # pytest's temporary directories are closed to other users.
    with TemporaryDirectory() as data_directory:
        if USER_NAME:
            shutil.chown(data_directory, USER_NAME)
        options = ["--username=postgres", "--auth=trust", "--locale=C.UTF-8", "--no-sync"]
        run_program("initdb", *options, data_directory, cwd=data_directory, user=USER_NAME)
        with PostgresqlProcess(data_directory) as process:
            yield process
