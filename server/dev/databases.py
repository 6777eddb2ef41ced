"""Creates and drops development and test databases."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, NullPool, create_engine, text

from ripely.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url


@contextmanager
def connect_to_server(database_url: str) -> Iterator[tuple[Connection, str]]:
    """Yield a connection to the maintenance database, and the name in `database_url`."""
    url = parse_database_url(database_url)
    if not url.database:
        raise ValueError("DATABASE_URL must name a database.")
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    with engine.connect() as connection:
        yield connection, url.database


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    with connect_to_server(database_url) as (connection, name):
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as (connection, name):
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new database on the server of DATABASE_URL, and drop it afterwards."""
    server_url = parse_database_url(os.environ.get("DATABASE_URL", "postgresql://localhost"))
    url = server_url.set(database=f"ripely_test_{uuid4().hex}").render_as_string(
        hide_password=False
    )
    create_database(url)
    try:
        yield url
    finally:
        drop_database(url)
