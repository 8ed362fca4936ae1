"""Keeps drafts that are not yet applied true to the fact base."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from proofline.drafts.context import DraftContext, load_draft_context, refresh_review_state
from proofline.drafts.findings import check_edited_text, check_new_text, resolve_citations
from proofline.drafts.line_state import get_current_findings
from proofline.drafts.notes import find_note_findings
from proofline.drafts.snapshot import Snapshot, create_snapshot
from proofline.facts.fact_base import load_fact_base
from proofline.models.applications import EDITABLE_STAGES, Application, OutreachNote
from proofline.models.drafts import ChangeType, Decision, Draft, DraftLine
from proofline.models.postings import Posting


def recheck_drafts(session: Session, *, user_id: str, application_id: str | None = None) -> None:
    """Apply edited and deleted facts to editable drafts. The caller holds the user lock."""
    session.flush()
    query = (
        select(Draft, Posting)
        .join(Application, Application.ready_draft_id == Draft.id)
        .join(Posting, Posting.id == Application.posting_id)
        .where(Application.user_id == user_id, Application.stage.in_(EDITABLE_STAGES))
    )
    if application_id:
        query = query.where(Application.id == application_id)
    rows = session.execute(query).all()
    if not rows:
        return
    fact_base = load_fact_base(session, user_id=user_id)
    for draft, posting in rows:
        previous = Snapshot.model_validate(draft.snapshot)
        current = create_snapshot(fact_base, posting).restrict_to_ids(previous.used_ids)
        if current != previous:
            context = load_draft_context(session, user_id=user_id, draft_id=draft.id)
            apply_snapshot(session, context, current)


def apply_snapshot(session: Session, context: DraftContext, current: Snapshot) -> None:
    previous = context.snapshot

    def has_changed(cited_ids: list[str]) -> bool:
        return resolve_citations(previous, cited_ids) != resolve_citations(current, cited_ids)

    for line in context.lines:
        if has_changed(line.fact_ids):
            recheck_line(current, line)
        elif line.edited_text:
            # An edit may rest on facts that its line does not cite.
            recheck_edit(current, line)
    notes = session.scalars(select(OutreachNote).filter_by(application_id=context.application.id))
    for note in notes:
        if note.is_edited or has_changed(note.fact_ids):
            note.findings = find_note_findings(current, note)
    context.set_snapshot(current)
    refresh_review_state(context)


def recheck_line(snapshot: Snapshot, line: DraftLine) -> None:
    if line.original_fact_id:
        fact = snapshot.facts_by_id.get(line.original_fact_id)
        line.original_text = fact.text if fact else None
        if fact and line.change_type == ChangeType.UNCHANGED:
            line.new_text = fact.text
    accepted_findings = get_current_findings(line)
    line.findings = check_new_text(snapshot, line)
    if line.decision == Decision.EDITED:
        recheck_edit(snapshot, line)
    elif line.decision == Decision.APPROVED and line.findings not in ([], accepted_findings):
        line.decision, line.is_confirmed = Decision.PENDING, False


def recheck_edit(snapshot: Snapshot, line: DraftLine) -> None:
    findings = check_edited_text(snapshot, line)
    if findings != line.edit_findings:
        line.edit_findings, line.is_confirmed = findings, False
