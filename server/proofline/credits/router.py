from fastapi import APIRouter
from sqlalchemy import select

from proofline.accounts.authentication import CurrentUserId
from proofline.credits.schemas import CreditsResponse, CreditTxResponse
from proofline.models.credits import CreditTx
from proofline.runtime import AppRuntime

router = APIRouter(tags=["credits"])


@router.get("/credits")
def get_credits(runtime: AppRuntime, user_id: CurrentUserId) -> CreditsResponse:
    with runtime.sessions() as session:
        transactions = session.scalars(
            select(CreditTx).where(CreditTx.user_id == user_id).order_by(CreditTx.at.desc())
        )
        history = [CreditTxResponse.model_validate(row) for row in transactions]
    return CreditsResponse(balance=sum(row.delta for row in history), history=history)
