"""Decides what a user may do, and keeps the monthly allowance."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import and_, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, func, select

from ripely.accounts.locks import lock_user
from ripely.accounts.models import User
from ripely.core.clock import get_current_time
from ripely.core.errors import ApiError, ErrorCode
from ripely.families.lapse import FAMILY_PLAN_EXPIRY
from ripely.families.models import Family, FamilyMember
from ripely.subscriptions.models import Subscription, Tier, Usage
from ripely.subscriptions.schemas import Entitlements
from ripely.sync.events import announce_state_change

FREE_SCAN_LIMIT = 5
FREE_RECIPE_LIMIT = 3

ACTIVE_TIERS = (
    select(func.array_agg(Subscription.tier))
    .where(Subscription.user_id == User.id, Subscription.expires_at > bindparam("now"))
    .scalar_subquery()
)
SELECT_PLAN = (
    select(ACTIVE_TIERS, col(Family.id), FAMILY_PLAN_EXPIRY, Usage)
    .select_from(User)
    .outerjoin(FamilyMember, col(FamilyMember.user_id) == User.id)
    .outerjoin(Family, col(Family.id) == FamilyMember.family_id)
    .outerjoin(Usage, and_(col(Usage.user_id) == User.id, col(Usage.month) == bindparam("month")))
    .where(User.id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)


class Allowance(StrEnum):
    """A metered feature. The value is its column in `Usage`."""

    SCANS = "ai_scans"
    RECIPES = "ai_recipes"


@dataclass(frozen=True)
class Plan:
    tier: Tier
    family_id: UUID | None
    entitlements: Entitlements


def get_current_month() -> str:
    return get_current_time().strftime("%Y-%m")


def get_plan(session: Session, *, user_id: UUID) -> Plan:
    """Decide what the user may do. Members of an active family have its owner's tier."""
    now = get_current_time()
    parameters = {"user_id": user_id, "now": now, "month": get_current_month()}
    row = session.exec(SELECT_PLAN, params=parameters).first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {user_id} does not exist.")
    active_tiers, family_id, family_expiry, usage = row

    if Tier.FAMILY in (active_tiers or []) or (family_expiry and family_expiry > now):
        tier = Tier.FAMILY
    else:
        tier = Tier.PREMIUM if active_tiers else Tier.FREE

    if tier is Tier.FREE:
        entitlements = Entitlements(
            has_premium=False,
            scans_left=max(0, FREE_SCAN_LIMIT - (usage.ai_scans if usage else 0)),
            scan_limit=FREE_SCAN_LIMIT,
            recipes_left=max(0, FREE_RECIPE_LIMIT - (usage.ai_recipes if usage else 0)),
            recipe_limit=FREE_RECIPE_LIMIT,
        )
    else:
        entitlements = Entitlements(
            has_premium=True, scans_left=None, scan_limit=None, recipes_left=None, recipe_limit=None
        )
    return Plan(tier=tier, family_id=family_id, entitlements=entitlements)


def require_premium(session: Session, *, user_id: UUID) -> None:
    if not get_plan(session, user_id=user_id).entitlements.has_premium:
        raise ApiError(ErrorCode.PREMIUM_REQUIRED, "This feature needs a Premium or Family plan.")


def admit_job(
    session: Session,
    *,
    user_id: UUID,
    allowance: Allowance,
    count_pending_jobs: Callable[[], int] = lambda: 0,
) -> None:
    """Refuse a job unless the user's usage plus their pending jobs is below the limit.

    This holds the user's row lock until the commit, so store the job in the same transaction.
    `count_pending_jobs` runs under that lock.
    """
    lock_user(session, user_id)
    entitlements = get_plan(session, user_id=user_id).entitlements
    remaining_count = (
        entitlements.scans_left if allowance is Allowance.SCANS else entitlements.recipes_left
    )
    if remaining_count is not None and remaining_count <= count_pending_jobs():
        raise ApiError(ErrorCode.ALLOWANCE_EXHAUSTED, f"This month's {allowance} are used up.")


def record_usage(session: Session, *, user_id: UUID, allowance: Allowance) -> None:
    """Count one successful run. Call it in the transaction that marks the job as ready."""
    lock_user(session, user_id)
    session.exec(
        insert(Usage)
        .values(user_id=user_id, month=get_current_month(), **{allowance.value: 1})
        .on_conflict_do_update(
            index_elements=["user_id", "month"],
            set_={allowance.value: getattr(Usage, allowance) + 1},
        )
    )
    announce_state_change(session, user_ids=[user_id])
