"""Recorded notifications, and a linked Telegram chat."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import pytest
import time_machine

from dev.standins.messenger import DEFAULT_CHAT_ID
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.notifications import tasks
from tickwell.notifications.models import NotificationEvent
from tickwell.notifications.service import record_notification


@dataclass
class Chat:
    messenger: Any
    traveller: Any

    def send_text(self, text, **options):
        self.messenger.send_user_message(text, **options)
        tasks.poll_messenger.delay()

    def dispatch_after(self, seconds):
        self.traveller.shift(timedelta(seconds=seconds))
        tasks.dispatch_messages.delay()

    def list_texts(self):
        """Return what the bot has sent, oldest first."""
        messages = self.messenger.list_messages(DEFAULT_CHAT_ID)
        return [message["text"] for message in reversed(messages)]


@pytest.fixture
def traveller():
    with time_machine.travel(utc_now()) as traveller:
        yield traveller


@pytest.fixture
def chat(app, standins, traveller):
    return Chat(standins.messenger, traveller)


@pytest.fixture
def linked_chat(chat, client):
    chat.send_text(client.post("/messenger/code").json["code"])
    chat.messenger.reset()
    return chat


@pytest.fixture
def record_event(user):
    def record_event(
        title="Order filled", event=NotificationEvent.ORDER_FILLED, body="Body", **options
    ):
        record_notification(user.id, event, title, body, **options)
        db.session.commit()

    return record_event


def list_titles(client):
    return [item["title"] for item in client.get("/notifications").json["items"]]
