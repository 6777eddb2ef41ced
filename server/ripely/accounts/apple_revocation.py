"""Revokes a deleted account's Sign in with Apple authorization through Apple's REST API.

An authorization code works once, so its exchange and the revocation are retried as separate tasks.
"""

from datetime import timedelta
from http import HTTPStatus
from pathlib import Path

import httpx
import jwt
import structlog
from sqlmodel import Session, select

from ripely.accounts.identity_tokens import APPLE_ISSUER
from ripely.accounts.models import Identity, IdentityProvider, User
from ripely.core.clock import get_current_time
from ripely.core.resources import Resources
from ripely.core.settings import Settings
from ripely.core.tasks import enqueue_task

EXCHANGE_CODE_TASK = "accounts.exchange_apple_code"
REVOKE_TOKEN_TASK = "accounts.revoke_apple_token"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
REQUEST_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


def request_revocation(session: Session, user: User, authorization_code: str) -> None:
    """Enqueue the revocation if `user` has an Apple identity. Call it before deleting `user`."""
    subjects = session.exec(
        select(Identity.subject).filter_by(user_id=user.id, provider=IdentityProvider.APPLE)
    ).all()
    if subjects:
        enqueue_task(session, EXCHANGE_CODE_TASK, authorization_code, *subjects)


def create_client_credentials(settings: Settings, key_file: Path) -> dict[str, str]:
    client_id = settings.apple_client_ids[0]
    now = get_current_time()
    claims = {
        "iss": settings.apple_team_id,
        "sub": client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(key_file.read_bytes(), "ES256")
    client_secret = jwt.encode(claims, key, "ES256", headers={"kid": settings.apple_key_id})
    return {"client_id": client_id, "client_secret": client_secret}


def post_form(settings: Settings, path: str, fields: dict[str, str]) -> httpx.Response | None:
    """Return None without a key or on a refusal. Other failures raise, so the task retries."""
    if settings.apple_private_key_file is None:
        logger.warning("apple_private_key_missing")
        return None
    response = httpx.post(
        f"{settings.apple_api_url}{path}",
        data=create_client_credentials(settings, settings.apple_private_key_file) | fields,
        timeout=REQUEST_TIMEOUT_SECONDS,
    )
    if response.status_code == HTTPStatus.BAD_REQUEST:
        logger.warning("apple_request_refused", path=path, error=response.json().get("error"))
        return None
    return response.raise_for_status()


def exchange_code(resources: Resources, authorization_code: str, *subjects: str) -> None:
    """Enqueue the revocation of the code's refresh token if it belongs to one of `subjects`."""
    fields = {"grant_type": "authorization_code", "code": authorization_code}
    response = post_form(resources.settings, "/auth/token", fields)
    if response is None:
        return
    tokens = response.json()
    # The token comes straight from Apple over TLS, which authenticates it.
    claims = jwt.decode(tokens["id_token"], options={"verify_signature": False})
    if claims["sub"] in subjects:
        resources.task_queue.enqueue(REVOKE_TOKEN_TASK, tokens["refresh_token"])
    else:
        # The phone's Apple Account may sign in to another Ripely account.
        logger.warning("apple_subject_differs")


def revoke_token(resources: Resources, refresh_token: str) -> None:
    fields = {"token": refresh_token, "token_type_hint": "refresh_token"}
    post_form(resources.settings, "/auth/revoke", fields)
