"""Restores the case of names that a resume sets in capitals, since letters and notes quote them."""

import re
import tomllib
from collections.abc import Sequence
from dataclasses import replace
from pathlib import Path
from typing import TypeVar

from proofline.analysis.resumes.models import ParsedEducation, ParsedJob, ParsedResume

ParsedEntry = TypeVar("ParsedEntry", ParsedJob, ParsedEducation)

_WORD_LISTS = tomllib.loads((Path(__file__).parent / "data/letter_case.toml").read_text("utf-8"))
SPELLINGS: dict[str, str] = {word.upper(): word for word in _WORD_LISTS["spellings"]}
_SHORT_WORDS = frozenset(word.upper() for word in _WORD_LISTS["short_words"])
_MINOR_WORDS = frozenset(word.upper() for word in _WORD_LISTS["minor_words"])
_MAX_ACRONYM_LENGTH = 3

WORD = re.compile(r"\w+(?:[&'\u2019.]\w+)*")
_PLAIN_WORD = re.compile(r"[^\W\d]+(?:['\u2019][^\W\d]+)?")
_VOWEL = re.compile(r"[AEIOUY]|[^\x00-\x7f]")
_LETTER_AFTER_PREFIX = re.compile(r"(?<=^Mc)\w|(?<=^[DLO]['\u2019])\w")


def restore_resume_case(resume: ParsedResume) -> ParsedResume:
    full_name = resume.contact.full_name
    if full_name and full_name.isupper():
        full_name = WORD.sub(lambda match: _capitalize_word(match[0]), full_name)
    return replace(
        resume,
        contact=replace(resume.contact, full_name=full_name),
        jobs=_restore_fields(resume.jobs, ("employer", "title", "location")),
        education=_restore_fields(resume.education, ("school", "degree", "location")),
    )


def _restore_fields(entries: list[ParsedEntry], field_names: Sequence[str]) -> list[ParsedEntry]:
    """Change a field only if most entries set it in capitals, as that marks the resume's style."""
    entries = [replace(entry) for entry in entries]
    for name in field_names:
        values = [getattr(entry, name) or "" for entry in entries]
        if 2 * sum(value.isupper() for value in values) > sum(map(bool, values)):
            for entry, value in zip(entries, values, strict=True):
                if value.isupper():
                    setattr(entry, name, restore_name_case(value))
    return entries


def restore_name_case(name: str) -> str:
    """Return the upper-case `name` of an organization, role or city in title case."""
    return WORD.sub(_restore_word_case, name)


def _restore_word_case(match: re.Match[str]) -> str:
    word = match[0]
    is_inner_word = match.start() > 0 and match.end() < len(match.string)
    if word in _MINOR_WORDS and is_inner_word and match.string[match.end()].isspace():
        return word.lower()
    is_known_word = word in SPELLINGS or word in _SHORT_WORDS
    is_acronym = len(word) <= _MAX_ACRONYM_LENGTH or not _VOWEL.search(word)
    return word if is_acronym and not is_known_word else _capitalize_word(word)


def _capitalize_word(word: str) -> str:
    if word in SPELLINGS:
        return SPELLINGS[word]
    if not _PLAIN_WORD.fullmatch(word):
        return word
    return _LETTER_AFTER_PREFIX.sub(lambda match: match[0].upper(), word.capitalize())
