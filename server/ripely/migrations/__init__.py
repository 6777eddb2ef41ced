"""Alembic migrations."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def create_alembic_config(engine: Engine) -> Config:
    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", "ripely:migrations")
    return config


def migrate_database(engine: Engine, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(engine), revision)
