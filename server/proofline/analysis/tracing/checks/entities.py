"""Names of companies, people, places, products and awards that no fact has."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage

_COMMON_ENDINGS = (
    "ing",
    "tion",
    "tions",
    "ment",
    "ship",
    "ity",
    "ness",
    "ian",
    "ean",
    "ese",
    "ish",
)


def check_entities(context: CheckContext) -> Iterator[Finding]:
    line = context.line
    unknown_indexes = [
        index
        for index in range(len(line.tokens))
        if index not in context.supported_indexes
        and _is_name(context, index)
        and not context.is_from_posting(index)
    ]
    for start, end in _group_adjacent(line, unknown_indexes):
        indexes = range(start, end)
        is_definite = (
            start in context.claim_indexes
            and any(context.is_novel(i) and _is_proper_noun(line, i) for i in indexes)
            and not context.may_quote_posting(indexes)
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


def _is_proper_noun(line: Passage, index: int) -> bool:
    """Exclude what may restate a fact: an acronym, a region, or a common word in title case."""
    token = line.tokens[index]
    is_acronym = token.text.removesuffix("s").isupper()
    return not (is_acronym or line.sources[index] or token.word.endswith(_COMMON_ENDINGS))


def _group_adjacent(line: Passage, indexes: list[int]) -> list[tuple[int, int]]:
    spans: list[tuple[int, int]] = []
    for index in indexes:
        if spans and spans[-1][1] == index and index in line.get_clause(index - 1):
            spans[-1] = (spans[-1][0], index + 1)
        else:
            spans.append((index, index + 1))
    return spans
