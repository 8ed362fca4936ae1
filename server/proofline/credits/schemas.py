from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from proofline.core.schemas import ApiModel
from proofline.integrations.app_stores.models import StoreName
from proofline.models.credits import CreditKind

PackId = Literal["credits_10", "credits_25"]


class CreditTxResponse(ApiModel):
    id: str
    delta: int
    kind: CreditKind
    detail: str
    at: datetime


class CreditsResponse(ApiModel):
    balance: int
    history: list[CreditTxResponse]


class PurchaseVerification(ApiModel):
    """`receipt` is Apple's signed transaction or Google's purchase token."""

    store: StoreName
    pack_id: PackId
    # The minimum excludes "." and "..", which would change the path of Google's URL.
    receipt: Annotated[str, Field(min_length=3, max_length=16_000)]


class PurchaseResponse(ApiModel):
    status: Literal["granted", "already_granted"]
    credit_count: int
    balance: int
