"""Resume parsing in three stages: a reader per format yields lines, then sections, then entries."""

from proofline.analysis.resumes.errors import ResumeErrorCode, ResumeParseError
from proofline.analysis.resumes.models import (
    ParsedContact,
    ParsedEducation,
    ParsedJob,
    ParsedResume,
)
from proofline.analysis.resumes.parser import parse_resume_file, parse_resume_text

__all__ = [
    "ParsedContact",
    "ParsedEducation",
    "ParsedJob",
    "ParsedResume",
    "ResumeErrorCode",
    "ResumeParseError",
    "parse_resume_file",
    "parse_resume_text",
]
