from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwell.database import TABLE_OPTIONS, BotId, CreatedAt, Identifier, Model, PrimaryKey, UserId
from tickwell.ledger.models.columns import AccountId, Count, LedgerId, Symbol, Total, TradeId
from tickwell.ledger.models.ledgers import Ledger
from tickwell.ledger.models.orders import Order, OrderRole
from tickwell.live import LiveResource


class TradeSide(StrEnum):
    LONG = "long"
    SHORT = "short"


class TradeStatus(StrEnum):
    PENDING = "pending"  # The entry has no fill yet.
    OPEN = "open"
    CLOSED = "closed"
    CANCELLED = "cancelled"  # The entry ended without a fill. This is not a trade in any result.


ACTIVE_TRADE_STATUSES = (TradeStatus.PENDING, TradeStatus.OPEN)


class CloseCause(StrEnum):
    DECISION = "decision"
    OWNER = "owner"  # Closed in the app.
    STOP = "stop"
    TAKE_PROFIT = "takeProfit"
    PROTECTIVE = "protective"  # Closed because no stop could be placed.
    MANUAL = "manual"  # Closed at the exchange, by an order that is not the bot's.
    LIQUIDATION = "liquidation"


class Trade(LiveResource, Model):
    """One position of one bot, from its entry order until it is flat.

    The row also holds the desired state that synchronization brings the exchange to.
    """

    __tablename__ = "trades"
    __table_args__ = (
        Index(None, "status", "account_id"),
        Index(None, "account_id", "closed_at"),
        Index(None, "bot_id", "status", "closed_at"),
        Index(None, "ledger_id", "opened_at"),
        TABLE_OPTIONS,
    )
    resource_name = "trade"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    bot_id: Mapped[BotId]
    ledger_id: Mapped[LedgerId]
    account_id: Mapped[AccountId]
    bot_version: Mapped[int]
    symbol: Mapped[Symbol]
    # Copied from the market list, so that a stop or exit never depends on the market cache.
    asset_index: Mapped[int]
    size_decimals: Mapped[int]
    side: Mapped[TradeSide]
    leverage: Mapped[int]
    stop_loss_pct: Mapped[Decimal]
    take_profit_pct: Mapped[Decimal | None]
    entry_reason: Mapped[str] = mapped_column(Text)
    status: Mapped[TradeStatus] = mapped_column(default=TradeStatus.PENDING)
    opening_decision_id: Mapped[Identifier | None]
    closing_decision_id: Mapped[Identifier | None]
    close_cause: Mapped[CloseCause | None]
    created_at: Mapped[CreatedAt]
    opened_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]

    # The bot's own quantity, positive on both sides.
    size: Mapped[Total]
    closed_size: Mapped[Total]
    entry_price: Mapped[Decimal]
    exit_price: Mapped[Decimal | None]
    mark_price: Mapped[Decimal]
    day_start_mark_price: Mapped[Decimal | None]
    liquidation_price: Mapped[Decimal | None]
    realized_pnl_usd: Mapped[Total]
    fees_usd: Mapped[Total]
    funding_usd: Mapped[Total]
    volume_usd: Mapped[Total]

    # Desired state.
    stop_price: Mapped[Decimal]
    # The decision that last moved the stop; null while it is at `stop_loss_pct`.
    stop_decision_id: Mapped[Identifier | None]
    take_profit_price: Mapped[Decimal | None]
    is_entry_cancel_requested: Mapped[bool] = mapped_column(default=False)
    # Not null while an exit is requested: the size that it leaves.
    target_size: Mapped[Decimal | None]
    exit_cause: Mapped[CloseCause | None]
    exit_decision_id: Mapped[Identifier | None]

    # Progress toward the desired state.
    stop_attempt_count: Mapped[Count]
    exit_attempt_count: Mapped[Count]
    consecutive_error_count: Mapped[Count]
    retry_at: Mapped[datetime | None]
    unprotected_since: Mapped[datetime | None]
    # The whole account's position as of the last imported fill. A difference means a new fill.
    account_size: Mapped[Total]
    account_entry_price: Mapped[Decimal | None]
    fills_missing_since: Mapped[datetime | None]

    ledger: Mapped[Ledger] = relationship()
    orders: Mapped[list[Order]] = relationship(
        order_by=Order.id, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def is_long(self) -> bool:
        return self.side == TradeSide.LONG

    @property
    def direction(self) -> int:
        return 1 if self.is_long else -1

    @property
    def is_active(self) -> bool:
        return self.status in ACTIVE_TRADE_STATUSES

    @property
    def total_size(self) -> Decimal:
        return self.size + self.closed_size

    @property
    def unrealized_pnl_usd(self) -> Decimal:
        return self.get_unrealized_pnl(self.mark_price)

    @property
    def pnl_usd(self) -> Decimal:
        return self.realized_pnl_usd - self.fees_usd + self.funding_usd + self.unrealized_pnl_usd

    @property
    def entry(self) -> Order:
        return next(order for order in self.orders if order.role == OrderRole.ENTRY)

    @property
    def resting_entry(self) -> Order | None:
        """The entry while it can still fill, which includes one whose outcome is unknown."""
        return self.entry if self.entry.is_working else None

    def get_unrealized_pnl(self, mark_price: Decimal) -> Decimal:
        return self.direction * self.size * (mark_price - self.entry_price)

    def list_working_orders(self, *roles: OrderRole) -> list[Order]:
        """Return the working orders with one of `roles`, or all of them if none is given."""
        return [o for o in self.orders if o.is_working and (not roles or o.role in roles)]


class FundingPayment(Model):
    """A trade's share of one hourly funding payment. It is positive when received."""

    __tablename__ = "funding_payments"
    __table_args__ = (UniqueConstraint("trade_id", "at"), TABLE_OPTIONS)

    id: Mapped[PrimaryKey]
    trade_id: Mapped[TradeId]
    amount_usd: Mapped[Decimal]
    at: Mapped[datetime]
