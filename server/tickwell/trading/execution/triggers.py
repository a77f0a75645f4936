"""Keeps one stop, and at most one take-profit, at the bot's quantity.

Each step returns whether it sent an action, after which the account has to be read again.
"""

from decimal import Decimal

from tickwell.exchange.errors import NotSentError
from tickwell.exchange.rounding import MIN_ORDER_NOTIONAL_USD
from tickwell.exchange.types import AccountState
from tickwell.ledger.models import CloseCause, Order, OrderRole, OrderStatus, OrderType, Trade
from tickwell.risk.trigger_prices import compute_stop_price, compute_take_profit_price
from tickwell.trading.execution import positions, reports
from tickwell.trading.execution.exits import request_exit
from tickwell.trading.execution.lock import LockedAccount
from tickwell.trading.execution.sending import (
    build_order,
    cancel_orders,
    get_exit_price,
    place_reducing_order,
)

MAX_ATTEMPT_COUNT = 2
# The exchange's own bound for a triggered market order.
TRIGGER_SLIPPAGE_PCT = Decimal(10)
# A smaller correction, as a fraction of the stop's distance, is not worth replacing the orders.
ANCHOR_TOLERANCE = Decimal("0.05")


def build_trigger(trade: Trade, role: OrderRole, size: Decimal, price: Decimal) -> Order:
    is_stop = role == OrderRole.STOP
    order = build_order(
        trade,
        role,
        OrderType.STOP if is_stop else OrderType.MARKET,
        size,
        get_exit_price(trade, price, TRIGGER_SLIPPAGE_PCT),
        (trade.stop_decision_id if is_stop else None) or trade.opening_decision_id,
    )
    order.trigger_price = price
    return order


def anchor_triggers(trade: Trade) -> None:
    """Measure the stop and take-profit from the actual entry price instead of the expected one."""
    price, is_long, decimals = trade.entry_price, trade.is_long, trade.size_decimals
    stop_price = compute_stop_price(price, is_long, trade.stop_loss_pct, decimals)
    is_close_enough = (
        abs(stop_price - trade.stop_price) <= abs(price - stop_price) * ANCHOR_TOLERANCE
    )
    if trade.stop_decision_id is None and not is_close_enough:
        trade.stop_price = stop_price
        trade.take_profit_price = compute_take_profit_price(
            price, is_long, trade.take_profit_pct, decimals
        )


def is_trigger_missing(trade: Trade, role: OrderRole, state: AccountState) -> bool:
    """False while an earlier attempt is unresolved, so that triggers do not accumulate."""
    return (
        positions.get_own_size(trade, state) > 0
        and positions.find_desired_trigger(trade, role, state) is None
        and not any(positions.is_in_flight(trade, o) for o in trade.list_working_orders(role))
    )


def place_stop(account: LockedAccount, trade: Trade) -> bool:
    """Place a missing stop. If that is impossible, keep the previous one or request an exit."""
    if positions.find_desired_trigger(trade, OrderRole.STOP, account.state):
        trade.stop_attempt_count = 0
    if not is_trigger_missing(trade, OrderRole.STOP, account.state):
        return False

    is_reached = positions.is_trigger_reached(trade, OrderRole.STOP, trade.mark_price)
    if not is_reached and trade.stop_attempt_count < MAX_ATTEMPT_COUNT:
        trade.stop_attempt_count += 1
        try:
            place_trigger(account, trade, OrderRole.STOP, trade.stop_price)
        except NotSentError:
            trade.stop_attempt_count -= 1
            raise
        return True

    previous_stops = positions.list_covering_triggers(trade, OrderRole.STOP, account.state)
    if previous_stops:
        trade.stop_price = previous_stops[-1].trigger_price or trade.stop_price
        trade.stop_attempt_count = 0
    elif trade.target_size != 0:
        request_exit(trade, CloseCause.STOP if is_reached else CloseCause.PROTECTIVE)
        if not is_reached:
            reports.report_missing_stop(trade)
    return False


def place_take_profit(account: LockedAccount, trade: Trade) -> bool:
    price = trade.take_profit_price
    if price is None or not is_trigger_missing(trade, OrderRole.TAKE_PROFIT, account.state):
        return False
    if trade.target_size is not None:
        return False
    if positions.is_trigger_reached(trade, OrderRole.TAKE_PROFIT, trade.mark_price):
        request_exit(trade, CloseCause.TAKE_PROFIT)
        return False
    failure_count = sum(
        order.role == OrderRole.TAKE_PROFIT and not order.is_attached and not order.confirmed_at
        for order in trade.orders
    )
    if failure_count >= MAX_ATTEMPT_COUNT:
        trade.take_profit_price = None
        reports.report_missing_take_profit(trade)
        return False
    place_trigger(account, trade, OrderRole.TAKE_PROFIT, price)
    return True


def place_trigger(account: LockedAccount, trade: Trade, role: OrderRole, price: Decimal) -> None:
    order = build_trigger(trade, role, positions.get_own_size(trade, account.state), price)
    # Only a trigger for the whole position is exempt from the exchange's minimum.
    is_below_minimum = order.size * min(price, order.limit_price) < MIN_ORDER_NOTIONAL_USD
    order.is_position_trigger = is_below_minimum and positions.is_whole_position(
        trade, account.state
    )
    place_reducing_order(account, trade, order)


def list_surplus_triggers(trade: Trade, state: AccountState) -> list[Order]:
    """Return the triggers to cancel. A stop stays until its replacement is confirmed."""
    desired_stop = positions.find_desired_trigger(trade, OrderRole.STOP, state)
    desired_take_profit = positions.find_desired_trigger(trade, OrderRole.TAKE_PROFIT, state)
    is_flat = not trade.is_active or not (trade.size or positions.has_missing_fills(trade, state))
    own_size = positions.get_own_size(trade, state)

    def is_surplus(order: Order) -> bool:
        if order in (desired_stop, desired_take_profit) or order.status == OrderStatus.PENDING:
            return False
        if positions.is_waiting_for_entry(trade, order):
            return False
        if is_flat:
            return True
        if positions.is_in_flight(trade, order):
            return False
        can_exceed_own_size = order.is_position_trigger or order.size > own_size
        if can_exceed_own_size and not positions.is_whole_position(trade, state):
            # It would close quantity of the owner.
            return not positions.has_missing_fills(trade, state)
        return desired_stop is not None

    return list(filter(is_surplus, trade.list_working_orders(*positions.TRIGGER_ROLES)))


def cancel_surplus_triggers(account: LockedAccount, trade: Trade) -> bool:
    surplus_triggers = list_surplus_triggers(trade, account.state)
    if surplus_triggers:
        cancel_orders(account, trade, surplus_triggers)
    return bool(surplus_triggers)
