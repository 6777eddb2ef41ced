"""Plain-text mail, rendered from templates and sent by the worker."""

import asyncio

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlmodel import Session

from ripely.core.resources import Resources
from ripely.core.tasks import TaskDefinition, enqueue_task_before_commit

SEND_MAIL_TASK = "mail.send"
SMTP_TIMEOUT_SECONDS = 20

templates = Environment(
    loader=PackageLoader("ripely.core", "mail_templates"), undefined=StrictUndefined
)


def enqueue_mail(
    session: Session, *, recipient: str, template_name: str, language: str, **values: object
) -> None:
    """Enqueue mail, or fail the transaction. The first line of a template is the subject."""
    # A line break in a user's text must not start a header or a paragraph.
    single_line_values = {name: " ".join(str(value).split()) for name, value in values.items()}
    text = templates.get_template(f"{language}/{template_name}.txt").render(single_line_values)
    subject, body = text.split("\n\n", maxsplit=1)
    enqueue_task_before_commit(session, SEND_MAIL_TASK, recipient, subject, body)


def send_mail(resources: Resources, recipient: str, subject: str, body: str) -> None:
    settings = resources.settings
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Ripely",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema.model_validate(
        {"recipients": [recipient], "subject": subject, "body": body, "subtype": MessageType.plain}
    )
    asyncio.run(FastMail(config).send_message(message))


TASKS = [TaskDefinition(SEND_MAIL_TASK, send_mail, retry_count=6)]
