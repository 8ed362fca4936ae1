"""A finding of the verification call has to outlive later checks, which run the rules only."""

import pytest

from tests.support.drafts import (
    ROUTES_FACT,
    build_change,
    decide_line,
    find_line,
    generate_draft,
    reload_draft,
)
from tests.support.facts import save_facts
from tests.support.scripted_model import RESUME, VERIFICATION

WRITTEN_TEXT = "Redesigned routes across 14 depots, cutting delivery time 18%"
UNSUPPORTED_TEXT = "Redesigned routes across"


@pytest.fixture
def draft(client, fact_base, fake_llm):
    """A draft whose first bullet passes the rules and fails verification."""
    verdict = {
        "line": 1,
        "is_supported": False,
        "unsupported_text": UNSUPPORTED_TEXT,
        "explanation": "Your fact doesn't say where the routes changed.",
    }
    fake_llm.set_fields(RESUME, changes=[build_change("F1", WRITTEN_TEXT)])
    fake_llm.set_fields(VERIFICATION, verdicts=[verdict])
    return generate_draft(client)


def needs_check(client, draft):
    return find_line(reload_draft(client, draft), WRITTEN_TEXT)["needsCheck"]


def save_fact_text(client, job, text):
    save_facts(client, jobs=[{**job, "facts": [{**job["facts"][0], "text": text}]}])


def test_flag_survives_a_corrected_job_date(client, draft, fact_base):
    save_facts(client, jobs=[{**fact_base["jobs"][0], "startDate": "2022-08"}])

    assert needs_check(client, draft)


def test_flag_survives_an_unrelated_edit_of_the_fact(client, draft, fact_base):
    save_fact_text(client, fact_base["jobs"][0], f"{ROUTES_FACT}.")

    assert needs_check(client, draft)


def test_flag_survives_deleting_and_restoring_the_fact(client, draft, fact_base):
    job = fact_base["jobs"][0]
    save_facts(client, deletedIds=[job["facts"][0]["id"]])

    save_facts(client, jobs=[job])

    assert needs_check(client, draft)


def test_flag_clears_when_the_fact_gains_the_words(client, draft, fact_base):
    save_fact_text(client, fact_base["jobs"][0], WRITTEN_TEXT)

    assert not needs_check(client, draft)


@pytest.mark.parametrize(
    ("edited_text", "expected"), [(f"{WRITTEN_TEXT}.", True), ("Cut delivery time 18%", False)]
)
def test_edit_is_flagged_while_it_keeps_the_words(client, draft, edited_text, expected):
    decide_line(client, draft, find_line(draft, WRITTEN_TEXT), "edited", editedText=edited_text)

    assert needs_check(client, draft) is expected
