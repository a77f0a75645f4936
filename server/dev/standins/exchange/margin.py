"""Equity, margin and liquidation prices."""

from decimal import Decimal

from .clearing import TAKER_FEE_RATE
from .markets import MARKETS
from .models import Account, Order, Position
from .state import State
from .units import ZERO


def list_cross_positions(account: Account) -> list[Position]:
    positions = account.positions.values()
    return [position for position in positions if account.get_leverage(position.coin).is_cross]


def compute_notional(state: State, position: Position) -> Decimal:
    return abs(position.size) * state.prices.get_mark_price(position.coin)


def compute_equity(state: State, account: Account, positions: list[Position]) -> Decimal:
    """Return the cash balance plus the margin and unrealized PnL of `positions`."""
    return account.cash + sum(
        position.isolated_margin + position.compute_pnl(state.prices.get_mark_price(position.coin))
        for position in positions
    )


def compute_margin_used(state: State, account: Account, position: Position) -> Decimal:
    leverage = account.get_leverage(position.coin)
    if leverage.is_cross:
        return compute_notional(state, position) / leverage.value
    mark_price = state.prices.get_mark_price(position.coin)
    return position.isolated_margin + position.compute_pnl(mark_price)


def compute_cross_maintenance(state: State, account: Account) -> Decimal:
    requirements = (
        compute_notional(state, position) * MARKETS[position.coin].maintenance_rate
        for position in list_cross_positions(account)
    )
    return sum(requirements, ZERO)


def compute_free_margin(state: State, account: Account, excluded: Order | None = None) -> Decimal:
    """Return the margin that neither positions nor resting entries other than `excluded` use."""
    positions = list_cross_positions(account)
    used = sum(compute_margin_used(state, account, position) for position in positions)
    reserved = sum(
        order.remaining_size * order.limit_price / account.get_leverage(order.coin).value
        for order in account.open_orders.values()
        if order.kind == "entry" and order is not excluded
    )
    return max(compute_equity(state, account, positions) - used - reserved, ZERO)


def has_margin(state: State, account: Account, order: Order, price: Decimal) -> bool:
    opening_size = order.remaining_size - account.get_reducible_size(order)
    if order.reduce_only or opening_size <= 0:
        return True
    notional = opening_size * price
    required = notional / account.get_leverage(order.coin).value + notional * TAKER_FEE_RATE
    return required <= compute_free_margin(state, account, excluded=order)


def compute_liquidation_price(state: State, account: Account, position: Position) -> Decimal | None:
    side = 1 if position.size > 0 else -1
    divisor = 1 - side * MARKETS[position.coin].maintenance_rate
    if account.get_leverage(position.coin).is_cross:
        equity = compute_equity(state, account, list_cross_positions(account))
        available = equity - compute_cross_maintenance(state, account)
        price = state.prices.get_mark_price(position.coin) - available / position.size / divisor
    else:
        price = (position.entry_price - position.isolated_margin / position.size) / divisor
    return price if price > 0 else None
