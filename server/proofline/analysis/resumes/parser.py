import re
from io import BytesIO

from docx import Document
from pypdf import PdfReader

from proofline.analysis.resumes.errors import ResumeParseError
from proofline.analysis.resumes.models import ParsedJob, ParsedResume


def parse_resume_file(content: bytes) -> ParsedResume:
    if not content:
        raise ResumeParseError("empty_file")
    if content.startswith(b"%PDF"):
        pages = PdfReader(BytesIO(content)).pages
        return parse_resume_text("\n".join(page.extract_text() for page in pages))
    if content.startswith(b"PK"):
        return parse_resume_text("\n".join(p.text for p in Document(BytesIO(content)).paragraphs))
    raise ResumeParseError("unsupported_format")


def parse_resume_text(text: str) -> ParsedResume:
    resume = ParsedResume()
    previous_line = ""
    for line in filter(None, map(str.strip, text.splitlines())):
        if match := re.fullmatch(r"(.+?)\s+(\d{4}) ?[-–] ?(?:(\d{4})|Present)", line):
            resume.jobs.append(
                ParsedJob("experience", previous_line, match[1], None, match[2], match[3])
            )
        elif line[0] in "•-" and resume.jobs:
            resume.jobs[-1].bullets.append(line[1:].strip())
        else:
            resume.other_lines.append(line)
        previous_line = line
    if not resume.jobs:
        raise ResumeParseError("no_jobs_found")
    return resume
