"""Accounts, positions and orders."""

from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any, NamedTuple

from .faults import OrderKind
from .markets import MARKETS
from .units import HOUR_MS, ZERO, get_time_ms

Json = dict[str, Any]

DEFAULT_LEVERAGE = 20
INITIAL_ACTION_ALLOWANCE = 10_000


class Leverage(NamedTuple):
    value: int
    is_cross: bool


@dataclass
class Agent:
    name: str | None
    valid_until_ms: int | None

    @property
    def is_expired(self) -> bool:
        return self.valid_until_ms is not None and self.valid_until_ms <= get_time_ms()


@dataclass
class Position:
    coin: str
    size: Decimal = ZERO  # Negative for a short.
    entry_price: Decimal = ZERO
    isolated_margin: Decimal = ZERO  # Excludes unrealized PnL.
    funding_paid: Decimal = ZERO

    def compute_pnl(self, price: Decimal) -> Decimal:
        return self.size * (price - self.entry_price)


@dataclass
class Order:
    coin: str
    is_buy: bool
    limit_price: Decimal
    original_size: Decimal
    reduce_only: bool = False
    tif: str | None = None
    cloid: str | None = None
    trigger_price: Decimal | None = None
    tpsl: str | None = None
    is_market: bool = False
    is_position_tpsl: bool = False
    parent_oid: int | None = None

    oid: int = 0
    filled_size: Decimal = ZERO
    status: str = "open"
    created_ms: int = field(default_factory=get_time_ms)
    status_ms: int = field(default_factory=get_time_ms)
    # A child of a normalTpsl group is inactive until its parent has filled.
    is_active: bool = True
    is_triggered: bool = False
    # After a partial fill, the rest waits for the mark price to change.
    exhausted_price: Decimal | None = None

    @property
    def remaining_size(self) -> Decimal:
        return ZERO if self.status == "filled" else max(self.original_size - self.filled_size, ZERO)

    @property
    def direction(self) -> int:
        return 1 if self.is_buy else -1

    @property
    def kind(self) -> OrderKind:
        if self.tpsl:
            return "stop" if self.tpsl == "sl" else "takeProfit"
        return "exit" if self.reduce_only else "entry"

    @property
    def awaits_trigger(self) -> bool:
        return self.trigger_price is not None and not self.is_triggered

    @property
    def triggers_above(self) -> bool:
        return self.is_buy == (self.tpsl == "sl")

    def reaches_trigger(self, mark_price: Decimal) -> bool:
        if self.trigger_price is None:
            return False
        if self.triggers_above:
            return mark_price >= self.trigger_price
        return mark_price <= self.trigger_price

    def accepts_price(self, price: Decimal) -> bool:
        return (self.limit_price - price) * self.direction >= 0


@dataclass
class Account:
    address: str
    mode: str = "disabled"
    cash: Decimal = ZERO  # Excludes isolated margin and unrealized PnL.
    spot_usd: Decimal = ZERO
    agents: dict[str, Agent] = field(default_factory=dict)
    leverages: dict[str, Leverage] = field(default_factory=dict)
    positions: dict[str, Position] = field(default_factory=dict)
    orders: dict[int, Order] = field(default_factory=dict)
    open_orders: dict[int, Order] = field(default_factory=dict)
    # The three histories hold rows in the exchange's response shapes, oldest first.
    fills: list[Json] = field(default_factory=list)
    funding: list[Json] = field(default_factory=list)
    ledger: list[Json] = field(default_factory=list)
    volume_usd: Decimal = ZERO
    action_count: int = 0
    last_action_ms: int = 0
    funded_hour: int = field(default_factory=lambda: get_time_ms() // HOUR_MS)

    @property
    def action_allowance(self) -> int:
        return INITIAL_ACTION_ALLOWANCE + int(self.volume_usd)

    def get_leverage(self, coin: str) -> Leverage:
        market = MARKETS[coin]
        default = Leverage(min(DEFAULT_LEVERAGE, market.max_leverage), not market.only_isolated)
        return self.leverages.get(coin, default)

    def get_position_size(self, coin: str) -> Decimal:
        return self.positions[coin].size if coin in self.positions else ZERO

    def get_reducible_size(self, order: Order) -> Decimal:
        return max(-order.direction * self.get_position_size(order.coin), ZERO)

    def find_order(self, order_id: int | str) -> Order | None:
        """Find an order by oid, or the newest one with a cloid."""
        if isinstance(order_id, int):
            return self.orders.get(order_id)
        newest_first = reversed(self.orders.values())
        return next((order for order in newest_first if order.cloid == order_id.lower()), None)

    def list_open_orders(self, coin: str) -> list[Order]:
        return [order for order in self.open_orders.values() if order.coin == coin]

    def list_open_children(self, parent_oid: int) -> list[Order]:
        return [order for order in self.open_orders.values() if order.parent_oid == parent_oid]
