"""A draft with the rows around it, and the review state that its application caches."""

from dataclasses import dataclass
from functools import cached_property

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, aliased

from proofline.core.errors import ConflictError, NotFoundError
from proofline.drafts.line_state import is_in_layout, is_pending_change, needs_check
from proofline.drafts.snapshot import Snapshot
from proofline.models.applications import EDITABLE_STAGES, Application, Stage
from proofline.models.drafts import ACTIVE_STATUSES, Draft, DraftLine, DraftStatus, Section
from proofline.models.postings import Posting

_LATEST_DRAFT = aliased(Draft)


@dataclass
class DraftContext:
    draft: Draft
    application: Application
    posting: Posting
    lines: list[DraftLine]
    latest_draft: Draft

    @cached_property
    def snapshot(self) -> Snapshot:
        return Snapshot.model_validate(self.draft.snapshot)

    def set_snapshot(self, snapshot: Snapshot) -> None:
        self.snapshot = snapshot
        self.draft.snapshot = snapshot.model_dump()

    @property
    def is_current(self) -> bool:
        return self.application.ready_draft_id == self.draft.id

    @property
    def is_editable(self) -> bool:
        return (
            self.is_current
            and self.application.stage in EDITABLE_STAGES
            and self.latest_draft.status not in ACTIVE_STATUSES
        )

    def require_editable(self) -> None:
        if not self.is_editable:
            raise ConflictError("draft_locked", "The draft is not ready, being revised or applied.")

    @property
    def layout_lines(self) -> list[DraftLine]:
        """The lines that count toward approval under the application's layout."""
        layout = self.application.layout
        return [line for line in self.lines if is_in_layout(line, self.snapshot, layout)]


def load_lines(session: Session, *, draft_id: str) -> list[DraftLine]:
    query = select(DraftLine).filter_by(draft_id=draft_id).order_by(DraftLine.sort_index)
    return list(session.scalars(query))


def select_context_rows() -> Select[Draft, Application, Posting, Draft]:
    """Select each draft with its application, its posting and the application's latest draft."""
    return (
        select(Draft, Application, Posting, _LATEST_DRAFT)
        .join(Application, Application.id == Draft.application_id)
        .join(Posting, Posting.id == Application.posting_id)
        .join(_LATEST_DRAFT, _LATEST_DRAFT.id == Application.latest_draft_id)
    )


def load_draft_context(session: Session, *, user_id: str, draft_id: str) -> DraftContext:
    query = select_context_rows().where(Draft.id == draft_id, Draft.user_id == user_id)
    row = session.execute(query).first()
    if row is None:
        raise NotFoundError("Draft")
    draft, application, posting, latest_draft = row
    lines = load_lines(session, draft_id=draft_id) if draft.status == DraftStatus.READY else []
    return DraftContext(draft, application, posting, lines, latest_draft)


def refresh_review_state(context: DraftContext) -> None:
    """Update the tracker's counts, and withdraw the approval if a line needs review again."""
    application, lines = context.application, context.layout_lines
    pending_lines = [line for line in lines if is_pending_change(line)]
    application.pending_change_count = sum(line.section != Section.LETTER for line in pending_lines)
    application.unresolved_line_count = sum(needs_check(line) for line in lines)
    if pending_lines or application.unresolved_line_count:
        application.is_approved = False
    if application.stage in EDITABLE_STAGES:
        application.stage = Stage.APPROVED if application.is_approved else Stage.DRAFTED
