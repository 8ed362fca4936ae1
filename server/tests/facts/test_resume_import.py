from dataclasses import replace

import pytest

from proofline.analysis.resumes.models import (
    ParsedContact,
    ParsedEducation,
    ParsedJob,
    ParsedResume,
)
from proofline.core.errors import InvalidInputError
from proofline.core.limits import MAX_FACTS, MAX_NAME_CHARACTERS
from proofline.facts.resume_import import import_resume
from tests.support.facts import list_texts, save_facts

JOB = ParsedJob(
    kind="experience",
    employer="Alder Logistics",
    title="Operations Manager",
    start_date="2022-07",
    bullets=["Cut delivery time 18% across 14 depots", "Managed 9 dispatchers"],
)


@pytest.fixture
def import_parsed(client, runtime):
    def import_parsed(**fields):
        with runtime.sessions.begin() as session:
            response = import_resume(session, user_id=client.user_id, resume=ParsedResume(**fields))
        return response.model_dump(mode="json", by_alias=True)

    return import_parsed


@pytest.fixture
def saved_job(client, import_parsed):
    job = import_parsed(jobs=[JOB])["factBase"]["jobs"][0]
    facts = [{**fact, "confirmed": True} for fact in job["facts"]]
    return save_facts(client, jobs=[{**job, "confirmed": True, "facts": facts}])["jobs"][0]


def test_same_resume_adds_nothing(import_parsed):
    fields = {"jobs": [JOB], "additional": ["Spanish"], "other_lines": ["References on request"]}
    first = import_parsed(**fields)

    second = import_parsed(**fields)

    assert second == {**first, "addedCount": 0}


def test_new_bullet_is_proposed_under_saved_job(import_parsed, saved_job):
    result = import_parsed(jobs=[replace(JOB, bullets=[*JOB.bullets, "Opened a depot"])])

    (job,) = result["factBase"]["jobs"]
    assert job["confirmed"] is True
    assert [fact["confirmed"] for fact in job["facts"]] == [True, True, False]


def test_case_and_punctuation_do_not_make_bullet_new(import_parsed, saved_job):
    job = replace(JOB, employer="ALDER LOGISTICS", bullets=["managed  9 dispatchers."])

    assert import_parsed(jobs=[job])["addedCount"] == 0


def test_changed_number_makes_bullet_new(import_parsed, saved_job):
    job = replace(JOB, bullets=["Cut delivery time 1.8% across 14 depots"])

    assert import_parsed(jobs=[job])["addedCount"] == 1


def test_original_wording_of_edited_fact_is_not_proposed(client, import_parsed, saved_job):
    edited_fact = {**saved_job["facts"][0], "text": "Rewritten"}
    save_facts(client, jobs=[{**saved_job, "facts": [edited_fact]}])

    assert import_parsed(jobs=[JOB])["addedCount"] == 0


@pytest.mark.parametrize(
    "edit",
    [{"employer": JOB.title, "title": JOB.employer}, {"title": "Head of Operations"}],
    ids=["swapped", "renamed"],
)
def test_job_with_edited_heading_is_not_proposed(client, import_parsed, saved_job, edit):
    saved = save_facts(client, jobs=[{**saved_job, **edit}])

    assert import_parsed(jobs=[JOB])["factBase"] == saved


def test_later_title_at_same_employer_is_proposed_first(import_parsed, saved_job):
    promotion = replace(JOB, title="Director", start_date="2025-01")

    jobs = import_parsed(jobs=[promotion, JOB])["factBase"]["jobs"]

    assert [(job["title"], job["confirmed"]) for job in jobs] == [
        ("Director", False),
        ("Operations Manager", True),
    ]


def test_new_end_date_is_reported_and_not_applied(import_parsed, saved_job):
    result = import_parsed(jobs=[replace(JOB, end_date="2025-06")])

    assert result["factBase"]["jobs"] == [saved_job]
    assert result["differences"] == [
        {
            "text": "Alder Logistics, Operations Manager",
            "startDate": "2022-07",
            "endDate": "2025-06",
        }
    ]


def test_year_without_month_is_not_a_difference(import_parsed, saved_job):
    assert import_parsed(jobs=[replace(JOB, start_date="2022")])["differences"] == []


def test_reworded_degree_is_not_proposed(import_parsed):
    education = ParsedEducation(school="Harbor School", degree="MBA", end_date="2027")
    import_parsed(education=[education])

    result = import_parsed(education=[replace(education, degree="MBA Candidate")])

    assert result["addedCount"] == 0


def test_new_phone_is_reported_and_not_applied(client, import_parsed):
    saved = save_facts(client, profile={"fullName": "Maya Castillo", "confirmed": True})

    result = import_parsed(contact=ParsedContact(full_name="MAYA CASTILLO", phone="312-555-0142"))

    assert result["factBase"]["profile"] == saved["profile"]
    assert list_texts(result["differences"]) == ["312-555-0142"]


def test_long_bullet_is_split_without_losing_words(import_parsed):
    bullet = " ".join(["cross-functional"] * 100)

    job = import_parsed(jobs=[replace(JOB, bullets=[bullet])])["factBase"]["jobs"][0]

    assert " ".join(list_texts(job["facts"])) == bullet


def test_long_heading_moves_to_other_lines(import_parsed):
    title = "x" * (MAX_NAME_CHARACTERS + 1)

    fact_base = import_parsed(jobs=[replace(JOB, title=title)])["factBase"]

    assert list_texts(fact_base["otherLines"]) == [title]


def test_resume_past_fact_limit_saves_nothing(client, import_parsed):
    with pytest.raises(InvalidInputError) as raised:
        import_parsed(jobs=[JOB], additional=["Line"] * MAX_FACTS)

    assert raised.value.code == "too_many_facts"
    assert client.get("/facts").json()["jobs"] == []
