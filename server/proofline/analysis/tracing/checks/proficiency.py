"""A higher level of a skill or credential than the facts give."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.vocabulary import Mention

_LEVELS = tuple(f"proficiency_{level}" for level in range(1, 6))
_LIMITED_LEVELS = _LEVELS[:2]
_UNFINISHED_CREDENTIALS = ("credential_pending", "credential_progress")
_SUBJECT_LENGTH = 3
_NOT_HELD = "Your facts don't say you hold this: “{text}”."
_HIGHER_LEVEL = "“{text}” is a higher level than your fact, which says “{fact_text}”."
_DROPPED_LEVEL = "“{text}” leaves out “{fact_text}” from your fact."


def check_proficiency(context: CheckContext) -> Iterator[Finding]:
    yield from _check_raised_levels(context)
    yield from _check_dropped_levels(context)
    yield from _check_credentials(context)


def _find_subjects(passage: Passage, level: Mention) -> list[int]:
    """Return the skill in "fluent in French", "French (fluent)" or "speak French fluently"."""
    following = [
        index
        for index in passage.get_content_after(level.end - 1, _SUBJECT_LENGTH)
        if not passage.is_listed(index, "neutral")
    ]
    for position, index in enumerate(following):
        if passage.is_listed(index, *_LEVELS):
            following = following[:position]
            break
    if following or level.start == 0:
        return following
    return passage.get_content(range(level.start - 1, -1, -1), 1)


def _check_raised_levels(context: CheckContext) -> Iterator[Finding]:
    line, evidence = context.line, context.evidence
    fact_levels_by_stem: dict[str, list[Mention]] = {}
    for fact_level in evidence.get_mentions(*_LEVELS):
        for index in _find_subjects(evidence, fact_level):
            fact_levels_by_stem.setdefault(evidence.tokens[index].stem, []).append(fact_level)

    for level in context.get_claimed_mentions(*_LEVELS[1:]):
        subject_levels = [
            max(fact_levels_by_stem[stem], key=_get_rank)
            for index in _find_subjects(line, level)
            if (stem := line.tokens[index].stem) in fact_levels_by_stem
        ]
        lowest = min(subject_levels, key=_get_rank, default=None)
        if lowest and _get_rank(lowest) < _get_rank(level):
            yield context.build_finding(
                "proficiency",
                level.start,
                level.end,
                _HIGHER_LEVEL,
                is_definite=True,
                fact_text=evidence.get_text(lowest.start, lowest.end),
            )
        elif not lowest and not context.is_stated(level) and not _is_plain_word(line, level):
            yield context.build_finding("proficiency", level.start, level.end, is_definite=False)


def _get_rank(level: Mention) -> int:
    return _LEVELS.index(str(level.source))


def _is_plain_word(line: Passage, level: Mention) -> bool:
    """Match "basic proficiency" and "experienced in", which name no level of their own."""
    return line.is_listed(level.start - 1, *_LEVELS) or line.get_word(level.start) == "experienced"


def _check_dropped_levels(context: CheckContext) -> Iterator[Finding]:
    evidence = context.evidence
    for level in evidence.get_mentions(*_LIMITED_LEVELS):
        subjects = _find_subjects(evidence, level)
        names = [index for index in subjects if evidence.tokens[index].is_capitalized]
        yield from _flag_unqualified_names(context, level, names, _LEVELS)


def _check_credentials(context: CheckContext) -> Iterator[Finding]:
    line, evidence = context.line, context.evidence
    pending = evidence.get_mentions("credential_pending")
    for mention in pending:
        clause = evidence.get_content(evidence.get_clause(mention.start))
        names = [index for index in clause if evidence.tokens[index].text.isupper()]
        yield from _flag_unqualified_names(context, mention, names, _UNFINISHED_CREDENTIALS)

    if line.get_mentions("credential_pending"):
        return
    claims = context.get_claimed_mentions("credential_held")
    if not any(fact.end_date for fact in context.facts):
        claims += context.get_claimed_mentions("graduation")
    for claim in claims:
        is_paraphrase = claim.start in context.supported_indexes and not pending
        if not (is_paraphrase or line.tokens[claim.start].stem in evidence.stems):
            yield context.build_finding(
                "proficiency", claim.start, claim.end, _NOT_HELD, is_definite=bool(pending)
            )


def _flag_unqualified_names(
    context: CheckContext, qualifier: Mention, names: list[int], list_names: tuple[str, ...]
) -> Iterator[Finding]:
    """Flag each name that the line gives with no word of list_names in or next to its clause."""
    line, evidence = context.line, context.evidence
    fact_text = evidence.get_text(qualifier.start, qualifier.end)
    for stem in sorted(evidence.get_stems(names)):
        for index in context.claim_indexes.intersection(line.indexes_by_stem.get(stem, ())):
            clause = line.get_clause(index)
            is_extended = (
                clause.stop < len(line.tokens) and line.get_gap(clause.stop).strip() != ","
            )
            end = line.get_clause(clause.stop).stop if is_extended else clause.stop
            if not any(line.is_listed(i, *list_names) for i in range(clause.start, end)):
                yield context.build_finding(
                    "proficiency",
                    index,
                    index + 1,
                    _DROPPED_LEVEL,
                    is_definite=False,
                    fact_text=fact_text,
                )
