"""The tracker's list, read as plain rows in one query."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from proofline.applications.schemas import ApplicationSummary
from proofline.models.applications import Application
from proofline.models.drafts import Draft
from proofline.models.postings import Posting

SUMMARY_QUERY = (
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
    rows = session.execute(SUMMARY_QUERY, {"user_id": user_id})
    return [ApplicationSummary.model_validate(row._asdict()) for row in rows]
