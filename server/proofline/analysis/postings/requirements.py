"""Extract the required and preferred qualifications from a posting's text."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby

from proofline.analysis.postings.lines import Line, split_sentences
from proofline.analysis.postings.sections import Section, SectionKind, split_sections
from proofline.analysis.postings.vocabulary import compile_patterns

MAX_REQUIREMENT_COUNT = 60
MAX_REQUIREMENT_LENGTH = 1000

_QUALIFICATION_START = compile_patterns("qualifications", "qualification_starts")
_QUALIFICATION_SIGN = compile_patterns("qualifications", "qualification_signs")
_PREFERRED_SIGN = compile_patterns("qualifications", "preferred_signs")
_BOILERPLATE = compile_patterns("qualifications", "boilerplate")
_EMPLOYER_START = compile_patterns("qualifications", "employer_starts")
_QUALIFICATION_KINDS = ("required", "preferred")
_MAX_UNMARKED_ITEM_LENGTH = 300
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
    return list(unique.values())[:MAX_REQUIREMENT_COUNT]


def has_qualifications(text: str) -> bool:
    """Tell a posting from a page that only happens to have one sentence about experience."""
    return len(extract_requirements(text)) > 1


def is_boilerplate(text: str) -> bool:
    return bool(_BOILERPLATE.search(text))


def _read_sections(sections: list[Section]) -> Iterator[Requirement]:
    parent_kind: SectionKind = "unknown"
    for section in sections:
        if section.kind != "unknown":
            parent_kind = section.kind
        if section.kind in _QUALIFICATION_KINDS:
            texts = list(_read_qualification_section(section.lines))
        elif section.kind == "boilerplate":
            texts = []
        else:
            texts = list(_read_lists(section.lines, _get_min_share(section, parent_kind)))
        for text in texts:
            yield _build_requirement(text, is_in_preferred_section=parent_kind == "preferred")


def _get_min_share(section: Section, parent_kind: SectionKind) -> float:
    if section.kind == "duties":
        return _MIN_SHARE_UNDER_DUTIES_HEADING
    if parent_kind in _QUALIFICATION_KINDS:
        # "Experience with one of these:" is followed by bare names.
        return 0.0 if _is_qualification(section.heading) else _MIN_SHARE_UNDER_SUBHEADING
    return _MIN_SHARE_UNDER_UNKNOWN_HEADING


def _read_qualification_section(lines: list[Line]) -> Iterator[str]:
    """A section has no end marker, so closing text follows its list under the same heading."""
    has_items = any(line.kind == "item" for line in lines)
    has_seen_item = False
    for index, line in enumerate(lines):
        if line.kind == "item":
            has_seen_item = True
            yield from _remove_boilerplate(line.text)
            continue
        is_closing_text = is_boilerplate(line.text) or _EMPLOYER_START.match(line.text)
        if not has_items and not is_closing_text and len(line.text) <= _MAX_UNMARKED_ITEM_LENGTH:
            yield line.text
            continue
        sentences = list(_find_qualification_sentences(line.text))
        yield from sentences
        if not sentences and (has_seen_item or (index > 0 and not has_items)):
            yield from _read_lists(lines[index + 1 :], _MIN_SHARE_UNDER_SUBHEADING)
            return


def _read_lists(lines: list[Line], min_share: float) -> Iterator[str]:
    for is_list, group in groupby(lines, key=_resembles_item):
        texts = [line.text for line in group]
        qualification_count = sum(map(_is_qualification, texts))
        has_enough = qualification_count >= min_share * len(texts)
        if is_list and has_enough and (qualification_count > 1 or min_share < 0.5):
            yield from (kept for text in texts for kept in _remove_boilerplate(text))


def _read_prose(sections: list[Section]) -> Iterator[Requirement]:
    for section in sections:
        for line in section.lines if section.kind != "boilerplate" else []:
            for sentence in _find_qualification_sentences(line.text):
                yield _build_requirement(sentence, is_in_preferred_section=False)


def _resembles_item(line: Line) -> bool:
    """Text copied from a browser loses its bullets."""
    is_short = len(line.text) <= _MAX_UNMARKED_ITEM_LENGTH
    return line.kind == "item" or (is_short and not _EMPLOYER_START.match(line.text))


def _is_qualification(text: str) -> bool:
    matches = _QUALIFICATION_START.match(text) or _QUALIFICATION_SIGN.search(text)
    return bool(matches) and not is_boilerplate(text)


def _find_qualification_sentences(text: str) -> Iterator[str]:
    return filter(_is_qualification, split_sentences(text))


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
    return Requirement(text[:MAX_REQUIREMENT_LENGTH], not (is_in_preferred_section or is_preferred))
