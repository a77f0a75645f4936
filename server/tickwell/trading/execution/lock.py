"""The account lock: an expiring row that lets one process at a time act on an address.

The holder commits only together with an UPDATE that checks its token, so a process that has lost
the lock writes nothing. A lock that expires marks a crash, and makes its account due for a check.

A stalled holder must not wait for the next one while it has rows locked, or the two deadlock. So a
transaction that begins late renews the lock first, and one that outlasts the lock is abandoned.
"""

import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Connection, bindparam, event, or_, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session, SessionTransaction

from tickwell.config import get_settings
from tickwell.database import generate_id, utc_now
from tickwell.errors import ApiError
from tickwell.exchange.client import ExchangeClient
from tickwell.exchange.timestamps import to_milliseconds
from tickwell.exchange.types import AccountState
from tickwell.extensions import db
from tickwell.ledger.models import Ledger, Trade, TradingAccount
from tickwell.ledger.queries import list_current_ledgers, list_unfinished_trades
from tickwell.market.exchange_client import get_exchange_client

# Renewed before each action. It exceeds the lifetime of a signed action, so the actions of a
# process that lost the lock have expired before the next holder reads the account.
LOCK_LIFETIME = timedelta(seconds=7)
# A read renews an older lock. With the request's timeout, this stays below LOCK_LIFETIME.
RENEWAL_INTERVAL = timedelta(seconds=1)
DEFAULT_WAIT_SECONDS = 20.0
POLL_INTERVAL_SECONDS = 0.05
# Keys of `Session.info`.
HAS_CONNECTION_KEY = "has_connection"
LOCKED_ACCOUNT_KEY = "locked_account"

IS_GIVEN_ACCOUNT = (TradingAccount.address == bindparam("account_address")) & (
    TradingAccount.network == bindparam("account_network")
)
SELECT_ACCOUNT = (
    select(TradingAccount).where(IS_GIVEN_ACCOUNT).execution_options(populate_existing=True)
)
# These two set the columns that their parameters name.
UPDATE_FREE_ACCOUNT = update(TradingAccount).where(
    IS_GIVEN_ACCOUNT,
    or_(TradingAccount.lock_token.is_(None), TradingAccount.lock_expires_at < bindparam("now")),
)
UPDATE_HELD_ACCOUNT = update(TradingAccount).where(
    TradingAccount.id == bindparam("account_id"), TradingAccount.lock_token == bindparam("token")
)
FREE_LOCK_VALUES = {"lock_token": None, "lock_expires_at": None}


class AccountBusyError(ApiError):
    """Another process holds the account lock, or took it over after it had expired."""

    def __init__(self) -> None:
        super().__init__(409, "account_busy", "Your exchange account is busy. Try again shortly.")


class LockedAccount:
    """An account whose lock this process holds, with the rows that the lock guards."""

    # The exchange's answer at the last observation.
    state: AccountState

    def __init__(self, row: TradingAccount, locked_at: datetime) -> None:
        # The UPDATE that checks the lock writes this row's changes, so the session must not.
        db.session.expunge(row)
        self.row = row
        self.address = row.address
        self.ledgers = list_current_ledgers(row.id)
        self.trades = list_unfinished_trades(row.id)
        # False until an observation completes, and again after each action.
        self.is_observed = False
        # Whether reads may use the request budget that is reserved for stops and closes.
        self.is_urgent = False
        self._stored_values = get_column_values(row)
        self._renewed_at = locked_at

    def list_active_trades(self, bot_id: str | None = None) -> list[Trade]:
        return [t for t in self.trades if t.is_active and bot_id in (None, t.bot_id)]

    def find_ledger(self, bot_id: str) -> Ledger | None:
        return next((ledger for ledger in self.ledgers if ledger.bot_id == bot_id), None)

    def renew_if_due(self) -> None:
        """Call before a read. It also commits if that frees a database connection."""
        is_renewal_due = utc_now() - self._renewed_at >= RENEWAL_INTERVAL
        if is_renewal_due or db.session.info.get(HAS_CONNECTION_KEY):
            self.commit()

    def prepare_read(self, *, is_priority: bool | None = None) -> ExchangeClient:
        """Return a client for one read."""
        self.renew_if_due()
        return get_client(self.is_urgent if is_priority is None else is_priority)

    def prepare_action(self, *, is_priority: bool) -> ExchangeClient:
        """Commit, which stores the action's orders and nonce, and return a client to send it."""
        self.commit()
        return get_client(is_priority)

    def allocate_nonce(self) -> int:
        self.row.last_nonce = max(to_milliseconds(utc_now()), self.row.last_nonce + 1)
        return self.row.last_nonce

    def commit(self) -> None:
        """Renew the lock and commit. If the lock was lost, roll back and raise instead."""
        self._commit_if_held(self._get_changed_values())
        self._stored_values = get_column_values(self.row)

    def release(self) -> None:
        """Free the lock and commit. If the lock was lost, roll back and raise instead."""
        self._commit_if_held(self._get_changed_values() | FREE_LOCK_VALUES)

    def roll_back_and_release(self) -> None:
        """Discard all changes except the time of the next check, which retries the work."""
        db.session.rollback()
        values = {k: v for k, v in self._get_changed_values().items() if k == "next_check_at"}
        with suppress(AccountBusyError):
            self._commit_if_held(values | FREE_LOCK_VALUES)

    def renew_after_stall(self, connection: Connection) -> None:
        if utc_now() - self._renewed_at >= LOCK_LIFETIME / 2:
            self._update_if_held(connection, {})

    def require_unexpired_lock(self) -> None:
        if utc_now() - self._renewed_at >= LOCK_LIFETIME:
            raise AccountBusyError

    def _get_changed_values(self) -> dict[str, Any]:
        values = get_column_values(self.row)
        return {name: value for name, value in values.items() if value != self._stored_values[name]}

    def _commit_if_held(self, values: dict[str, Any]) -> None:
        try:
            connection = db.session.connection()
            self.require_unexpired_lock()
            self._update_if_held(connection, values)
        except AccountBusyError:
            db.session.rollback()
            raise
        db.session.commit()

    def _update_if_held(self, connection: Connection, values: dict[str, Any]) -> None:
        """Write `values`, and renew the lock unless they free it."""
        now = utc_now()
        key = {"account_id": self.row.id, "token": self.row.lock_token}
        parameters = key | {"lock_expires_at": now + LOCK_LIFETIME} | values
        if not connection.execute(UPDATE_HELD_ACCOUNT, parameters).rowcount:
            raise AccountBusyError
        self._renewed_at = now


