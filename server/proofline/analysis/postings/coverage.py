"""Compare requirements with what a user's facts show."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Literal

from proofline.analysis.lexicon import find_terms, get_skill_kind, stem_word
from proofline.analysis.postings.subjects import Subject, find_subjects, list_content_words
from proofline.analysis.postings.vocabulary import compile_patterns, load_words

Coverage = Literal["covered", "gap", "not_checked"]

_NEGATION = compile_patterns("subjects", "negations")
_DENIAL_WORDS = load_words("subjects", "denial_words")
_CLAUSE_BREAK = re.compile(r"[;!?]|\.(?!\w)|\b(?:but|though|although|however)\b", re.IGNORECASE)
_COUNT = r"(?:\d|\b(?:one|two|three|four|five|six|seven|eight|ten))"
_YEARS = re.compile(rf"{_COUNT}[+) ]{{1,3}}(?:or more )?(?:years?|yrs)\b", re.IGNORECASE)
_WORD = re.compile(r"[^\W_]+")
_BARE_DENIALS = frozenset({"na", "n/a", "nope", "nothing"})
_MIN_PHRASE_WORD_SHARE = 0.75


@dataclass(frozen=True)
class _Statement:
    terms: frozenset[str]
    stems: frozenset[str]


class Evidence:
    """What a user's texts show, and the subjects that the user has answered a question about."""

    def __init__(self, texts: Iterable[str], answered_subjects: Iterable[Subject] = ()) -> None:
        self._statements = [_analyze_text(text) for text in texts]
        self._terms = frozenset().union(*(statement.terms for statement in self._statements))
        self._answered_subjects = list(answered_subjects)

    def shows_subject(self, subject: Subject) -> bool:
        return any(map(self._shows_term, subject)) or any(
            includes_subject(subject, answered) for answered in self._answered_subjects
        )

    def _shows_term(self, term: str) -> bool:
        if get_skill_kind(term):
            return term in self._terms
        stems = _stem_content_words(term)
        min_count = _MIN_PHRASE_WORD_SHARE * len(stems)
        return any(len(stems & statement.stems) >= min_count for statement in self._statements)


def check_coverage(requirement: str, evidence: Evidence) -> Coverage:
    subjects = find_subjects(requirement)
    if not all(map(evidence.shows_subject, subjects)):
        return "gap"
    # A fact shows a skill, but not for how many years it was used.
    return "covered" if subjects and not _YEARS.search(requirement) else "not_checked"


def includes_subject(subject: Subject, other: Subject) -> bool:
    """Return whether every alternative of other is an alternative of subject."""
    return {term.casefold() for term in other} <= {term.casefold() for term in subject}


def is_denial(answer: str, subject: Subject) -> bool:
    """Return whether answer only says that the user lacks subject, as "No, never used SQL" does."""
    words = set(_WORD.findall(answer.casefold())) - set(_WORD.findall(" ".join(subject).casefold()))
    is_negative = bool(_NEGATION.search(answer)) or answer.casefold().strip(".") in _BARE_DENIALS
    return is_negative and words <= _DENIAL_WORDS


def starts_with_negation(answer: str) -> bool:
    return bool(_NEGATION.search(" ".join(answer.split()[:3])))


def _analyze_text(text: str) -> _Statement:
    affirmed_text = "\n".join(_NEGATION.split(clause)[0] for clause in _CLAUSE_BREAK.split(text))
    return _Statement(find_terms(affirmed_text), _stem_content_words(affirmed_text))


def _stem_content_words(text: str) -> frozenset[str]:
    return frozenset(map(stem_word, list_content_words(text)))
