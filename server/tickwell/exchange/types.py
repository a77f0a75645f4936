"""Immutable values read from the exchange. Amounts are Decimal and times are aware UTC."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Literal

Network = Literal["mainnet", "testnet"]
TriggerKind = Literal["sl", "tp"]


@dataclass(frozen=True)
class MarginTier:
    lower_bound_usd: Decimal
    max_leverage: int


@dataclass(frozen=True)
class Asset:
    symbol: str
    index: int  # Index in the unfiltered universe; differs between networks.
    size_decimals: int
    max_leverage: int
    is_delisted: bool = False
    margin_tiers: tuple[MarginTier, ...] = ()  # Ascending; empty means max_leverage at any size.

    def get_max_leverage(self, notional_usd: Decimal) -> int:
        """Return the leverage limit of the margin tier that contains notional_usd."""
        limits = [t.max_leverage for t in self.margin_tiers if notional_usd >= t.lower_bound_usd]
        return min([self.max_leverage, *limits])


@dataclass(frozen=True)
class Market:
    asset: Asset
    mark_price: Decimal
    previous_day_price: Decimal = Decimal(0)
    volume_24h_usd: Decimal = Decimal(0)
    funding_rate: Decimal = Decimal(0)  # Fraction per hour; longs pay when it is positive.
    open_interest: Decimal = Decimal(0)  # In units of the asset.

    @property
    def change_24h_pct(self) -> Decimal | None:
        if not self.previous_day_price:
            return None
        return (self.mark_price / self.previous_day_price - 1) * 100


@dataclass(frozen=True)
class MarketSnapshot:
    """Every market by symbol, delisted ones included, as of fetched_at."""

    markets: Mapping[str, Market]
    fetched_at: datetime


@dataclass(frozen=True)
class Candle:
    opened_at: datetime
    open: Decimal
    high: Decimal
    low: Decimal
    close: Decimal
    volume: Decimal  # In units of the asset.


@dataclass(frozen=True)
class Position:
    symbol: str
    size: Decimal  # Negative for a short.
    entry_price: Decimal
    leverage: int
    is_isolated: bool
    notional_usd: Decimal
    unrealized_pnl_usd: Decimal
    margin_used_usd: Decimal
    liquidation_price: Decimal | None


@dataclass(frozen=True)
class AccountState:
    equity_usd: Decimal  # Includes isolated margin and unrealized PnL.
    free_margin_usd: Decimal
    positions: Mapping[str, Position]
    read_at: datetime  # The exchange's clock.


@dataclass(frozen=True)
class OpenOrder:
    exchange_order_id: int
    client_order_id: str | None
    symbol: str
    is_buy: bool
    limit_price: Decimal
    remaining_size: Decimal  # Zero on a position trigger, which closes the whole position.
    original_size: Decimal
    reduce_only: bool
    trigger_kind: TriggerKind | None
    trigger_price: Decimal | None  # None for a plain order and for a trigger that has fired.
    is_position_trigger: bool
    placed_at: datetime
    # Attached triggers. They are listed as open too, but stay inactive while this order rests.
    child_order_ids: tuple[int, ...] = ()


@dataclass(frozen=True)
class OrderStatus:
    order: OpenOrder
    state: Literal["open", "filled", "triggered", "canceled", "rejected", "unrecognized"]
    exchange_status: str  # Verbatim, such as "siblingFilledCanceled".
    updated_at: datetime


@dataclass(frozen=True)
class OrderResult:
    """The response to one order of an action. A waiting trigger has no exchange_order_id."""

    state: Literal["resting", "filled", "waitingForFill", "waitingForTrigger", "rejected"]
    exchange_order_id: int | None = None
    filled_size: Decimal = Decimal(0)  # Can be below the requested size of an Ioc order.
    average_price: Decimal | None = None
    error: str | None = None


@dataclass(frozen=True)
class Fill:
    """One execution, unique within an account by (exchange_order_id, trade_id)."""

    trade_id: int
    exchange_order_id: int
    client_order_id: str | None
    symbol: str  # Spot ("@1") and builder markets ("xyz:TSLA") occur too.
    is_buy: bool
    price: Decimal
    size: Decimal
    start_position: Decimal  # The account's signed size before this fill.
    closed_pnl_usd: Decimal  # Excludes fees.
    fee_usd: Decimal  # Negative for a rebate.
    is_taker: bool
    is_liquidation: bool  # This account was liquidated, not its counterparty.
    is_auto_deleveraging: bool
    filled_at: datetime


@dataclass(frozen=True)
class FundingPayment:
    """Unique within an account by (symbol, paid_at)."""

    symbol: str
    amount_usd: Decimal  # Positive when received.
    position_size: Decimal
    rate: Decimal
    paid_at: datetime


@dataclass(frozen=True)
class Transfer:
    """Collateral that entered (positive) or left (negative) the perps balance."""

    key: str  # 64 hex digits, unique within an account.
    kind: str
    amount_usd: Decimal
    transferred_at: datetime


@dataclass(frozen=True)
class ApiWallet:
    name: str
    address: str
    valid_until: datetime | None


@dataclass(frozen=True)
class AddressRole:
    role: str  # user, agent, vault, subAccount or missing.
    account_address: str | None  # The account for which an agent signs.


@dataclass(frozen=True)
class FeeRates:
    """Fractions of notional: 0.00045 is 0.045%."""

    taker_rate: Decimal
    maker_rate: Decimal


BASE_FEE_RATES = FeeRates(taker_rate=Decimal("0.00045"), maker_rate=Decimal("0.00015"))


@dataclass(frozen=True)
class ActionAllowance:
    """An address's lifetime limit on actions. Each order or cancel in a batch counts as one."""

    used_count: int
    limit_count: int

    @property
    def remaining_count(self) -> int:
        return max(0, self.limit_count - self.used_count)
