from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import select

from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.ledger.models import EquityPoint, Ledger


class Period(StrEnum):
    DAY = "24h"
    WEEK = "7d"
    MONTH = "30d"
    ALL = "all"


DURATIONS = {
    Period.DAY: timedelta(days=1),
    Period.WEEK: timedelta(days=7),
    Period.MONTH: timedelta(days=30),
}


@dataclass(frozen=True)
class Opening:
    """A ledger's cumulative figures at the start of a period. `equity_usd` is the ROI's base."""

    at: datetime
    equity_usd: Decimal
    pnl_usd: Decimal = Decimal(0)
    transfers_usd: Decimal = Decimal(0)
    volume_usd: Decimal = Decimal(0)
    trade_count: int = 0


def get_opening(ledger: Ledger, period: Period) -> Opening:
    start = ledger.started_at if period == Period.ALL else utc_now() - DURATIONS[period]
    if start <= ledger.started_at:
        return Opening(ledger.started_at, ledger.starting_equity_usd)
    start = min(start, ledger.closed_at or start)
    point = db.session.execute(
        select(
            EquityPoint.pnl_usd,
            EquityPoint.transfers_usd,
            EquityPoint.volume_usd,
            EquityPoint.trade_count,
        )
        .where(EquityPoint.ledger_id == ledger.id, EquityPoint.at <= start)
        # Without the hint, MariaDB reads every newer point first.
        .with_hint(EquityPoint, "FORCE INDEX (ix_equity_points_ledger_id_at)", "mysql")
        .order_by(EquityPoint.at.desc())
        .limit(1)
    ).first()
    if point is None:
        return Opening(start, ledger.starting_equity_usd)
    return Opening(start, ledger.starting_equity_usd + point.transfers_usd + point.pnl_usd, *point)
