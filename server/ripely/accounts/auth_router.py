"""The routes that start and end a session."""

from fastapi import APIRouter, Request

from ripely.accounts import identity_tokens, recovery, service, sessions, social
from ripely.accounts.dependencies import CurrentClaims, CurrentUser
from ripely.accounts.schemas import (
    AppleSignInRequest,
    AuthResponse,
    GoogleSignInRequest,
    LogInRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SignUpRequest,
)
from ripely.core.dependencies import AppResources, ClientAddress, DatabaseSession
from ripely.core.rate_limits import DAY, HOUR, MINUTE, RateLimit

SIGN_UP_LIMIT = RateLimit("sign_ups_per_address", 20, HOUR)
LOGIN_ADDRESS_LIMIT = RateLimit("logins_per_address", 30, MINUTE)
LOGIN_EMAIL_LIMIT = RateLimit("logins_per_email", 10, 15 * MINUTE)
RESET_ADDRESS_LIMIT = RateLimit("resets_per_address", 20, HOUR)
RESET_EMAIL_LIMIT = RateLimit("resets_per_email", 8, DAY)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
def sign_up(
    body: SignUpRequest, session: DatabaseSession, resources: AppResources, address: ClientAddress
) -> AuthResponse:
    resources.rate_limiter.enforce(SIGN_UP_LIMIT, address)
    return service.sign_up(session, resources.settings, body)


@router.post("/login")
def log_in(
    body: LogInRequest, session: DatabaseSession, resources: AppResources, address: ClientAddress
) -> AuthResponse:
    resources.rate_limiter.enforce(LOGIN_ADDRESS_LIMIT, address)
    resources.rate_limiter.enforce(LOGIN_EMAIL_LIMIT, body.email)
    return service.log_in(session, resources.settings, body)


@router.post("/apple")
def sign_in_with_apple(
    body: AppleSignInRequest,
    session: DatabaseSession,
    resources: AppResources,
    address: ClientAddress,
    request: Request,
) -> AuthResponse:
    resources.rate_limiter.enforce(LOGIN_ADDRESS_LIMIT, address)
    keys = request.app.state.identity_keys
    claims = identity_tokens.verify_apple_token(
        keys, resources.settings, token=body.identity_token, nonce=body.nonce
    )
    return social.sign_in(session, resources.settings, claims, body)


@router.post("/google")
def sign_in_with_google(
    body: GoogleSignInRequest,
    session: DatabaseSession,
    resources: AppResources,
    address: ClientAddress,
    request: Request,
) -> AuthResponse:
    resources.rate_limiter.enforce(LOGIN_ADDRESS_LIMIT, address)
    keys = request.app.state.identity_keys
    claims = identity_tokens.verify_google_token(
        keys, resources.settings, token=body.identity_token, nonce=body.nonce
    )
    return social.sign_in(session, resources.settings, claims, body)


@router.post("/logout", status_code=204)
def log_out(user: CurrentUser, claims: CurrentClaims, session: DatabaseSession) -> None:
    sessions.revoke_sessions(session, user_id=user.id, session_id=claims.session_id)


@router.post("/password-reset", status_code=204)
def request_password_reset(
    body: PasswordResetRequest, resources: AppResources, address: ClientAddress
) -> None:
    """Mail a code if the account exists. The reply is the same if it does not."""
    resources.rate_limiter.enforce(RESET_ADDRESS_LIMIT, address)
    resources.rate_limiter.enforce(RESET_EMAIL_LIMIT, body.email)
    recovery.request_password_reset(resources.task_queue, body.email)


@router.post("/password-reset/confirm")
def reset_password(
    body: PasswordResetConfirmation,
    session: DatabaseSession,
    resources: AppResources,
    address: ClientAddress,
) -> AuthResponse:
    resources.rate_limiter.enforce(LOGIN_ADDRESS_LIMIT, address)
    return recovery.reset_password(session, resources.settings, body)
