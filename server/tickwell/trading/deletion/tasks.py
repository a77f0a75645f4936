from contextlib import suppress

from celery import shared_task

from tickwell.trading.deletion import purge
from tickwell.trading.execution import AccountBusyError


@shared_task
def purge_expired_data() -> None:
    purge.purge_expired_data()


@shared_task
def purge_account(user_id: str) -> None:
    with suppress(AccountBusyError):
        purge.purge_account(user_id)


@shared_task
def purge_deleted_accounts() -> None:
    """Repeat the purges that were postponed, lost or interrupted."""
    for user_id in purge.list_deleted_user_ids():
        purge_account.delay(user_id)
