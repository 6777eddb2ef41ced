from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from ripely.accounts.locks import lock_user
from ripely.core.clock import get_current_time
from ripely.core.database import lock_key
from ripely.core.errors import ApiError, ErrorCode
from ripely.subscriptions.entitlements import get_plan
from ripely.subscriptions.models import Subscription, Tier
from ripely.subscriptions.purchases import VerifiedPurchase
from ripely.subscriptions.schemas import SubscriptionStatus
from ripely.sync.containers import list_peer_ids
from ripely.sync.events import announce_state_change


def get_status(session: Session, *, user_id: UUID) -> SubscriptionStatus:
    best = session.exec(
        select(Subscription)
        .where(Subscription.user_id == user_id, Subscription.expires_at > get_current_time())
        .order_by(
            (col(Subscription.tier) == Tier.FAMILY).desc(), col(Subscription.expires_at).desc()
        )
    ).first()
    return SubscriptionStatus(
        tier=get_plan(session, user_id=user_id).tier,
        own_tier=best.tier if best else Tier.FREE,
        expires_at=best.expires_at if best else None,
    )


def store_subscription(
    session: Session, *, user_id: UUID, purchase_id: str, tier: Tier, expires_at: datetime
) -> None:
    """Set the tier of one purchase. Its earlier tier ends now, which dates a family's lapse."""
    lock_user(session, user_id)
    # Two accounts may submit one purchase at once.
    lock_key(session, purchase_id)
    rows = session.exec(select(Subscription).where(Subscription.purchase_id == purchase_id)).all()
    for row in rows:
        if row.user_id != user_id:
            raise ApiError(
                ErrorCode.PURCHASE_ALREADY_USED, "The purchase belongs to another account."
            )
        row.expires_at = min(row.expires_at, get_current_time())
    if tier is not Tier.FREE:
        session.merge(
            Subscription(purchase_id=purchase_id, tier=tier, user_id=user_id, expires_at=expires_at)
        )


def apply_purchase(
    session: Session, *, user_id: UUID, purchase: VerifiedPurchase
) -> SubscriptionStatus:
    store_subscription(
        session,
        user_id=user_id,
        purchase_id=f"store:{purchase.purchase_id}",
        tier=purchase.tier,
        expires_at=purchase.expires_at,
    )
    announce_state_change(session, user_ids=list_peer_ids(session, user_id=user_id))
    return get_status(session, user_id=user_id)


def grant_plan(session: Session, *, user_id: UUID, tier: Tier, duration: timedelta) -> None:
    """Replace the operator's grant to the user. The free tier ends it; purchases stay."""
    store_subscription(
        session,
        user_id=user_id,
        purchase_id=f"grant:{user_id}",
        tier=tier,
        expires_at=get_current_time() + duration,
    )
