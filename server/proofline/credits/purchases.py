import hashlib

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from proofline.core.errors import InvalidInputError
from proofline.credits.ledger import get_balance, grant_credits
from proofline.credits.schemas import PackId, PurchaseResponse, PurchaseVerification
from proofline.integrations.app_stores.models import InvalidReceiptError, VerifiedPurchase
from proofline.models.credits import CreditKind, Purchase
from proofline.models.queries import lock_user

PACK_CREDIT_COUNTS: dict[PackId, int] = {"credits_10": 10, "credits_25": 25}
# Test purchases are free, yet App Review needs them to work against the production server.
MAX_TEST_PURCHASE_COUNT = 5


def grant_purchase(
    session: Session, *, user_id: str, request: PurchaseVerification, verified: VerifiedPurchase
) -> PurchaseResponse:
    """Grant a verified transaction's credits once, to the account that paid for it."""
    user = lock_user(session, user_id=user_id)
    if verified.product_id != request.pack_id:
        raise InvalidReceiptError(f"The receipt is not for packId={request.pack_id}.")
    if verified.account_token != user.account_token:
        raise InvalidInputError("purchase_other_account", "The receipt is for another account.")

    credit_count = PACK_CREDIT_COUNTS[request.pack_id] * verified.quantity
    transaction_hash = hashlib.sha256(verified.transaction_id.encode()).hexdigest()
    earlier_purchase_id = session.scalar(
        select(Purchase.id).filter_by(store=request.store, transaction_hash=transaction_hash)
    )
    if earlier_purchase_id is None:
        if verified.is_test:
            _enforce_test_purchase_limit(session, user_id=user_id)
        purchase = Purchase(
            user_id=user_id,
            store=request.store,
            transaction_hash=transaction_hash,
            product_id=verified.product_id,
            is_test=verified.is_test,
            unconsumed_token=verified.unconsumed_token,
        )
        session.add(purchase)
        session.flush()
        grant_credits(
            session, user_id=user_id, amount=credit_count, kind=CreditKind.PURCHASE, ref=purchase.id
        )
    return PurchaseResponse(
        status="already_granted" if earlier_purchase_id else "granted",
        credit_count=credit_count,
        balance=get_balance(session, user_id=user_id),
    )


def _enforce_test_purchase_limit(session: Session, *, user_id: str) -> None:
    count_query = select(func.count()).where(Purchase.user_id == user_id, Purchase.is_test)
    if session.scalars(count_query).one() >= MAX_TEST_PURCHASE_COUNT:
        raise InvalidInputError(
            "test_purchase_limit", f"An account gets {MAX_TEST_PURCHASE_COUNT} test purchases."
        )
