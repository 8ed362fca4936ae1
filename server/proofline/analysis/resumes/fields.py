"""Splits an entry's header line into dates, a location and text fields."""

import re
from dataclasses import dataclass, field
from itertools import pairwise

from proofline.analysis.resumes.dates import DURATION_PATTERN, DateRange, find_date_ranges
from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.locations import (
    find_delimited_location,
    find_undelimited_location,
    is_city_with_state_code,
    is_known_city,
    is_location,
    is_region,
)
from proofline.analysis.resumes.vocabulary import (
    DEGREE_WORDS,
    FUNCTION_WORDS,
    LEGAL_SUFFIXES,
    SCHOOL_WORDS,
    TITLE_WORDS,
    fold_text,
    is_sentence_case,
    split_words,
)

FIELD_SEPARATOR_PATTERN = re.compile(r"\t| ?[|│¦] ?| [·•∙●▪◆⋅@] | // | :: |(?P<dash> [-–—] )")
EDGE_PUNCTUATION = " \t,;:|·•-–—/"
DATE_BOUNDARY_CHARACTERS = "\t,;:|·•()[]-–—."
DESCRIPTION_START_PATTERN = re.compile(r" \(| [-–—] |[–—]|: |, ")
LOCATION_LABEL = "Location: "
MAX_GROUP_WORD_COUNT = 4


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


def split_headers(line: Line, *, expects_location: bool = False) -> list[Header]:
    """Return one header per date range in `line`, as in 'Associate (2021), Analyst (2019)'."""
    date_ranges = [dates for dates in find_date_ranges(line.text) if _is_field(dates, line.text)]
    if len(date_ranges) <= 1:
        return [_build_header(line, date_ranges[0] if date_ranges else None, expects_location)]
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
    return is_delimited_after or not after.partition(" ")[0].islower()


def _build_header(line: Line, dates: DateRange | None, expects_location: bool = False) -> Header:
    header = Header(line, dates=dates)
    parts = [line]
    if dates:
        parts = [line.slice_text(0, dates.start_index), line.slice_text(dates.end_index)]
    cells = [_remove_location_label(cell) for part in parts for cell in _split_cells(part)]
    is_location_line = expects_location and all(
        not cell.style.is_bold and is_location(cell.text) for cell in cells
    )
    for index, cell in enumerate(cells):
        is_detail = index > 0 or is_location_line
        if DURATION_PATTERN.fullmatch(cell.text):
            header.descriptions.append(cell.text)
        elif _is_location_cell(cell, is_detail=is_detail, has_siblings=len(cells) > 1):
            header.location = ", ".join(filter(None, [header.location, cell.text.strip("()")]))
        else:
            header.texts.append(cell)
    if header.location is None:
        _extract_trailing_location(header)
    return header


def _remove_location_label(cell: Line) -> Line:
    return cell.slice_text(len(LOCATION_LABEL)) if cell.text.startswith(LOCATION_LABEL) else cell


def _is_location_cell(cell: Line, *, is_detail: bool, has_siblings: bool) -> bool:
    """`is_detail` says that `cell` is where a location is expected: after a name or a date."""
    if is_detail and is_city_with_state_code(cell.text):
        return True
    if not is_location(cell.text, allow_unknown_city=is_detail):
        return False
    if is_detail or has_siblings:
        return is_detail or "," in cell.text
    # Alone in its line, 'Stripe Seattle, WA' has the form of a city with a two-word name.
    is_name_with_city = (
        not cell.style.size
        and cell.text.count(",") == 1
        and not is_known_city(cell.text.partition(",")[0])
        and find_undelimited_location(cell.text) is not None
    )
    return not is_name_with_city


def _split_cells(line: Line) -> list[Line]:
    cells = []
    start = 0
    for separator in FIELD_SEPARATOR_PATTERN.finditer(line.text):
        if separator["dash"] and not _ends_with_location(line.text[start : separator.start()]):
            continue
        cells.append(trim_field(line.slice_text(start, separator.start())))
        start = separator.end()
    cells.append(trim_field(line.slice_text(start)))
    return [cell for cell in cells if any(char.isalnum() for char in cell.text)]


