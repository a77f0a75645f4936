"""Unrealized PnL and the equity history."""

from collections.abc import Iterable, Mapping
from datetime import datetime, timedelta
from decimal import Decimal

from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.ledger.models import EquityPoint, Ledger, Trade

MIN_POINT_INTERVAL = timedelta(minutes=4)
POINT_SPANS_MINUTES = (1440, 360, 60)
STORED_PRECISION = Decimal("1e-12")


def round_amount(amount: Decimal) -> Decimal:
    """Round as the database does, so that a loaded value equals the one that was stored."""
    return amount.quantize(STORED_PRECISION)


def mark_to_market(
    ledgers: Iterable[Ledger], trades: list[Trade], mark_prices: Mapping[str, Decimal]
) -> None:
    """`trades` holds every active trade of `ledgers`. One without a new price keeps its last."""
    for trade in trades:
        if trade.is_active and trade.symbol in mark_prices:
            trade.mark_price = round_amount(mark_prices[trade.symbol])
    for ledger in ledgers:
        amounts = (trade.unrealized_pnl_usd for trade in trades if trade.ledger_id == ledger.id)
        ledger.unrealized_pnl_usd = round_amount(sum(amounts, Decimal(0)))


def is_equity_point_due(ledger: Ledger) -> bool:
    if ledger.last_point_at is None or ledger.is_point_requested:
        return True
    has_changed = ledger.pnl_usd != ledger.last_point_pnl_usd
    return has_changed and utc_now() - ledger.last_point_at >= MIN_POINT_INTERVAL


def request_equity_point(ledger: Ledger) -> None:
    """Make a point due at once, after a fill, funding payment or transfer."""
    ledger.is_point_requested = True


def record_equity_point(
    ledger: Ledger, account_equity_usd: Decimal, at: datetime | None = None
) -> None:
    at = at or utc_now()
    db.session.add(
        EquityPoint(
            ledger_id=ledger.id,
            at=at,
            span_minutes=get_span_minutes(ledger.last_point_at, at),
            pnl_usd=ledger.pnl_usd,
            transfers_usd=ledger.transfers_usd,
            volume_usd=ledger.volume_usd,
            trade_count=ledger.trade_count,
            account_equity_usd=account_equity_usd,
        )
    )
    update_drawdown(ledger)
    ledger.last_point_at = at
    ledger.last_point_pnl_usd = ledger.pnl_usd
    ledger.is_point_requested = False


def get_span_minutes(previous_at: datetime | None, at: datetime) -> int:
    """Return the longest span that has a UTC boundary between the two times."""
    for minutes in POINT_SPANS_MINUTES:
        seconds = minutes * 60
        if previous_at is None or previous_at.timestamp() // seconds != at.timestamp() // seconds:
            return minutes
    return 0


def update_drawdown(ledger: Ledger) -> None:
    previous_equity = ledger.starting_equity_usd + ledger.transfers_usd + ledger.last_point_pnl_usd
    if previous_equity <= 0:
        return
    fraction_of_peak = (1 - ledger.drawdown_pct / 100) * ledger.equity_usd / previous_equity
    fraction_of_peak = max(Decimal(0), min(Decimal(1), fraction_of_peak))
    ledger.drawdown_pct = round_amount((1 - fraction_of_peak) * 100)
    ledger.max_drawdown_pct = max(ledger.max_drawdown_pct, ledger.drawdown_pct)
