import pytest

from proofline.searches.index import CANDIDATES_PER_LOOKUP
from tests.support.drafts import add_posting
from tests.support.facts import build_fact, build_job, save_facts
from tests.support.posting_requests import insert_application
from tests.support.searches import build_listed_posting, post_search, search_roles, search_titles

SQL_DESCRIPTION = "# About us\nWe sell Tableau add-ons.\n# Requirements\n- Experience with SQL"
PLAIN_REASON = "Role in Seattle that matches “Product manager”."


def test_search_filters_by_title_and_city(client, index_postings):
    index_postings(
        build_listed_posting("Manager, Product", "New York, NY"),
        build_listed_posting("Product Manager", "Chicago, IL"),
        build_listed_posting("Development Manager", "New York, NY"),
    )

    assert search_titles(client, titles=["PM"], cities=["NYC"]) == ["Manager, Product"]


@pytest.mark.parametrize("cities", [[], ["Anywhere"]])
def test_search_without_cities_covers_every_location(client, index_postings, cities):
    index_postings(build_listed_posting(location="Lisbon"), build_listed_posting(location=""))

    assert len(search_roles(client, cities=cities)) == 2


@pytest.mark.parametrize("targets", [{"titles": ["%_'\\"]}, {"cities": ["%"]}])
def test_punctuation_is_not_a_wildcard(client, index_postings, targets):
    index_postings(build_listed_posting())

    assert search_roles(client, **targets) == []


def test_title_is_found_behind_many_roles_of_an_adjacent_field(client, index_postings):
    interns = [build_listed_posting("Product Support Intern") for _ in range(CANDIDATES_PER_LOOKUP)]
    index_postings(*interns, build_listed_posting())

    assert search_titles(client)[0] == "Product Manager"


def test_reason_names_a_requirement_that_a_fact_shows(client, index_postings):
    index_postings(build_listed_posting(description=SQL_DESCRIPTION))
    save_facts(client, jobs=[build_job(facts=[build_fact("Built a SQL dashboard")])])

    (role,) = search_roles(client)

    assert "asks for SQL, as in your work at Alder Logistics" in role["reason"]


@pytest.mark.parametrize(
    "job",
    [
        build_job(facts=[build_fact("Built a SQL dashboard", confirmed=False)]),
        build_job(facts=[build_fact("Reported in Excel but never used SQL")]),
        build_job(facts=[build_fact("Built a Tableau dashboard")]),
    ],
    ids=["unconfirmed", "denied", "outside the requirements"],
)
def test_reason_claims_no_other_skill(client, index_postings, job):
    index_postings(build_listed_posting(description=SQL_DESCRIPTION))
    save_facts(client, jobs=[job])

    assert search_roles(client)[0]["reason"] == PLAIN_REASON


def test_reopened_results_mark_a_posting_drafted_since(client, runtime, index_postings):
    posting = build_listed_posting()
    index_postings(posting)
    post_search(client)
    posting_id = add_posting(client, url=f"{posting.url}?utm_source=mail")
    application_id = insert_application(runtime, client, {"id": posting_id})

    (role,) = client.get("/searches/latest").json()["results"]

    assert role["applicationId"] == application_id


def test_empty_search_keeps_the_latest_results(client, index_postings):
    index_postings(build_listed_posting())
    post_search(client)

    post_search(client, titles=["Astronaut"])

    assert client.get("/searches/latest").json()["titles"] == ["Product manager"]


def test_latest_results_are_private(client, other_client, index_postings):
    index_postings(build_listed_posting())
    post_search(client)

    assert other_client.get("/searches/latest").json() is None


def test_search_before_the_first_refresh_is_unavailable(client):
    assert post_search(client).json()["code"] == "search_unavailable"


@pytest.mark.parametrize("titles", [[], [" "], ["Strategy"] * 11])
def test_invalid_titles_are_refused(client, titles):
    assert post_search(client, titles=titles).status_code == 422


def test_reason_omits_a_skill_that_the_posting_waives(client, index_postings):
    save_facts(client, jobs=[build_job(facts=[build_fact("Wrote SQL reports")])])
    description = "# Requirements\n- No prior experience with SQL is needed"
    index_postings(build_listed_posting(description=description))

    assert search_roles(client)[0]["reason"] == PLAIN_REASON
