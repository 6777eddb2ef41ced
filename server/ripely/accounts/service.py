from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, select

from ripely.accounts.codes import send_code
from ripely.accounts.device_tokens import issue_device_token
from ripely.accounts.locks import lock_user
from ripely.accounts.models import CodePurpose, User
from ripely.accounts.passwords import hash_password, verify_password
from ripely.accounts.schemas import (
    AuthResponse,
    LogInRequest,
    Profile,
    ProfileUpdate,
    SignUpRequest,
)
from ripely.accounts.sessions import issue_token
from ripely.core.errors import ApiError, ErrorCode
from ripely.core.settings import Settings
from ripely.subscriptions.entitlements import Plan, get_plan
from ripely.sync import containers
from ripely.sync.events import announce_state_change


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email)).first()


def register_user(session: Session, user: User) -> User:
    """Store a new user with their own pantry and default list."""
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise ApiError(
            ErrorCode.EMAIL_TAKEN, "email belongs to an existing account.", fields=["email"]
        ) from error
    containers.create_default_containers(session, user_id=user.id)
    return user


def build_profile(user: User, plan: Plan) -> Profile:
    return Profile.model_validate(
        {**user.model_dump(), "uid": user.id, "tier": plan.tier, "family_id": plan.family_id}
    )


def get_profile(session: Session, user: User) -> Profile:
    return build_profile(user, get_plan(session, user_id=user.id))


def start_session(session: Session, settings: Settings, user: User) -> AuthResponse:
    return AuthResponse(
        token=issue_token(session, settings, user_id=user.id),
        device_token=None if user.email_verified else issue_device_token(settings, user),
        profile=get_profile(session, user),
    )


def sign_up(session: Session, settings: Settings, request: SignUpRequest) -> AuthResponse:
    user = User(
        email=request.email,
        password_hash=hash_password(request.password),
        display_name=request.display_name,
        language=request.language,
    )
    register_user(session, user)
    send_code(session, settings, user, CodePurpose.VERIFY_EMAIL)
    return start_session(session, settings, user)


def log_in(session: Session, settings: Settings, request: LogInRequest) -> AuthResponse:
    # The shared lock makes a concurrent password reset wait, and then revoke this session too.
    user = session.exec(
        select(User).where(User.email == request.email).with_for_update(read=True)
    ).first()
    is_valid = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect.")
    return start_session(session, settings, user)


def update_profile(session: Session, user: User, update: ProfileUpdate) -> Profile:
    lock_user(session, user.id)
    user.sqlmodel_update(update.model_dump(exclude_none=True))
    if update.display_name is None:
        announce_state_change(session, user_ids=[user.id])
    else:
        announce_state_change(session, user_ids=containers.list_peer_ids(session, user_id=user.id))
    return get_profile(session, user)
