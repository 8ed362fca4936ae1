from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from proofline.integrations.identity.models import ProviderName
from proofline.models.base import (
    TABLE_OPTIONS,
    Base,
    CreationTime,
    NameColumn,
    OwnedModel,
    PrimaryKey,
    generate_id,
)

_FREE_SEARCH_COUNT = 5


class Appearance(StrEnum):
    SYSTEM = auto()
    LIGHT = auto()
    DARK = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(String(254), unique=True)
    school: Mapped[NameColumn] = mapped_column(default="")
    target_titles: Mapped[list[str]] = mapped_column(default=list)
    target_cities: Mapped[list[str]] = mapped_column(default=list)
    free_searches_left: Mapped[int] = mapped_column(default=_FREE_SEARCH_COUNT)
    paid_searches_left: Mapped[int] = mapped_column(default=0)
    appearance: Mapped[Appearance] = mapped_column(default=Appearance.SYSTEM)
    is_onboarded: Mapped[bool] = mapped_column(default=False)
    # Consent covers one model provider, so a change of provider asks again.
    consented_provider: Mapped[str | None]
    # Store purchases are bound to this random value, which a recreated account does not share.
    account_token: Mapped[str] = mapped_column(String(36), default=generate_id)
    created_at: Mapped[CreationTime]


class AuthSession(OwnedModel):
    """One signed-in device. Deleting the row revokes its bearer token."""

    __tablename__ = "auth_sessions"

    created_at: Mapped[CreationTime]


class Identity(OwnedModel):
    """An Apple or Google account that signs in as this user."""

    __tablename__ = "identities"
    __table_args__ = (UniqueConstraint("provider", "subject"), TABLE_OPTIONS)

    provider: Mapped[ProviderName] = mapped_column(String(32))
    subject: Mapped[str] = mapped_column(String(255))
    encrypted_refresh_token: Mapped[str | None]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(String(254), primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
