import pytest

from proofline.analysis.resumes.models import ParsedContact, ParsedJob, ParsedResume
from proofline.facts.letter_case import restore_name_case, restore_resume_case


def restore_employers(*employers):
    jobs = [ParsedJob(kind="experience", employer=name, title="Analyst") for name in employers]
    return [job.employer for job in restore_resume_case(ParsedResume(jobs=jobs)).jobs]


@pytest.mark.parametrize(
    "expected",
    [
        "The Wharton School, University of Pennsylvania",
        "McKinsey & Company",
        "MIT Sloan School of Management",
        "New York University",
        "JPMorgan Chase & Co.",
        "J.P. Morgan",
        "AT&T Inc.",
        "3M",
        "KPMG LLP",
        "L'Oréal USA",
        "Macy's",
        "Coca-Cola",
        "Bloomington, IN",
    ],
)
def test_capitals_become_the_usual_spelling(expected):
    assert restore_name_case(expected.upper()) == expected


@pytest.mark.parametrize("expected", ["Li Wu", "Sean O'Brien, CFA", "Ana J. McCoy-Ruiz"])
def test_short_words_in_a_full_name_are_not_acronyms(expected):
    resume = ParsedResume(contact=ParsedContact(full_name=expected.upper()))

    assert restore_resume_case(resume).contact.full_name == expected


def test_employers_that_the_resume_sets_in_capitals_are_restored():
    assert restore_employers("DELOITTE", "ALDER LOGISTICS") == ["Deloitte", "Alder Logistics"]


def test_an_employer_in_capitals_among_others_keeps_its_spelling():
    assert restore_employers("ASICS", "Alder Logistics") == ["ASICS", "Alder Logistics"]
