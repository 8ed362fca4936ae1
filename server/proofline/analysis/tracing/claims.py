"""Separates what a letter sentence says about the candidate from what it says about the role."""

from proofline.analysis.tracing.models import PostingContext
from proofline.analysis.tracing.passage import Passage, parse_passage

_PREPOSITIONS_OF_EMPLOYMENT = ("at", "for", "with", "joined")


def find_claim_indexes(
    line: Passage, evidence: Passage, posting: PostingContext, *, has_facts: bool
) -> set[int]:
    """Return the tokens that describe the candidate's past or present.

    Each cue phrase sets whether the words from it to the next cue are a claim.
    """
    is_claim_by_start = _find_phrase_cues(line, evidence) | _find_posting_cues(line, posting)
    claim_indexes: set[int] = set()
    is_claim = False
    for index, token in enumerate(line.tokens):
        if line.opens_sentence(index):
            is_claim = _opens_with_employer(line, index) or (
                (has_facts or token.is_verb_form) and not _describes_role(line, index)
            )
        elif claim_indexes and token.is_past_form and line.get_word(index - 1) == "and":
            is_claim = True
        is_claim = is_claim_by_start.get(index, is_claim)
        if is_claim:
            claim_indexes.add(index)

    for cue in line.get_mentions("retrospect_cue"):
        claim_indexes.update(range(line.get_clause(cue.start).start, cue.start))
    return claim_indexes


def find_company_references(line: Passage, posting: PostingContext) -> set[int]:
    """Return the tokens that name the posting's company, except as the candidate's workplace."""
    company = parse_passage(posting.company)
    name_stems = company.get_stems(company.get_content(range(len(company.tokens))))
    references: set[int] = set()
    is_about_candidate = False
    for index, token in enumerate(line.tokens):
        if line.opens_sentence(index):
            is_about_candidate = _opens_with_employer(line, index)
        if line.is_listed(index, "first_person"):
            is_about_candidate = True
        elif line.is_listed(index, "company_context"):
            is_about_candidate = False
        elif token.stem in name_stems and not is_about_candidate:
            references.add(index)
    return references


def _describes_role(line: Passage, index: int) -> bool:
    """Match "Pricing sits at the center of this role", whose clause has no past and no "I"."""
    clause = line.get_clause(index)
    return any(line.is_listed(i, "role_reference") for i in clause) and not any(
        line.is_listed(i, "first_person")
        or i in line.numeric_indexes
        or line.tokens[i].is_past_form
        for i in clause
    )


def _opens_with_employer(line: Passage, index: int) -> bool:
    """Match "At Acme, I led" and "After five years in sales, I would like"."""
    following_index = line.get_clause(index).stop
    return line.get_word(index) in ("after", "with", "during", "while", "before") or (
        line.get_word(index) in ("at", "in")
        and line.is_listed(following_index, "claim_cue")
        and not line.is_listed(following_index + 1, "prospect_cue")
        and not line.is_listed(following_index, "prospect_cue")
    )


def _find_phrase_cues(line: Passage, evidence: Passage) -> dict[int, bool]:
    cues = {
        cue.start: True
        for cue in line.get_mentions("retrospect_cue", "claim_cue")
        if not _introduces_prospect(line, cue.start, cue.end)
    }
    for cue in line.get_mentions("prospect_cue", "role_reference", "harmless_possession"):
        # "Matches" in "a tool that matches drivers" is a word of the fact, not a cue.
        is_fact_word = line.is_content(cue.start) and line.tokens[cue.start].stem in evidence.stems
        if cue.end - cue.start > 1 or not (is_fact_word or _is_reported_in_past(line, cue.start)):
            cues.update(dict.fromkeys(range(cue.start, cue.end), False))
    # In "The role involves bringing ideas to the board", the candidate brings nothing.
    if not line.get_mentions("first_person") and line.is_listed(0, "role_reference"):
        cues = {start: is_claim for start, is_claim in cues.items() if not is_claim}
    # In "bring my skills to your team", only what is brought is a claim.
    for cue in line.get_mentions("claim_cue"):
        if line.get_word(cue.start) in ("bring", "bringing"):
            following_indexes = range(cue.end, line.get_clause(cue.start).stop)
            recipients = [index for index in following_indexes if line.get_word(index) == "to"]
            if line.tokens[cue.start].stem not in evidence.stems:
                cues.update(dict.fromkeys(recipients[-1:], False))
    return cues


def _find_posting_cues(line: Passage, posting: PostingContext) -> dict[int, bool]:
    cues: dict[int, bool] = {}
    for indexes in line.find_phrase(posting.title):
        article, cue = line.get_word(indexes.start - 1), line.get_word(indexes.start - 2)
        if article in ("the", "your", "this") and cue not in ("as", "was"):
            cues[indexes.start - 1] = False
        elif cue == "as" and _is_future_title(line, indexes):
            cues[indexes.start - 2] = False
    company = parse_passage(posting.company)
    short_name = company.get_stems(company.get_content(range(len(company.tokens)), 1))
    for index, token in enumerate(line.tokens):
        if token.stem not in short_name or not (token.is_capitalized or posting.company.islower()):
            continue
        previous_index = index - 1 - (line.get_word(index - 1) == "the")
        if line.get_word(previous_index) not in _PREPOSITIONS_OF_EMPLOYMENT:
            cues[index] = False
        elif _is_followed_by_prospect(line, index):
            # "As a Consultant at Acme, I would" is about the role.
            cues.update(dict.fromkeys(line.get_clause(index), False))
    return cues


def _is_future_title(line: Passage, title: range) -> bool:
    """Match "As a Summer Associate, I would" and "I hope to join as a Summer Associate"."""
    clause = line.get_clause(title.start)
    preceding_indexes = range(clause.start, title.start)
    is_wished_for = any(line.is_listed(i, "prospect_cue") for i in preceding_indexes) and not any(
        line.is_listed(i, "past_reference") for i in preceding_indexes
    )
    return is_wished_for or (
        clause.stop == title.stop and _is_followed_by_prospect(line, title.start)
    )


def _introduces_prospect(line: Passage, start: int, end: int) -> bool:
    """Match the subject of "I would" and "I am very excited"."""
    if line.get_word(start) not in ("i", "i'm", "we"):
        return False
    while line.is_listed(end, "subject_filler") or line.get_word(end).endswith("ly"):
        end += 1
    return line.is_listed(end, "prospect_cue") and not _is_reported_in_past(line, end)


def _is_reported_in_past(line: Passage, index: int) -> bool:
    """Match "I welcomed 40 guests" and "a tool that would save", which report the past."""
    token = line.tokens[index]
    if token.word in ("would", "could", "will", "might"):
        return line.get_word(index - 1) in ("that", "which")
    return token.is_past_form and line.get_word(index - 1) == "i" and token.word != "hoped"


def _is_followed_by_prospect(line: Passage, index: int) -> bool:
    following_index = line.get_clause(index).stop
    opens_sentence = line.get_word(line.get_clause(index).start) in ("as", "at")
    return opens_sentence and (
        line.is_listed(following_index, "prospect_cue")
        or _introduces_prospect(line, following_index, following_index + 1)
    )
