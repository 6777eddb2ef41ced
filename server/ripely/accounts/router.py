"""The routes of a signed-in user's own account."""

from fastapi import APIRouter, Response

from ripely.accounts import apple_revocation, deletion, export, recovery, service, social
from ripely.accounts.dependencies import CurrentUser
from ripely.accounts.models import IdentityProvider
from ripely.accounts.schemas import (
    AccountDeletion,
    AccountExport,
    EmailVerification,
    Profile,
    ProfileUpdate,
)
from ripely.core.dependencies import (
    STORAGE_LIMIT,
    AppResources,
    DatabaseSession,
    commit_and_respond,
)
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


@router.get("/account/export", response_model=AccountExport)
def export_account(
    user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> Response:
    resources.rate_limiter.enforce(EXPORT_LIMIT, user.id)
    return commit_and_respond(session, export.export_account_json(session, user))


@router.get("/account/identity-providers")
def list_identity_providers(user: CurrentUser, session: DatabaseSession) -> list[IdentityProvider]:
    return social.list_providers(session, user)


@router.delete("/account", status_code=204, dependencies=[STORAGE_LIMIT])
def delete_account(
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    body: AccountDeletion | None = None,
) -> None:
    if body is not None and body.apple_authorization_code is not None:
        apple_revocation.request_revocation(session, user, body.apple_authorization_code)
    deletion.delete_account(session, resources.storage, user_id=user.id)
