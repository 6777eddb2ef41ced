"""The boundary to an app store. docs/deployment.md says how to connect one."""

from typing import Literal, Protocol

from ripely.core.errors import ApiError, ErrorCode
from ripely.core.schemas import RequestModel, TimestampInput
from ripely.subscriptions.models import Tier


class VerifiedPurchase(RequestModel):
    """The store's current record. `purchase_id` stays the same across renewals."""

    purchase_id: str
    tier: Literal[Tier.PREMIUM, Tier.FAMILY]
    expires_at: TimestampInput


class PurchaseVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Ask the store about `receipt`, or raise `ApiError` with invalid_purchase."""


class UnavailablePurchaseVerifier:
    """The verifier of a deployment with no store, in which no request can grant a plan."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        raise ApiError(ErrorCode.PURCHASES_UNAVAILABLE, "This server is connected to no store.")
