"""Compare requirements with what a user's facts show."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Literal

from proofline.analysis.lexicon import find_terms, get_skill_kind, stem_word
from proofline.analysis.postings.subjects import Subject, find_subjects, list_content_words
from proofline.analysis.postings.vocabulary import compile_patterns, load_data, load_words

Coverage = Literal["covered", "gap", "not_checked"]

_NEGATION = compile_patterns("subjects", "negations")
_ASPIRATION = compile_patterns("subjects", "aspirations")
_OWN_NEGATION = compile_patterns("subjects", "own_negations")
_AFFIRMATION = compile_patterns("subjects", "affirmations")
_HIGH_LEVEL = compile_patterns("subjects", "high_levels")
_LOW_LEVEL = compile_patterns("subjects", "low_levels")
_DENIAL_WORDS = load_words("subjects", "denial_words")
_PATTERN_BY_TERM = {term: compile_patterns("evidence", term) for term in load_data("evidence")}
_INDUSTRIES = frozenset(load_data("prompts")["terms_by_kind"]["industry"])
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
    low_level_terms: frozenset[str]


class Evidence:
    """What a user's texts show, and the subjects that the user has answered a question about."""

    def __init__(
        self,
        texts: Iterable[str],
        answered_subjects: Iterable[Subject] = (),
        *,
        titles: Sequence[str] = (),
        employers: Sequence[str] = (),
    ) -> None:
        self._statements = [_analyze_text(text) for text in (*texts, *titles)]
        # An employer's name shows its industry, but working at SAP does not show the tool.
        industries = find_terms("\n".join(employers)) & _INDUSTRIES
        self._terms = industries.union(*(statement.terms for statement in self._statements))
        self._heading_stems = _stem_content_words(" ".join([*titles, *employers]))
        self._answered_subjects = list(answered_subjects)

    def shows_subject(self, subject: Subject) -> bool:
        show = self._shows_alternative if len(subject) > 1 else self._shows_term
        return any(map(show, subject)) or any(
            includes_subject(subject, answered) for answered in self._answered_subjects
        )

    def has_low_level(self, subject: Subject) -> bool:
        """Return whether the facts limit each shown alternative, as in "French (basic)"."""
        shown_terms = self._terms.intersection(subject)
        limited_terms = set().union(*(item.low_level_terms for item in self._statements))
        return bool(shown_terms) and shown_terms <= limited_terms

    def _shows_alternative(self, term: str) -> bool:
        # In "sales or consulting" one word names a line of work, which "grew sales" does not show.
        if term.isalpha() and term.islower() and not get_skill_kind(term):
            return stem_word(term) in self._heading_stems
        return self._shows_term(term)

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
    if not subjects or _YEARS.search(requirement):
        return "not_checked"
    is_below_level = _HIGH_LEVEL.search(requirement) and any(map(evidence.has_low_level, subjects))
    return "not_checked" if is_below_level else "covered"


def includes_subject(subject: Subject, other: Subject) -> bool:
    """Return whether every alternative of other is an alternative of subject."""
    return {term.casefold() for term in other} <= {term.casefold() for term in subject}


def is_denial(answer: str, subject: Subject) -> bool:
    """Return whether answer only says that the user lacks subject, as "No, never used SQL" does."""
    words = set(_WORD.findall(answer.casefold())) - set(_WORD.findall(" ".join(subject).casefold()))
    is_negative = bool(_NEGATION.search(answer)) or answer.casefold().strip(".") in _BARE_DENIALS
    return is_negative and words <= _DENIAL_WORDS


def is_negative_answer(answer: str) -> bool:
    """Return whether answer does not affirm its question, as in "Keen to, but I never have"."""
    if _AFFIRMATION.match(answer):
        return False
    return bool(_NEGATION.search(" ".join(answer.split()[:3])) or _OWN_NEGATION.search(answer))


def _analyze_text(text: str) -> _Statement:
    clauses = (_NEGATION.split(clause)[0] for clause in _CLAUSE_BREAK.split(text))
    affirmed_text = "\n".join(_ASPIRATION.split(clause)[0] for clause in clauses)
    implied = {term for term, pattern in _PATTERN_BY_TERM.items() if pattern.search(affirmed_text)}
    low_level_text = "\n".join(filter(_LOW_LEVEL.search, affirmed_text.split(",")))
    return _Statement(
        terms=find_terms(affirmed_text) | implied,
        stems=_stem_content_words(affirmed_text),
        low_level_terms=find_terms(low_level_text),
    )


def _stem_content_words(text: str) -> frozenset[str]:
    return frozenset(map(stem_word, list_content_words(text)))
