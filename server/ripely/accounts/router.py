"""The routes of a signed-in user's own account."""

from fastapi import APIRouter

from ripely.accounts import deletion, export, recovery, service
from ripely.accounts.dependencies import CurrentUser
from ripely.accounts.schemas import AccountExport, EmailVerification, Profile, ProfileUpdate
from ripely.core.dependencies import AppResources, DatabaseSession
from ripely.core.rate_limits import DAY, HOUR, RateLimit

VERIFICATION_MAIL_LIMIT = RateLimit("verification_mails_per_user", 8, DAY)
EXPORT_LIMIT = RateLimit("exports_per_user", 10, HOUR)

router = APIRouter(tags=["account"])


@router.patch("/profile")
def update_profile(body: ProfileUpdate, user: CurrentUser, session: DatabaseSession) -> Profile:
    return service.update_profile(session, user, body)


@router.post("/account/email-verification", status_code=204)
def send_verification_code(
    user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> None:
    resources.rate_limiter.enforce(VERIFICATION_MAIL_LIMIT, user.id)
    recovery.send_verification_code(session, resources.settings, user)


@router.post("/account/email-verification/confirm")
def verify_email(
    body: EmailVerification, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> Profile:
    return recovery.verify_email(session, resources.settings, user, body.code)


@router.get("/account/export")
def export_account(
    user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> AccountExport:
    resources.rate_limiter.enforce(EXPORT_LIMIT, user.id)
    return export.export_account(session, user)


@router.delete("/account", status_code=204)
def delete_account(user: CurrentUser, session: DatabaseSession, resources: AppResources) -> None:
    deletion.delete_account(session, resources.storage, user_id=user.id)
