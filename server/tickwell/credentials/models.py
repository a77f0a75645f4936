from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import String, Text
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.database import CreatedAt, Model, PrimaryKey, UserId
from tickwell.live import LiveResource


class ConnectionStatus(StrEnum):
    UNVERIFIED = "unverified"
    OK = "ok"
    ERROR = "error"


class ProviderKeyStatus(StrEnum):
    UNTESTED = "untested"
    OK = "ok"
    INVALID = "invalid"


class ExchangeConnection(LiveResource, Model):
    __tablename__ = "exchange_connections"
    resource_name = "exchangeConnection"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(unique=True)
    account_address: Mapped[str] = mapped_column(String(42), index=True)
    api_wallet_address: Mapped[str] = mapped_column(String(42))
    api_wallet_key_cipher: Mapped[str] = mapped_column(Text)
    status: Mapped[ConnectionStatus] = mapped_column(default=ConnectionStatus.UNVERIFIED)
    last_error: Mapped[str | None] = mapped_column(Text)
    equity_usd: Mapped[Decimal | None]
    verified_at: Mapped[datetime | None]


class ProviderKey(LiveResource, Model):
    __tablename__ = "provider_keys"
    resource_name = "providerKey"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    provider: Mapped[str] = mapped_column(String(32))
    label: Mapped[str] = mapped_column(String(40))
    key_cipher: Mapped[str] = mapped_column(Text)
    last4: Mapped[str] = mapped_column(String(4))
    status: Mapped[ProviderKeyStatus] = mapped_column(default=ProviderKeyStatus.UNTESTED)
    created_at: Mapped[CreatedAt]
