import pytest

from proofline.analysis.roles.locations import build_target_keys
from proofline.analysis.roles.ranking import Candidate, rank_candidates
from proofline.analysis.roles.reasons import build_reason

EMPLOYER_BY_SKILL = {"SQL": "Alder Logistics", "Tableau": None}


def build_candidate(title="Product Manager", *, locations=("Seattle, WA",), skills=()):
    return Candidate(title, "Northwind", f"https://jobs.example/{title}", locations, skills)


def rank_for_targets(candidates, *, title="Product manager", cities=("Seattle", "Remote")):
    return rank_candidates(
        candidates,
        titles=[title],
        location_targets=build_target_keys(cities),
        user_skills=EMPLOYER_BY_SKILL,
    )


def rank_titles(titles, **targets):
    return [
        match.candidate.title for match in rank_for_targets(map(build_candidate, titles), **targets)
    ]


def test_mba_roles_come_first_and_executive_or_unrelated_roles_last():
    expected = [
        "MBA Intern, Product",
        "Product Manager, MBA Graduate",
        "Product Manager Intern",
        "Product Manager",
        "Senior Product Manager",
        "Product Analyst",
        "Product Marketing Manager",
        "VP, Product Management",
        "Product Design Intern",
    ]

    assert rank_titles(sorted(expected)) == expected


def test_a_level_that_the_target_names_is_not_ranked_last():
    assert rank_titles(["Finance Manager", "VP, Finance"], title="VP Finance")[0] == "VP, Finance"


def test_shared_skills_break_a_tie():
    with_skill = build_candidate("Product Manager, Payments", skills=["SQL"])

    assert rank_for_targets([build_candidate(), with_skill])[0].candidate == with_skill


def test_internship_that_asks_for_an_mba_precedes_other_internships():
    for_mba = build_candidate("Product Intern", skills=["MBA"])

    assert (
        rank_for_targets([build_candidate("Product Manager Intern"), for_mba])[0].candidate
        == for_mba
    )


def test_only_unrelated_roles_count_as_no_result():
    assert rank_titles(["Product Designer", "Product Security Engineer"]) == []


def test_a_repeated_posting_is_listed_once():
    assert rank_titles(["Product Manager"] * 3) == ["Product Manager"]


def test_the_target_city_is_shown_among_several_locations():
    (match,) = rank_for_targets(
        [build_candidate(locations=["Austin, TX", "Redmond, WA", "Seattle, WA"])]
    )

    assert match.location.text == "Seattle, WA"


@pytest.mark.parametrize(
    ("candidate", "expected"),
    [
        (build_candidate(), "Role in Seattle that matches “Product manager”."),
        (
            build_candidate(skills=["Kubernetes"], locations=["Bellevue, WA"]),
            "Role in the Seattle area that matches “Product manager”.",
        ),
        (
            build_candidate("Product Analyst", locations=["Remote - US"]),
            "Role open to remote work that is related to “Product manager”.",
        ),
        (
            build_candidate("MBA Intern, Product", skills=["Kubernetes", "SQL"]),
            "MBA internship in Seattle that asks for SQL, as in your work at Alder Logistics.",
        ),
        (
            build_candidate(skills=["Tableau"]),
            "Role in Seattle that asks for Tableau, which your facts show.",
        ),
    ],
)
def test_reason_states_only_what_matched(candidate, expected):
    (match,) = rank_for_targets([candidate])

    assert build_reason(match, EMPLOYER_BY_SKILL) == expected
