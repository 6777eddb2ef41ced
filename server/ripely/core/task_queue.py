"""The Celery configuration that the API and the worker share."""

from typing import Protocol

from celery import Celery

from ripely.core.settings import Settings

DEFAULT_QUEUE = "default"
# Slow jobs have their own queue, so that a backlog of scans does not delay mail.
AI_QUEUE = "ai"
BROKER_TIMEOUT_SECONDS = 2


class TaskQueue(Protocol):
    def enqueue(self, name: str, *arguments: str) -> None: ...


def create_celery(settings: Settings) -> Celery:
    celery = Celery("ripely", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_acks_late=True,
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        task_queues={DEFAULT_QUEUE: {}, AI_QUEUE: {"routing_key": AI_QUEUE}},
        task_routes={"scans.*": {"queue": AI_QUEUE}, "recipes.*": {"queue": AI_QUEUE}},
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
        worker_redirect_stdouts=False,
    )
    return celery


class CeleryTaskQueue:
    """Sends tasks by name, so the API never imports the code that runs them."""

    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        # A request must fail fast when the broker is down.
        self._celery.conf.task_publish_retry = False
        self._celery.conf.broker_transport_options.update(
            max_retries=0, socket_timeout=BROKER_TIMEOUT_SECONDS
        )

    def enqueue(self, name: str, *arguments: str) -> None:
        # argsrepr keeps the arguments out of the worker's log.
        self._celery.send_task(name, args=arguments, argsrepr="(...)")
