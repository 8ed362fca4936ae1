"""A wider reach than the facts give."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.vocabulary import Mention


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
        message = "“{text}” is a wider reach than your facts give."
        yield context.build_finding(
            "scope", mention.start, mention.end, message, is_definite=not is_quantifier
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
