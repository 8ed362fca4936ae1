from fastapi import APIRouter

from proofline.accounts.authentication import CurrentUserId
from proofline.core.rate_limits import RateLimit
from proofline.runtime import AppRuntime
from proofline.searches import service
from proofline.searches.schemas import SearchRequest, SearchResponse

router = APIRouter(tags=["searches"])

# An empty search costs nothing, so the allowance alone does not bound the load.
_SEARCHES_PER_USER = RateLimit("searches", max_count=30, window_seconds=10 * 60)


@router.post("/searches")
def create_search(
    runtime: AppRuntime, user_id: CurrentUserId, body: SearchRequest
) -> SearchResponse:
    runtime.rate_limiter.enforce_limit(_SEARCHES_PER_USER, subject=user_id)
    with runtime.sessions.begin() as session:
        run = service.run_search(session, user_id=user_id, request=body)
        return service.build_search_response(session, run=run)


@router.get("/searches/latest")
def get_latest_search(runtime: AppRuntime, user_id: CurrentUserId) -> SearchResponse | None:
    """Return the last search that found something, at no cost."""
    with runtime.sessions() as session:
        run = service.find_latest_run(session, user_id=user_id)
        return service.build_search_response(session, run=run) if run else None
