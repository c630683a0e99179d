from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, inspect

from tests.support.database import create_sync_engine, create_temporary_database, run_alembic
from zebulab.models.base import Base


def test_upgrade_to_head_matches_the_models(database):
    with database.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_to_base_removes_every_table():
    with create_temporary_database() as url:
        run_alembic(url, command.upgrade, "head")

        run_alembic(url, command.downgrade, "base")

        engine = create_sync_engine(url, poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
