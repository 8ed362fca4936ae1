"""Cases that the order, dates and format of lines decide, where their words do not."""

import pytest

from proofline.analysis.resumes import parse_resume_text
from tests.support.resume_files import list_headers

BULLET = "• Built a pricing model"
JOB = f"Alder\tChicago, IL\nAnalyst\t2019 – 2021\n{BULLET}"


def parse_experience(*lines, heading="EXPERIENCE"):
    return parse_resume_text("\n".join([heading, *lines]))


def test_acronym_below_a_job_is_another_title_at_its_employer():
    resume = parse_experience(JOB, "QA\t2017 – 2019", BULLET)

    assert list_headers(resume)[1] == ("Alder", "QA", "2017", "2019")


def test_name_within_employers_dates_is_a_title():
    resume = parse_experience("Alder, Austin, TX\t2017 – 2021", "Special Projects (2019 – 2021)")

    assert list_headers(resume) == [("Alder", "Special Projects", "2019", "2021")]


def test_employers_overall_dates_go_to_other_lines():
    resume = parse_experience(
        "Alder\tMay 2017 – 2021", "Manager (2019 – 2021)", BULLET, "Analyst (2017 – 2019)", BULLET
    )

    assert resume.other_lines == ["Alder, May 2017 – 2021"]


@pytest.mark.parametrize(
    "description",
    [
        "Strategy consultancy",
        "Listed grocery retailer",
        "Unicorn backed by Birch Capital and Cedar Global",
        "Office of the Chief Economist",
    ],
)
def test_description_between_employer_and_title_goes_to_other_lines(description):
    resume = parse_experience("Alder\tAustin, TX", description, "Analyst\t2019 – 2021", BULLET)

    assert list_headers(resume) == [("Alder", "Analyst", "2019", "2021")]
    assert resume.other_lines == [description]


def test_description_after_title_goes_to_other_lines():
    resume = parse_experience("Alder\t2019 – 2021", "**Analyst** – *maker of steel anvils*", BULLET)

    assert (resume.jobs[0].title, resume.other_lines) == ("Analyst", ["maker of steel anvils"])


def test_undated_titles_without_bullets_stay_with_their_employers():
    resume = parse_experience("Alder\t2021 – 2023", "Manager", "Birch\t2019 – 2021", "Analyst")

    assert list_headers(resume) == [
        ("Alder", "Manager", "2021", "2023"),
        ("Birch", "Analyst", "2019", "2021"),
    ]


def test_location_between_employer_and_title_separates_them():
    job = parse_experience("Alder, Austin, TX — Analyst (2019 – 2021)", BULLET).jobs[0]

    assert (job.employer, job.location, job.title) == ("Alder", "Austin, TX", "Analyst")


def test_other_jobs_decide_order_where_employer_is_a_title_word():
    resume = parse_experience(
        "Intern, Coach\t2023 – 2024", "Analyst, Birch\t2021 – 2023", "Clerk, Cedar\t2019 – 2021"
    )

    assert list_headers(resume)[0] == ("Coach", "Intern", "2023", "2024")


def test_unlisted_city_follows_employer_as_in_other_jobs():
    resume = parse_experience(
        "Alder Austin, TX\nManager 2021 – 2023", BULLET, "Birch Tartu, Estonia\nAnalyst 2019 – 2021"
    )

    assert (resume.jobs[1].employer, resume.jobs[1].location) == ("Birch", "Tartu, Estonia")


def test_dates_that_wrap_onto_next_row_are_one_range():
    resume = parse_experience("Alder", "Analyst\tMay 2019 – June", "2021", BULLET)

    assert list_headers(resume) == [("Alder", "Analyst", "2019-05", "2021-06")]


def test_awards_within_a_job_do_not_end_experience():
    resume = parse_experience(
        JOB, "Awards", "• Top rating", "Clerk\t2017 – 2019", BULLET, heading="Experience"
    )

    assert [job.title for job in resume.jobs] == ["Analyst", "Clerk"]


@pytest.mark.parametrize("heading", ["Career Summary", "CIVILIAN AND MILITARY SERVICE"])
def test_reads_jobs_under_unusual_heading(heading):
    assert parse_experience(JOB, heading=heading).jobs[0].kind == "experience"


def test_running_header_in_pasted_text_is_not_a_job():
    header = "Maya Lee\nAustin, TX | maya@example.com"

    resume = parse_resume_text(
        f"{header}\nEXPERIENCE\n{JOB}\n{header}\nClerk\t2017 – 2019\n{BULLET}"
    )

    assert list_headers(resume)[1] == ("Alder", "Clerk", "2017", "2019")


def test_footer_with_page_number_keeps_its_only_email():
    resume = parse_resume_text(f"Maya Lee\nEXPERIENCE\n{JOB}\nSKILLS\nmaya@example.com | Page 1")

    assert resume.contact.email == "maya@example.com"


def test_degree_label_in_margin_is_not_part_of_school():
    resume = parse_experience(JOB, "EDUCATION", "BS Rice University, BS in Physics\t2015 – 2019")

    education = resume.education[0]
    assert (education.school, education.degree) == ("Rice University", "BS in Physics")


def test_dot_leader_separates_fields():
    resume = parse_experience("Alder..........Austin, TX", "Analyst..........05/2019 – 06/2021")

    assert list_headers(resume) == [("Alder", "Analyst", "2019-05", "2021-06")]


def test_location_marks_employer_where_no_word_is_listed():
    resume = parse_experience("Alder\tAustin, TX", "Winemaker\t2019 – 2021")

    assert list_headers(resume) == [("Alder", "Winemaker", "2019", "2021")]


def test_employer_in_lower_case_does_not_continue_a_short_bullet():
    long_bullet = "• Negotiated the renewal of every supplier contract in the northern region"

    resume = parse_experience(JOB, "birch Austin, TX", "Clerk 2017 – 2019", long_bullet)

    assert [job.employer for job in resume.jobs] == ["Alder", "birch"]


def test_reads_phone_with_slash_after_area_code():
    resume = parse_resume_text(f"Maya Lee\n512/555-0149\nEXPERIENCE\n{JOB}")

    assert resume.contact.phone == "512/555-0149"
