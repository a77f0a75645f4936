"""Selects accounts by their stored check times, so that a lost task is only a delay."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Row, delete, exists, or_, select, update

from tickwell.config import get_settings
from tickwell.database import generate_id, utc_now
from tickwell.extensions import db
from tickwell.ledger.models import Fill, Ledger, Trade, TradeStatus, TradingAccount, Transfer
from tickwell.ledger.queries import IS_ACTIVE_TRADE
from tickwell.trading.execution.lock import is_account_at

# A check that has not started by then is enqueued again.
CLAIM_LIFETIME = timedelta(seconds=4)
# Checking every account at once would queue an urgent check behind all of them.
START_CHECK_SPACING = timedelta(milliseconds=50)


def is_on_current_network() -> ColumnElement[bool]:
    return TradingAccount.network == get_settings().exchange_network


def claim_due_addresses() -> list[str]:
    now = utc_now()
    is_due = (TradingAccount.next_check_at <= now) & TradingAccount.lock_token.is_(None)
    has_crashed_holder = TradingAccount.lock_expires_at < now
    addresses = db.session.scalars(
        select(TradingAccount.address)
        .where(or_(is_due, has_crashed_holder), is_on_current_network())
        .order_by(TradingAccount.next_check_at)
    ).all()
    claimed_addresses = claim_addresses(addresses)
    return [address for address in addresses if address in claimed_addresses]


def claim_addresses(addresses: Collection[str]) -> set[str]:
    """Return the claimed addresses: all except those whose row is in an open transaction.

    A wait for the transaction of a stalled process would delay the checks of every account.
    """
    rows: Sequence[Row[str, str]] = []
    if addresses:
        rows = db.session.execute(
            select(TradingAccount.id, TradingAccount.address)
            .where(TradingAccount.address.in_(addresses), is_on_current_network())
            .with_for_update(skip_locked=True)
        ).all()
    if rows:
        statement = update(TradingAccount).where(TradingAccount.id.in_([row.id for row in rows]))
        db.session.connection().execute(statement.values(next_check_at=utc_now() + CLAIM_LIFETIME))
    db.session.commit()
    return {row.address for row in rows}


def set_check_time(address: str, check_at: datetime, *conditions: ColumnElement[bool]) -> None:
    statement = update(TradingAccount).where(is_account_at(address), *conditions)
    db.session.connection().execute(statement.values(next_check_at=check_at))
    db.session.commit()


def schedule_accounts_in_use() -> None:
    """Bring forward the check of each account with a running bot or a trade, the latter first."""
    has_trade = exists().where(Trade.account_id == TradingAccount.id, IS_ACTIVE_TRADE)
    addresses = db.session.scalars(
        select(TradingAccount.address)
        .where(TradingAccount.next_check_at.is_not(None), is_on_current_network())
        .order_by(has_trade.desc())
    ).all()
    now = utc_now()
    for index, address in enumerate(addresses):
        check_at = now + index * START_CHECK_SPACING
        set_check_time(address, check_at, TradingAccount.next_check_at > check_at)


def list_addresses_with_positions() -> list[str]:
    has_position = exists().where(
        Trade.account_id == TradingAccount.id, Trade.status == TradeStatus.OPEN
    )
    statement = select(TradingAccount.address).where(has_position, is_on_current_network())
    return list(db.session.scalars(statement))


def delete_unused_accounts() -> None:
    # The id gives the creation time of a row whose state was never read.
    cutoff = utc_now() - timedelta(days=1)
    is_unread = TradingAccount.state_read_at.is_(None) & (TradingAccount.id < generate_id(cutoff))
    delete_unreferenced_accounts((TradingAccount.state_read_at < cutoff) | is_unread)


def delete_unreferenced_accounts(condition: ColumnElement[bool]) -> None:
    """Delete the matching addresses, with their fills and transfers, that no ledger refers to."""
    has_ledger = exists().where(Ledger.account_id == TradingAccount.id)
    account_ids = db.session.scalars(
        select(TradingAccount.id)
        .where(~has_ledger, condition, TradingAccount.lock_token.is_(None))
        .with_for_update()
    ).all()
    db.session.execute(delete(Fill).where(Fill.account_id.in_(account_ids)))
    db.session.execute(delete(Transfer).where(Transfer.account_id.in_(account_ids)))
    db.session.execute(delete(TradingAccount).where(TradingAccount.id.in_(account_ids)))
    db.session.commit()
