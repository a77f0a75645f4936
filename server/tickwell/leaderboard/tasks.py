from celery import shared_task

from tickwell.extensions import get_redis
from tickwell.leaderboard import refresh

LOCK_KEY = "rankings:refresh"
LOCK_TIMEOUT_SECONDS = 20


@shared_task
def refresh_rankings() -> None:
    """Skips its turn while the previous run is in progress, which would repeat the same batch."""
    if not get_redis().set(LOCK_KEY, 1, nx=True, ex=LOCK_TIMEOUT_SECONDS):
        return
    try:
        refresh.refresh_stale_rankings()
    finally:
        get_redis().delete(LOCK_KEY)


@shared_task
def delete_ineligible_rankings() -> None:
    refresh.delete_ineligible_rankings()
