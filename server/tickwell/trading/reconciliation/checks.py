"""The work done on one account, under its lock."""

import logging
from datetime import timedelta

from tickwell.database import utc_now
from tickwell.exchange.errors import ExchangeError
from tickwell.ledger.daily_loss import start_day
from tickwell.ledger.valuation import mark_to_market
from tickwell.market.exchange_client import get_exchange_client
from tickwell.market.prices import get_market_snapshot, is_snapshot_stale
from tickwell.trading.execution import lock_account
from tickwell.trading.execution.lock import LockedAccount
from tickwell.trading.execution.sweep import sweep_account
from tickwell.trading.execution.synchronization import STATE_READ_INTERVAL, synchronize_account

logger = logging.getLogger(__name__)

LOCK_WAIT_SECONDS = 0.5
# A routine read that has found no request budget for this long takes it from the reserve.
MAX_STATE_AGE = STATE_READ_INTERVAL + timedelta(seconds=30)
# A sweep rarely costs more than 84, and must leave the 100 that a cycle waits for.
SWEEP_SPARE_WEIGHT = 184
# The weight of a peak counts for this long.
SWEEP_POSTPONEMENT = timedelta(minutes=1)
MAX_SWEEP_AGE = timedelta(hours=2)


def check_account(address: str, *, is_urgent: bool = False) -> None:
    """Raises AccountBusyError. After an exchange error, the account is due again shortly."""
    with lock_account(address, LOCK_WAIT_SECONDS) as account:
        account.is_urgent = is_urgent or is_position_at_risk(account)
        if is_sweep_due(account) and should_postpone_sweep(account):
            account.row.next_sweep_at = utc_now() + SWEEP_POSTPONEMENT
        try:
            if is_sweep_due(account):
                sweep_account(account)
            else:
                synchronize_account(account)
        except ExchangeError as error:
            logger.warning("Checking account_id=%s failed: %s", account.row.id, error)


def is_sweep_due(account: LockedAccount) -> bool:
    return account.row.next_sweep_at is not None and account.row.next_sweep_at <= utc_now()


def should_postpone_sweep(account: LockedAccount) -> bool:
    """Cycles get a scarce budget first, until the last sweep is MAX_SWEEP_AGE old."""
    swept_until = account.row.funding_cursor
    if swept_until is None or utc_now() - swept_until >= MAX_SWEEP_AGE:
        return False
    return get_exchange_client().transport.rate_limiter.get_wait_seconds(SWEEP_SPARE_WEIGHT) > 0


def is_position_at_risk(account: LockedAccount) -> bool:
    state_read_at = account.row.state_read_at
    is_overdue = state_read_at is None or utc_now() - state_read_at > MAX_STATE_AGE
    return any(
        is_overdue
        or trade.unprotected_since
        or trade.target_size is not None
        or trade.resting_entry
        or trade.entry.reported_size > trade.entry.filled_size
        for trade in account.trades
    )


def start_account_day(address: str) -> None:
    """Value open positions at the shared prices of 00:00 UTC, without reading the account."""
    snapshot = get_market_snapshot()
    if is_snapshot_stale(snapshot):
        return
    mark_prices = {symbol: market.mark_price for symbol, market in snapshot.markets.items()}
    with lock_account(address, LOCK_WAIT_SECONDS) as account:
        mark_to_market(account.ledgers, account.trades, mark_prices)
        for ledger in account.ledgers:
            start_day(ledger, account.trades, account.row.equity_usd)
