"""Cancels a trade's entry and reduces its position, as far as its desired state asks.

Each step returns whether it sent an action, after which the account has to be read again.
"""

from datetime import timedelta
from decimal import Decimal

from tickwell.database import utc_now
from tickwell.exchange.errors import NotSentError
from tickwell.exchange.rounding import MIN_ORDER_NOTIONAL_USD, round_price_up
from tickwell.ledger.models import CloseCause, OrderRole, OrderStatus, OrderType, Trade
from tickwell.trading.execution import positions, reports
from tickwell.trading.execution.lock import LockedAccount
from tickwell.trading.execution.sending import (
    build_order,
    cancel_orders,
    get_exit_price,
    place_reducing_order,
)

# One attempt for each value. The first is above the widest slippage that an entry may have.
SLIPPAGE_PCT_BY_ATTEMPT = (Decimal(6), Decimal(8), Decimal(10))
# Attempts use up the account's action allowance, so the delay between rounds grows.
MIN_ROUND_DELAY = timedelta(seconds=30)
MAX_ROUND_DELAY = timedelta(minutes=5)
# The exchange may refuse every order for a position below its minimum, and little is at stake.
SMALL_POSITION_ROUND_DELAY = timedelta(hours=1)


def request_exit(
    trade: Trade,
    cause: CloseCause,
    target_size: Decimal = Decimal(0),
    decision_id: str | None = None,
) -> None:
    """Ask for the position to be reduced to `target_size`. An earlier, larger exit stands."""
    if trade.target_size is None or target_size < trade.target_size:
        trade.target_size = target_size
        trade.exit_cause = cause
        trade.exit_decision_id = decision_id
    trade.exit_attempt_count = 0
    request_entry_cancel(trade)


def request_entry_cancel(trade: Trade) -> None:
    trade.is_entry_cancel_requested = True
    trade.retry_at = None


def is_entry_surplus(trade: Trade) -> bool:
    return trade.entry.is_working and (trade.is_entry_cancel_requested or not trade.is_active)


def cancel_entry(account: LockedAccount, trade: Trade) -> bool:
    if not is_entry_surplus(trade) or trade.entry.status == OrderStatus.PENDING:
        return False
    cancel_orders(account, trade, [trade.entry])
    return True


def send_exit(account: LockedAccount, trade: Trade) -> bool:
    if trade.target_size is None or trade.list_working_orders(OrderRole.EXIT):
        return False
    size = positions.get_own_size(trade, account.state) - trade.target_size
    is_partial = trade.target_size > 0
    if is_partial and size * trade.mark_price < MIN_ORDER_NOTIONAL_USD:
        trade.target_size = None
        return False
    if size <= 0:
        return False
    if trade.exit_attempt_count >= len(SLIPPAGE_PCT_BY_ATTEMPT):
        end_exit_attempts(trade, size)
        return False

    price = get_limit_price(trade, size)
    order = build_order(
        trade, OrderRole.EXIT, OrderType.MARKET, size, price, trade.exit_decision_id
    )
    trade.exit_attempt_count += 1
    try:
        place_reducing_order(account, trade, order)
    except NotSentError:
        trade.exit_attempt_count -= 1
        raise
    return True


def get_limit_price(trade: Trade, size: Decimal) -> Decimal:
    slippage_pct = SLIPPAGE_PCT_BY_ATTEMPT[trade.exit_attempt_count]
    price = get_exit_price(trade, trade.mark_price, slippage_pct)
    # The exchange applies its minimum at the limit price, which slippage lowers for a sale.
    minimum_price = round_price_up(MIN_ORDER_NOTIONAL_USD / size, trade.size_decimals)
    is_partial = bool(trade.target_size)
    return max(price, minimum_price) if is_partial else price


def end_exit_attempts(trade: Trade, size: Decimal) -> None:
    """Tell the owner. Only a position without a stop is tried again, its stop first."""
    reports.report_failed_exit(trade)
    trade.exit_attempt_count = trade.stop_attempt_count = 0
    if trade.unprotected_since is None:
        trade.target_size = None
        if trade.exit_cause == CloseCause.TAKE_PROFIT:
            trade.take_profit_price = None
    elif size * trade.mark_price < MIN_ORDER_NOTIONAL_USD:
        trade.retry_at = utc_now() + SMALL_POSITION_ROUND_DELAY
    else:
        unprotected_duration = utc_now() - trade.unprotected_since
        trade.retry_at = utc_now() + min(
            max(MIN_ROUND_DELAY, unprotected_duration), MAX_ROUND_DELAY
        )
