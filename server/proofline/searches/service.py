from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from proofline.analysis.roles.locations import build_target_keys, is_unrestricted
from proofline.analysis.roles.ranking import rank_candidates
from proofline.analysis.roles.reasons import build_reason
from proofline.analysis.roles.skills import find_shown_skills
from proofline.core.clock import get_current_time
from proofline.core.errors import ConflictError, ServiceUnavailableError
from proofline.integrations.hiring_sites import normalize_posting_url
from proofline.models.base import generate_id
from proofline.models.facts import Education, Fact, Job
from proofline.models.queries import lock_user
from proofline.models.searches import IndexedBoard, SearchRun
from proofline.postings.service import load_application_ids_by_url
from proofline.searches.allowance import consume_search, require_allowance
from proofline.searches.index import find_candidates
from proofline.searches.schemas import Role, RoleResponse, SearchRequest, SearchResponse

_MAX_RESULTS = 50


def run_search(session: Session, *, user_id: str, request: SearchRequest) -> SearchRun:
    """Search the index. Store the run and count it against the user only if it found a role."""
    user = lock_user(session, user_id=user_id)
    if earlier_run := _find_repeated_run(session, user_id, request):
        return earlier_run
    require_allowance(user, can_spend_credit=request.can_spend_credit)
    employer_count, boards_read_at = _get_index_status(session)
    run = SearchRun(
        id=generate_id(),
        user_id=user_id,
        idempotency_key=request.idempotency_key,
        titles=request.titles,
        cities=request.cities,
        results=[role.model_dump() for role in _find_roles(session, user_id, request)],
        used_credit=False,
        employer_count=employer_count,
        boards_read_at=boards_read_at,
        created_at=get_current_time(),
    )
    if run.results:
        run.used_credit = consume_search(session, user=user, run_id=run.id)
        session.add(run)
    return run


def find_latest_run(session: Session, *, user_id: str) -> SearchRun | None:
    # Sorting ids alone keeps the JSON column out of MySQL's sort buffer.
    query = select(SearchRun.id).filter_by(user_id=user_id).order_by(SearchRun.created_at.desc())
    run_id = session.scalar(query.limit(1))
    return session.get(SearchRun, run_id) if run_id else None


def build_search_response(session: Session, *, run: SearchRun) -> SearchResponse:
    """Applications are looked up on each call, since the user drafts after the search."""
    application_id_by_url = load_application_ids_by_url(session, user_id=run.user_id)
    return SearchResponse(
        titles=run.titles,
        cities=run.cities,
        results=[
            RoleResponse(
                **role, application_id=application_id_by_url.get(normalize_posting_url(role["url"]))
            )
            for role in run.results
        ],
        used_credit=run.used_credit,
        employer_count=run.employer_count,
        boards_read_at=run.boards_read_at,
        created_at=run.created_at,
    )


def _find_repeated_run(session: Session, user_id: str, request: SearchRequest) -> SearchRun | None:
    run = session.scalar(
        select(SearchRun).filter_by(user_id=user_id, idempotency_key=request.idempotency_key)
    )
    if run and (run.titles, run.cities) != (request.titles, request.cities):
        raise ConflictError("idempotency_conflict", "idempotencyKey was used with other targets.")
    return run


def _get_index_status(session: Session) -> tuple[int, datetime]:
    employer_count, oldest_read_at = session.execute(
        select(func.count(IndexedBoard.company.distinct()), func.min(IndexedBoard.read_at)).where(
            IndexedBoard.read_at.is_not(None)
        )
    ).one()
    if oldest_read_at is None:
        raise ServiceUnavailableError("search_unavailable", "The index holds no employer board.")
    return employer_count, oldest_read_at


def _find_roles(session: Session, user_id: str, request: SearchRequest) -> list[Role]:
    cities = [] if is_unrestricted(request.cities) else request.cities
    location_targets = build_target_keys(cities)
    if cities and not location_targets:
        return []
    employer_by_skill = _load_user_skills(session, user_id)
    matches = rank_candidates(
        find_candidates(session, titles=request.titles, location_keys=location_targets),
        titles=request.titles,
        location_targets=location_targets,
        user_skills=employer_by_skill,
    )
    return [
        Role(
            title=match.candidate.title,
            company=match.candidate.company,
            city=match.location.text,
            other_location_count=max(len(match.candidate.locations) - 1, 0),
            url=match.candidate.url,
            reason=build_reason(match, employer_by_skill),
        )
        for match in matches[:_MAX_RESULTS]
    ]


def _load_user_skills(session: Session, user_id: str) -> dict[str, str | None]:
    """Map each skill in the confirmed facts to an employer where it was used, if there is one."""
    rows = session.execute(
        select(Fact.text, Job.employer)
        .outerjoin(Job, Fact.job_id == Job.id)
        .outerjoin(Education, Fact.education_id == Education.id)
        .where(Fact.user_id == user_id, Fact.confirmed)
        .where(Job.confirmed.is_not(False), Education.confirmed.is_not(False))
        .order_by(Job.id.is_(None), Job.sort_index)
    )
    employer_by_skill: dict[str, str | None] = {}
    for text, employer in rows:
        for skill in find_shown_skills(text):
            employer_by_skill.setdefault(skill, employer or None)
    return employer_by_skill
