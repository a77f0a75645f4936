"""A bot's PnL since 00:00 UTC, against its daily loss limit."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from tickwell.database import utc_now
from tickwell.ledger.models import Ledger, Trade


@dataclass(frozen=True)
class DailyLoss:
    pnl_usd: Decimal
    day_start_equity_usd: Decimal
    limit_usd: Decimal
    resets_at: datetime

    @property
    def is_reached(self) -> bool:
        return self.pnl_usd < 0 and -self.pnl_usd >= self.limit_usd


def get_day_start(time: datetime) -> datetime:
    return time.replace(hour=0, minute=0, second=0, microsecond=0)


def get_daily_loss(
    ledger: Ledger, max_daily_loss_pct: Decimal, unrealized_pnl_usd: Decimal | None = None
) -> DailyLoss:
    """`unrealized_pnl_usd` replaces the ledger's stored value, for newer mark prices."""
    day_start = get_day_start(utc_now())
    if ledger.day_started_at < day_start:
        # Nothing has been booked today, so the current totals are those of 00:00 UTC.
        start_pnl, start_equity = ledger.pnl_usd, ledger.equity_usd
    else:
        start_pnl = ledger.day_start_pnl_usd
        start_equity = ledger.starting_equity_usd + ledger.day_start_transfers_usd + start_pnl
        start_equity = min(start_equity, ledger.day_start_account_equity_usd)

    pnl = ledger.pnl_usd - start_pnl
    if unrealized_pnl_usd is not None:
        pnl += unrealized_pnl_usd - ledger.unrealized_pnl_usd
    return DailyLoss(
        pnl_usd=pnl,
        day_start_equity_usd=start_equity,
        limit_usd=max(Decimal(0), start_equity) * max_daily_loss_pct / 100,
        resets_at=day_start + timedelta(days=1),
    )


def start_day(ledger: Ledger, trades: Iterable[Trade], account_equity_usd: Decimal) -> None:
    """Store the figures of 00:00 UTC, once a day. `trades` are marked at that time's prices."""
    day_start = get_day_start(utc_now())
    if ledger.day_started_at >= day_start:
        return
    ledger.day_started_at = day_start
    ledger.day_start_pnl_usd = ledger.pnl_usd
    ledger.day_start_transfers_usd = ledger.transfers_usd
    ledger.day_start_account_equity_usd = account_equity_usd
    for trade in trades:
        if trade.ledger_id == ledger.id:
            trade.day_start_mark_price = trade.mark_price if trade.size else None
