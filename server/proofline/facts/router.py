from fastapi import APIRouter

from proofline.accounts.authentication import CurrentUserId
from proofline.facts.schemas import FactBaseResponse, FactBaseUpdate
from proofline.runtime import AppRuntime

router = APIRouter(tags=["facts"])


@router.get("/facts")
def get_facts(runtime: AppRuntime, user_id: CurrentUserId) -> FactBaseResponse:
    raise NotImplementedError


@router.put("/facts")
def save_facts(
    runtime: AppRuntime, user_id: CurrentUserId, body: FactBaseUpdate
) -> FactBaseResponse:
    raise NotImplementedError
