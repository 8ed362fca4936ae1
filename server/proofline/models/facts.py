from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from proofline.core.clock import get_current_time
from proofline.models.base import TABLE_OPTIONS, NameColumn, OwnedModel


class JobKind(StrEnum):
    EXPERIENCE = auto()
    ACTIVITY = auto()


class FactSource(StrEnum):
    RESUME = auto()
    ANSWER = auto()
    MANUAL = auto()


class Profile(OwnedModel):
    __tablename__ = "profiles"
    __table_args__ = (UniqueConstraint("user_id"), TABLE_OPTIONS)

    full_name: Mapped[NameColumn] = mapped_column(default="")
    email: Mapped[NameColumn] = mapped_column(default="")
    phone: Mapped[NameColumn] = mapped_column(default="")
    city: Mapped[NameColumn] = mapped_column(default="")
    links: Mapped[list[str]] = mapped_column(default=list)
    confirmed: Mapped[bool] = mapped_column(default=False)


class ResumeEntry(OwnedModel):
    """Dates are `YYYY` or `YYYY-MM`. A start date without an end date means current."""

    __abstract__ = True

    location: Mapped[NameColumn] = mapped_column(default="")
    start_date: Mapped[str | None] = mapped_column(String(7))
    end_date: Mapped[str | None] = mapped_column(String(7))
    sort_index: Mapped[int] = mapped_column(default=0)
    confirmed: Mapped[bool] = mapped_column(default=False)


class Job(ResumeEntry):
    __tablename__ = "jobs"

    kind: Mapped[JobKind] = mapped_column(default=JobKind.EXPERIENCE)
    employer: Mapped[NameColumn]
    title: Mapped[NameColumn]


class Education(ResumeEntry):
    __tablename__ = "education"

    school: Mapped[NameColumn]
    degree: Mapped[NameColumn]


class Fact(OwnedModel):
    """A fact with neither `job_id` nor `education_id` belongs to the Additional section."""

    __tablename__ = "facts"

    job_id: Mapped[str | None] = mapped_column(
        String(36), ForeignKey("jobs.id", ondelete="CASCADE")
    )
    education_id: Mapped[str | None] = mapped_column(
        String(36), ForeignKey("education.id", ondelete="CASCADE")
    )
    text: Mapped[str]
    # The resume's wording, so that a second upload does not propose it again after an edit.
    parsed_text: Mapped[str | None]
    source: Mapped[FactSource]
    confirmed: Mapped[bool] = mapped_column(default=False)
    # False for evidence that is not a bullet, such as an answer: it prints only when a draft
    # adds a line that cites it.
    is_on_resume: Mapped[bool] = mapped_column(default=True)
    # True for parsed text in "Other lines", until the user keeps or drops it.
    is_unassigned: Mapped[bool] = mapped_column(default=False)
    sort_index: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
