"""What the model is sent. The contact header is never part of it."""

from typing import Any

from proofline.drafts.line_state import get_final_text
from proofline.drafts.notes import get_note_budgets
from proofline.drafts.snapshot import Snapshot, SnapshotFact
from proofline.models.drafts import ChangeType, Decision, DraftLine, Section
from proofline.models.postings import Posting


class References:
    """Short names for ids (`E1`, `F1`), which a model copies more reliably than UUIDs."""

    def __init__(self, snapshot: Snapshot) -> None:
        self.by_id = {
            **{entry.id: f"E{number}" for number, entry in enumerate(snapshot.entries, 1)},
            **{fact.id: f"F{number}" for number, fact in enumerate(snapshot.facts, 1)},
        }
        self._ids = {reference: item_id for item_id, reference in self.by_id.items()}

    def get_id(self, reference: str) -> str:
        """Return an unknown reference as it is, so that the checker reports the citation."""
        return self._ids.get(reference, reference)

    def get_ids(self, references: list[str]) -> list[str]:
        return list(dict.fromkeys(self.get_id(reference) for reference in references))


def build_base_payload(snapshot: Snapshot, posting: Posting) -> dict[str, Any]:
    references = References(snapshot)
    facts_by_entry: dict[str | None, list[dict[str, Any]]] = {}
    for fact in snapshot.facts:
        if not fact.is_motivation:
            facts_by_entry.setdefault(fact.entry_id, []).append(_describe_fact(fact, references))
    return {
        "posting": {
            "company": posting.company,
            "title": posting.title,
            "requirements": [requirement["text"] for requirement in posting.requirements],
            "keywords": posting.keywords,
            "description": snapshot.posting_text,
        },
        "entries": [
            {
                "id": references.by_id[entry.id],
                **entry.model_dump(exclude={"id", "location"}),
                "facts": facts_by_entry.get(entry.id, []),
            }
            for entry in snapshot.entries
        ],
        "additional_facts": facts_by_entry.get(None, []),
    }


def _describe_fact(fact: SnapshotFact, references: References) -> dict[str, Any]:
    return {"id": references.by_id[fact.id], "text": fact.text, "on_resume": fact.is_on_resume}


def build_letter_fields(snapshot: Snapshot, *, school: str) -> dict[str, Any]:
    references = References(snapshot)
    motivations = [
        {"id": references.by_id[fact.id], "text": fact.text}
        for fact in snapshot.facts
        if fact.is_motivation
    ]
    return {
        "why_this_company": motivations[0] if motivations else None,
        "note_max_characters": {
            connection.value: budget
            for connection, budget in get_note_budgets(snapshot, school=school).items()
        },
    }


def describe_revision(
    snapshot: Snapshot, *, instruction: str, previous_lines: list[DraftLine]
) -> dict[str, Any]:
    references = References(snapshot)

    def describe_line(line: DraftLine) -> dict[str, Any]:
        position = (
            {"paragraph": line.paragraph_index + 1}
            if line.section == Section.LETTER
            else {"fact": references.by_id.get(line.original_fact_id or "")}
        )
        is_edited = line.decision == Decision.EDITED
        return {
            "section": line.section,
            **position,
            "text": (get_final_text(line) or "") if is_edited else line.new_text,
            "cites": [references.by_id[item] for item in line.fact_ids if item in references.by_id],
            "decision": line.decision,
        }

    return {
        "instruction": instruction,
        "previous_lines": [
            describe_line(line)
            for line in previous_lines
            if line.change_type != ChangeType.UNCHANGED or line.decision == Decision.EDITED
        ],
    }
