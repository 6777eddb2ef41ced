"""Device tokens, which prove that a phone was once signed in to an unverified account.

A token grants nothing alone: a password reset takes it together with the mailed code.
"""

import hmac

from ripely.accounts.codes import compute_digest
from ripely.accounts.models import User
from ripely.core.settings import Settings


def issue_device_token(settings: Settings, user: User) -> str:
    return compute_digest(settings, user, "device")


def is_device_token_valid(settings: Settings, user: User, token: str | None) -> bool:
    return token is not None and hmac.compare_digest(token, issue_device_token(settings, user))
