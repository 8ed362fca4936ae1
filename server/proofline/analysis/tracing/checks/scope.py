"""A wider reach than the facts give."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.vocabulary import Mention

_WIDER_REACH = "“{text}” is a wider reach than your facts give."


def check_scope(context: CheckContext) -> Iterator[Finding]:
    line = context.line
    stated_groups = context.evidence.groups | context.headings.groups
    # Longest first, so that "firm-wide" is judged as a whole rather than as "wide".
    mentions = sorted(context.get_claimed_mentions("scopes"), key=lambda m: m.start - m.end)
    judged_indexes: set[int] = set()
    for mention in mentions:
        indexes = range(mention.start, mention.end)
        if not judged_indexes.isdisjoint(indexes):
            continue
        judged_indexes.update(indexes)
        if mention.source in stated_groups or line.get_groups(mention.start, "periods"):
            continue
        is_quantifier = len(indexes) == 1 and line.is_listed(
            mention.start, "function_word", "neutral"
        )
        if is_quantifier and _is_harmless_quantifier(context, mention):
            continue
        yield context.build_finding(
            "scope", mention.start, mention.end, _WIDER_REACH, is_definite=not is_quantifier
        )
    yield from _check_whole_units(context)
    for mention in context.get_claimed_mentions("large_unit"):
        is_counted = mention.start - 1 in line.numeric_indexes
        if mention.start not in context.supported_indexes and not is_counted:
            yield context.build_finding(
                "scope", mention.start, mention.end, _WIDER_REACH, is_definite=False
            )


def _check_whole_units(context: CheckContext) -> Iterator[Finding]:
    """Flag "across the hospital" when the facts do not span one."""
    line = context.line
    if context.evidence.stems & {"across", "throughout", "wide"}:
        return
    for index in context.claim_indexes:
        is_spanning = line.get_word(index) in ("across", "throughout")
        if is_spanning and line.get_word(index + 1) in ("the", "our"):
            nouns = line.get_content_after(index, 1)
            if nouns == [index + 2] and not any(
                context.evidence.get_word(fact_index - 1) in ("the", "our", "a", "an")
                for fact_index in context.find_evidence_indexes(nouns)
            ):
                yield context.build_finding(
                    "scope", index, nouns[0] + 1, _WIDER_REACH, is_definite=False
                )


def _is_harmless_quantifier(context: CheckContext, mention: Mention) -> bool:
    """Match "all 12 stores", "each of which" and "full-time"."""
    line = context.line
    return (
        line.get_word(mention.start) in ("each", "full", "throughout")
        or mention.end in line.numeric_indexes
        or not line.get_content_after(mention.start, 1)
        or line.get_word(mention.end) in ("while", "without", "with", "in")
        or line.get_word(mention.end + 1) in ("which", "whom", "them")
    )
