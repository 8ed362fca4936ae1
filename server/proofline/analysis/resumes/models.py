"""The parser's output. A date is 'YYYY' or 'YYYY-MM'; a value that the resume lacks is None."""

from dataclasses import dataclass, field
from typing import Literal

JobKind = Literal["experience", "activity"]


@dataclass
class ParsedContact:
    full_name: str | None = None
    email: str | None = None
    phone: str | None = None
    city: str | None = None
    links: list[str] = field(default_factory=list)


@dataclass
class ParsedJob:
    """One title at one employer. A current job has a `start_date` and no `end_date`.

    `employer` or `title` is '' if the resume does not state it.
    """

    kind: JobKind
    employer: str
    title: str
    location: str | None = None
    start_date: str | None = None
    end_date: str | None = None
    bullets: list[str] = field(default_factory=list)


@dataclass
class ParsedEducation:
    """One degree. A lone graduation date is the `end_date`.

    `school` or `degree` is '' if the resume does not state it.
    """

    school: str
    degree: str
    location: str | None = None
    start_date: str | None = None
    end_date: str | None = None
    bullets: list[str] = field(default_factory=list)


@dataclass
class ParsedResume:
    contact: ParsedContact = field(default_factory=ParsedContact)
    jobs: list[ParsedJob] = field(default_factory=list)
    education: list[ParsedEducation] = field(default_factory=list)
    additional: list[str] = field(default_factory=list)
    other_lines: list[str] = field(default_factory=list)
