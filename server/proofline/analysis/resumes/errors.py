from typing import Literal

ResumeErrorCode = Literal[
    "empty_file",
    "unsupported_format",
    "legacy_word_format",
    "password_protected",
    "no_text_layer",
    "damaged_file",
    "too_many_pages",
    "unzipped_too_large",
    "parse_timeout",
    "no_jobs_found",
]


class ResumeParseError(Exception):
    """A resume cannot be parsed. The message is `code` alone, so it never holds resume text."""

    def __init__(self, code: ResumeErrorCode) -> None:
        super().__init__(code)
        self.code: ResumeErrorCode = code
