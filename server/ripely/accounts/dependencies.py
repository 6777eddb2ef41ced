from typing import Annotated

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


CurrentUser = Annotated[User, Depends(get_current_user)]
