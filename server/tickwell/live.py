"""Tells an owner's devices which resources changed, once the change is committed.

Events carry identifiers only. The app reads the new state through the API.
"""

from collections import defaultdict
from typing import Any, ClassVar, NamedTuple

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from tickwell.extensions import db, socketio

PENDING_CHANGES_KEY = "pending_changes"


class Change(NamedTuple):
    user_id: str
    resource: str
    resource_id: str | None = None
    bot_id: str | None = None


class LiveResource:
    """A model whose inserts, updates and deletes are published. It has `id` and `user_id`."""

    resource_name: ClassVar[str]

    def describe_change(self: Any) -> Change:
        return Change(self.user_id, self.resource_name, self.id, getattr(self, "bot_id", None))


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"


def publish_after_commit(change: Change) -> None:
    """Publish a change that bypasses the ORM's unit of work, such as a bulk UPDATE."""
    db.session.info.setdefault(PENDING_CHANGES_KEY, set()).add(change)


@event.listens_for(db.session, "after_flush")
def collect_changes(session: Session, flush_context: Any) -> None:
    modified = (row for row in session.dirty if session.is_modified(row))
    session.info.setdefault(PENDING_CHANGES_KEY, set()).update(
        row.describe_change()
        for row in (*session.new, *modified, *session.deleted)
        if isinstance(row, LiveResource)
    )


@event.listens_for(db.session, "after_soft_rollback")
def discard_changes(session: Session, previous_transaction: SessionTransaction) -> None:
    if previous_transaction.parent is None:
        session.info.pop(PENDING_CHANGES_KEY, None)


@event.listens_for(db.session, "after_commit")
def publish_changes(session: Session) -> None:
    if session.in_nested_transaction():
        return
    changes_by_user = defaultdict(list)
    for change in session.info.pop(PENDING_CHANGES_KEY, ()):
        changes_by_user[change.user_id].append(
            {"resource": change.resource, "id": change.resource_id, "botId": change.bot_id}
        )
    for user_id, changes in changes_by_user.items():
        socketio.emit("changes", {"changes": changes}, to=get_user_room(user_id))
