"""Email verification and password reset."""

from sqlmodel import Session

from ripely.accounts import codes, service
from ripely.accounts.device_tokens import is_device_token_valid
from ripely.accounts.locks import lock_user_by_email
from ripely.accounts.models import CodePurpose, User
from ripely.accounts.passwords import hash_password
from ripely.accounts.replacement import has_untransferable_data, replace_account
from ripely.accounts.schemas import AuthResponse, PasswordResetConfirmation, Profile
from ripely.accounts.sessions import revoke_sessions
from ripely.core.errors import ApiError, ErrorCode
from ripely.core.settings import Settings
from ripely.core.storage import FileStorage
from ripely.core.task_queue import TaskQueue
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
    session: Session, settings: Settings, storage: FileStorage, request: PasswordResetConfirmation
) -> AuthResponse:
    """Set the password, sign out every device and sign this one in."""
    # Hashing first makes the duration similar with and without an account.
    password_hash = hash_password(request.password)
    user = lock_user_by_email(session, request.email)
    if user is None:
        raise codes.create_invalid_code_error()
    codes.redeem_code(session, settings, user, CodePurpose.RESET_PASSWORD, request.code)

    if not (user.email_verified or is_device_token_valid(settings, user, request.device_token)):
        if not request.accept_data_loss and has_untransferable_data(session, user_id=user.id):
            # The error rolls the redemption back, so the code stays valid.
            raise ApiError(
                ErrorCode.OWNERSHIP_UNPROVEN,
                "Without deviceToken, the reset of this unverified account needs acceptDataLoss.",
            )
        user = replace_account(session, storage, user)
    user.email_verified = True
    user.password_hash = password_hash
    revoke_sessions(session, user_id=user.id)
    return service.start_session(session, settings, user)
