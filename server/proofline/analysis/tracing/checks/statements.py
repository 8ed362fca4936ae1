"""Statements about the candidate that no fact accounts for, whatever their subject."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage

# A verb often replaces one of the fact's verbs, so it is weaker evidence than a noun.
_VERB_WEIGHT = 0.5
_MIN_WEIGHT_IN_NEW_CLAUSE = 1.5
_MIN_WEIGHT_IN_SUPPORTED_CLAUSE = 2.0
_MIN_INSERTION_WEIGHT = 1.5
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
        weight = _weigh(line, novel_indexes)
        if not context.facts:
            is_past = any(line.tokens[index].is_past_form for index in indexes)
            is_definite = is_past and weight >= _MIN_WEIGHT_IN_SUPPORTED_CLAUSE
            start = indexes[0] + (line.get_word(indexes[0]) in ("and", "but"))
            end = line.get_content(indexes)[-1] + 1
            yield context.build_finding(
                "statement", start, end, _UNCITED_CLAIM, is_definite=is_definite
            )
        elif weight >= _get_min_weight(context, indexes):
            yield context.build_finding(
                "statement", novel_indexes[0], novel_indexes[-1] + 1, is_definite=False
            )


def _weigh(line: Passage, indexes: list[int]) -> float:
    return sum(
        _VERB_WEIGHT if token.is_verb_form or token.word.endswith("ly") else 1
        for token in (line.tokens[index] for index in indexes)
    )


def _get_min_weight(context: CheckContext, indexes: list[int]) -> float:
    line = context.line
    stated_indexes = context.stated_indexes.intersection(line.get_content(indexes))
    if not stated_indexes and line.numeric_indexes.isdisjoint(indexes):
        return _MIN_WEIGHT_IN_NEW_CLAUSE
    if context.kind.is_resume and not _omits_nearby_words(context, stated_indexes):
        return _MIN_INSERTION_WEIGHT
    return _MIN_WEIGHT_IN_SUPPORTED_CLAUSE


def _omits_nearby_words(context: CheckContext, stated_indexes: set[int]) -> bool:
    """Whether the fact's clauses have words that the line lacks, and so may have paraphrased."""
    line, evidence = context.line, context.evidence
    line_meanings = line.get_meanings(range(len(line.tokens)))
    clauses = {
        evidence.get_clause(index) for index in context.find_evidence_indexes(stated_indexes)
    }
    return not clauses or any(
        line_meanings.isdisjoint(evidence.get_meanings([index]))
        for clause in clauses
        for index in evidence.get_content(clause)
        if not evidence.tokens[index].is_verb_form
    )
