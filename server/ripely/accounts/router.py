from fastapi import APIRouter

from ripely.accounts import service, sessions
from ripely.accounts.dependencies import CurrentClaims, CurrentUser
from ripely.accounts.schemas import (
    AuthResponse,
    LogInRequest,
    Profile,
    ProfileUpdate,
    SignUpRequest,
)
from ripely.core.dependencies import AppResources, ClientAddress, DatabaseSession
from ripely.core.rate_limits import HOUR, MINUTE, RateLimit

SIGN_UP_LIMIT = RateLimit("sign_ups_per_address", 20, HOUR)
LOGIN_ADDRESS_LIMIT = RateLimit("logins_per_address", 30, MINUTE)
LOGIN_EMAIL_LIMIT = RateLimit("logins_per_email", 10, 15 * MINUTE)

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=201)
def sign_up(
    body: SignUpRequest, session: DatabaseSession, resources: AppResources, address: ClientAddress
) -> AuthResponse:
    resources.rate_limiter.enforce(SIGN_UP_LIMIT, address)
    return service.sign_up(session, resources.settings, body)


@router.post("/auth/login")
def log_in(
    body: LogInRequest, session: DatabaseSession, resources: AppResources, address: ClientAddress
) -> AuthResponse:
    resources.rate_limiter.enforce(LOGIN_ADDRESS_LIMIT, address)
    resources.rate_limiter.enforce(LOGIN_EMAIL_LIMIT, body.email)
    return service.log_in(session, resources.settings, body)


@router.post("/auth/logout", status_code=204)
def log_out(user: CurrentUser, claims: CurrentClaims, session: DatabaseSession) -> None:
    sessions.revoke_sessions(session, user_id=user.id, session_id=claims.session_id)


@router.patch("/profile")
def update_profile(body: ProfileUpdate, user: CurrentUser, session: DatabaseSession) -> Profile:
    return service.update_profile(session, user, body)
