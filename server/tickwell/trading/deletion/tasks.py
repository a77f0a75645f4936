from celery import shared_task

from tickwell.trading.deletion import purge
from tickwell.trading.execution import AccountBusyError


@shared_task
def purge_expired_data() -> None:
    purge.purge_expired_data()


@shared_task(autoretry_for=(AccountBusyError,))
def purge_account(user_id: str) -> None:
    purge.purge_account(user_id)


@shared_task
def purge_deleted_accounts() -> None:
    """Repeat the purges whose task was lost or failed."""
    for user_id in purge.list_deleted_user_ids():
        purge_account.delay(user_id)
