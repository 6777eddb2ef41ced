"""Device tokens, which prove that a phone was once signed in to an unverified account.

A token grants nothing alone: a password reset takes it together with the mailed code.
"""

import hmac
from collections.abc import Iterable

from ripely.accounts.codes import compute_digest
from ripely.accounts.models import User
from ripely.core.settings import Settings


def issue_device_token(settings: Settings, user: User) -> str:
    return compute_digest(settings, user, "device")


def contains_device_token(settings: Settings, user: User, tokens: Iterable[str]) -> bool:
    expected_token = issue_device_token(settings, user)
    return any(hmac.compare_digest(token, expected_token) for token in tokens)
