"""Finds, links or creates the account of a verified Apple or Google identity."""

from sqlmodel import Session, select

from ripely.accounts import service
from ripely.accounts.identity_tokens import IdentityClaims, create_invalid_token_error
from ripely.accounts.models import Identity, IdentityProvider, User
from ripely.accounts.schemas import AuthResponse, SocialSignInRequest
from ripely.core.database import lock_key
from ripely.core.errors import ApiError, ErrorCode
from ripely.core.schemas import MAX_NAME_LENGTH
from ripely.core.settings import Settings


def sign_in(
    session: Session, settings: Settings, claims: IdentityClaims, request: SocialSignInRequest
) -> AuthResponse:
    lock_key(session, f"{claims.provider}:{claims.subject}")
    identity = session.get(Identity, (claims.provider, claims.subject))
    if identity is None:
        user = find_or_create_user(session, claims, request)
        session.add(Identity(provider=claims.provider, subject=claims.subject, user_id=user.id))
    else:
        user = session.get_one(User, identity.user_id)
    return service.start_session(session, settings, user)


def find_or_create_user(
    session: Session, claims: IdentityClaims, request: SocialSignInRequest
) -> User:
    if claims.email is None:
        raise create_invalid_token_error("a first sign-in needs the email claim")

    user = service.find_user_by_email(session, claims.email)
    if user is None:
        name = request.display_name or claims.name or claims.email.partition("@")[0]
        user = User(
            email=claims.email,
            email_verified=claims.email_verified,
            display_name=name[:MAX_NAME_LENGTH],
            language=request.language,
        )
        return service.register_user(session, user)
    if not (user.email_verified and claims.email_verified):
        raise ApiError(
            ErrorCode.PASSWORD_SIGN_IN_REQUIRED,
            "An account has this email, and linking needs it verified on both sides.",
        )
    return user


def list_providers(session: Session, user: User) -> list[IdentityProvider]:
    identities = session.exec(select(Identity).filter_by(user_id=user.id))
    return sorted({identity.provider for identity in identities})
