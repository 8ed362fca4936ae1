from sqlalchemy import select
from sqlalchemy.orm import Session

from proofline.analysis.postings.coverage import check_coverage
from proofline.analysis.postings.questions import build_prompt, format_subject
from proofline.integrations.hiring_sites import normalize_posting_url
from proofline.models.applications import Application
from proofline.models.postings import Posting
from proofline.postings.answers import get_question_id, list_requirements, review_posting
from proofline.postings.schemas import PostingResponse, QuestionResponse, RequirementResponse


def save_posting(session: Session, *, posting: Posting) -> Posting:
    """Add posting, or return its undrafted copy with the corrections and motivation it has."""
    saved_posting = session.scalar(
        select(Posting)
        .filter_by(user_id=posting.user_id, url=posting.url, description=posting.description)
        .where(~select(Application.id).where(Application.posting_id == Posting.id).exists())
        .limit(1)
    )
    if saved_posting:
        return saved_posting
    session.add(posting)
    session.flush()
    return posting


def load_application_ids_by_url(session: Session, *, user_id: str) -> dict[str, str]:
    """Map each normalized link that the user has drafted to its newest application."""
    rows = session.execute(
        select(Posting.url, Application.id)
        .join(Application, Application.posting_id == Posting.id)
        .where(Application.user_id == user_id)
        .order_by(Application.created_at)
    )
    return {normalize_posting_url(url): application_id for url, application_id in rows if url}


def _find_existing_application_id(session: Session, *, posting: Posting) -> str | None:
    if posting.url:
        application_ids = load_application_ids_by_url(session, user_id=posting.user_id)
        return application_ids.get(normalize_posting_url(posting.url))
    return session.scalar(
        select(Application.id)
        .join(Posting, Application.posting_id == Posting.id)
        .where(Application.user_id == posting.user_id, Posting.description == posting.description)
        .order_by(Application.created_at.desc())
        .limit(1)
    )


def build_posting_response(session: Session, *, posting: Posting) -> PostingResponse:
    evidence, questions = review_posting(session, posting=posting)
    return PostingResponse(
        id=posting.id,
        url=posting.url,
        title=posting.title,
        company=posting.company,
        location=posting.location,
        requirements=[
            RequirementResponse(
                text=requirement.text,
                is_required=requirement.is_required,
                coverage=check_coverage(requirement.text, evidence),
            )
            for requirement in list_requirements(posting)
        ],
        keywords=posting.keywords,
        questions=[
            QuestionResponse(
                id=get_question_id(posting, question.subject),
                requirement=question.requirement,
                subject=format_subject(question.asked_terms),
                prompt=build_prompt(question.asked_terms),
            )
            for question in questions
        ],
        motivation=posting.motivation,
        existing_application_id=_find_existing_application_id(session, posting=posting),
    )
