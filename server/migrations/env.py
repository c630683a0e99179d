from alembic import context
from sqlalchemy import NullPool, create_engine

import zebulab.models  # noqa: F401
from zebulab.database import build_database_url
from zebulab.models.base import Base
from zebulab.settings import DatabaseSettings

engine = create_engine(build_database_url(DatabaseSettings()), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
