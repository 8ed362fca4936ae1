from typing import Annotated, Literal

from pydantic import Field

from proofline.core.limits import MAX_LINE_CHARACTERS
from proofline.core.schemas import ApiModel, Id, LineText, Name, PastedText

PastedLink = Annotated[str, Field(min_length=1, max_length=4000)]


class PostingLink(ApiModel):
    url: PastedLink


class PostingText(ApiModel):
    text: PastedText
    url: PastedLink | None = None


class PostingUpdate(ApiModel):
    """Omitted fields keep their values."""

    title: Name | None = None
    company: Name | None = None
    motivation: Annotated[str, Field(max_length=MAX_LINE_CHARACTERS)] | None = None


class RequirementResponse(ApiModel):
    text: str
    is_required: bool
    coverage: Literal["covered", "gap", "not_checked"]


class QuestionResponse(ApiModel):
    id: str
    requirement: str
    subject: str
    prompt: str


class PostingResponse(ApiModel):
    """`title` and `company` are empty when pasted text does not name them."""

    id: str
    url: str | None
    title: str
    company: str
    location: str
    requirements: list[RequirementResponse]
    keywords: list[str]
    questions: list[QuestionResponse] = Field(description="Unanswered, required ones first")
    motivation: str
    existing_application_id: str | None


class PostingReadResponse(ApiModel):
    outcome: Literal["ok", "blocked", "closed", "unreadable"]
    posting: PostingResponse | None


class QuestionAnswer(ApiModel):
    """`answer` is null for "I don't have this". Without an entry id it goes to Additional."""

    answer: LineText | None
    job_id: Id | None = None
    education_id: Id | None = None


class DeclinedSkillResponse(ApiModel):
    id: str
    subject: str
