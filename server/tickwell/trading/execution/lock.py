"""The account lock: an expiring row that lets one process at a time act on an address."""

import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from functools import cached_property

from sqlalchemy import ColumnElement, or_, select, update
from sqlalchemy.exc import IntegrityError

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

# Renewed before each exchange request. It exceeds the lifetime of a signed action, so the actions
# of a process that lost the lock have expired before the next holder reads the account.
LOCK_LIFETIME = timedelta(seconds=10)
DEFAULT_WAIT_SECONDS = 20.0
POLL_INTERVAL_SECONDS = 0.05


class AccountBusyError(ApiError):
    """Another process holds the account lock, or took it over after it had expired."""

    def __init__(self) -> None:
        super().__init__(409, "account_busy", "Your exchange account is busy. Try again shortly.")


class LockedAccount:
    """An account whose lock this process holds, with the rows that the lock guards."""

    # The exchange's answer at the last observation.
    state: AccountState

    def __init__(self, row: TradingAccount, token: str) -> None:
        self.row = row
        self.address = row.address
        # False until an observation completes, and again after each action.
        self.is_observed = False
        # Whether reads may use the request budget that is reserved for stops and closes.
        self.is_urgent = False
        self._id = row.id
        self._token = token

    @cached_property
    def trades(self) -> list[Trade]:
        return list_unfinished_trades(self._id)

    @cached_property
    def ledgers(self) -> list[Ledger]:
        return list_current_ledgers(self._id)

    def list_active_trades(self, bot_id: str | None = None) -> list[Trade]:
        return [t for t in self.trades if t.is_active and bot_id in (None, t.bot_id)]

    def find_ledger(self, bot_id: str) -> Ledger | None:
        return next((ledger for ledger in self.ledgers if ledger.bot_id == bot_id), None)

    def commit(self) -> None:
        """Renew the lock and commit. If the lock was lost, roll back and raise instead."""
        self._commit_if_held(lock_expires_at=utc_now() + LOCK_LIFETIME)

    def prepare_request(self, *, is_priority: bool | None = None) -> ExchangeClient:
        """Commit, which releases the database connection, and return a client for one request."""
        self.commit()
        client = get_exchange_client()
        use_reserve = self.is_urgent if is_priority is None else is_priority
        return client.with_priority() if use_reserve else client

    def allocate_nonce(self) -> int:
        self.row.last_nonce = max(to_milliseconds(utc_now()), self.row.last_nonce + 1)
        return self.row.last_nonce

    def release(self) -> None:
        """Free the lock and commit. If the lock was lost, roll back and raise instead."""
        self._commit_if_held(lock_token=None, lock_expires_at=None)

    def _commit_if_held(self, **lock_values: object) -> None:
        is_held = (TradingAccount.id == self._id) & (TradingAccount.lock_token == self._token)
        if not update_account(is_held, **lock_values):
            db.session.rollback()
            raise AccountBusyError
        db.session.commit()


@contextmanager
def lock_account(
    address: str, wait_seconds: float = DEFAULT_WAIT_SECONDS
) -> Iterator[LockedAccount]:
    """Hold the lock of `address`. It commits on entry and exit, and is not reentrant."""
    account = acquire_lock(address, wait_seconds)
    try:
        yield account
        account.release()
    except Exception:
        db.session.rollback()
        with suppress(AccountBusyError):
            account.release()
        raise


def is_account_at(address: str) -> ColumnElement[bool]:
    network = get_settings().exchange_network
    return (TradingAccount.address == address) & (TradingAccount.network == network)


def acquire_lock(address: str, wait_seconds: float) -> LockedAccount:
    token = generate_id()
    deadline = time.monotonic() + wait_seconds
    db.session.commit()
    while (row := try_lock(address, token)) is None:
        if create_missing_account(address):
            continue
        if time.monotonic() >= deadline:
            raise AccountBusyError
        time.sleep(POLL_INTERVAL_SECONDS)
    return LockedAccount(row, token)


def try_lock(address: str, token: str) -> TradingAccount | None:
    """Return the account's row, or None if it is locked or does not exist."""
    now, row = utc_now(), None
    is_free = or_(TradingAccount.lock_token.is_(None), TradingAccount.lock_expires_at < now)
    if update_account(
        is_account_at(address) & is_free, lock_token=token, lock_expires_at=now + LOCK_LIFETIME
    ):
        query = select(TradingAccount).where(is_account_at(address))
        row = db.session.scalars(query.execution_options(populate_existing=True)).one()
    db.session.commit()
    return row


def create_missing_account(address: str) -> bool:
    """Return whether `address` had no row."""
    is_missing = db.session.scalar(select(TradingAccount.id).where(is_account_at(address))) is None
    if is_missing:
        with suppress(IntegrityError), db.session.begin_nested():
            db.session.add(TradingAccount(address=address, network=get_settings().exchange_network))
    db.session.commit()
    return is_missing


def update_account(condition: ColumnElement[bool], **values: object) -> bool:
    """Return whether an account row matched `condition`."""
    statement = update(TradingAccount).where(condition).values(values)
    return db.session.connection().execute(statement).rowcount > 0
