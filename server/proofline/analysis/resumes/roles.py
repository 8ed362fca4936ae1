"""Scores a text field: positive for a role (title or degree), negative for an organization."""

import re
from collections import defaultdict
from collections.abc import Callable
from itertools import chain, groupby
from statistics import mean

from proofline.analysis.resumes.fields import Header, trim_field
from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.vocabulary import (
    DEGREE_WORDS,
    LEGAL_SUFFIXES,
    ORGANIZATION_WORDS,
    SCHOOL_WORDS,
    TITLE_MODIFIERS,
    TITLE_WORDS,
    fold_text,
    split_words,
)

WordScorer = Callable[[str], float]

# A score of at least this magnitude is evidence enough without the field's formatting.
CERTAIN_SCORE = 2
FORMAT_WEIGHT = 0.9
MAX_ACRONYM_LENGTH = 4
# An organization's name usually contains none of the listed words, and a role usually does.
UNKNOWN_WORDS_SCORE = -0.7
# Capitals and a location suggest an organization, but only enough to break a tie.
NAME_HINT_SCORE = -0.05
PHRASE_SEPARATOR_PATTERN = re.compile(r",|\(|\)|/| [-–—] |[–—:;]| (?:of|for|to|in|at|and|&) ")
GRADE_PATTERN = re.compile(r"i{1,3}|iv|v|l?\d")
# From the most to the least reliable.
NAME_SEPARATOR_PATTERNS = [
    re.compile(pattern) for pattern in (r",? at ", r" [-–—/] |[–—]| -- ", r": ", r", |; ", r" \(")
]


def score_job_words(text: str) -> float:
    phrases = [
        [word for word in split_words(phrase) if not GRADE_PATTERN.fullmatch(word)]
        for phrase in PHRASE_SEPARATOR_PATTERN.split(text)
    ]
    phrases = [phrase for phrase in phrases if phrase]
    words = [word for phrase in phrases for word in phrase]
    if any(phrase[-1] in TITLE_WORDS for phrase in phrases):
        return 3
    if len(words) > 1 and words[-1] in LEGAL_SUFFIXES:
        return -3
    score = 0.0
    if not TITLE_WORDS.isdisjoint(words):
        score += 1.5
    if not TITLE_MODIFIERS.isdisjoint(words):
        score += 1.5
    if not ORGANIZATION_WORDS.isdisjoint(words):
        score -= 1.5
    return score


def score_education_words(text: str) -> float:
    words = split_words(text)
    if not DEGREE_WORDS.isdisjoint(words[:2]) or (len(words) == 3 and words[-1] == "mba"):
        return 3
    # 'Tech' names a school only in the form of 'Georgia Tech'.
    if not SCHOOL_WORDS.isdisjoint(words) or words[1:] == ["tech"]:
        return -3
    return 0 if DEGREE_WORDS.isdisjoint(words) else 2


class FieldScorer:
    """Adds to a field's words the evidence of the fields that are formatted like it.

    'Growth' alone says little, but it is a title if the other italic fields are titles.
    """

    def __init__(self, header_groups: list[list[Header]], score_words: WordScorer) -> None:
        self.score_words = score_words
        scores_by_format: dict[object, list[float]] = defaultdict(list)
        for headers in chain.from_iterable(map(_split_at_date_lines, header_groups)):
            fields = [(text, header) for header in headers for text in header.texts]
            scores = [score_words(_get_leading_run(text)) for text, _ in fields]
            if len(fields) == 2:
                # The field beside a role is an organization, and the reverse.
                scores = [scores[0] - scores[1], scores[1] - scores[0]]
            for (text, header), score in zip(fields, scores, strict=True):
                for is_uppercase in {None, _is_uppercase(text)}:
                    scores_by_format[_get_format(text, header), is_uppercase].append(score)
        self._format_scores = {key: mean(scores) for key, scores in scores_by_format.items()}

    def score_field(self, text: Line, header: Header) -> float:
        word_score = self.score_words(text.text)
        format_score = self._format_scores[_get_format(text, header), _is_uppercase(text)]
        if abs(word_score) >= CERTAIN_SCORE:
            return word_score + format_score * FORMAT_WEIGHT
        hint_count = (header.location is not None) + bool(_is_uppercase(text))
        return word_score / 2 + format_score + UNKNOWN_WORDS_SCORE + hint_count * NAME_HINT_SCORE


