from pydantic import ValidationError

from ripely.core.errors import ApiError, ErrorCode
from ripely.subscriptions.purchases import VerifiedPurchase


class FakePurchaseVerifier:
    """Accepts any receipt of the form {"purchaseId": …, "tier": …, "expiresAt": …}."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        try:
            return VerifiedPurchase.model_validate_json(receipt)
        except ValidationError as error:
            raise ApiError(ErrorCode.INVALID_PURCHASE, "receipt is not a fake receipt.") from error
