from fastapi import APIRouter
from sqlalchemy import select

from proofline.accounts.authentication import CurrentUserId
from proofline.core.rate_limits import RateLimit
from proofline.core.threads import isolate_threads
from proofline.credits.purchases import grant_purchase
from proofline.credits.schemas import (
    CreditsResponse,
    CreditTxResponse,
    PurchaseResponse,
    PurchaseVerification,
)
from proofline.integrations.app_stores.models import StoreUnavailableError
from proofline.models.credits import CreditTx
from proofline.runtime import AppRuntime

router = APIRouter(tags=["credits"])

_RECEIPTS_PER_USER = RateLimit("receipts", max_count=60, window_seconds=10 * 60)


@router.get("/credits")
def get_credits(runtime: AppRuntime, user_id: CurrentUserId) -> CreditsResponse:
    with runtime.sessions() as session:
        transactions = session.scalars(
            select(CreditTx).where(CreditTx.user_id == user_id).order_by(CreditTx.at.desc())
        )
        history = [CreditTxResponse.model_validate(row) for row in transactions]
    return CreditsResponse(balance=sum(row.delta for row in history), history=history)


@router.post("/purchases/verify")
@isolate_threads
def verify_purchase(
    runtime: AppRuntime, user_id: CurrentUserId, body: PurchaseVerification
) -> PurchaseResponse:
    runtime.rate_limiter.enforce_limit(_RECEIPTS_PER_USER, subject=user_id)
    store = runtime.integrations.app_stores.get(body.store)
    if store is None:
        raise StoreUnavailableError(f"Purchases through {body.store} are not configured.")
    verified = store.verify_receipt(body.receipt, product_id=body.pack_id)
    with runtime.sessions.begin() as session:
        return grant_purchase(session, user_id=user_id, request=body, verified=verified)
