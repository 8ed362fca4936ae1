from proofline.analysis.lexicon import SkillKind, find_skills, get_skill_kind
from proofline.analysis.postings.coverage import Evidence
from proofline.analysis.postings.requirements import extract_requirements
from proofline.analysis.postings.subjects import find_subjects

MBA_TERM = "MBA"
_KINDS: tuple[SkillKind, ...] = ("tool", "method", "skill", "credential")


def find_requested_skills(description_text: str) -> list[str]:
    """Return the lexicon terms that a posting asks for, the most concrete kind first."""
    requested_terms = [
        term
        for requirement in extract_requirements(description_text)
        for subject in find_subjects(requirement.text)
        for term in subject
    ]
    terms = (term for kind in _KINDS for term in requested_terms if get_skill_kind(term) == kind)
    return list(dict.fromkeys(terms))


def find_shown_skills(fact_text: str) -> list[str]:
    """Return the lexicon terms that a fact names and does not deny, except credentials."""
    # "Asks for MBA, as in your work at ..." would be no reason, and may not be true.
    terms = [match.term for match in find_skills(fact_text) if match.kind != "credential"]
    if not terms:
        return []
    evidence = Evidence([fact_text])
    return [term for term in terms if evidence.shows_subject((term,))]