def _ends_with_location(text: str) -> bool:
    """Whether the dash after `text` separates fields, as in 'Acme, Austin, TX – Analyst'."""
    start = find_delimited_location(text)
    return start is not None and "," in text[start + 1 :]


def trim_field(line: Line) -> Line:
    """Remove the separators and unmatched brackets that splitting leaves around a field."""
    text = line.text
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
            # A file keeps the gap or the change of style before a city, so 'UC Davis' has none.
            if start is not None and text.style.size and "," not in text.text[start:]:
                start = start if text.style != text.styles[-1] else None
        if start is None:
            continue
        name, location = trim_field(text.slice_text(0, start)), trim_field(text.slice_text(start))
        if name.text and not _is_part_of_name(name, location):
            header.texts[index], header.location = name, location.text.strip("()")
            return


def extract_unlisted_cities(headers: list[Header]) -> None:
    """Where a section's cities follow names after a space, read 'Acme Tartu, Estonia' that way."""
    if not any(
        f"{text.text} {header.location}" in header.line.text
        for header in headers
        for text in header.texts
    ):
        return
    for header in headers:
        if not (header.texts and header.location and is_region(header.location)):
            continue
        name = header.texts[-1]
        text = f"{name.text}, {header.location}"
        if text in header.line.text and (start := find_undelimited_location(text)) is not None:
            header.texts[-1], header.location = name.slice_text(0, start), text[start:].strip()


def _is_part_of_name(name: Line, location: Line) -> bool:
    """Whether a place belongs to a name, as in 'Director, India' or 'Bank of Ohio, Akron'."""
    is_repeated = fold_text(name.text).endswith(fold_text(location.text))
    if "," in location.text or fold_text(location.text) == "remote" or is_repeated:
        return False
    last_part_words = split_words(name.text.rpartition(",")[2])
    is_role = not (TITLE_WORDS | DEGREE_WORDS).isdisjoint(last_part_words)
    is_campus = "of" in last_part_words and not {"university", "institute"}.isdisjoint(
        last_part_words
    )
    is_same_style = name.styles[-1] == location.styles[-1]
    is_role = is_role and not re.search(r" [-–—] ", name.text)
    return is_same_style and (is_role or is_campus) and not name.text.isupper()


def split_description(name: Line, *, is_role: bool = False) -> tuple[Line, str | None]:
    """Split 'Acme (a maker of anvils)' into the name and its description.

    A role keeps a tail that may be its group, as in 'Analyst – Leveraged Finance'.
    """
    for separator in DESCRIPTION_START_PATTERN.finditer(name.text):
        head = trim_field(name.slice_text(0, separator.start()))
        tail = trim_field(name.slice_text(separator.start()))
        if (
            not head.text
            or not tail.text
            or fold_text(tail.text.partition(" ")[0].rstrip(",")) in LEGAL_SUFFIXES
        ):
            continue
        # An opening bracket may still have the name's style.
        is_restyled = " " in tail.text and head.styles[-1] != tail.styles[1]
        is_recased = head.text.isupper() and not tail.text.isupper() and " " in tail.text
        has_article = tail.text.lstrip("(").startswith(("a ", "an "))
        is_prose = is_sentence_case(tail.text.strip("()").partition(" (")[0])
        if separator[0] == ", ":
            is_unbolded = is_restyled and head.style.is_bold and not tail.style.is_bold
            is_description = not is_role and (
                has_article or is_unbolded or (is_recased and is_prose)
            )
        elif is_role:
            is_long = len(tail.text.split()) > MAX_GROUP_WORD_COUNT
            is_remark = is_long and tail.text[0] == "(" and tail.text[1].islower()
            is_description = is_remark or (is_prose and (is_restyled or is_long))
        else:
            is_recased = is_recased and SCHOOL_WORDS.isdisjoint(split_words(tail.text))
            is_description = has_article or is_prose or is_restyled or is_recased
        if is_description:
            return head, tail.text
    return name, None
