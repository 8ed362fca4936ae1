"""Choose the 8 to 15 keywords of a posting."""

import re
from collections import Counter
from collections.abc import Iterator
from itertools import chain, pairwise

from proofline.analysis.lexicon import find_covered_keywords, find_skills, get_skill_kind
from proofline.analysis.postings.requirements import (
    Requirement,
    extract_requirements,
)
from proofline.analysis.postings.sections import split_sections
from proofline.analysis.postings.sentences import is_boilerplate
from proofline.analysis.postings.subjects import find_subjects, is_proper_name, list_content_words
from proofline.analysis.postings.vocabulary import load_data

_MIN_KEYWORD_COUNT = 8
_MAX_KEYWORD_COUNT = 15

_REQUIRED_WEIGHT = 4
_PREFERRED_WEIGHT = 2
_DUTY_WEIGHT = 1
_MAX_PHRASE_WORD_COUNT = 3
_MIN_WORD_LENGTH = 5
_PHRASE_BREAK = re.compile(r"[^\w -]")


def extract_keywords(text: str, *, company: str = "") -> list[str]:
    """Return lexicon terms and named tools by weight, then the posting's own recurring phrases.

    A posting of only a few lines can yield fewer than MIN_KEYWORD_COUNT.
    """
    requirements = extract_requirements(text)
    role_lines = _list_role_lines(text)
    phrases = [term for requirement in requirements for term in _list_phrases(requirement)]
    scores: Counter[str] = Counter()
    for requirement in requirements:
        for term in dict.fromkeys(chain.from_iterable(find_subjects(requirement.text))):
            if get_skill_kind(term) or is_proper_name(term):
                scores[term] += _REQUIRED_WEIGHT if requirement.is_required else _PREFERRED_WEIGHT
    for line in role_lines:
        for match in find_skills(line):
            scores[match.term] += _DUTY_WEIGHT
    ranked_terms = (term for term, _ in scores.most_common())
    # A company that makes a tool names it throughout, without asking for it.
    keywords = [
        term
        for term in ranked_terms
        if get_skill_kind(term) == "skill" or not find_covered_keywords(company, [term])
    ]

    traits = find_covered_keywords("\n".join(role_lines), load_data("subjects")["trait_keywords"])
    for candidate in chain(phrases, traits, _rank_recurring_phrases(role_lines)):
        if len(keywords) >= _MIN_KEYWORD_COUNT:
            break
        is_repeated = find_covered_keywords("\n".join([company, *keywords]), candidate.split())
        if not is_repeated and not find_skills(candidate):
            keywords.append(candidate[0].upper() + candidate[1:])
    return keywords[:_MAX_KEYWORD_COUNT]


def _list_role_lines(text: str) -> list[str]:
    """An introduction describes the company, so it counts only if no section describes the role."""
    sections = [section for section in split_sections(text) if section.kind != "boilerplate"]
    if any(section.kind == "duties" for section in sections):
        sections = [section for section in sections if section.heading]
    lines = (line.text for section in sections for line in section.lines)
    return [line for line in lines if not is_boilerplate(line)]


def _list_phrases(requirement: Requirement) -> list[str]:
    return [
        term
        for subject in find_subjects(requirement.text)
        for term in subject
        if not get_skill_kind(term) and len(term.split()) <= _MAX_PHRASE_WORD_COUNT
    ]


def _rank_recurring_phrases(lines: list[str]) -> Iterator[str]:
    pair_counts: Counter[str] = Counter()
    word_counts: Counter[str] = Counter()
    for fragment in _PHRASE_BREAK.split(".".join(lines).casefold()):
        content_words = {word for word in list_content_words(fragment) if word.isalpha()}
        words = fragment.split()
        pair_counts.update(" ".join(pair) for pair in pairwise(words) if content_words >= set(pair))
        word_counts.update(
            word for word in words if word in content_words and len(word) >= _MIN_WORD_LENGTH
        )
    yield from (pair for pair, count in pair_counts.most_common() if count > 1)
    yield from (word for word, _ in word_counts.most_common())
