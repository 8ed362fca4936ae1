"""Runs the rule checker against a snapshot, and converts findings for storage and the API."""

from dataclasses import asdict, replace
from typing import Any

from proofline.analysis.tracing import CitedFact, Finding, LineKind, PostingContext, check_line
from proofline.drafts.denials import find_denied_skills
from proofline.drafts.schemas import FindingResponse
from proofline.drafts.snapshot import Snapshot
from proofline.models.drafts import PIVOT_SECTIONS, ChangeType, DraftLine, Section

StoredFinding = dict[str, Any]

# The kind of a finding that the verification call made, which the rules cannot reproduce.
VERIFICATION_KIND = "verification"


def resolve_citations(snapshot: Snapshot, cited_ids: list[str]) -> list[CitedFact]:
    """Return the cited facts and headings. Ids that `snapshot` lacks are skipped."""
    citations = []
    for cited_id in cited_ids:
        fact = snapshot.facts_by_id.get(cited_id)
        entry = snapshot.entries_by_id.get(fact.entry_id or "" if fact else cited_id)
        text = fact.text if fact else ""
        if entry:
            citations.append(
                CitedFact(text, entry.organization, entry.title, entry.start_date, entry.end_date)
            )
        elif fact:
            citations.append(CitedFact(text))
    return citations


def is_cited_verbatim(snapshot: Snapshot, span: str, *, cited_ids: list[str]) -> bool:
    citations = resolve_citations(snapshot, cited_ids)
    return any(span.casefold() in citation.text.casefold() for citation in citations)


def list_standing_verdicts(
    snapshot: Snapshot,
    text: str,
    *,
    cited_ids: list[str],
    verified_text: str,
    findings: list[StoredFinding],
) -> list[StoredFinding]:
    """Return the verification findings on `verified_text` that still apply, relocated to `text`.

    A finding applies until its words leave `text` or appear in a cited fact.
    """
    verdicts = []
    for finding in findings:
        span = verified_text[finding["start"] : finding["end"]]
        start = text.find(span)
        is_present = finding["kind"] == VERIFICATION_KIND and start >= 0
        if is_present and not is_cited_verbatim(snapshot, span, cited_ids=cited_ids):
            verdicts.append(finding | {"start": start, "end": start + len(span)})
    return verdicts


def check_text(
    snapshot: Snapshot,
    text: str,
    *,
    kind: LineKind,
    cited_ids: list[str],
    entry_id: str | None = None,
) -> list[StoredFinding]:
    entry = snapshot.entries_by_id.get(entry_id or "")
    posting = PostingContext(
        snapshot.company, snapshot.role_title, snapshot.keywords, snapshot.posting_text
    )

    def run_rules(ids: list[str]) -> list[Finding]:
        citations = resolve_citations(snapshot, ids)
        return check_line(
            text,
            kind=kind,
            facts=citations,
            posting=posting,
            unknown_citation_count=len(ids) - len(citations),
            printed_under=entry.organization if entry else None,
        )

    if kind.is_resume:
        cited_ids = [item for item in cited_ids if item not in snapshot.motivation_ids]
    findings = run_rules(cited_ids) + find_denied_skills(snapshot, text, cited_ids=cited_ids)
    attributed_ids = [item for item in cited_ids if item not in snapshot.additional_ids]
    if entry and not findings and attributed_ids != cited_ids:
        # "Skills: Tableau" does not show that Tableau was used in this job.
        message = f"Your facts don't say that this was at {entry.organization}."
        findings = [
            replace(finding, message=message, is_definite=True)
            for finding in run_rules(attributed_ids)
        ]
    return [asdict(finding) for finding in findings]


def check_user_text(
    snapshot: Snapshot,
    text: str,
    *,
    kind: LineKind,
    cited_ids: list[str],
    entry_id: str | None = None,
) -> list[StoredFinding]:
    """Check an edit. The user cites nothing, so any fact that fits the line may support it."""
    known_ids = [cited_id for cited_id in cited_ids if resolve_citations(snapshot, [cited_id])]
    findings = check_text(snapshot, text, kind=kind, cited_ids=known_ids, entry_id=entry_id)
    if not findings:
        return []
    if kind == LineKind.resume_bullet:
        related_ids = [fact.id for fact in snapshot.facts if fact.entry_id == entry_id]
    else:
        related_ids = [*snapshot.facts_by_id, *snapshot.entries_by_id]
    all_ids = list(dict.fromkeys([*known_ids, *related_ids]))
    remaining = check_text(snapshot, text, kind=kind, cited_ids=all_ids, entry_id=entry_id)
    return min(findings, remaining, key=len)


def _get_line_kind(line: DraftLine) -> LineKind:
    if line.section == Section.LETTER:
        return LineKind.cover_letter
    return LineKind.resume_summary if line.section in PIVOT_SECTIONS else LineKind.resume_bullet


def check_new_text(snapshot: Snapshot, line: DraftLine) -> list[StoredFinding]:
    is_own_fact = line.change_type == ChangeType.UNCHANGED and line.original_text is not None
    if is_own_fact or line.change_type == ChangeType.REMOVED:
        return []
    findings = check_text(
        snapshot,
        line.new_text,
        kind=_get_line_kind(line),
        cited_ids=line.fact_ids,
        entry_id=line.entry_id,
    )
    return findings + _list_line_verdicts(snapshot, line, text=line.new_text)


def check_edited_text(snapshot: Snapshot, line: DraftLine) -> list[StoredFinding]:
    if not line.edited_text:
        return []
    findings = check_user_text(
        snapshot,
        line.edited_text,
        kind=_get_line_kind(line),
        cited_ids=line.fact_ids,
        entry_id=line.entry_id,
    )
    return findings or _list_line_verdicts(snapshot, line, text=line.edited_text)


def _list_line_verdicts(snapshot: Snapshot, line: DraftLine, *, text: str) -> list[StoredFinding]:
    return list_standing_verdicts(
        snapshot, text, cited_ids=line.fact_ids, verified_text=line.new_text, findings=line.findings
    )


def build_finding_responses(text: str, findings: list[StoredFinding]) -> list[FindingResponse]:
    def to_utf16_offset(index: int) -> int:
        return len(text[:index].encode("utf-16-le")) // 2

    return [
        FindingResponse(
            start=to_utf16_offset(finding["start"]),
            end=to_utf16_offset(finding["end"]),
            message=finding["message"],
        )
        for finding in findings
    ]
