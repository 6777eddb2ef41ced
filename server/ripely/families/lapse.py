"""A family is read-only from the moment its owner's Family plan expires."""

from datetime import datetime, timedelta

from sqlalchemy import ScalarSelect
from sqlmodel import func, select

from ripely.core.clock import get_current_time
from ripely.families.models import Family
from ripely.subscriptions.models import Subscription, Tier

GRACE_PERIOD = timedelta(days=7)

# A correlated subquery for statements that select from `families`.
FAMILY_PLAN_EXPIRY: ScalarSelect[datetime] = (
    select(func.max(Subscription.expires_at))
    .where(Subscription.user_id == Family.owner_id, Subscription.tier == Tier.FAMILY)
    .correlate(Family)
    .scalar_subquery()
)


def get_read_only_deadline(plan_expires_at: datetime | None) -> datetime | None:
    """Return when a lapsed family ends, or None if there is no family or no lapse."""
    if plan_expires_at is None or plan_expires_at > get_current_time():
        return None
    return plan_expires_at + GRACE_PERIOD
