from datetime import datetime
from typing import Annotated

from pydantic import Field

from proofline.accounts.schemas import Targets
from proofline.core.schemas import ApiModel, IdempotencyKey


class SearchRequest(ApiModel):
    titles: Annotated[Targets, Field(min_length=1)]
    cities: Targets = Field(description="Empty for any location")
    idempotency_key: IdempotencyKey
    can_spend_credit: bool = Field(False, description="Consent to buy searches if none is left")


class Role(ApiModel):
    title: str
    company: str
    city: str = Field(description="The location that matched, in the employer's words")
    other_location_count: int
    url: str
    reason: str


class RoleResponse(Role):
    application_id: str | None


class SearchResponse(ApiModel):
    titles: list[str]
    cities: list[str]
    results: list[RoleResponse]
    used_credit: bool
    employer_count: int
    boards_read_at: datetime = Field(description="The oldest read among the searched boards")
    created_at: datetime
