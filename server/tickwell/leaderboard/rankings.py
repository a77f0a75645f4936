"""Reads of the leaderboard. Each sort has an index that gives its order."""

import statistics
import unicodedata
from bisect import bisect_right
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, and_, case, func, or_, select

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


@dataclass(frozen=True)
class ModelRanking:
    model: str
    # In ascending order.
    roi_pcts: list[float]

    @property
    def median_roi_pct(self) -> float | None:
        return statistics.median(self.roi_pcts) if self.roi_pcts else None

    @property
    def bot_count(self) -> int:
        return len(self.roi_pcts)

    @property
    def profitable_bot_count(self) -> int:
        return len(self.roi_pcts) - bisect_right(self.roi_pcts, 0)


def normalize_search_text(text: str) -> str:
    """Fold case and remove accents."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def list_rankings(
    sort: Sort, period: Period, search: str, model: str | None, cursor: str | None, limit: int
) -> Page:
    """The cursor holds the last row's sort value and id, so ties and new bots shift no page."""
    column = SORT_COLUMNS[sort]
    # A rare search term is found sooner by one scan of the period than by following the order.
    index_name = "PRIMARY" if search else f"ix_rankings_period_{column.key}_bot_id"
    query = (
        select(Ranking, Bot.name)
        .join(Bot, and_(Bot.id == Ranking.bot_id, IS_PUBLIC_BOT))
        .where(Ranking.period == period)
        .order_by(column.desc(), Ranking.bot_id.desc())
        .limit(limit + 1)
        # Without these hints, the optimizer can start from the bots and sort all of them.
        .prefix_with("STRAIGHT_JOIN")
        .with_hint(Ranking, f"FORCE INDEX ({index_name})", "mysql")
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


def list_model_rankings(period: Period) -> list[ModelRanking]:
    """Rank models by median ROI. A bot without an ROI or with large deposits is in no median."""
    is_counted = and_(Ranking.roi_pct.is_not(None), ~Ranking.has_large_deposits)
    # One row per model, read in index order. Window functions take several times as long.
    rows = db.session.execute(
        select(Ranking.model, func.json_arrayagg(case((is_counted, Ranking.roi_pct)), type_=JSON))
        .join(Bot, and_(Bot.id == Ranking.bot_id, IS_PUBLIC_BOT))
        .where(Ranking.period == period)
        .group_by(Ranking.model)
        .prefix_with("STRAIGHT_JOIN")
        # The index covers the join, which would otherwise read every bot's row with its prompt.
        .with_hint(Bot, "FORCE INDEX (ix_bots_is_public_deleted_at)", "mysql")
    )
    models = [
        ModelRanking(model, sorted(roi_pct for roi_pct in values if roi_pct is not None))
        for model, values in rows
        if model
    ]
    models.sort(key=lambda row: (not row.roi_pcts, -(row.median_roi_pct or 0), row.model))
    return models[:MAX_MODEL_COUNT]
