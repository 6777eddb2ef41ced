"""Fixtures on real PostgreSQL and Redis. Each run has its own database and Redis key prefix."""

from dataclasses import replace
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from dev.databases import create_temporary_database
from dev.settings import create_dev_settings
from dev.stand_ins.identity import FakeIdentityProvider
from dev.stand_ins.purchases import FakePurchaseVerifier
from dev.stand_ins.s3 import run_s3_server
from ripely.accounts.identity_tokens import IdentityKeys
from ripely.accounts.passwords import password_context
from ripely.core.database import create_database_engine
from ripely.core.resources import create_resources, create_session
from ripely.core.settings import DatabaseSettings
from ripely.main import create_app
from ripely.migrations import migrate_database
from ripely.tables import load_metadata
from tests.factories import Factory
from tests.support import RecordingTaskQueue

password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        engine = create_database_engine(DatabaseSettings(database_url=url))
        migrate_database(engine)
        engine.dispose()
        yield url


@pytest.fixture(scope="session")
def s3_port():
    with run_s3_server(port=0) as port:
        yield port


@pytest.fixture(scope="session")
def shared_resources(database_url, s3_port):
    resources = create_resources(create_dev_settings(database_url=database_url, s3_port=s3_port))
    resources.storage.client.create_bucket(Bucket=resources.storage.bucket)
    return resources


@pytest.fixture
def settings(shared_resources):
    """Production rate limits, under a new Redis key prefix."""
    return shared_resources.settings.model_copy(
        update={
            "redis_key_prefix": f"ripely_test_{uuid4().hex}",
            "rate_limit_multiplier": 1,
            "model_server_url": None,
        }
    )


@pytest.fixture
def task_queue():
    return RecordingTaskQueue()


@pytest.fixture
def resources(settings, shared_resources, task_queue):
    resources = replace(
        create_resources(settings), storage=shared_resources.storage, task_queue=task_queue
    )
    yield resources
    resources.engine.dispose()
    with resources.engine.begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            connection.execute(table.delete())
    resources.engine.dispose()
    for key in shared_resources.redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
        shared_resources.redis.delete(key)


@pytest.fixture
def session(resources):
    with create_session(resources) as session:
        yield session


@pytest.fixture(scope="session")
def identity_provider():
    return FakeIdentityProvider()


@pytest.fixture(scope="session")
def shared_app(shared_resources, identity_provider):
    return create_app(
        shared_resources,
        purchase_verifier=FakePurchaseVerifier(),
        identity_keys=IdentityKeys(apple=identity_provider, google=identity_provider),
    )


@pytest.fixture
def app(shared_app, resources):
    shared_app.state.resources = resources
    shared_app.state.purchase_verifier = FakePurchaseVerifier()
    return shared_app


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def factory(resources):
    return Factory(resources)


@pytest.fixture
def user(factory):
    return factory.create_user()


@pytest.fixture
def run_tasks(resources, task_queue):
    """Return a function that runs the enqueued tasks in this process, as the worker would."""
    return lambda: task_queue.run_tasks(resources)


@pytest.fixture
def statements(resources):
    """The SQL statements executed so far."""
    executed = []

    @event.listens_for(resources.engine, "before_cursor_execute")
    def record_statement(connection, cursor, statement, *arguments):
        executed.append(statement)

    return executed
