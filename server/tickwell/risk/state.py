"""Inputs of validation: the owner's limits, the account as one bot sees it, and prices."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal

from tickwell.exchange.types import BASE_FEE_RATES, Market


@dataclass(frozen=True)
class RiskLimits:
    """The bot settings that bind a decision. Field names match those of `BotSettings`."""

    symbols: Collection[str]
    sizing_mode: str
    sizing_value: Decimal
    max_leverage: int
    stop_loss_pct: Decimal
    take_profit_pct: Decimal | None
    max_exposure_usd: Decimal
    max_open_positions: int
    allow_long: bool
    allow_short: bool
    allowed_order_types: Collection[str]
    max_slippage_pct: Decimal
    reentry_cooldown_min: int


@dataclass(frozen=True)
class OpenPosition:
    """The bot's own quantity in one symbol. `size` is positive on both sides."""

    is_long: bool
    size: Decimal
    entry_price: Decimal
    stop_price: Decimal | None
    margin_usd: Decimal = Decimal(0)


@dataclass(frozen=True)
class RestingEntry:
    """The unfilled remainder of the bot's limit entry in one symbol."""

    is_long: bool
    size: Decimal
    price: Decimal
    margin_usd: Decimal = Decimal(0)


@dataclass(frozen=True)
class AccountState:
    """Mappings are keyed by symbol and hold only this bot's records.

    `unavailable_symbols` have a position or resting entry of another bot or of the owner.
    """

    equity_usd: Decimal
    free_margin_usd: Decimal
    positions: Mapping[str, OpenPosition] = field(default_factory=dict)
    resting_entries: Mapping[str, RestingEntry] = field(default_factory=dict)
    unavailable_symbols: frozenset[str] = frozenset()
    last_closed_at: Mapping[str, datetime] = field(default_factory=dict)
    is_daily_loss_reached: bool = False
    taker_fee_rate: Decimal = BASE_FEE_RATES.taker_rate


@dataclass(frozen=True)
class MarketState:
    """`markets` includes every symbol that the bot holds, also one that left its list."""

    markets: Mapping[str, Market]
    now: datetime
    stale_symbols: frozenset[str] = frozenset()
