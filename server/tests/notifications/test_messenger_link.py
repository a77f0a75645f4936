import pytest

from tickwell.notifications.messenger import delivery, incoming
from tickwell.notifications.messenger.links import CODE_LIFETIME


def create_code(client):
    return client.post("/messenger/code").json["code"]


def get_status(client):
    return client.get("/messenger").json["status"]


@pytest.mark.parametrize(
    "format_text",
    [
        lambda code: f"/start {code}",
        lambda code: f" {code.lower().replace('-', ' ')}\u200b\n",
    ],
    ids=["start link", "typed"],
)
def test_code_links_the_chat(client, chat, format_text):
    chat.send_text(format_text(create_code(client)))

    assert get_status(client) == "linked"
    assert chat.list_texts() == [incoming.LINKED_REPLY]


def test_expired_code_is_refused(client, chat):
    code = create_code(client)
    chat.traveller.shift(CODE_LIFETIME)

    chat.send_text(code)

    assert get_status(client) == "unlinked"
    assert chat.list_texts() == [incoming.INVALID_CODE_REPLY]


def test_code_works_once(client, user, chat):
    code = create_code(client)

    chat.send_text(code, chat_id=1)
    chat.send_text(code, chat_id=2)

    assert (get_status(client), user.messenger_chat_id) == ("linked", 1)


def test_new_code_replaces_the_previous_one(client, chat):
    previous_code = create_code(client)
    create_code(client)

    chat.send_text(previous_code)

    assert get_status(client) == "unlinked"


def test_group_chat_is_not_linked(client, chat):
    chat.send_text(create_code(client), chat_type="group")

    assert get_status(client) == "unlinked"


def test_each_message_is_answered_once(chat):
    chat.send_text("Hello")
    chat.send_text("Hello again")

    assert len(chat.list_texts()) == 2


def test_test_message_reaches_the_chat(client, linked_chat):
    assert client.post("/messenger/test").status_code == 204
    assert linked_chat.list_texts() == [delivery.TEST_MESSAGE]


@pytest.mark.parametrize(
    ("fault", "code", "status"),
    [("blocked", "messenger_blocked", "blocked"), ("down", "messenger_unreachable", "linked")],
)
def test_failed_test_message_names_its_cause(client, linked_chat, fault, code, status):
    linked_chat.messenger.add_fault(fault)

    assert client.post("/messenger/test").json["code"] == code
    assert get_status(client) == status


def test_message_from_a_blocked_chat_resumes_delivery(client, linked_chat):
    linked_chat.messenger.add_fault("blocked")
    client.post("/messenger/test")

    linked_chat.send_text("/start")

    assert get_status(client) == "linked"


def test_unlinking_discards_pending_messages(client, linked_chat, record_event):
    record_event()

    client.delete("/messenger")
    linked_chat.dispatch_after(1)

    assert (get_status(client), linked_chat.list_texts()) == ("unlinked", [])


def test_messenger_is_unavailable_without_a_token(client, override_settings):
    override_settings(telegram_bot_token="")

    assert get_status(client) == "unavailable"
    assert client.post("/messenger/code").json["code"] == "messenger_unavailable"
