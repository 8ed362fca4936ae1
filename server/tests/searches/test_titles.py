import pytest

from proofline.analysis.roles.titles import Closeness, Level, compare_titles, parse_title


def compare(target, title):
    return compare_titles(parse_title(target), parse_title(title))


@pytest.mark.parametrize(
    ("target", "title"),
    [
        ("PM", "Product Manager"),
        ("Product Manager", "Manager, Product"),
        ("product managers", "Sr. PM, Payments"),
        ("Product Manager", "Product Management Intern"),
        ("Product Manager", "Product Manager, Developer Tools"),
        ("VP Finance", "Vice President of Finance"),
        ("M&A", "Associate, Mergers and Acquisitions"),
        ("FP&A", "Financial Planning & Analysis Manager"),
        ("BizOps", "Business Operations Lead"),
        ("Consulting", "Management Consultant"),
        ("Chief of Staff", "Chief of Staff to the COO"),
        ("Marketing", "Product Marketing Manager"),
        ("Summer Associate 2027", "Summer Associate"),
        ("MBA internship", "M.B.A. Intern, Finance"),
    ],
)
def test_spellings_of_one_title_match(target, title):
    assert compare(target, title) is Closeness.SAME


@pytest.mark.parametrize(
    ("target", "title"),
    [
        ("PM", "Business Development Associate"),
        ("Product Manager", "Production Manager"),
        ("Product Manager", "Project Manager"),
        ("Product Manager", "Team Lead (PM Shift)"),
        ("General Manager", "Manager, General Ledger"),
        ("Business Development", "Learning and Development Business Partner"),
        ("MBA intern", "Finance Intern"),
        ("%", "Product Manager"),
    ],
)
def test_titles_of_another_field_do_not_match(target, title):
    assert compare(target, title) is None


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("MBA Intern, Product", Closeness.SAME_FIELD),
        ("Product Marketing Manager", Closeness.ADJACENT_FIELD),
        ("Product Designer", Closeness.OTHER_OCCUPATION),
        ("Engineering Manager, Product", Closeness.OTHER_OCCUPATION),
    ],
)
def test_titles_that_share_the_field_are_graded(title, expected):
    assert compare("Product Manager", title) is expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("MBA Summer Associate", Level.MBA_INTERNSHIP),
        ("Finance Manager (MBA Graduate)", Level.MBA_ROLE),
        ("Finance Leadership Development Programme", Level.PROGRAM),
        ("Strategy Internship", Level.INTERNSHIP),
        ("International Strategy Manager", Level.STANDARD),
        ("Chief of Staff", Level.STANDARD),
        ("Chief of Staff to the COO", Level.STANDARD),
        ("2027 Summer Analyst", Level.OTHER_STUDENT),
        ("MBA or PhD Intern", Level.MBA_INTERNSHIP),
        ("Sr Product Manager", Level.SENIOR),
        ("PhD Intern, Economics", Level.OTHER_STUDENT),
        ("SVP, Strategy", Level.EXECUTIVE),
        ("Director, MBA Recruiting", Level.EXECUTIVE),
    ],
)
def test_level_is_read_from_the_title(title, expected):
    assert parse_title(title).level is expected


def test_specialty_that_leaves_the_field_is_adjacent():
    assert compare("Consultant", "Beauty Consultant") is Closeness.ADJACENT_FIELD


def test_corporate_is_not_required_of_a_related_title():
    assert compare("Corporate Finance", "MBA Finance Intern") is Closeness.SAME_FIELD
