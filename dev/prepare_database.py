"""Create, migrate and seed the database that DATABASE_URL names."""

import argparse
import hashlib
import os
import subprocess
import sys
from datetime import datetime
from pathlib import Path
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

import psycopg
import redis
from psycopg import sql

ROOT_DIRECTORY = Path(__file__).resolve().parent.parent
SEED_INPUT_PATTERNS = (
    "server/migrations/**/*.py",
    "dev/seed/**/*.py",
    "dev/seed/**/*.json",
    "dev/test-logins.json",
)
TEMPLATE_PREFIX = "zebulab_e2e_template_"
CONNECT_TIMEOUT_SECONDS = 5


def build_database_url(name: str) -> str:
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{name}?{url.query}".removesuffix("?")


def check_redis() -> None:
    try:
        redis.Redis.from_url(
            os.environ["REDIS_URL"],
            socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
            socket_timeout=CONNECT_TIMEOUT_SECONDS,
        ).ping()
    except (redis.RedisError, ValueError):
        sys.exit("Cannot connect to Redis: start it, or set REDIS_URL to a running server.")


def connect_to_postgresql() -> psycopg.Connection:
    try:
        return psycopg.connect(
            build_database_url("postgres"),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.Error:
        sys.exit(
            "Cannot connect to PostgreSQL: start it, or set DATABASE_URL to "
            "postgresql://user:password@host:port/zebulab_dev."
        )


def execute_ddl(connection: psycopg.Connection, statement: str, *names: str) -> None:
    connection.execute(sql.SQL(statement).format(*map(sql.Identifier, names)))


def list_databases(connection: psycopg.Connection) -> list[str]:
    return [name for (name,) in connection.execute("SELECT datname FROM pg_database")]


def migrate_and_seed(name: str) -> None:
    for arguments in (["alembic", "upgrade", "head"], ["seed"]):
        process = subprocess.run(
            [sys.executable, "-m", *arguments],
            cwd=ROOT_DIRECTORY / "server",
            env={**os.environ, "DATABASE_URL": build_database_url(name)},
            check=False,
        )
        if process.returncode != 0:
            sys.exit(f"`python -m {' '.join(arguments)}` failed on database {name}.")


def hash_seed_inputs() -> str:
    paths = sorted(path for pattern in SEED_INPUT_PATTERNS for path in ROOT_DIRECTORY.glob(pattern))
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()[:12]


def prepare_template(connection: psycopg.Connection) -> str:
    """Return the name of a seeded database. It expires daily, as the seed's dates are relative."""
    today = datetime.now(ZoneInfo(os.environ["LAB_TIME_ZONE"]))
    current_prefix = f"{TEMPLATE_PREFIX}{today:%Y%m%d}_"
    template = current_prefix + hash_seed_inputs()
    # Concurrent runs wait here until the first has built the template.
    connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [template])
    databases = list_databases(connection)
    for name in databases:
        if name.startswith(TEMPLATE_PREFIX) and not name.startswith(current_prefix):
            execute_ddl(connection, "DROP DATABASE IF EXISTS {}", name)
    if template not in databases:
        # The final name is assigned last, so an interrupted seed is never reused.
        partial = f"{template}_partial"
        execute_ddl(connection, "DROP DATABASE IF EXISTS {} WITH (FORCE)", partial)
        execute_ddl(connection, "CREATE DATABASE {}", partial)
        migrate_and_seed(partial)
        execute_ddl(connection, "ALTER DATABASE {} RENAME TO {}", partial, template)
    return template


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--recreate", action="store_true", help="replace the database with a freshly seeded copy"
    )
    arguments = parser.parse_args()
    name = urlsplit(os.environ["DATABASE_URL"]).path.removeprefix("/")
    if not name:
        sys.exit("DATABASE_URL names no database: end it with /zebulab_dev.")

    check_redis()
    with connect_to_postgresql() as connection:
        try:
            if arguments.recreate:
                template = prepare_template(connection)
                execute_ddl(connection, "DROP DATABASE IF EXISTS {} WITH (FORCE)", name)
                execute_ddl(connection, "CREATE DATABASE {} TEMPLATE {}", name, template)
            else:
                if name not in list_databases(connection):
                    execute_ddl(connection, "CREATE DATABASE {}", name)
                migrate_and_seed(name)
        except psycopg.errors.InsufficientPrivilege:
            sys.exit(f"Cannot create database {name}: grant CREATEDB to the user of DATABASE_URL.")


if __name__ == "__main__":
    main()
