"""Keeps drafts that are not yet applied true to the fact base."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from proofline.drafts.context import DraftContext, refresh_review_state, select_context_rows
from proofline.drafts.findings import check_edited_text, check_new_text, resolve_citations
from proofline.drafts.line_state import get_current_findings
from proofline.drafts.notes import check_note_text
from proofline.drafts.snapshot import Snapshot, create_snapshot
from proofline.facts.fact_base import load_fact_base
from proofline.models.applications import EDITABLE_STAGES, Application, OutreachNote
from proofline.models.drafts import ChangeType, Decision, Draft, DraftLine, DraftStatus
from proofline.models.postings import Posting


def recheck_drafts(session: Session, *, user_id: str, posting_id: str | None = None) -> None:
    """Apply changed facts and postings to editable drafts. The caller holds the user lock."""
    session.flush()
    for draft in session.scalars(
        select(Draft).filter_by(user_id=user_id, status=DraftStatus.RUNNING)
    ):
        draft.needs_recheck = True
    query = select_context_rows().where(
        Application.user_id == user_id,
        Application.ready_draft_id == Draft.id,
        Application.stage.in_(EDITABLE_STAGES),
    )
    if posting_id:
        query = query.where(Posting.id == posting_id)
    contexts = [
        DraftContext(draft, application, posting, lines=[], latest_draft=latest)
        for draft, application, posting, latest in session.execute(query)
    ]
    if not contexts:
        return
    fact_base = load_fact_base(session, user_id=user_id)
    changes = []
    for context in contexts:
        previous = context.snapshot
        current = create_snapshot(fact_base, context.posting)
        if current.restrict_to_ids(previous.used_ids) != previous:
            changes.append((context, current))
    if changes:
        _apply_snapshots(session, changes)


def _apply_snapshots(session: Session, changes: list[tuple[DraftContext, Snapshot]]) -> None:
    """Load the lines and notes of all the changed drafts with two queries."""
    lines: dict[str, list[DraftLine]] = {context.draft.id: context.lines for context, _ in changes}
    for line in session.scalars(select(DraftLine).where(DraftLine.draft_id.in_(lines))):
        lines[line.draft_id].append(line)
    notes: dict[str, list[OutreachNote]] = {context.application.id: [] for context, _ in changes}
    for note in session.scalars(select(OutreachNote).where(OutreachNote.application_id.in_(notes))):
        notes[note.application_id].append(note)
    for context, current in changes:
        for note in notes[context.application.id]:
            if note.is_edited or _has_changed(context.snapshot, current, cited_ids=note.fact_ids):
                note.findings = check_note_text(current, note, text=note.text)
        _apply_snapshot(context, current.restrict_to_ids(context.snapshot.used_ids))


def _apply_snapshot(context: DraftContext, current: Snapshot) -> None:
    for line in context.lines:
        _relocate_line(current, line)
        if _is_outdated(context.snapshot, current, line):
            _recheck_line(current, line)
        elif line.edited_text:
            # An edit may rest on facts that its line does not cite.
            _recheck_edit(current, line)
    context.set_snapshot(current)
    refresh_review_state(context)


def _relocate_line(snapshot: Snapshot, line: DraftLine) -> None:
    """Follow a fact that moved to another entry, and a job whose kind changed."""
    if fact := snapshot.facts_by_id.get(line.original_fact_id or ""):
        line.entry_id = fact.entry_id
    if fact or line.entry_id in snapshot.entries_by_id:
        line.section = snapshot.get_section(line.entry_id)


def _has_changed(previous: Snapshot, current: Snapshot, *, cited_ids: list[str]) -> bool:
    """Return whether the cited facts, their headings or the posting's names differ."""
    previous_inputs, current_inputs = (
        (resolve_citations(snapshot, cited_ids), snapshot.company, snapshot.role_title)
        for snapshot in (previous, current)
    )
    return previous_inputs != current_inputs


def _is_outdated(previous: Snapshot, current: Snapshot, line: DraftLine) -> bool:
    """A verdict that cleared `line` survives a new heading, unless the rules see a difference."""
    if not _has_changed(previous, current, cited_ids=line.fact_ids):
        return False
    previous_texts, current_texts = (
        [citation.text for citation in resolve_citations(snapshot, line.fact_ids)]
        for snapshot in (previous, current)
    )
    if previous_texts != current_texts:
        return True
    return check_new_text(previous, line) != check_new_text(current, line)


def _recheck_line(snapshot: Snapshot, line: DraftLine) -> None:
    if line.original_fact_id:
        fact = snapshot.facts_by_id.get(line.original_fact_id)
        line.original_text = fact.text if fact else None
        if fact and line.change_type == ChangeType.UNCHANGED:
            line.new_text = fact.text
    accepted_findings = get_current_findings(line)
    line.findings = check_new_text(snapshot, line)
    if line.decision == Decision.EDITED:
        _recheck_edit(snapshot, line)
    elif line.decision == Decision.APPROVED and line.findings not in ([], accepted_findings):
        line.decision, line.is_confirmed = Decision.PENDING, False


def _recheck_edit(snapshot: Snapshot, line: DraftLine) -> None:
    findings = check_edited_text(snapshot, line)
    if findings != line.edit_findings:
        line.edit_findings, line.is_confirmed = findings, False
