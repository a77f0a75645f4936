"""Spends spare request budget on accounts with a resting entry.

A wick between two price samples can fill part of an entry, which leaves its attached stop inactive.
"""

from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select

from tickwell.config import get_settings
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.ledger.models import Order, OrderRole, Trade, TradingAccount
from tickwell.ledger.queries import IS_ACTIVE_TRADE
from tickwell.market.exchange_client import get_exchange_client
from tickwell.market.prices import get_cached_mark_prices
from tickwell.trading.reconciliation.schedule import is_on_current_network

# While less than this share of the budget is in use, an account is read once its state is this old.
MAX_STATE_AGE_BY_BUDGET_PCT = {25: timedelta(seconds=4), 50: timedelta(seconds=9)}
# The status of the entry and the state of the account.
POLL_WEIGHT = 4

IS_RESTING_ENTRY = (
    (Order.trade_id == Trade.id) & (Order.role == OrderRole.ENTRY) & Order.finished_at.is_(None)
)
SELECT_RESTING_ENTRIES = (
    select(TradingAccount.address, TradingAccount.state_read_at, Trade.symbol, Order.limit_price)
    .join_from(Trade, Order, IS_RESTING_ENTRY)
    .join(TradingAccount, TradingAccount.id == Trade.account_id)
    .where(IS_ACTIVE_TRADE, TradingAccount.lock_token.is_(None))
)


def list_addresses_to_poll() -> set[str]:
    """Return the due accounts that the spare budget covers, those of the nearest entries first."""
    entries = list(db.session.execute(SELECT_RESTING_ENTRIES.where(is_on_current_network())))
    db.session.commit()
    if not entries:
        return set()
    mark_prices = get_cached_mark_prices()
    entries.sort(key=lambda row: get_distance(row.limit_price, mark_prices.get(row.symbol)))

    used_weight = get_exchange_client().transport.rate_limiter.get_used_weight()
    addresses: set[str] = set()
    for budget_pct, max_age in MAX_STATE_AGE_BY_BUDGET_PCT.items():
        spare_weight = get_settings().exchange_weight_limit * budget_pct // 100 - used_weight
        for entry in entries:
            is_due = utc_now() - entry.state_read_at >= max_age
            if is_due and (len(addresses) + 1) * POLL_WEIGHT <= spare_weight:
                addresses.add(entry.address)
    return addresses


def get_distance(limit_price: Decimal, mark_price: Decimal | None) -> Decimal:
    return abs(mark_price / limit_price - 1) if mark_price else Decimal(0)
