from fastapi import APIRouter

from proofline.accounts.authentication import CurrentUserId
from proofline.applications import listing
from proofline.applications.schemas import (
    ApplicationSummary,
)
from proofline.runtime import AppRuntime

router = APIRouter(tags=["applications"])


@router.get("/applications")
def list_applications(runtime: AppRuntime, user_id: CurrentUserId) -> list[ApplicationSummary]:
    with runtime.sessions.begin() as session:
        return listing.load_summaries(session, user_id=user_id)
