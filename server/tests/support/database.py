"""Temporary PostgreSQL databases on the server that DATABASE_URL names."""

import asyncio
import os
from contextlib import contextmanager
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

from alembic.config import Config
from sqlalchemy import NullPool, create_engine, delete, insert, make_url, select, text

from tests.support.data import CATALOGUE
from zebulab.database import build_database_url, open_standalone_session
from zebulab.models.base import Base
from zebulab.services.catalogue import save_analysis
from zebulab.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parents[2]
ADMIN_URL = os.environ.get("DATABASE_URL", "postgresql://localhost:5432/postgres")


def create_sync_engine(database_url, **options):
    return create_engine(build_database_url(DatabaseSettings(database_url=database_url)), **options)


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database, and drop it on exit."""
    name = f"zebulab_test_{uuid4().hex}"
    engine = create_sync_engine(ADMIN_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        try:
            # Commits keep their visibility and locking, but do not wait for the disk.
            connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
            yield make_url(ADMIN_URL).set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def run_alembic(database_url, command, *arguments):
    with patch.dict(os.environ, DATABASE_URL=database_url):
        command(Config(toml_file=SERVER_DIRECTORY / "pyproject.toml"), *arguments)


def seed_catalogue(database_url):
    async def save_analyses():
        async with open_standalone_session(DatabaseSettings(database_url=database_url)) as session:
            for definition in CATALOGUE.values():
                await save_analysis(session, definition=definition)
            await session.commit()

    asyncio.run(save_analyses())


class Database:
    """Direct SQL access, for state that no route creates or returns."""

    def __init__(self, database_url):
        self.engine = create_sync_engine(database_url)
        self.initial_rows = {
            table: [row._asdict() for row in self.fetch_rows(select(table))]
            for table in Base.metadata.sorted_tables
        }

    def execute(self, statement):
        with self.engine.begin() as connection:
            connection.execute(statement)

    def fetch_rows(self, statement):
        with self.engine.connect() as connection:
            return connection.execute(statement).all()

    def fetch_value(self, statement):
        [(value,)] = self.fetch_rows(statement)
        return value

    def reset(self):
        """Restore `initial_rows`. On small tables DELETE is much faster than TRUNCATE."""
        with self.engine.begin() as connection:
            for table in reversed(self.initial_rows):
                connection.execute(delete(table))
            for table, rows in self.initial_rows.items():
                if rows:
                    connection.execute(insert(table), rows)
