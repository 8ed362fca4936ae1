"""Finds the phrases of the data files in tokenized text."""

from collections import defaultdict
from collections.abc import Iterator
from functools import cache, lru_cache
from itertools import pairwise
from typing import NamedTuple

from proofline.analysis.tracing.data_files import read_data_file, read_table, split_phrases
from proofline.analysis.tracing.tokens import tokenize_text

_INFLECTED_TABLES = ("abbreviations", "synonyms", "implications", "opposites", "inverse_metrics")


class Group(NamedTuple):
    """A row of a table in groups.toml, and the side of its colon."""

    table: str
    row: int
    side: int

    def get_other_side(self) -> "Group":
        return Group(self.table, self.row, 1 - self.side)


class Mention(NamedTuple):
    """tokens[start:end] is a phrase of a word list, or of a group."""

    source: str | Group
    start: int
    end: int


class _Entry(NamedTuple):
    source: str | Group
    keys: tuple[str, ...]


class _Index(NamedTuple):
    """Entries by their first two keys, or by their only key."""

    entries_by_words: dict[tuple[str, ...], list[_Entry]]
    entries_by_stems: dict[tuple[str, ...], list[_Entry]]


@lru_cache(maxsize=50_000)
def get_word_sources(word: str, stem: str) -> frozenset[str | Group]:
    """Return the lists and groups that have the word as a whole phrase."""
    index = _load_index()
    entries = (*index.entries_by_words.get((word,), ()), *index.entries_by_stems.get((stem,), ()))
    return frozenset(entry.source for entry in entries)


def find_phrase_mentions(words: tuple[str, ...], stems: tuple[str, ...]) -> Iterator[Mention]:
    """Yield the mentions of phrases of two or more words."""
    for keys, entries_by_keys in zip((words, stems), _load_index(), strict=True):
        for start, pair in enumerate(pairwise(keys)):
            for entry in entries_by_keys.get(pair, ()):
                end = start + len(entry.keys)
                if keys[start:end] == entry.keys:
                    yield Mention(entry.source, start, end)


@cache
def get_abbreviation_stems(row: int) -> frozenset[str]:
    """Return the stems of all spellings in a row of the abbreviations table."""
    (phrases,) = read_table("abbreviations")[row]
    return frozenset(token.stem for phrase in phrases for token in tokenize_text(phrase))


def _read_phrases() -> Iterator[tuple[str | Group, str]]:
    for list_name, text in (read_data_file("words") | read_data_file("letters")).items():
        for phrase in split_phrases(text):
            yield list_name, phrase
    for table in (*_INFLECTED_TABLES, "scopes", "periods"):
        suffix = "*" if table in _INFLECTED_TABLES else ""
        for row, sides in enumerate(read_table(table)):
            for side, phrases in enumerate(sides):
                yield from ((Group(table, row, side), phrase + suffix) for phrase in phrases)


@cache
def _load_index() -> _Index:
    index = _Index(defaultdict(list), defaultdict(list))
    for source, phrase in _read_phrases():
        is_inflected = phrase.endswith("*")
        keys = tuple(token.stem if is_inflected else token.word for token in tokenize_text(phrase))
        entries = (index.entries_by_stems if is_inflected else index.entries_by_words)[keys[:2]]
        if _Entry(source, keys) not in entries:
            entries.append(_Entry(source, keys))
    return index
