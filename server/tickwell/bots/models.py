from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.bots.settings import SETTING_NAMES, BotSettings, SizingMode
from tickwell.database import (
    TABLE_OPTIONS,
    BotId,
    CreatedAt,
    Identifier,
    Model,
    PrimaryKey,
    UserId,
    utc_now,
)
from tickwell.live import Change, LiveResource

MAX_NAME_LENGTH = 40
MAX_MODEL_LENGTH = 200
MAX_IDEMPOTENCY_KEY_LENGTH = 64
NEW_BOT_DRAFT_KEY = "new"


class BotState(StrEnum):
    DRAFT = "draft"
    STOPPED = "stopped"
    RUNNING = "running"
    HALTED_BY_LIMIT = "haltedByLimit"
    ERROR = "error"


class HostType(StrEnum):
    SERVER = "server"
    CLIENT = "client"
    COMPUTER = "computer"


class Bot(LiveResource, Model):
    __tablename__ = "bots"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "state", "next_tick_at"),
        Index(None, "is_public", "deleted_at"),
        TABLE_OPTIONS,
    )
    resource_name = "bot"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    version: Mapped[int] = mapped_column(default=1)
    idempotency_key: Mapped[str | None] = mapped_column(String(MAX_IDEMPOTENCY_KEY_LENGTH))
    copied_from_bot_id: Mapped[Identifier | None]
    copied_from_name: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(default=utc_now)
    deleted_at: Mapped[datetime | None]

    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    prompt: Mapped[str] = mapped_column(Text)
    symbols: Mapped[list[str]] = mapped_column(JSON)
    timeframes: Mapped[list[str]] = mapped_column(JSON)
    indicators: Mapped[list[str]] = mapped_column(JSON)
    indicator_periods: Mapped[dict[str, list[int]]] = mapped_column(JSON)
    use_news: Mapped[bool]
    use_calendar: Mapped[bool]
    use_funding: Mapped[bool]
    use_open_interest: Mapped[bool]
    frequency_min: Mapped[int]
    sizing_mode: Mapped[SizingMode]
    sizing_value: Mapped[Decimal]
    max_leverage: Mapped[int]
    stop_loss_pct: Mapped[Decimal]
    take_profit_pct: Mapped[Decimal | None]
    max_exposure_usd: Mapped[Decimal]
    max_open_positions: Mapped[int]
    max_daily_loss_pct: Mapped[Decimal]
    allow_long: Mapped[bool]
    allow_short: Mapped[bool]
    allowed_order_types: Mapped[list[str]] = mapped_column(JSON)
    max_slippage_pct: Mapped[Decimal]
    reentry_cooldown_min: Mapped[int]
    provider_key_id: Mapped[Identifier | None] = mapped_column(
        ForeignKey("provider_keys.id", ondelete="SET NULL")
    )
    model: Mapped[str | None] = mapped_column(String(MAX_MODEL_LENGTH))
    reasoning_effort: Mapped[str | None] = mapped_column(String(16))
    is_public: Mapped[bool]

    state: Mapped[BotState]
    # Why the bot left `running`, as text for its owner.
    state_reason: Mapped[str | None] = mapped_column(Text)
    # Changes with each Start, so that a cycle of an earlier run sends no order.
    run_id: Mapped[Identifier | None]
    next_tick_at: Mapped[datetime | None]
    consecutive_failure_count: Mapped[int] = mapped_column(default=0)
    starting_equity_usd: Mapped[Decimal | None]
    host_type: Mapped[HostType] = mapped_column(default=HostType.SERVER)
    host_device_id: Mapped[Identifier | None]
    backup_device_id: Mapped[Identifier | None]

    @property
    def settings(self) -> BotSettings:
        return BotSettings(**{name: getattr(self, name) for name in SETTING_NAMES})

    def describe_change(self) -> Change:
        return Change(self.user_id, self.resource_name, self.id, self.id)


class BotVersion(Model):
    """The settings as one Save left them, in the API's JSON form."""

    __tablename__ = "bot_versions"
    __table_args__ = (
        UniqueConstraint("bot_id", "version"),
        Index(None, "bot_id", "created_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKey]
    bot_id: Mapped[BotId]
    version: Mapped[int]
    settings_json: Mapped[dict[str, Any]] = mapped_column(JSON)
    created_at: Mapped[CreatedAt]


class Draft(LiveResource, Model):
    """Unsaved edits of one bot. The row outlives a Save, so that `revision` never repeats."""

    __tablename__ = "drafts"
    resource_name = "draft"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # The bot's id, or NEW_BOT_DRAFT_KEY.
    key: Mapped[Identifier] = mapped_column("draft_key", primary_key=True)
    bot_id: Mapped[BotId | None]
    revision: Mapped[int]
    base_version: Mapped[int | None]
    # The edited fields only, by camelCase name, as typed and unvalidated.
    values: Mapped[dict[str, Any]] = mapped_column("form_values", JSON)
    # The bot that the last Save of a new bot's draft created.
    created_bot_id: Mapped[Identifier | None]

    def describe_change(self) -> Change:
        return Change(self.user_id, self.resource_name, self.key, self.bot_id)
