"""Find the concrete things that a requirement asks for."""

import re
from collections.abc import Iterator
from functools import lru_cache
from itertools import dropwhile, pairwise
from typing import NamedTuple

from proofline.analysis.lexicon import find_skills, get_skill_kind
from proofline.analysis.postings.sentences import split_sentences
from proofline.analysis.postings.vocabulary import compile_patterns, load_data, load_words

# Alternatives: any one of them satisfies the requirement, as in "SQL, Python or R".
Subject = tuple[str, ...]

_CUE = compile_patterns("subjects", "cues")
_SUBJECT_END = compile_patterns("subjects", "subject_ends")
_PRIVATE_TOPIC = compile_patterns("subjects", "private_topics")
_WAIVER = compile_patterns("subjects", "waivers")
_LANGUAGE_CUE = compile_patterns("subjects", "language_cues")
_TRAIT_CUE = compile_patterns("subjects", "trait_cues")
_DEGREE_CUE = compile_patterns("subjects", "degree_cues")
_VAGUE_WORD = compile_patterns("subjects", "vague_words")
_GENERIC_WORDS = load_words("subjects", "generic_words")
_STOP_WORDS = load_words("subjects", "stop_words")
_UNASKED_TERMS = frozenset(load_data("subjects")["unasked_terms"])
_SUITES = frozenset(load_data("subjects")["suites"])
_LANGUAGES = frozenset(load_data("prompts")["terms_by_kind"]["language"])

_ACTIVITY_CUE = re.compile(r"\b(?:experience|track record of) (?=[a-z]{2,}ing\b)", re.IGNORECASE)
_EXAMPLE_CUE = re.compile(r"\b(?:such as|like|e\.?g\.?|i\.e\.|for example|one (?:or more )?of)\W*")
_EXPERIENCE_START = re.compile(r"\d|\b(?:experience|with|and (?:a|strong|proven))\b", re.IGNORECASE)
_PUNCTUATION = re.compile(r"[():!?–—]|\.(?!\w)| - ")
_LIST_ITEM = re.compile(r"(?:^|,? (?:and/or|and|or) |, ?)(?P<item>.+?)(?=,| (?:and/or|and|or) |$)")
_LIST_SEPARATOR = re.compile(r"[,/(&]|\b(?:and|or)\b")
_DISJUNCTION = re.compile(r"\bor\b|/")
_CONJUNCTION = re.compile(r"\band\b(?!/or)")
_OPEN_LIST_END = re.compile(r"[\w ,-]{0,40}?\b(?:or|etc)\b")
_PROPER_NAME = re.compile(r"(?:[A-Z][\w+#.]+ ?){1,3}")
_COORDINATED_WORD = re.compile(r"\b(?P<word>\w+)(?: (?:and/or|and|or) |/)\w+ (?P<head>\w+)")
_NEXT_NOUN = re.compile(r" (?!and\b|or\b|is\b)\w")
_WORD = re.compile(r"[^\W_]+")
_MAX_LIST_GAP_LENGTH = 45
_MAX_PHRASE_WORD_COUNT = 9
_MAX_PHRASE_LENGTH = 80
_MAX_LIST_ITEM_WORD_COUNT = 3


class _Mention(NamedTuple):
    start: int
    end: int
    term: str


@lru_cache(maxsize=4096)
def find_subjects(requirement: str) -> tuple[Subject, ...]:
    """Return what requirement names, leaving out traits, fields of study, visa status and pay."""
    subjects: list[Subject] = []
    for sentence in split_sentences(requirement):
        for clause in sentence.split(";"):
            if not _PRIVATE_TOPIC.search(clause) and not _WAIVER.search(clause):
                text = _remove_traits_and_fields(clause)
                mentions = [item for item in _find_mentions(text) if _is_askable(item, text)]
                subjects.extend(_group_mentions(text, mentions))
    return tuple(dict.fromkeys(subjects))


def list_content_words(text: str) -> list[str]:
    return [word for word in _WORD.findall(text.casefold()) if word not in _STOP_WORDS]


def is_proper_name(text: str) -> bool:
    return bool(_PROPER_NAME.fullmatch(text))


def _remove_traits_and_fields(clause: str) -> str:
    for cue in (_TRAIT_CUE, _DEGREE_CUE):
        if match := cue.search(clause):
            resumption = _EXPERIENCE_START.search(clause, match.end())
            clause = (
                f"{clause[: match.end()]}: {clause[resumption.start() :] if resumption else ''}"
            )
    return clause


def _find_mentions(text: str) -> list[_Mention]:
    mentions = [_Mention(match.start, match.end, match.term) for match in find_skills(text)]
    mentions.extend(_find_shortened_terms(text, mentions))
    for cue in (_CUE, _EXAMPLE_CUE, _ACTIVITY_CUE):
        for match in cue.finditer(text):
            for phrase in _find_phrases(text, match.end(), cue, mentions):
                if _is_concrete(phrase.term) and not _overlaps_any_mention(phrase, mentions):
                    mentions.append(phrase)
    return sorted(mentions)


def _find_shortened_terms(text: str, mentions: list[_Mention]) -> list[_Mention]:
    """In "project or program management", "project" stands for project management."""
    shortened = []
    for match in _COORDINATED_WORD.finditer(text):
        word = _Mention(*match.span("word"), match["word"])
        candidate = f"{word.term} {match['head']}"
        terms = [
            item.term for item in find_skills(candidate) if item.end - item.start == len(candidate)
        ]
        if terms and not _overlaps_any_mention(word, mentions):
            shortened.append(word._replace(term=terms[0]))
    return shortened


