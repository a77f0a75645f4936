import logging
from datetime import timedelta

from celery import shared_task

from tickwell.extensions import get_redis
from tickwell.notifications import summaries, wallet_expiry
from tickwell.notifications.messenger import delivery, incoming, telegram

logger = logging.getLogger(__name__)

POLL_LOCK_KEY = "telegram-poll-lock"
POLL_LOCK_LIFETIME = timedelta(seconds=60)


@shared_task
def dispatch_messages() -> None:
    if telegram.is_configured():
        for user_id in delivery.list_due_user_ids():
            deliver_next_message.delay(user_id)


@shared_task
def deliver_next_message(user_id: str) -> None:
    delivery.deliver_next_message(user_id)


@shared_task
def poll_messenger() -> None:
    # Telegram allows one poller for each bot token.
    redis = get_redis()
    if not (telegram.is_configured() and redis.set(POLL_LOCK_KEY, 1, POLL_LOCK_LIFETIME, nx=True)):
        return
    try:
        incoming.process_updates()
    except telegram.TelegramError as error:
        logger.warning("Polling Telegram failed: %s", error)
    finally:
        redis.delete(POLL_LOCK_KEY)


@shared_task
def record_daily_summaries() -> None:
    summaries.record_daily_summaries()


@shared_task
def record_expiry_warnings() -> None:
    wallet_expiry.record_expiry_warnings()
