"""The worker's two transactions: claiming a draft and storing its result."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from proofline.core.clock import get_current_time
from proofline.drafts.context import DraftContext, load_lines, refresh_review_state
from proofline.drafts.lifecycle import end_draft, lock_draft
from proofline.drafts.recheck import recheck_drafts
from proofline.drafts.revision import merge_revision
from proofline.drafts.snapshot import create_snapshot
from proofline.drafts.writer import DraftInput, WrittenDraft
from proofline.facts.fact_base import load_fact_base
from proofline.models.accounts import User
from proofline.models.applications import EDITABLE_STAGES, Application, OutreachNote
from proofline.models.drafts import DraftStatus, DraftStep
from proofline.models.postings import Posting


def claim_draft(session: Session, *, user_id: str, draft_id: str) -> DraftInput | None:
    """Move a queued draft to `running`. Return None if it was cancelled or already claimed."""
    draft = lock_draft(session, user_id=user_id, draft_id=draft_id)
    if draft.status != DraftStatus.QUEUED:
        return None
    draft.status, draft.step = DraftStatus.RUNNING, DraftStep.WRITING
    application = session.get_one(Application, draft.application_id)
    posting = session.get_one(Posting, application.posting_id)
    previous_id = application.ready_draft_id
    return DraftInput(
        snapshot=create_snapshot(load_fact_base(session, user_id=user_id), posting),
        posting=posting,
        school=session.execute(select(User.school).filter_by(id=user_id)).scalar_one(),
        deadline_at=draft.deadline_at,
        instruction=draft.instruction,
        previous_lines=load_lines(session, draft_id=previous_id) if previous_id else [],
    )


def store_result(
    session: Session, *, user_id: str, draft_id: str, draft_input: DraftInput, written: WrittenDraft
) -> None:
    """Make the draft ready. A late result is discarded, as is a revision of applied documents."""
    draft = lock_draft(session, user_id=user_id, draft_id=draft_id)
    if draft.status != DraftStatus.RUNNING:
        return
    application = session.get_one(Application, draft.application_id)
    is_applied = draft.is_revision and application.stage not in EDITABLE_STAGES
    if is_applied or draft.deadline_at < get_current_time():
        end_draft(session, draft, status=DraftStatus.FAILED)
        return

    lines = written.lines
    if application.ready_draft_id:
        previous_lines = load_lines(session, draft_id=application.ready_draft_id)
        lines = merge_revision(previous_lines, lines, written.mentioned_fact_ids)
        application.revisions_used += 1
        # A revision can drop or reorder sentences without leaving a pending line.
        application.is_approved = False
    for sort_index, line in enumerate(lines):
        line.user_id, line.draft_id, line.sort_index = user_id, draft_id, sort_index
    session.add_all(lines)
    _store_notes(session, application=application, notes=written.notes)

    draft.status = DraftStatus.READY
    application.ready_draft_id = draft.id
    context = DraftContext(draft, application, draft_input.posting, lines, latest_draft=draft)
    context.set_snapshot(draft_input.snapshot)
    refresh_review_state(context)
    if draft.needs_recheck:
        recheck_drafts(session, user_id=user_id, posting_id=application.posting_id)


def _store_notes(session: Session, *, application: Application, notes: list[OutreachNote]) -> None:
    stored_notes = session.scalars(select(OutreachNote).filter_by(application_id=application.id))
    stored_by_connection = {note.connection: note for note in stored_notes}
    for note in notes:
        stored = stored_by_connection.get(note.connection)
        if stored is None:
            note.user_id, note.application_id = application.user_id, application.id
            session.add(note)
        elif not stored.is_edited:
            stored.text, stored.fact_ids, stored.findings = note.text, note.fact_ids, note.findings
