"""Results that a line credits to another of the candidate's employers."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage, parse_passage
from proofline.analysis.tracing.tokens import fold_characters, tokenize_text

_MOVED_RESULT = "“{text}” is from your time at {fact_text}."
_MIN_DISTINCTIVE_WORD_COUNT = 2


def check_attribution(context: CheckContext) -> Iterator[Finding]:
    employers = list(dict.fromkeys(fact.employer for fact in context.facts if fact.employer))
    if context.printed_under is not None:
        yield from _check_heading(context, context.printed_under, employers)
    if len(employers) > 1:
        yield from _check_named_employers(context, employers)


def _check_heading(context: CheckContext, heading: str, employers: list[str]) -> Iterator[Finding]:
    for employer in employers:
        if employer.casefold().split() != heading.casefold().split():
            message = f"This line is under {heading}, but its fact is from {employer}."
            yield Finding("attribution", 0, len(context.line.text), message, is_definite=True)


def _check_named_employers(context: CheckContext, employers: list[str]) -> Iterator[Finding]:
    line = context.line
    employer_by_index = _find_employer_mentions(context, employers)
    if not employer_by_index:
        return
    for employer, indexes in _find_distinctive_indexes(context, employers).items():
        is_named = employer in employer_by_index.values()
        if not is_named and (line.get_mentions("job_change_cue") or _has_title(context, employer)):
            continue
        credited = [_get_credited_employers(line, index, employer_by_index) for index in indexes]
        moved_indexes = [
            index
            for index, names in zip(indexes, credited, strict=True)
            if names
            and employer not in names
            and not all(_is_school(context, name) for name in names)
        ]
        if len(moved_indexes) >= max(_MIN_DISTINCTIVE_WORD_COUNT, len(indexes) * 0.6):
            yield context.build_finding(
                "attribution",
                moved_indexes[0],
                moved_indexes[-1] + 1,
                _MOVED_RESULT,
                is_definite=not _is_school(context, employer)
                and (is_named or min(employer_by_index) < moved_indexes[0]),
                fact_text=employer,
            )


def _has_title(context: CheckContext, employer: str) -> bool:
    """Whether the line identifies the job by its title instead."""
    titles = [fact.title for fact in context.facts if fact.employer == employer and fact.title]
    other_titles = " ".join(fact.title or "" for fact in context.facts if fact.employer != employer)
    return any(
        title not in other_titles and any(context.line.find_phrase(title)) for title in titles
    )


def _is_school(context: CheckContext, employer: str) -> bool:
    """Match a school that the line names with its degree, as a status rather than a workplace."""
    titles = (fact.title or "" for fact in context.facts if fact.employer == employer)
    names_degree = context.line.get_mentions("degree") or "student" in context.line.stems
    return bool(names_degree) and any(
        parse_passage(title).get_mentions("degree") for title in titles
    )


def _find_employer_mentions(context: CheckContext, employers: list[str]) -> dict[int, str]:
    """Return the employer that each token names, by a word that no other employer has."""
    line = context.line
    words_by_employer = {
        employer: {token.word for token in tokenize_text(fold_characters(employer))}
        for employer in employers
    }
    employer_by_index = {}
    for index, token in enumerate(line.tokens):
        if (
            token.is_capitalized
            and line.is_content(index)
            and token.stem not in context.evidence.stems
        ):
            owners = [name for name, words in words_by_employer.items() if token.word in words]
            if len(owners) == 1:
                employer_by_index[index] = owners[0]
    return employer_by_index or _find_title_mentions(context)


def _find_title_mentions(context: CheckContext) -> dict[int, str]:
    """Return the employer of each title that opens a sentence, as in "As Analyst, I"."""
    line = context.line
    return {
        indexes.start: fact.employer
        for fact in context.facts
        if fact.employer and fact.title and _has_title(context, fact.employer)
        for indexes in line.find_phrase(fact.title)
        if line.get_word(0) == "as" and indexes.start in line.get_clause(0)
    }


def _find_distinctive_indexes(context: CheckContext, employers: list[str]) -> dict[str, list[int]]:
    """Return, for each employer, the tokens of the line that only its facts have."""
    owners_by_stem: dict[str, set[str | None]] = {}
    for fact in context.facts:
        for token in tokenize_text(fold_characters(fact.text)):
            owners_by_stem.setdefault(token.stem, set()).add(fact.employer)
    line = context.line
    return {
        employer: [
            index
            for index, token in enumerate(line.tokens)
            if index in context.claim_indexes
            and not line.is_listed(index, "function_word")
            and token.stem not in context.headings.stems
            and owners_by_stem.get(token.stem) == {employer}
        ]
        for employer in employers
    }


def _get_credited_employers(
    line: Passage, index: int, employer_by_index: dict[int, str]
) -> set[str]:
    """Return the employers named in the token's clause, or in the nearest clause with any."""
    clause = line.get_clause(index)
    preceding = [mention for mention in employer_by_index if mention < clause.stop]
    following = [mention for mention in employer_by_index if mention >= clause.stop]
    if preceding and preceding[-1] not in clause and following:
        # In "I led X at A, then built Y and ran Z at B", each employer follows its results.
        first_mention = preceding[0]
        is_postfix = any(
            line.tokens[i].is_past_form
            for i in range(line.get_clause(first_mention).start, first_mention)
        )
        if is_postfix:
            preceding = []
    nearest = preceding[-1] if preceding else following[0]
    return {employer_by_index[i] for i in line.get_clause(nearest) if i in employer_by_index}
