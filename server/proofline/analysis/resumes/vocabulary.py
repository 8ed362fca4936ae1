"""The word lists in `data/`, and the normalization under which words are looked up in them."""

import json
import re
import unicodedata
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"
WORD_PATTERN = re.compile(r"[a-z0-9]+(?:/s\b)?")


def _load_words(name: str) -> frozenset[str]:
    return frozenset((DATA_DIRECTORY / f"{name}.txt").read_text(encoding="utf-8").splitlines())


ACTION_VERBS = _load_words("action_verbs")
CITIES = _load_words("cities")
CITY_PREFIXES = _load_words("city_prefixes")
CITY_STATES = _load_words("city_states")
CITY_SUFFIXES = _load_words("city_suffixes")
COMPOUND_PARTS = _load_words("compound_parts")
CREDENTIALS = _load_words("credentials")
DEGREE_WORDS = _load_words("degree_words")
DEPARTMENT_WORDS = _load_words("department_words")
EMPLOYMENT_TYPES = _load_words("employment_types")
FUNCTION_WORDS = _load_words("function_words")
LEGAL_SUFFIXES = _load_words("legal_suffixes")
ORGANIZATION_WORDS = _load_words("organization_words")
REGION_CODES = _load_words("region_codes")
REGIONS = _load_words("regions")
SCHOOL_WORDS = _load_words("school_words")
TITLE_MODIFIERS = _load_words("title_modifiers")
TITLE_WORDS = _load_words("title_words")
WORD_ENDINGS = _load_words("word_endings")
HEADING_WORDS: dict[str, list[str]] = json.loads(
    (DATA_DIRECTORY / "heading_words.json").read_text(encoding="utf-8")
)


def fold_text(text: str) -> str:
    """Return `text` in lower case without accents or periods: 'S.A. Peña' gives 'sa pena'."""
    decomposed_text = unicodedata.normalize("NFKD", text.lower().replace(".", "").strip())
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(fold_text(text))


def starts_with_action_verb(text: str) -> bool:
    first_word = fold_text(text.partition(" ")[0]).removeprefix("co-")
    is_past_tense = len(first_word) > 3 and first_word.isalpha() and first_word.endswith("ed")
    return is_past_tense or first_word in ACTION_VERBS


def is_sentence_case(text: str) -> bool:
    """Whether `text` reads as prose. Names and titles capitalize their content words."""
    words = [word for word in text.split() if word[0].isalpha() and word not in FUNCTION_WORDS]
    lowercase_count = sum(word.islower() for word in words)
    return lowercase_count >= 2 and lowercase_count >= 0.4 * len(words)
