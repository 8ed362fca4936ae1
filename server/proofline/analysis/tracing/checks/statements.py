"""Statements about the candidate that no fact accounts for, whatever their subject."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage

# A verb often replaces one of the fact's verbs, so it is weaker evidence than a noun.
_VERB_WEIGHT = 0.5
_MIN_WEIGHT_IN_NEW_CLAUSE = 1.5
_MIN_WEIGHT_IN_SUPPORTED_CLAUSE = 2.0
_UNCITED_CLAIM = "“{text}” is about you, but isn't based on any of your facts."


def check_statements(context: CheckContext) -> Iterator[Finding]:
    line = context.line
    if not context.facts and not any(token.is_slot for token in line.tokens):
        for cue in context.get_claimed_mentions("back_reference"):
            yield context.build_finding(
                "statement", cue.start, cue.end, _UNCITED_CLAIM, is_definite=False
            )

    for clause in line.clauses:
        indexes = [index for index in clause if index in context.claim_indexes]
        novel_indexes = list(filter(context.is_novel, indexes))
        if not novel_indexes:
            continue
        weight = _sum_word_weights(line, novel_indexes)
        if not context.facts:
            is_past = any(line.tokens[index].is_past_form for index in indexes)
            is_own_past = is_past and any(line.is_listed(i, "first_person") for i in indexes)
            is_definite = is_own_past and weight >= _MIN_WEIGHT_IN_SUPPORTED_CLAUSE
            start = indexes[0] + (line.get_word(indexes[0]) in ("and", "but"))
            end = line.get_content(indexes)[-1] + 1
            yield context.build_finding(
                "statement", start, end, _UNCITED_CLAIM, is_definite=is_definite
            )
        elif weight >= _get_min_weight(context, indexes):
            yield context.build_finding(
                "statement", novel_indexes[0], novel_indexes[-1] + 1, is_definite=False
            )


def _sum_word_weights(line: Passage, indexes: list[int]) -> float:
    return sum(
        _VERB_WEIGHT if token.is_verb_form or token.word.endswith("ly") else 1
        for token in (line.tokens[index] for index in indexes)
    )


def _get_min_weight(context: CheckContext, indexes: list[int]) -> float:
    line = context.line
    stated_indexes = context.stated_indexes.intersection(line.get_content(indexes))
    if not stated_indexes and line.numeric_indexes.isdisjoint(indexes):
        return _MIN_WEIGHT_IN_NEW_CLAUSE
    return _MIN_WEIGHT_IN_SUPPORTED_CLAUSE
