"""A wider reach than the facts give."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding, LineKind
from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.vocabulary import Mention

_WIDER_REACH = "“{text}” is a wider reach than your facts give."


def check_scope(context: CheckContext) -> Iterator[Finding]:
    line = context.line
    stated_groups = context.evidence.groups | context.headings.groups
    # Longest first, so that "firm-wide" is judged as a whole rather than as "wide".
    mentions = sorted(context.get_claimed_table_mentions("scopes"), key=lambda m: m.start - m.end)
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
        # Not definite: "in four countries" or "for all 900 staff" may amount to the same reach.
        yield context.build_finding(
            "scope", mention.start, mention.end, _WIDER_REACH, is_definite=False
        )
    yield from _check_whole_units(context)
    yield from _check_whole_regions(context)
    if context.kind is LineKind.resume_bullet:
        yield from _check_plurals(context)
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
    for _, index, _ in context.get_claimed_mentions("spanning"):
        if line.get_word(index + 1) in ("the", "our"):
            nouns = line.get_content_after(index, 1)
            if nouns == [index + 2] and not any(
                context.evidence.get_word(fact_index - 1) in ("the", "our", "a", "an")
                for fact_index in context.find_evidence_indexes(nouns)
            ):
                yield context.build_finding(
                    "scope", index, nouns[0] + 1, _WIDER_REACH, is_definite=False
                )


def _check_whole_regions(context: CheckContext) -> Iterator[Finding]:
    """Flag "across Egypt" when the fact says "in northern Egypt"."""
    line, evidence = context.line, context.evidence
    for mention in context.get_claimed_mentions("spanning"):
        names = [
            index for index in line.get_content([mention.end]) if line.tokens[index].is_capitalized
        ]
        fact_indexes = context.find_evidence_indexes(names)
        if fact_indexes and all(evidence.is_listed(i - 1, "region_part") for i in fact_indexes):
            yield context.build_finding(
                "scope", mention.start, mention.end + 1, _WIDER_REACH, is_definite=False
            )


def _check_plurals(context: CheckContext) -> Iterator[Finding]:
    """Flag "for grocery chains" when the fact says "for a grocery chain"."""
    line, evidence = context.line, context.evidence
    for index, token in enumerate(line.tokens):
        if not token.word.endswith("s") or token.stem not in evidence.stems:
            continue
        fact_index, *other_indexes = evidence.indexes_by_stem[token.stem]
        if other_indexes or token.word != f"{evidence.get_word(fact_index)}s":
            continue
        is_verb = index == 0 or line.get_word(index - 1) in ("that", "which")
        is_negated = any(line.is_listed(i, "negation") for i in line.get_clause(index))
        if not (is_verb or is_negated) and _is_single_item(evidence, fact_index):
            yield context.build_finding("scope", index, index + 1, _WIDER_REACH, is_definite=False)


def _is_single_item(passage: Passage, noun: int) -> bool:
    """Match the last word of "a regional chain" or "one plant", but not of "12 a day"."""
    is_modifier = passage.is_content(noun + 1) and noun + 1 in passage.get_clause(noun)
    start = noun - 1
    while passage.is_content(start) or passage.get_word(start).isdigit():
        start -= 1
    is_rate = passage.get_groups(noun, "periods")
    return passage.get_word(start) in ("a", "an", "one") and not (is_modifier or is_rate)


def _is_harmless_quantifier(context: CheckContext, mention: Mention) -> bool:
    """Match "all 12 stores", "each of which" and "full-time"."""
    line, evidence = context.line, context.evidence
    if line.get_word(mention.end + 1) in ("which", "whom", "them"):
        return not any(evidence.get_word(index + 1) == "of" for index in evidence.numeric_indexes)
    if line.get_word(mention.start) == "each":
        return not evidence.get_mentions("sum_word") or bool(line.get_mentions("sum_word"))
    return (
        line.get_word(mention.start) in ("full", "throughout")
        or mention.end in line.numeric_indexes
        or not line.get_content_after(mention.start, 1)
        or line.get_word(mention.end) in ("while", "without", "with", "in")
    )
