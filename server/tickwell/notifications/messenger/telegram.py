"""A client of the Telegram Bot API."""

import logging
from dataclasses import dataclass
from typing import Any

import requests

from tickwell.config import get_settings

TIMEOUT_SECONDS = 5
# Telegram allows 4,096 UTF-16 code units, and a character takes up to two.
MAX_TEXT_LENGTH = 2048

# The bot token is part of each URL, and urllib3 logs URLs at the DEBUG level.
logging.getLogger("urllib3.connectionpool").setLevel(logging.INFO)


class TelegramError(Exception):
    """A failed call. Its message never contains the bot token."""


class RateLimitedError(TelegramError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"rate limited with retry_after={retry_after_seconds}")
        self.retry_after_seconds = retry_after_seconds


class ChatUnreachableError(TelegramError):
    """The user has blocked the bot, or the chat no longer exists."""


class InvalidMessageError(TelegramError):
    """Telegram rejects the request itself, so a retry cannot succeed."""


@dataclass(frozen=True)
class IncomingMessage:
    chat_id: int
    text: str


@dataclass(frozen=True)
class Update:
    id: int
    # None unless the update is a text message in a private chat.
    message: IncomingMessage | None


def is_configured() -> bool:
    return bool(get_settings().telegram_bot_token)


def send_message(chat_id: int, text: str) -> None:
    """Send `text` without a parse mode, so that Telegram interprets no markup in it."""
    call_method(
        "sendMessage",
        chat_id=chat_id,
        text=text[:MAX_TEXT_LENGTH],
        link_preview_options={"is_disabled": True},
    )


def fetch_updates() -> list[Update]:
    """Return the updates that are not acknowledged, oldest first."""
    return [parse_update(item) for item in call_method("getUpdates", allowed_updates=["message"])]


def acknowledge_updates(last_update_id: int) -> None:
    call_method("getUpdates", offset=last_update_id + 1, limit=1)


def parse_update(item: dict[str, Any]) -> Update:
    match item:
        case {"message": {"chat": {"type": "private", "id": chat_id}, "text": text}}:
            return Update(item["update_id"], IncomingMessage(chat_id, text))
    return Update(item["update_id"], None)


def call_method(method: str, **parameters: Any) -> Any:
    settings = get_settings()
    url = f"{settings.telegram_url.rstrip('/')}/bot{settings.telegram_bot_token}/{method}"
    try:
        response = requests.post(
            url, json=parameters, timeout=TIMEOUT_SECONDS, allow_redirects=False
        )
        body = response.json()
    except requests.RequestException as error:
        # The original exception quotes the URL.
        raise TelegramError(f"{method} failed with {type(error).__name__}") from None
    if not body.get("ok"):
        raise classify_failure(method, response.status_code, body)
    return body["result"]


def classify_failure(method: str, status: int, body: dict[str, Any]) -> TelegramError:
    description = f"{method} answered {status}: {body.get('description')}"
    if status == 429:
        return RateLimitedError(body.get("parameters", {}).get("retry_after", 1))
    if status == 403 or "chat not found" in description:
        return ChatUnreachableError(description)
    if status == 400:
        return InvalidMessageError(description)
    return TelegramError(description)
