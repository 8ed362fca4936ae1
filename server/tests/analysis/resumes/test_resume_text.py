import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from proofline.analysis.resumes import ParsedContact, parse_resume_text

HEADER = "EXPERIENCE\nAlder\tChicago, IL\nChief of Staff\t2019 – 2021\n"
TEXT = f"José Peña\n{HEADER}• Built a pricing model\n"


@pytest.mark.parametrize(
    "variant",
    [
        TEXT.replace("\n", "\r\n"),
        TEXT.replace("\n", "\r"),
        TEXT.replace("\n", "\u2028"),
        TEXT.replace("\n", " \n\n"),
        TEXT.replace(" ", "\u00a0"),
        TEXT.replace("\t", "     "),
        TEXT.replace("• ", "\uf0b7\t"),
        TEXT.replace("• ", "o\t"),
        TEXT.replace("• ", "•\n"),
        TEXT.replace("pricing", "pri\u00adcing\x00\ud800"),
        "\ufeff" + unicodedata.normalize("NFD", TEXT),
        TEXT + "Page 1 of 2",
    ],
    ids=range(12),
)
def test_variant_gives_same_result_as_clean_text(variant):
    assert parse_resume_text(variant) == parse_resume_text(TEXT)


def test_ligature_keeps_its_letters():
    assert parse_resume_text(HEADER.replace("ff", "\ufb00")).jobs[0].title == "Chief of Staff"


def test_bullet_keeps_symbols_and_emoji():
    bullet = "Cut 71 m² of storage by ½ 👩\u200d🔬"

    assert parse_resume_text(f"{HEADER}• {bullet}").jobs[0].bullets == [bullet]


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        ("Led a cross-\nfunctional team", "Led a cross-functional team"),
        ("Led the integra-\ntion of two banks", "Led the integration of two banks"),
        ("Improved the customer\nexperience", "Improved the customer experience"),
        ("Opened an office in\nAustin, TX", "Opened an office in Austin, TX"),
    ],
)
def test_joins_wrapped_bullet(rows, expected):
    assert parse_resume_text(f"{HEADER}• {rows}").jobs[0].bullets == [expected]


def test_reads_contact_details():
    resume = parse_resume_text(
        "Maya Lee, CFA\nBoston, MA 02163 • Mobile: +33 6 12 34 56 78 • maya@example.com\n"
        f"linkedin.com/in/maya\n{HEADER}"
    )

    assert resume.contact == ParsedContact(
        "Maya Lee", "maya@example.com", "+33 6 12 34 56 78", "Boston, MA", ["linkedin.com/in/maya"]
    )
    assert resume.other_lines == ["CFA", "Boston, MA 02163"]


def test_phone_below_contact_heading_is_not_part_of_heading():
    resume = parse_resume_text(f"Maya Lee\nCONTACT\n+33 6 12 34 56 78\n{HEADER}")

    assert resume.contact.phone == "+33 6 12 34 56 78"


@settings(deadline=None, max_examples=60)
@given(st.text(st.characters(exclude_categories=())))
def test_output_has_no_control_character_or_surrogate(text):
    resume = parse_resume_text(f"{text}\n{HEADER}• Built {text}")

    texts = [resume.contact.full_name or "", *resume.other_lines, *resume.jobs[0].bullets]
    assert {"Cc", "Cs"}.isdisjoint(map(unicodedata.category, "".join(texts)))


def test_joins_date_range_copied_as_two_rows():
    [job] = parse_resume_text("EXPERIENCE\nMay 2019 - June\n2021\nAlder\nAnalyst").jobs

    assert (job.employer, job.start_date, job.end_date) == ("Alder", "2019-05", "2021-06")
