from dataclasses import dataclass
from typing import Literal, Protocol

from proofline.core.errors import InvalidInputError, ServiceUnavailableError

StoreName = Literal["apple", "google"]


@dataclass(frozen=True)
class VerifiedPurchase:
    """A paid transaction, as the store reports it."""

    transaction_id: str
    product_id: str
    quantity: int
    account_token: str | None
    # Sandbox and licence-test purchases cost the buyer nothing.
    is_test: bool
    # Set while the store waits for the server to consume the purchase.
    unconsumed_token: str | None = None


class InvalidReceiptError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_receipt", message)


class RevokedPurchaseError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("purchase_revoked", "The store refunded or cancelled the purchase.")


class PendingPurchaseError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("purchase_pending", "The store has not received the payment.")


class StoreUnavailableError(ServiceUnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("store_unavailable", message)


class AppStore(Protocol):
    def verify_receipt(self, receipt: str, *, product_id: str) -> VerifiedPurchase:
        """Raise one of this module's errors unless `receipt` is a paid transaction."""

    def consume_purchase(self, purchase_token: str, *, product_id: str) -> None:
        """Confirm delivery to the store. Raise StoreUnavailableError if a retry is needed."""
        return None
