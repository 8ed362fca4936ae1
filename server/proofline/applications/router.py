from fastapi import APIRouter

from proofline.accounts.authentication import CurrentUserId
from proofline.applications.schemas import (
    ApplicationSummary,
)
from proofline.runtime import AppRuntime

router = APIRouter(tags=["applications"])


@router.get("/applications")
def list_applications(runtime: AppRuntime, user_id: CurrentUserId) -> list[ApplicationSummary]:
    raise NotImplementedError
