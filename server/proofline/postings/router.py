from fastapi import APIRouter

from proofline.accounts.authentication import CurrentUserId
from proofline.postings.schemas import (
    DeclinedSkillResponse,
    PostingLink,
    PostingReadResponse,
    PostingResponse,
    PostingText,
    PostingUpdate,
    QuestionAnswer,
)
from proofline.runtime import AppRuntime

router = APIRouter(tags=["postings"])


@router.post("/postings/read")
def read_posting(
    runtime: AppRuntime, user_id: CurrentUserId, body: PostingLink
) -> PostingReadResponse:
    raise NotImplementedError


@router.post("/postings/text")
def read_posting_text(
    runtime: AppRuntime, user_id: CurrentUserId, body: PostingText
) -> PostingReadResponse:
    raise NotImplementedError


@router.get("/postings/{posting_id}")
def get_posting(runtime: AppRuntime, user_id: CurrentUserId, posting_id: str) -> PostingResponse:
    raise NotImplementedError


@router.patch("/postings/{posting_id}")
def update_posting(
    runtime: AppRuntime, user_id: CurrentUserId, posting_id: str, body: PostingUpdate
) -> PostingResponse:
    raise NotImplementedError


@router.put("/postings/{posting_id}/questions/{question_id}")
def answer_question(
    runtime: AppRuntime,
    user_id: CurrentUserId,
    posting_id: str,
    question_id: str,
    body: QuestionAnswer,
) -> PostingResponse:
    raise NotImplementedError


@router.get("/declined-skills")
def list_declined_skills(
    runtime: AppRuntime, user_id: CurrentUserId
) -> list[DeclinedSkillResponse]:
    raise NotImplementedError


@router.delete("/declined-skills/{declined_skill_id}", status_code=204)
def delete_declined_skill(
    runtime: AppRuntime, user_id: CurrentUserId, declined_skill_id: str
) -> None:
    raise NotImplementedError
