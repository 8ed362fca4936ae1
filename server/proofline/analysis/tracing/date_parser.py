import re
from dataclasses import dataclass

from proofline.analysis.tracing.data_files import read_data_file

MONTH_NAMES: list[str] = read_data_file("quantities")["months"].title().split()
_MONTH_PREFIXES = [name[:3] for name in MONTH_NAMES]

_MONTH = rf"(?:{'|'.join(MONTH_NAMES)}|(?:Sept|{'|'.join(_MONTH_PREFIXES)})\b\.?)"
_FULL_YEAR = r"(?:19[5-9]|20[0-6])\d"
_MONTH_PREFIX = (
    rf"\b(?P<month>{_MONTH})(?: \d\d?(?:st|nd|rd|th)?,)?(?: of)? |\b(?P<month_number>[01]?\d)/"
)
_YEAR = rf"(?<![\w$€£¥₹])(?<!\d[.,])(?P<year>{_FULL_YEAR})(?![\w%+]|[.,]\d|-(?!present)[a-z])"
_SHORT_YEAR = rf"(?:\bFY ?'?(?:20)?|(?<= )'|(?<={_FULL_YEAR}[-–/]))(?P<short_year>\d\d)\b"
_DATE = re.compile(
    rf"{_SHORT_YEAR}|(?:{_MONTH_PREFIX})?{_YEAR}"
    rf"|(?<=[a-z] )(?P<lone_month>{_MONTH})(?![\w]| [A-Z][a-z])(?: \d\d?(?:st|nd|rd|th)?\b)?"
)


@dataclass(frozen=True)
class DateMention:
    year: int | None
    month: int | None
    start: int
    end: int


def parse_dates(text: str) -> list[DateMention]:
    return [
        DateMention(_get_year(match), _get_month(match), *match.span())
        for match in _DATE.finditer(text)
    ]


def _get_year(match: re.Match[str]) -> int | None:
    if match["short_year"]:
        short_year = int(match["short_year"])
        return short_year + (1900 if short_year >= 70 else 2000)
    return int(match["year"]) if match["year"] else None


def _get_month(match: re.Match[str]) -> int | None:
    if name := match["month"] or match["lone_month"]:
        return _MONTH_PREFIXES.index(name[:3]) + 1
    return int(match["month_number"]) if match["month_number"] else None
