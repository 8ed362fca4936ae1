import pytest

from proofline.analysis.postings.coverage import Evidence, check_coverage
from proofline.analysis.postings.subjects import find_subjects


@pytest.mark.parametrize(
    ("requirement", "expected"),
    [
        ("Proficiency in SQL and Tableau", [("SQL",), ("Tableau",)]),
        ("Proficiency in SQL, Python or R", [("SQL", "Python", "R")]),
        ("Proficient in Excel/Google Sheets and SQL", [("Excel", "Google Sheets"), ("SQL",)]),
        ("Write SQL and use Amplitude or Mixpanel", [("SQL",), ("Amplitude", "Mixpanel")]),
        ("Jira, Looker/Tableau and SQL", [("Jira",), ("Looker", "Tableau"), ("SQL",)]),
        ("Microsoft Office (Word, Excel, PowerPoint)", [("Excel",), ("PowerPoint",)]),
        ("Experience with end to end claims handling", [("end to end claims handling",)]),
        ("Enrolled in an MBA or Master's program in Supply Chain", [("MBA",)]),
        ("Project or program management", [("Project management", "Program management")]),
        ("Fluent French speaker", [("French",)]),
        ("Led cross-functional teams (Sales, Supply Chain)", [("Cross-functional leadership",)]),
        ("Design tools such as Figma and Zeplin", [("Figma", "Zeplin")]),
        ("Experience with cold chain compliance is a plus", [("cold chain compliance",)]),
        ("Experience running retail pilots", [("Retail",)]),
        ("Experience delivering end-to-end audits", [("delivering end-to-end audits",)]),
        ("Experience with cloud vendors such as AWS or Azure", [("AWS", "Azure")]),
        ("Knowledge of SQL, lineage and metadata catalogs", [("SQL",), ("metadata catalogs",)]),
        ("Experience opening new restaurants", [("opening new restaurants",)]),
        ("Degree in Statistics or Accounting and 2 years of experience with SQL", [("SQL",)]),
        (
            "Lead cross-functional teams across design and data science",
            [("Cross-functional leadership",)],
        ),
    ],
)
def test_finds_subjects(requirement, expected):
    assert list(find_subjects(requirement)) == expected


@pytest.mark.parametrize(
    "requirement",
    [
        "Excellent communication skills",
        "Experience in a fast-paced environment",
        "Passion for fintech",
        "5+ years of work experience",
        "Great product sense",
        "Exposure to senior management",
        "Experience preparing materials for executives",
        "Contacts among French retailers",
        "No prior consulting experience is required",
        "Series 79 must be obtained within 90 days of hire",
        "MBA students must be authorized to work without visa sponsorship",
        "Willingness to travel to healthcare clients",
    ],
)
def test_traits_and_private_topics_have_no_subject(requirement):
    assert find_subjects(requirement) == ()


@pytest.mark.parametrize(
    ("requirement", "fact", "expected"),
    [
        ("SQL or Python", "Automated reports in Python", "covered"),
        ("SQL and Python", "Automated reports in Python", "gap"),
        ("Experience with SQL", "Used Excel but never SQL", "gap"),
        ("Experience with SQL", "Had no analyst, but wrote the SQL myself", "covered"),
        ("Experience opening new restaurants", "Opened 4 restaurants in Ohio", "covered"),
        ("Financial modeling", "Built an LBO model for a carve-out", "covered"),
        ("People management", "Led 26 engineers in three countries", "covered"),
        ("Fluent in French", "Languages: French (basic), Spanish (native)", "not_checked"),
        ("Fluent in Spanish", "Languages: French (basic), Spanish (native)", "covered"),
        ("Data visualization", "Skills: Tableau", "covered"),
        ("Tableau", "Led data visualization training", "gap"),
        ("Experience in sales or account management", "Forecast peak sales of a drug", "gap"),
        ("5+ years of SQL", "Wrote SQL", "not_checked"),
        ("5+ years of SQL", "Wrote Python", "gap"),
        ("A bias for action", "Wrote SQL", "not_checked"),
    ],
)
def test_checks_coverage(requirement, fact, expected):
    assert check_coverage(requirement, Evidence([fact])) == expected


def test_job_title_shows_a_line_of_work():
    evidence = Evidence([], titles=["Sales Manager"])

    assert check_coverage("Experience in sales or account management", evidence) == "covered"


@pytest.mark.parametrize(
    ("requirement", "employer", "expected"),
    [("Consulting experience", "Merrow Consulting", "covered"), ("Knows SAP", "SAP", "gap")],
)
def test_employer_name_shows_only_its_industry(requirement, employer, expected):
    assert check_coverage(requirement, Evidence([], employers=[employer])) == expected
