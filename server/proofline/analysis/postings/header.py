"""Find the title and location in posting text that has no structured fields."""

import re
from itertools import pairwise

from proofline.analysis.postings.lines import split_lines
from proofline.analysis.postings.vocabulary import compile_patterns

_ROLE_NOUN = compile_patterns("header", "role_nouns")
_CAPITALIZED_WORD = r"[A-ZÀ-Þ][\w&/.-]{0,30}"
_TITLE_LABEL = re.compile(r"(?:job title|title|position|role)(?::\s*|$)", re.IGNORECASE)
_LOCATION_LABEL = re.compile(
    r"(?:(?:job|work|primary|office) )?location(?:s|\(s\))?(?::\s*|$)", re.IGNORECASE
)
_STATED_TITLE = re.compile(
    rf"(?:looking for|seeking|hiring|As) an? ((?:{_CAPITALIZED_WORD} ?){{1,6}})"
)
_CITY = rf"{_CAPITALIZED_WORD}(?: {_CAPITALIZED_WORD}){{0,2}}"
_CITY_AND_STATE = rf"{_CITY}, (?!VP|AI|HR|IT)[A-Z]{{2}}\b"
_REMOTE = r"Remote\b(?:(?: [-–]|,) [\w ,]+| \([\w ,]+\))?"
_ADDRESS_LINE = rf"^{_CITY}(?:, {_CITY}){{1,2}}(?=$| [·(])"
_LOCATION = re.compile(rf"\b(?:{_CITY_AND_STATE}|{_REMOTE}|{_ADDRESS_LINE})")
_COMPANY_LINE = re.compile(r"(?!Apply|Save|Share|Full|Part|Hybrid|Remote)[\w&.'’ -]{2,40}")
_FIELD_SEPARATOR = re.compile(r" [-–—•·|] ")
_TITLE_SUFFIX = re.compile(r" (?:at|@|[|·]) .*")
_LEADING_LINE_COUNT = 3
_HEADER_LINE_COUNT = 25
_MAX_FIELD_LENGTH = 120
_MAX_TITLE_WORD_COUNT = 16
_MAX_SUBTITLE_WORD_COUNT = 6


def is_job_title(text: str) -> bool:
    is_short = len(text) <= _MAX_FIELD_LENGTH and len(text.split()) <= _MAX_TITLE_WORD_COUNT
    return is_short and not text.endswith((".", ":", "!", "?")) and bool(_ROLE_NOUN.search(text))


def find_title(text: str) -> str:
    lines = split_lines(text)[:_HEADER_LINE_COUNT]
    candidates = [
        _find_labelled_value([line.text for line in lines], _TITLE_LABEL),
        *(line.text for line in lines[:_LEADING_LINE_COUNT] if line.kind != "item"),
        *(line.text for line in lines if line.kind == "heading" and _is_title_case(line.text)),
        *(line.text for line in lines if line.kind == "paragraph" and _is_title_case(line.text)),
        *(title.strip(" .") for title in _STATED_TITLE.findall(text)),
    ]
    return _TITLE_SUFFIX.sub("", next(filter(is_job_title, candidates), ""))


def find_location(text: str) -> str:
    rows = [line.text for line in split_lines(text)]
    if labelled_value := _find_labelled_value(rows, _LOCATION_LABEL):
        return labelled_value
    header_rows = [row for row in rows[:_HEADER_LINE_COUNT] if len(row) <= _MAX_FIELD_LENGTH]
    matches = (_LOCATION.search(row) for row in header_rows if not is_job_title(row))
    return next((match[0] for match in matches if match), "")


def find_subtitle(text: str, *, title: str) -> str:
    """Return the short plain line below the title, where careers pages print the location."""
    lines = split_lines(text)[:_HEADER_LINE_COUNT]
    for line, following in pairwise(lines):
        if line.text == title and following.kind == "paragraph":
            return following.text if len(following.text.split()) <= _MAX_SUBTITLE_WORD_COUNT else ""
    return ""


def find_header_company(text: str, *, title: str) -> str:
    """Job boards print the company next to the title, and the location after both."""
    rows = [
        field
        for line in split_lines(text)[:_HEADER_LINE_COUNT]
        for field in ([title] if line.text == title else _FIELD_SEPARATOR.split(line.text))
    ]
    for first, second, third in zip(rows, rows[1:], rows[2:], strict=False):
        company = second if first == title else first
        if title in (first, second) and _LOCATION.match(third) and _COMPANY_LINE.fullmatch(company):
            return company
    return ""


def _is_title_case(text: str) -> bool:
    return all(not word.islower() for word in text.split() if word.isalpha() and len(word) > 3)


def _find_labelled_value(rows: list[str], label: re.Pattern[str]) -> str:
    for row, following in zip(rows, [*rows[1:], ""], strict=False):
        if match := label.match(row):
            value = row[match.end() :] or following
            if len(value) <= _MAX_FIELD_LENGTH:
                return value
    return ""
