"""The connections that one process shares, and the transactions opened on them."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

import structlog
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine, event
from sqlmodel import Session

from ripely.core.database import create_database_engine
from ripely.core.rate_limits import RateLimiter
from ripely.core.settings import Settings
from ripely.core.storage import FileStorage
from ripely.core.task_queue import CeleryTaskQueue, TaskQueue

REDIS_TIMEOUT_SECONDS = 1

logger = structlog.get_logger()


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: Engine
    redis: Redis
    rate_limiter: RateLimiter
    storage: FileStorage
    task_queue: TaskQueue


def create_resources(settings: Settings) -> Resources:
    """Create the clients. Each one connects on first use."""
    redis = Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )
    return Resources(
        settings=settings,
        engine=create_database_engine(settings),
        redis=redis,
        rate_limiter=RateLimiter(settings, redis),
        storage=FileStorage(settings),
        task_queue=CeleryTaskQueue(settings),
    )


def create_session(resources: Resources) -> Session:
    return Session(resources.engine, expire_on_commit=False, info={"resources": resources})


@contextmanager
def open_transaction(resources: Resources) -> Iterator[Session]:
    """Yield a session that commits at the end of the block, or rolls back on an exception."""
    with create_session(resources) as session:
        yield session
        session.commit()


def run_after_commit(session: Session, callback: Callable[[Resources], object]) -> None:
    """Call `callback` once the transaction has committed, and never if it rolls back.

    A failure is logged and not raised, because the data is already saved.
    """
    session.info.setdefault("commit_callbacks", []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_commit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop("commit_callbacks", []):
        try:
            callback(session.info["resources"])
        except Exception:
            logger.exception("commit_callback_failed")


@event.listens_for(Session, "after_rollback")
def _discard_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop("commit_callbacks", None)
