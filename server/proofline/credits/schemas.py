from datetime import datetime

from proofline.core.schemas import ApiModel
from proofline.models.credits import CreditKind


class CreditTxResponse(ApiModel):
    id: str
    delta: int
    kind: CreditKind
    detail: str
    at: datetime


class CreditsResponse(ApiModel):
    balance: int
    history: list[CreditTxResponse]
