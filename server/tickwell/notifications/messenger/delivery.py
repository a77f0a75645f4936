"""Sends pending notifications to their chats, oldest first and one a second for each chat."""

import logging
from datetime import timedelta

from sqlalchemy import select, update

from tickwell.accounts.models import User
from tickwell.database import utc_now
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.notifications.messenger import links, telegram
from tickwell.notifications.models import MessengerLink, Notification

logger = logging.getLogger(__name__)

# Telegram allows about one message a second in a chat, and 30 a second in total.
SEND_INTERVAL = timedelta(seconds=1)
MAX_CHATS_PER_DISPATCH = 25
CLAIM_LIFETIME = timedelta(seconds=30)
MAX_FAILURE_COUNT = 20
MAX_BACKOFF_SECONDS = 600
MAX_MESSAGE_AGE = timedelta(days=1)
# A message that is later than this states the time of its event.
MAX_UNDATED_AGE = timedelta(minutes=2)
TEST_MESSAGE = "This is a test from Tickwell. Messages about your bots will arrive here."


def list_due_user_ids() -> list[str]:
    pending_user_ids = select(Notification.user_id).filter_by(is_message_pending=True)
    query = (
        select(MessengerLink.user_id)
        .where(MessengerLink.user_id.in_(pending_user_ids), MessengerLink.next_send_at <= utc_now())
        .order_by(MessengerLink.next_send_at)
        .limit(MAX_CHATS_PER_DISPATCH)
    )
    return list(db.session.scalars(query))


def deliver_next_message(user_id: str) -> None:
    if not claim_chat(user_id):
        return
    chat_id = links.find_deliverable_chat_id(user_id)
    notification = db.session.scalar(
        select(Notification)
        .filter_by(user_id=user_id, is_message_pending=True)
        .order_by(Notification.id)
        .limit(1)
    )
    db.session.commit()

    delay = timedelta(0)
    if chat_id is None:
        links.discard_pending_messages(user_id)
    elif notification is not None:
        delay = attempt_delivery(chat_id, notification)
    links.update_link(user_id, next_send_at=utc_now() + delay)
    db.session.commit()


def claim_chat(user_id: str) -> bool:
    now = utc_now()
    result = db.session.connection().execute(
        update(MessengerLink)
        .where(MessengerLink.user_id == user_id, MessengerLink.next_send_at <= now)
        .values(next_send_at=now + CLAIM_LIFETIME)
    )
    db.session.commit()
    return result.rowcount == 1


def attempt_delivery(chat_id: int, notification: Notification) -> timedelta:
    """Record the outcome and return the delay before the chat's next message."""
    if utc_now() - notification.created_at > MAX_MESSAGE_AGE:
        update_notification(notification, is_message_pending=False)
        return timedelta(0)
    try:
        telegram.send_message(chat_id, format_message(notification))
    except telegram.RateLimitedError as error:
        return timedelta(seconds=error.retry_after_seconds)
    except telegram.ChatUnreachableError:
        links.set_blocked(notification.user_id, True)
    except telegram.TelegramError as error:
        return record_failure(notification, error)
    else:
        update_notification(notification, is_message_pending=False)
    return SEND_INTERVAL


def record_failure(notification: Notification, error: telegram.TelegramError) -> timedelta:
    logger.warning("notification_id=%s was not sent: %s", notification.id, error)
    failure_count = notification.message_failure_count + 1
    if failure_count >= MAX_FAILURE_COUNT or isinstance(error, telegram.InvalidMessageError):
        update_notification(notification, is_message_pending=False)
        return SEND_INTERVAL
    update_notification(notification, message_failure_count=failure_count)
    return timedelta(seconds=min(2**failure_count, MAX_BACKOFF_SECONDS))


def update_notification(notification: Notification, **values: object) -> None:
    """Bypass the unit of work, so that the delivery state is not published to devices."""
    db.session.execute(update(Notification).filter_by(id=notification.id).values(values))


def format_message(notification: Notification) -> str:
    title = notification.title
    if utc_now() - notification.created_at > MAX_UNDATED_AGE:
        title = f"{title} (at {notification.created_at:%H:%M} UTC)"
    return f"{title}\n{notification.body}"


def send_test_message(user: User) -> None:
    links.require_messenger()
    if user.messenger_chat_id is None:
        raise ApiError(409, "messenger_unlinked", "Link Telegram first.")
    db.session.commit()
    try:
        telegram.send_message(user.messenger_chat_id, TEST_MESSAGE)
    except telegram.ChatUnreachableError:
        links.set_blocked(user.id, True)
        db.session.commit()
        reason = "Telegram refused the message. Unblock the bot there, then try again."
        raise ApiError(409, "messenger_blocked", reason) from None
    except telegram.TelegramError as error:
        logger.warning("A test message was not sent: %s", error)
        reason = "Telegram is busy or not answering. Try again in a minute."
        raise ApiError(424, "messenger_unreachable", reason) from None
    links.set_blocked(user.id, False)
    db.session.commit()
