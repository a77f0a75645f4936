"""Outputs of validation. Every size and price in a plan is already rounded for the exchange."""

from dataclasses import dataclass
from decimal import Decimal


@dataclass(frozen=True)
class EntryPlan:
    """Opens a position.

    `order_type` is "market" (immediate or cancel at `limit_price`, which includes the allowed
    slippage) or "limit". The stop and take-profit are measured from `expected_price`.
    """

    symbol: str
    is_long: bool
    order_type: str
    size: Decimal
    limit_price: Decimal
    expected_price: Decimal
    leverage: int
    stop_price: Decimal
    take_profit_price: Decimal | None
    reason: str


@dataclass(frozen=True)
class ClosePlan:
    """Reduces the bot's position by `size`. `is_long` is the side of the position."""

    symbol: str
    is_long: bool
    size: Decimal
    is_full_close: bool
    reason: str


@dataclass(frozen=True)
class MoveStopPlan:
    """Replaces the stop of the bot's position. `is_long` and `size` describe the position."""

    symbol: str
    is_long: bool
    size: Decimal
    stop_price: Decimal
    reason: str


@dataclass(frozen=True)
class CancelEntryPlan:
    """Cancels the bot's resting entry."""

    symbol: str
    reason: str


Plan = EntryPlan | ClosePlan | MoveStopPlan | CancelEntryPlan
