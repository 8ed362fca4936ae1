import re
import unicodedata
from functools import lru_cache
from typing import NamedTuple

from proofline.analysis.lexicon import stem_word
from proofline.analysis.tracing.data_files import read_table

_SLOT = r"\[(?:name|school|employer)\]"
_FORM_NAME = r"\b[A-Z]+-\d+[A-Z]?\b|\b\d+-[A-Z]\b"
_DOTTED_INITIALS = r"\b(?:[A-Z][a-z]{0,3}\.[A-Z][a-z]{0,3}\b\.?(?:[A-Z]\.)*|e\.g\.|i\.e\.)"
_LETTER_PAIR = r"\b[A-Za-z]/[A-Za-z]\b"
_NUMBER = r"\d+(?:[.,]\d+)+[^\W_]*"
_WORD = r"[^\W_](?:[^\W_]|[\u0300-\u036f]|[&'](?=[^\W_]))*(?:\+\+|#)?"
_TOKEN = re.compile("|".join((_SLOT, _FORM_NAME, _DOTTED_INITIALS, _LETTER_PAIR, _NUMBER, _WORD)))

_AMERICAN_SPELLINGS = (
    (re.compile(r"(?<=\w{3})([iy])s(?=(?:e|es|ed|ing|ers?|ations?|ational)$)"), r"\1z"),
    (re.compile(r"(?<=\w{3})our(?=(?:s|ed|ing|able|al)?$)"), "or"),
    (re.compile(r"(?<=\w{2})tre(?=s?$)"), "ter"),
    (re.compile(r"(?<=gram)me(?=s?$)"), ""),
    (re.compile(r"(?<=\w{3}e)ll(?=(?:ed|ing)$)"), "l"),
)
_BASE_FORMS = {form: base[0] for base, forms in read_table("irregular_verbs") for form in forms}

# Each character maps to one character, so offsets in the folded text hold in the original.
# The last four match ASCII letters in a case-insensitive pattern, but not after casefold.
_CHARACTER_FOLDING = str.maketrans(
    "’‘\u00a0\u202f\u2009\u2010\u2011\u2212％İıſ\u212a", "''   ---%IisK"
)


class Token(NamedTuple):
    """A word without its position, so that one cached instance serves every occurrence."""

    text: str
    word: str
    stem: str
    is_slot: bool
    is_capitalized: bool
    is_past_form: bool
    is_verb_form: bool


def fold_characters(text: str) -> str:
    return text if text.isascii() else text.translate(_CHARACTER_FOLDING)


def find_token_spans(text: str) -> list[tuple[int, int]]:
    return [match.span() for match in _TOKEN.finditer(text)]


def tokenize_text(text: str) -> list[Token]:
    return list(map(parse_token, _TOKEN.findall(text)))


@lru_cache(maxsize=50_000)
def parse_token(text: str) -> Token:
    word, stem = _normalize_word(text)
    is_past_form = word in _BASE_FORMS or (len(word) > 3 and word.endswith("ed"))
    return Token(
        text,
        word,
        stem,
        is_slot=text.startswith("["),
        is_capitalized=any(map(str.isupper, text)),
        is_past_form=is_past_form,
        is_verb_form=is_past_form or (len(word) > 5 and word.endswith("ing")),
    )


def _normalize_word(text: str) -> tuple[str, str]:
    """Return the lower-case American spelling of text, without accents, and its stem."""
    if text in ("US", "U.S", "U.S."):
        return "usa", "usa"
    letters = unicodedata.normalize("NFKD", text.casefold().removesuffix("'s"))
    word = "".join(letter for letter in letters if not unicodedata.combining(letter))
    word = word.replace(".", "").replace("-", "")
    for pattern, replacement in _AMERICAN_SPELLINGS:
        word = pattern.sub(replacement, word)
    if len(text) > 2 and text.endswith("s") and text[:-1].isupper():
        word = word.removesuffix("s")
    return word, stem_word(_BASE_FORMS.get(word, word))
