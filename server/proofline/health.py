from fastapi import APIRouter
from sqlalchemy import select

from proofline.core.schemas import ApiModel
from proofline.runtime import AppRuntime

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(ApiModel):
    status: str = "ok"


@router.get("/live")
async def get_liveness() -> HealthResponse:
    return HealthResponse()


@router.get("/ready")
def get_readiness(runtime: AppRuntime) -> HealthResponse:
    """Answer 503 unless MySQL and Redis both respond."""
    with runtime.sessions() as session:
        session.execute(select(1))
    runtime.redis.ping()
    return HealthResponse()
