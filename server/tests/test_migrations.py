import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from ripely.core.database import create_database_engine
from ripely.core.resources import create_resources
from ripely.core.settings import DatabaseSettings
from ripely.migrations import create_alembic_config, migrate_database
from ripely.tables import load_metadata
from tests.factories import Factory


@pytest.fixture
def engine(empty_database_url):
    engine = create_database_engine(DatabaseSettings(database_url=empty_database_url))
    yield engine
    engine.dispose()


def test_migrations_match_the_models(engine):
    migrate_database(engine)

    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), load_metadata()) == []


def test_downgrade_removes_every_table(engine):
    migrate_database(engine)

    command.downgrade(create_alembic_config(engine), "base")

    assert inspect(engine).get_table_names() == ["alembic_version"]


def test_upgrade_keeps_the_rows_of_a_populated_database(engine, empty_database_url, settings):
    migrate_database(engine, "0001")
    factory = Factory(
        create_resources(settings.model_copy(update={"database_url": empty_database_url}))
    )
    factory.create_pantry_item(factory.create_family().owner, name="Rice")
    factory.resources.engine.dispose()

    migrate_database(engine)

    with engine.connect() as connection:
        assert connection.scalars(text("SELECT name FROM pantry_items")).all() == ["Rice"]
