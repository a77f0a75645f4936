from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.database import (
    TABLE_OPTIONS,
    CreatedAt,
    Identifier,
    Model,
    PrimaryKey,
    UserId,
    utc_now,
)
from tickwell.live import LiveResource

PREFERENCE_RESOURCE = "notificationPreference"


class NotificationEvent(StrEnum):
    ORDER_FILLED = "orderFilled"
    STOP_HIT = "stopHit"
    LIQUIDATION = "liquidation"
    ERROR = "error"
    BOT_STOPPED = "botStopped"
    HALTED_BY_LIMIT = "haltedByLimit"
    HOST_OFFLINE = "hostOffline"
    API_WALLET_EXPIRING = "apiWalletExpiring"
    DAILY_SUMMARY = "dailySummary"


class Notification(LiveResource, Model):
    """One event. The row is the entry of the in-app list and the outbox of both channels."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        Index(None, "user_id", "created_at"),
        Index(None, "user_id", "is_read"),
        Index(None, "user_id", "is_push_enabled", "push_sequence"),
        Index(None, "is_message_pending", "user_id"),
        TABLE_OPTIONS,
    )
    resource_name = "notification"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    event: Mapped[NotificationEvent]
    title: Mapped[str] = mapped_column(Text)
    body: Mapped[str] = mapped_column(Text)
    bot_id: Mapped[Identifier | None]
    decision_id: Mapped[Identifier | None]
    deduplication_key: Mapped[str | None] = mapped_column(String(160))
    created_at: Mapped[CreatedAt]
    is_read: Mapped[bool] = mapped_column(default=False)

    is_push_enabled: Mapped[bool]
    # Assigned after the commit. See `feed.py`.
    push_sequence: Mapped[int | None] = mapped_column(BigInteger)
    is_message_pending: Mapped[bool]
    message_failure_count: Mapped[int] = mapped_column(default=0)


class PushCounter(Model):
    """The last `push_sequence` that was assigned to one of a user's notifications."""

    __tablename__ = "push_counters"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    last_sequence: Mapped[int] = mapped_column(BigInteger)


class NotificationPreference(Model):
    """An event without a row is sent on both channels."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    event: Mapped[NotificationEvent] = mapped_column(primary_key=True)
    push: Mapped[bool] = mapped_column(default=True)
    messenger: Mapped[bool] = mapped_column(default=True)


class MessengerLink(Model):
    """The link code and the delivery state of the chat in `User.messenger_chat_id`."""

    __tablename__ = "messenger_links"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None] = mapped_column(String(64), unique=True)
    code_expires_at: Mapped[datetime | None]
    is_blocked: Mapped[bool] = mapped_column(default=False)
    # Serves as the rate limit, the retry backoff and a worker's claim.
    next_send_at: Mapped[datetime] = mapped_column(default=utc_now)
