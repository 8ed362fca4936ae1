"""A draft with the rows around it, and the review state that its application caches."""

from dataclasses import dataclass
from functools import cached_property

from sqlalchemy import select
from sqlalchemy.orm import Session

from proofline.drafts.line_state import is_in_layout, is_pending_change, needs_check
from proofline.drafts.snapshot import Snapshot
from proofline.models.applications import EDITABLE_STAGES, Application, Stage
from proofline.models.drafts import ACTIVE_STATUSES, Draft, DraftLine, Section
from proofline.models.postings import Posting
from proofline.models.queries import get_owned_row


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

    @property
    def layout_lines(self) -> list[DraftLine]:
        """The lines that count toward approval under the application's layout."""
        layout = self.application.layout
        return [line for line in self.lines if is_in_layout(line, self.snapshot, layout)]


def load_lines(session: Session, *, draft_id: str) -> list[DraftLine]:
    query = select(DraftLine).filter_by(draft_id=draft_id).order_by(DraftLine.sort_index)
    return list(session.scalars(query))


def load_draft_context(session: Session, *, user_id: str, draft_id: str) -> DraftContext:
    draft = get_owned_row(session, Draft, user_id=user_id, row_id=draft_id)
    application = get_owned_row(session, Application, user_id=user_id, row_id=draft.application_id)
    return DraftContext(
        draft=draft,
        application=application,
        posting=session.get_one(Posting, application.posting_id),
        lines=load_lines(session, draft_id=draft_id),
        latest_draft=session.get_one(Draft, application.latest_draft_id),
    )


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
