"""Log output. In production it is one JSON object per line, with no personal data."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Return the type and stack. The message is left out, as it can quote a user's data."""
    exception_type, _, stack = exc_info
    return "".join([*traceback.format_tb(stack), exception_type.__qualname__])


def redact_task_failure(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """Replace Celery's message about a failed task, which quotes the exception."""
    task = event.pop("positional_args")
    if event["_record"].name == "celery.app.trace" and isinstance(task, dict):
        event.update(event="task_failed", task=task.get("name"), task_id=task.get("id"))
    return event


def configure_logging(*, is_development: bool = False) -> None:
    level = logging.WARNING if is_development else logging.INFO
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    if is_development:
        processors += [
            structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
        ]
    else:
        processors += [
            structlog.processors.ExceptionRenderer(format_exception_without_message),
            structlog.processors.JSONRenderer(),
        ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )

    # Libraries log client addresses and URLs below WARNING.
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[] if is_development else [redact_task_failure],
            pass_foreign_args=not is_development,
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
