from enum import StrEnum, auto

from sqlalchemy import String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from proofline.integrations.app_stores.models import StoreName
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


class Purchase(OwnedModel):
    """A store transaction that was granted. Its id is the `ref` of the ledger row."""

    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("store", "transaction_hash"), TABLE_OPTIONS)

    store: Mapped[StoreName] = mapped_column(String(32))
    # SHA-256 of the transaction id, because a Google token can exceed an index key's length.
    transaction_hash: Mapped[str] = mapped_column(String(64))
    product_id: Mapped[str] = mapped_column(String(32))
    is_test: Mapped[bool]
    # Cleared once the store has accepted the consumption.
    unconsumed_token: Mapped[str | None]
