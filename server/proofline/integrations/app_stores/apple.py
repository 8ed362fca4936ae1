from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.Type import Type
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from proofline.integrations.app_stores.models import (
    AppStore,
    InvalidReceiptError,
    RevokedPurchaseError,
    StoreUnavailableError,
    VerifiedPurchase,
)

# App Review and TestFlight send Sandbox transactions to the production server. This is not a
# setting, because the library skips the signature check in its two other environments.
_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)


class AppleAppStore(AppStore):
    def __init__(
        self, *, root_certificate: bytes, bundle_id: str, app_id: int, checks_revocation: bool
    ) -> None:
        """`checks_revocation` asks Apple's OCSP responder about each signing certificate."""
        self._verifiers = [
            SignedDataVerifier(
                [root_certificate], checks_revocation, environment, bundle_id, app_id
            )
            for environment in _ENVIRONMENTS
        ]

    def verify_receipt(self, receipt: str, *, product_id: str) -> VerifiedPurchase:
        transaction = self._decode_transaction(receipt)
        if transaction.revocationDate is not None:
            raise RevokedPurchaseError
        if transaction.type != Type.CONSUMABLE:
            raise InvalidReceiptError("The transaction's type is not Consumable.")
        if not (transaction.transactionId and transaction.productId and transaction.quantity):
            raise InvalidReceiptError("The transaction lacks transactionId, productId or quantity.")
        account_token = transaction.appAccountToken
        return VerifiedPurchase(
            transaction_id=transaction.transactionId,
            product_id=transaction.productId,
            quantity=transaction.quantity,
            account_token=str(account_token).lower() if account_token else None,
            is_test=transaction.environment != Environment.PRODUCTION,
        )

    def _decode_transaction(self, receipt: str) -> JWSTransactionDecodedPayload:
        for verifier in self._verifiers:
            try:
                return verifier.verify_and_decode_signed_transaction(receipt)
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's OCSP responder failed.") from error
                if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                    raise InvalidReceiptError(f"Verification: {error.status.name}.") from error
        raise InvalidReceiptError("The transaction's environment is not Production or Sandbox.")
