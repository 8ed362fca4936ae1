from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, SmallInteger, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from proofline.models.base import TABLE_OPTIONS, Base, CreationTime, NameColumn, OwnedModel


class IndexedBoard(Base):
    __tablename__ = "indexed_boards"
    __table_args__ = (UniqueConstraint("provider", "external_id"), TABLE_OPTIONS)

    id: Mapped[int] = mapped_column(primary_key=True)
    provider: Mapped[str] = mapped_column(String(32))
    external_id: Mapped[NameColumn]
    company: Mapped[NameColumn]
    attempted_at: Mapped[datetime | None]
    # The last successful read. None while the board has no listing in the index.
    read_at: Mapped[datetime | None]


class IndexedPosting(Base):
    __tablename__ = "indexed_postings"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    board_id: Mapped[int] = mapped_column(ForeignKey("indexed_boards.id", ondelete="CASCADE"))
    # Lets a refresh skip the postings that did not change.
    content_hash: Mapped[str] = mapped_column(String(32))
    title: Mapped[NameColumn]
    url: Mapped[str]
    locations: Mapped[list[str]]
    skills: Mapped[list[str]]


class IndexedTerm(Base):
    """An inverted index of title terms. FULLTEXT cannot find terms as short as "VP".

    The primary key stores each term's postings best first, and the other columns repeat what a
    search filters on, so a lookup is one range scan that stops at its limit.
    """

    __tablename__ = "indexed_terms"

    term: Mapped[str] = mapped_column(String(40), primary_key=True)
    priority: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    posting_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("indexed_postings.id", ondelete="CASCADE"), primary_key=True
    )
    # Both are lists with a space before and after each item.
    title_terms: Mapped[str]
    location_keys: Mapped[str]


class SearchRun(OwnedModel):
    """A search that found something. An empty one costs nothing and is not stored."""

    __tablename__ = "search_runs"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"), TABLE_OPTIONS)

    idempotency_key: Mapped[str] = mapped_column(String(64))
    titles: Mapped[list[str]]
    cities: Mapped[list[str]]
    # Each item has the fields of `searches.schemas.Role`.
    results: Mapped[list[dict[str, Any]]]
    used_credit: Mapped[bool]
    employer_count: Mapped[int]
    boards_read_at: Mapped[datetime]
    created_at: Mapped[CreationTime]