def _is_askable(mention: _Mention, text: str) -> bool:
    is_adjective = _NEXT_NOUN.match(text, mention.end) and not _LANGUAGE_CUE.search(text)
    return mention.term not in _UNASKED_TERMS and not (mention.term in _LANGUAGES and is_adjective)


def _find_phrases(
    text: str, start: int, cue: re.Pattern[str], mentions: list[_Mention]
) -> list[_Mention]:
    """Return the candidates for a subject in the words that start at start."""
    start += text.startswith(" ", start)
    end_matches = (_PUNCTUATION.search(text, start), _SUBJECT_END.search(text, start))
    end = min((match.start() for match in end_matches if match), default=len(text))
    phrase = _Mention(start, end, text[start:end].rstrip(" ,"))
    items = [
        _Mention(start + match.start("item"), start + match.end("item"), match["item"].strip())
        for match in _LIST_ITEM.finditer(phrase.term)
    ]
    names = [item for item in items if is_proper_name(item.term)]
    if cue is _EXAMPLE_CUE:
        return names
    if cue is _ACTIVITY_CUE or phrase.term.partition(" ")[0].endswith("ing"):
        return [phrase]
    if "," in phrase.term or _overlaps_any_mention(phrase, mentions) or len(names) > 1:
        # In "data quality, governance and lineage" a single word makes no sense by itself.
        min_word_count = 1 if _DISJUNCTION.search(phrase.term) else 2
        return [
            item
            for item in items
            if item in names
            or min_word_count <= len(item.term.split()) <= _MAX_LIST_ITEM_WORD_COUNT
        ]
    return [phrase]


def _overlaps_any_mention(candidate: _Mention, mentions: list[_Mention]) -> bool:
    return any(other.start < candidate.end and candidate.start < other.end for other in mentions)


def _is_concrete(phrase: str) -> bool:
    words = list_content_words(phrase)
    is_short = len(phrase.split()) <= _MAX_PHRASE_WORD_COUNT and len(phrase) <= _MAX_PHRASE_LENGTH
    # "Experience presenting to clients" is cut before "to", which leaves a verb without its object.
    objects = dropwhile(lambda word: word.endswith("ing") and word in phrase, words)
    return is_short and not _GENERIC_WORDS.issuperset(objects) and not _VAGUE_WORD.search(phrase)


def _group_mentions(text: str, mentions: list[_Mention]) -> Iterator[Subject]:
    """Yield a list of alternatives as one subject, and each item of any other list as its own."""
    runs = (part for run in _split_lists(text, mentions) for part in _split_conjuncts(text, run))
    for run in runs:
        start, end = run[0].start, run[-1].end
        lead_in = text[max(0, start - _MAX_LIST_GAP_LENGTH) : end]
        terms = tuple(dict.fromkeys(mention.term for mention in _omit_category(text, run)))
        gaps = " ".join(_list_gaps(text, run))
        is_open_list = _OPEN_LIST_END.match(text, end) and " and " not in gaps
        if _DISJUNCTION.search(gaps) or _EXAMPLE_CUE.search(lead_in) or is_open_list:
            yield terms
        else:
            yield from ((term,) for term in terms)


def _list_gaps(text: str, run: list[_Mention]) -> list[str]:
    return [text[left.end : right.start] for left, right in pairwise(run)]


def _split_conjuncts(text: str, run: list[_Mention]) -> list[list[_Mention]]:
    """Split "Excel/Google Sheets and SQL" at "and", which does not split a list of examples."""
    gaps = _list_gaps(text, run)
    has_or = any(" or " in gap or "/or " in gap for gap in gaps)
    is_slash_only = not has_or and any(map(_CONJUNCTION.search, gaps))
    parts = [[run[0]]]
    for gap, mention in zip(gaps, run[1:], strict=True):
        lead_in_start = max(0, run[0].start - _MAX_LIST_GAP_LENGTH)
        is_example = _EXAMPLE_CUE.search(text, lead_in_start, mention.start - len(gap))
        is_boundary = _CONJUNCTION.search(gap) or (is_slash_only and "," in gap)
        if is_boundary and not is_example:
            parts.append([])
        parts[-1].append(mention)
    return parts


def _omit_category(text: str, run: list[_Mention]) -> list[_Mention]:
    """In "cloud platforms such as AWS or Azure", the examples are what to ask about."""
    gap = text[run[0].end : run[1].start] if len(run) > 1 else ""
    has_examples = "(" in gap or _EXAMPLE_CUE.search(gap)
    is_general = not get_skill_kind(run[0].term) or run[0].term in _SUITES
    return run[1:] if has_examples and is_general else run


def _split_lists(text: str, mentions: list[_Mention]) -> list[list[_Mention]]:
    runs: list[list[_Mention]] = []
    for mention in mentions:
        gap = text[runs[-1][-1].end : mention.start] if runs else ""
        is_separated = _LIST_SEPARATOR.search(gap) or _EXAMPLE_CUE.search(gap)
        starts_new_list = ")" in gap or _CUE.search(gap) or len(gap) > _MAX_LIST_GAP_LENGTH
        if is_separated and not starts_new_list:
            runs[-1].append(mention)
        else:
            runs.append([mention])
    return runs
