"""The notifications that a device has not seen yet. Heartbeats carry them."""

from dataclasses import dataclass

from sqlalchemy import select

from tickwell.database import generate_id
from tickwell.extensions import db
from tickwell.notifications.models import Notification

MAX_BATCH_SIZE = 20


@dataclass(frozen=True)
class NotificationBatch:
    items: list[Notification]
    cursor: str


def read_notifications_after(user_id: str, cursor: str | None) -> NotificationBatch:
    """Return them oldest first, with the next cursor. Without a `cursor`, start from now."""
    if cursor is None:
        return NotificationBatch([], generate_id())
    query = select(Notification).where(Notification.user_id == user_id, Notification.id > cursor)
    items = list(db.session.scalars(query.order_by(Notification.id).limit(MAX_BATCH_SIZE)))
    return NotificationBatch(items, items[-1].id if items else cursor)
