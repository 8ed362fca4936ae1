"""Separates what a letter sentence says about the candidate from what it says about the role."""

from proofline.analysis.tracing.models import PostingContext
from proofline.analysis.tracing.passage import Passage

_PREPOSITIONS_OF_EMPLOYMENT = ("at", "for", "with", "joined")
_FIRST_PERSON_WORDS = ("i", "i'm", "i've", "my", "we", "our", "having", "as")


def find_claim_indexes(line: Passage, posting: PostingContext, *, has_facts: bool) -> set[int]:
    """Return the tokens that describe the candidate's past or present.

    Each cue phrase sets whether the words from it to the next cue are a claim.
    """
    is_claim_by_start = _find_cues(line, posting)
    claim_indexes: set[int] = set()
    is_claim = False
    for index, token in enumerate(line.tokens):
        if line.opens_sentence(index):
            is_claim = has_facts or token.is_verb_form or _opens_with_employer(line, index)
        is_claim = is_claim_by_start.get(index, is_claim)
        if is_claim:
            claim_indexes.add(index)

    for cue in line.get_mentions("retrospect_cue"):
        claim_indexes.update(range(line.get_clause(cue.start).start, cue.start))
    return claim_indexes


def _opens_with_employer(line: Passage, index: int) -> bool:
    """Match "At Acme, I led" and "After five years in sales, I would like"."""
    following_index = line.get_clause(index).stop
    return line.get_word(index) in ("after", "with", "during", "while", "before") or (
        line.get_word(index) in ("at", "in")
        and line.is_listed(following_index, "claim_cue")
        and not line.is_listed(following_index + 1, "prospect_cue")
        and not line.is_listed(following_index, "prospect_cue")
    )


def _find_cues(line: Passage, posting: PostingContext) -> dict[int, bool]:
    cues = {
        cue.start: True
        for cue in line.get_mentions("retrospect_cue", "claim_cue")
        if not _introduces_prospect(line, cue.start, cue.end)
    }
    for cue in line.get_mentions("prospect_cue", "harmless_possession"):
        is_past_event = cue.end - cue.start == 1 and _is_reported_in_past(line, cue.start)
        if not is_past_event:
            cues.update(dict.fromkeys(range(cue.start, cue.end), False))

    for indexes in line.find_phrase(posting.title):
        if line.get_word(indexes.start - 1) in ("the", "your", "this", "for"):
            cues.setdefault(indexes.start - 1, False)
    for indexes in line.find_phrase(" ".join(posting.company.split()[:1])):
        if line.get_word(indexes.start - 1) not in _PREPOSITIONS_OF_EMPLOYMENT:
            cues[indexes.start] = False
        elif _is_followed_by_prospect(line, indexes.start):
            # "As a Consultant at Acme, I would" is about the role.
            cues.update(dict.fromkeys(line.get_clause(indexes.start), False))
    return cues


def _introduces_prospect(line: Passage, start: int, end: int) -> bool:
    """Match the subject of "I would" and "I am very excited"."""
    if line.get_word(start) not in ("i", "i'm", "we"):
        return False
    while line.get_word(end) in ("am", "was", "also", "very", "so") or line.get_word(end).endswith(
        "ly"
    ):
        end += 1
    return line.is_listed(end, "prospect_cue") and not _is_reported_in_past(line, end)


def _is_reported_in_past(line: Passage, index: int) -> bool:
    """Match "I welcomed 40 guests" and "a tool that would save", which report the past."""
    token = line.tokens[index]
    if token.word in ("would", "could", "will", "might"):
        clause = line.get_clause(index)
        preceding_words = {line.get_word(i) for i in range(max(clause.start, index - 3), index)}
        return line.get_word(index - 1) in ("that", "which") and preceding_words.isdisjoint(
            _FIRST_PERSON_WORDS
        )
    return token.is_past_form and line.get_word(index - 1) == "i" and token.word != "hoped"


def _is_followed_by_prospect(line: Passage, index: int) -> bool:
    following_index = line.get_clause(index).stop
    return line.is_listed(following_index, "prospect_cue") or (
        following_index < len(line.tokens)
        and _introduces_prospect(line, following_index, following_index + 1)
        and line.get_word(line.get_clause(index).start) in ("as", "at")
    )
