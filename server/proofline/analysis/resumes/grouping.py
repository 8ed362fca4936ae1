"""Groups a block's labelled headers into entries: one role at one organization."""

from dataclasses import dataclass, field

from proofline.analysis.resumes.dates import DateRange
from proofline.analysis.resumes.labelling import LabelledHeader
from proofline.analysis.resumes.lines import Line


@dataclass
class Entry:
    organization: Line | None = None
    role: Line | None = None
    location: str | None = None
    dates: DateRange | None = None
    # The span of all roles at the organization, if it is stated apart from the role's dates.
    organization_dates: DateRange | None = None
    # Every range in the entry's header lines, including those that `dates` replaced.
    stated_dates: list[DateRange] = field(default_factory=list)
    # The organization precedes the role, so later roles may leave it out.
    is_organization_first: bool = False
    # The role and the organization came from one field, as in 'Analyst, Acme'.
    is_split: bool = False
    # Header text that is neither the role nor the organization.
    notes: list[str] = field(default_factory=list)
    body: list[Line] = field(default_factory=list)


def group_headers(headers: list[LabelledHeader], is_organization_first: bool) -> list[Entry]:
    last_anchor_index = max(
        (index for index, item in enumerate(headers) if item.role or item.header.dates), default=-1
    )
    entries = [Entry()]
    for index, item in enumerate(headers):
        can_start = index <= last_anchor_index
        next_item = headers[index + 1] if index + 1 < len(headers) else None
        if can_start and _starts_entry(entries[-1], item, next_item, is_organization_first):
            entries.append(Entry())
        _add_header(entries[-1], item)
    return entries


def _starts_entry(
    entry: Entry,
    item: LabelledHeader,
    next_item: LabelledHeader | None,
    is_organization_first: bool,
) -> bool:
    dates = item.header.dates
    # An entry has two ranges only if one is the organization's, which spans the role's.
    if dates and entry.dates and not (dates.encloses(entry.dates) or entry.dates.encloses(dates)):
        return bool(entry.role or entry.organization)
    if item.role and entry.role:
        is_second_line = not dates and not item.organization and next_item is None
        return not (is_second_line and not entry.organization)
    if item.organization and entry.organization:
        if dates and entry.dates:
            return True
        is_same_style = item.organization.style == entry.organization.style
        is_next_dated = next_item is not None and next_item.header.dates is not None
        is_complete = bool(entry.role and entry.dates)
        return is_complete and (is_same_style or bool(dates) or is_next_dated)
    if item.organization and entry.role and entry.dates:
        return is_organization_first and next_item is not None and next_item.role is not None
    return bool(dates and entry.dates and entry.role and entry.organization)


def _add_header(entry: Entry, item: LabelledHeader) -> None:
    header = item.header
    if item.organization and entry.organization:
        entry.notes.append(item.organization.flat_text)
    elif item.organization:
        entry.organization = item.organization
        entry.is_organization_first = not entry.role and header.texts[0] is item.organization
    if item.role and entry.role:
        entry.notes.append(item.role.flat_text)
    elif item.role:
        entry.role = item.role
    if header.dates and not item.role and not entry.role:
        entry.organization_dates = entry.organization_dates or header.dates
    if header.dates:
        entry.stated_dates.append(header.dates)
    if header.dates and (item.role or not entry.dates or not item.organization):
        entry.dates = header.dates
    if header.location and entry.location and header.location != entry.location:
        entry.notes.append(header.location)
    entry.location = entry.location or header.location
    # Prose between an entry's header lines describes the organization.
    entry.notes += [line.flat_text for line in entry.body] + item.notes
    entry.body = list(header.prose)
