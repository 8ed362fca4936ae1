"""Find skills, tools, methods and credentials in text.

Each line of data/lexicon/<kind>.txt is `Term | alias | alias`. A spelling that starts with `=`
must match in case. One that starts with `~` is also an ordinary word: it must match in case and
may not be the word that opens a sentence or a part of a longer name.
"""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import cache, lru_cache
from importlib.resources import files
from typing import Literal, NamedTuple, get_args

import snowballstemmer  # type: ignore[import-untyped]

SkillKind = Literal["skill", "tool", "method", "credential"]

_WORD = r"[^\W_]+"
_TOKEN = re.compile(rf"{_WORD}(?:&{_WORD})*(?:\+\+|#)?|&")
_PHRASE_SEPARATOR = re.compile(r"[^\S\n]*[-‐‑–/]?[^\S\n]*|[.'’]")
_ENDS_WITH_SENTENCE_BREAK = re.compile(r"(?:^|[.!?\n•*-])\s*$")
_ENDS_WITH_SERIES_NAME = re.compile(r"(?:Series|Class|Phase|Plan) $")
_ENDS_WITH_TOOL_CUE = re.compile(r"\b(?:in|with|using|used|advanced) $", re.IGNORECASE)
_CONTINUES_AS_LIST = re.compile(r"[^\S\n]*(?:$|[,;/()\n]|\.(?!\w)|(?:and|or|skills|models?|VBA)\b)")
_CONTINUES_AS_NAME = re.compile(r"-(?!based|driven)\w| (?!Pivot|Macro|Model|Stud)[A-Z][a-z]")
_CONTEXT_LENGTH = 12
_INFLECTION = re.compile(r"(?<=...)(?:ing|ed|i?es|is|[esy])$")
_DOUBLED_LAST_LETTER = re.compile(r"(.)\1$")
# Their base forms are different words: "digital markets" is not "digital marketing".
_UNINFLECTED_WORDS = frozenset({"marketing", "accounting", "banking", "engineering", "operations"})


@dataclass(frozen=True)
class SkillMatch:
    term: str
    start: int
    end: int
    kind: SkillKind


class _Token(NamedTuple):
    text: str
    start: int
    end: int


class _Spelling(NamedTuple):
    term: str
    kind: SkillKind
    marker: str
    text: str


class _Index(NamedTuple):
    spellings_by_key: dict[tuple[str, ...], list[_Spelling]]
    prefixes: frozenset[tuple[str, ...]]
    kind_by_term: dict[str, SkillKind]


def find_skills(text: str) -> list[SkillMatch]:
    """Return the lexicon terms in text, in order; of overlapping matches, the first and longest."""
    matches: list[SkillMatch] = []
    for match in sorted(_find_all_matches(text), key=lambda match: (match.start, -match.end)):
        if not matches or match.start >= matches[-1].end:
            matches.append(match)
    return matches


def find_terms(text: str) -> frozenset[str]:
    """Return every lexicon term in text, including those inside a longer match."""
    return frozenset(match.term for match in _find_all_matches(text))


def find_covered_keywords(text: str, keywords: Iterable[str]) -> list[str]:
    """Return the keywords that occur in text; a lexicon term may occur under any alias."""
    terms = find_terms(text)
    stemmed_text = _join_stems(text)
    kind_by_term = _load_index().kind_by_term
    return [
        keyword
        for keyword in keywords
        if (keyword in terms if keyword in kind_by_term else _join_stems(keyword) in stemmed_text)
    ]


def get_skill_kind(term: str) -> SkillKind | None:
    return _load_index().kind_by_term.get(term)


@lru_cache(maxsize=50_000)
def stem_word(word: str) -> str:
    # A stemmer holds state between calls, so threads cannot share one.
    return str(snowballstemmer.stemmer("english").stemWord(word))


def _tokenize_text(text: str) -> list[_Token]:
    return [
        _Token("and" if match[0] == "&" else match[0].casefold(), *match.span())
        for match in _TOKEN.finditer(text)
    ]


