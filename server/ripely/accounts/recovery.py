"""Email verification and password reset."""

from sqlmodel import Session, delete

from ripely.accounts import codes, service
from ripely.accounts.device_tokens import contains_device_token
from ripely.accounts.locks import lock_user_by_email
from ripely.accounts.models import CodePurpose, Identity, User
from ripely.accounts.passwords import hash_password
from ripely.accounts.schemas import AuthResponse, PasswordResetConfirmation, Profile
from ripely.accounts.sessions import revoke_sessions
from ripely.accounts.sharing import end_sharing
from ripely.checkups.models import CheckupRow
from ripely.core.errors import ApiError, ErrorCode
from ripely.core.settings import Settings
from ripely.core.task_queue import TaskQueue
from ripely.scans.media import release_all_files
from ripely.scans.models import ScanJobRow
from ripely.sync.events import announce_state_change

SEND_RESET_CODE_TASK = "accounts.send_reset_code"


def send_verification_code(session: Session, settings: Settings, user: User) -> None:
    if not user.email_verified:
        codes.send_code(session, settings, user, CodePurpose.VERIFY_EMAIL)


def verify_email(session: Session, settings: Settings, user: User, code: str) -> Profile:
    if not user.email_verified:
        codes.redeem_code(session, settings, user, CodePurpose.VERIFY_EMAIL, code)
        user.email_verified = True
        announce_state_change(session, user_ids=[user.id])
    return service.get_profile(session, user)


def request_password_reset(task_queue: TaskQueue, email: str) -> None:
    """The worker looks the account up, so neither the reply nor its timing reveals one."""
    task_queue.enqueue(SEND_RESET_CODE_TASK, email)


def reset_password(
    session: Session, settings: Settings, request: PasswordResetConfirmation
) -> AuthResponse:
    """Set the password, sign out every device and sign this one in."""
    # Hashing first makes the duration similar with and without an account.
    password_hash = hash_password(request.password)
    user = lock_user_by_email(session, request.email)
    if user is None:
        raise codes.create_invalid_code_error()
    codes.redeem_code(session, settings, user, CodePurpose.RESET_PASSWORD, request.code)

    revoke_sessions(session, user_id=user.id)
    if not (user.email_verified or contains_device_token(settings, user, request.device_tokens)):
        _remove_unproven_access(session, user, accept_data_loss=request.accept_data_loss)
    user.email_verified = True
    user.password_hash = password_hash
    return service.start_session(session, settings, user)


def _remove_unproven_access(session: Session, user: User, *, accept_data_loss: bool) -> None:
    """Separate the owner of the address from whoever signed up with it, who may be someone else."""
    had_peers = end_sharing(session, user_id=user.id)
    had_checkups = session.exec(delete(CheckupRow).filter_by(user_id=user.id)).rowcount > 0
    if (had_peers or had_checkups) and not accept_data_loss:
        # The error rolls everything back, so the code stays valid.
        raise ApiError(
            ErrorCode.OWNERSHIP_UNPROVEN,
            "Without its device token, the reset of this unverified account needs acceptDataLoss.",
        )
    session.exec(delete(Identity).filter_by(user_id=user.id))
    session.exec(delete(ScanJobRow).filter_by(user_id=user.id))
    release_all_files(session, user_id=user.id)
