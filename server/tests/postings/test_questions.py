import pytest
from sqlalchemy import delete, select

from proofline.models.facts import Fact
from tests.support.facts import build_job, save_facts
from tests.support.posting_requests import (
    list_subjects,
    put_answer,
    read_link,
    read_requirements,
)

ANSWER = "Queried order data every week to find late depots"


@pytest.fixture
def posting(client):
    return read_requirements(client, "Experience with SQL", "Experience with A/B testing")


def load_answer_facts(runtime):
    with runtime.sessions.begin() as session:
        query = select(Fact.text, Fact.job_id).filter_by(source="answer", confirmed=True)
        return [tuple(row) for row in session.execute(query)]


def test_required_subjects_come_before_preferred_ones(client):
    subjects = list_subjects(read_link(client))

    assert subjects.index("A/B testing") < subjects.index("Pricing strategy")


def test_answer_becomes_fact_under_chosen_job(client, runtime, posting):
    job = build_job()
    save_facts(client, jobs=[job])

    updated = put_answer(client, posting, "SQL", ANSWER, jobId=job["id"]).json()

    assert load_answer_facts(runtime) == [(ANSWER, job["id"])]
    assert list_subjects(updated) == ["A/B testing"]
    assert updated["requirements"][0]["coverage"] == "covered"


def test_second_answer_replaces_first(client, runtime, posting):
    put_answer(client, posting, "SQL", "Wrote a query")
    put_answer(client, posting, "SQL", ANSWER)

    assert load_answer_facts(runtime) == [(ANSWER, None)]


def test_declining_after_answering_removes_fact(client, runtime, posting):
    put_answer(client, posting, "SQL", ANSWER)

    updated = put_answer(client, posting, "SQL", None).json()

    assert load_answer_facts(runtime) == []
    assert list_subjects(updated) == ["A/B testing"]


@pytest.mark.parametrize(("answer", "coverage"), [(ANSWER, "covered"), (None, "gap")])
def test_later_posting_reuses_answer(client, posting, answer, coverage):
    put_answer(client, posting, "SQL", answer)

    later_posting = read_requirements(client, "Strong SQL skills")

    assert later_posting["questions"] == []
    assert later_posting["requirements"][0]["coverage"] == coverage


def test_later_posting_asks_only_about_alternatives_not_declined(client, posting):
    put_answer(client, posting, "SQL", None)

    assert list_subjects(read_requirements(client, "Proficiency in SQL or Python")) == ["Python"]


@pytest.mark.parametrize("answer", ["No", "n/a", "I don’t have this.", "Never used SQL"])
def test_typed_denial_is_not_stored_as_fact(client, runtime, posting, answer):
    put_answer(client, posting, "SQL", answer)

    assert load_answer_facts(runtime) == []
    assert [item["subject"] for item in client.get("/declined-skills").json()] == ["SQL"]


@pytest.mark.parametrize(
    "answer", ["No SQL, but I built Excel reports", "I would love to learn but have never used it"]
)
def test_answer_that_denies_subject_leaves_gap(client, posting, answer):
    updated = put_answer(client, posting, "SQL", answer).json()

    assert updated["requirements"][0]["coverage"] == "gap"
    assert list_subjects(updated) == ["A/B testing"]


def test_deleting_answer_fact_reopens_question(client, runtime, posting):
    put_answer(client, posting, "SQL", ANSWER)
    with runtime.sessions.begin() as session:
        session.execute(delete(Fact))

    assert "SQL" in list_subjects(client.get(f"/postings/{posting['id']}").json())


def test_deleting_declined_skill_reopens_question(client, posting):
    put_answer(client, posting, "SQL", None)
    [declined_skill] = client.get("/declined-skills").json()

    client.delete(f"/declined-skills/{declined_skill['id']}")

    assert "SQL" in list_subjects(client.get(f"/postings/{posting['id']}").json())


def test_question_closed_by_earlier_answer_still_accepts_answer(client, posting):
    put_answer(client, posting, "SQL", "Analyzed A/B tests in SQL")

    assert put_answer(client, posting, "A/B testing", "Tested two checkouts").status_code == 200


def test_answer_under_job_of_other_user_is_refused(client, other_client, posting):
    job = build_job()
    save_facts(other_client, jobs=[job])

    assert put_answer(client, posting, "SQL", ANSWER, jobId=job["id"]).status_code == 404


def test_answer_under_unconfirmed_job_is_refused(client, posting):
    job = build_job(confirmed=False)
    save_facts(client, jobs=[job])

    response = put_answer(client, posting, "SQL", ANSWER, jobId=job["id"])

    assert response.json()["code"] == "entry_not_confirmed"


def test_question_of_other_user_cannot_be_changed(client, other_client, runtime, posting):
    put_answer(client, posting, "SQL", ANSWER)
    other_posting = {**read_link(other_client), "questions": posting["questions"]}

    assert put_answer(other_client, other_posting, "SQL", None).status_code == 404
    assert load_answer_facts(runtime) == [(ANSWER, None)]


def test_declined_skills_are_private(client, other_client, posting):
    put_answer(client, posting, "SQL", None)
    [declined_skill] = client.get("/declined-skills").json()

    assert other_client.get("/declined-skills").json() == []
    assert other_client.delete(f"/declined-skills/{declined_skill['id']}").status_code == 404
