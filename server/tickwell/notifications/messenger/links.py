"""The link between a user and a chat, made with a one-time code."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum

from sqlalchemy import select, update
from sqlalchemy.dialects.mysql import insert

from tickwell.accounts.models import User
from tickwell.accounts.service import hash_token
from tickwell.config import get_settings
from tickwell.database import utc_now
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.live import Change, publish_after_commit
from tickwell.notifications.messenger import telegram
from tickwell.notifications.models import PREFERENCE_RESOURCE, MessengerLink, Notification

CODE_LIFETIME = timedelta(minutes=10)
# Omits 0, 1, I, L and O, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_GROUP_LENGTH = 5


class MessengerStatus(StrEnum):
    UNAVAILABLE = "unavailable"  # The operator has configured no Telegram bot.
    UNLINKED = "unlinked"
    LINKED = "linked"
    BLOCKED = "blocked"


@dataclass(frozen=True)
class LinkCode:
    code: str
    expires_in_seconds: int
    bot_username: str
    chat_url: str


def get_status(user: User) -> MessengerStatus:
    if not telegram.is_configured():
        return MessengerStatus.UNAVAILABLE
    if user.messenger_chat_id is None:
        return MessengerStatus.UNLINKED
    is_blocked = find_deliverable_chat_id(user.id) is None
    return MessengerStatus.BLOCKED if is_blocked else MessengerStatus.LINKED


def find_deliverable_chat_id(user_id: str) -> int | None:
    return db.session.scalar(
        select(User.messenger_chat_id)
        .join(MessengerLink)
        .where(User.id == user_id, ~MessengerLink.is_blocked)
    )


def require_messenger() -> None:
    if not telegram.is_configured():
        raise ApiError(409, "messenger_unavailable", "Telegram is not set up on this server.")


def generate_code_group() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH))


def hash_code(code: str) -> str:
    """Ignore letter case and every character that is not a letter or digit."""
    return hash_token("".join(filter(str.isalnum, code.upper())))


def create_link_code(user_id: str) -> LinkCode:
    require_messenger()
    code = f"{generate_code_group()}-{generate_code_group()}"
    values = {"code_hash": hash_code(code), "code_expires_at": utc_now() + CODE_LIFETIME}
    statement = insert(MessengerLink).values(user_id=user_id, **values)
    db.session.execute(statement.on_duplicate_key_update(values))
    db.session.commit()
    username = get_settings().telegram_bot_username.removeprefix("@")
    chat_url = f"https://t.me/{username}?start={code}"
    return LinkCode(code, int(CODE_LIFETIME.total_seconds()), username, chat_url)


def link_chat(chat_id: int, code: str) -> bool:
    """Consume `code`. Return False if it is unknown, used or expired."""
    link = db.session.scalar(
        select(MessengerLink)
        .where(MessengerLink.code_hash == hash_code(code))
        .where(MessengerLink.code_expires_at > utc_now())
        .with_for_update()
    )
    if link is not None:
        link.code_hash = link.code_expires_at = None
        db.session.get_one(User, link.user_id).messenger_chat_id = chat_id
        set_blocked(link.user_id, False)
    db.session.commit()
    return link is not None


def resume_chat(chat_id: int) -> bool:
    """Resume delivery to a chat that has written to the bot. Return whether it is linked."""
    user_ids = db.session.scalars(select(User.id).filter_by(messenger_chat_id=chat_id)).all()
    for user_id in user_ids:
        set_blocked(user_id, False)
    db.session.commit()
    return bool(user_ids)


def unlink_chat(user: User) -> None:
    update_link(user.id, code_hash=None, code_expires_at=None)
    user.messenger_chat_id = None
    discard_pending_messages(user.id)
    db.session.commit()


def set_blocked(user_id: str, is_blocked: bool) -> None:
    update_link(user_id, is_blocked=is_blocked)
    if is_blocked:
        discard_pending_messages(user_id)
    publish_after_commit(Change(user_id, PREFERENCE_RESOURCE))


def update_link(user_id: str, **values: object) -> None:
    db.session.execute(update(MessengerLink).filter_by(user_id=user_id).values(values))


def discard_pending_messages(user_id: str) -> None:
    db.session.execute(
        update(Notification)
        .filter_by(user_id=user_id, is_message_pending=True)
        .values(is_message_pending=False)
    )
