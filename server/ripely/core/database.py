from sqlalchemy import URL, Engine, create_engine, make_url
from sqlmodel import Session, func, select

from ripely.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_use_lifo=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def lock_key(session: Session, key: str) -> None:
    """Serialize the transactions that may insert a row for `key`, which has no row to lock yet."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext(key))))
