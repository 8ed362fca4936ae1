"""Confirmed text that names a skill without showing it where the line prints."""

import pytest

from tests.support.drafts import (
    DASHBOARD_FACT,
    build_change,
    build_paragraphs,
    build_written_line,
    find_line,
    generate_draft,
)
from tests.support.facts import build_fact, save_facts
from tests.support.scripted_model import LETTER, RESUME

SKILL_LINE = "Tools: Python"


@pytest.mark.parametrize(
    ("answer", "expected"),
    [
        ("No Python, but I built Excel reports", True),
        ("I would love to learn Python but have never used it", True),
        ("I automated reports in Python", False),
    ],
)
def test_skill_is_flagged_unless_the_answer_affirms_it(
    client, fact_base, fake_llm, answer, expected
):
    save_facts(client, additional=[build_fact(answer, isOnResume=False)])
    fake_llm.set_fields(RESUME, skill_lines=[build_written_line(SKILL_LINE, "F6")])

    assert find_line(generate_draft(client), SKILL_LINE)["needsCheck"] is expected


def test_motivation_is_not_evidence_for_the_resume(client, fact_base, fake_llm):
    fake_llm.set_fields(RESUME, skill_lines=[build_written_line(SKILL_LINE, "F6")])

    draft = generate_draft(client, motivation="Your team works in Python")

    assert find_line(draft, SKILL_LINE)["needsCheck"]


def test_letter_may_restate_the_motivation(client, fact_base, fake_llm):
    text = "Healthcare is where I want to work."
    fake_llm.set_fields(LETTER, paragraphs=build_paragraphs(build_written_line(text, "F6")))

    draft = generate_draft(client, motivation="I want to work in healthcare")

    assert not find_line(draft, text)["needsCheck"]


def test_additional_skill_does_not_support_a_bullet_of_a_job(client, fact_base, fake_llm):
    text = DASHBOARD_FACT.replace("SQL", "SQL and Tableau")
    fake_llm.set_fields(RESUME, changes=[build_change("F2", text, "F5")])

    (finding,) = find_line(generate_draft(client), text)["findings"]

    assert finding["message"] == "Your facts don't say that this was at Alder Logistics."
