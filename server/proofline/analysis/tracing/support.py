"""Decides which words of a line the evidence accounts for."""

from collections.abc import Iterator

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
    stems.update(_join_words(source, index) for index in range(len(source.tokens)))

    stated = {index for index, token in enumerate(line.tokens) if token.stem in stems}
    for index in range(len(line.tokens)):
        if _join_words(line, index) in source.stems:
            stated.update((index, index + 1))

    if line_acronyms := _find_acronyms(line):
        source_initials = {initials for initials, _ in _list_initials(source)}
        stated.update(
            index for index, letters in line_acronyms.items() if letters in source_initials
        )
    if source_acronyms := set(_find_acronyms(source).values()):
        for initials, indexes in _list_initials(line):
            if initials in source_acronyms:
                stated.update(indexes)
    return stated


def find_paraphrased_indexes(line: Passage, source: Passage) -> set[int]:
    """Return the tokens of line for which source has a synonym, a cognate or a special case."""
    stems = source.get_stems(source.get_content(range(len(source.tokens))))
    prefixes = {stem[:_SHARED_PREFIX_LENGTH] for stem in stems}
    roots = {stem[:_MIN_ROOT_LENGTH] for stem in stems}
    unprefixed_stems = set(map(_remove_prefix, stems))
    paraphrased: set[int] = set()
    for index, token in enumerate(line.tokens):
        stem = token.stem
        is_cognate = _remove_prefix(stem) in unprefixed_stems or (
            len(stem) >= _MIN_ROOT_LENGTH
            and (
                stem[:_SHARED_PREFIX_LENGTH] in prefixes
                or stem in roots
                or stem[:_MIN_ROOT_LENGTH] in stems
            )
        )
        if is_cognate:
            paraphrased.add(index)

    general_terms = {group.get_other_side() for group in source.groups if group.side == 1}
    for mention in line.get_mentions("synonyms"):
        if mention.source in source.groups:
            paraphrased.update(range(mention.start, mention.end))
    for mention in line.get_mentions("implications"):
        if mention.source in general_terms:
            paraphrased.update(range(mention.start, mention.end))
    return paraphrased


def _remove_prefix(stem: str) -> str:
    return stem[2:] if stem.startswith(("re", "co")) and len(stem) > _MIN_ROOT_LENGTH else stem


def _join_words(passage: Passage, index: int) -> str:
    """Return the stem that "on-site" or "fund raising" would have as one word."""
    if index + 1 == len(passage.tokens):
        return "-"
    return passage.tokens[index].word + passage.tokens[index + 1].stem


def _find_acronyms(passage: Passage) -> dict[int, str]:
    return {
        index: token.word.replace("&", "")
        for index, token in enumerate(passage.tokens)
        if len(token.word) <= _MAX_ACRONYM_LENGTH and sum(map(str.isupper, token.text)) >= 2
    }


def _list_initials(passage: Passage) -> Iterator[tuple[str, range]]:
    """Yield the initials of each run of words, with and without its function words."""
    for clause in passage.clauses:
        for start in passage.get_content(clause):
            initials = content_initials = passage.tokens[start].word[:1]
            for index in range(start + 1, min(start + _MAX_ACRONYM_LENGTH + 1, clause.stop)):
                letter = passage.tokens[index].word[:1]
                initials += letter
                if passage.is_content(index):
                    content_initials += letter
                    yield initials, range(start, index + 1)
                    yield content_initials, range(start, index + 1)
