"""Reads of the leaderboard. Each sort has an index that gives its order."""

import unicodedata
from decimal import Decimal
from enum import StrEnum
from typing import Any

from sqlalchemy import and_, case, func, or_, select

from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.leaderboard.models import Ranking
from tickwell.leaderboard.visibility import IS_PUBLIC_BOT
from tickwell.paging import Page
from tickwell.results.periods import Period

MAX_MODEL_COUNT = 200


class Sort(StrEnum):
    ROI = "roi"
    PNL = "pnl"
    VOLUME = "volume"
    TRADES = "trades"
    AGE = "age"


SORT_COLUMNS = {
    Sort.ROI: Ranking.roi_sort_key,
    Sort.PNL: Ranking.pnl_usd,
    Sort.VOLUME: Ranking.volume_usd,
    Sort.TRADES: Ranking.trade_count,
    Sort.AGE: Ranking.age_sort_key,
}


def normalize_search_text(text: str) -> str:
    """Fold case and remove accents."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def list_rankings(
    sort: Sort, period: Period, search: str, model: str | None, cursor: str | None, limit: int
) -> Page:
    """The cursor holds the last row's sort value and id, so ties and new bots shift no page."""
    column = SORT_COLUMNS[sort]
    query = (
        select(Ranking, Bot.name)
        .join(Bot, and_(Bot.id == Ranking.bot_id, IS_PUBLIC_BOT))
        .where(Ranking.period == period)
        .order_by(column.desc(), Ranking.bot_id.desc())
        .limit(limit + 1)
        # Without these hints, the optimizer can start from the bots and sort all of them.
        .prefix_with("STRAIGHT_JOIN")
        .with_hint(Ranking, f"FORCE INDEX (ix_rankings_period_{column.key}_bot_id)", "mysql")
    )
    for word in normalize_search_text(search).split():
        query = query.where(Ranking.search_text.contains(word, autoescape=True))
    if model:
        query = query.where(Ranking.model == model)
    if cursor:
        text, bot_id = cursor.split("_")
        value = Decimal(text)
        query = query.where(or_(column < value, and_(column == value, Ranking.bot_id < bot_id)))

    rows = db.session.execute(query).all()
    items = [describe_ranking(ranking, bot_name) for ranking, bot_name in rows[:limit]]
    if len(rows) <= limit:
        return Page(items)
    last = rows[limit - 1].Ranking
    return Page(items, f"{Decimal(getattr(last, column.key)):f}_{last.bot_id}")


def describe_ranking(ranking: Ranking, bot_name: str) -> dict[str, Any]:
    age_days = max((utc_now() - ranking.started_at).days, 0)
    return {**vars(ranking), "bot_name": bot_name, "age_days": age_days}


def list_model_rankings(period: Period) -> list[dict[str, Any]]:
    """Rank models by median ROI. A bot without an ROI or with large deposits is in no median."""
    is_counted = and_(Ranking.roi_pct.is_not(None), ~Ranking.has_large_deposits)
    roi_pct = case((is_counted, Ranking.roi_pct))
    bots = (
        select(
            Ranking.model,
            roi_pct.label("roi_pct"),
            # A descending order puts nulls last.
            func.row_number()
            .over(partition_by=Ranking.model, order_by=roi_pct.desc())
            .label("number"),
            func.count(roi_pct).over(partition_by=Ranking.model).label("total"),
        )
        .join(Bot, and_(Bot.id == Ranking.bot_id, IS_PUBLIC_BOT))
        .where(Ranking.period == period, Ranking.model.is_not(None))
        .subquery()
    )
    is_middle = (2 * bots.c.number - bots.c.total).between(0, 2)
    median = func.avg(case((is_middle, bots.c.roi_pct))).label("median_roi_pct")
    rows = db.session.execute(
        select(
            bots.c.model,
            median,
            func.count(bots.c.roi_pct).label("bot_count"),
            func.count(case((bots.c.roi_pct > 0, 1))).label("profitable_bot_count"),
        )
        .group_by(bots.c.model)
        .order_by(median.desc(), bots.c.model)
        .limit(MAX_MODEL_COUNT)
    )
    return [dict(row) for row in rows.mappings()]
