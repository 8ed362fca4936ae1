"""Builds small resume files for the parser's tests."""

from io import BytesIO
from pathlib import Path

from pypdf import PdfWriter
from pypdf.generic import DecodedStreamObject, DictionaryObject, NameObject

DATA_DIRECTORY = Path(__file__).parents[2] / "benchmarks" / "data" / "resumes"
FONT_NAMES = {"regular": "Helvetica", "bold": "Helvetica-Bold", "symbol": "ZapfDingbats"}


def draw_text(x, y, text, font="regular"):
    """Return the operators that show `text` in 10 pt, `y` points below the top of the page."""
    return f"BT /{font} 10 Tf {x} {792 - y} Td <{text.encode('cp1252').hex()}> Tj ET"


def draw_job_header():
    """Return a name, a heading and one job's header, which end 112 points below the top."""
    return [
        draw_text(72, 60, "Maya Castillo", "bold"),
        draw_text(72, 88, "EXPERIENCE", "bold"),
        draw_text(72, 100, "Alder Logistics", "bold"),
        draw_text(480, 100, "Chicago, IL"),
        draw_text(72, 112, "Operations Manager"),
        draw_text(480, 112, "2022 – 2025"),
    ]


def build_pdf_writer(*pages):
    """Each of `pages` is a list of operators."""
    writer = PdfWriter()
    fonts = DictionaryObject()
    for key, name in FONT_NAMES.items():
        entries = {"/Subtype": "/Type1", "/BaseFont": f"/{name}", "/Encoding": "/WinAnsiEncoding"}
        fonts[NameObject(f"/{key}")] = DictionaryObject(
            {NameObject(entry): NameObject(value) for entry, value in entries.items()}
        )
    for operators in pages:
        page = writer.add_blank_page(612, 792)
        page[NameObject("/Resources")] = DictionaryObject({NameObject("/Font"): fonts})
        stream = DecodedStreamObject()
        stream.set_data("\n".join(operators).encode())
        page.replace_contents(stream.flate_encode())
    return writer


def save_pdf(writer):
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def build_pdf(*pages):
    return save_pdf(build_pdf_writer(*pages))


def save_docx(document):
    output = BytesIO()
    document.save(output)
    return output.getvalue()


def list_headers(resume):
    return [(job.employer, job.title, job.start_date, job.end_date) for job in resume.jobs]
