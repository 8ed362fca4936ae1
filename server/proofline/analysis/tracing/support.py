"""Decides which words of a line the evidence accounts for."""

from collections.abc import Iterator, Sequence
from itertools import pairwise

from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.vocabulary import get_abbreviation_stems

_MAX_ACRONYM_LENGTH = 6
_SHARED_PREFIX_LENGTH = 6
_MIN_ROOT_LENGTH = 5


def find_stated_indexes(line: Passage, source: Passage) -> set[int]:
    """Return the tokens of line that source has in any inflection, abbreviated or spelled out."""
    stems = set(source.stems)
    for group in source.groups:
        if group.table == "abbreviations":
            stems |= get_abbreviation_stems(group.row)
    stems.update(_join_words(source))

    stated = {index for stem in stems & line.stems for index in line.indexes_by_stem[stem]}
    for index, stem in enumerate(_join_words(line)):
        if stem in source.stems:
            stated.update((index, index + 1))

    for index, letters in _find_acronyms(line).items():
        if index not in stated and any(_find_expansions(source, letters)):
            stated.add(index)
    for letters in set(_find_acronyms(source).values()):
        stated.update(*_find_expansions(line, letters))
    return stated


def find_paraphrased_indexes(line: Passage, source: Passage, indexes: set[int]) -> set[int]:
    """Return those of line's indexes for which source has a synonym, cognate or special case."""
    stems = source.get_stems(source.get_content(range(len(source.tokens))))
    prefixes = {stem[:_SHARED_PREFIX_LENGTH] for stem in stems}
    roots = {stem[:_MIN_ROOT_LENGTH] for stem in stems}
    unprefixed_stems = set(map(_remove_prefix, stems))
    supporting_groups = {
        group if group.table == "synonyms" else group.get_other_side()
        for group in source.groups
        if group.table == "synonyms" or (group.table == "implications" and group.side == 1)
    }
    paraphrased: set[int] = set()
    for index in indexes:
        stem = line.tokens[index].stem
        is_cognate = _remove_prefix(stem) in unprefixed_stems or (
            len(stem) >= _MIN_ROOT_LENGTH
            and (
                stem[:_SHARED_PREFIX_LENGTH] in prefixes
                or stem in roots
                or stem[:_MIN_ROOT_LENGTH] in stems
            )
        )
        if is_cognate or not supporting_groups.isdisjoint(line.sources[index]):
            paraphrased.add(index)
    return paraphrased


def find_label_indexes(
    line: Passage, keywords: Sequence[str], *, stated: set[int], paraphrased: set[int]
) -> set[int]:
    """Return the tokens of each posting keyword that sums up a fact rather than adding to it.

    Either the facts support its specific words, or it is the line's subject and they paraphrase
    its head noun, as in "Improved staff retention by cutting turnover".
    """
    label_indexes: set[int] = set()
    for keyword in keywords:
        for indexes in line.find_phrase(keyword):
            content = line.get_content(indexes)
            specific = {i for i in content if not line.is_listed(i, "generic_skill_word")}
            is_first_object = line.get_content(range(indexes.start)) == [0]
            is_subject = line.get_word(indexes.start - 1) == "my" or (
                is_first_object and line.tokens[0].is_verb_form
            )
            if (specific and specific <= stated | paraphrased) or (
                is_subject and indexes[-1] in paraphrased
            ):
                label_indexes.update(indexes)
    return label_indexes


def _remove_prefix(stem: str) -> str:
    return stem[2:] if stem.startswith(("re", "co")) and len(stem) > _MIN_ROOT_LENGTH else stem


def _join_words(passage: Passage) -> list[str]:
    """Return the stem that each pair, such as "on-site" or "fund raising", has as one word."""
    return [first.word + second.stem for first, second in pairwise(passage.tokens)]


def _find_acronyms(passage: Passage) -> dict[int, str]:
    return {
        index: token.word.replace("&", "")
        for index, token in enumerate(passage.tokens)
        if token.is_capitalized
        and len(token.word) <= _MAX_ACRONYM_LENGTH
        and sum(map(str.isupper, token.text)) >= 2
    }


def _find_expansions(passage: Passage, letters: str) -> Iterator[range]:
    """Yield each run of words whose initials, with or without function words, are letters."""
    for start, token in enumerate(passage.tokens):
        if token.word[:1] != letters[:1] or start + 1 == len(passage.tokens):
            continue
        # A function word starts a name only in a compound, as in "on-time delivery".
        if not passage.is_content(start) and passage.get_gap(start + 1) != "-":
            continue
        initials = content_initials = letters[:1]
        stop = min(start + _MAX_ACRONYM_LENGTH + 1, passage.get_clause(start).stop)
        for index in range(start + 1, stop):
            letter = passage.tokens[index].word[:1]
            initials += letter
            if passage.is_content(index):
                content_initials += letter
                if letters in (initials, content_initials):
                    yield range(start, index + 1)
