"""A bot's own view of its account. It holds no position or order of anyone else."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal

from tickwell.exchange.types import BASE_FEE_RATES, FeeRates


@dataclass(frozen=True)
class PositionView:
    symbol: str
    is_long: bool
    size: Decimal  # Positive on both sides.
    entry_price: Decimal
    leverage: int
    opened_at: datetime
    entry_reason: str | None = None
    stop_price: Decimal | None = None
    take_profit_price: Decimal | None = None
    liquidation_price: Decimal | None = None


@dataclass(frozen=True)
class OrderView:
    """An open order. A position's stop and take-profit belong in its PositionView instead."""

    symbol: str
    purpose: str  # "entry" or "exit"
    is_buy: bool
    size: Decimal  # The unfilled remainder.
    price: Decimal


@dataclass(frozen=True)
class DecisionView:
    at: datetime
    summary: str | None
    actions: Sequence[str]  # Such as "open_long BTC"; empty for a hold.
    outcome: str  # Such as "filled at 97010", "rejected: cooldown" or "closed, PnL -4.20 USD".


@dataclass(frozen=True)
class BotView:
    equity_usd: Decimal
    free_margin_usd: Decimal
    is_example_balance: bool = False  # True for a dry run without an exchange connection.
    day_pnl_usd: Decimal = Decimal(0)  # Since 00:00 UTC, unrealized included.
    day_start_equity_usd: Decimal | None = None  # None before the first start: equity_usd applies.
    fee_rates: FeeRates = BASE_FEE_RATES
    positions: Sequence[PositionView] = ()
    open_orders: Sequence[OrderView] = ()
    recent_decisions: Sequence[DecisionView] = ()  # Any order; the newest five are kept.
    unavailable_symbols: frozenset[str] = frozenset()
    last_closed_at: Mapping[str, datetime] = field(default_factory=dict)  # By symbol.
