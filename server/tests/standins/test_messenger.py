import pytest
import requests
from flask import Flask, request

from dev.standins.transport import HttpServer


@pytest.fixture
def call_method(standins):
    def call_method(method, **parameters):
        url = f"{standins.url}/telegram/bot1:token/{method}"
        return requests.post(url, json=parameters, timeout=5).json()

    return call_method


def test_sent_message_is_recorded(standins, call_method):
    call_method("sendMessage", chat_id=7, text="Filled")

    assert [message["text"] for message in standins.messenger.list_messages(7)] == ["Filled"]


def test_update_repeats_until_an_offset_acknowledges_it(standins, call_method):
    update = standins.messenger.send_user_message("/start CODE")

    assert call_method("getUpdates")["result"] == call_method("getUpdates")["result"] == [update]
    assert call_method("getUpdates", offset=update["update_id"] + 1)["result"] == []


def test_polling_conflicts_with_a_webhook(standins, call_method):
    call_method("setWebhook", url=f"{standins.url}/webhook")

    assert call_method("getUpdates")["error_code"] == 409


def test_webhook_receives_updates_with_its_secret(standins, call_method):
    received = []
    app = Flask(__name__)

    @app.post("/")
    def receive_update():
        received.append((request.json, request.headers["X-Telegram-Bot-Api-Secret-Token"]))
        return {}

    receiver = HttpServer("127.0.0.1", 0, app)
    receiver.start()
    call_method("setWebhook", url=f"http://127.0.0.1:{receiver.port}", secret_token="secret")

    update = standins.messenger.send_user_message("Hello")
    receiver.stop()

    assert received == [(update, "secret")]


def test_text_over_the_limit_is_refused(call_method):
    assert call_method("sendMessage", chat_id=7, text="x" * 4097)["error_code"] == 400


@pytest.mark.parametrize(("fault", "code"), [("rateLimit", 429), ("blocked", 403), ("down", 502)])
def test_fault_fails_one_message(standins, call_method, fault, code):
    standins.messenger.add_fault(fault)

    assert call_method("sendMessage", chat_id=7, text="First")["error_code"] == code
    assert call_method("sendMessage", chat_id=7, text="Second")["ok"]
