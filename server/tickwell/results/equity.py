"""The equity chart. It plots equity at the period's start plus PnL, so transfers move nothing."""

from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from decimal import Decimal
from typing import TypeVar

from sqlalchemy import select

from tickwell.bots.models import BotVersion
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.ledger.models import EquityPoint, Ledger, Trade, TradeStatus
from tickwell.ledger.queries import CLOSED_TRADE_PNL
from tickwell.ledger.valuation import POINT_SPANS_MINUTES
from tickwell.results.history import History, load_pnl_histories
from tickwell.results.periods import Opening, Period, get_opening
from tickwell.results.valuation import Valuation, calculate_roi_pct, value_ledger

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


def get_point_spans(duration: timedelta, max_count: int) -> list[int]:
    """Return the `span_minutes` values whose points fill `duration` with about `max_count`."""
    if duration <= timedelta(days=2):
        return [*POINT_SPANS_MINUTES, 0]
    min_span = duration / timedelta(minutes=1) / max_count
    return [span for span in POINT_SPANS_MINUTES if span >= min_span] or [max(POINT_SPANS_MINUTES)]


def downsample_series(values: list[T], max_count: int) -> list[T]:
    """Return at most `max_count` evenly spaced values, the first and the last among them."""
    if len(values) <= max_count:
        return values
    return [values[index * (len(values) - 1) // (max_count - 1)] for index in range(max_count)]


def list_pnl_history(ledger: Ledger, opening: Opening, end: datetime, max_count: int) -> History:
    """Return the stored PnL since `opening`, oldest first. It starts at zero."""
    history = load_pnl_histories(
        EquityPoint.ledger_id == ledger.id,
        EquityPoint.span_minutes.in_(get_point_spans(end - opening.at, max_count)),
        EquityPoint.at > opening.at,
    ).get(ledger.id, [])
    return [(opening.at, ZERO), *((at, pnl - opening.pnl_usd) for at, pnl in history)]


def get_equity_curve(valuation: Valuation, period: Period, max_point_count: int) -> EquityChart:
    """Return the chart without markers."""
    ledger = valuation.ledger
    end = ledger.closed_at or utc_now()
    opening = get_opening(ledger, period)
    period_pnl = valuation.pnl_usd - opening.pnl_usd
    history = [*list_pnl_history(ledger, opening, end, max_point_count), (end, period_pnl)]
    return EquityChart(
        equity_usd=valuation.equity_usd,
        pnl_usd=period_pnl,
        roi_pct=calculate_roi_pct(period_pnl, opening.equity_usd),
        transfers_usd=ledger.transfers_usd - opening.transfers_usd,
        points=[
            ChartPoint(at, opening.equity_usd + pnl, pnl)
            for at, pnl in downsample_series(history, max_point_count)
        ],
    )


def get_equity_chart(ledger: Ledger | None, period: Period) -> EquityChart:
    if ledger is None:
        return EquityChart()
    curve = get_equity_curve(value_ledger(ledger), period, MAX_POINT_COUNT)
    return replace(curve, markers=list_markers(ledger, curve.points[0].at, curve.points[-1].at))


def list_markers(ledger: Ledger, start: datetime, end: datetime) -> list[Marker]:
    """Return the newest closed trades and version changes between `start` and `end`."""
    trades = db.session.execute(
        select(
            Trade.closed_at,
            Trade.bot_version,
            Trade.symbol,
            CLOSED_TRADE_PNL,
            Trade.closing_decision_id,
        )
        .where(
            Trade.bot_id == ledger.bot_id,
            Trade.status == TradeStatus.CLOSED,
            Trade.closed_at.between(start, end),
        )
        .order_by(Trade.closed_at.desc())
        .limit(MAX_MARKER_COUNT)
    )
    markers = [
        Marker(closed_at, "trade", version, symbol, pnl_usd, decision_id)
        for closed_at, version, symbol, pnl_usd, decision_id in trades
        if closed_at
    ]
    versions = db.session.execute(
        select(BotVersion.created_at, BotVersion.version)
        .where(BotVersion.bot_id == ledger.bot_id, BotVersion.created_at.between(start, end))
        .order_by(BotVersion.created_at.desc())
        .limit(MAX_MARKER_COUNT)
    )
    markers += [Marker(created_at, "version", version) for created_at, version in versions]
    return sorted(markers, key=lambda marker: marker.at)
