from sqlmodel import col, delete

from ripely.accounts import apple_revocation, codes, service
from ripely.accounts.models import AccountCode, AuthSession, CodePurpose
from ripely.accounts.recovery import SEND_RESET_CODE_TASK
from ripely.core.clock import get_current_time
from ripely.core.resources import Resources, open_transaction
from ripely.core.tasks import TaskDefinition


def send_reset_code(resources: Resources, email: str) -> None:
    with open_transaction(resources) as session:
        user = service.find_user_by_email(session, email)
        if user is not None:
            codes.send_code(session, resources.settings, user, CodePurpose.RESET_PASSWORD)


def delete_expired_credentials(resources: Resources) -> None:
    now = get_current_time()
    with open_transaction(resources) as session:
        session.exec(delete(AuthSession).where(col(AuthSession.expires_at) <= now))
        session.exec(delete(AccountCode).where(col(AccountCode.expires_at) <= now))


TASKS = [
    TaskDefinition(SEND_RESET_CODE_TASK, send_reset_code, retry_count=3),
    # The retries end within the five minutes for which an authorization code is valid.
    TaskDefinition(
        apple_revocation.EXCHANGE_CODE_TASK, apple_revocation.exchange_code, retry_count=5
    ),
    TaskDefinition(
        apple_revocation.REVOKE_TOKEN_TASK, apple_revocation.revoke_token, retry_count=10
    ),
    TaskDefinition("accounts.delete_expired", delete_expired_credentials, interval_seconds=3600),
]
