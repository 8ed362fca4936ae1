"""Splits an entry's header line into dates, a location and text fields."""

import re
from dataclasses import dataclass, field
from itertools import pairwise

from proofline.analysis.resumes.dates import DURATION_PATTERN, DateRange, find_date_ranges
from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.locations import (
    find_delimited_location,
    find_undelimited_location,
    is_known_city,
    is_location,
)
from proofline.analysis.resumes.vocabulary import (
    DEGREE_WORDS,
    FUNCTION_WORDS,
    LEGAL_SUFFIXES,
    TITLE_WORDS,
    fold_text,
    is_sentence_case,
    split_words,
)

FIELD_SEPARATOR_PATTERN = re.compile(r"\t| ?[|│¦] ?| [·•∙●▪◆⋅@] | // | :: ")
EDGE_PUNCTUATION = " \t,;:|·•-–—/"
DATE_BOUNDARY_CHARACTERS = "\t,;:|·•()[]-–—."
DESCRIPTION_START_PATTERN = re.compile(r" \(| [-–—] |[–—]|: |, (?=an? )")
LEADER_PATTERN = re.compile(r"[._…]{3,}$")


@dataclass
class Header:
    """The fields of one header line, or of its part that belongs to one date range."""

    line: Line
    texts: list[Line] = field(default_factory=list)
    dates: DateRange | None = None
    location: str | None = None
    descriptions: list[str] = field(default_factory=list)
    # The prose between this header and the next one of its block.
    prose: list[Line] = field(default_factory=list)


def split_headers(line: Line, *, follows_dates: bool = False) -> list[Header]:
    """Return one header per date range in `line`, as in 'Associate (2021), Analyst (2019)'."""
    date_ranges = [dates for dates in find_date_ranges(line.text) if _is_field(dates, line.text)]
    if len(date_ranges) <= 1:
        return [_build_header(line, date_ranges[0] if date_ranges else None, follows_dates)]
    boundaries = [0, *(dates.end_index for dates in date_ranges[:-1]), len(line.text)]
    parts = [line.slice_text(start, end) for start, end in pairwise(boundaries)]
    return [_build_header(part, next(iter(find_date_ranges(part.text)), None)) for part in parts]


def _is_field(dates: DateRange, text: str) -> bool:
    """Whether `dates` dates the entry, unlike the year in 'acquired in 2024' or 'Vision 2030'."""
    before, after = text[: dates.start_index].rstrip(" "), text[dates.end_index :].lstrip(" ")
    is_delimited_before = not before or before[-1] in DATE_BOUNDARY_CHARACTERS
    is_delimited_after = not after or after[0] in DATE_BOUNDARY_CHARACTERS
    if is_delimited_before and is_delimited_after:
        return True
    if not is_delimited_before and before.rpartition(" ")[2] in (*FUNCTION_WORDS, "founded"):
        return False
    is_bare_year = dates.end_index - dates.start_index == 4
    if is_bare_year:
        return not after or (not before and after[0].isupper())
    return is_delimited_after or not after[0].islower()


def _build_header(line: Line, dates: DateRange | None, follows_dates: bool = False) -> Header:
    header = Header(line, dates=dates)
    parts = [line]
    if dates:
        parts = [line.slice_text(0, dates.start_index), line.slice_text(dates.end_index)]
    cells = [cell for part in parts for cell in _split_cells(part)]
    is_location_line = follows_dates and all(
        not cell.style.is_bold and is_location(cell.text) for cell in cells
    )
    for index, cell in enumerate(cells):
        is_detail = index > 0 or is_location_line
        if DURATION_PATTERN.fullmatch(cell.text):
            continue
        if _is_location_cell(cell, is_detail=is_detail, has_siblings=len(cells) > 1):
            header.location = ", ".join(filter(None, [header.location, cell.text.strip("()")]))
        else:
            header.texts.append(cell)
    if header.location is None:
        _extract_trailing_location(header)
    return header


def _is_location_cell(cell: Line, *, is_detail: bool, has_siblings: bool) -> bool:
    """`is_detail` says that `cell` is where a location is expected: after a name or a date."""
    if not is_location(cell.text, allow_unknown_city=is_detail):
        return False
    if is_detail or has_siblings:
        return is_detail or "," in cell.text
    # Alone in its line, 'Stripe Seattle, WA' has the form of a city with a two-word name.
    is_name_with_city = (
        cell.text.count(",") == 1
        and not is_known_city(cell.text.partition(",")[0])
        and find_undelimited_location(cell.text) is not None
    )
    return not is_name_with_city


def _split_cells(line: Line) -> list[Line]:
    cells = []
    start = 0
    for separator in FIELD_SEPARATOR_PATTERN.finditer(line.text):
        cells.append(trim_field(line.slice_text(start, separator.start())))
        start = separator.end()
    cells.append(trim_field(line.slice_text(start)))
    return [cell for cell in cells if any(char.isalnum() for char in cell.text)]


def trim_field(line: Line) -> Line:
    """Remove the separators and unmatched brackets that splitting leaves around a field."""
    text = LEADER_PATTERN.sub("", line.text)
    end = len(text.rstrip(EDGE_PUNCTUATION + "(["))
    start = len(text) - len(text.lstrip(EDGE_PUNCTUATION + ")]"))
    if text[start : start + 2] == ". ":
        start += 2
    return line.slice_text(start, end)


def _extract_trailing_location(header: Header) -> None:
    for index, text in enumerate(header.texts):
        start = find_delimited_location(text.text)
        if start is None:
            start = find_undelimited_location(text.text)
        if start is None:
            continue
        name, location = trim_field(text.slice_text(0, start)), trim_field(text.slice_text(start))
        if name.text and not _is_part_of_name(name, location):
            header.texts[index], header.location = name, location.text.strip("()")
            return


def _is_part_of_name(name: Line, location: Line) -> bool:
    """Whether a place belongs to a name, as in 'Director, India' or 'Bank of Ohio, Akron'."""
    if "," in location.text or fold_text(location.text) == "remote":
        return False
    last_part_words = split_words(name.text.rpartition(",")[2])
    is_role = not (TITLE_WORDS | DEGREE_WORDS).isdisjoint(last_part_words)
    is_campus = "of" in last_part_words and not {"university", "institute"}.isdisjoint(
        last_part_words
    )
    is_same_style = name.styles[-1] == location.styles[-1]
    is_role = is_role and not re.search(r" [-–—] ", name.text)
    return is_same_style and (is_role or is_campus) and not name.text.isupper()


def split_description(name: Line) -> tuple[Line, str | None]:
    """Split 'Acme (a maker of anvils)' into the organization's name and its description."""
    for separator in DESCRIPTION_START_PATTERN.finditer(name.text):
        head = trim_field(name.slice_text(0, separator.start()))
        tail = trim_field(name.slice_text(separator.start()))
        if not head.text or not tail.text or fold_text(tail.text) in LEGAL_SUFFIXES:
            continue
        is_restyled = head.style != tail.styles[len(tail.text) // 2] and " " in tail.text
        is_recased = head.text.isupper() and not tail.text.isupper() and " " in tail.text
        has_article = tail.text.lstrip("(").startswith(("a ", "an "))
        if has_article or is_sentence_case(tail.text.strip("()")) or is_restyled or is_recased:
            return head, tail.text
    return name, None
