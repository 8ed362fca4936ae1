from base64 import b64decode
from io import BytesIO

import docx
import pytest
from docx.enum.text import WD_TAB_ALIGNMENT

from proofline.analysis.resumes import parse_resume_file
from proofline.models.applications import Layout
from tests.support.drafts import (
    DASHBOARD_FACT,
    DILIGENCE_FACT,
    ROUTES_FACT,
    SKILLS_FACT,
    TRAINING_FACT,
    approve_draft,
    decide_line,
    find_line,
    generate_draft,
)


def post_export(client, draft, kind="resume", **fields):
    return client.post(f"/drafts/{draft['id']}/word-export", json={"kind": kind, **fields})


def export_content(client, draft, **fields):
    approve_draft(client, draft)
    return b64decode(post_export(client, draft, **fields).json()["base64"])


def export_document(client, draft, **fields):
    return docx.Document(BytesIO(export_content(client, draft, **fields)))


def list_texts(document, style_name):
    return [item.text for item in document.paragraphs if item.style.name == style_name]


def test_export_needs_approval(client, draft):
    response = post_export(client, draft)

    assert (response.status_code, response.json()["code"]) == (409, "draft_not_approved")


def test_another_user_cannot_export(client, other_client, draft):
    approve_draft(client, draft)

    assert post_export(other_client, draft).status_code == 404


@pytest.mark.parametrize(("kind", "suffix"), [("resume", "Resume"), ("letter", "Cover_Letter")])
def test_file_name_is_valid_for_company_with_slash(client, fact_base, kind, suffix):
    draft = generate_draft(client, company="A/B Labs")
    approve_draft(client, draft)

    file_name = post_export(client, draft, kind).json()["fileName"]

    assert file_name == f"Castillo_Maya_A-B-Labs_{suffix}.docx"


def test_bullets_are_a_word_list(client, draft):
    document = export_document(client, draft)

    assert list_texts(document, "List Bullet")[-1] == SKILLS_FACT
    assert document.styles["List Bullet"].element.pPr.numPr is not None


def test_sections_are_word_headings(client, draft):
    headings = list_texts(export_document(client, draft), "Heading 1")

    assert headings == ["Education", "Experience", "Additional"]


def test_dates_align_to_right_margin(client, draft):
    document = export_document(client, draft, pageStyle={"marginPoints": 36})

    (tab_stop,) = document.styles["Entry Detail"].paragraph_format.tab_stops
    assert "Analyst\t2019 – 2022" in list_texts(document, "Entry Detail")
    assert (tab_stop.alignment, tab_stop.position.pt) == (WD_TAB_ALIGNMENT.RIGHT, 540)


def test_rejected_line_prints_original(client, flagged_draft):
    decide_line(client, flagged_draft, find_line(flagged_draft, ROUTES_FACT), "rejected")

    assert list_texts(export_document(client, flagged_draft), "List Bullet")[0] == ROUTES_FACT


def test_section_without_printed_lines_is_omitted(client, draft):
    decide_line(client, draft, find_line(draft, SKILLS_FACT), "edited", editedText="")

    assert "Additional" not in list_texts(export_document(client, draft), "Heading 1")


@pytest.mark.parametrize(
    ("edited_text", "expected_text"),
    [('Led <w:p> & "R&D" in Łódź', 'Led <w:p> & "R&D" in Łódź'), ("Led\x0bR&D", "Led R&D")],
)
def test_edited_text_stays_text(client, draft, edited_text, expected_text):
    line = find_line(draft, ROUTES_FACT)
    decide_line(client, draft, line, "edited", editedText=edited_text, isConfirmed=True)

    assert expected_text in list_texts(export_document(client, draft), "List Bullet")


def test_letter_has_every_sentence_between_salutation_and_signature(client, draft):
    texts = list_texts(export_document(client, draft, kind="letter"), "Body Text")

    sentences = [line["finalText"] for line in draft["coverLetterLines"]]
    assert " ".join(texts[2:]) == " ".join(
        ["Dear Northwind Recruiting Team:", *sentences, "Sincerely,", "Maya Castillo"]
    )


@pytest.mark.parametrize("layout", Layout)
def test_parser_reads_every_job_back(client, draft, layout):
    client.put(f"/drafts/{draft['id']}/layout", json={"layout": layout})

    jobs = parse_resume_file(export_content(client, draft)).jobs

    original_texts = {line["finalText"]: line["originalText"] for line in draft["resumeLines"]}
    assert [
        (job.employer.title(), job.title, [original_texts[text] for text in job.bullets])
        for job in jobs
    ] == [
        ("Alder Logistics", "Operations Manager", [ROUTES_FACT, DASHBOARD_FACT]),
        ("Corwin Partners", "Analyst", [DILIGENCE_FACT]),
        ("Bluestem Foods", "Planner", [TRAINING_FACT]),
    ]
