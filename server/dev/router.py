"""Routes that control the stand-ins."""

from datetime import timedelta

from fastapi import APIRouter, Request
from sqlmodel import update

from dev.settings import MAIL_DIRECTORY
from dev.stand_ins import smtp
from dev.stand_ins.identity import FakeIdentityProvider
from ripely.accounts.dependencies import CurrentUser
from ripely.accounts.models import IdentityProvider
from ripely.core.clock import get_current_time
from ripely.core.dependencies import DatabaseSession
from ripely.core.schemas import RequestModel
from ripely.families.service import end_family_if_overdue
from ripely.subscriptions.models import Subscription
from ripely.sync.containers import list_peer_ids
from ripely.sync.events import announce_state_change

router = APIRouter(prefix="/dev", include_in_schema=False)


class IdentityTokenRequest(RequestModel):
    provider: IdentityProvider
    email: str
    name: str | None = None
    nonce: str | None = None


class PlanExpiryRequest(RequestModel):
    days_from_now: float


@router.get("/mail")
def list_mail(to: str | None = None) -> list[smtp.ReceivedMail]:
    return [mail for mail in smtp.list_mail(MAIL_DIRECTORY) if to in (None, mail.to)]


@router.post("/identity-tokens")
def create_identity_token(body: IdentityTokenRequest, request: Request) -> dict[str, str]:
    provider: FakeIdentityProvider = request.app.state.identity_provider
    token = provider.sign_token(body.provider, email=body.email, nonce=body.nonce, name=body.name)
    return {"identityToken": token}


@router.post("/plan-expiry", status_code=204)
def set_plan_expiry(body: PlanExpiryRequest, user: CurrentUser, session: DatabaseSession) -> None:
    """Lapse or renew every plan of the user. Past the grace period, their family ends at once."""
    expires_at = get_current_time() + timedelta(days=body.days_from_now)
    session.exec(update(Subscription).filter_by(user_id=user.id).values(expires_at=expires_at))
    announce_state_change(session, user_ids=list_peer_ids(session, user_id=user.id))
    end_family_if_overdue(session, owner_id=user.id)
