"""Turns the model's answers into unchecked lines. Headings never come from an answer."""

from proofline.drafts.answers import BulletChange, LetterAnswer, ResumeAnswer, WrittenLine
from proofline.drafts.payloads import References
from proofline.drafts.snapshot import Snapshot, SnapshotFact
from proofline.models.drafts import ChangeType, Decision, DraftLine, Section

_MAX_SKILL_LINE_COUNT = 3


class LineBuilder:
    def __init__(self, snapshot: Snapshot) -> None:
        self._snapshot = snapshot
        self._references = References(snapshot)

    def build_resume_lines(self, answer: ResumeAnswer) -> list[DraftLine]:
        changes = {self._references.get_id(change.fact): change for change in answer.changes}
        bullets = [
            self._build_bullet(fact, changes.get(fact.id))
            for fact in self._snapshot.facts
            if fact.is_on_resume
        ]
        additions = [
            self._build_addition(addition, self._references.get_id(addition.entry))
            for addition in answer.additions
        ]
        summary = self._build_added_line(answer.summary, Section.SUMMARY)
        skill_lines = [
            self._build_added_line(line, Section.SKILLS)
            for line in answer.skill_lines[:_MAX_SKILL_LINE_COUNT]
        ]
        return bullets + [line for line in (*additions, summary, *skill_lines) if line.new_text]

    def build_letter_lines(self, answer: LetterAnswer) -> list[DraftLine]:
        return [
            self._build_added_line(sentence, Section.LETTER, paragraph_index=paragraph_index)
            for paragraph_index, paragraph in enumerate(answer.paragraphs)
            for sentence in paragraph.sentences
            if sentence.text
        ]

    def _build_bullet(self, fact: SnapshotFact, change: BulletChange | None) -> DraftLine:
        line = DraftLine(
            section=self._snapshot.get_section(fact.entry_id),
            entry_id=fact.entry_id,
            original_fact_id=fact.id,
            original_text=fact.text,
            change_type=ChangeType.UNCHANGED,
            new_text=fact.text,
            reason="",
            fact_ids=[fact.id],
            findings=[],
            paragraph_index=0,
            decision=Decision.PENDING,
        )
        if change and change.action == "remove":
            line.change_type, line.new_text, line.reason = ChangeType.REMOVED, "", change.reason
        elif change and change.text not in ("", fact.text):
            line.change_type = ChangeType.REWORDED
            line.new_text, line.reason = change.text, change.reason
            line.fact_ids = self._references.get_ids([change.fact, *change.cites])
        return line

    def _build_addition(self, addition: WrittenLine, entry_id: str) -> DraftLine:
        known_id = entry_id if entry_id in self._snapshot.entries_by_id else None
        section = self._snapshot.get_section(known_id)
        return self._build_added_line(addition, section, entry_id=known_id)

    def _build_added_line(
        self,
        written: WrittenLine,
        section: Section,
        *,
        entry_id: str | None = None,
        paragraph_index: int = 0,
    ) -> DraftLine:
        return DraftLine(
            section=section,
            entry_id=entry_id,
            change_type=ChangeType.ADDED,
            new_text=written.text,
            reason=written.reason,
            fact_ids=self._references.get_ids(written.cites),
            findings=[],
            paragraph_index=paragraph_index,
            decision=Decision.PENDING,
        )
