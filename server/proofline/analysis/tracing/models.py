from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum


class LineKind(StrEnum):
    resume_bullet = "resume_bullet"
    resume_summary = "resume_summary"
    cover_letter = "cover_letter"
    outreach_note = "outreach_note"

    @property
    def is_resume(self) -> bool:
        return self in (LineKind.resume_bullet, LineKind.resume_summary)


@dataclass(frozen=True)
class CitedFact:
    """A confirmed fact and its job or education heading. Dates are YYYY or YYYY-MM."""

    text: str
    employer: str | None = None
    title: str | None = None
    start_date: str | None = None
    end_date: str | None = None


@dataclass(frozen=True)
class PostingContext:
    """What a line may say about the role. It is never evidence about the candidate."""

    company: str
    title: str
    keywords: Sequence[str]
    text: str = ""


@dataclass(frozen=True)
class Finding:
    """The unsupported span line[start:end], with a message for the user.

    is_definite is True when the facts contradict or plainly lack the span, and False when a
    faithful paraphrase could also explain it.
    """

    kind: str
    start: int
    end: int
    message: str
    is_definite: bool
