"""The Trade screen's chart and sparklines. They change less often than its figures."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import accumulate, pairwise

from sqlalchemy import and_
from sqlalchemy.orm import load_only

from tickwell.accounts.models import User
from tickwell.bots.models import Bot
from tickwell.bots.service import list_bots
from tickwell.database import utc_now
from tickwell.ledger.models import EquityPoint
from tickwell.results.equity import downsample_series
from tickwell.results.history import History, load_pnl_histories
from tickwell.results.valuation import Valuation, value_current_ledgers

HISTORY_DURATION = timedelta(days=7)
# A ledger newer than this has too few coarse points to draw, so all of its points are read.
FINE_HISTORY_AGE = timedelta(hours=12)
COARSE_SPANS_MINUTES = (360, 1440)
SPARKLINE_POINT_COUNT = 32
CHART_POINT_COUNT = 120


@dataclass(frozen=True)
class BotHistory:
    bot_id: str
    sparkline: list[Decimal]


@dataclass(frozen=True)
class OverviewHistory:
    points: list[dict[str, datetime | Decimal]]
    bots: list[BotHistory]


def get_overview_history(user: User) -> OverviewHistory:
    bots = list_bots(user, load_only(Bot.created_at))
    histories = load_histories(list(value_current_ledgers([bot.id for bot in bots]).values()))
    combined = downsample_series(combine_histories(list(histories.values())), CHART_POINT_COUNT)
    return OverviewHistory(
        points=[{"at": at, "pnl_usd": pnl_usd} for at, pnl_usd in combined],
        bots=[
            BotHistory(
                bot_id, [pnl for _, pnl in downsample_series(history, SPARKLINE_POINT_COUNT)]
            )
            for bot_id, history in histories.items()
        ],
    )


def load_histories(valuations: list[Valuation]) -> dict[str, History]:
    """Return the cumulative PnL over HISTORY_DURATION by bot id, ending with the current value."""
    now = utc_now()
    ledgers = [valuation.ledger for valuation in valuations]
    new_ids = [ledger.id for ledger in ledgers if now - ledger.started_at < FINE_HISTORY_AGE]
    is_coarse_point = and_(
        EquityPoint.ledger_id.in_([ledger.id for ledger in ledgers]),
        EquityPoint.span_minutes.in_(COARSE_SPANS_MINUTES),
        EquityPoint.at > now - HISTORY_DURATION,
    )
    stored = load_pnl_histories(is_coarse_point)
    stored |= load_pnl_histories(EquityPoint.ledger_id.in_(new_ids))
    return {
        valuation.ledger.bot_id: [*stored.get(valuation.ledger.id, []), (now, valuation.pnl_usd)]
        for valuation in valuations
    }


def combine_histories(histories: list[History]) -> History:
    """Return the sum of every history's change since its first point."""
    changes: dict[datetime, Decimal] = defaultdict(Decimal)
    for history in histories:
        changes.setdefault(history[0][0], Decimal(0))
        for (_, previous_pnl), (at, pnl) in pairwise(history):
            changes[at] += pnl - previous_pnl
    times = sorted(changes)
    return list(zip(times, accumulate(changes[at] for at in times), strict=True))
