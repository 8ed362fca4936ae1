import pytest

from proofline.analysis.lexicon import get_skill_kind
from proofline.analysis.postings.coverage import Evidence
from proofline.analysis.postings.questions import build_prompt, plan_questions
from proofline.analysis.postings.requirements import Requirement
from proofline.analysis.postings.vocabulary import load_data


@pytest.mark.parametrize(
    ("terms", "expected_start"),
    [
        (("A/B testing",), "Have you designed an A/B test? What did you test, and what happened?"),
        (("Tableau", "Looker", "Power BI"), "Have you used Tableau, Looker or Power BI?"),
        (
            ("Management consulting", "Investment banking"),
            "Have you worked in management consulting or investment banking?",
        ),
        (("MBA", "CFA"), "Do you have, or are you working toward, an MBA or the CFA?"),
        (("Spanish",), "Do you speak Spanish?"),
        (("Demand planning",), "Do you have experience with demand planning?"),
        (("opening new restaurants",), "Do you have experience opening new restaurants?"),
    ],
)
def test_builds_prompt(terms, expected_start):
    assert build_prompt(terms).startswith(expected_start)


def test_asks_about_subject_once():
    requirements = [Requirement(text, True) for text in ("SQL", "Advanced SQL", "SQL or Python")]

    assert [item.asked_terms for item in plan_questions(requirements, Evidence([]), [])] == [
        ("SQL",)
    ]


def test_question_data_names_only_lexicon_terms():
    prompts = load_data("prompts")
    grouped_terms = [term for terms in prompts["terms_by_kind"].values() for term in terms]
    terms = [*prompts["by_term"], *prompts["phrases"], *grouped_terms, *load_data("evidence")]

    assert [term for term in terms if not get_skill_kind(term)] == []
