from contextlib import suppress

from sqlalchemy.exc import IntegrityError

from tickwell.extensions import db
from tickwell.notifications.models import Notification, NotificationEvent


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
    """Store a notification in the caller's transaction. A repeated key stores nothing."""
    # The caller's pending rows are flushed first, so that their errors are not suppressed.
    db.session.flush()
    with suppress(IntegrityError), db.session.begin_nested():
        db.session.add(
            Notification(
                user_id=user_id,
                event=event,
                title=title,
                body=body,
                bot_id=bot_id,
                decision_id=decision_id,
                deduplication_key=deduplication_key,
            )
        )
