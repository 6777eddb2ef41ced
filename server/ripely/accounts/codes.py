"""Single-use codes that prove control of an email address."""

import hmac
import re
import secrets
import unicodedata
from datetime import timedelta

from sqlmodel import Session

from ripely.accounts.locks import lock_user
from ripely.accounts.models import AccountCode, CodePurpose, User
from ripely.core.clock import get_current_time
from ripely.core.errors import ApiError, ErrorCode
from ripely.core.mail import enqueue_mail
from ripely.core.settings import Settings

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 30
MAX_ATTEMPT_COUNT = 5


def compute_digest(settings: Settings, user: User, code: str) -> str:
    """Return a keyed digest, from which a copy of the database does not reveal the code."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{user.id}:{code}".encode(), "sha256").hexdigest()


def create_invalid_code_error() -> ApiError:
    return ApiError(ErrorCode.INVALID_CODE, "code is wrong, used or expired.", fields=["code"])


def send_code(session: Session, settings: Settings, user: User, purpose: CodePurpose) -> None:
    """Mail a new code, which replaces the earlier one."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    lock_user(session, user.id)
    session.merge(
        AccountCode(
            user_id=user.id,
            purpose=purpose,
            code_digest=compute_digest(settings, user, code),
            attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    enqueue_mail(
        session,
        recipient=user.email,
        template_name=purpose,
        language=user.language,
        code=code,
        minutes=CODE_LIFETIME_MINUTES,
    )


def redeem_code(
    session: Session, settings: Settings, user: User, purpose: CodePurpose, typed_code: str
) -> None:
    """Use up the code, or count the attempt and raise invalid_code."""
    lock_user(session, user.id)
    row = session.get(AccountCode, (user.id, purpose))
    if (
        row is None
        or row.attempt_count >= MAX_ATTEMPT_COUNT
        or row.expires_at <= get_current_time()
    ):
        raise create_invalid_code_error()

    code = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", typed_code))
    if not hmac.compare_digest(row.code_digest, compute_digest(settings, user, code)):
        row.attempt_count += 1
        # The error would otherwise roll the attempt back.
        session.commit()
        raise create_invalid_code_error()
    session.delete(row)
