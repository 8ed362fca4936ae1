from fastapi import APIRouter

from proofline.accounts.authentication import CurrentUserId
from proofline.drafts import lifecycle, progress, review
from proofline.drafts.context import load_draft_context
from proofline.drafts.responses import build_draft_response
from proofline.drafts.schemas import (
    DraftRequest,
    DraftResponse,
    LayoutChoice,
    LineDecision,
    RevisionRequest,
)
from proofline.drafts.tasks import enqueue_draft
from proofline.runtime import AppRuntime

router = APIRouter(tags=["drafts"])
router.include_router(progress.router)


@router.post("/drafts")
def create_draft(runtime: AppRuntime, user_id: CurrentUserId, body: DraftRequest) -> DraftResponse:
    with runtime.sessions.begin() as session:
        context = lifecycle.create_draft(session, runtime.settings, user_id=user_id, request=body)
    if enqueue_draft(runtime, context.draft):
        return build_draft_response(context)
    return get_draft(runtime, user_id, context.draft.id)


@router.get("/drafts/{draft_id}")
def get_draft(runtime: AppRuntime, user_id: CurrentUserId, draft_id: str) -> DraftResponse:
    with runtime.sessions() as session:
        context = load_draft_context(session, user_id=user_id, draft_id=draft_id)
    return build_draft_response(context)


@router.post("/drafts/{draft_id}/cancel")
def cancel_draft(runtime: AppRuntime, user_id: CurrentUserId, draft_id: str) -> DraftResponse:
    with runtime.sessions.begin() as session:
        draft = lifecycle.lock_draft(session, user_id=user_id, draft_id=draft_id)
        lifecycle.cancel_draft(session, draft)
    progress.publish_progress(runtime, draft_id=draft_id)
    return get_draft(runtime, user_id, draft_id)


@router.post("/drafts/{draft_id}/revision")
def request_revision(
    runtime: AppRuntime, user_id: CurrentUserId, draft_id: str, body: RevisionRequest
) -> DraftResponse:
    with runtime.sessions.begin() as session:
        revision = lifecycle.create_revision(
            session, runtime.settings, user_id=user_id, draft_id=draft_id, request=body
        )
    enqueue_draft(runtime, revision)
    return get_draft(runtime, user_id, revision.id)


@router.put("/drafts/{draft_id}/lines/{line_id}")
def decide_line(
    runtime: AppRuntime, user_id: CurrentUserId, draft_id: str, line_id: str, body: LineDecision
) -> DraftResponse:
    with runtime.sessions.begin() as session:
        context = review.lock_editable_draft(session, user_id=user_id, draft_id=draft_id)
        review.decide_line(session, context, line_id=line_id, decision=body)
    return build_draft_response(context)


@router.put("/drafts/{draft_id}/layout")
def set_layout(
    runtime: AppRuntime, user_id: CurrentUserId, draft_id: str, body: LayoutChoice
) -> DraftResponse:
    with runtime.sessions.begin() as session:
        context = review.lock_editable_draft(session, user_id=user_id, draft_id=draft_id)
        review.set_layout(context, layout=body.layout)
    return build_draft_response(context)


@router.post("/drafts/{draft_id}/approval")
def approve_draft(runtime: AppRuntime, user_id: CurrentUserId, draft_id: str) -> DraftResponse:
    with runtime.sessions.begin() as session:
        context = review.lock_editable_draft(session, user_id=user_id, draft_id=draft_id)
        review.approve_draft(context)
    return build_draft_response(context)
