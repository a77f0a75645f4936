"""Brings an account to its desired state, from whatever state it is in.

A decision, Stop or close only records what is desired on a trade and then runs this procedure.
Reconciliation runs the same procedure, so a crash or timeout at any point needs no other recovery.
"""

import logging
from datetime import datetime, timedelta

from sqlalchemy import bindparam, select

from tickwell.bots.models import Bot, BotState
from tickwell.database import utc_now
from tickwell.exchange.errors import ExchangeError
from tickwell.extensions import db
from tickwell.ledger.daily_loss import get_daily_loss
from tickwell.ledger.models import OrderStatus, Trade
from tickwell.trading.execution import exits, positions, reports, triggers
from tickwell.trading.execution.lock import LockedAccount
from tickwell.trading.execution.observation import observe_account
from tickwell.trading.execution.sending import SignerUnavailableError
from tickwell.trading.states import halt_bot

logger = logging.getLogger(__name__)

MAX_PASS_COUNT = 10
MAX_QUICK_RETRY_COUNT = 10
RETRY_DELAY = timedelta(seconds=2)
# For failures that put no position at risk, or that only the owner can resolve.
SLOW_RETRY_DELAY = timedelta(minutes=1)
# Just above five minutes, so that the cycles of a five-minute bot make these reads unnecessary.
STATE_READ_INTERVAL = timedelta(minutes=5, seconds=5)
# A sweep that waits 10 minutes for spare request budget is still within the hour.
SWEEP_INTERVAL = timedelta(minutes=50)

SELECT_RUNNING_BOTS = select(Bot.id, Bot.max_daily_loss_pct).where(
    Bot.id.in_(bindparam("bot_ids")), Bot.state == BotState.RUNNING
)


def synchronize_account(account: LockedAccount, changed_trades: list[Trade] | None = None) -> None:
    """Observe and correct the account until it needs no action, then schedule its next check.

    `changed_trades` limits the first observation to trades that the caller has just acted on.
    The caller commits the last observation. Raises ExchangeError if the account cannot be read,
    after committing a retry.
    """
    schedule_retry(account)
    try:
        correct_account(account, changed_trades)
    except ExchangeError:
        account.commit()
        raise


def correct_account(account: LockedAccount, changed_trades: list[Trade] | None) -> None:
    if not account.is_observed:
        is_routine = changed_trades is None
        trades = account.trades if changed_trades is None else changed_trades
        observe_account(account, trades, include_take_profit=not is_routine)

    for _ in range(MAX_PASS_COUNT):
        has_running_bot = enforce_bot_states(account)
        changed_trades = [trade for trade in account.trades if correct_trade(account, trade)]
        if not changed_trades:
            break
        observe_account(account, changed_trades)
    schedule_next_check(account, has_running_bot)


def try_synchronize_account(
    account: LockedAccount, changed_trades: list[Trade] | None = None
) -> bool:
    """Return False if the exchange could not be read. Reconciliation then finishes the work."""
    try:
        synchronize_account(account, changed_trades)
    except ExchangeError as error:
        logger.warning("Synchronizing account_id=%s failed: %s", account.row.id, error)
        return False
    account.commit()
    return True


def enforce_bot_states(account: LockedAccount) -> bool:
    """Halt bots at their daily loss limit and end the entries of bots that are not running.

    Returns whether a bot is still running on the account.
    """
    bot_ids = [ledger.bot_id for ledger in account.ledgers]
    running_bots = db.session.execute(SELECT_RUNNING_BOTS, {"bot_ids": bot_ids})
    limits = {bot.id: bot.max_daily_loss_pct for bot in running_bots}
    for ledger in account.ledgers:
        if ledger.bot_id in limits and get_daily_loss(ledger, limits[ledger.bot_id]).is_reached:
            # Rows inserted so far share-lock the bot's row, which halt_bot locks exclusively.
            account.commit()
            halt_bot(db.session.get_one(Bot, ledger.bot_id))
            del limits[ledger.bot_id]
    for trade in account.list_active_trades():
        if trade.bot_id not in limits and trade.resting_entry:
            trade.is_entry_cancel_requested = True
    return bool(limits)


def correct_trade(account: LockedAccount, trade: Trade) -> bool:
    """Send the actions that the trade needs now, and return whether there were any."""
    if trade.retry_at and trade.retry_at > utc_now():
        return False
    trade.retry_at = None
    try:
        has_acted = send_corrections(account, trade)
    except SignerUnavailableError:
        reports.report_unavailable_signer(trade)
        trade.retry_at = utc_now() + SLOW_RETRY_DELAY
        return False
    except ExchangeError as error:
        logger.warning("An action for trade_id=%s failed: %s", trade.id, error)
        trade.consecutive_error_count += 1
        trade.retry_at = utc_now() + get_error_delay(trade)
        return True
    trade.consecutive_error_count = 0
    return has_acted


def send_corrections(account: LockedAccount, trade: Trade) -> bool:
    has_placed_trigger = triggers.place_stop(account, trade) or triggers.place_take_profit(
        account, trade
    )
    has_sent_exit = exits.send_exit(account, trade)
    has_cancelled_entry = exits.cancel_entry(account, trade)
    if has_placed_trigger or has_sent_exit or has_cancelled_entry:
        return True
    # A trigger is only cancelled on an observation that no action has made obsolete.
    return triggers.cancel_surplus_triggers(account, trade)


def get_error_delay(trade: Trade) -> timedelta:
    is_persistent = trade.consecutive_error_count > MAX_QUICK_RETRY_COUNT
    return SLOW_RETRY_DELAY if is_persistent and not trade.unprotected_since else RETRY_DELAY


def schedule_retry(account: LockedAccount) -> None:
    """Schedule a check that stands unless synchronization reaches its end."""
    account.row.next_check_at = utc_now() + (RETRY_DELAY if account.trades else SLOW_RETRY_DELAY)


def schedule_next_check(account: LockedAccount, has_running_bot: bool) -> None:
    row, now = account.row, utc_now()
    account.trades[:] = [t for t in account.trades if t.is_active or t.list_working_orders()]
    times = [get_retry_time(account, trade) for trade in account.trades]
    if has_running_bot or account.trades:
        row.next_sweep_at = row.next_sweep_at or now + SWEEP_INTERVAL
        times.append(now + STATE_READ_INTERVAL)
    row.next_check_at = min(filter(None, [*times, row.next_sweep_at]), default=None)


def get_retry_time(account: LockedAccount, trade: Trade) -> datetime | None:
    """Return when to continue with a trade that has not reached its desired state."""
    now = utc_now()
    if trade.retry_at:
        return trade.retry_at
    is_exiting = trade.target_size is not None and positions.get_own_size(trade, account.state)
    has_unresolved_order = any(
        positions.is_in_flight(trade, order)
        or (
            order.status == OrderStatus.PENDING and not positions.is_waiting_for_entry(trade, order)
        )
        for order in trade.list_working_orders()
    )
    if (
        is_exiting
        or has_unresolved_order
        or trade.unprotected_since
        or exits.is_entry_surplus(trade)
        or triggers.list_surplus_triggers(trade, account.state)
    ):
        return now + RETRY_DELAY
    if trade.is_active and trade.fills_missing_since:
        # Reading fills is expensive, so the delay doubles.
        return now + max(RETRY_DELAY, now - trade.fills_missing_since)
    return None
