"""Flags a skill that a cited answer names only to deny it or to wish for it."""

from proofline.analysis.lexicon import find_skills, find_terms
from proofline.analysis.postings.coverage import Evidence
from proofline.analysis.tracing import Finding
from proofline.drafts.snapshot import Snapshot

_MESSAGE = "Your answer mentions “{}”, but not as something you've done."


def find_denied_skills(snapshot: Snapshot, text: str, *, cited_ids: list[str]) -> list[Finding]:
    facts = [snapshot.facts_by_id[item] for item in cited_ids if item in snapshot.facts_by_id]
    # A motivation is a wish by nature, and a letter may restate it in any word order.
    answers = [fact.text for fact in facts if not (fact.is_on_resume or fact.is_motivation)]
    answered_terms = find_terms("\n".join(answers))
    if not answered_terms:
        return []
    claimed, shown = Evidence([text]), Evidence(fact.text for fact in facts)
    return [
        Finding(
            "denial",
            match.start,
            match.end,
            _MESSAGE.format(text[match.start : match.end]),
            is_definite=True,
        )
        for match in find_skills(text)
        if match.term in answered_terms
        and claimed.shows_subject((match.term,))
        and not shown.shows_subject((match.term,))
    ]
