import logging

import pytest

from tests.support.trading import OPEN_BTC
from tickwell.config import get_settings
from tickwell.notifications.messenger import delivery


def test_chat_receives_one_message_a_second(linked_chat, record_event):
    record_event("First")
    record_event("Second")

    linked_chat.dispatch_after(1)
    linked_chat.dispatch_after(0)

    assert linked_chat.list_texts() == ["First\nBody"]


def test_each_message_arrives_once_and_in_order(linked_chat, record_event):
    record_event("First")
    record_event("Second")

    for _ in range(3):
        linked_chat.dispatch_after(1)

    assert linked_chat.list_texts() == ["First\nBody", "Second\nBody"]


def test_markup_is_sent_as_plain_text(linked_chat, record_event):
    body = "*Bold* <b>bot</b> [link](x) _1.5_"
    record_event(body=body)

    linked_chat.dispatch_after(1)

    [message] = linked_chat.messenger.list_messages()
    assert (message["text"], message["parseMode"]) == (f"Order filled\n{body}", None)


def test_event_with_the_messenger_turned_off_is_not_sent(client, linked_chat, record_event):
    client.patch("/notification-preferences", json={"event": "orderFilled", "messenger": False})
    record_event()

    linked_chat.dispatch_after(1)

    assert linked_chat.list_texts() == []


def test_claimed_chat_is_not_served_by_a_second_worker(user, linked_chat, record_event):
    record_event()
    assert delivery.claim_chat(user.id)

    delivery.deliver_next_message(user.id)

    assert linked_chat.list_texts() == []


def test_rate_limit_delays_the_retry_by_retry_after(linked_chat, record_event):
    linked_chat.messenger.add_fault("rateLimit", retry_after=40)
    record_event()
    linked_chat.dispatch_after(1)

    linked_chat.dispatch_after(35)
    assert linked_chat.list_texts() == []

    linked_chat.dispatch_after(5)
    assert linked_chat.list_texts() == ["Order filled\nBody"]


@pytest.mark.parametrize("fault", ["blocked", "chatNotFound"])
def test_unreachable_chat_receives_nothing_more(client, linked_chat, record_event, fault):
    linked_chat.messenger.add_fault(fault)
    record_event()
    linked_chat.dispatch_after(1)

    record_event()
    linked_chat.dispatch_after(60)

    assert linked_chat.list_texts() == []
    assert client.get("/messenger").json["status"] == "blocked"


def test_retries_are_bounded(linked_chat, record_event):
    linked_chat.messenger.add_fault("down", count=delivery.MAX_FAILURE_COUNT)
    record_event()

    for _ in range(delivery.MAX_FAILURE_COUNT + 1):
        linked_chat.dispatch_after(delivery.MAX_BACKOFF_SECONDS)

    assert linked_chat.list_texts() == []


def test_late_message_states_the_time_of_its_event(linked_chat, record_event):
    record_event()

    linked_chat.dispatch_after(600)

    [text] = linked_chat.list_texts()
    assert text.startswith("Order filled (at ")


def test_logs_omit_the_bot_token(linked_chat, record_event, caplog):
    caplog.set_level(logging.DEBUG)
    linked_chat.messenger.add_fault("lostResponse")
    record_event()

    linked_chat.dispatch_after(1)

    assert "was not sent" in caplog.text
    assert get_settings().telegram_bot_token not in caplog.text


def test_outage_leaves_trading_unchanged(linked_chat, trader):
    linked_chat.messenger.add_fault("down", count=None)

    decision = trader.start(OPEN_BTC)
    linked_chat.dispatch_after(1)

    assert (decision["status"], trader.get_bot()["state"]) == ("completed", "running")
    assert len(trader.get_account()["positions"]) == 1


def test_message_arrives_after_an_outage(linked_chat, trader):
    linked_chat.messenger.add_fault("down", count=None)
    trader.start(OPEN_BTC)
    linked_chat.dispatch_after(1)
    assert linked_chat.list_texts() == []

    linked_chat.messenger.clear_faults()
    linked_chat.dispatch_after(2)

    [text] = linked_chat.list_texts()
    assert text.startswith("Order filled\nTrend Rider: Bought")
