import logging
from contextlib import suppress
from typing import Any

from celery import shared_task
from celery.signals import worker_ready

from tickwell.database import utc_now
from tickwell.exchange.errors import ExchangeError
from tickwell.trading.execution import AccountBusyError
from tickwell.trading.reconciliation import checks, entry_polling, price_watch, schedule

logger = logging.getLogger(__name__)


@shared_task
def reconcile_account(address: str, is_urgent: bool = False) -> None:
    try:
        checks.check_account(address, is_urgent=is_urgent)
    except AccountBusyError:
        # It is dispatched again as soon as the lock is free or has expired.
        schedule.set_check_time(address, utc_now())


@shared_task
def dispatch_due_checks() -> None:
    due_addresses = schedule.claim_due_addresses()
    for address in due_addresses:
        enqueue_check(address)
    for address in entry_polling.list_addresses_to_poll().difference(due_addresses):
        enqueue_check(address)


@shared_task
def watch_mark_prices() -> None:
    try:
        addresses = price_watch.claim_affected_addresses()
    except ExchangeError as error:
        logger.warning("No mark prices to watch: %s", error)
        return
    for address in addresses:
        reconcile_account.delay(address, is_urgent=True)


@shared_task
def reconcile_accounts_in_use() -> None:
    schedule.schedule_accounts_in_use()
    dispatch_due_checks.delay()


@shared_task
def start_trading_day() -> None:
    """Other ledgers need no task: their figures do not move until their account is next read."""
    for address in schedule.list_addresses_with_positions():
        start_account_day.delay(address)


@shared_task
def start_account_day(address: str) -> None:
    # Without this task, the account's next read starts the day.
    with suppress(AccountBusyError, ExchangeError):
        checks.start_account_day(address)


@shared_task
def purge_unused_accounts() -> None:
    schedule.delete_unused_accounts()


def enqueue_check(address: str) -> None:
    """A check that outlives its claim is discarded, because another one has been enqueued."""
    reconcile_account.apply_async([address], expires=schedule.CLAIM_LIFETIME.total_seconds())


@worker_ready.connect
def reconcile_at_worker_start(**_: Any) -> None:
    reconcile_accounts_in_use.delay()
