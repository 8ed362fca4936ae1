from enum import StrEnum, auto

from sqlalchemy import String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from proofline.models.base import TABLE_OPTIONS, CreationTime, NameColumn, OwnedModel


class CreditKind(StrEnum):
    SIGNUP = auto()
    PURCHASE = auto()
    DRAFT = auto()
    REFUND = auto()
    SEARCH = auto()


class CreditTx(OwnedModel):
    __tablename__ = "credit_transactions"
    __table_args__ = (UniqueConstraint("user_id", "kind", "ref"), TABLE_OPTIONS)

    delta: Mapped[int]
    kind: Mapped[CreditKind]
    ref: Mapped[str] = mapped_column(String(64))
    # Shown in the history: the company of a draft, or why a credit was returned.
    detail: Mapped[NameColumn] = mapped_column(default="")
    at: Mapped[CreationTime]
