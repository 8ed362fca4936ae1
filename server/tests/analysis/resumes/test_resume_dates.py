import pytest

from proofline.analysis.resumes.dates import find_date_ranges


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2019-2021", ("2019", "2021")),
        ("2009–10", ("2009", "2010")),
        ("Summer 2025", ("2025", "2025")),
        ("Summers 2018 & 2019", ("2018", "2019")),
        ("Jun – Aug 2026", ("2026-06", "2026-08")),
        ("Nov – Feb 2026", ("2025-11", "2026-02")),
        ("Sept. ’21 - June ’25", ("2021-09", "2025-06")),
        ("Jul'21 – Mar'24", ("2021-07", "2024-03")),
        ("Jun-19 – Aug-21", ("2019-06", "2021-08")),
        ("08/2025 to 05/2027", ("2025-08", "2027-05")),
        ("6/19 - 8/21", ("2019-06", "2021-08")),
        ("2019-06 – 2021-08", ("2019-06", "2021-08")),
        ("March 3, 2020 – Present", ("2020-03", None)),
        ("Since May 2024", ("2024-05", None)),
        ("May 2021 - July 2024 (3 years 3 months)", ("2021-05", "2024-07")),
        ("Expected May 2027", ("2027-05", "2027-05")),
    ],
)
def test_reads_date_range(text, expected):
    [dates] = find_date_ranges(text)

    assert (dates.start, dates.end) == expected
    assert (dates.start_index, dates.end_index) == (0, len(text))


def test_omits_ambiguous_month():
    assert find_date_ranges("03/04/2020")[0].start == "2020"


@pytest.mark.parametrize("text", ["$2000", "2000+ users", "FY2021", "Suite 20190"])
def test_ignores_other_numbers(text):
    assert find_date_ranges(text) == []
