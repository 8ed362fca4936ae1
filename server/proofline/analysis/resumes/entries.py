"""Turns a section's lines into entries, keeping sub-headings in the body of their entry."""

from proofline.analysis.resumes.blocks import split_blocks
from proofline.analysis.resumes.completion import complete_entry, find_split_order
from proofline.analysis.resumes.grouping import Entry, group_headers
from proofline.analysis.resumes.headings import SUBHEADING_PATTERN
from proofline.analysis.resumes.labelling import LabelledHeader, label_blocks
from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.roles import CERTAIN_SCORE, WordScorer


def build_entries(lines: list[Line], score_words: WordScorer) -> list[Entry]:
    """Return the entries in `lines`. Text above the first header is an entry with only a body."""
    blocks = split_blocks(lines, score_words)
    labelled_blocks = label_blocks(blocks, score_words)
    is_organization_first = _is_organization_first(labelled_blocks)
    groups = [group_headers(headers, is_organization_first) for headers in labelled_blocks]
    dated_entries = [entry for group in groups for entry in group if entry.dates]
    split_order = find_split_order(dated_entries, score_words)
    entries: list[Entry] = []
    for block, headers, group in zip(blocks, labelled_blocks, groups, strict=True):
        if entries and _is_subheading(headers, entries[-1], score_words):
            entries[-1].body += [
                line for header in block.headers for line in (header.line, *header.prose)
            ]
        else:
            for entry in group:
                complete_entry(entry, entries[-1] if entries else None, score_words, split_order)
                if entries and _is_heading_of(entries[-1], entry):
                    heading = entries.pop()
                    entry.stated_dates += heading.stated_dates
                    entry.notes[:0] = heading.notes + [line.flat_text for line in heading.body]
                entries.append(entry)
        entries[-1].body += block.body
    return entries


def _is_heading_of(previous: Entry, entry: Entry) -> bool:
    """Whether `previous` only names and describes the organization that `entry` inherited."""
    has_content = previous.role or any(line.is_bullet for line in previous.body)
    return not has_content and entry.organization is previous.organization is not None


def _is_organization_first(labelled_blocks: list[list[LabelledHeader]]) -> bool:
    for headers in labelled_blocks:
        for item in headers:
            if item.role or item.organization:
                return item.header.texts[0] is item.organization
    return True


def _is_subheading(headers: list[LabelledHeader], previous: Entry, score_words: WordScorer) -> bool:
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


def _is_dated_deal(headers: list[LabelledHeader], previous: Entry, score_words: WordScorer) -> bool:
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
