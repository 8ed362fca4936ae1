"""Groups a section's header fields into entries: one role at one organization."""

from dataclasses import dataclass, field

from proofline.analysis.resumes.blocks import Block, split_blocks
from proofline.analysis.resumes.dates import DateRange
from proofline.analysis.resumes.fields import Header, split_description
from proofline.analysis.resumes.headings import SUBHEADING_PATTERN
from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.roles import (
    CERTAIN_SCORE,
    FieldScorer,
    WordScorer,
    split_role_and_organization,
)
from proofline.analysis.resumes.vocabulary import (
    DEPARTMENT_WORDS,
    EMPLOYMENT_TYPES,
    fold_text,
    is_sentence_case,
    split_words,
)


@dataclass
class Entry:
    organization: Line | None = None
    role: Line | None = None
    location: str | None = None
    dates: DateRange | None = None
    # The span of all roles at the organization, if it is stated apart from the role's dates.
    organization_dates: DateRange | None = None
    # The organization precedes the role, so later roles may leave it out.
    is_organization_first: bool = False
    # The role and the organization came from one field, as in 'Analyst, Acme'.
    is_split: bool = False
    # Header text that is neither the role nor the organization.
    notes: list[str] = field(default_factory=list)
    body: list[Line] = field(default_factory=list)


@dataclass
class ScoredHeader:
    header: Header
    role: Line | None
    organization: Line | None
    notes: list[str]


def build_entries(lines: list[Line], score_words: WordScorer) -> list[Entry]:
    """Return the entries in `lines`. Text above the first header is an entry with only a body."""
    blocks = split_blocks(lines, score_words)
    scorer = FieldScorer([block.headers for block in blocks], score_words)
    scored_blocks = [_score_block(block, scorer) for block in blocks]
    is_organization_first = _is_organization_first(scored_blocks)
    entries: list[Entry] = []
    for block, headers in zip(blocks, scored_blocks, strict=True):
        if entries and _is_subheading(headers, entries[-1], score_words):
            entries[-1].body += [
                line for header in block.headers for line in (header.line, *header.prose)
            ]
            entries[-1].body += block.body
            continue
        block_entries = _group_headers(headers, is_organization_first)
        block_entries[-1].body += block.body
        for entry in block_entries:
            _complete_entry(entry, entries[-1] if entries else None, score_words)
            entries.append(entry)
    return entries


def _score_block(block: Block, scorer: FieldScorer) -> list[ScoredHeader]:
    _demote_descriptions(block, scorer.score_words)
    scores = {
        id(text): scorer.score_field(text, header)
        for header in block.headers
        for text in header.texts
        if fold_text(text.text) not in EMPLOYMENT_TYPES or len(header.texts) == 1
    }
    has_dates = any(header.dates for header in block.headers)
    threshold = 0.0
    if len(scores) == 2 and has_dates:
        # Two fields and one date range are a role and an organization, whatever their words.
        low_score, high_score = sorted(scores.values())
        is_one_entry = sum(header.dates is not None for header in block.headers) == 1
        if is_one_entry and low_score < high_score:
            threshold = (low_score + high_score) / 2 if high_score > -CERTAIN_SCORE else 0
    return [_score_header(header, scores, threshold) for header in block.headers]


def _demote_descriptions(block: Block, score_words: WordScorer) -> None:
    """Beside a capitalized title, an undated 'Wind farm developer' describes the employer."""
    texts = [text.text for header in block.headers for text in header.texts]
    if any(score_words(text) >= CERTAIN_SCORE and not is_sentence_case(text) for text in texts):
        for header in block.headers:
            if (
                not header.dates
                and len(header.texts) == 1
                and is_sentence_case(header.texts[0].text.partition(" (")[0])
            ):
                header.descriptions.append(header.texts.pop().flat_text)


def _score_header(header: Header, scores: dict[int, float], threshold: float) -> ScoredHeader:
    texts = [text for text in header.texts if id(text) in scores]
    role = next((text for text in texts if scores[id(text)] > threshold), None)
    organization = next((text for text in texts if scores[id(text)] <= threshold), None)
    notes = [text.flat_text for text in header.texts if text not in (role, organization)]
    return ScoredHeader(header, role, organization, notes + header.descriptions)


