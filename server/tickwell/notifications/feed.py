"""The push feed: each device reads the notifications after its own cursor.

Transactions commit in another order than they insert, so a cursor on ids or times would skip rows.
Readers therefore number the committed rows, and the cursor is such a number.
"""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, select, update
from sqlalchemy.dialects.mysql import insert

from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.notifications.models import Notification, PushCounter

MAX_BATCH_SIZE = 50
# Older notifications appear only in the in-app list.
MAX_PUSH_AGE = timedelta(hours=6)


@dataclass(frozen=True)
class NotificationBatch:
    items: list[Notification]
    cursor: str


def read_notifications_after(user_id: str, cursor: str | None) -> NotificationBatch:
    """Return them oldest first, with the next cursor. Commits.

    The feed starts from now if `cursor` is None, belongs to another user, or is ahead of the
    counter, as after a database restore.
    """
    assign_sequences(user_id)
    sequence = parse_cursor(user_id, cursor)
    last_sequence = get_last_sequence(user_id)
    if sequence is None or sequence > last_sequence:
        return NotificationBatch([], f"{user_id}-{last_sequence}")
    query = (
        select(Notification)
        .filter_by(user_id=user_id, is_push_enabled=True)
        .where(Notification.push_sequence > sequence)
        .where(Notification.created_at > utc_now() - MAX_PUSH_AGE)
        .order_by(Notification.push_sequence)
        .limit(MAX_BATCH_SIZE)
    )
    items = list(db.session.scalars(query))
    return NotificationBatch(items, f"{user_id}-{items[-1].push_sequence if items else sequence}")


def parse_cursor(user_id: str, cursor: str | None) -> int | None:
    cursor_user_id, _, sequence = (cursor or "").partition("-")
    return int(sequence) if cursor_user_id == user_id and sequence.isdecimal() else None


def get_last_sequence(user_id: str) -> int:
    return db.session.scalar(select(PushCounter.last_sequence).filter_by(user_id=user_id)) or 0


def assign_sequences(user_id: str) -> None:
    unnumbered_ids = (
        select(Notification.id)
        .filter_by(user_id=user_id, is_push_enabled=True, push_sequence=None)
        .order_by(Notification.id)
    )
    if db.session.scalar(unnumbered_ids.limit(1)) is None:
        return
    # The upsert locks the counter until the commit, which serializes concurrent readers.
    counter = insert(PushCounter).values(user_id=user_id, last_sequence=0)
    db.session.execute(counter.on_duplicate_key_update(user_id=user_id))
    numbered_ids = enumerate(
        db.session.scalars(unnumbered_ids).all(), get_last_sequence(user_id) + 1
    )
    # A concurrent reader can have numbered all of them before it released the counter.
    if sequences := {notification_id: sequence for sequence, notification_id in numbered_ids}:
        db.session.execute(
            update(Notification)
            .where(Notification.id.in_(sequences))
            .values(push_sequence=case(sequences, value=Notification.id))
        )
        last_sequence = max(sequences.values())
        db.session.execute(
            update(PushCounter).filter_by(user_id=user_id).values(last_sequence=last_sequence)
        )
    db.session.commit()
