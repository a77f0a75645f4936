from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from tickwell.extensions import db
from tickwell.live import Change, publish_after_commit
from tickwell.notifications.models import (
    PREFERENCE_RESOURCE,
    NotificationEvent,
    NotificationPreference,
)


def get_preferences(user_id: str) -> dict[NotificationEvent, NotificationPreference]:
    """Return a preference for every event."""
    query = select(NotificationPreference).filter_by(user_id=user_id)
    stored = db.session.scalars(query.execution_options(populate_existing=True))
    defaults = {
        event: NotificationPreference(event=event, push=True, messenger=True)
        for event in NotificationEvent
    }
    return defaults | {preference.event: preference for preference in stored}


def update_preference(user_id: str, event: NotificationEvent, **channels: bool) -> None:
    """Write only the given `channels`, so that concurrent changes of both are both kept."""
    statement = insert(NotificationPreference).values(user_id=user_id, event=event, **channels)
    db.session.execute(statement.on_duplicate_key_update(event=event, **channels))
    publish_after_commit(Change(user_id, PREFERENCE_RESOURCE))
    db.session.commit()
