from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwell.database import TABLE_OPTIONS, BotId, CreatedAt, Identifier, Model, PrimaryKey, UserId
from tickwell.ledger.models.columns import AccountId, Symbol, Total, TradeId
from tickwell.live import LiveResource


class OrderSide(StrEnum):
    BUY = "buy"
    SELL = "sell"


class OrderType(StrEnum):
    MARKET = "market"  # Includes a take-profit, which is a market order once triggered.
    LIMIT = "limit"
    STOP = "stop"


class OrderRole(StrEnum):
    ENTRY = "entry"
    EXIT = "exit"
    STOP = "stop"
    TAKE_PROFIT = "takeProfit"


class OrderStatus(StrEnum):
    PENDING = "pending"  # Stored, and the exchange's answer is not known.
    OPEN = "open"
    FILLED = "filled"
    PARTIALLY_FILLED = "partiallyFilled"
    CANCELLED = "cancelled"
    REJECTED = "rejected"


class Fill(Model):
    """One execution on an account. With a `trade_id`, its size and fee are the bot's share.

    Fills that belong to no bot are stored too, so that a second import recognizes them.
    """

    __tablename__ = "fills"
    __table_args__ = (
        UniqueConstraint("account_id", "exchange_order_id", "exchange_trade_id"),
        Index(None, "account_id", "at"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    trade_id: Mapped[TradeId | None]
    order_id: Mapped[Identifier | None] = mapped_column(ForeignKey("orders.id", ondelete="CASCADE"))
    exchange_order_id: Mapped[int] = mapped_column(BigInteger)
    exchange_trade_id: Mapped[int] = mapped_column(BigInteger)
    price: Mapped[Decimal]
    size: Mapped[Decimal]
    fee_usd: Mapped[Decimal]
    realized_pnl_usd: Mapped[Total]
    # The change of the trade's size: positive for an entry, negative for a reduction.
    size_change: Mapped[Total]
    at: Mapped[datetime]


class Order(LiveResource, Model):
    """An order of a bot. It is stored, with its signed body, before it is sent."""

    __tablename__ = "orders"
    __table_args__ = (Index(None, "account_id", "finished_at"), TABLE_OPTIONS)
    resource_name = "order"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    bot_id: Mapped[BotId]
    account_id: Mapped[AccountId]
    trade_id: Mapped[TradeId]
    decision_id: Mapped[Identifier | None] = mapped_column(
        ForeignKey("decisions.id", ondelete="SET NULL")
    )
    # The timeline entry that reports a fill between cycles, such as a stop being hit.
    fill_decision_id: Mapped[Identifier | None] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]

    symbol: Mapped[Symbol]
    side: Mapped[OrderSide]
    type: Mapped[OrderType]
    role: Mapped[OrderRole]
    size: Mapped[Decimal]
    # For a market order or a trigger, the worst price that it accepts.
    limit_price: Mapped[Decimal]
    trigger_price: Mapped[Decimal | None]
    leverage: Mapped[int]
    # A trigger sent with the entry. It is active only once the entry has filled completely.
    is_attached: Mapped[bool] = mapped_column(default=False)
    # A trigger sent with size zero, which closes whatever the account holds.
    is_position_trigger: Mapped[bool] = mapped_column(default=False)

    client_order_id: Mapped[str] = mapped_column(String(34), unique=True)
    exchange_order_id: Mapped[int | None] = mapped_column(BigInteger)
    signed_body: Mapped[str] = mapped_column(Text, deferred=True)
    # The exchange refuses `signed_body` after this time.
    expires_at: Mapped[datetime]

    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PENDING)
    # Why the order was rejected or cancelled. It can quote the exchange, so it is never public.
    reason: Mapped[str | None] = mapped_column(Text)
    # When the exchange last reported this trigger as open and active.
    confirmed_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]
    # The sum of imported fills, and the filled size that a response or status gave.
    filled_size: Mapped[Total]
    reported_size: Mapped[Total]

    fills: Mapped[list[Fill]] = relationship(order_by=(Fill.at, Fill.id), passive_deletes=True)

    @property
    def is_working(self) -> bool:
        """Whether the order can still fill."""
        return self.finished_at is None

    @property
    def reduce_only(self) -> bool:
        return self.role != OrderRole.ENTRY

    @property
    def price(self) -> Decimal | None:
        return self.limit_price if self.type == OrderType.LIMIT else self.trigger_price

    @property
    def executed_size(self) -> Decimal:
        return max(self.filled_size, self.reported_size)

    @property
    def remaining_size(self) -> Decimal:
        return max(Decimal(0), self.size - self.executed_size)

    def record_execution(self, at: datetime) -> None:
        """Derive `status` from `executed_size`, and finish an order that has none remaining."""
        if not self.remaining_size:
            self.status = OrderStatus.FILLED
            self.reason = None
            self.finished_at = self.finished_at or at
        elif self.executed_size:
            self.status = OrderStatus.PARTIALLY_FILLED
