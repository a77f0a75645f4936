from datetime import datetime
from decimal import Decimal

from sqlalchemy import BigInteger, Index, String, UniqueConstraint
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.database import TABLE_OPTIONS, BotId, Identifier, Model, PrimaryKey, UserId
from tickwell.ledger.models.columns import AccountId, Count, LedgerId, Total
from tickwell.live import LiveResource


class TradingAccount(Model):
    """One exchange address. Only the holder of its lock changes the rows that belong to it."""

    __tablename__ = "trading_accounts"
    __table_args__ = (UniqueConstraint("address", "network"), TABLE_OPTIONS)

    id: Mapped[PrimaryKey]
    address: Mapped[str] = mapped_column(String(42))
    network: Mapped[str] = mapped_column(String(16))

    lock_token: Mapped[Identifier | None]
    lock_expires_at: Mapped[datetime | None] = mapped_column(index=True)
    last_nonce: Mapped[int] = mapped_column(BigInteger, default=0)

    equity_usd: Mapped[Total]
    # The exchange's clock at the last read of the account state. Cursors use the same clock.
    state_read_at: Mapped[datetime | None]
    open_orders_read_at: Mapped[datetime | None]
    fills_cursor: Mapped[datetime | None]
    funding_cursor: Mapped[datetime | None]
    transfers_cursor: Mapped[datetime | None]
    # Equity less the bots' PnL, which only transfers and manual trades change. Sweeps set both.
    base_equity_usd: Mapped[Total]
    base_equity_changed_at: Mapped[datetime | None]

    # An estimate: the last value read from the exchange, less the actions signed since.
    remaining_action_count: Mapped[int] = mapped_column(BigInteger, default=0)
    action_allowance_read_at: Mapped[datetime | None]

    # Both are null while the account has no running bot, position or order.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
    next_sweep_at: Mapped[datetime | None]


class Ledger(LiveResource, Model):
    """The running totals of one bot on one account. A bot has at most one that is not closed."""

    __tablename__ = "ledgers"
    __table_args__ = (
        Index(None, "bot_id", "closed_at"),
        Index(None, "account_id"),
        TABLE_OPTIONS,
    )
    resource_name = "ledger"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    bot_id: Mapped[BotId]
    account_id: Mapped[AccountId]
    address: Mapped[str] = mapped_column(String(42))
    network: Mapped[str] = mapped_column(String(16))
    started_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    starting_equity_usd: Mapped[Decimal]

    realized_pnl_usd: Mapped[Total]
    # At the mark prices of the account's last state read.
    unrealized_pnl_usd: Mapped[Total]
    fees_usd: Mapped[Total]
    funding_usd: Mapped[Total]
    volume_usd: Mapped[Total]
    transfers_usd: Mapped[Total]
    # Closed trades only.
    trade_count: Mapped[Count]
    win_count: Mapped[Count]

    day_started_at: Mapped[datetime]
    day_start_pnl_usd: Mapped[Total]
    day_start_transfers_usd: Mapped[Total]
    day_start_account_equity_usd: Mapped[Decimal]

    last_point_at: Mapped[datetime | None]
    last_point_pnl_usd: Mapped[Total]
    is_point_requested: Mapped[bool] = mapped_column(default=False)
    # The fall from the highest equity, compounded between points so that transfers do not move it.
    drawdown_pct: Mapped[Total]
    max_drawdown_pct: Mapped[Total]

    @hybrid_property
    def pnl_usd(self) -> Decimal:
        return self.realized_pnl_usd - self.fees_usd + self.funding_usd + self.unrealized_pnl_usd

    @property
    def equity_usd(self) -> Decimal:
        return self.starting_equity_usd + self.transfers_usd + self.pnl_usd


class EquityPoint(Model):
    """A ledger's cumulative figures at one time. They hold until the next point."""

    __tablename__ = "equity_points"
    __table_args__ = (
        Index(None, "ledger_id", "at"),
        # With pnl_usd, the sparklines are read from the index alone.
        Index(None, "ledger_id", "span_minutes", "at", "pnl_usd"),
        TABLE_OPTIONS,
    )

    id: Mapped[PrimaryKey]
    ledger_id: Mapped[LedgerId]
    at: Mapped[datetime]
    # 1440, 360 or 60 for the first point of a UTC day, six hours or hour, and otherwise 0.
    span_minutes: Mapped[int]
    pnl_usd: Mapped[Decimal]
    transfers_usd: Mapped[Decimal]
    volume_usd: Mapped[Decimal]
    trade_count: Mapped[int]
    account_equity_usd: Mapped[Decimal]


class Transfer(Model):
    """Collateral that entered (positive) or left (negative) an account."""

    __tablename__ = "transfers"
    __table_args__ = (UniqueConstraint("account_id", "exchange_key"), TABLE_OPTIONS)

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    exchange_key: Mapped[str] = mapped_column(String(64))
    amount_usd: Mapped[Decimal]
    at: Mapped[datetime]
