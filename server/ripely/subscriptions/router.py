from fastapi import APIRouter, Request

from ripely.accounts.dependencies import CurrentUser
from ripely.core.dependencies import AppResources, DatabaseSession
from ripely.core.rate_limits import HOUR, RateLimit
from ripely.subscriptions import service
from ripely.subscriptions.purchases import PurchaseVerifier
from ripely.subscriptions.schemas import PurchaseRequest, SubscriptionStatus

PURCHASE_LIMIT = RateLimit("purchases_per_user", 60, HOUR)

router = APIRouter(prefix="/subscription", tags=["subscription"])


@router.get("")
def get_subscription(user: CurrentUser, session: DatabaseSession) -> SubscriptionStatus:
    return service.get_status(session, user_id=user.id)


@router.post("/purchases")
def submit_purchase(
    body: PurchaseRequest,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    request: Request,
) -> SubscriptionStatus:
    """Verify a receipt and apply its current state: a purchase, restore, renewal or lapse."""
    resources.rate_limiter.enforce(PURCHASE_LIMIT, user.id)
    verifier: PurchaseVerifier = request.app.state.purchase_verifier
    purchase = verifier.verify_receipt(body.receipt)
    return service.apply_purchase(session, user_id=user.id, purchase=purchase)
