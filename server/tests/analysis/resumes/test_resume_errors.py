from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from proofline.analysis.resumes import ResumeParseError, parse_resume_file, parse_resume_text
from proofline.analysis.resumes.readers.docx_reader import MAX_UNZIPPED_BYTES
from tests.support.resume_files import DATA_DIRECTORY, build_pdf, draw_job_header


def get_error_code(content):
    with pytest.raises(ResumeParseError) as error:
        parse_resume_file(content)
    return error.value.code


def build_zip(name, content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(name, content)
    return output.getvalue()


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("scanned.pdf", "no_text_layer"),
        ("password-protected.pdf", "password_protected"),
        ("legacy.doc", "legacy_word_format"),
        ("empty.pdf", "empty_file"),
        ("cover-letter.docx", "no_jobs_found"),
    ],
)
def test_rejects_invalid_file(name, expected):
    assert get_error_code((DATA_DIRECTORY / "invalid" / name).read_bytes()) == expected


@pytest.mark.parametrize("name", ["chen-one-line-header.pdf", "obrien-typed-dashes.docx"])
def test_rejects_truncated_file(name):
    assert get_error_code((DATA_DIRECTORY / name).read_bytes()[:2000]) == "damaged_file"


def test_rejects_image():
    assert get_error_code(b"\x89PNG\r\n\x1a\n") == "unsupported_format"


def test_rejects_spreadsheet():
    assert get_error_code(build_zip("xl/workbook.xml", "<workbook/>")) == "unsupported_format"


def test_rejects_docx_past_unzipped_limit():
    content = build_zip("word/document.xml", bytes(MAX_UNZIPPED_BYTES + 1))

    assert get_error_code(content) == "unzipped_too_large"


def test_accepts_ten_pages_and_rejects_eleven():
    assert len(parse_resume_file(build_pdf(draw_job_header(), *[[]] * 9)).jobs) == 1
    assert get_error_code(build_pdf(draw_job_header(), *[[]] * 10)) == "too_many_pages"


def test_rejects_blank_text():
    with pytest.raises(ResumeParseError, match="empty_file"):
        parse_resume_text(" \n\t")
