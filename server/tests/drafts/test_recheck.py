import json

import pytest

from proofline.models.applications import Stage
from tests.support.drafts import (
    ROUTES_FACT,
    TRAINING_FACT,
    approve_draft,
    decide_line,
    find_line,
    generate_draft,
    reload_draft,
)
from tests.support.facts import build_fact, build_job, save_facts
from tests.support.scripted_model import VERIFICATION

CORRECTED_FACT = ROUTES_FACT.replace("18%", "15%")


@pytest.fixture
def edit_fact(client, fact_base):
    def save_text(job_index, text):
        job = fact_base["jobs"][job_index]
        save_facts(client, jobs=[{**job, "facts": [{**job["facts"][0], "text": text}]}])

    return save_text


def test_editing_a_cited_fact_flags_the_line(client, draft, edit_fact):
    edit_fact(0, CORRECTED_FACT)

    assert find_line(reload_draft(client, draft), CORRECTED_FACT)["needsCheck"]


def test_editing_a_cited_fact_withdraws_the_approval(client, draft, edit_fact):
    approve_draft(client, draft)

    edit_fact(0, CORRECTED_FACT)

    assert not reload_draft(client, draft)["isApproved"]


def test_unchanged_line_follows_its_fact(client, draft, edit_fact):
    edit_fact(2, "Trained 15 planners")

    line = find_line(reload_draft(client, draft), "Trained 15 planners")
    assert (line["finalText"], line["needsCheck"]) == ("Trained 15 planners", False)


def test_deleting_a_fact_flags_its_line(client, draft, fact_base):
    save_facts(client, deletedIds=[fact_base["jobs"][2]["facts"][0]["id"]])

    assert find_line(reload_draft(client, draft), TRAINING_FACT)["needsCheck"]


def test_restoring_a_deleted_fact_clears_the_flag(client, draft, fact_base):
    job = fact_base["jobs"][2]
    save_facts(client, deletedIds=[job["facts"][0]["id"]])

    save_facts(client, jobs=[job])

    assert not find_line(reload_draft(client, draft), TRAINING_FACT)["needsCheck"]


def test_deleted_job_leaves_the_resume(client, draft, fact_base):
    save_facts(client, deletedIds=[fact_base["jobs"][2]["id"]])

    assert "Bluestem" not in json.dumps(reload_draft(client, draft)["documents"])


def test_corrected_phone_number_reaches_the_header(client, draft, fact_base):
    save_facts(client, profile={**fact_base["profile"], "phone": "(312) 555-0100"})

    assert "(312) 555-0100" in reload_draft(client, draft)["documents"]["header"]["contactItems"]


def test_fact_edited_during_drafting_is_rechecked(client, fake_llm, edit_fact):
    fake_llm.set_side_effect(VERIFICATION, lambda: edit_fact(0, CORRECTED_FACT))

    assert find_line(generate_draft(client), CORRECTED_FACT)["needsCheck"]


def test_applied_documents_never_change(client, draft, edit_fact, set_stage):
    set_stage(draft, Stage.APPLIED)

    edit_fact(0, CORRECTED_FACT)

    assert reload_draft(client, draft)["resumeLines"] == draft["resumeLines"]


def find_employer(draft, text):
    line_id = find_line(draft, text)["id"]
    (employer,) = [
        entry["organization"]
        for section in draft["documents"]["resumes"]["ivy_mba"]["sections"]
        for entry in section["entries"]
        if any(line_id in role["lineIds"] for role in entry["roles"])
    ]
    return employer


def test_moved_fact_prints_under_its_new_job(client, draft, fact_base):
    first_job, _, last_job = fact_base["jobs"]

    save_facts(client, jobs=[{**first_job, "facts": last_job["facts"]}])

    assert find_employer(reload_draft(client, draft), TRAINING_FACT) == "Alder Logistics"


def test_fact_moved_to_a_job_added_later_prints_under_it(client, draft, fact_base):
    save_facts(client, jobs=[build_job(employer="Dunmore", facts=fact_base["jobs"][2]["facts"])])

    assert find_employer(reload_draft(client, draft), TRAINING_FACT) == "Dunmore"


def test_lines_follow_a_job_that_becomes_an_activity(client, draft, fact_base):
    save_facts(client, jobs=[{**fact_base["jobs"][2], "kind": "activity"}])

    assert find_line(reload_draft(client, draft), TRAINING_FACT)["section"] == "leadership"


def test_corrected_company_flags_the_sentence_that_names_the_old_one(client, draft):
    client.patch(f"/postings/{draft['postingId']}", json={"company": "Harborview"})

    opening = reload_draft(client, draft)["coverLetterLines"][0]
    assert ("Northwind" in opening["finalText"], opening["needsCheck"]) == (True, True)


def test_fact_added_after_drafting_supports_an_edit(client, draft, fact_base):
    text = "Trained 12 planners in Python"
    save_facts(client, jobs=[{**fact_base["jobs"][2], "facts": [build_fact(text)]}])

    response = decide_line(
        client, draft, find_line(draft, TRAINING_FACT), "edited", editedText=text
    )

    assert not find_line(response.json(), TRAINING_FACT)["needsCheck"]
