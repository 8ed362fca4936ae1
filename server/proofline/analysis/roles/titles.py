"""Reduce a title to terms and a level, and compare a posting's title with a target."""

import re
import tomllib
from dataclasses import dataclass
from enum import IntEnum
from functools import lru_cache
from itertools import pairwise

from proofline.analysis.roles.words import Words, group_phrases, read_data_file, split_words

_MAX_TERM_LENGTH = 40


class Level(IntEnum):
    """In the order of interest to an MBA student."""

    MBA_INTERNSHIP = 0
    MBA_ROLE = 1
    PROGRAM = 2
    INTERNSHIP = 3
    STANDARD = 4
    SENIOR = 5
    OTHER_STUDENT = 6
    EXECUTIVE = 7


class Closeness(IntEnum):
    SAME = 0
    SAME_FIELD = 1
    ADJACENT_FIELD = 2
    OTHER_OCCUPATION = 3


@dataclass(frozen=True)
class Title:
    terms: frozenset[str]
    # The terms that a posting must have to match this title as a target.
    field_terms: frozenset[str]
    occupations: frozenset[str]
    # Pairs of a word, and the neighbour that takes this title out of that word's field.
    distinct_fields: frozenset[Words]
    level: Level


_DATA = tomllib.loads(read_data_file("titles.toml"))
_PART_SEPARATOR = re.compile(r"[,(:|–—]| - ")
_STOP_WORDS = frozenset(_DATA["stop_words"])


def _remove_plural(word: str) -> str:
    return word.removesuffix("s") if len(word) > 3 and not word.endswith("ss") else word


def _split_singular_words(text: str) -> Words:
    return tuple(_remove_plural(word)[:_MAX_TERM_LENGTH] for word in split_words(text))


_REPLACEMENT_BY_SPELLING = {
    _split_singular_words(spelling): _split_singular_words(replacement)
    for replacement, spellings in _DATA["synonyms"].items()
    for spelling in spellings
}


def _normalize_words(text: str) -> Words:
    return tuple(
        word
        for phrase in group_phrases(_split_singular_words(text), _REPLACEMENT_BY_SPELLING)
        for word in _REPLACEMENT_BY_SPELLING.get(phrase, phrase)
        if word not in _STOP_WORDS
    )


_ROLE_WORDS = frozenset(_DATA["role_words"])
_OCCUPATION_WORDS = frozenset(_DATA["occupation_words"])
_DISTINCT_FIELDS = frozenset(map(_normalize_words, _DATA["distinct_fields"]))
_DISTINCT_SPECIALTIES = frozenset(map(_normalize_words, _DATA["distinct_specialties"]))
_FIXED_PHRASES = frozenset(map(_normalize_words, _DATA["fixed_phrases"]))
_LEVEL_EXCEPTIONS = frozenset(map(_normalize_words, _DATA["level_exceptions"]["phrases"]))
_LEVEL_RULES = [
    (Level[name.upper()], frozenset(_normalize_words(entry)))
    for name, entries in _DATA["levels"].items()
    for entry in entries
]


@lru_cache(maxsize=20_000)
def parse_title(text: str) -> Title:
    words = _normalize_words(text)
    pairs = frozenset(pairwise(words))
    terms = frozenset(words) | {"_".join(pair) for pair in pairs & _FIXED_PHRASES}
    # A year dates a posting, and many postings for that year omit it.
    undated_terms = frozenset(term for term in terms if not term.isdecimal())
    specialties = {pair[::-1] for pair in pairs & _DISTINCT_SPECIALTIES}
    return Title(
        terms=undated_terms,
        field_terms=(undated_terms - _ROLE_WORDS) or undated_terms,
        occupations=_OCCUPATION_WORDS.intersection(_select_occupation_words(text) or words),
        distinct_fields=(pairs & _DISTINCT_FIELDS) | specialties,
        level=_find_level(words),
    )


def compare_titles(target: Title, title: Title) -> Closeness | None:
    """Return how close a posting's title is to target, or None if it is outside its field."""
    if not target.terms or not target.field_terms <= title.terms:
        return None
    if title.occupations and not title.occupations & target.occupations:
        return Closeness.OTHER_OCCUPATION
    if any(
        first in target.terms and second not in target.terms
        for first, second in title.distinct_fields
    ):
        return Closeness.ADJACENT_FIELD
    return Closeness.SAME if target.terms <= title.terms else Closeness.SAME_FIELD


def select_index_term(title: Title) -> str:
    """Return the field term that is likely to be in the fewest titles: the longest."""
    return max(sorted(title.field_terms), key=len)


def _select_occupation_words(text: str) -> Words:
    """In "Product Manager, Developer Tools" only the first part names the job; else return ()."""
    words = _normalize_words(_PART_SEPARATOR.split(text, maxsplit=1)[0])
    return words if "manager" in words and not _ROLE_WORDS.issuperset(words) else ()


def _find_level(words: Words) -> Level:
    level_words = {
        phrase[0] for phrase in group_phrases(words, _LEVEL_EXCEPTIONS) if len(phrase) == 1
    }
    return next((level for level, rule in _LEVEL_RULES if rule <= level_words), Level.STANDARD)
