"""The composition root of the Celery worker and its scheduler."""

from celery import Celery

from ripely import tables
from ripely.accounts import tasks as account_tasks
from ripely.core import mail
from ripely.core.resources import Resources
from ripely.core.task_queue import create_celery
from ripely.core.tasks import TaskDefinition
from ripely.families import tasks as family_tasks
from ripely.recipes import tasks as recipe_tasks
from ripely.scans import tasks as scan_tasks

TASKS = [
    *mail.TASKS,
    *account_tasks.TASKS,
    *family_tasks.TASKS,
    *scan_tasks.TASKS,
    *recipe_tasks.TASKS,
]
# After the timeout raises an exception in a task, it has this long before its process is killed.
KILL_DELAY_SECONDS = 15


def register_task(celery: Celery, resources: Resources, task: TaskDefinition) -> None:
    @celery.task(
        name=task.name,
        shared=False,
        soft_time_limit=task.timeout_seconds,
        time_limit=task.timeout_seconds + KILL_DELAY_SECONDS,
        autoretry_for=(Exception,) if task.retry_count else (),
        max_retries=task.retry_count,
        retry_backoff=5,
    )
    def run_task(*arguments: str) -> None:
        task.function(resources, *arguments)

    if task.interval_seconds is not None:
        # A run that is still queued when the next one is due expires.
        celery.add_periodic_task(
            task.interval_seconds, run_task.s(), name=task.name, expires=task.interval_seconds
        )


def create_worker(resources: Resources) -> Celery:
    tables.load_metadata()
    celery = create_celery(resources.settings)
    for task in TASKS:
        register_task(celery, resources, task)
    return celery
