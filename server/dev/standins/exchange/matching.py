"""Order lifecycle. Liquidity is unlimited at the mark price unless a fault says otherwise."""

from decimal import Decimal

from .clearing import apply_fill
from .markets import MARKETS
from .models import Account, Json, Order
from .state import State
from .units import get_time_ms, parse_decimal


def get_taker_price(state: State, order: Order) -> Decimal:
    mark_price = state.prices.get_mark_price(order.coin)
    slippage = parse_decimal(state.options.taker_slippage_pct) / 100
    if not slippage:
        return mark_price
    return MARKETS[order.coin].round_price(mark_price * (1 + order.direction * slippage))


def match_order(
    state: State, account: Account, order: Order, price: Decimal, is_taker: bool
) -> Json:
    """Fill as much of `order` as is available at `price` and return the fill."""
    size = _get_fillable_size(account, order)
    fault = state.faults.take_fault(
        ["partialFill"], ["exchange", "order"], account.address, [order.kind]
    )
    if fault:
        market = MARKETS[order.coin]
        lot_size = Decimal(1).scaleb(-market.size_decimals)
        size = min(max(market.round_size(size * parse_decimal(fault.fraction)), lot_size), size)
    return fill_order(state, account, order, size, price, is_taker)


def fill_order(
    state: State, account: Account, order: Order, size: Decimal, price: Decimal, is_taker: bool
) -> Json:
    is_complete = size == _get_fillable_size(account, order)
    previous_size = account.get_position_size(order.coin)
    fill = apply_fill(state, account, order, size, price, is_taker)
    order.exhausted_price = state.prices.get_mark_price(order.coin)
    if is_complete:
        finish_order(state, account, order, "filled")
    _adjust_exits(state, account, order, previous_size)
    return fill


def finish_order(state: State, account: Account, order: Order, status: str) -> None:
    """Give `order` its final status, and activate or cancel the rest of its group."""
    order.status, order.status_ms = status, get_time_ms()
    del account.open_orders[order.oid]
    for child in account.list_open_children(order.oid):
        if _activates_children(state, order):
            child.is_active = True
        else:
            finish_order(state, account, child, "canceled")
    if status == "filled" and order.parent_oid:
        for sibling in account.list_open_children(order.parent_oid):
            finish_order(state, account, sibling, "siblingFilledCanceled")


def cancel_coin_orders(state: State, account: Account, coin: str, status: str) -> None:
    # Newest first, so that children precede the parents that would cancel them.
    for order in reversed(account.list_open_orders(coin)):
        finish_order(state, account, order, status)


def trade_at_price(
    state: State, account: Account, coin: str, signed_size: Decimal, price: Decimal
) -> Json:
    """Fill an order that no client sent: a manual trade, a liquidation or a settlement."""
    order = Order(coin, signed_size > 0, price, abs(signed_size), tif="FrontendMarket")
    state.register_order(account, order)
    return fill_order(state, account, order, order.original_size, price, is_taker=True)


def _get_fillable_size(account: Account, order: Order) -> Decimal:
    if not order.reduce_only:
        return order.remaining_size
    reducible_size = account.get_reducible_size(order)
    return min(order.remaining_size, reducible_size) if order.original_size else reducible_size


def _activates_children(state: State, parent: Order) -> bool:
    if not parent.filled_size:
        return False
    if parent.status in ("filled", "marginCanceled"):
        return True
    return parent.tif == "Ioc" and state.options.partial_ioc_children == "active"


def _adjust_exits(state: State, account: Account, filled: Order, previous_size: Decimal) -> None:
    """Cancel or resize reduce-only orders after `filled` changed the position."""
    for order in account.list_open_orders(filled.coin):
        if order is filled or not order.reduce_only or not order.is_active:
            continue
        reducible_size = account.get_reducible_size(order)
        if not reducible_size:
            if state.options.cancels_triggers_when_flat or not order.awaits_trigger:
                finish_order(state, account, order, "reduceOnlyCanceled")
        elif order.is_position_tpsl and state.options.position_tpsl_scales and previous_size:
            scaled_size = order.original_size * reducible_size / abs(previous_size)
            order.original_size = MARKETS[order.coin].round_size(scaled_size)
