"""The Telegram Bot API for one bot. Any token is accepted unless a fault says otherwise."""

import threading
import time
from dataclasses import dataclass
from typing import Any, Literal
from urllib.parse import urlsplit

import requests
from flask import Blueprint, Response, jsonify, request

from .transport import Delays, drop_connection
from .validation import validate_fields

Json = dict[str, Any]

BOT_USER = {"id": 7_000_000_001, "is_bot": True, "first_name": "Tickwell"}
BOT_USERNAME = "tickwell_dev_bot"
# Larger than 32 bits, like real chat ids.
DEFAULT_CHAT_ID = 5_000_000_001
MAX_TEXT_LENGTH = 4096
LOOPBACK_HOSTS = ("127.0.0.1", "localhost", "::1")


class BotApiError(Exception):
    def __init__(self, status: int, description: str, retry_after: int | None = None) -> None:
        super().__init__(description)
        self.status = status
        self.retry_after = retry_after


@dataclass
class MessengerFault:
    type: Literal["rateLimit", "blocked", "chatNotFound", "unauthorized", "down", "lostResponse"]
    method: str = "sendMessage"
    # None applies the fault until it is cleared.
    count: int | None = 1
    retry_after: int = 1

    def __post_init__(self) -> None:
        validate_fields(self)

    def build_error(self) -> BotApiError:
        if self.type == "rateLimit":
            description = f"Too Many Requests: retry after {self.retry_after}"
            return BotApiError(429, description, self.retry_after)
        return {
            "blocked": BotApiError(403, "Forbidden: bot was blocked by the user"),
            "chatNotFound": BotApiError(400, "Bad Request: chat not found"),
            "unauthorized": BotApiError(401, "Unauthorized"),
            "down": BotApiError(502, "Bad Gateway"),
        }[self.type]


class Messenger:
    def __init__(self) -> None:
        self._changed = threading.Condition()
        # Ids continue across restarts and resets, because clients store their offset.
        self._last_id = int(time.time())
        self.reset()

    def reset(self) -> None:
        with self._changed:
            self._updates: list[Json] = []
            self._sent_messages: list[Json] = []
            self._faults: list[MessengerFault] = []
            self._webhook: Json = {}
            self._changed.notify_all()

    def send_user_message(
        self, text: str, chat_id: int = DEFAULT_CHAT_ID, chat_type: str = "private"
    ) -> Json:
        """Deliver a user's message to the webhook, or queue it for getUpdates."""
        with self._changed:
            message = self._build_message({"id": int(chat_id), "type": chat_type}, text)
            update = {"update_id": message["message_id"], "message": message}
            webhook = self._webhook
            if not webhook:
                self._updates.append(update)
                self._changed.notify_all()
        if webhook:
            headers = {"X-Telegram-Bot-Api-Secret-Token": webhook.get("secret_token", "")}
            requests.post(webhook["url"], json=update, headers=headers, timeout=10)
        return update

    def list_messages(self, chat_id: int | str | None = None) -> list[Json]:
        """Return `{chatId, text, parseMode}` for each message that the bot sent, newest first."""
        newest_first = reversed(self._sent_messages)
        return [item for item in newest_first if chat_id is None or item["chatId"] == int(chat_id)]

    def add_fault(self, type: Any, **fields: Any) -> None:
        self._faults.append(MessengerFault(type, **fields))

    def clear_faults(self) -> None:
        self._faults.clear()

    def take_fault(self, method: str) -> MessengerFault | None:
        with self._changed:
            for fault in self._faults:
                if fault.method == method and fault.count != 0:
                    fault.count = None if fault.count is None else fault.count - 1
                    return fault
        return None

    def call_method(self, method: str, parameters: Json) -> Any:
        with self._changed:
            match method:
                case "getMe":
                    return {**BOT_USER, "username": BOT_USERNAME}
                case "sendMessage":
                    return self._send_message(parameters)
                case "getUpdates":
                    return self._poll_updates(parameters)
                case "setWebhook" | "deleteWebhook":
                    return self._set_webhook(parameters)
        raise BotApiError(404, "Not Found")

    def _build_message(self, chat: Json, text: str) -> Json:
        self._last_id += 1
        return {"message_id": self._last_id, "date": int(time.time()), "chat": chat, "text": text}

    def _send_message(self, parameters: Json) -> Json:
        chat_id, text = str(parameters.get("chat_id")), parameters.get("text", "")
        if not chat_id.removeprefix("-").isdecimal():
            raise BotApiError(400, "Bad Request: chat not found")
        if not text.strip():
            raise BotApiError(400, "Bad Request: message text is empty")
        if len(text) > MAX_TEXT_LENGTH:
            raise BotApiError(400, "Bad Request: message is too long")
        self._sent_messages.append(
            {"chatId": int(chat_id), "text": text, "parseMode": parameters.get("parse_mode")}
        )
        return self._build_message({"id": int(chat_id), "type": "private"}, text)

    def _poll_updates(self, parameters: Json) -> list[Json]:
        if self._webhook:
            raise BotApiError(409, "Conflict: can't use getUpdates method while webhook is active")
        offset = int(parameters.get("offset") or 0)
        self._updates = [update for update in self._updates if update["update_id"] >= offset]
        if not self._updates:
            self._changed.wait(float(parameters.get("timeout", 0)))
        return self._updates[: int(parameters.get("limit", 100))]

    def _set_webhook(self, parameters: Json) -> bool:
        url = parameters.get("url")
        if url and urlsplit(url).hostname not in LOOPBACK_HOSTS:
            raise BotApiError(400, "Bad Request: bad webhook: the stand-in calls loopback only")
        self._webhook = parameters if url else {}
        return True


def create_messenger_blueprint(messenger: Messenger, delays: Delays) -> Blueprint:
    blueprint = Blueprint("messenger", __name__, url_prefix="/telegram")

    @blueprint.route("/bot<token>/<method>", methods=["GET", "POST"])
    def call_method(token: str, method: str) -> Response:
        fault = messenger.take_fault(method)
        if fault and fault.type != "lostResponse":
            raise fault.build_error()
        parameters = request.get_json(silent=True) or request.values.to_dict()
        result = messenger.call_method(method, parameters)
        return drop_connection(delays) if fault else jsonify(ok=True, result=result)

    @blueprint.errorhandler(BotApiError)
    def report_error(error: BotApiError) -> tuple[Json, int, Json]:
        body = {"ok": False, "error_code": error.status, "description": str(error)}
        if error.retry_after is None:
            return body, error.status, {}
        body["parameters"] = {"retry_after": error.retry_after}
        return body, error.status, {"Retry-After": error.retry_after}

    return blueprint
