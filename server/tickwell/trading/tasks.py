"""The periodic tasks. `run_cycle` and the dry run's tasks are defined with their code."""

from celery import shared_task

from tickwell.trading.claims import fail_expired_claims
from tickwell.trading.scheduling import dispatch_server_bots


@shared_task
def dispatch_due_ticks() -> None:
    dispatch_server_bots()


@shared_task
def recover_expired_claims() -> None:
    fail_expired_claims()
