import pytest

from proofline.core.limits import MAX_FACTS, MAX_JOBS, MAX_LINE_CHARACTERS
from proofline.facts.evidence import add_evidence_fact
from tests.support.facts import build_education, build_fact, build_job, list_texts, save_facts


def list_employers(fact_base):
    return [job["employer"] for job in fact_base["jobs"]]


def get_error_code(client, **update):
    return client.put("/facts", json=update).json()["code"]


def test_new_account_has_empty_fact_base(client):
    fact_base = client.get("/facts").json()

    assert fact_base.pop("profile")["confirmed"] is False
    assert fact_base == {"jobs": [], "education": [], "additional": [], "otherLines": []}


def test_saved_cards_are_returned(client):
    save_facts(
        client,
        profile={"fullName": "José Núñez", "confirmed": True},
        jobs=[build_job(facts=[build_fact("First"), build_fact("Second 🚚")])],
        education=[build_education(facts=[build_fact("Dean's list")])],
        additional=[build_fact("Languages: Spanish")],
    )

    fact_base = client.get("/facts").json()

    assert fact_base["profile"]["fullName"] == "José Núñez"
    assert list_texts(fact_base["jobs"][0]["facts"]) == ["First", "Second 🚚"]
    assert list_texts(fact_base["education"][0]["facts"]) == ["Dean's list"]
    assert list_texts(fact_base["additional"]) == ["Languages: Spanish"]


def test_stale_card_keeps_answer_added_meanwhile(client, runtime):
    job = build_job(facts=[build_fact("First")])
    save_facts(client, jobs=[job])
    with runtime.sessions.begin() as session:
        add_evidence_fact(
            session, user_id=client.user_id, text="Answer", job_id=job["id"], education_id=None
        )

    fact_base = save_facts(client, jobs=[{**job, "title": "Director"}])

    assert list_texts(fact_base["jobs"][0]["facts"]) == ["First", "Answer"]


def test_editing_fact_keeps_its_position(client):
    facts = [build_fact("First"), build_fact("Second")]
    save_facts(client, additional=facts)

    fact_base = save_facts(client, additional=[{**facts[0], "text": "Edited"}])

    assert list_texts(fact_base["additional"]) == ["Edited", "Second"]


def test_deleting_job_deletes_its_facts(client):
    job = build_job()
    save_facts(client, jobs=[job])

    fact_base = save_facts(client, deletedIds=[job["id"]])

    assert (fact_base["jobs"], fact_base["additional"]) == ([], [])


def test_repeated_deletion_succeeds(client):
    fact = build_fact()
    save_facts(client, additional=[fact])
    save_facts(client, deletedIds=[fact["id"]])

    assert save_facts(client, deletedIds=[fact["id"]])["additional"] == []


def test_saving_deleted_card_restores_it_at_its_index(client):
    original = save_facts(client, jobs=[build_job(employer=name) for name in "ABC"])
    deleted_job = original["jobs"][1]
    save_facts(client, deletedIds=[deleted_job["id"]])

    assert save_facts(client, jobs=[deleted_job]) == original


def test_ordered_ids_reorder_jobs(client):
    jobs = [build_job(employer=name) for name in "ABC"]
    save_facts(client, jobs=jobs)

    fact_base = save_facts(client, orderedIds=[job["id"] for job in reversed(jobs)])

    assert list_employers(fact_base) == ["C", "B", "A"]


def test_ordered_ids_reorder_facts(client):
    facts = [build_fact("First"), build_fact("Second")]
    save_facts(client, jobs=[build_job(facts=facts)])

    fact_base = save_facts(client, orderedIds=[facts[1]["id"], facts[0]["id"]])

    assert list_texts(fact_base["jobs"][0]["facts"]) == ["Second", "First"]


def test_new_job_is_inserted_by_start_date(client):
    save_facts(
        client,
        jobs=[build_job(employer="A", startDate="2024"), build_job(employer="C", startDate="2018")],
    )

    fact_base = save_facts(client, jobs=[build_job(employer="B", startDate="2021-03")])

    assert list_employers(fact_base) == ["A", "B", "C"]


def test_other_line_moves_to_card_that_lists_it(client):
    line, job = build_fact("Stray line"), build_job(facts=[build_fact("First")])
    save_facts(client, otherLines=[line])
    save_facts(client, jobs=[job])

    fact_base = save_facts(client, jobs=[{**job, "facts": [line]}])

    assert fact_base["otherLines"] == []
    assert list_texts(fact_base["jobs"][0]["facts"]) == ["First", "Stray line"]


def test_other_line_cannot_be_confirmed(client):
    fact_base = save_facts(client, otherLines=[build_fact(confirmed=True)])

    assert fact_base["otherLines"][0]["confirmed"] is False


@pytest.mark.parametrize(
    "build_update",
    [
        lambda job: {"jobs": [{**job, "facts": []}]},
        lambda job: {"additional": job["facts"]},
        lambda job: {"deletedIds": [job["id"]]},
        lambda job: {"orderedIds": [job["id"]]},
    ],
    ids=["job", "fact", "deletion", "order"],
)
def test_id_of_another_user_is_not_found(client, other_client, build_update):
    job = build_job()
    original = save_facts(client, jobs=[job])

    response = other_client.put("/facts", json=build_update(job))

    assert response.status_code == 404
    assert client.get("/facts").json() == original


def test_facts_require_sign_in(anonymous_client):
    assert anonymous_client.get("/facts").status_code == 401


@pytest.mark.parametrize(
    ("update", "expected_code"),
    [
        ({"profile": {"fullName": " ", "confirmed": True}}, "name_required"),
        ({"jobs": [build_job(employer="", title="")]}, "heading_required"),
        ({"jobs": [build_job(startDate="2024-05", endDate="2024-04")]}, "invalid_date_range"),
        ({"additional": [build_fact("x" * (MAX_LINE_CHARACTERS + 1))]}, "text_too_long"),
        ({"additional": [build_fact()] * 2}, "invalid_request"),
    ],
)
def test_invalid_update_is_refused(client, update, expected_code):
    assert get_error_code(client, **update) == expected_code


def test_end_year_may_equal_year_of_start_month(client):
    fact_base = save_facts(client, jobs=[build_job(startDate="2024-05", endDate="2024")])

    assert fact_base["jobs"][0]["endDate"] == "2024"


def test_job_past_limit_is_refused(client):
    save_facts(client, jobs=[build_job() for _ in range(MAX_JOBS)])

    assert get_error_code(client, jobs=[build_job()]) == "too_many_jobs"
    assert len(client.get("/facts").json()["jobs"]) == MAX_JOBS


def test_fact_past_limit_is_refused(client):
    save_facts(client, additional=[build_fact() for _ in range(MAX_FACTS)])

    assert get_error_code(client, additional=[build_fact()]) == "too_many_facts"


def test_fact_can_follow_the_highest_sort_index(client):
    save_facts(client, additional=[build_fact("First", sortIndex=2**30 - 1)])

    fact_base = save_facts(client, additional=[build_fact("Second")])

    assert list_texts(fact_base["additional"]) == ["First", "Second"]
