from enum import StrEnum

from sqlalchemy import Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.database import TABLE_OPTIONS, CreatedAt, Identifier, Model, PrimaryKey, UserId
from tickwell.live import LiveResource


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
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        Index(None, "user_id", "created_at"),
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
