"""Recording notifications, and the in-app list."""

from contextlib import suppress

from sqlalchemy import func, select, update
from sqlalchemy.exc import IntegrityError

from tickwell.extensions import db
from tickwell.live import Change, publish_after_commit
from tickwell.notifications.messenger.links import find_deliverable_chat_id
from tickwell.notifications.models import Notification, NotificationEvent
from tickwell.notifications.preferences import get_preferences
from tickwell.paging import Page, fetch_page


def record_notification(
    user_id: str,
    event: NotificationEvent,
    title: str,
    body: str,
    *,
    bot_id: str | None = None,
    decision_id: str | None = None,
    deduplication_key: str | None = None,
) -> None:
    """Store a notification in the caller's transaction. A repeated key stores nothing.

    No channel is contacted here, so a channel's failure cannot affect the caller.
    """
    # The caller's pending rows are flushed first, so that their errors are not suppressed.
    db.session.flush()
    preference = get_preferences(user_id)[event]
    notification = Notification(
        user_id=user_id,
        event=event,
        title=title,
        body=body,
        bot_id=bot_id,
        decision_id=decision_id,
        deduplication_key=deduplication_key,
        is_push_enabled=preference.push,
        is_message_pending=preference.messenger and find_deliverable_chat_id(user_id) is not None,
    )
    with suppress(IntegrityError), db.session.begin_nested():
        db.session.add(notification)


def list_notifications(user_id: str, cursor: str | None, limit: int) -> Page:
    query = select(Notification).filter_by(user_id=user_id)
    return fetch_page(query, Notification.created_at, cursor, limit)


def count_unread(user_id: str) -> int:
    query = select(func.count(Notification.id)).filter_by(user_id=user_id, is_read=False)
    return db.session.execute(query).scalar_one()


def mark_read(user_id: str, newest_id: str) -> None:
    """Mark the notification `newest_id` and all older ones."""
    db.session.execute(
        update(Notification)
        .filter_by(user_id=user_id, is_read=False)
        .where(Notification.id <= newest_id)
        .values(is_read=True)
    )
    publish_after_commit(Change(user_id, Notification.resource_name))
    db.session.commit()
