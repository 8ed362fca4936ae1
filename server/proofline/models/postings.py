from typing import Any

from sqlalchemy import ForeignKey, String
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from proofline.models.base import CreationTime, NameColumn, OwnedModel


class Posting(OwnedModel):
    __tablename__ = "postings"

    # The normalized link; None for text pasted without one.
    url: Mapped[str | None]
    title: Mapped[NameColumn]
    company: Mapped[NameColumn]
    location: Mapped[NameColumn] = mapped_column(default="")
    description: Mapped[str] = mapped_column(MEDIUMTEXT, default="")
    # Each item is {"text": str, "is_required": bool}.
    requirements: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    keywords: Mapped[list[str]] = mapped_column(default=list)
    # The user's answer to "Why this company?".
    motivation: Mapped[str] = mapped_column(default="")
    fetched_at: Mapped[CreationTime]


class Question(OwnedModel):
    """A question about one posting. An application reaches it through its `posting_id`."""

    __tablename__ = "questions"

    posting_id: Mapped[str] = mapped_column(
        String(36), ForeignKey("postings.id", ondelete="CASCADE")
    )
    requirement: Mapped[str]
    subject: Mapped[NameColumn]
    answer: Mapped[str | None]
    none: Mapped[bool] = mapped_column(default=False)
