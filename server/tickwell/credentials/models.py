from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import TypedDict

from sqlalchemy import JSON, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.database import CreatedAt, Model, PrimaryKey, UserId
from tickwell.exchange.types import BASE_FEE_RATES, FeeRates
from tickwell.live import LiveResource
from tickwell.providers import FailureReason, Provider, ProviderError

MAX_LABEL_LENGTH = 40


class ConnectionStatus(StrEnum):
    UNVERIFIED = "unverified"
    OK = "ok"
    ERROR = "error"


class CheckName(StrEnum):
    ACCOUNT_MODE = "accountMode"
    COLLATERAL = "collateral"
    AUTHORIZATION = "authorization"


class Check(TypedDict):
    """One step of verification. `title` and `detail` are text for the owner."""

    name: CheckName
    passed: bool
    title: str
    detail: str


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
    api_wallet_expires_at: Mapped[datetime | None]
    status: Mapped[ConnectionStatus] = mapped_column(default=ConnectionStatus.UNVERIFIED)
    checks: Mapped[list[Check]] = mapped_column(JSON, default=list)
    last_error: Mapped[str | None] = mapped_column(Text)
    equity_usd: Mapped[Decimal | None]
    # Fractions of notional.
    taker_fee_rate: Mapped[Decimal] = mapped_column(default=BASE_FEE_RATES.taker_rate)
    maker_fee_rate: Mapped[Decimal] = mapped_column(default=BASE_FEE_RATES.maker_rate)
    verified_at: Mapped[datetime | None]

    @property
    def fee_rates(self) -> FeeRates:
        return FeeRates(taker_rate=self.taker_fee_rate, maker_rate=self.maker_fee_rate)

    @property
    def is_saved(self) -> bool:
        return self.id is not None


class ProviderKey(LiveResource, Model):
    __tablename__ = "provider_keys"
    resource_name = "providerKey"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    provider: Mapped[Provider]
    label: Mapped[str] = mapped_column(String(MAX_LABEL_LENGTH))
    key_cipher: Mapped[str] = mapped_column(Text)
    last4: Mapped[str] = mapped_column(String(4))
    status: Mapped[ProviderKeyStatus] = mapped_column(default=ProviderKeyStatus.UNTESTED)
    # Set by a failed test or a rejection of the key; cleared by the next successful call.
    failure_reason: Mapped[FailureReason | None]
    tested_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    @property
    def failure(self) -> ProviderError | None:
        return ProviderError(self.provider, self.failure_reason) if self.failure_reason else None
