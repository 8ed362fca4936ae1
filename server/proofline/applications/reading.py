"""Reads applications. The list is one query that returns plain rows."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from proofline.applications.schemas import (
    ApplicationDetail,
    ApplicationSummary,
    ContactResponse,
    OutreachNoteResponse,
)
from proofline.core.errors import NotFoundError
from proofline.drafts.findings import build_finding_responses
from proofline.models.applications import Application, Contact, OutreachNote
from proofline.models.drafts import Draft
from proofline.models.postings import Posting

_SUMMARY_QUERY = (
    select(
        Application.id,
        Application.posting_id,
        Posting.company,
        Posting.title,
        Application.stage,
        Application.applied_at,
        Application.follow_up_date,
        Application.has_followed_up,
        Application.deadline,
        Application.created_at,
        Application.ready_draft_id,
        Application.latest_draft_id,
        Draft.status.label("latest_draft_status"),
        Application.is_approved,
        Application.pending_change_count,
        Application.unresolved_line_count,
    )
    .join(Posting, Posting.id == Application.posting_id)
    .join(Draft, Draft.id == Application.latest_draft_id)
    .where(Application.user_id == bindparam("user_id"))
    .order_by(Application.created_at.desc(), Application.id)
)


def load_summaries(session: Session, *, user_id: str) -> list[ApplicationSummary]:
    """Return the user's applications, newest first."""
    rows = session.execute(_SUMMARY_QUERY, {"user_id": user_id})
    return [ApplicationSummary.model_validate(row._asdict()) for row in rows]


def load_detail(session: Session, *, user_id: str, application_id: str) -> ApplicationDetail:
    """Raise NotFoundError if the application is absent or belongs to another user."""
    session.flush()
    query = _SUMMARY_QUERY.add_columns(Posting.url, Posting.location, Application.notes).where(
        Application.id == application_id
    )
    row = session.execute(query, {"user_id": user_id}).one_or_none()
    if row is None:
        raise NotFoundError(Application.__name__)
    notes = session.scalars(
        select(OutreachNote)
        .filter_by(application_id=application_id)
        .order_by(OutreachNote.connection)
    ).all()
    contacts = session.scalars(
        select(Contact).filter_by(application_id=application_id).order_by(Contact.contacted_on)
    ).all()
    return ApplicationDetail(
        **row._asdict(),
        outreach_notes=[
            OutreachNoteResponse(
                connection=note.connection,
                text=note.text,
                findings=build_finding_responses(note.text, note.findings),
            )
            for note in notes
        ],
        contacts=[ContactResponse.model_validate(contact) for contact in contacts],
    )
