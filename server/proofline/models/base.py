import enum
import uuid
from datetime import UTC, datetime
from typing import Annotated, Any, ClassVar

from sqlalchemy import JSON, Dialect, Enum, ForeignKey, MetaData, String, Text, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from proofline.core.clock import get_current_time
from proofline.core.limits import MAX_NAME_CHARACTERS

# The default collation treats "jose" and "josé" as equal, which is wrong for identifiers.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}


class UtcDateTime(TypeDecorator[datetime]):
    """Stores aware datetimes as UTC. PyMySQL drops `tzinfo` without converting."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


def generate_id() -> str:
    return str(uuid.uuid4())


PrimaryKey = Annotated[str, mapped_column(String(36), primary_key=True, default=generate_id)]
NameColumn = Annotated[str, mapped_column(String(MAX_NAME_CHARACTERS))]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: UtcDateTime,
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
        list[str]: JSON,
        dict[str, Any]: JSON,
        list[dict[str, Any]]: JSON,
    }
    __table_args__: Any = TABLE_OPTIONS


class OwnedModel(Base):
    """A row that belongs to one user, and that MySQL deletes with that user."""

    __abstract__ = True

    id: Mapped[PrimaryKey] = mapped_column(sort_order=-2)
    user_id: Mapped[str] = mapped_column(
        String(36), ForeignKey("users.id", ondelete="CASCADE"), sort_order=-1
    )
