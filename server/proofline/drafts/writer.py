"""The two model rounds of a draft. Nothing here touches the database."""

import asyncio
import threading
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from importlib.resources import files

import structlog

from proofline.analysis.tracing import LineKind
from proofline.core.clock import get_current_time
from proofline.drafts import payloads, verification
from proofline.drafts.answers import LetterAnswer, ResumeAnswer, VerificationAnswer
from proofline.drafts.findings import check_new_text, check_text
from proofline.drafts.line_builder import LineBuilder
from proofline.drafts.notes import build_note, get_note_budgets
from proofline.drafts.snapshot import Snapshot
from proofline.integrations.llm import LlmClient, ModelError
from proofline.models.applications import Connection, OutreachNote
from proofline.models.drafts import DraftLine, Section
from proofline.models.postings import Posting

logger = structlog.get_logger()

# Verification ends this long before the deadline, so that the draft can still be stored.
_STORAGE_MARGIN = timedelta(seconds=3)
# Threads share one core. Checking one draft at a time leaves the others a turn to call the model.
_RULE_CHECK_LOCK = threading.Lock()


@dataclass(frozen=True)
class DraftInput:
    snapshot: Snapshot
    posting: Posting
    school: str
    deadline_at: datetime
    instruction: str | None
    previous_lines: list[DraftLine]


@dataclass(frozen=True)
class WrittenDraft:
    lines: list[DraftLine]
    notes: list[OutreachNote]
    mentioned_fact_ids: set[str]


@cache
def _load_prompt(*names: str) -> str:
    directory = files("proofline.drafts") / "prompts"
    return "\n".join((directory / f"{name}.md").read_text(encoding="utf-8") for name in names)


def _create_timeout(deadline_at: datetime) -> asyncio.Timeout:
    return asyncio.timeout((deadline_at - get_current_time()).total_seconds())


async def write_documents(llm: LlmClient, draft_input: DraftInput) -> WrittenDraft:
    """Run round one, whose result is unchecked. Raise ModelError or TimeoutError."""
    snapshot = draft_input.snapshot
    resume_payload = payloads.build_base_payload(snapshot, draft_input.posting)
    letter_payload = resume_payload | payloads.build_letter_fields(
        snapshot, school=draft_input.school
    )
    revision_prompts = []
    if draft_input.instruction:
        revision_prompts.append("revision")
        for payload, is_letter in ((resume_payload, False), (letter_payload, True)):
            payload["revision"] = payloads.describe_revision(
                snapshot,
                instruction=draft_input.instruction,
                previous_lines=[
                    line
                    for line in draft_input.previous_lines
                    if (line.section == Section.LETTER) == is_letter
                ],
            )

    async with _create_timeout(draft_input.deadline_at):
        resume, letter = await asyncio.gather(
            llm.request_answer(
                instructions=_load_prompt("evidence", "resume", *revision_prompts),
                payload=resume_payload,
                answer_type=ResumeAnswer,
            ),
            llm.request_answer(
                instructions=_load_prompt("evidence", "letter", *revision_prompts),
                payload=letter_payload,
                answer_type=LetterAnswer,
            ),
        )
    return _build_written_draft(draft_input, resume, letter)


def _build_written_draft(
    draft_input: DraftInput, resume: ResumeAnswer, letter: LetterAnswer
) -> WrittenDraft:
    snapshot = draft_input.snapshot
    builder = LineBuilder(snapshot)
    references = payloads.References(snapshot)
    budgets = get_note_budgets(snapshot, school=draft_input.school)
    written_notes = {
        Connection.ALUMNI: letter.alumni_note,
        Connection.FORMER_COLLEAGUE: letter.former_colleague_note,
    }
    return WrittenDraft(
        lines=builder.build_resume_lines(resume) + builder.build_letter_lines(letter),
        notes=[
            build_note(
                snapshot,
                connection=connection,
                text=note.text,
                cited_ids=references.get_ids(note.cites),
                budget=budgets[connection],
            )
            for connection, note in written_notes.items()
        ],
        mentioned_fact_ids={references.get_id(change.fact) for change in resume.changes},
    )


async def check_documents(llm: LlmClient, draft_input: DraftInput, written: WrittenDraft) -> None:
    """Run the rule checker while round two is in flight, then apply its verdicts."""
    snapshot = draft_input.snapshot
    items = verification.select_verifiable(written.lines, written.notes)
    answer, _ = await asyncio.gather(
        _request_verdicts(llm, draft_input, items),
        asyncio.to_thread(_apply_rules, snapshot, written),
    )
    verification.apply_verdicts(snapshot, items, answer)


def _apply_rules(snapshot: Snapshot, written: WrittenDraft) -> None:
    with _RULE_CHECK_LOCK:
        for line in written.lines:
            line.findings = check_new_text(snapshot, line)
        for note in written.notes:
            note.findings = check_text(
                snapshot, note.text, kind=LineKind.outreach_note, cited_ids=note.fact_ids
            )


async def _request_verdicts(
    llm: LlmClient, draft_input: DraftInput, items: list[verification.Verifiable]
) -> VerificationAnswer:
    """Return no verdicts on failure, so that the draft arrives with its uncertain findings."""
    try:
        async with _create_timeout(draft_input.deadline_at - _STORAGE_MARGIN):
            return await llm.request_answer(
                instructions=_load_prompt("verification"),
                payload=verification.build_verification_payload(draft_input.snapshot, items),
                answer_type=VerificationAnswer,
            )
    except (ModelError, TimeoutError) as error:
        logger.warning("verification_failed", cause=repr(error))
        return VerificationAnswer(verdicts=[])
