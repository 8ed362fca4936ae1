from proofline.drafts.context import DraftContext
from proofline.drafts.documents import build_documents
from proofline.drafts.findings import build_finding_responses
from proofline.drafts.lifecycle import MAX_REVISION_COUNT
from proofline.drafts.line_state import get_current_findings, get_final_text, needs_check
from proofline.drafts.schemas import CitedFactResponse, DraftLineResponse, DraftResponse
from proofline.drafts.snapshot import Snapshot
from proofline.models.drafts import DraftLine, DraftStatus, Section


def build_draft_response(context: DraftContext) -> DraftResponse:
    draft, application = context.draft, context.application
    is_ready = draft.status == DraftStatus.READY
    lines = [_build_line_response(line) for line in context.lines]
    return DraftResponse(
        id=draft.id,
        application_id=application.id,
        posting_id=application.posting_id,
        company=context.posting.company,
        title=context.posting.title,
        version=draft.version,
        status=draft.status,
        step=draft.step,
        created_at=draft.created_at,
        layout=application.layout,
        ready_draft_id=application.ready_draft_id,
        is_approved=context.is_current and application.is_approved,
        is_editable=context.is_editable,
        can_revise=context.is_editable and application.revisions_used < MAX_REVISION_COUNT,
        resume_lines=[line for line in lines if line.section != Section.LETTER],
        cover_letter_lines=[line for line in lines if line.section == Section.LETTER],
        facts=_list_cited_facts(context.snapshot, context.lines) if is_ready else [],
        documents=(
            build_documents(context.snapshot, context.lines, draft.letter_date)
            if is_ready
            else None
        ),
    )


def _build_line_response(line: DraftLine) -> DraftLineResponse:
    findings = get_current_findings(line)
    return DraftLineResponse(
        id=line.id,
        section=line.section,
        change_type=line.change_type,
        original_text=line.original_text,
        new_text=line.new_text,
        reason=line.reason,
        fact_ids=line.fact_ids,
        decision=line.decision,
        edited_text=line.edited_text,
        final_text=get_final_text(line),
        trace_status="check_this" if findings else "traced",
        findings=build_finding_responses(line.edited_text or line.new_text, findings),
        needs_check=needs_check(line),
    )


def _list_cited_facts(snapshot: Snapshot, lines: list[DraftLine]) -> list[CitedFactResponse]:
    cited_ids = {fact_id for line in lines for fact_id in line.fact_ids}
    headings = [
        CitedFactResponse(id=entry.id, text=entry.title, origin=entry.organization)
        for entry in snapshot.entries
        if entry.id in cited_ids
    ]
    facts = []
    for fact in snapshot.facts:
        if fact.id in cited_ids:
            entry = snapshot.entries_by_id.get(fact.entry_id or "")
            other_origin = "Why this company" if fact.is_motivation else "Additional"
            origin = entry.organization if entry else other_origin
            facts.append(CitedFactResponse(id=fact.id, text=fact.text, origin=origin))
    return facts + headings
