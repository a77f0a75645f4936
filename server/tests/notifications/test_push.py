from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from sqlalchemy.orm import Session

from tests.support.notifications import list_titles
from tickwell.extensions import db
from tickwell.notifications.feed import MAX_PUSH_AGE, read_notifications_after
from tickwell.notifications.models import Notification, NotificationEvent
from tickwell.notifications.service import record_notification


class FeedReader:
    def __init__(self, client):
        self.client = client
        self.cursor = None
        self.read_titles()

    def read_titles(self):
        batch = self.client.get("/notifications/feed", query_string={"cursor": self.cursor}).json
        self.cursor = batch["cursor"]
        return [item["title"] for item in batch["items"]]


def test_each_device_receives_an_event_once(client, record_event):
    readers = [FeedReader(client), FeedReader(client)]

    record_event("First")
    record_event("Second")

    assert [reader.read_titles() for reader in readers] == [["First", "Second"]] * 2
    assert [reader.read_titles() for reader in readers] == [[], []]


def test_new_device_receives_no_earlier_event(client, record_event):
    record_event()

    assert FeedReader(client).read_titles() == []


def test_event_that_commits_late_is_not_skipped(client, user, record_event):
    reader = FeedReader(client)
    with Session(db.engine) as slow_session:
        slow_session.add(
            Notification(
                user_id=user.id,
                event=NotificationEvent.ERROR,
                title="Inserted first",
                body="",
                is_push_enabled=True,
                is_message_pending=False,
            )
        )
        slow_session.flush()
        record_event("Committed first")
        assert reader.read_titles() == ["Committed first"]
        slow_session.commit()

    assert reader.read_titles() == ["Inserted first"]


def test_concurrent_readers_receive_the_same_sequence(app, client, user, record_event):
    user_id, cursor = user.id, FeedReader(client).cursor
    for index in range(10):
        record_event(str(index))

    def read_sequence(_):
        with app.app_context():
            return [item.push_sequence for item in read_notifications_after(user_id, cursor).items]

    with ThreadPoolExecutor(4) as pool:
        assert list(pool.map(read_sequence, range(4))) == [list(range(1, 11))] * 4


def test_cursor_of_another_user_starts_from_now(client, other_client, record_event):
    reader = FeedReader(other_client)
    record_event()

    reader.client = client

    assert reader.read_titles() == []


def test_old_event_is_listed_but_not_pushed(client, record_event, traveller):
    reader = FeedReader(client)
    record_event()

    traveller.shift(MAX_PUSH_AGE + timedelta(seconds=1))

    assert (reader.read_titles(), list_titles(client)) == ([], ["Order filled"])


def test_event_with_push_turned_off_is_listed_but_not_pushed(client, record_event):
    reader = FeedReader(client)
    client.patch("/notification-preferences", json={"event": "orderFilled", "push": False})

    record_event()
    record_event("Stop hit", NotificationEvent.STOP_HIT)

    assert reader.read_titles() == ["Stop hit"]
    assert list_titles(client) == ["Stop hit", "Order filled"]


def test_changing_one_channel_keeps_the_other(client):
    client.patch("/notification-preferences", json={"event": "error", "push": False})
    client.patch("/notification-preferences", json={"event": "error", "messenger": False})

    items = client.get("/notification-preferences").json["items"]

    assert len(items) == len(NotificationEvent)
    assert {"event": "error", "push": False, "messenger": False} in items


def test_rollback_discards_the_notification(client, user):
    record_notification(user.id, NotificationEvent.ERROR, "Title", "Body")
    db.session.rollback()

    assert list_titles(client) == []


def test_marking_as_read_leaves_newer_notifications_unread(client, record_event):
    record_event()
    record_event()
    newest_id = client.get("/notifications").json["items"][0]["id"]
    record_event()

    client.post("/notifications/read", json={"newestId": newest_id})

    assert client.get("/notifications/unread-count").json == {"unreadCount": 1}


def test_another_user_sees_no_notification(other_client, record_event):
    reader = FeedReader(other_client)

    record_event()

    assert (reader.read_titles(), list_titles(other_client)) == ([], [])


def test_cursor_ahead_of_a_restored_database_restarts_from_now(client, user, record_event):
    reader = FeedReader(client)
    reader.cursor = f"{user.id}-500"
    reader.read_titles()

    record_event("After the restore")

    assert reader.read_titles() == ["After the restore"]
