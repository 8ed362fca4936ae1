"""Classifies a section heading by its words."""

import re
from functools import lru_cache
from typing import Literal

from proofline.analysis.resumes.vocabulary import HEADING_WORDS, fold_text

SectionKind = Literal["experience", "education", "activity", "additional", "contact", "summary"]

MAX_HEADING_LENGTH = 70
ALL_WORDS = sorted({word for words in HEADING_WORDS.values() for word in words}, key=len)[::-1]
# Headings are matched without their spaces, because letter spacing inserts them anywhere.
WORD_PATTERN = re.compile("|".join(ALL_WORDS))
HEADING_PATTERN = re.compile(rf"(?:{WORD_PATTERN.pattern}){{1,6}}")
# As in 'Experience, continued' and 'Experience (52 months)'.
SUFFIX_PATTERN = re.compile(r"\b(?:continued|cont['’]?d|cont)\W*$|\([^()]*\)$")
# These make a section one of jobs, even beside 'leadership' or 'service'.
EMPLOYMENT_WORDS = {"work", "professional", "employment", "military", "career", "internships"}
EXPERIENCE_NOUNS = {"experience", "experiences", "employment", "appointments"}
UNPAID_WORDS = {"volunteer", "voluntary", "community"}


@lru_cache(maxsize=512)
def _classify_letters(letters: str) -> SectionKind | None:
    if not HEADING_PATTERN.fullmatch(letters):
        return None
    ordered_words = WORD_PATTERN.findall(letters)
    words = set(ordered_words)
    kinds = {kind for kind, kind_words in HEADING_WORDS.items() if words.intersection(kind_words)}
    has_experience_noun = not words.isdisjoint(EXPERIENCE_NOUNS)
    if "summary" in kinds and not has_experience_noun and "additional" not in kinds:
        return "summary"
    if "activity" in kinds:
        is_employment = (has_experience_noun or "military" in words) and (
            ordered_words[0] == "experience" or not words.isdisjoint(EMPLOYMENT_WORDS)
        )
        if is_employment and ordered_words[0] not in UNPAID_WORDS:
            return "experience"
        return "education" if ordered_words[0] == "education" else "activity"
    if has_experience_noun:
        return "experience"
    if "education" in words:
        return "education"
    if "contact" in kinds:
        return "contact"
    for kind in ("additional", "education", "experience"):
        if kind in kinds:
            return kind
    return None


def classify_heading(text: str) -> SectionKind | None:
    """Return the kind of section that `text` names, if all its words are heading words."""
    if len(text) > MAX_HEADING_LENGTH or re.search(r"\d\d\d|: ?\S|\t", text):
        return None
    return _classify_letters(re.sub(r"[^a-z]", "", SUFFIX_PATTERN.sub("", fold_text(text))))
