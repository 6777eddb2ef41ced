from pydantic import Field

from ripely.core.schemas import RequestModel, ResponseModel, Timestamp
from ripely.subscriptions.models import Tier


class Entitlements(ResponseModel):
    """What a user may do now. A null limit is unlimited."""

    has_premium: bool
    scans_left: int | None
    scan_limit: int | None
    recipes_left: int | None
    recipe_limit: int | None


class PurchaseRequest(RequestModel):
    receipt: str = Field(min_length=1)


class SubscriptionStatus(ResponseModel):
    """`tier` includes a family owner's plan. `ownTier` and `expiresAt` are the user's own."""

    tier: Tier
    own_tier: Tier
    expires_at: Timestamp | None
