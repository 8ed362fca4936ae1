"""Recognize and classify the section headings of a posting."""

import re
from typing import Literal

from proofline.analysis.postings.sentences import is_qualification, split_sentences
from proofline.analysis.postings.vocabulary import compile_patterns, load_words

SectionKind = Literal["required", "preferred", "duties", "boilerplate", "unknown"]

_KIND_BY_LIST: dict[str, SectionKind] = {
    "boilerplate": "boilerplate",
    "mixed": "unknown",
    "explicit_duties": "duties",
    "explicitly_required": "required",
    "preferred": "preferred",
    "required": "required",
    "duties": "duties",
}
_PATTERNS = [(compile_patterns("headings", key), kind) for key, kind in _KIND_BY_LIST.items()]
_HEADING_START = compile_patterns("headings", "heading_starts")
_LABEL_WORDS = load_words("headings", "label_words")
_ABOUT = re.compile(r"about\b", re.IGNORECASE)
_OUTER_SYMBOLS = re.compile(r"^\W+|(?<!\W)\W+$")
_WORD = re.compile(r"[^\W\d_]+")
_MAX_HEADING_WORD_COUNT = 9
_MAX_CLOSING_HEADING_WORD_COUNT = 5


def classify_heading(heading: str) -> SectionKind:
    # In a paragraph that ends with a colon, only the last sentence introduces the list.
    text = _OUTER_SYMBOLS.sub("", split_sentences(heading)[-1])
    default_kind: SectionKind = "boilerplate" if _ABOUT.match(text) else "unknown"
    return next((kind for pattern, kind in _PATTERNS if pattern.search(text)), default_kind)


def is_label(text: str) -> bool:
    """Return whether text consists of heading words only, as "Required skills" does."""
    return _LABEL_WORDS.issuperset(_WORD.findall(text.casefold()))


def is_inline_heading(text: str) -> bool:
    """Judge the words before a colon, as in "Who you are: a builder"."""
    return is_label(text) or bool(
        _HEADING_START.match(text) and classify_heading(text) != "unknown"
    )


def has_heading_length(text: str) -> bool:
    return len(text.split()) <= _MAX_HEADING_WORD_COUNT and not text.endswith(".")


def is_unmarked_heading(text: str) -> bool:
    """Judge a line without markup, which can also be a list item that lost its bullet."""
    if text.endswith((":", "...")):
        return len(split_sentences(text)) == 1
    if not has_heading_length(text):
        return False
    if _HEADING_START.match(_OUTER_SYMBOLS.sub("", text)) or is_label(text) or text.endswith("?"):
        return True
    is_very_short = len(text.split()) <= _MAX_CLOSING_HEADING_WORD_COUNT and ":" not in text
    return is_very_short and classify_heading(text) == "boilerplate" and not is_qualification(text)
