from datetime import datetime
from decimal import Decimal

from sqlalchemy import JSON, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.bots.models import MAX_MODEL_LENGTH
from tickwell.database import TABLE_OPTIONS, Identifier, Model
from tickwell.results.periods import Period

RANKED_PERIODS = (Period.WEEK, Period.MONTH, Period.ALL)
SORT_COLUMN_NAMES = ("roi_sort_key", "pnl_usd", "volume_usd", "trade_count", "age_sort_key")


class Ranking(Model):
    """One public bot's results over one period, derived from its ledger by `refresh.py`.

    A row can outlive its bot's visibility by a few seconds, so every read joins the bot.
    """

    __tablename__ = "rankings"
    __table_args__ = (
        *(Index(None, "period", name, "bot_id") for name in SORT_COLUMN_NAMES),
        Index(None, "period", "model", "roi_pct", "has_large_deposits"),
        TABLE_OPTIONS,
    )

    period: Mapped[Period] = mapped_column(primary_key=True)
    # Not a foreign key: its check would share-lock a batch of bots, and so delay their trading.
    bot_id: Mapped[Identifier] = mapped_column(primary_key=True)

    model: Mapped[str | None] = mapped_column(String(MAX_MODEL_LENGTH))
    search_text: Mapped[str] = mapped_column(Text)
    started_at: Mapped[datetime]
    roi_pct: Mapped[Decimal | None]
    pnl_usd: Mapped[Decimal]
    volume_usd: Mapped[Decimal]
    trade_count: Mapped[int]
    has_large_deposits: Mapped[bool]
    sparkline: Mapped[list[float]] = mapped_column(JSON)
    # Every order is descending by one column, and then by `bot_id`.
    roi_sort_key: Mapped[Decimal]
    age_sort_key: Mapped[Decimal]

    # The inputs as of `refreshed_at`. A difference from the current ones makes the row stale.
    refreshed_at: Mapped[datetime]
    bot_version: Mapped[int]
    ledger_id: Mapped[Identifier]
    ledger_point_at: Mapped[datetime | None]
    ledger_pnl_usd: Mapped[Decimal]
