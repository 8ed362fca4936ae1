from fastapi import APIRouter

from proofline.accounts.authentication import CurrentUserId
from proofline.drafts.schemas import (
    DraftRequest,
    DraftResponse,
    LayoutChoice,
    LineDecision,
    RevisionRequest,
)
from proofline.runtime import AppRuntime

router = APIRouter(tags=["drafts"])


@router.post("/drafts")
def create_draft(runtime: AppRuntime, user_id: CurrentUserId, body: DraftRequest) -> DraftResponse:
    raise NotImplementedError


@router.get("/drafts/{draft_id}")
def get_draft(runtime: AppRuntime, user_id: CurrentUserId, draft_id: str) -> DraftResponse:
    raise NotImplementedError


@router.post("/drafts/{draft_id}/cancel")
def cancel_draft(runtime: AppRuntime, user_id: CurrentUserId, draft_id: str) -> DraftResponse:
    raise NotImplementedError


@router.post("/drafts/{draft_id}/revision")
def request_revision(
    runtime: AppRuntime, user_id: CurrentUserId, draft_id: str, body: RevisionRequest
) -> DraftResponse:
    raise NotImplementedError


@router.put("/drafts/{draft_id}/lines/{line_id}")
def decide_line(
    runtime: AppRuntime, user_id: CurrentUserId, draft_id: str, line_id: str, body: LineDecision
) -> DraftResponse:
    raise NotImplementedError


@router.put("/drafts/{draft_id}/layout")
def set_layout(
    runtime: AppRuntime, user_id: CurrentUserId, draft_id: str, body: LayoutChoice
) -> DraftResponse:
    raise NotImplementedError


@router.post("/drafts/{draft_id}/approval")
def approve_draft(runtime: AppRuntime, user_id: CurrentUserId, draft_id: str) -> DraftResponse:
    raise NotImplementedError
