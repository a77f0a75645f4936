"""Reads the exchange and updates the ledger. Nothing here sends an action."""

import logging
from datetime import timedelta
from decimal import Decimal

from tickwell.database import utc_now
from tickwell.exchange.errors import ExchangeError
from tickwell.exchange.types import AccountState
from tickwell.ledger import valuation
from tickwell.ledger.daily_loss import get_day_start, start_day
from tickwell.ledger.fills import apply_fills, finish_trade
from tickwell.ledger.models import CloseCause, Order, OrderRole, Trade, TradeStatus
from tickwell.trading.execution import positions
from tickwell.trading.execution.lock import LockedAccount
from tickwell.trading.execution.order_status import has_expired, refresh_orders
from tickwell.trading.execution.reports import report_fills
from tickwell.trading.execution.triggers import anchor_triggers

logger = logging.getLogger(__name__)

MAX_FILL_DELAY = timedelta(minutes=10)


def observe_account(
    account: LockedAccount, trades: list[Trade], *, include_take_profit: bool = True
) -> None:
    """Read the orders of `trades`, then the account state, then any new fills.

    In this order, each answer is at least as new as the one that it has to explain.
    """
    account.is_observed = False
    unknown_orders = read_orders_and_state(account, trades, include_take_profit)
    if any(has_expired(account, order) for order in unknown_orders):
        # The exchange's clock is past their expiry now, so their next status is final.
        read_orders_and_state(account, trades, include_take_profit)
    if any(has_position_changed(trade, account.state) for trade in account.list_active_trades()):
        account.is_urgent = True
        try:
            import_fills(account)
        except ExchangeError as error:
            # Stops are sized from the order statuses until the fills can be read.
            logger.warning("Importing fills of account_id=%s failed: %s", account.row.id, error)
    update_trades(account)
    account.is_observed = True


def read_orders_and_state(
    account: LockedAccount, trades: list[Trade], include_take_profit: bool
) -> list[Order]:
    """Return the orders that the exchange does not know but could still receive."""
    unknown_orders = []
    for trade in trades:
        unknown_orders += refresh_orders(account, trade, include_take_profit=include_take_profit)
    read_state(account)
    return unknown_orders


def read_state(account: LockedAccount) -> None:
    row = account.row
    state = account.prepare_read().fetch_account_state(account.address)
    mark_prices = get_mark_prices(state)

    # The day starts from whichever read is nearer to 00:00 UTC: this one or the previous.
    day_start = get_day_start(utc_now())
    if row.state_read_at and day_start - row.state_read_at < utc_now() - day_start:
        for ledger in account.ledgers:
            start_day(ledger, account.trades, row.equity_usd)
    valuation.mark_to_market(account.ledgers, account.trades, mark_prices)
    for ledger in account.ledgers:
        start_day(ledger, account.trades, state.equity_usd)

    account.state = state
    row.equity_usd = state.equity_usd
    row.state_read_at = state.read_at
    if not account.list_active_trades():
        # No earlier fill can belong to a later trade.
        row.fills_cursor = state.read_at


def get_mark_prices(state: AccountState) -> dict[str, Decimal]:
    return {symbol: abs(p.notional_usd / p.size) for symbol, p in state.positions.items() if p.size}


def get_account_entry_price(trade: Trade, state: AccountState) -> Decimal | None:
    position = state.positions.get(trade.symbol)
    return valuation.round_amount(position.entry_price) if position else None


def has_position_changed(trade: Trade, state: AccountState) -> bool:
    # The entry price reveals manual trades that cancel out in size.
    has_new_entry_price = trade.account_entry_price != get_account_entry_price(trade, state)
    return has_new_entry_price or positions.has_missing_fills(trade, state)


def import_fills(account: LockedAccount) -> None:
    row, trades = account.row, account.list_active_trades()
    if not trades or row.fills_cursor is None:
        return
    fills = account.prepare_read().fetch_fills(account.address, row.fills_cursor)
    applied_fills = apply_fills(row, trades, fills)
    row.fills_cursor = max([row.fills_cursor, *(fill.filled_at for fill in fills)])
    for applied_fill in applied_fills:
        applied_fill.trade.retry_at = None
        if applied_fill.close_cause is None:
            anchor_triggers(applied_fill.trade)
    for trade in trades:
        trade.account_entry_price = get_account_entry_price(trade, account.state)
        discard_vanished_size(trade, account.state)
    valuation.mark_to_market(account.ledgers, account.trades, {})
    report_fills(applied_fills)

    if any(positions.has_missing_fills(trade, account.state) for trade in trades):
        # The fills can be newer than the state.
        read_state(account)


def discard_vanished_size(trade: Trade, state: AccountState) -> None:
    """Stop waiting for fills that never arrive, so that a vanished position does not stay open."""
    if trade.fills_missing_since is None or utc_now() - trade.fills_missing_since < MAX_FILL_DELAY:
        return
    own_size = positions.get_own_size(trade, state)
    if not positions.has_missing_fills(trade, state) or own_size > trade.size:
        return
    logger.error("No fill explains size=%s of trade_id=%s", trade.size - own_size, trade.id)
    trade.closed_size += trade.size - own_size
    trade.size = own_size
    trade.close_cause = None if own_size else CloseCause.MANUAL
    trade.account_size = positions.get_account_size(trade, state)
    for order in trade.orders:
        order.reported_size = order.filled_size


def update_trades(account: LockedAccount) -> None:
    for trade in account.list_active_trades():
        update_trade(trade, account.state)
    for ledger in account.ledgers:
        if valuation.is_equity_point_due(ledger):
            valuation.record_equity_point(ledger, account.row.equity_usd)


def update_trade(trade: Trade, state: AccountState) -> None:
    now = utc_now()
    has_missing_fills = positions.has_missing_fills(trade, state)
    trade.fills_missing_since = (trade.fills_missing_since or now) if has_missing_fills else None

    own_size = positions.get_own_size(trade, state)
    is_unprotected = own_size and not positions.list_covering_triggers(trade, OrderRole.STOP, state)
    if is_unprotected and trade.unprotected_since is None:
        # A delay that was set while the position was safe no longer applies.
        trade.retry_at = None
    trade.unprotected_since = (trade.unprotected_since or now) if is_unprotected else None
    liquidation_price = state.positions[trade.symbol].liquidation_price if own_size else None
    trade.liquidation_price = liquidation_price and valuation.round_amount(liquidation_price)

    if trade.size or has_missing_fills:
        return
    if not trade.entry.is_working:
        finish_trade(trade)
    elif trade.status == TradeStatus.OPEN:
        # The filled part was closed, so the remainder must not open the position again.
        trade.is_entry_cancel_requested = True
