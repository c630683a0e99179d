from contextlib import contextmanager

from zebulab.models.base import Base


@contextmanager
def take_snapshot(database):
    """Copy every table, and yield a function that restores the copies in one round trip."""
    tables = Base.metadata.sorted_tables
    statements = [f'DELETE FROM "{table.name}"' for table in reversed(tables)]
    with database.engine.connect() as connection:
        for table in tables:
            names = ", ".join(f'"{column.name}"' for column in table.columns if not column.computed)
            copy_name = f"snapshot_{table.name}"
            connection.exec_driver_sql(f'CREATE TEMP TABLE {copy_name} AS TABLE "{table.name}"')
            statements.append(
                f'INSERT INTO "{table.name}" ({names}) OVERRIDING SYSTEM VALUE'
                f" SELECT {names} FROM {copy_name}"
            )
        connection.commit()

        def restore_snapshot():
            with connection.begin():
                connection.exec_driver_sql(f"DO $$ BEGIN {'; '.join(statements)}; END $$")

        yield restore_snapshot
        # Closing the connection drops its temporary tables.
        connection.invalidate()
