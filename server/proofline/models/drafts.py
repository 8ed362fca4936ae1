from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from proofline.models.applications import ApplicationChild
from proofline.models.base import TABLE_OPTIONS, CreationTime, OwnedModel


class DraftStatus(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    READY = auto()
    FAILED = auto()
    CANCELLED = auto()


ACTIVE_STATUSES = (DraftStatus.QUEUED, DraftStatus.RUNNING)


class DraftStep(StrEnum):
    MATCHING = auto()
    WRITING = auto()
    CHECKING = auto()


class Section(StrEnum):
    SUMMARY = auto()
    SKILLS = auto()
    EDUCATION = auto()
    EXPERIENCE = auto()
    LEADERSHIP = auto()
    ADDITIONAL = auto()
    LETTER = auto()


PIVOT_SECTIONS = (Section.SUMMARY, Section.SKILLS)


class ChangeType(StrEnum):
    UNCHANGED = auto()
    REWORDED = auto()
    ADDED = auto()
    REMOVED = auto()


class Decision(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    EDITED = auto()


class Draft(ApplicationChild):
    __tablename__ = "drafts"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "status", "deadline_at"),
        TABLE_OPTIONS,
    )

    # 1 for a charged draft, 2 for its free revision.
    version: Mapped[int]
    status: Mapped[DraftStatus] = mapped_column(default=DraftStatus.QUEUED)
    step: Mapped[DraftStep] = mapped_column(default=DraftStep.MATCHING)
    idempotency_key: Mapped[str] = mapped_column(String(64))
    instruction: Mapped[str | None]
    letter_date: Mapped[date]
    snapshot: Mapped[dict[str, Any] | None]
    # True if a fact or the posting changed while the draft was running.
    needs_recheck: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    starts_at: Mapped[datetime]
    deadline_at: Mapped[datetime]

    @property
    def is_revision(self) -> bool:
        return self.version > 1


class DraftLine(OwnedModel):
    __tablename__ = "draft_lines"

    draft_id: Mapped[str] = mapped_column(String(36), ForeignKey("drafts.id", ondelete="CASCADE"))
    section: Mapped[Section]
    # The job or education entry of the snapshot that the line prints under.
    entry_id: Mapped[str | None] = mapped_column(String(36))
    sort_index: Mapped[int]
    paragraph_index: Mapped[int] = mapped_column(default=0)
    change_type: Mapped[ChangeType]
    # The resume bullet that the line keeps, rewords or removes; None for an added line.
    original_fact_id: Mapped[str | None] = mapped_column(String(36))
    original_text: Mapped[str | None]
    new_text: Mapped[str]
    reason: Mapped[str] = mapped_column(default="")
    fact_ids: Mapped[list[str]]
    findings: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    decision: Mapped[Decision] = mapped_column(default=Decision.PENDING)
    edited_text: Mapped[str | None]
    edit_findings: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    # True once the user has accepted the current findings in a confirmation prompt.
    is_confirmed: Mapped[bool] = mapped_column(default=False)
