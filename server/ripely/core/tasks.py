"""Background tasks. A feature lists its tasks in `TASKS`, and `worker.py` registers them."""

from collections.abc import Callable
from dataclasses import dataclass

from sqlmodel import Session

from ripely.core.resources import run_after_commit


@dataclass(frozen=True)
class TaskDefinition:
    """A task that Celery may deliver more than once, so `function` must be idempotent.

    `function` takes `Resources`, then the string arguments of `enqueue_task`.
    """

    name: str
    function: Callable[..., None]
    timeout_seconds: int = 60
    retry_count: int = 0
    interval_seconds: int | None = None


def enqueue_task_before_commit(session: Session, name: str, *arguments: str) -> None:
    """Send the task now. If Redis is unreachable this raises, so the transaction rolls back.

    The task can run before the commit or without one, so it must not read the database.
    """
    session.flush()
    session.info["resources"].task_queue.enqueue(name, *arguments)


def enqueue_task(session: Session, name: str, *arguments: str) -> None:
    """Send the task once the transaction has committed. It is lost if Redis is unreachable."""
    run_after_commit(session, lambda resources: resources.task_queue.enqueue(name, *arguments))
