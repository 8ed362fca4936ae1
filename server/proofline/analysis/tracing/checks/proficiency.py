"""A higher level of a skill or credential than the facts give."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.vocabulary import Mention

_LEVELS = tuple(f"proficiency_{level}" for level in range(1, 6))
_LIMITED_LEVELS = _LEVELS[:2]
_SUBJECT_LENGTH = 3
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
    line, evidence = context.line, context.evidence
    if line.get_mentions(*_LIMITED_LEVELS):
        return
    for level in evidence.get_mentions(*_LIMITED_LEVELS):
        names = [
            index
            for index in _find_subjects(evidence, level)
            if evidence.tokens[index].is_capitalized
        ]
        yield from _flag_dropped_word(context, level, names)


def _check_credentials(context: CheckContext) -> Iterator[Finding]:
    line, evidence = context.line, context.evidence
    pending = evidence.get_mentions("credential_pending")
    for held in context.get_claimed_mentions("credential_held"):
        if held.start in context.supported_indexes and (context.is_stated(held) or not pending):
            continue
        if line.get_word(held.start).startswith(("graduate", "mba")) and _has_finished_degree(
            context
        ):
            continue
        if not line.get_mentions("credential_pending"):
            message = "Your facts don't say you hold this yet: “{text}”."
            yield context.build_finding(
                "proficiency", held.start, held.end, message, is_definite=bool(pending)
            )
    if not line.get_mentions("credential_pending") and "pass" not in line.stems:
        for mention in pending:
            if evidence.get_word(mention.start) not in (
                "student",
                "expected",
                "scheduled",
                "eligible",
                "enrolled",
            ):
                clause = evidence.get_clause(mention.start)
                names = [
                    index
                    for index in evidence.get_content(clause)
                    if evidence.tokens[index].text.isupper()
                ]
                yield from _flag_dropped_word(context, mention, names)


def _has_finished_degree(context: CheckContext) -> bool:
    return any(fact.end_date for fact in context.facts)


def _flag_dropped_word(
    context: CheckContext, dropped: Mention, names: list[int]
) -> Iterator[Finding]:
    evidence = context.evidence
    stems = evidence.get_stems(names)
    for index in sorted(context.claim_indexes):
        if context.line.tokens[index].stem in stems:
            fact_text = evidence.get_text(dropped.start, dropped.end)
            yield context.build_finding(
                "proficiency",
                index,
                index + 1,
                _DROPPED_LEVEL,
                is_definite=False,
                fact_text=fact_text,
            )
