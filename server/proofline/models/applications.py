from datetime import date
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from proofline.models.base import TABLE_OPTIONS, CreationTime, NameColumn, OwnedModel


class Stage(StrEnum):
    DRAFTED = auto()
    APPROVED = auto()
    APPLIED = auto()
    INTERVIEWING = auto()
    OFFER = auto()
    REJECTED = auto()
    WITHDRAWN = auto()


# In every other stage the documents never change.
EDITABLE_STAGES = (Stage.DRAFTED, Stage.APPROVED)


class Layout(StrEnum):
    IVY_MBA = auto()
    MINIMAL = auto()
    PIVOT = auto()


class Connection(StrEnum):
    ALUMNI = auto()
    FORMER_COLLEAGUE = auto()


class Application(OwnedModel):
    __tablename__ = "applications"

    posting_id: Mapped[str] = mapped_column(
        String(36), ForeignKey("postings.id", ondelete="CASCADE")
    )
    stage: Mapped[Stage] = mapped_column(default=Stage.DRAFTED)
    layout: Mapped[Layout] = mapped_column(default=Layout.IVY_MBA)
    revisions_used: Mapped[int] = mapped_column(default=0)
    applied_at: Mapped[date | None]
    follow_up_date: Mapped[date | None]
    has_followed_up: Mapped[bool] = mapped_column(default=False)
    deadline: Mapped[date | None]
    notes: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]

    # The drafts feature maintains the columns below, so that the tracker is one query.
    # The ids have no foreign key, which would form a cycle with `drafts.application_id`.
    ready_draft_id: Mapped[str | None] = mapped_column(String(36))
    latest_draft_id: Mapped[str] = mapped_column(String(36))
    is_approved: Mapped[bool] = mapped_column(default=False)
    pending_change_count: Mapped[int] = mapped_column(default=0)
    unresolved_line_count: Mapped[int] = mapped_column(default=0)


class ApplicationChild(OwnedModel):
    __abstract__ = True

    application_id: Mapped[str] = mapped_column(
        String(36), ForeignKey("applications.id", ondelete="CASCADE")
    )


class OutreachNote(ApplicationChild):
    __tablename__ = "outreach_notes"
    __table_args__ = (UniqueConstraint("application_id", "connection"), TABLE_OPTIONS)

    connection: Mapped[Connection]
    text: Mapped[str]
    fact_ids: Mapped[list[str]] = mapped_column(default=list)
    findings: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    is_edited: Mapped[bool] = mapped_column(default=False)


class Contact(ApplicationChild):
    __tablename__ = "contacts"

    name: Mapped[NameColumn]
    connection: Mapped[Connection]
    contacted_on: Mapped[date]
    replied: Mapped[bool] = mapped_column(default=False)
