"""Round two: a model judges each line against its cited facts, without seeing the posting."""

from dataclasses import asdict
from typing import Any

from proofline.analysis.tracing import Finding
from proofline.drafts.answers import Verdict, VerificationAnswer
from proofline.drafts.findings import (
    VERIFICATION_KIND,
    StoredFinding,
    is_cited_verbatim,
    resolve_citations,
)
from proofline.drafts.snapshot import Snapshot
from proofline.models.applications import OutreachNote
from proofline.models.drafts import ChangeType, DraftLine

Verifiable = DraftLine | OutreachNote


def select_verifiable(lines: list[DraftLine], notes: list[OutreachNote]) -> list[Verifiable]:
    written_types = (ChangeType.REWORDED, ChangeType.ADDED)
    return [*(line for line in lines if line.change_type in written_types), *notes]


def _get_written_text(item: Verifiable) -> str:
    return item.new_text if isinstance(item, DraftLine) else item.text


def build_verification_payload(snapshot: Snapshot, items: list[Verifiable]) -> dict[str, Any]:
    return {
        "lines": [
            {
                "line": number,
                "kind": item.section if isinstance(item, DraftLine) else "note",
                "text": _get_written_text(item),
                "facts": [
                    {name: value for name, value in asdict(citation).items() if value}
                    for citation in resolve_citations(snapshot, item.fact_ids)
                ],
            }
            for number, item in enumerate(items, 1)
        ]
    }


def apply_verdicts(snapshot: Snapshot, items: list[Verifiable], answer: VerificationAnswer) -> None:
    """Clear or flag each item. One with a definite finding, or no verdict, keeps its findings."""
    verdicts = {verdict.line: verdict for verdict in answer.verdicts}
    for number, item in enumerate(items, 1):
        verdict = verdicts.get(number)
        if verdict and not any(finding["is_definite"] for finding in item.findings):
            item.findings = (
                [] if verdict.is_supported else [_build_finding(snapshot, item, verdict)]
            )


def _build_finding(snapshot: Snapshot, item: Verifiable, verdict: Verdict) -> StoredFinding:
    text, span = _get_written_text(item), verdict.unsupported_text
    # If a cited fact has the quoted words, the fault is in how the whole line uses them.
    if not span or span not in text or is_cited_verbatim(snapshot, span, cited_ids=item.fact_ids):
        span = text
    start = text.index(span)
    message = verdict.explanation or f"“{span}” isn't in your facts."
    return asdict(Finding(VERIFICATION_KIND, start, start + len(span), message, is_definite=True))
