"""Names of companies, people, places, products and awards that no fact has."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage


def check_entities(context: CheckContext) -> Iterator[Finding]:
    line = context.line
    unknown_indexes = [
        index
        for index in range(len(line.tokens))
        if _is_name(context, index)
        and index not in context.supported_indexes
        and not context.is_from_posting(index)
    ]
    for start, end in _group_adjacent(line, unknown_indexes):
        indexes = range(start, end)
        is_definite = start in context.claim_indexes and any(
            context.is_novel(index) and not line.tokens[index].text.isupper() for index in indexes
        )
        yield context.build_finding("entity", start, end, is_definite=is_definite)


def _is_name(context: CheckContext, index: int) -> bool:
    line = context.line
    token = line.tokens[index]
    if not line.is_content(index) or line.is_listed(index, "common_capitalized", "company_suffix"):
        return False
    if context.kind.is_resume and index not in context.claim_indexes:
        return False
    if any(map(str.isdigit, token.text)):
        return True
    if line.opens_sentence(index) or ":" in line.get_gap(index):
        return token.text[1:] != token.text[1:].lower()
    return token.is_capitalized


def _group_adjacent(line: Passage, indexes: list[int]) -> list[tuple[int, int]]:
    spans: list[tuple[int, int]] = []
    for index in indexes:
        if spans and spans[-1][1] == index and index in line.get_clause(index - 1):
            spans[-1] = (spans[-1][0], index + 1)
        else:
            spans.append((index, index + 1))
    return spans
