from collections.abc import Iterable, Sequence

from proofline.analysis.tracing.checks.additions import check_additions
from proofline.analysis.tracing.checks.attribution import check_attribution
from proofline.analysis.tracing.checks.bounds import check_bounds
from proofline.analysis.tracing.checks.dates import check_dates
from proofline.analysis.tracing.checks.direction import check_direction
from proofline.analysis.tracing.checks.entities import check_entities
from proofline.analysis.tracing.checks.hedges import check_hedges
from proofline.analysis.tracing.checks.leadership import check_leadership
from proofline.analysis.tracing.checks.measures import check_measures
from proofline.analysis.tracing.checks.motivation import check_motivation
from proofline.analysis.tracing.checks.negation import check_negation
from proofline.analysis.tracing.checks.outcomes import check_outcomes
from proofline.analysis.tracing.checks.periods import check_periods
from proofline.analysis.tracing.checks.proficiency import check_proficiency
from proofline.analysis.tracing.checks.quantities import check_quantities
from proofline.analysis.tracing.checks.scope import check_scope
from proofline.analysis.tracing.checks.shared_work import check_shared_work
from proofline.analysis.tracing.checks.skills import check_skills
from proofline.analysis.tracing.checks.statements import check_statements
from proofline.analysis.tracing.checks.titles import check_titles
from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import CitedFact, Finding, LineKind, PostingContext
from proofline.analysis.tracing.passage import Passage

# Each number is compared with each number of the facts, so their count bounds the time.
MAX_QUANTITY_COUNT = 40

# Of two findings on the same words, the earlier check gives the more specific reason.
_CHECKS = (
    check_quantities,
    check_periods,
    check_measures,
    check_bounds,
    check_hedges,
    check_dates,
    check_titles,
    check_attribution,
    check_leadership,
    check_shared_work,
    check_scope,
    check_proficiency,
    check_direction,
    check_negation,
    check_skills,
    check_entities,
    check_motivation,
    check_outcomes,
    check_statements,
    check_additions,
)


def check_line(
    line: str,
    *,
    kind: LineKind,
    facts: Sequence[CitedFact],
    posting: PostingContext,
    unknown_citation_count: int = 0,
    printed_under: str | None = None,
) -> list[Finding]:
    """Return the unsupported spans of line, disjoint and in order. No findings means traced.

    unknown_citation_count is the number of cited ids that are not the user's confirmed facts.
    printed_under is the employer or school heading that a resume bullet is printed beneath.
    """
    if unknown_citation_count:
        message = "This line relies on something that isn't one of your confirmed facts."
        return [Finding("citation", 0, len(line), message, is_definite=True)]
    if kind.is_resume and not facts:
        message = "This line isn't based on any of your confirmed facts."
        return [Finding("citation", 0, len(line), message, is_definite=True)]

    passage = Passage(line)
    if len(passage.quantities) > MAX_QUANTITY_COUNT:
        message = (
            f"This line has more than {MAX_QUANTITY_COUNT} numbers. Split it to have it checked."
        )
        return [Finding("length", 0, len(line), message, is_definite=False)]

    context = CheckContext(
        passage, kind=kind, facts=facts, posting=posting, printed_under=printed_under
    )
    return _remove_overlaps(finding for check in _CHECKS for finding in check(context))


def _remove_overlaps(findings: Iterable[Finding]) -> list[Finding]:
    kept_findings: list[Finding] = []
    covered_offsets: set[int] = set()
    for finding in sorted(findings, key=lambda finding: not finding.is_definite):
        offsets = range(finding.start, finding.end)
        if covered_offsets.isdisjoint(offsets):
            covered_offsets.update(offsets)
            kept_findings.append(finding)
    return sorted(kept_findings, key=lambda finding: finding.start)
