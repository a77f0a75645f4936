"""Unrealized PnL and the equity history."""

from collections.abc import Iterable, Mapping
from datetime import timedelta
from decimal import Decimal

from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.ledger.models import EquityPoint, Ledger, Trade

MIN_POINT_INTERVAL = timedelta(minutes=4)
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
    if ledger.last_point_at is None:
        return True
    has_changed = ledger.pnl_usd != ledger.last_point_pnl_usd
    return has_changed and utc_now() - ledger.last_point_at >= MIN_POINT_INTERVAL


def request_equity_point(ledger: Ledger) -> None:
    """Make a point due at once, after a fill, funding payment or transfer."""
    ledger.last_point_at = None


def record_equity_point(ledger: Ledger, account_equity_usd: Decimal) -> None:
    now = utc_now()
    ledger.last_point_at = now
    ledger.last_point_pnl_usd = ledger.pnl_usd
    db.session.add(
        EquityPoint(
            ledger_id=ledger.id,
            at=now,
            pnl_usd=ledger.pnl_usd,
            transfers_usd=ledger.transfers_usd,
            volume_usd=ledger.volume_usd,
            trade_count=ledger.trade_count,
            account_equity_usd=account_equity_usd,
        )
    )
