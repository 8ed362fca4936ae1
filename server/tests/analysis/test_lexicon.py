import pytest

from proofline.analysis.lexicon import SkillMatch, find_covered_keywords, find_skills


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("excellent go-to-market and R&D plans", ["Go-to-market"]),
        ("C++, A/B testing and P&L", ["C++", "A/B testing", "P&L"]),
        ("SQL/Python, R or Go", ["SQL", "Python", "R", "Go"]),
        ("Ran A/B tests and built financial models", ["A/B testing", "Financial modeling"]),
        ("mergers & acquisitions", ["M&A"]),
        ("Excel at teamwork with excellent people", []),
        ("built it in excel", ["Excel"]),
        ("Raised prices in digital markets", []),
        ("logistic regression", ["Regression analysis"]),
        ("market, research", []),
    ],
)
def test_finds_whole_terms(text, expected):
    assert [match.term for match in find_skills(text)] == expected


def test_match_has_span_and_kind():
    assert find_skills("Used PowerBI daily") == [SkillMatch("Power BI", 5, 12, "tool")]


def test_keyword_is_covered_by_alias():
    assert find_covered_keywords("Ran split tests", ["A/B testing", "SQL"]) == ["A/B testing"]


def test_keyword_inside_longer_term_is_covered():
    assert find_covered_keywords("Lean Six Sigma Green Belt", ["Six Sigma"]) == ["Six Sigma"]


def test_keyword_outside_lexicon_matches_whole_inflected_words():
    assert find_covered_keywords("Opened cold chains", ["Cold chain", "Old"]) == ["Cold chain"]
