"""The declarative base and the column types that every model uses."""

import secrets
from datetime import UTC, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from sqlalchemy import Dialect, Enum, ForeignKey, MetaData, Numeric, String, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, mapped_column

ID_LENGTH = 32
# Binary collation, because tokens, symbols and identifiers are case-sensitive.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}


def utc_now() -> datetime:
    return datetime.now(UTC)


def generate_id(at: datetime | None = None) -> str:
    """Return 32 hex digits that sort by time, so that inserts append to the primary key."""
    microseconds = int((at or utc_now()).timestamp() * 1_000_000)
    return f"{microseconds:014x}{secrets.token_hex(9)}"


class UtcDateTime(TypeDecorator[datetime]):
    """A DATETIME(6) column that stores UTC and returns timezone-aware values."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


class Model(DeclarativeBase):
    """A model that declares its own `__table_args__` ends them with TABLE_OPTIONS."""

    __table_args__: Any = TABLE_OPTIONS

    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: UtcDateTime(),
        Decimal: Numeric(30, 12),
        # Stored as text, so that a new member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


PrimaryKey = Annotated[str, mapped_column(String(ID_LENGTH), primary_key=True, default=generate_id)]
Identifier = Annotated[str, mapped_column(String(ID_LENGTH))]
UserId = Annotated[
    str, mapped_column(String(ID_LENGTH), ForeignKey("users.id", ondelete="CASCADE"))
]
BotId = Annotated[str, mapped_column(String(ID_LENGTH), ForeignKey("bots.id", ondelete="CASCADE"))]
CreatedAt = Annotated[datetime, mapped_column(default=utc_now)]
