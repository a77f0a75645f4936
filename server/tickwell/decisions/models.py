from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.bots.models import MAX_MODEL_LENGTH
from tickwell.database import TABLE_OPTIONS, Identifier, Model, PrimaryKey, UserId, utc_now
from tickwell.live import LiveResource
from tickwell.risk.validation import Validation


class DecisionStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"
    SKIPPED = "skipped"


class DecisionStage(StrEnum):
    """The progress of a pending decision, in order."""

    QUEUED = "queued"
    READING_MARKET = "readingMarket"
    ASKING_MODEL = "askingModel"
    CHECKING_LIMITS = "checkingLimits"
    PLACING_ORDERS = "placingOrders"


class DecisionKind(StrEnum):
    PENDING = "pending"
    TRADE = "trade"
    HOLD = "hold"
    REJECTED = "rejected"
    ERROR = "error"
    NOTICE = "notice"


class TimelineEvent(StrEnum):
    """What a timeline entry records when it is not a model's decision."""

    ENTRY_FILLED = "entryFilled"
    STOP_HIT = "stopHit"
    TAKE_PROFIT = "takeProfit"
    LIQUIDATION = "liquidation"
    MANUAL_CLOSE = "manualClose"
    OWNER_CLOSE = "ownerClose"
    PROTECTIVE_CLOSE = "protectiveClose"
    HALT = "halt"
    SKIPPED_TICK = "skippedTick"
    HOST_TAKEOVER = "hostTakeover"
    HOST_HANDBACK = "hostHandback"
    HOST_MOVED = "hostMoved"
    HOST_OFFLINE = "hostOffline"


class Decision(LiveResource, Model):
    """One timeline entry: a cycle, a dry run, or an `event`.

    A pending cycle is also the claim on its tick.
    """

    __tablename__ = "decisions"
    __table_args__ = (
        UniqueConstraint("bot_id", "tick_at"),
        Index(None, "bot_id", "dry_run", "at"),
        Index(None, "bot_id", "dry_run", "kind", "at"),
        Index(None, "bot_id", "dry_run", "validation", "at"),
        Index(None, "bot_id", "dry_run", "is_collapsed", "at"),
        Index(None, "claim_expires_at", "bot_id", "run_id"),
        TABLE_OPTIONS,
    )
    resource_name = "decision"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    # None for a dry run of a bot that is not saved yet.
    bot_id: Mapped[Identifier | None] = mapped_column(ForeignKey("bots.id", ondelete="CASCADE"))
    # None for an event, and for a dry run whose prompt is not a saved one.
    bot_version: Mapped[int | None]
    at: Mapped[datetime] = mapped_column(default=utc_now)
    dry_run: Mapped[bool] = mapped_column(default=False)
    event: Mapped[TimelineEvent | None]
    symbol: Mapped[str | None] = mapped_column(String(32))

    tick_at: Mapped[datetime | None]
    run_id: Mapped[Identifier | None]
    # The lease under which the cycle started. Once that is stale, the cycle sends no order.
    lease_token: Mapped[int | None]
    status: Mapped[DecisionStatus] = mapped_column(default=DecisionStatus.PENDING)
    # Both are set only while the status is pending.
    stage: Mapped[DecisionStage | None]
    claim_expires_at: Mapped[datetime | None]

    failure_reason: Mapped[str | None] = mapped_column(String(32))
    failure_message: Mapped[str | None] = mapped_column(Text)
    next_step: Mapped[str | None] = mapped_column(Text)

    kind: Mapped[DecisionKind] = mapped_column(default=DecisionKind.PENDING)
    validation: Mapped[Validation | None]
    summary: Mapped[str | None] = mapped_column(Text)
    action: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    checks: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    notes: Mapped[list[str]] = mapped_column(JSON, default=list)

    # The newest hold of a run counts the run, and the older ones are marked as collapsed, so a
    # collapsed page is an index range however long the run is.
    hold_count: Mapped[int] = mapped_column(default=0)
    holding_since: Mapped[datetime | None]
    is_collapsed: Mapped[bool] = mapped_column(default=False)

    provider: Mapped[str | None] = mapped_column(String(32))
    model: Mapped[str | None] = mapped_column(String(MAX_MODEL_LENGTH))
    served_model: Mapped[str | None] = mapped_column(String(MAX_MODEL_LENGTH))
    input_tokens: Mapped[int | None]
    output_tokens: Mapped[int | None]
    cost_usd: Mapped[Decimal | None]
    latency_ms: Mapped[int | None]

    # Dry runs only.
    planned_orders: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    example_balance_usd: Mapped[Decimal | None]
    replayed_decision_id: Mapped[Identifier | None]


class DecisionSnapshot(Model):
    """What the model saw, as zstd-compressed JSON. See `snapshots.py`.

    InnoDB splits a page into two half-empty ones when a row grows or arrives out of key order.
    So these rows are never updated, and their key is the order of insertion.
    """

    __tablename__ = "decision_snapshots"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    decision_id: Mapped[Identifier] = mapped_column(
        ForeignKey("decisions.id", ondelete="CASCADE"), unique=True
    )
    # The snapshot whose input is the dictionary of `compressed_input`. None for one stored whole.
    base_id: Mapped[int | None] = mapped_column(
        ForeignKey("decision_snapshots.id", ondelete="CASCADE")
    )
    compressed_input: Mapped[bytes] = mapped_column(MEDIUMBLOB)


class DecisionReply(Model):
    """What the model answered, as zstd-compressed JSON."""

    __tablename__ = "decision_replies"

    decision_id: Mapped[Identifier] = mapped_column(
        ForeignKey("decisions.id", ondelete="CASCADE"), primary_key=True
    )
    compressed_output: Mapped[bytes] = mapped_column(MEDIUMBLOB)
