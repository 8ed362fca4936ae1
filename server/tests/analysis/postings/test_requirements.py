import textwrap

import pytest

from proofline.analysis.postings.requirements import Requirement, extract_requirements

ITEMS = [
    "3+ years of experience in pricing, revenue management or a similar commercial function",
    "Proficiency in SQL",
    "A bias for action",
]


def build_posting(heading="What you'll need", bullet="- ", ending="Benefits\n- Strong coffee"):
    items = "\n".join(f"{bullet}{item}" for item in ITEMS)
    return f"Responsibilities\n{bullet}Set prices\n{heading}\n{items}\n{ending}"


def list_texts(text):
    return [requirement.text for requirement in extract_requirements(text)]


@pytest.mark.parametrize(
    "heading",
    [
        "# Who You Are",
        "**Basic Qualifications**",
        "REQUIREMENTS:",
        "What we’re looking for",
        "To be successful in this role, you will have:",
        "# Your walk of life",
        "# Who can apply",
        "Who you are: a builder at heart.",
    ],
)
def test_reads_list_under_heading(heading):
    assert list_texts(build_posting(heading=heading)) == ITEMS


@pytest.mark.parametrize("bullet", ["", "• ", "•\n", "* ", "1. ", "\uf0b7\t", "- • "])
def test_reads_any_bullet_style(bullet):
    assert list_texts(build_posting(bullet=bullet)) == ITEMS


def test_joins_wrapped_lines():
    rows = [row for line in build_posting().splitlines() for row in textwrap.wrap(line, 60)]

    assert list_texts("\r\n".join(rows)) == ITEMS


@pytest.mark.parametrize("bullet", ["- ", ""])
@pytest.mark.parametrize(
    "ending",
    [
        "Interview process\nA call with our recruiter",
        "What we offer:\n- Excellent training\n- Strong mentors",
        "The base salary range is $120,000 - $140,000.",
        "Fernhill is an equal opportunity employer.\nFollow our blog",
        "We are growing fast and love what we do.",
        "The good stuff:\n- Excellent coffee\n- Great colleagues",
        "Career development:\n- Exposure to senior leaders",
        "Fernhill is proud of its culture.\nGym",
        "Compensation at Fernhill depends on your level of experience.",
        "Similar jobs\nExperience Designer\nMBA Intern",
    ],
)
def test_text_after_list_is_not_requirement(bullet, ending):
    assert list_texts(build_posting(bullet=bullet, ending=ending)) == ITEMS


def test_required_come_before_preferred():
    text = "Nice to have\n- Tableau\nRequirements\n- An MBA is a plus\n- SQL required; R preferred"

    assert extract_requirements(text) == [
        Requirement("SQL required; R preferred", is_required=True),
        Requirement("Tableau", is_required=False),
        Requirement("An MBA is a plus", is_required=False),
    ]


def test_lead_in_with_years_is_requirement():
    text = "Requirements\n5+ years of experience in one of these:\n- Retail\n- Logistics"

    assert list_texts(text) == ["5+ years of experience in one of these", "Retail", "Logistics"]


def test_reads_qualifications_from_prose():
    text = (
        "We make frozen meals. You have 3 years of experience in pricing. The office is downtown."
    )

    assert list_texts(text) == ["You have 3 years of experience in pricing."]


def test_reads_prose_under_subheadings():
    text = (
        "# What you will bring\n# Rigor\nYou break problems down.\n# Ownership\nYou finish things."
    )

    assert list_texts(text) == ["You break problems down.", "You finish things."]
