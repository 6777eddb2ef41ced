"""Creates and drops development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager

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