def _split_at_date_lines(headers: list[Header]) -> list[list[Header]]:
    """Separate entries that no bullet separates, where each has a line of only dates."""
    date_line_count = sum(bool(header.dates and not header.texts) for header in headers)
    if date_line_count < 2:
        return [headers]
    return [list(run) for _, run in groupby(headers, key=lambda header: bool(header.texts))]


def _get_format(text: Line, header: Header) -> object:
    is_first = text is header.texts[0]
    has_dates, has_location = header.dates is not None, header.location is not None
    return text.style, is_first, has_dates, has_location, "\t" in header.line.text


def _is_uppercase(text: Line) -> bool | None:
    """Return None for an acronym such as 'RN' or 'IBM', whose capitals are not a format."""
    is_acronym = all(len(word) <= MAX_ACRONYM_LENGTH for word in text.text.split())
    return None if is_acronym and text.text.isupper() else text.text.isupper()


def _get_leading_run(text: Line) -> str:
    """Return the part of `text` in its first style, which is the part that its format describes."""
    changes = (index for index, style in enumerate(text.styles) if style[:2] != text.style[:2])
    return text.text[: next(changes, None)]


def split_role_and_organization(
    text: Line, score_words: WordScorer, is_organization_first: bool | None = None
) -> tuple[Line, Line] | None:
    """Split a field such as 'Analyst, Acme' or 'Acme – Analyst' into (role, organization).

    `is_organization_first`, if known from other entries, decides where the words do not.
    """
    candidates = []
    for rank, (start, end) in _find_separators(text):
        head, tail = trim_field(text.slice_text(0, start)), trim_field(text.slice_text(end))
        if text.text[start:end] == " (" and tail.text.endswith(")"):
            tail = tail.slice_text(0, len(tail.text) - 1)
        next_phrase = tail.text.partition(",")[0]
        if not head.text or not tail.text or head.text.count("(") != head.text.count(")"):
            continue
        if fold_text(next_phrase) in LEGAL_SUFFIXES:
            continue
        head_score, tail_score = score_words(head.text), score_words(tail.text)
        is_recased = head.text.isupper() != tail.text.isupper()
        is_restyled = is_recased or len(set(text.styles[start - 1 : end + 1])) > 1
        is_unclear = (
            max(head_score, tail_score) <= 0 or min(head_score, tail_score) >= CERTAIN_SCORE
        )
        if text.text[start:end].endswith(" at ") and head_score >= 0:
            is_unclear, is_role_first = False, True
        elif is_unclear and is_organization_first is None:
            continue
        else:
            is_role_first = not is_organization_first if is_unclear else head_score > tail_score
        # In 'Acme, Analyst, Strategy' the role does not start with 'Acme'.
        is_unclear |= (
            is_role_first and "," in head.text and score_words(head.text.partition(",")[0]) <= 0
        )
        role, organization = (head, tail) if is_role_first else (tail, head)
        # The organization is the last phrase after a role, unless an earlier one is certainly it.
        starts_organization = is_role_first and score_words(next_phrase) <= -CERTAIN_SCORE
        position = (0, start) if starts_organization else (1, -start)
        candidates.append(((is_unclear, not is_restyled, rank, position), role, organization))
    if not candidates:
        return None
    _, role, organization = min(candidates, key=lambda candidate: candidate[0])
    return role, organization


def _find_separators(text: Line) -> list[tuple[int, tuple[int, int]]]:
    """Return (rank, span) for each separator; a space is one if the style changes across it."""
    separators = [
        (rank, match.span())
        for rank, pattern in enumerate(NAME_SEPARATOR_PATTERNS)
        for match in pattern.finditer(text.text)
    ]
    for space in re.finditer(r"(?<=[\w.)]) (?=\w)", text.text):
        if text.styles[space.start() - 1][:2] != text.styles[space.end()][:2]:
            separators.append((len(NAME_SEPARATOR_PATTERNS), space.span()))
    return separators
