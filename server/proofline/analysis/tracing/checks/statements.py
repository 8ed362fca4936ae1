"""Statements about the candidate that are made mostly of words that no fact accounts for."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding

# A verb often replaces one of the fact's verbs, so it is weaker evidence than a noun.
_VERB_WEIGHT = 0.5
_MIN_WEIGHT_IN_NEW_CLAUSE = 1.5
_MIN_WEIGHT_IN_SUPPORTED_CLAUSE = 2.5


def check_statements(context: CheckContext) -> Iterator[Finding]:
    line = context.line
    for clause in line.clauses:
        indexes = [index for index in clause if index in context.claim_indexes]
        novel_indexes = [index for index in indexes if context.is_novel(index)]
        if not novel_indexes:
            continue
        weight = sum(
            _VERB_WEIGHT
            if line.tokens[index].is_verb_form or line.get_word(index).endswith("ly")
            else 1
            for index in novel_indexes
        )
        is_supported = any(
            index in line.numeric_indexes
            or (line.is_content(index) and index in context.stated_indexes)
            for index in indexes
        )
        if not context.facts:
            message = "“{text}” is about you, but isn't based on any of your facts."
            is_definite = weight >= _MIN_WEIGHT_IN_SUPPORTED_CLAUSE and any(
                line.tokens[index].is_past_form for index in indexes
            )
            yield context.build_finding(
                "statement", indexes[0], indexes[-1] + 1, message, is_definite=is_definite
            )
        elif weight >= (
            _MIN_WEIGHT_IN_SUPPORTED_CLAUSE if is_supported else _MIN_WEIGHT_IN_NEW_CLAUSE
        ):
            yield context.build_finding(
                "statement", novel_indexes[0], novel_indexes[-1] + 1, is_definite=False
            )
