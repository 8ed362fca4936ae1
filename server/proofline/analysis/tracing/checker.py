import re
from collections.abc import Sequence

from proofline.analysis.tracing.models import CitedFact, Finding, LineKind, PostingContext


def check_line(
    line: str,
    *,
    kind: LineKind,
    facts: Sequence[CitedFact],
    posting: PostingContext,
    unknown_citation_count: int = 0,
    printed_under: str | None = None,
) -> list[Finding]:
    if unknown_citation_count or (kind.is_resume and not facts):
        return [Finding("citation", 0, len(line), "This line cites no confirmed fact.", True)]
    evidence = " ".join(f"{fact.text} {fact.start_date} {fact.end_date}" for fact in facts)
    return [
        Finding("quantity", *match.span(), f"“{match[0]}” isn't in your facts.", True)
        for match in re.finditer(r"\d+", line)
        if match[0] not in evidence
    ]
