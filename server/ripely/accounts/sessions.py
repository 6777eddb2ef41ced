"""Session tokens. A token names a row of `auth_sessions`, so it can be revoked at once."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select, update

from ripely.accounts.models import AuthSession, User
from ripely.core.clock import get_current_time
from ripely.core.errors import ApiError, ErrorCode
from ripely.core.settings import Settings
from ripely.sync.events import announce_revocation

TOKEN_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=180)
EXTENSION_INTERVAL = timedelta(days=1)
REVOKED_MESSAGE = "The session was revoked."

SELECT_SESSION_EXPIRY = select(AuthSession.expires_at).where(
    AuthSession.id == bindparam("session_id")
)
SELECT_SESSION_USER = (
    select(User, AuthSession.expires_at)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def create_unauthorized_error(message: str) -> ApiError:
    return ApiError(ErrorCode.UNAUTHORIZED, message, headers={"WWW-Authenticate": "Bearer"})


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def issue_token(session: Session, settings: Settings, *, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    claims = {"sub": str(user_id), "sid": str(auth_session.id)}
    return jwt.encode(claims, load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    return _verify_token(settings.secret_key, token)


# The result cannot go stale: expiry and revocation are in the session's row, not in the token.
@lru_cache(maxsize=10_000)
def _verify_token(secret_key: SecretStr, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret_key),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise create_unauthorized_error("The bearer token is invalid.") from error
    return TokenClaims(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))


def authenticate_user(session: Session, claims: TokenClaims) -> User:
    row = session.exec(SELECT_SESSION_USER, params={"session_id": claims.session_id}).first()
    if row is None:
        raise create_unauthorized_error(REVOKED_MESSAGE)
    user, expires_at = row
    _check_and_extend_session(session, claims, expires_at)
    return user


def authenticate_user_id(session: Session, claims: TokenClaims) -> UUID:
    """Authenticate without the cost of loading the user."""
    parameters = {"session_id": claims.session_id}
    expires_at = session.connection().scalar(SELECT_SESSION_EXPIRY, parameters)
    if expires_at is None:
        raise create_unauthorized_error(REVOKED_MESSAGE)
    _check_and_extend_session(session, claims, expires_at)
    return claims.user_id


def _check_and_extend_session(session: Session, claims: TokenClaims, expires_at: datetime) -> None:
    """Refuse an expired session, and extend a valid one at most once a day."""
    now = get_current_time()
    if expires_at <= now:
        raise create_unauthorized_error("The session has expired.")
    if expires_at < now + SESSION_LIFETIME - EXTENSION_INTERVAL:
        session.exec(
            update(AuthSession)
            .where(col(AuthSession.id) == claims.session_id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
        # Release the row lock before the route takes its own locks.
        session.commit()


def revoke_sessions(session: Session, *, user_id: UUID, session_id: UUID | None = None) -> None:
    """Revoke one session of the user, or all of them, and close their sockets."""
    statement = delete(AuthSession).where(col(AuthSession.user_id) == user_id)
    if session_id is not None:
        statement = statement.where(col(AuthSession.id) == session_id)
    session_ids = session.scalars(statement.returning(col(AuthSession.id))).all()
    announce_revocation(session, user_id=user_id, session_ids=session_ids)
