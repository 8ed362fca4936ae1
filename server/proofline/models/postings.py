from typing import Any

from sqlalchemy import ForeignKey, String
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from proofline.models.base import CreationTime, NameColumn, OwnedModel


class Posting(OwnedModel):
    __tablename__ = "postings"

    # The link as the user gave it; None for text pasted without one.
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
    """An answered question. An application reaches it through its `posting_id`.

    Open questions are derived from the posting and the current facts, so they are not stored.
    """

    __tablename__ = "questions"

    posting_id: Mapped[str] = mapped_column(
        String(36), ForeignKey("postings.id", ondelete="CASCADE")
    )
    requirement: Mapped[str]
    # The alternatives that were asked about, such as ["SQL", "Python"].
    terms: Mapped[list[str]] = mapped_column(default=list)
    # The answer; None for "I don't have this". Deleting the fact reopens the question.
    fact_id: Mapped[str | None] = mapped_column(
        String(36), ForeignKey("facts.id", ondelete="CASCADE")
    )
    answered_at: Mapped[CreationTime]
