"""Classifies a section heading by its words."""

import re
from functools import lru_cache
from typing import Literal

from proofline.analysis.resumes.vocabulary import HEADING_WORDS, TITLE_WORDS, fold_text, split_words

SectionKind = Literal["experience", "education", "activity", "additional", "contact", "summary"]

MAX_HEADING_LENGTH = 70
ALL_WORDS = sorted({word for words in HEADING_WORDS.values() for word in words}, key=len)[::-1]
# Headings are matched without their spaces, because letter spacing inserts them anywhere.
WORD_PATTERN = re.compile("|".join(ALL_WORDS))
HEADING_PATTERN = re.compile(rf"(?:{WORD_PATTERN.pattern}){{1,6}}")
# As in '2. Experience', 'Experience, continued' and 'Experience (52 months)'.
AFFIX_PATTERN = re.compile(r"^0?\d\W|\b(?:continued|cont['’]?d|cont)\W*$|\([^()]*\)$")
# Only capitals tell a heading that ends in 'leadership' from a sub-heading within a job.
OPEN_HEADING_PATTERN = re.compile(
    r"(?:(?:[A-Z][\w-]*,?|and|&|/) ){1,4}"
    r"(?:Experience|EXPERIENCE|LEADERSHIP|ACTIVITIES|INVOLVEMENT|SKILLS|INTERESTS"
    r"|MILITARY SERVICE):?"
)
SUBHEADING_PATTERN = re.compile(
    r"(?:key|select(?:ed)?|notable|representative|major|sample) (?!experience)"
    r"|responsibilities|achievements|accomplishments|highlights"
    r"|(?-i:[A-Z]\w+ (?:Transactions|Deals|Engagements)):?$",
    re.IGNORECASE,
)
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
    """Return the kind of section that `text` names, or None if its words are not a heading's."""
    if len(text) > MAX_HEADING_LENGTH or re.search(r": ?\S|\t", text):
        return None
    folded_text = AFFIX_PATTERN.sub("", fold_text(text))
    return _classify_letters(re.sub(r"[\W_]", "", folded_text)) or _classify_by_last_word(text)


def _classify_by_last_word(text: str) -> SectionKind | None:
    """Classify a heading with an unlisted modifier, such as 'Investment Experience'."""
    if not OPEN_HEADING_PATTERN.fullmatch(text):
        return None
    words = split_words(text)
    if not TITLE_WORDS.isdisjoint(set(words).difference(ALL_WORDS)):
        return None
    return _classify_letters("".join(word for word in words if word in ALL_WORDS))
