"""Keeps the rankings in step with the bots and their ledgers."""

from bisect import bisect_right
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any

from sqlalchemy import and_, delete, exists, or_, select
from sqlalchemy.dialects.mysql import insert

from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.leaderboard.models import RANKED_PERIODS, Ranking
from tickwell.leaderboard.rankings import normalize_search_text
from tickwell.leaderboard.visibility import IS_PUBLIC_BOT
from tickwell.ledger.models import Ledger
from tickwell.providers.catalog import format_model_name
from tickwell.redaction import redact_text
from tickwell.results.equity import list_pnl_history
from tickwell.results.periods import Opening, Period, get_opening
from tickwell.results.valuation import calculate_roi_pct

BATCH_SIZE = 200
# The start of a period moves even while its bot is idle.
MAX_RANKING_AGE = timedelta(hours=1)
MAX_DEPOSIT_FRACTION = Decimal("0.25")
SPARKLINE_VALUE_COUNT = 48
SPARKLINE_SOURCE_POINT_COUNT = 180
# A base of a fraction of a cent would otherwise overflow the column.
MAX_ROI_PCT = Decimal(10**9)
ROI_GROUP_OFFSET = 10 * MAX_ROI_PCT

IS_RANKED_LEDGER = and_(
    Ledger.bot_id == Bot.id, IS_PUBLIC_BOT, Ledger.closed_at.is_(None), Ledger.network == "mainnet"
)


def refresh_stale_rankings() -> int:
    """Refresh up to BATCH_SIZE bots, those without a ranking first. Return how many."""
    is_stale = or_(
        Ranking.bot_id.is_(None),
        Ranking.bot_version != Bot.version,
        Ranking.ledger_id != Ledger.id,
        Ranking.ledger_point_at != Ledger.last_point_at,
        Ranking.ledger_pnl_usd != Ledger.pnl_usd,
        Ranking.refreshed_at < utc_now() - MAX_RANKING_AGE,
    )
    ledger_ids = db.session.scalars(
        select(Ledger.id)
        .join(Bot, IS_RANKED_LEDGER)
        .outerjoin(Ranking, and_(Ranking.bot_id == Bot.id, Ranking.period == Period.ALL))
        .where(is_stale)
        .order_by(Ranking.refreshed_at)
        .limit(BATCH_SIZE)
    ).all()
    if ledger_ids:
        pairs = db.session.execute(
            select(Bot, Ledger).where(IS_RANKED_LEDGER, Ledger.id.in_(ledger_ids))
        ).all()
        store_rankings([build_ranking(*pair, p) for pair in pairs for p in RANKED_PERIODS])
    db.session.commit()
    return len(ledger_ids)


def delete_ineligible_rankings() -> None:
    is_eligible = exists().where(IS_RANKED_LEDGER, Bot.id == Ranking.bot_id)
    bot_ids = db.session.scalars(
        select(Ranking.bot_id).where(Ranking.period == Period.ALL, ~is_eligible)
    ).all()
    if bot_ids:
        db.session.execute(
            delete(Ranking).where(Ranking.period.in_(RANKED_PERIODS), Ranking.bot_id.in_(bot_ids))
        )
    db.session.commit()


def store_rankings(rows: list[dict[str, Any]]) -> None:
    if rows:
        statement = insert(Ranking).values(rows)
        db.session.execute(statement.on_duplicate_key_update(dict(statement.inserted.items())))


def build_ranking(bot: Bot, ledger: Ledger, period: Period) -> dict[str, Any]:
    now = utc_now()
    opening = get_opening(ledger, period)
    pnl_usd = ledger.pnl_usd - opening.pnl_usd
    roi_pct = calculate_roi_pct(pnl_usd, opening.equity_usd)
    if roi_pct is not None:
        roi_pct = max(-MAX_ROI_PCT, min(MAX_ROI_PCT, roi_pct))
    deposits_usd = ledger.transfers_usd - opening.transfers_usd
    has_large_deposits = deposits_usd > max(opening.equity_usd, Decimal(0)) * MAX_DEPOSIT_FRACTION
    return {
        "bot_id": bot.id,
        "period": period,
        "model": bot.model,
        "search_text": build_search_text(bot),
        "started_at": ledger.started_at,
        "roi_pct": roi_pct,
        "pnl_usd": pnl_usd,
        "volume_usd": ledger.volume_usd - opening.volume_usd,
        "trade_count": ledger.trade_count - opening.trade_count,
        "has_large_deposits": has_large_deposits,
        "sparkline": build_sparkline(ledger, opening, now),
        "roi_sort_key": get_roi_sort_key(roi_pct, has_large_deposits),
        "age_sort_key": -Decimal(f"{ledger.started_at.timestamp():.6f}"),
        "refreshed_at": now,
        "bot_version": bot.version,
        "ledger_id": ledger.id,
        "ledger_point_at": ledger.last_point_at,
        "ledger_pnl_usd": ledger.pnl_usd,
    }


def get_roi_sort_key(roi_pct: Decimal | None, has_large_deposits: bool) -> Decimal:
    """Bots with large deposits follow the others, and bots without an ROI come last."""
    if roi_pct is None:
        return -2 * ROI_GROUP_OFFSET
    return roi_pct - ROI_GROUP_OFFSET if has_large_deposits else roi_pct


def build_search_text(bot: Bot) -> str:
    model_names = [bot.model, format_model_name(bot.model)] if bot.model else []
    return normalize_search_text(redact_text(" ".join([bot.name, *model_names, *bot.symbols])))


def build_sparkline(ledger: Ledger, opening: Opening, now: datetime) -> list[float]:
    """Return the period's PnL at equal intervals, ending with its current value."""
    history = list_pnl_history(ledger, opening, now, SPARKLINE_SOURCE_POINT_COUNT)
    times = [at for at, _ in history]
    interval = max(now - opening.at, timedelta(0)) / (SPARKLINE_VALUE_COUNT - 1)
    values = [
        history[bisect_right(times, opening.at + index * interval) - 1][1]
        for index in range(SPARKLINE_VALUE_COUNT - 1)
    ]
    return [round(float(value), 2) for value in (*values, ledger.pnl_usd - opening.pnl_usd)]
