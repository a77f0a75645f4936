"""What happens without a request: funding, resting fills, liquidations and triggers."""

from dataclasses import replace
from decimal import Decimal

from .clearing import apply_funding
from .margin import compute_liquidation_price, has_margin
from .markets import MARKETS
from .matching import cancel_coin_orders, finish_order, get_taker_price, match_order, trade_at_price
from .models import Account, Order, Position
from .state import State
from .units import HOUR_MS, format_decimal, get_time_ms

MARKET_TRIGGER_SLIPPAGE = Decimal("0.1")


def settle_account(state: State, account: Account) -> None:
    """Bring `account` up to the current time and prices. A gap liquidates before a stop fires."""
    _charge_funding(state, account)
    for order in list(account.open_orders.values()):
        if order.status == "open" and not order.awaits_trigger:
            _match_resting_order(state, account, order)
    for position in list(account.positions.values()):
        liquidation_price = compute_liquidation_price(state, account, position)
        mark_price = state.prices.get_mark_price(position.coin)
        if liquidation_price and (mark_price - liquidation_price) * position.size <= 0:
            liquidate_position(state, account, position, mark_price)
    for order in list(account.open_orders.values()):
        is_armed = order.status == "open" and order.is_active and order.awaits_trigger
        if is_armed and order.reaches_trigger(state.prices.get_mark_price(order.coin)):
            _fire_trigger(state, account, order)


def liquidate_position(state: State, account: Account, position: Position, price: Decimal) -> None:
    details = {
        "liquidatedUser": account.address,
        "markPx": format_decimal(price),
        "method": "market",
    }
    is_isolated = not account.get_leverage(position.coin).is_cross
    if is_isolated and position.isolated_margin + position.compute_pnl(price) < 0:
        # The backstop takes over at the bankruptcy price, so the loss is the position's margin.
        bankruptcy_price = position.entry_price - position.isolated_margin / position.size
        price = MARKETS[position.coin].round_price(bankruptcy_price)
        details["method"] = "backstop"
    cancel_coin_orders(state, account, position.coin, "liquidatedCanceled")
    fill = trade_at_price(state, account, position.coin, -position.size, price)
    fill["liquidation"] = details


def _charge_funding(state: State, account: Account) -> None:
    current_hour = get_time_ms() // HOUR_MS
    if state.options.charges_funding and account.positions:
        for hour in range(account.funded_hour + 1, current_hour + 1):
            for position in account.positions.values():
                rate = state.prices.get_funding_rate(position.coin, (hour - 1) * HOUR_MS)
                apply_funding(state, account, position, rate, hour * HOUR_MS)
    account.funded_hour = current_hour


def _match_resting_order(state: State, account: Account, order: Order) -> None:
    mark_price = state.prices.get_mark_price(order.coin)
    if not order.accepts_price(mark_price) or mark_price == order.exhausted_price:
        return
    if has_margin(state, account, order, order.limit_price):
        match_order(state, account, order, order.limit_price, is_taker=False)
    else:
        finish_order(state, account, order, "marginCanceled")


def _fire_trigger(state: State, account: Account, order: Order) -> None:
    if state.options.oid_after_trigger == "new":
        successor = replace(order, created_ms=get_time_ms())
        finish_order(state, account, order, "triggered")
        state.register_order(account, successor)
        order = successor
    order.is_triggered = True
    price = get_taker_price(state, order)
    if status := _find_failure_status(state, account, order, price):
        finish_order(state, account, order, status)
    elif order.is_market:
        match_order(state, account, order, price, is_taker=True)
        if order.status == "open":
            finish_order(state, account, order, "canceled")
    elif order.accepts_price(price):
        match_order(state, account, order, price, is_taker=True)


def _find_failure_status(
    state: State, account: Account, order: Order, price: Decimal
) -> str | None:
    if order.reduce_only:
        reducible_size = account.get_reducible_size(order)
        if not reducible_size:
            return "reduceOnlyCanceled"
        if (
            order.remaining_size > reducible_size
            and state.options.oversized_reduce_only == "reject"
        ):
            return "reduceOnlyRejected"
    if not has_margin(state, account, order, price):
        return "perpMarginRejected"
    if order.is_market and order.trigger_price:
        slippage = (price / order.trigger_price - 1) * order.direction
        is_bounded = state.options.limit_price_bounds_market_trigger
        if slippage > MARKET_TRIGGER_SLIPPAGE or (is_bounded and not order.accepts_price(price)):
            return "iocCancelRejected"
    return None
