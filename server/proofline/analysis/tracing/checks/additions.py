"""Single words added to a fact: "syndicated loans" for "loans"."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding

# How far from a shared word the fact's own wording of a paraphrase may be, in tokens.
_MAX_SUBSTITUTION_DISTANCE = 3
_ARTICLES = ("a", "an", "the")
_DETAIL_OPENERS = ("during", "for", "using", "across", "despite")
# Other checks compare these words with the facts.
_CHECKED_LISTS = (
    "hedge",
    "soft_hedge",
    "negation",
    "direction_up",
    "direction_down",
    "role_support",
    "role_collaboration",
    "credential_pending",
    "title_noun",
    "connective",
)


def check_additions(context: CheckContext) -> Iterator[Finding]:
    """Flag each unsupported word, unless a fact has an omitted word that it may stand for."""
    line, evidence = context.line, context.evidence
    if not context.facts:
        return
    added_indexes = [
        index
        for index in filter(context.is_novel, sorted(context.claim_indexes))
        if not (line.is_listed(index, *_CHECKED_LISTS) or line.get_groups(index, "periods"))
        and _is_added_detail(context, index)
    ]
    if not added_indexes:
        return
    line_meanings = line.get_meanings(range(len(line.tokens)))
    omitted_indexes = {
        index
        for index in range(len(evidence.tokens))
        if evidence.is_content(index) and line_meanings.isdisjoint(evidence.get_meanings([index]))
    }
    for index in added_indexes:
        if not _replaces_omitted_word(context, index, omitted_indexes):
            yield context.build_finding("statement", index, index + 1, is_definite=False)


def _is_added_detail(context: CheckContext, index: int) -> bool:
    """Exclude a main verb and the free prose of a letter, which reword rather than add."""
    line = context.line
    token = line.tokens[index]
    if len(token.word) == 1 or token.word.endswith("ly"):
        return False
    if token.is_verb_form:
        return _is_second_verb(context, index) or _is_participle_modifier(context, index)
    if line.get_word(index - 1) in ("to", "i"):
        return False
    return (
        context.kind.is_resume
        or line.opens_sentence(index)
        or (line.get_word(index - 1) in _ARTICLES and line.get_word(index - 2) in _DETAIL_OPENERS)
        or any(
            neighbor in context.stated_indexes and neighbor in line.get_clause(index)
            for neighbor in line.get_content((index - 1, index + 1))
        )
    )


def _is_second_verb(context: CheckContext, index: int) -> bool:
    """Match "hired" in "hired and supervised" and in "supervised and hired"."""
    line = context.line
    return any(
        line.get_word(index + step) == "and"
        and index + 2 * step in context.stated_indexes
        and line.tokens[index + 2 * step].is_past_form
        for step in (-1, 1)
    )


def _is_participle_modifier(context: CheckContext, index: int) -> bool:
    line = context.line
    return (
        line.tokens[index].is_past_form
        and index + 1 in context.stated_indexes
        and line.is_content(index + 1)
        and (
            line.is_listed(index - 1, "noun_opener")
            or line.get_word(index - 1).endswith("ing")
            or index - 1 in line.numeric_indexes
        )
        and index - 1 in line.get_clause(index)
    )


def _replaces_omitted_word(context: CheckContext, index: int, omitted_indexes: set[int]) -> bool:
    """Whether a fact has an omitted word near the words that surround index in the line."""
    sentence = context.line.get_sentence(index)
    anchors = [
        *_find_shared_token(context, range(index - 1, sentence.start - 1, -1)),
        *_find_shared_token(context, range(index + 1, sentence.stop)),
    ]
    is_verb = context.line.tokens[index].is_verb_form
    distance = _MAX_SUBSTITUTION_DISTANCE
    return any(
        is_verb or not context.evidence.tokens[fact_index].is_past_form
        for anchor in context.find_evidence_indexes(anchors)
        for fact_index in omitted_indexes.intersection(
            range(anchor - distance, anchor + distance + 1)
        )
    )


def _find_shared_token(context: CheckContext, indexes: range) -> list[int]:
    """Return the first of indexes whose word or number a fact also has, if any."""
    line = context.line
    for index in indexes:
        is_significant = line.is_content(index) or index in line.numeric_indexes
        if is_significant and line.tokens[index].stem in context.evidence.stems:
            return [index]
    return []
