from proofline.analysis.lexicon import SkillKind, find_skills
from proofline.analysis.postings.coverage import Evidence
from proofline.analysis.postings.requirements import extract_requirements

MBA_TERM = "MBA"
_KINDS: tuple[SkillKind, ...] = ("tool", "method", "skill", "credential")


def find_requested_skills(description_text: str) -> list[str]:
    """Return the lexicon terms in a posting's requirements, the most concrete kind first."""
    matches = [
        match
        for requirement in extract_requirements(description_text)
        for match in find_skills(requirement.text)
    ]
    terms = (match.term for kind in _KINDS for match in matches if match.kind == kind)
    return list(dict.fromkeys(terms))


def find_shown_skills(fact_text: str) -> list[str]:
    """Return the lexicon terms that a fact names and does not deny, except credentials."""
    # "Asks for MBA, as in your work at ..." would be no reason, and may not be true.
    terms = [match.term for match in find_skills(fact_text) if match.kind != "credential"]
    if not terms:
        return []
    evidence = Evidence([fact_text])
    return [term for term in terms if evidence.shows_subject((term,))]
