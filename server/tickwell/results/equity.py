"""The equity chart. It plots equity at the period's start plus PnL, so transfers move nothing."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Decimal
from typing import TypeVar

from sqlalchemy import select

from tickwell.bots.models import BotVersion
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.ledger.models import EquityPoint, Ledger, Trade, TradeStatus
from tickwell.ledger.valuation import POINT_SPANS_MINUTES
from tickwell.results.periods import Period, get_period_start
from tickwell.results.valuation import calculate_roi_pct, value_ledger

MAX_POINT_COUNT = 400
MAX_MARKER_COUNT = 60
ZERO = Decimal(0)

T = TypeVar("T")


@dataclass(frozen=True)
class ChartPoint:
    at: datetime
    equity_usd: Decimal
    pnl_usd: Decimal


@dataclass(frozen=True)
class Marker:
    at: datetime
    kind: str
    version: int
    symbol: str | None = None
    pnl_usd: Decimal | None = None
    decision_id: str | None = None


@dataclass(frozen=True)
class EquityChart:
    equity_usd: Decimal | None = None
    pnl_usd: Decimal = ZERO
    roi_pct: Decimal | None = None
    transfers_usd: Decimal = ZERO
    points: list[ChartPoint] = field(default_factory=list)
    markers: list[Marker] = field(default_factory=list)


def get_point_spans(duration: timedelta) -> list[int]:
    """Return the `span_minutes` values whose points fill `duration` without exceeding the limit."""
    if duration <= timedelta(days=2):
        return [*POINT_SPANS_MINUTES, 0]
    min_span = duration / timedelta(minutes=1) / MAX_POINT_COUNT
    return [span for span in POINT_SPANS_MINUTES if span >= min_span] or [max(POINT_SPANS_MINUTES)]


def downsample(values: list[T], max_count: int) -> list[T]:
    """Return at most `max_count` evenly spaced values, the first and the last among them."""
    if len(values) <= max_count:
        return values
    return [values[index * (len(values) - 1) // (max_count - 1)] for index in range(max_count)]


def get_opening_totals(ledger: Ledger, start: datetime) -> tuple[Decimal, Decimal]:
    """Return the ledger's cumulative PnL and transfers at `start`."""
    if start <= ledger.started_at:
        return ZERO, ZERO
    row = db.session.execute(
        select(EquityPoint.pnl_usd, EquityPoint.transfers_usd)
        .where(EquityPoint.ledger_id == ledger.id, EquityPoint.at <= start)
        .order_by(EquityPoint.at.desc())
        .limit(1)
    ).first()
    return (row.pnl_usd, row.transfers_usd) if row else (ZERO, ZERO)


def get_equity_chart(ledger: Ledger | None, period: Period) -> EquityChart:
    if ledger is None:
        return EquityChart()
    end = ledger.closed_at or utc_now()
    start = min(end, get_period_start(period, ledger.started_at))
    opening_pnl, opening_transfers = get_opening_totals(ledger, start)
    base_usd = ledger.starting_equity_usd + opening_transfers + opening_pnl
    valuation = value_ledger(ledger)
    rows = db.session.execute(
        select(EquityPoint.at, EquityPoint.pnl_usd).where(
            EquityPoint.ledger_id == ledger.id,
            EquityPoint.span_minutes.in_(get_point_spans(end - start)),
            EquityPoint.at > start,
        )
    )
    history = [(start, opening_pnl), *sorted(rows), (end, valuation.pnl_usd)]
    period_pnl = valuation.pnl_usd - opening_pnl
    return EquityChart(
        equity_usd=valuation.equity_usd,
        pnl_usd=period_pnl,
        roi_pct=calculate_roi_pct(period_pnl, base_usd),
        transfers_usd=ledger.transfers_usd - opening_transfers,
        points=[
            ChartPoint(at, base_usd + pnl - opening_pnl, pnl - opening_pnl)
            for at, pnl in downsample(history, MAX_POINT_COUNT)
        ],
        markers=list_markers(ledger, start, end),
    )


def list_markers(ledger: Ledger, start: datetime, end: datetime) -> list[Marker]:
    """Return the newest closed trades and version changes between `start` and `end`."""
    trades = db.session.scalars(
        select(Trade)
        .where(
            Trade.bot_id == ledger.bot_id,
            Trade.status == TradeStatus.CLOSED,
            Trade.closed_at.between(start, end),
        )
        .order_by(Trade.closed_at.desc())
        .limit(MAX_MARKER_COUNT)
    )
    markers = [
        Marker(
            at, "trade", trade.bot_version, trade.symbol, trade.pnl_usd, trade.closing_decision_id
        )
        for trade in trades
        if (at := trade.closed_at)
    ]
    versions = db.session.execute(
        select(BotVersion.created_at, BotVersion.version)
        .where(BotVersion.bot_id == ledger.bot_id, BotVersion.created_at.between(start, end))
        .order_by(BotVersion.created_at.desc())
        .limit(MAX_MARKER_COUNT)
    )
    markers += [Marker(created_at, "version", version) for created_at, version in versions]
    return sorted(markers, key=lambda marker: marker.at)