@contextmanager
def lock_account(
    address: str, wait_seconds: float = DEFAULT_WAIT_SECONDS
) -> Iterator[LockedAccount]:
    """Hold the lock of `address`. It commits on entry and exit, and is not reentrant."""
    account = acquire_lock(address, wait_seconds)
    db.session.info[LOCKED_ACCOUNT_KEY] = account
    try:
        yield account
        account.release()
    except Exception:
        account.roll_back_and_release()
        raise
    finally:
        del db.session.info[LOCKED_ACCOUNT_KEY]


def is_account_at(address: str) -> ColumnElement[bool]:
    network = get_settings().exchange_network
    return (TradingAccount.address == address) & (TradingAccount.network == network)


def acquire_lock(address: str, wait_seconds: float) -> LockedAccount:
    deadline = time.monotonic() + wait_seconds
    db.session.commit()
    while (account := try_lock(address)) is None:
        if create_missing_account(address):
            continue
        if time.monotonic() >= deadline:
            raise AccountBusyError
        time.sleep(POLL_INTERVAL_SECONDS)
    return account


def try_lock(address: str) -> LockedAccount | None:
    """Return None if the account is locked or does not exist."""
    # The wait for a connection must not count toward the lock's lifetime.
    connection = db.session.connection()
    now, account = utc_now(), None
    key = {"account_address": address, "account_network": get_settings().exchange_network}
    values = {"now": now, "lock_token": generate_id(), "lock_expires_at": now + LOCK_LIFETIME}
    if connection.execute(UPDATE_FREE_ACCOUNT, key | values).rowcount:
        account = LockedAccount(db.session.scalars(SELECT_ACCOUNT, key).one(), now)
    db.session.commit()
    return account


def create_missing_account(address: str) -> bool:
    """Return whether `address` had no row."""
    is_missing = db.session.scalar(select(TradingAccount.id).where(is_account_at(address))) is None
    if is_missing:
        with suppress(IntegrityError), db.session.begin_nested():
            db.session.add(TradingAccount(address=address, network=get_settings().exchange_network))
    db.session.commit()
    return is_missing


def get_column_values(row: TradingAccount) -> dict[str, Any]:
    return {column.key: getattr(row, column.key) for column in TradingAccount.__table__.columns}


def get_client(is_priority: bool) -> ExchangeClient:
    client = get_exchange_client()
    return client.with_priority() if is_priority else client


@event.listens_for(db.session, "after_begin")
def handle_connection_checkout(session: Session, _: Any, connection: Connection) -> None:
    session.info[HAS_CONNECTION_KEY] = True
    if account := session.info.get(LOCKED_ACCOUNT_KEY):
        account.renew_after_stall(connection)


@event.listens_for(db.session, "before_flush")
def handle_flush(session: Session, *_: Any) -> None:
    account = session.info.get(LOCKED_ACCOUNT_KEY)
    # A flush without a connection begins a transaction, which `renew_after_stall` covers.
    if account and session.info.get(HAS_CONNECTION_KEY):
        account.require_unexpired_lock()


@event.listens_for(db.session, "after_transaction_end")
def handle_connection_release(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(HAS_CONNECTION_KEY, None)
