"""Dates that neither a fact nor its job heading states."""

import re
from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.date_parser import MONTH_NAMES, DateMention
from proofline.analysis.tracing.models import CitedFact, Finding
from proofline.analysis.tracing.passage import Passage

_CUE_DISTANCE = 6
_RANGE_SEPARATOR = re.compile(r" ?[-–—] ?| to | and | until | through ")
_OPEN_RANGE = re.compile(r" ?(?:[-–—]|to) ?(?:the )?present", re.IGNORECASE)


def check_dates(context: CheckContext) -> Iterator[Finding]:
    line = context.line
    for position, date in enumerate(line.dates):
        index = line.get_indexes(date.start, date.end).start
        if index not in context.claim_indexes:
            continue
        if any(_is_stated_by(date, other.year, other.month) for other in context.evidence.dates):
            continue
        boundary = _get_boundary(line, position)
        if not any(_matches_job(context, date, fact, boundary) for fact in context.facts):
            yield _build_finding(context, date, is_boundary=boundary is not None)
    yield from _check_present_tense(context)


def _is_stated_by(date: DateMention, year: int | None, month: int | None) -> bool:
    return date.year in (None, year) and date.month in (None, month)


def _split_date(text: str | None) -> tuple[int | None, int | None]:
    year, _, month = (text or "").partition("-")
    return int(year) if year else None, int(month) if month else None


def _get_boundary(line: Passage, position: int) -> str | None:
    """Return "start" or "end" if the line gives the date as that end of a job or degree."""
    date = line.dates[position]
    if position and _RANGE_SEPARATOR.fullmatch(line.text, line.dates[position - 1].end, date.start):
        return "end"
    following_dates = line.dates[position + 1 : position + 2]
    if any(_RANGE_SEPARATOR.fullmatch(line.text, date.end, end.start) for end in following_dates):
        return "start"
    start = line.get_indexes(date.start, date.end).start
    clause_start = line.get_clause(start).start
    for index in range(start - 1, max(start - _CUE_DISTANCE, clause_start) - 1, -1):
        # A preposition is a cue only next to the date; a verb may have its object between.
        if index == start - 1 or line.is_content(index):
            if line.is_listed(index, "start_cue"):
                return "start"
            if line.is_listed(index, "end_cue"):
                return "end"
    return None


def _matches_job(
    context: CheckContext, date: DateMention, fact: CitedFact, boundary: str | None
) -> bool:
    if boundary is None and any(stated.year for stated in context.evidence.dates):
        return False
    job_dates = {"start": fact.start_date, "end": fact.end_date}
    return any(
        _is_stated_by(date, *_split_date(job_date))
        for name, job_date in job_dates.items()
        if job_date and boundary in (None, name)
    )


def _build_finding(context: CheckContext, date: DateMention, *, is_boundary: bool) -> Finding:
    message = f"“{context.line.original_text[date.start : date.end]}” isn't in your facts."
    dated_facts = [fact for fact in context.facts if fact.start_date]
    is_within_job = any(
        (fact.start_date or "")[:4] <= str(date.year) <= (fact.end_date or "9999")[:4]
        for fact in dated_facts
    )
    if context.evidence.dates and not is_boundary:
        stated = context.evidence.dates[0]
        message += f" Your fact says {context.evidence.original_text[stated.start : stated.end]}."
        is_within_job = False
    elif dated_facts:
        fact = dated_facts[0]
        message += (
            f" Your dates are {_format_date(fact.start_date)} to {_format_date(fact.end_date)}."
        )
    is_definite = (
        date.year is not None
        and (is_boundary or not is_within_job)
        and not context.may_quote_posting(_get_indexes_with_previous_word(context.line, date))
    )
    return Finding("date", date.start, date.end, message, is_definite)


def _get_indexes_with_previous_word(line: Passage, date: DateMention) -> range:
    indexes = line.get_indexes(date.start, date.end)
    return range(max(indexes.start - 1, 0), indexes.stop)


def _format_date(text: str | None) -> str:
    year, month = _split_date(text)
    if year is None:
        return "present"
    return f"{MONTH_NAMES[month - 1]} {year}" if month else str(year)


def _check_present_tense(context: CheckContext) -> Iterator[Finding]:
    if not context.facts or not all(fact.end_date for fact in context.facts):
        return
    # A degree's end date may be in the future.
    if context.headings.get_mentions("degree"):
        return
    line = context.line
    spans = [range(cue.start, cue.end) for cue in context.get_claimed_mentions("present_cue")]
    spans += [line.get_indexes(*match.span()) for match in _OPEN_RANGE.finditer(line.text)]
    for span in spans:
        if span[-1] not in context.stated_indexes and not any(
            line.get_word(index) in ("mba", "student") for index in line.get_clause(span.start)
        ):
            message = "“{text}” says you still hold this job, but it has an end date."
            yield context.build_finding("date", span.start, span.stop, message, is_definite=False)
