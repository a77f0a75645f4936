from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.notifications.models import NotificationEvent
from tickwell.notifications.service import record_notification


def test_change_is_published_to_its_owner_after_commit(user, published_changes):
    user.risk_accepted_at = utc_now()
    db.session.flush()
    assert published_changes == []
    db.session.commit()
    assert published_changes == [(f"user:{user.id}", "me", user.id)]


def test_rolled_back_change_is_not_published(user, published_changes):
    user.risk_accepted_at = utc_now()
    db.session.flush()
    db.session.rollback()
    db.session.commit()
    assert published_changes == []


def test_released_savepoint_publishes_nothing(user, published_changes):
    record_notification(user.id, NotificationEvent.ERROR, "Title", "Body")
    assert published_changes == []


def test_rolled_back_savepoint_keeps_earlier_changes(user, published_changes):
    for _ in range(2):
        record_notification(user.id, NotificationEvent.ERROR, "Title", "", deduplication_key="key")
    db.session.commit()
    assert [resource for _, resource, _ in published_changes] == ["notification"]
