import pytest
from docx import Document
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls

from proofline.analysis.resumes import parse_resume_file
from tests.support.resume_files import list_headers, save_docx

RUN = "<w:r><w:t>Built a model</w:t></w:r>"
OTHER_RUN = "<w:r><w:t>Ran a pilot</w:t></w:r>"
TEXT_BOX = f"<w:txbxContent><w:p>{RUN}</w:p></w:txbxContent>"
COMPATIBILITY_NAMESPACE = "http://schemas.openxmlformats.org/markup-compatibility/2006"


@pytest.fixture
def document():
    document = Document()
    document.add_heading("Experience")
    document.add_paragraph("Alder\tChicago, IL")
    document.add_paragraph("Analyst\t2019 – 2021")
    return document


@pytest.mark.parametrize(
    "content",
    [
        f"<w:sdt><w:sdtContent>{RUN}</w:sdtContent></w:sdt>",
        f"<w:hyperlink>{RUN}</w:hyperlink>",
        f"<w:ins>{RUN}</w:ins><w:del>{OTHER_RUN}</w:del>",
        f"{RUN}<w:r><w:rPr><w:vanish/></w:rPr><w:t>Instructions</w:t></w:r>",
        f"<w:r><mc:AlternateContent xmlns:mc='{COMPATIBILITY_NAMESPACE}'>"
        f"<mc:Choice>{TEXT_BOX}</mc:Choice><mc:Fallback>{TEXT_BOX}</mc:Fallback>"
        "</mc:AlternateContent></w:r>",
    ],
    ids=["content control", "link", "tracked changes", "hidden text", "text box"],
)
def test_reads_visible_text_once(document, content):
    document.element.body.sectPr.addprevious(parse_xml(f"<w:p {nsdecls('w')}>{content}</w:p>"))

    assert parse_resume_file(save_docx(document)).jobs[0].bullets == ["Built a model"]


def test_list_style_marks_bullet(document):
    document.add_paragraph("Top Seller", style="List Bullet")

    assert parse_resume_file(save_docx(document)).jobs[0].bullets == ["Top Seller"]


def test_reads_contact_from_header_and_footer(document):
    document.sections[0].header.add_paragraph("Maya Lee")
    document.sections[0].footer.add_paragraph("maya@example.com")

    contact = parse_resume_file(save_docx(document)).contact

    assert (contact.full_name, contact.email) == ("Maya Lee", "maya@example.com")


def test_reads_table_row_across_its_cells(document):
    left_cell, right_cell = document.add_table(rows=1, cols=2).rows[0].cells
    left_cell.text, right_cell.text = "Birch\nIntern", "Austin, TX\nSummer 2018"

    resume = parse_resume_file(save_docx(document))

    assert list_headers(resume)[1] == ("Birch", "Intern", "2018", "2018")


def test_unknown_heading_in_format_of_employers_opens_a_section():
    document = Document()
    for heading, name in [("EXPERIENCE", "ALDER"), ("AFTER HOURS", "BIRCH")]:
        document.add_paragraph().add_run(heading).bold = True
        document.add_paragraph().add_run(f"{name}\tAustin, TX").bold = True
        document.add_paragraph("Treasurer\t2019 – 2021")
        document.add_paragraph("Kept the books", "List Bullet")

    resume = parse_resume_file(save_docx(document))

    assert [(job.kind, job.employer) for job in resume.jobs][1] == ("activity", "BIRCH")
    assert resume.other_lines == ["AFTER HOURS"]
