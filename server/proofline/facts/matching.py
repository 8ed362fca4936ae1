"""Recognizes the parts of an uploaded resume that the fact base already holds."""

import re
import unicodedata
from collections.abc import Sequence

from proofline.facts.fact_base import Entry
from proofline.facts.schemas import ResumeDifference
from proofline.models.facts import Education, Job

# Symbols such as % and + are kept because they change a claim's meaning.
_COMPARED_TOKEN = re.compile(r"\d+(?:\.\d+)?|[^\W\d]+|[%$€£+#]")


def build_comparison_key(text: str) -> str:
    """Ignore the case, spacing and punctuation that differ between exports of one resume."""
    return " ".join(_COMPARED_TOKEN.findall(unicodedata.normalize("NFKC", text).casefold()))


def _get_heading(entry: Job | Education) -> tuple[str, str]:
    return (entry.employer, entry.title) if isinstance(entry, Job) else (entry.school, entry.degree)


def _build_heading_keys(entry: Job | Education) -> set[str]:
    """The keys are unordered because the user may have swapped employer and title."""
    return {build_comparison_key(value) for value in _get_heading(entry) if value}


def _get_year(entry: Job | Education) -> str:
    date = entry.start_date if isinstance(entry, Job) else entry.end_date
    return (date or "")[:4]


def find_matching_entry(
    entry: Entry, saved_entries: Sequence[Entry], *, has_saved_bullet: bool
) -> Entry | None:
    """Match on heading and year, else on year and half of the heading.

    One employer can give two titles in a year, so a job's partial match also needs a saved bullet.
    """
    keys, year = _build_heading_keys(entry), _get_year(entry)
    for saved in saved_entries:
        saved_year = _get_year(saved)
        if _build_heading_keys(saved) == keys and (year == saved_year or not (year and saved_year)):
            return saved
    if isinstance(entry, Job) and not has_saved_bullet:
        return None
    for saved in saved_entries:
        if _build_heading_keys(saved) & keys and _get_year(saved) == year:
            return saved
    return None


def _is_new_date(date: str | None, saved_date: str | None) -> bool:
    """A year does not differ from a month of that year."""
    if not date or not saved_date:
        return bool(date)
    return not (date.startswith(saved_date) or saved_date.startswith(date))


def find_difference(entry: Entry, saved: Entry) -> ResumeDifference | None:
    if (
        _build_heading_keys(entry) == _build_heading_keys(saved)
        and not _is_new_date(entry.start_date, saved.start_date)
        and not _is_new_date(entry.end_date, saved.end_date)
    ):
        return None
    return ResumeDifference(
        text=", ".join(filter(None, _get_heading(entry))),
        start_date=entry.start_date,
        end_date=entry.end_date,
    )
