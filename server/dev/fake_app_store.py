from pydantic import ValidationError

from proofline.core.schemas import ApiModel
from proofline.integrations.app_stores.models import AppStore, InvalidReceiptError, VerifiedPurchase


class FakeReceipt(ApiModel):
    transaction_id: str
    pack_id: str
    account_token: str


class FakeAppStore(AppStore):
    """Accepts the unsigned JSON receipts of the app's fake billing service."""

    def verify_receipt(self, receipt: str, *, product_id: str) -> VerifiedPurchase:
        try:
            fields = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError("receipt is not a fake billing receipt.") from error
        return VerifiedPurchase(
            transaction_id=fields.transaction_id,
            product_id=fields.pack_id,
            quantity=1,
            account_token=fields.account_token,
            is_test=False,
        )
