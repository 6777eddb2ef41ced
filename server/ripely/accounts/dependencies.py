from collections.abc import Callable, Iterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ripely.accounts import sessions
from ripely.accounts.models import User
from ripely.accounts.sessions import TokenClaims
from ripely.core.dependencies import DatabaseSession
from ripely.core.rate_limits import MINUTE, RateLimit

REQUEST_LIMIT = RateLimit("requests_per_user", 3000, MINUTE)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_token_claims(request: Request, credentials: BearerCredentials) -> TokenClaims:
    if credentials is None:
        raise sessions.create_unauthorized_error("The Authorization header has no bearer token.")
    return sessions.decode_token(request.app.state.resources.settings, credentials.credentials)


CurrentClaims = Annotated[TokenClaims, Depends(get_token_claims)]


def get_current_user(request: Request, claims: CurrentClaims, session: DatabaseSession) -> User:
    user = sessions.authenticate_user(session, claims)
    request.app.state.resources.rate_limiter.enforce(REQUEST_LIMIT, user.id)
    return user


async def create_authenticator(
    request: Request, claims: CurrentClaims, session: DatabaseSession
) -> Callable[[], UUID]:
    """Return a function that does the checks of `get_current_user` and returns the user's ID.

    A frequent route calls it in its own thread, which saves a thread hop.
    """

    def authenticate_request() -> UUID:
        user_id = sessions.authenticate_user_id(session, claims)
        request.app.state.resources.rate_limiter.enforce(REQUEST_LIMIT, user_id)
        return user_id

    return authenticate_request


def recheck_session(claims: CurrentClaims, session: DatabaseSession) -> Iterator[None]:
    """Roll a request back if a password reset revoked its session while it waited for a lock."""
    yield
    sessions.authenticate_user_id(session, claims)


CurrentUser = Annotated[User, Depends(get_current_user)]
Authenticator = Annotated[Callable[[], UUID], Depends(create_authenticator)]
# For the `dependencies` of routes that can start sharing, which must not outlast a reset.
SESSION_RECHECK = Depends(recheck_session, scope="function")
