"""Alembic migrations."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def migrate_database(engine: Engine, revision: str = "head") -> None:
    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", "ripely:migrations")
    command.upgrade(config, revision)