def _is_organization_first(scored_blocks: list[list[ScoredHeader]]) -> bool:
    for headers in scored_blocks:
        for item in headers:
            if item.role or item.organization:
                return item.header.texts[0] is item.organization
    return True


def _is_subheading(headers: list[ScoredHeader], previous: Entry, score_words: WordScorer) -> bool:
    """Whether undated `headers`, such as 'Selected Transactions', continue `previous`."""
    if not (previous.role or previous.organization):
        return False
    if any(item.header.dates for item in headers):
        return _is_dated_deal(headers, previous, score_words)
    role = next((item.role for item in headers if item.role), None)
    organization = next((item.organization for item in headers if item.organization), None)
    is_named_role = role is not None and score_words(role.text) >= CERTAIN_SCORE
    if role and is_named_role and previous.role and role.style == previous.role.style:
        return bool(previous.dates and not previous.organization_dates and not organization)
    if organization and previous.organization and organization.style == previous.organization.style:
        return bool(previous.dates) and not any(item.header.location for item in headers)
    return True


def _is_dated_deal(headers: list[ScoredHeader], previous: Entry, score_words: WordScorer) -> bool:
    """Whether `headers` name an item of a list such as 'Selected Transactions', with its date."""
    is_in_list = any(
        not line.is_bullet and SUBHEADING_PATTERN.match(line.text) for line in previous.body
    )
    return is_in_list and not any(
        item.header.location
        or (item.header.dates and not item.header.dates.is_lone_date)
        or any(score_words(text.text) > 0 for text in item.header.texts)
        for item in headers
    )


def _group_headers(headers: list[ScoredHeader], is_organization_first: bool) -> list[Entry]:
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
    entry: Entry, item: ScoredHeader, next_item: ScoredHeader | None, is_organization_first: bool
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


def _add_header(entry: Entry, item: ScoredHeader) -> None:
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
    if header.dates and (item.role or not entry.dates or not item.organization):
        entry.dates = header.dates
    if header.location and entry.location and header.location != entry.location:
        entry.notes.append(header.location)
    entry.location = entry.location or header.location
    # Prose between an entry's header lines describes the organization.
    entry.notes += [line.flat_text for line in entry.body] + item.notes
    entry.body = list(header.prose)


def _complete_entry(entry: Entry, previous: Entry | None, score_words: WordScorer) -> None:
    """Find the missing half of `entry` in its only field, or in the `previous` entry."""
    if previous and entry.organization and _is_department(entry, previous):
        entry.notes.append(entry.organization.flat_text)
        entry.organization = None
    only_field = None if entry.role and entry.organization else entry.role or entry.organization
    order = (
        previous.is_organization_first if previous and previous.is_split and entry.dates else None
    )
    parts = split_role_and_organization(only_field, score_words, order) if only_field else None
    if only_field and parts and not _continues_organization(only_field, parts, previous):
        entry.role, entry.organization = parts
        entry.is_split = True
        entry.is_organization_first = only_field.text.startswith(entry.organization.text)
    elif entry.role and not entry.organization and previous and previous.organization:
        entry.organization = previous.organization
        entry.is_organization_first = previous.is_organization_first
        entry.location = entry.location or previous.location
        entry.organization_dates = previous.organization_dates
        entry.dates = entry.dates or previous.organization_dates
        return
    if entry.organization:
        entry.organization, description = split_description(entry.organization)
        if description:
            entry.notes.append(description)


def _is_department(entry: Entry, previous: Entry) -> bool:
    """Whether the name below `entry`'s role is a unit of the organization above `previous`."""
    return (
        previous.is_organization_first
        and not entry.is_organization_first
        and not entry.location
        and entry.organization is not None
        and not DEPARTMENT_WORDS.isdisjoint(split_words(entry.organization.text))
    )


def _continues_organization(text: Line, parts: tuple[Line, Line], previous: Entry | None) -> bool:
    """Whether `text`, such as 'Analyst, Strategy', is another role under `previous`'s heading."""
    if not previous or not previous.is_organization_first or not previous.organization:
        return False
    role, organization = parts
    is_restyled_as_organization = (
        role.style != organization.style == previous.organization.style and not role.style.is_italic
    )
    return text.text.startswith(role.text) and not is_restyled_as_organization
