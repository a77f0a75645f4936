"""The periodic read of everything that an account's state does not reveal.

A list costs ten times the weight of the state, so it is read only if it can have changed.
"""

from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import exists, or_, select

from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.errors import ApiError
from tickwell.exchange.timestamps import EPOCH
from tickwell.extensions import db
from tickwell.ledger.cash_flows import apply_funding, apply_transfers
from tickwell.ledger.daily_loss import get_day_start
from tickwell.ledger.models import Ledger, Order, OrderStatus, Trade, TradeStatus
from tickwell.ledger.queries import get_current_ledger, has_active_trades
from tickwell.ledger.valuation import record_equity_point
from tickwell.trading.execution.allowance import SWEEP_ESTIMATE_AGE, refresh_allowance
from tickwell.trading.execution.lock import LockedAccount
from tickwell.trading.execution.observation import import_fills, update_trades
from tickwell.trading.execution.order_status import read_open_orders
from tickwell.trading.execution.positions import has_missing_fills
from tickwell.trading.execution.synchronization import (
    SLOW_RETRY_DELAY,
    STATE_READ_INTERVAL,
    SWEEP_INTERVAL,
    schedule_retry,
    synchronize_account,
)

# Cursors stay this far behind, because the exchange can publish a row after its timestamp.
CURSOR_OVERLAP = timedelta(minutes=2)
# Covers the exchange's rounding. Smaller transfers add up until they exceed it.
EQUITY_TOLERANCE_USD = Decimal("0.01")


def sweep_account(account: LockedAccount) -> None:
    """Synchronize, then import fills, funding and transfers. Raises ExchangeError."""
    row = account.row
    row.next_sweep_at = utc_now() + SLOW_RETRY_DELAY
    synchronize_account(account, account.trades)

    # Positions are safe now, and the remaining reads must leave the reserved budget alone.
    account.is_urgent = False
    if account.trades:
        schedule_retry(account)
    import_fills_and_funding(account)
    if should_read_open_orders(account):
        read_open_orders(account)
    import_transfers(account)
    refresh_allowance(account, SWEEP_ESTIMATE_AGE)

    # Synchronization schedules the next sweep if the account is still in use.
    row.next_sweep_at = None
    update_trades(account)
    synchronize_account(account)


def import_fills_and_funding(account: LockedAccount) -> None:
    row, read_at = account.row, account.state.read_at
    since = row.funding_cursor or read_at
    payments = []
    if has_traded_since(account, since):
        payments = account.prepare_read().fetch_funding(account.address, since)
    # The bots' quantities are known up to `read_at`; the next sweep gets later payments.
    payments = [payment for payment in payments if payment.paid_at <= read_at]

    # Manual trades that leave a position's size and entry price as they were still cost fees.
    new_funding_usd = sum(p.amount_usd for p in payments if p.paid_at > since + CURSOR_OVERLAP)
    if has_base_equity_changed(account, get_base_equity(account) - new_funding_usd):
        import_fills(account)
    if any(has_missing_fills(trade, account.state) for trade in account.list_active_trades()):
        # A trade's share of a payment follows from its fills, so a later sweep books it.
        return
    apply_funding(row, payments)
    row.funding_cursor = read_at - CURSOR_OVERLAP


def should_read_open_orders(account: LockedAccount) -> bool:
    """Whether an order that was taken for cancelled or rejected awaits confirmation."""
    read_at = account.row.open_orders_read_at or EPOCH
    if utc_now() - read_at < SWEEP_INTERVAL:
        return False
    has_ended_order = exists().where(
        Order.account_id == account.row.id,
        Order.finished_at >= read_at - CURSOR_OVERLAP,
        Order.status != OrderStatus.FILLED,
    )
    return bool(db.session.scalar(select(has_ended_order)))


def import_transfers(account: LockedAccount) -> None:
    """Read transfers until their cursor is past the last change of equity that no bot caused.

    Without such a change, the transfers since the cursor are none or add up to zero.
    """
    row, read_at = account.row, account.state.read_at
    base_equity_usd = get_base_equity(account)
    if row.transfers_cursor is None:
        row.base_equity_usd, row.transfers_cursor = base_equity_usd, read_at - CURSOR_OVERLAP
        return
    if has_base_equity_changed(account, base_equity_usd):
        row.base_equity_usd, row.base_equity_changed_at = base_equity_usd, read_at
    if row.base_equity_changed_at and row.base_equity_changed_at >= row.transfers_cursor:
        transfers = account.prepare_read().fetch_transfers(account.address, row.transfers_cursor)
        apply_transfers(row, account.ledgers, transfers)
        row.transfers_cursor = read_at - CURSOR_OVERLAP


def get_base_equity(account: LockedAccount) -> Decimal:
    """Return the account's equity less its bots' PnL."""
    return account.row.equity_usd - sum(ledger.pnl_usd for ledger in account.ledgers)


def has_base_equity_changed(account: LockedAccount, base_equity_usd: Decimal) -> bool:
    return abs(base_equity_usd - account.row.base_equity_usd) >= EQUITY_TOLERANCE_USD


def has_traded_since(account: LockedAccount, since: datetime) -> bool:
    is_recent = or_(Trade.status == TradeStatus.OPEN, Trade.closed_at >= since)
    has_recent_trade = exists().where(Trade.account_id == account.row.id, is_recent)
    return bool(account.trades or db.session.scalar(select(has_recent_trade)))


def open_ledger(account: LockedAccount, bot: Bot) -> Ledger:
    """Return the bot's up-to-date ledger on this account, which its first Start here creates."""
    sweep_account(account)
    ledger = account.find_ledger(bot.id) or create_ledger(account, bot)
    bot.starting_equity_usd = ledger.starting_equity_usd

    # The bot is not running yet, so synchronization took the account for idle.
    row, now = account.row, utc_now()
    row.next_sweep_at = now + SWEEP_INTERVAL
    row.next_check_at = row.next_check_at or now + STATE_READ_INTERVAL
    account.commit()
    return ledger


def create_ledger(account: LockedAccount, bot: Bot) -> Ledger:
    if has_active_trades(bot_id=bot.id):
        reason = "This bot has a position or an order on your previous account. Close it first."
        raise ApiError(409, "position_open", reason)
    equity_usd = account.state.equity_usd
    # A ledger keeps its starting equity, and a zero would give it no ROI and no daily loss limit.
    if equity_usd <= 0:
        reason = "Your exchange account has no collateral in perps. Add some, then start again."
        raise ApiError(409, "no_collateral", reason)
    if previous_ledger := get_current_ledger(bot.id):
        previous_ledger.closed_at = utc_now()
    ledger = Ledger(
        user_id=bot.user_id,
        bot_id=bot.id,
        account_id=account.row.id,
        address=account.address,
        network=account.row.network,
        started_at=account.state.read_at,
        starting_equity_usd=equity_usd,
        day_started_at=get_day_start(utc_now()),
        day_start_account_equity_usd=equity_usd,
    )
    account.ledgers.append(ledger)
    db.session.add(ledger)
    db.session.flush()
    record_equity_point(ledger, equity_usd)
    return ledger
