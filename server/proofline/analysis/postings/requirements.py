"""Extract the required and preferred qualifications from a posting's text."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby
from typing import Literal

from proofline.analysis.lexicon import find_skills
from proofline.analysis.postings.headings import SectionKind
from proofline.analysis.postings.lines import Line
from proofline.analysis.postings.sections import Section, split_sections
from proofline.analysis.postings.sentences import (
    is_about_candidate,
    is_about_employer,
    is_boilerplate,
    is_qualification,
    split_sentences,
)
from proofline.analysis.postings.vocabulary import compile_patterns

_MAX_REQUIREMENT_COUNT = 60
_MAX_REQUIREMENT_LENGTH = 1000

_PREFERRED_SIGN = compile_patterns("qualifications", "preferred_signs")
_QUALIFICATION_KINDS = ("required", "preferred")
_MAX_UNMARKED_ITEM_LENGTH = 300
_MIN_LEAD_IN_WORD_COUNT = 4
# The share of a list's items that must describe the candidate when no heading says that they do.
_MIN_SHARE_UNDER_SUBHEADING = 0.3
_MIN_SHARE_UNDER_UNKNOWN_HEADING = 0.5
_MIN_SHARE_UNDER_DUTIES_HEADING = 0.7


@dataclass(frozen=True)
class Requirement:
    text: str
    is_required: bool


def extract_requirements(text: str) -> list[Requirement]:
    """Return the posting's qualifications in its own words, the required ones first."""
    sections = split_sections(text)
    requirements = list(_read_sections(sections)) or list(_read_prose(sections))
    unique: dict[str, Requirement] = {}
    for requirement in sorted(requirements, key=lambda requirement: not requirement.is_required):
        unique.setdefault(requirement.text.casefold(), requirement)
    return list(unique.values())[:_MAX_REQUIREMENT_COUNT]


def has_qualifications(text: str) -> bool:
    """Tell a posting from a page that only happens to have one sentence about experience."""
    return len(extract_requirements(text)) > 1


def _read_sections(sections: list[Section]) -> Iterator[Requirement]:
    parent_kind: SectionKind = "unknown"
    for section in sections:
        is_lead_in = parent_kind in _QUALIFICATION_KINDS and _states_qualification(section.heading)
        if section.kind != "unknown" and not is_lead_in:
            parent_kind = section.kind
        if is_lead_in:
            texts = [section.heading.rstrip(":"), *_read_qualification_section(section.lines)]
        elif section.kind in _QUALIFICATION_KINDS:
            texts = _read_qualification_section(section.lines)
        elif section.kind == "boilerplate":
            texts = []
        else:
            texts = list(_read_lists(section.lines, _get_min_share(section, parent_kind)))
            if section.kind == "unknown" and section.lines and not texts:
                parent_kind = "unknown"
        for text in texts:
            yield _build_requirement(text, is_in_preferred_section=parent_kind == "preferred")


def _states_qualification(heading: str) -> bool:
    """A heading such as "5+ years of experience in one of these:" is itself a requirement."""
    is_specific = any(map(str.isdigit, heading)) or bool(find_skills(heading))
    return (
        is_specific
        and len(heading.split()) >= _MIN_LEAD_IN_WORD_COUNT
        and is_qualification(heading)
    )


def _get_min_share(section: Section, parent_kind: SectionKind) -> float:
    if section.kind == "duties":
        return _MIN_SHARE_UNDER_DUTIES_HEADING
    if parent_kind in _QUALIFICATION_KINDS:
        return _MIN_SHARE_UNDER_SUBHEADING
    return _MIN_SHARE_UNDER_UNKNOWN_HEADING


def _read_qualification_section(lines: list[Line]) -> list[str]:
    """A section has no end marker, so closing text follows its content under the same heading."""
    if any(line.kind == "item" for line in lines):
        return list(_read_marked_section(lines))
    return list(_read_unmarked_section(lines))


def _read_marked_section(lines: list[Line]) -> Iterator[str]:
    has_seen_item = False
    for index, line in enumerate(lines):
        if line.kind == "item":
            has_seen_item = True
            yield from _remove_boilerplate(line.text)
        elif not has_seen_item or is_qualification(split_sentences(line.text)[0]):
            yield from _find_qualification_sentences(line.text)
        else:
            later_items = [later for later in lines[index:] if later.kind == "item"]
            yield from _read_lists(later_items, _MIN_SHARE_UNDER_SUBHEADING)
            return


def _read_unmarked_section(lines: list[Line]) -> Iterator[str]:
    """Read prose, or a list that lost its bullets when it was copied from a browser."""
    for index, line in enumerate(lines):
        sentences = split_sentences(line.text)
        is_short = len(line.text) <= _MAX_UNMARKED_ITEM_LENGTH
        if is_about_employer(line.text) or is_boilerplate(line.text):
            qualifications = list(_find_qualification_sentences(line.text))
            yield from qualifications
            if index > 0 and not qualifications:
                yield from _read_lists(lines[index + 1 :], _MIN_SHARE_UNDER_UNKNOWN_HEADING)
                return
        elif is_short:
            yield line.text
        elif index == 0 or any(map(is_qualification, sentences)):
            yield from (sentence for sentence in sentences if not is_about_employer(sentence))


def _read_lists(lines: list[Line], min_share: float) -> Iterator[str]:
    """Yield the items of each list in which at least min_share of them describe the candidate."""
    is_under_subheading = min_share <= _MIN_SHARE_UNDER_SUBHEADING
    min_count, is_match = (1, is_about_candidate) if is_under_subheading else (2, is_qualification)
    for kind, group in groupby(lines, key=_get_item_kind):
        texts = [line.text for line in group]
        indexes = [index for index, text in enumerate(texts) if is_match(text)]
        if kind is None or len(indexes) < max(min_count, min_share * len(texts)):
            continue
        if kind == "unmarked":
            texts = texts[indexes[0] : indexes[-1] + 1]
        yield from (kept for text in texts for kept in _remove_boilerplate(text))


def _read_prose(sections: list[Section]) -> Iterator[Requirement]:
    for section in sections:
        for line in section.lines if section.kind != "boilerplate" else []:
            for sentence in _find_qualification_sentences(line.text):
                yield _build_requirement(sentence, is_in_preferred_section=False)


def _get_item_kind(line: Line) -> Literal["marked", "unmarked"] | None:
    if line.kind == "item":
        return "marked"
    is_short = len(line.text) <= _MAX_UNMARKED_ITEM_LENGTH
    return "unmarked" if is_short and not is_about_employer(line.text) else None


def _find_qualification_sentences(text: str) -> Iterator[str]:
    return filter(is_qualification, split_sentences(text))


def _remove_boilerplate(text: str) -> Iterator[str]:
    """Yield text without its boilerplate sentences, or nothing if no qualification remains."""
    if not is_boilerplate(text):
        yield text
    elif remainder := " ".join(_find_qualification_sentences(text)):
        yield remainder


def _build_requirement(text: str, *, is_in_preferred_section: bool) -> Requirement:
    # In "Bachelor's degree required; MBA preferred" the preference covers only the last clause.
    first_clause = split_sentences(text)[0].partition(";")[0].partition("(")[0]
    is_preferred = bool(_PREFERRED_SIGN.search(first_clause)) and "required," not in first_clause
    return Requirement(
        text[:_MAX_REQUIREMENT_LENGTH], not (is_in_preferred_section or is_preferred)
    )
