import pytest

from proofline.drafts.documents import build_file_name_stem
from tests.support.drafts import (
    DASHBOARD_FACT,
    find_line,
    finish_draft,
    generate_draft,
    post_draft,
)
from tests.support.facts import build_job, save_facts


def list_sections(draft, layout):
    return draft["documents"]["resumes"][layout]["sections"]


@pytest.mark.parametrize(
    ("layout", "expected_kinds"),
    [
        ("ivy_mba", ["education", "experience", "additional"]),
        ("minimal", ["experience", "education", "additional"]),
        ("pivot", ["summary", "skills", "education", "experience", "additional"]),
    ],
)
def test_layout_orders_its_non_empty_sections(draft, layout, expected_kinds):
    assert [section["kind"] for section in list_sections(draft, layout)] == expected_kinds


def test_minimal_prints_months_only_where_known(draft):
    entries = list_sections(draft, "minimal")[0]["entries"]

    dates = [entry["roles"][0]["dates"] for entry in entries]
    assert dates == ["Jul 2022 – Jun 2025", "Aug 2019 – Jun 2022", "2017 – 2019"]


def test_two_titles_share_one_employer_heading(client, fact_base):
    save_facts(client, jobs=[build_job(title="Director", startDate="2025-07", endDate=None)])

    entry = list_sections(generate_draft(client), "ivy_mba")[1]["entries"][0]

    assert [(role["title"], role["dates"]) for role in entry["roles"]] == [
        ("Director", "2025 – Present"),
        ("Operations Manager", "2022 – 2025"),
    ]


def test_job_that_has_not_started_is_not_printed_as_present(client, fact_base):
    save_facts(client, jobs=[build_job(employer="Dunmore", startDate="2027-06", endDate=None)])

    draft = finish_draft(client, post_draft(client, letterDate="2027-03-01"))

    assert list_sections(draft, "minimal")[0]["entries"][0]["roles"][0]["dates"] == "Jun 2027"


def test_letter_carries_the_device_date(client, fact_base):
    draft = finish_draft(client, post_draft(client, letterDate="2027-03-01"))

    assert draft["documents"]["letter"]["date"] == "March 1, 2027"


def test_bullet_with_a_keyword_is_the_last_to_be_removed(draft):
    candidate_ids = draft["documents"]["removalCandidateIds"]

    assert candidate_ids[-1] == find_line(draft, DASHBOARD_FACT)["id"]


@pytest.mark.parametrize(
    ("full_name", "company", "expected_stem"),
    [
        ("Maya Castillo", "Northwind", "Castillo_Maya_Northwind"),
        ("Seán P. O'Brien Jr.", "Harbor & Vale", "OBrien_Seán_Harbor-Vale"),
        ("Linh Nguyễn, CFA", "A/B Labs", "Nguyễn_Linh_A-B-Labs"),
        ("Sukarno", "../..", "Sukarno"),
    ],
)
def test_file_name_stem_is_safe(full_name, company, expected_stem):
    assert build_file_name_stem(full_name, company) == expected_stem
