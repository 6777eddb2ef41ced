from alembic import context

from ripely.core.database import create_database_engine
from ripely.core.settings import DatabaseSettings
from ripely.tables import load_metadata

engine = context.config.attributes.get("engine") or create_database_engine(DatabaseSettings())

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
