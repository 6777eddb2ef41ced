import email.policy
from collections.abc import Iterator
from contextlib import contextmanager
from email.utils import parseaddr
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from pydantic import BaseModel

from dev.settings import LOOPBACK_ADDRESS


class ReceivedMail(BaseModel):
    to: str
    subject: str
    body: str


@contextmanager
def run_smtp_server(port: int, mail_directory: Path) -> Iterator[None]:
    """Accept all mail into the Maildir `mail_directory`."""
    controller = Controller(Mailbox(mail_directory), hostname=LOOPBACK_ADDRESS, port=port)
    controller.start()
    try:
        yield
    finally:
        controller.stop()


def read_mail(path: Path) -> ReceivedMail:
    message = email.message_from_bytes(path.read_bytes(), policy=email.policy.default)
    text_parts = [part for part in message.walk() if part.get_content_type() == "text/plain"]
    return ReceivedMail(
        to=parseaddr(message["To"])[1], subject=message["Subject"], body=text_parts[0].get_content()
    )


def list_mail(mail_directory: Path) -> list[ReceivedMail]:
    """Return the received mail, newest first."""
    paths = sorted(mail_directory.glob("new/*"), key=lambda path: -path.stat().st_mtime_ns)
    return [read_mail(path) for path in paths]
