"""Phone numbers by shape, without numbering plans: a mistyped number is private too."""

import re
from collections.abc import Iterator

from proofline.analysis.redaction.vocabulary import build_alternation

_YEAR = r"(?:19|20)\d\d"
_SEPARATOR = r"(?: ?[-—.·•_/] ?| {1,2})"
_START = r"(?<![\d$€£¥₹])(?<!\d[.,])"
_END = r"(?![\d%]|[.,]\d{1,3}(?!\d))"
_EXTENSION = r"(?:[ ,;]{0,2}\(?(?:extension|extn|ext|ramal|poste|x|#)[.:=]? ?\d{1,6}(?!\d))?"
_FOLLOWING_DATE = rf" (?:- )?(?:{_YEAR} ?- ?(?:{_YEAR}|present)|\d\d?/{_YEAR})(?!\d)"
_NEXT_DIGIT = rf"(?:(?!{_FOLLOWING_DATE})(?:\)?{_SEPARATOR}?\(?)\d)"

# PDF text wraps a number between its groups. A year on the next line starts something else.
_GROUP_BREAK = rf"(?:{_SEPARATOR}|-\n| ?\n(?!{_YEAR}))"
_NORTH_AMERICAN = (
    rf"(?:\+? ?(?:00)?1{_SEPARATOR}?)?"
    rf"(?:\( ?\d{{3}} ?\)|[2-9]\d\d){_GROUP_BREAK}?\d{{3}}{_GROUP_BREAK}?\d{{4}}"
)
_INTERNATIONAL = rf"\(?(?:\+ ?\(?|00 ?)[1-9]{_NEXT_DIGIT}{{7,14}}"
_TRUNK_PREFIXED = rf"(?<!\d-)(?!\d{{5}}-\d{{4}}(?![ -]?\d))\(?0(?![.,]){_NEXT_DIGIT}{{8,13}}"
_AREA_CODE = rf"(?:\d{{1,3}} )?\((?!{_YEAR})(?:0xx)?\d{{2,4}}\){_NEXT_DIGIT}{{7,9}}"
_INDIAN = r"(?:91[ -])?(?!\d\d000)\d{5}[ -](?!\d\d000)\d{5}"
_GROUPED_BY_THREE = r"(?<!\d )[679]\d\d(?:[ .-]\d{3}){2}(?![ .-]\d)|[6-9]\d\d(?: \d\d){3}"
_CHINESE = rf"(?:86[ -])?1\d\d[ .-](?!{_YEAR}.{_YEAR})\d{{4}}[ .-]\d{{4}}"
_BRAZILIAN = rf"(?:55 )?\d\d[ -](?!{_YEAR}.{_YEAR})(?:9 ?)?\d{{4}}[ -]\d{{4}}"
_UNSEPARATED = r"\d{10,13}"
_LETTER_SPACED = r"(?:\+ ?)?\d(?:(?: | ?- ?)\d(?!\d)){9,14}"
# Amounts are grouped by three and dates start with a year, so this first group is neither.
_LONG_FIRST_GROUP = (
    rf"(?<![\w-])(?!{_YEAR}|\d+00\b)"
    r"(?:\d{4}(?:[ .-]\d{3,4}){2}|\d{4,6}[ .-]\d{5,7}(?<!00))(?![ .-]\d)"
)
_TWO_GROUPS_OF_FOUR = rf"(?!{_YEAR}|\d\d00)[2-9]\d{{3}} (?!{_YEAR}|\d\d00)\d{{4}}"
# A range such as 500-1000 or 2019-2021 has round or year-like ends, and a ZIP+4 follows a state.
_LOCAL = (
    rf"(?<![\w-])(?!{_YEAR}|\d+0-\d+[05]0\b)"
    rf"(?:[2-9]\d{{2,3}}|(?<!(?-i:\b[A-Z]{{2}}) )9\d{{4}})-\d{{4}}(?!-)"
)
_SHAPES = (
    _NORTH_AMERICAN,
    _INTERNATIONAL,
    _TRUNK_PREFIXED,
    _AREA_CODE,
    _INDIAN,
    _CHINESE,
    _BRAZILIAN,
    _GROUPED_BY_THREE,
    _UNSEPARATED,
    _LETTER_SPACED,
    _LONG_FIRST_GROUP,
    _TWO_GROUPS_OF_FOUR,
    _LOCAL,
)
# The lookahead spares every other character an attempt at each shape.
_PHONE = re.compile(rf"(?=[\d(+]){_START}(?:{'|'.join(_SHAPES)}){_END}{_EXTENSION}", re.IGNORECASE)

_PHONE_LABEL = (
    rf"(?:(?<![a-z]){build_alternation('phone_labels')}(?: me| us| no| number)?(?: at| on| is)?"
    r"|(?<![a-z])[mtpc](?=[:.]))[ .:#)-]{0,4}"
)
_LABELLED_PHONE = re.compile(
    rf"{_PHONE_LABEL}(?!{_YEAR} ?- ?{_YEAR})"
    rf"(?P<number>\(?\d{_NEXT_DIGIT}{{6,12}}{_END}{_EXTENSION})",
    re.IGNORECASE,
)
_DIGIT_NAME = build_alternation("digit_names")
_SPELLED_PHONE = re.compile(
    rf"\b{_DIGIT_NAME}(?:[ ,.-]{{1,3}}{_DIGIT_NAME}){{6,}}\b", re.IGNORECASE
)
_DATE = re.compile(rf"\(?\d\d?[./-](?:\d\d?[./-])?{_YEAR}(?!\d)|0\d[./]\d\d ?- ?\d\d[./]\d\d$")
_ROUND_AMOUNT = re.compile(r"\+?\d{1,3}(?:[ .]\d{3})*[ .]000$|\d+00000$")
_IDENTIFIER_LABEL = re.compile(
    rf"(?:\b{build_alternation('identifier_labels')}(?: no| number)?[ .:#-]{{0,3}}|[$€£¥₹] )$",
    re.IGNORECASE,
)
_LABEL_DISTANCE = 24


def find_phone_spans(text: str) -> Iterator[tuple[int, int]]:
    for match in _PHONE.finditer(text):
        label_start = max(match.start() - _LABEL_DISTANCE, 0)
        is_identifier = _IDENTIFIER_LABEL.search(text, label_start, match.start())
        if not is_identifier and not _is_date_or_amount(match[0]):
            yield match.span()
    for match in _SPELLED_PHONE.finditer(text):
        yield match.span()
    for match in _LABELLED_PHONE.finditer(text):
        if not _is_date_or_amount(match["number"]):
            yield match.span("number")


def _is_date_or_amount(number: str) -> bool:
    return bool(_DATE.match(number) or _ROUND_AMOUNT.match(number))
