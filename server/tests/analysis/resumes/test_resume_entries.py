import pytest

from proofline.analysis.resumes import ParsedEducation, parse_resume_text
from tests.support.resume_files import list_headers

JOB = "EXPERIENCE\nAlder\tChicago, IL\nAnalyst\t2019 – 2021\n• Built a pricing model\n"


def parse_experience(*lines):
    return parse_resume_text("\n".join(["EXPERIENCE", *lines]))


@pytest.mark.parametrize(
    "header",
    [
        "Alder, Inc.\tAustin, TX\nAnalyst, Pricing\t2019 – 2021",
        "Alder, Inc. Austin, TX\nAnalyst, Pricing 2019 – 2021",
        "Analyst, Pricing\t2019 – 2021\nAlder, Inc., Austin, TX",
        "2019 – 2021\tAlder, Inc.\tAustin, TX\nAnalyst, Pricing",
        "Analyst, Pricing | Alder, Inc. | Austin, TX | 2019 – 2021",
        "Analyst, Pricing, Alder, Inc., Austin, TX (2019 – 2021)",
        "Analyst, Pricing at Alder, Inc. – Austin, TX\n2019 – 2021",
        "Alder, Inc. – Analyst, Pricing\t2019 – 2021\nAustin, TX",
        "Analyst, Pricing\nAlder, Inc. · Full-time\n2019 - 2021 · 2 yrs\nAustin, TX",
        "Alder, Inc. (a maker of anvils)\tAustin, TX\n**Analyst, Pricing**, 2019 – 2021",
    ],
)
def test_reads_header_layout(header):
    resume = parse_experience(header, "• Built a pricing model")

    assert list_headers(resume) == [("Alder, Inc.", "Analyst, Pricing", "2019", "2021")]
    assert resume.jobs[0].location == "Austin, TX"


def test_three_jobs_without_blank_lines_are_three_jobs():
    resume = parse_experience(
        "Alder\nManager\t2023 – Present\n• Led a team",
        "Birch\nAssociate\t2021 – 2023\n• Ran a pilot",
        "Cedar\nAnalyst\t2019 – 2021\n• Built a model",
    )

    assert list_headers(resume) == [
        ("Alder", "Manager", "2023", None),
        ("Birch", "Associate", "2021", "2023"),
        ("Cedar", "Analyst", "2019", "2021"),
    ]


def test_job_without_bullets_takes_none_from_next_job():
    resume = parse_experience(
        "Alder\tBoston, MA\nIncoming Summer Associate\tSummer 2027",
        "Birch\tAustin, TX\nAnalyst\t2021 – 2025\n• Built a model",
    )

    assert [(job.title, job.bullets) for job in resume.jobs] == [
        ("Incoming Summer Associate", []),
        ("Analyst", ["Built a model"]),
    ]


def test_titles_under_one_employer_keep_their_own_dates():
    resume = parse_experience(
        "Alder\t2017 – 2023", "Manager (2020 – 2023)\n• Led a team", "Analyst, Sales (2017 – 2020)"
    )

    assert list_headers(resume) == [
        ("Alder", "Manager", "2020", "2023"),
        ("Alder", "Analyst, Sales", "2017", "2020"),
    ]


def test_unlisted_title_is_recognized_by_position_of_other_titles():
    resume = parse_resume_text(JOB + "Process Excellence\t2017 – 2019\n• Cut waste by 9%")

    assert list_headers(resume)[1] == ("Alder", "Process Excellence", "2017", "2019")


def test_description_and_subheading_go_to_other_lines():
    resume = parse_experience(
        "Alder\nOffshore wind developer\nAnalyst\t2019 – 2021",
        "• Built a model\nKey projects\n• Sized a market",
    )

    assert resume.jobs[0].bullets == ["Built a model", "Sized a market"]
    assert resume.other_lines == ["Offshore wind developer", "Key projects"]


def test_sentences_without_markers_are_bullets():
    resume = parse_experience("Alder\nAnalyst\t2019 – 2021\nBuilt a model for the sales team")

    assert resume.jobs[0].bullets == ["Built a model for the sales team"]


def test_leadership_after_education_is_its_own_section():
    resume = parse_resume_text(
        "EDUCATION\nRice University\tHouston, TX\nB.A., History\tMay 2019\n"
        "LEADERSHIP & ACTIVITIES\nChess Club\nPresident\t2017 – 2019\n• Doubled membership\n" + JOB
    )

    assert resume.education == [
        ParsedEducation("Rice University", "B.A., History", "Houston, TX", None, "2019-05")
    ]
    assert [(job.kind, job.employer) for job in resume.jobs] == [
        ("activity", "Chess Club"),
        ("experience", "Alder"),
    ]


def test_degree_paragraph_splits_into_degree_and_detail():
    resume = parse_resume_text(
        "education\t2025-2027\tHARVARD BUSINESS SCHOOL\tBoston, MA\n"
        "Candidate for MBA degree. Elected treasurer of the finance club.\n" + JOB
    )

    [education] = resume.education
    assert education.degree == "Candidate for MBA degree"
    assert education.bullets == ["Elected treasurer of the finance club."]


def test_summary_and_skills_above_experience_are_not_jobs():
    resume = parse_resume_text(
        "SUMMARY\nOperations manager since 2019.\nRELEVANT SKILLS\nAnalytics: Built models\n" + JOB
    )

    assert len(resume.jobs) == 1
    assert resume.additional == ["Analytics: Built models"]
    assert resume.other_lines == ["Operations manager since 2019."]


def test_list_of_skills_is_one_additional_line():
    assert parse_resume_text(JOB + "SKILLS\nSQL\nTableau").additional == ["Skills: SQL, Tableau"]


def test_reads_jobs_without_experience_heading():
    resume = parse_resume_text("Maya Lee\nmaya@example.com\n" + JOB.removeprefix("EXPERIENCE\n"))

    assert resume.contact.full_name == "Maya Lee"
    assert list_headers(resume) == [("Alder", "Analyst", "2019", "2021")]


@pytest.mark.parametrize(
    "heading",
    ["INVESTMENT EXPERIENCE", "Professional Background", "W O R K", "Experience (52 months)"],
)
def test_recognizes_experience_heading(heading):
    education = "Education\nRice University\nB.A., History\t2019\n"

    resume = parse_resume_text(education + JOB.replace("EXPERIENCE", heading))

    assert list_headers(resume) == [("Alder", "Analyst", "2019", "2021")]


def test_deal_list_stays_within_its_job():
    resume = parse_resume_text(
        JOB + "SELECTED DEAL EXPERIENCE\n• Sized a market\nSale of Birch\tMay 2020\n• Ran diligence"
    )

    assert [len(job.bullets) for job in resume.jobs] == [3]


def test_adjacent_one_line_degrees_are_separate_entries():
    resume = parse_resume_text(
        "EDUCATION\nINSEAD – MBA\t2025 – 2027\nRice University – B.A.\t2012 – 2016\n" + JOB
    )

    assert [(item.school, item.degree) for item in resume.education] == [
        ("INSEAD", "MBA"),
        ("Rice University", "B.A."),
    ]
