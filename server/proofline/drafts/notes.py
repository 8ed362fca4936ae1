"""Outreach notes. The app fills their `[name]`, `[school]` and `[employer]` slots."""

from sqlalchemy.orm import Session

from proofline.analysis.tracing import LineKind
from proofline.core.limits import MAX_NOTE_CHARACTERS
from proofline.drafts.findings import (
    StoredFinding,
    check_text,
    check_user_text,
    list_standing_verdicts,
)
from proofline.drafts.snapshot import Snapshot, create_snapshot
from proofline.facts.fact_base import load_fact_base
from proofline.models.applications import Application, Connection, OutreachNote
from proofline.models.drafts import Section
from proofline.models.postings import Posting

_NAME_ALLOWANCE_CHARACTERS = 6
SLOTS = {Connection.ALUMNI: "[school]", Connection.FORMER_COLLEAGUE: "[employer]"}
# These replace a model's note that is empty, lacks its slot or would not fit.
_STANDARD_NOTES = {
    Connection.ALUMNI: "Hi [name], we both went to [school]. "
    "Could I ask for 15 minutes to hear about your work at {company}?",
    Connection.FORMER_COLLEAGUE: "Hi [name], we both worked at [employer]. "
    "Could I ask for 15 minutes to hear about your move to {company}?",
}


def get_note_budgets(snapshot: Snapshot, *, school: str) -> dict[Connection, int]:
    """Return each note's maximum length with slots unfilled, for the longest possible filling."""

    def list_organizations(section: Section) -> list[str]:
        return [entry.organization for entry in snapshot.entries if entry.section == section]

    fillings = {
        Connection.ALUMNI: [school, *list_organizations(Section.EDUCATION)],
        Connection.FORMER_COLLEAGUE: list_organizations(Section.EXPERIENCE),
    }
    return {
        connection: MAX_NOTE_CHARACTERS
        - _NAME_ALLOWANCE_CHARACTERS
        - max(0, *(len(filling) - len(slot) for filling in [slot, *fillings[connection]]))
        for connection, slot in SLOTS.items()
    }


def build_note(
    snapshot: Snapshot, *, connection: Connection, text: str, cited_ids: list[str], budget: int
) -> OutreachNote:
    if len(text) > budget or text.count(SLOTS[connection]) != 1:
        text, cited_ids = _STANDARD_NOTES[connection].format(company=snapshot.company), []
    return OutreachNote(
        connection=connection, text=text, fact_ids=cited_ids, findings=[], is_edited=False
    )


def check_note_text(snapshot: Snapshot, note: OutreachNote, *, text: str) -> list[StoredFinding]:
    """Check `text`, which is the current text of `note` or is about to replace it."""
    check = check_user_text if note.is_edited else check_text
    findings = check(snapshot, text, kind=LineKind.outreach_note, cited_ids=note.fact_ids)
    return findings + list_standing_verdicts(
        snapshot, text, cited_ids=note.fact_ids, verified_text=note.text, findings=note.findings
    )


def save_note_edit(
    session: Session, *, application: Application, note: OutreachNote, text: str
) -> None:
    """Replace the text of `note` and check it against the current facts."""
    fact_base = load_fact_base(session, user_id=application.user_id)
    snapshot = create_snapshot(fact_base, session.get_one(Posting, application.posting_id))
    note.is_edited = True
    note.findings = check_note_text(snapshot, note, text=text)
    note.text = text
