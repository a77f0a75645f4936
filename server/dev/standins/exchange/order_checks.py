"""Reasons for which the exchange refuses an order, in its own words."""

from decimal import Decimal
from typing import NamedTuple

from .margin import has_margin
from .markets import MARKETS
from .matching import get_taker_price
from .models import Account, Order
from .state import State

MINIMUM_NOTIONAL_USD = 10
MAX_PRICE_DEVIATION = Decimal("0.8")
MAX_OPEN_ORDER_COUNT = 1000


class Rejection(NamedTuple):
    status: str
    message: str


INVALID_PRICE = Rejection("tickRejected", "Order has invalid price.")
INVALID_SIZE = Rejection("rejected", "Order has invalid size.")
INVALID_TICK = Rejection("tickRejected", "Price must be divisible by tick size.")
FAR_PRICE = Rejection(
    "oracleRejected", "Order price cannot be more than 80% away from the reference price"
)
HALTED = Rejection("rejected", "Trading is halted.")
DUPLICATE_CLOID = Rejection("rejected", "Duplicate cloid.")
TOO_MANY_ORDERS = Rejection("rejected", "Too many open orders.")
SMALL_NOTIONAL = Rejection("minTradeNtlRejected", "Order must have minimum value of $10.")
NO_MARGIN = Rejection("perpMarginRejected", "Insufficient margin to place order.")
NOT_REDUCING = Rejection("reduceOnlyRejected", "Reduce only order would increase position.")
NO_MATCH = Rejection(
    "iocCancelRejected", "Order could not immediately match against any resting orders."
)
WOULD_MATCH = Rejection("badAloPxRejected", "Post only order would have immediately matched")
INVALID_TRIGGER = Rejection("badTriggerPxRejected", "Invalid TP/SL price.")


def check_format(state: State, order: Order) -> Rejection | None:
    """Run the checks that need no account; they precede the execution of a batch."""
    market = MARKETS[order.coin]
    for price in (order.limit_price, order.trigger_price):
        if price is None:
            continue
        if price <= 0 or round(price, market.price_decimals) != price:
            return INVALID_PRICE
        if market.round_price(price) != price:
            return INVALID_TICK
    size = order.original_size
    if market.round_size(size) != size or (not size and not order.is_position_tpsl):
        return INVALID_SIZE
    deviation = abs(order.limit_price / state.prices.get_mark_price(order.coin) - 1)
    if deviation > MAX_PRICE_DEVIATION and not order.awaits_trigger:
        return FAR_PRICE
    return None


def check_order(state: State, account: Account, order: Order) -> Rejection | None:
    if order.coin in state.delisted_coins:
        return HALTED
    others = [other for other in account.open_orders.values() if other is not order]
    is_duplicate = order.cloid and any(other.cloid == order.cloid for other in others)
    if is_duplicate and state.options.duplicate_open_cloid == "reject":
        return DUPLICATE_CLOID
    if len(others) >= MAX_OPEN_ORDER_COUNT and order.kind != "entry":
        return TOO_MANY_ORDERS
    if order.awaits_trigger:
        return _check_trigger(state, account, order) or _check_notional(state, account, order)
    return (
        _check_reduction(state, account, order)
        or _check_notional(state, account, order)
        or _check_execution(state, account, order)
    )


def _check_reduction(state: State, account: Account, order: Order) -> Rejection | None:
    if not order.reduce_only:
        return None
    reducible_size = account.get_reducible_size(order)
    is_oversized = order.original_size > reducible_size
    if not reducible_size or (is_oversized and state.options.oversized_reduce_only == "reject"):
        return NOT_REDUCING
    return None


def _check_notional(state: State, account: Account, order: Order) -> Rejection | None:
    notional = order.original_size * (order.trigger_price or order.limit_price)
    if notional >= MINIMUM_NOTIONAL_USD:
        return None
    parent = account.orders.get(order.parent_oid or 0)
    whole_size = parent.original_size if parent else account.get_reducible_size(order)
    closes_all = not order.original_size or order.original_size >= whole_size
    if order.reduce_only and closes_all and state.options.small_full_close == "accept":
        return None
    return SMALL_NOTIONAL


def _check_execution(state: State, account: Account, order: Order) -> Rejection | None:
    taker_price = get_taker_price(state, order)
    is_marketable = order.accepts_price(taker_price)
    if not has_margin(state, account, order, taker_price if is_marketable else order.limit_price):
        return NO_MARGIN
    if order.tif == "Alo" and is_marketable:
        return WOULD_MATCH
    if order.tif == "Ioc" and not is_marketable:
        return NO_MATCH
    return None


def _check_trigger(state: State, account: Account, order: Order) -> Rejection | None:
    if order.is_market and order.trigger_price and not order.accepts_price(order.trigger_price):
        return INVALID_TRIGGER
    if not order.is_active:
        return None
    if order.reduce_only and not account.get_reducible_size(order):
        is_flat = order.coin not in account.positions
        if not is_flat or state.options.trigger_while_flat == "reject":
            return NOT_REDUCING
    is_crossed = order.reaches_trigger(state.prices.get_mark_price(order.coin))
    if is_crossed and state.options.crossed_trigger == "reject":
        return INVALID_TRIGGER
    return None
