import pytest

from proofline.analysis.postings.company import infer_company
from proofline.analysis.postings.header import find_header_company, find_location, find_title


@pytest.mark.parametrize(
    "text",
    [
        "Pricing Manager\nFernhill",
        "Posted today\nJob title: Pricing Manager",
        "Pricing Manager at Fernhill",
        "We make meals. We are looking for a Pricing Manager to set prices.",
    ],
)
def test_finds_title(text):
    assert find_title(text) == "Pricing Manager"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Locations\nDenver or Boulder", "Denver or Boulder"),
        ("Manager, Pricing\nFernhill · Denver, CO (Hybrid)", "Denver, CO"),
        ("Pricing Manager\nLyon, France", "Lyon, France"),
        ("Pricing Manager\nRemote - Americas", "Remote - Americas"),
    ],
)
def test_finds_location(text, expected):
    assert find_location(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Buyer\nFernhill\nDenver, CO",
        "Fernhill\nBuyer\nDenver, CO",
        "Buyer\nFernhill • Denver, CO • Hybrid",
        "Buyer\nFernhill - Denver, CO",
    ],
)
def test_finds_company_next_to_title(text):
    assert find_header_company(text, title="Buyer") == "Fernhill"


@pytest.mark.parametrize(
    ("text", "identifier", "expected"),
    [
        ("You will join Harbor & Vale in Chicago.", "harborvale", "Harbor & Vale"),
        ("# About Fernhill Foods", "jobs.ff.example", "Fernhill Foods"),
        ("Set prices.", "fernhill-foods-2", "Fernhill Foods"),
        ("Set prices.", "careers.fernhill.co.uk", "Fernhill"),
        ("At Fernhill, we make meals.", "", "Fernhill"),
        ("About the job\nOur office is at Union Square", "", ""),
    ],
)
def test_infers_company(text, identifier, expected):
    assert infer_company(text, identifier=identifier) == expected
