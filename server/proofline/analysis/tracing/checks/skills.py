"""Tools, methods and posting keywords that no fact supports."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding


def check_skills(context: CheckContext) -> Iterator[Finding]:
    line = context.line
    for match in context.line_skills:
        indexes = line.get_indexes(match.start, match.end)
        yield from _check_skill(context, indexes, is_named=match.kind in ("tool", "credential"))
    for keyword in context.posting.keywords:
        for indexes in line.find_phrase(keyword):
            yield from _check_skill(context, indexes, is_named=False)


def _check_skill(context: CheckContext, indexes: range, *, is_named: bool) -> Iterator[Finding]:
    line = context.line
    content = line.get_content(indexes)
    is_claimed = indexes.start in context.claim_indexes or any(
        cue.start >= indexes.stop for cue in line.get_mentions("back_reference")
    )
    if not content or not is_claimed:
        return
    if is_named:
        is_supported = (
            context.stated_indexes.issuperset(content) or line.get_word(indexes.start) == "mba"
        )
    else:
        specific = [index for index in content if not line.is_listed(index, "generic_skill_word")]
        is_supported = (
            context.supported_indexes.issuperset(specific)
            if specific
            else not context.supported_indexes.isdisjoint(content)
        )
    if not is_supported:
        is_definite = is_named and context.supported_indexes.isdisjoint(content)
        yield context.build_finding("skill", indexes.start, indexes.stop, is_definite=is_definite)
