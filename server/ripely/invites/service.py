import re
import secrets
import unicodedata
from uuid import UUID

from sqlmodel import Session, select

from ripely.accounts.models import User
from ripely.core.errors import ApiError, ErrorCode
from ripely.core.mail import enqueue_mail
from ripely.core.rate_limits import DAY, HOUR, RateLimit, RateLimiter
from ripely.families.models import Family
from ripely.sync.models import Container

# A-Z and 2-9 without I, L and O, which look like 1 and 0.
CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 6

JOIN_USER_LIMIT = RateLimit("joins_per_user", 10, HOUR)
JOIN_ADDRESS_LIMIT = RateLimit("joins_per_address", 30, HOUR)
MAIL_SENDER_LIMIT = RateLimit("invite_mails_per_user", 20, DAY)
MAIL_RECIPIENT_LIMIT = RateLimit("invite_mails_per_recipient", 5, DAY)


def generate_code(session: Session, table: type[Container | Family]) -> str:
    """Return a random code that no row of `table` has."""
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
        if session.exec(select(table.id).where(table.invite_code == code)).first() is None:
            return code


def normalize_code(text: str) -> str:
    return re.sub("[^A-Z0-9]", "", unicodedata.normalize("NFKC", text).upper())


def create_code_not_found_error() -> ApiError:
    return ApiError(ErrorCode.CODE_NOT_FOUND, "code matches no invite.", fields=["code"])


def limit_join_attempts(rate_limiter: RateLimiter, *, user_id: UUID, address: str) -> None:
    rate_limiter.enforce(JOIN_USER_LIMIT, user_id)
    rate_limiter.enforce(JOIN_ADDRESS_LIMIT, address)


def send_invite_mail(
    session: Session,
    rate_limiter: RateLimiter,
    *,
    sender: User,
    recipient: str,
    template_name: str,
    code: str,
) -> None:
    rate_limiter.enforce(MAIL_SENDER_LIMIT, sender.id)
    rate_limiter.enforce(MAIL_RECIPIENT_LIMIT, recipient)
    enqueue_mail(
        session,
        recipient=recipient,
        template_name=template_name,
        language=sender.language,
        sender_name=sender.display_name,
        code=code,
    )
