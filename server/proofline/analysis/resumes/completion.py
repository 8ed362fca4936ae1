"""Finds the role or the organization that an entry's header lines do not state apart."""

from proofline.analysis.resumes.fields import split_description
from proofline.analysis.resumes.grouping import Entry
from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.roles import WordScorer, split_role_and_organization
from proofline.analysis.resumes.vocabulary import DEPARTMENT_WORDS, split_words


def complete_entry(
    entry: Entry, previous: Entry | None, score_words: WordScorer, section_order: bool | None
) -> None:
    """`section_order` is the result of `find_split_order` for the entry's section."""
    _relabel_organization(entry, previous)
    if section_order is not None:
        _demote_second_organization(entry, score_words)
    _add_missing_half(entry, previous, score_words, section_order)
    _remove_descriptions(entry)


def _get_only_field(entry: Entry) -> Line | None:
    return None if entry.role and entry.organization else entry.role or entry.organization


def find_split_order(entries: list[Entry], score_words: WordScorer) -> bool | None:
    """Return whether fields that name both halves start with the organization.

    Return None unless most of the section's entries have such a field.
    """
    orders = [
        text.text.startswith(parts[1].text)
        for entry in entries
        if (text := _get_only_field(entry))
        and (parts := split_role_and_organization(text, score_words))
    ]
    return orders.count(True) > orders.count(False) if 2 * len(orders) > len(entries) else None


def _relabel_organization(entry: Entry, previous: Entry | None) -> None:
    """Correct a name that belongs under `previous`'s organization: a unit, or another role."""
    if not (previous and previous.is_organization_first and entry.organization):
        return
    if _is_department(entry):
        entry.notes.append(entry.organization.flat_text)
        entry.organization = None
    elif _is_further_role(entry, previous):
        entry.role, entry.organization = entry.organization, None


def _demote_second_organization(entry: Entry, score_words: WordScorer) -> None:
    """Where fields name both halves, a name below 'Analyst – Acme' is a unit or a description."""
    if not (entry.role and entry.organization) or entry.is_organization_first:
        return
    if split_role_and_organization(entry.role, score_words):
        entry.notes.append(entry.organization.flat_text)
        entry.organization = None


def _is_department(entry: Entry) -> bool:
    return (
        not entry.is_organization_first
        and not entry.location
        and entry.organization is not None
        and not DEPARTMENT_WORDS.isdisjoint(split_words(entry.organization.text))
    )


def _is_further_role(entry: Entry, previous: Entry) -> bool:
    """Whether `entry`'s only name is a role, by its dates and format, whatever its words."""
    if entry.role or not (entry.organization and entry.dates) or previous.is_split:
        return False
    if previous.role is None or previous.organization is None:
        return False
    if entry.organization.style != previous.role.style:
        return False
    if previous.role.style != previous.organization.style:
        return True
    if entry.location:
        return False
    overall_dates = previous.organization_dates
    return overall_dates.encloses(entry.dates) if overall_dates else previous.location is not None


def _add_missing_half(
    entry: Entry, previous: Entry | None, score_words: WordScorer, section_order: bool | None
) -> None:
    """Find the missing half of `entry` in its only field, or in the `previous` entry."""
    only_field = _get_only_field(entry)
    order = previous.is_organization_first if previous and previous.is_split else section_order
    parts = (
        split_role_and_organization(only_field, score_words, order if entry.dates else None)
        if only_field
        else None
    )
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


def _continues_organization(text: Line, parts: tuple[Line, Line], previous: Entry | None) -> bool:
    """Whether `text`, such as 'Analyst, Strategy', is another role under `previous`'s heading."""
    if not previous or not previous.is_organization_first or not previous.organization:
        return False
    role, organization = parts
    is_restyled_as_organization = (
        role.style != organization.style == previous.organization.style and not role.style.is_italic
    )
    return text.text.startswith(role.text) and not is_restyled_as_organization


def _remove_descriptions(entry: Entry) -> None:
    if entry.organization:
        entry.organization, description = split_description(entry.organization)
        entry.notes += [description] if description else []
    if entry.role:
        entry.role, description = split_description(entry.role, is_role=True)
        entry.notes += [description] if description else []