def _join_stems(text: str) -> str:
    return f" {' '.join(stem_word(token.text) for token in _tokenize_text(text))} "


def _remove_inflection(word: str) -> str:
    """A stemmer would also remove derivations, and equate "MS excellence" with "MS Excel"."""
    if word in _UNINFLECTED_WORDS or len(word) <= 3:
        return word
    return _DOUBLED_LAST_LETTER.sub(r"\1", _INFLECTION.sub("", word))


def _build_key(words: tuple[str, ...]) -> tuple[str, ...]:
    """A phrase may inflect its last word. A single word only has a plural: pricing is not price."""
    if len(words) > 1:
        return (*words[:-1], _remove_inflection(words[-1]))
    return (words[0].removesuffix("s"),) if len(words[0]) > 3 else words


def _find_all_matches(text: str) -> Iterator[SkillMatch]:
    index = _load_index()
    tokens = _tokenize_text(text)
    for first_index, first in enumerate(tokens):
        words: tuple[str, ...] = ()
        for last_index in range(first_index, len(tokens)):
            last = tokens[last_index]
            if words and not _PHRASE_SEPARATOR.fullmatch(
                text, tokens[last_index - 1].end, last.start
            ):
                break
            words = (*words, last.text)
            for spelling in index.spellings_by_key.get(_build_key(words), ()):
                if _accepts_context(spelling, text, first.start, last.end):
                    yield SkillMatch(spelling.term, first.start, last.end, spelling.kind)
                    break
            if words not in index.prefixes:
                break


def _accepts_context(spelling: _Spelling, text: str, start: int, end: int) -> bool:
    matched_text = text[start:end]
    if not spelling.marker:
        # The key drops a plural, but "analytic" and "logistic" are not the plural terms.
        is_plural_word = spelling.text.isalpha() and spelling.text.endswith("s")
        return not is_plural_word or matched_text[-1] in "sS"
    has_same_case = matched_text in (spelling.text, f"{spelling.text}s", spelling.text.upper())
    if spelling.marker == "=":
        return has_same_case
    preceding_text = text[max(0, start - _CONTEXT_LENGTH) : start]
    if not has_same_case:
        # Answers typed on a phone say "built it in excel".
        is_introduced = len(matched_text) > 3 and _ENDS_WITH_TOOL_CUE.search(preceding_text)
        return bool(is_introduced) and matched_text == spelling.text.lower()
    if _ENDS_WITH_SERIES_NAME.search(preceding_text) or _CONTINUES_AS_NAME.match(text, end):
        return False
    opens_sentence = _ENDS_WITH_SENTENCE_BREAK.search(preceding_text)
    return not opens_sentence or bool(_CONTINUES_AS_LIST.match(text, end))


def _read_spellings() -> Iterator[_Spelling]:
    for kind in get_args(SkillKind):
        path = files(__package__).joinpath(f"data/lexicon/{kind}.txt")
        for line in filter(None, path.read_text("utf-8").splitlines()):
            entries = line.split(" | ")
            for entry in entries:
                marker = entry[0] if entry[0] in "=~" else ""
                yield _Spelling(entries[0].lstrip("=~"), kind, marker, entry.removeprefix(marker))


@cache
def _load_index() -> _Index:
    spellings_by_key: dict[tuple[str, ...], list[_Spelling]] = {}
    prefixes: set[tuple[str, ...]] = set()
    kind_by_term: dict[str, SkillKind] = {}
    for spelling in _read_spellings():
        kind_by_term[spelling.term] = spelling.kind
        words = tuple(token.text for token in _tokenize_text(spelling.text))
        spellings_by_key.setdefault(_build_key(words), []).append(spelling)
        prefixes.update(words[:length] for length in range(1, len(words)))
    return _Index(spellings_by_key, frozenset(prefixes), kind_by_term)
