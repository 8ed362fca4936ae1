"""Finds dates and date ranges in a line."""

import re
from dataclasses import dataclass

MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split()  # noqa: SIM905
# A two-digit year above this value belongs to the 20th century.
CENTURY_PIVOT = 50

MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\.?"
)
SEASON = r"(?:spring|summers?|fall|autumn|winter|q[1-4])\b"
PERIOD = rf"(?:{MONTH}|{SEASON})"
FULL_YEAR = r"(?:19[5-9]\d|20[0-4]\d)(?!\d)"
APOSTROPHE_YEAR = r"['’‘`′] ?\d\d(?!\d)"
MONTH_NUMBER = r"(?:1[0-2]|0?[1-9])(?!\d)"
DAY = r"[0-3]?\d(?:st|nd|rd|th)?"
DATE = "|".join(
    [
        rf"(?:{DAY} )?{PERIOD}(?: {DAY}(?=,))?[ ,/-]{{0,2}}(?:of )?{FULL_YEAR}",
        rf"{PERIOD}(?:[ ,]{{0,2}}{APOSTROPHE_YEAR}|[ -]\d\d(?!\d))",
        rf"(?:{DAY}[/.])?{MONTH_NUMBER} ?[/.] ?(?:{DAY}/)?{FULL_YEAR}",
        rf"(?:0[1-9]|1[0-2])-{FULL_YEAR}",
        rf"{MONTH_NUMBER}/\d\d(?![\d/])",
        # '2009-10' alone is a range of years; '2019-06' cannot be, and is a month.
        rf"{FULL_YEAR}(?:[-/.]| / )(?:0[1-9]|1[0-2])(?![\d/])(?:-\d\d(?!\d))?",
        rf"{FULL_YEAR}(?: {MONTH}(?! ?\d))?",
        APOSTROPHE_YEAR,
    ]
)
PRESENT = r"(?:present|current(?:ly)?|now|today|ongoing|(?:till |to )?date|till now)\b"
RANGE_SEPARATOR = r"(?:\s?(?:[-–—−‐‑‒―~→]{1,3}|\b(?:to|through|until|till)\b)\s?)"
LIST_SEPARATOR = r"(?:\s?(?:[,;&/]|\band\b)\s?)"
QUALIFIER = r"(?:expected|anticipated|exp\.|est\.|graduat(?:ed|ing|ion)|class of|starting|since)"
DURATION = r"(?:\d{1,2}\+? ?(?:years?|yrs?|months?|mos?)\b\.?,? ?){1,2}"
DATE_RANGE_PATTERN = re.compile(
    rf"(?<![\w$€£#/.+])(?P<qualifier>(?:{QUALIFIER}(?: date| in)?:? ){{1,2}})?"
    rf"(?:(?P<period>{PERIOD})(?:{RANGE_SEPARATOR}|{LIST_SEPARATOR})(?={PERIOD}))?"
    rf"(?P<start>{DATE})"
    rf"(?:{RANGE_SEPARATOR}(?:{QUALIFIER} )?(?:(?P<end>{DATE}|\d\d\b)|(?P<present>{PRESENT}))"
    rf"|(?P<open> ?[-–—](?=$|\t|\))| onwards?| {PRESENT})"
    rf"|(?:{LIST_SEPARATOR}(?P<last>{DATE})(?!{RANGE_SEPARATOR}))+)?"
    rf"(?: \({QUALIFIER}\)| expected)?(?:\s?\({DURATION}\)|\s[·•|]\s{DURATION})?(?![\w%+])",
    re.IGNORECASE,
)
DURATION_PATTERN = re.compile(rf"\(?{DURATION}\)?", re.IGNORECASE)
SHORT_YEAR_RANGE_PATTERN = re.compile(r"(\d{4})[-/](\d\d)")


@dataclass(frozen=True)
class DateRange:
    """`end` is None for an ongoing range, and equals `start` for a lone date."""

    start: str
    end: str | None
    start_index: int
    end_index: int
    text: str

    @property
    def is_lone_date(self) -> bool:
        return self.start == self.end

    def encloses(self, other: "DateRange") -> bool:
        """Compare years only, since one of the ranges may state no months."""
        end, other_end = (item.end or "9999" for item in (self, other))
        return self.start[:4] <= other.start[:4] and other_end[:4] <= end[:4]


def find_date_ranges(text: str) -> list[DateRange]:
    return [_build_date_range(match) for match in DATE_RANGE_PATTERN.finditer(text)]


def is_date_only(text: str) -> bool:
    return DATE_RANGE_PATTERN.fullmatch(text.strip("() ")) is not None


def _build_date_range(match: re.Match[str]) -> DateRange:
    start = _parse_date(match["start"])
    end: str | None = start
    end_text = match["end"] or match["last"]
    short_range = SHORT_YEAR_RANGE_PATTERN.fullmatch(match["start"])
    if match["present"] or match["open"] or (match["qualifier"] or "").lower() == "since ":
        end = None
    elif end_text:
        end = _parse_date(end_text)
    elif short_range and 0 < int(short_range[2]) - int(short_range[1][2:]) <= 6:
        start, end = short_range[1], _parse_date(short_range[2])
    if match["period"]:
        start = _parse_yearless_start(match["period"], start)
    if match["last"] and end:
        start, end = sorted((start, end))
    return DateRange(start, end, match.start(), match.end(), match[0])


def _parse_yearless_start(period: str, end: str) -> str:
    """Return the start of a range such as 'Jun – Aug 2026', which states its year once."""
    start = _parse_date(f"{period} {end[:4]}")
    crosses_new_year = len(end) == len(start) and start > end
    return f"{int(end[:4]) - 1}{start[4:]}" if crosses_new_year else start


def _parse_date(text: str) -> str:
    numbers = re.findall(r"(?<![qQ\d])\d+", text)
    year_text = next((number for number in numbers if len(number) == 4), numbers[-1])
    year = int(year_text)
    if year < 100:
        year += 1900 if year > CENTURY_PIVOT else 2000
    if month_name := re.search(MONTH, text, re.IGNORECASE):
        return f"{year}-{MONTH_PREFIXES.index(month_name[0][:3].lower()) + 1:02}"
    numbers.remove(year_text)
    months = [int(number) for number in numbers if 1 <= int(number) <= 12]
    # In 03/04/2020 either number may be the month, and a month is never guessed.
    is_ambiguous = len(set(months)) > 1 and not text.startswith(year_text)
    return f"{year}-{months[0]:02}" if months and not is_ambiguous else str(year)
