"""Choose and word the questions about what a posting wants and the facts do not show."""

from collections.abc import Iterable
from dataclasses import dataclass

from proofline.analysis.lexicon import get_skill_kind
from proofline.analysis.postings.coverage import Evidence, includes_subject
from proofline.analysis.postings.requirements import Requirement
from proofline.analysis.postings.subjects import Subject, find_subjects
from proofline.analysis.postings.vocabulary import load_data

_PROMPTS = load_data("prompts")
_PROMPT_KIND_BY_TERM = {
    term: kind for kind, terms in _PROMPTS["terms_by_kind"].items() for term in terms
}
_MAX_ALTERNATIVE_COUNT = 4


@dataclass(frozen=True)
class PlannedQuestion:
    """subject is what the requirement names; asked_terms omits what the user already declined."""

    requirement: str
    subject: Subject
    asked_terms: Subject


def plan_questions(
    requirements: Iterable[Requirement], evidence: Evidence, declined_terms: Iterable[str]
) -> list[PlannedQuestion]:
    """Return one question per missing subject, in the order of requirements."""
    declined = {term.casefold() for term in declined_terms}
    questions: list[PlannedQuestion] = []
    for requirement in requirements:
        for subject in find_subjects(requirement.text):
            terms = tuple(
                term for term in subject[:_MAX_ALTERNATIVE_COUNT] if term.casefold() not in declined
            )
            is_asked = any(includes_subject(terms, question.asked_terms) for question in questions)
            if terms and not is_asked and not evidence.shows_subject(subject):
                questions.append(PlannedQuestion(requirement.text, subject, terms))
    return questions


def format_subject(terms: Subject) -> str:
    """Return a label such as "Management consulting or investment banking"."""
    first = terms[0] if get_skill_kind(terms[0]) else terms[0][0].upper() + terms[0][1:]
    return _join_alternatives([first, *map(_format_term, terms[1:])])


def build_prompt(terms: Subject) -> str:
    if len(terms) == 1 and terms[0] in _PROMPTS["by_term"]:
        return str(_PROMPTS["by_term"][terms[0]])
    kinds = {_get_prompt_kind(term) for term in terms}
    template = _PROMPTS["by_kind"][kinds.pop() if len(kinds) == 1 else "skill"]
    return str(template.format(_join_alternatives([_format_term(term) for term in terms])))


def _get_prompt_kind(term: str) -> str:
    if kind := _PROMPT_KIND_BY_TERM.get(term) or get_skill_kind(term):
        return str(kind)
    first_word, _, remainder = term.partition(" ")
    return "activity" if first_word.endswith("ing") and remainder else "skill"


def _format_term(term: str) -> str:
    if term in _PROMPTS["phrases"]:
        return str(_PROMPTS["phrases"][term])
    is_common_noun = get_skill_kind(term) in ("skill", "method")
    is_acronym = not term.partition(" ")[0][1:].islower()
    if is_common_noun and not is_acronym and _get_prompt_kind(term) != "language":
        return term[0].lower() + term[1:]
    return term


def _join_alternatives(terms: list[str]) -> str:
    return f"{', '.join(terms[:-1])} or {terms[-1]}" if len(terms) > 1 else terms[0]
