from proofline.analysis.resumes.assembly import assemble_resume
from proofline.analysis.resumes.errors import ResumeParseError
from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.models import ParsedResume
from proofline.analysis.resumes.readers.docx_reader import read_docx_lines
from proofline.analysis.resumes.readers.pdf_reader import read_pdf_lines
from proofline.analysis.resumes.readers.text_reader import read_text_lines
from proofline.analysis.resumes.sections import split_sections

PDF_SIGNATURE = b"%PDF-"
# The PDF specification lets other bytes precede the signature.
PDF_SIGNATURE_WINDOW = 1024
ZIP_SIGNATURE = b"PK\x03\x04"
# Both a .doc file and an encrypted .docx file are OLE compound files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")


def parse_resume_file(content: bytes) -> ParsedResume:
    """Parse a PDF or DOCX file, whatever its name. Raise ResumeParseError if it cannot be read."""
    if not content:
        raise ResumeParseError("empty_file")
    if content.startswith(ZIP_SIGNATURE):
        return _parse_lines(read_docx_lines(content))
    if content.startswith(OLE_SIGNATURE):
        is_encrypted = ENCRYPTED_STREAM_NAME in content
        raise ResumeParseError("password_protected" if is_encrypted else "legacy_word_format")
    if PDF_SIGNATURE in content[:PDF_SIGNATURE_WINDOW]:
        return _parse_lines(read_pdf_lines(content))
    raise ResumeParseError("unsupported_format")


def parse_resume_text(text: str) -> ParsedResume:
    """Parse pasted text. Raise ResumeParseError if it is blank or holds no job."""
    return _parse_lines(read_text_lines(text))


def _parse_lines(lines: list[Line]) -> ParsedResume:
    if not lines:
        raise ResumeParseError("empty_file")
    resume = assemble_resume(split_sections(lines))
    if not resume.jobs:
        raise ResumeParseError("no_jobs_found")
    return resume
