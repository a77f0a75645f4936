"""The Trade screen's figures for all of an owner's bots, in a constant number of queries."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import accumulate, pairwise
from typing import Any

from sqlalchemy import and_, false, func, select
from sqlalchemy.orm import load_only

from tickwell.accounts.models import User
from tickwell.bots.models import Bot
from tickwell.bots.service import list_bots
from tickwell.credentials.exchange_connections import find_connection
from tickwell.database import utc_now
from tickwell.decisions.models import Decision
from tickwell.extensions import db
from tickwell.ledger.daily_loss import DailyLoss, get_daily_loss
from tickwell.ledger.models import EquityPoint, TradingAccount
from tickwell.results.equity import downsample_series
from tickwell.results.history import History, load_pnl_histories
from tickwell.results.valuation import Valuation, value_current_ledgers

HISTORY_DURATION = timedelta(days=7)
# A ledger newer than this has too few coarse points to draw, so all of its points are read.
FINE_HISTORY_AGE = timedelta(hours=12)
COARSE_SPANS_MINUTES = (360, 1440)
SPARKLINE_POINT_COUNT = 32
CHART_POINT_COUNT = 120
LAST_DECISION_COLUMNS = (
    Decision.id,
    Decision.bot_id,
    Decision.at,
    Decision.event,
    Decision.symbol,
    Decision.kind,
    Decision.action,
)

# A decision's columns by name. It is faster to load and to dump than an ORM object.
DecisionRow = dict[str, Any]


@dataclass(frozen=True)
class BotOverview:
    bot_id: str
    last_decision: DecisionRow | None
    daily_loss: DailyLoss | None = None
    open_position_count: int = 0
    sparkline: list[Decimal] = field(default_factory=list)

    @property
    def today_pnl_usd(self) -> Decimal:
        return self.daily_loss.pnl_usd if self.daily_loss else Decimal(0)


@dataclass(frozen=True)
class Overview:
    account_equity_usd: Decimal | None
    today_pnl_usd: Decimal
    points: list[dict[str, datetime | Decimal]]
    bots: list[BotOverview]


def get_overview(user: User) -> Overview:
    bots = list_bots(user, load_only(Bot.created_at, Bot.max_daily_loss_pct))
    valuations = value_current_ledgers([bot.id for bot in bots])
    histories = load_histories(list(valuations.values()))
    last_decisions = get_last_decisions(bots)
    summaries = [
        summarize_bot(bot, last_decisions.get(bot.id), valuations.get(bot.id), histories)
        for bot in bots
    ]
    combined = downsample_series(combine_histories(list(histories.values())), CHART_POINT_COUNT)
    return Overview(
        account_equity_usd=get_account_equity(user, list(valuations.values())),
        today_pnl_usd=sum((summary.today_pnl_usd for summary in summaries), Decimal(0)),
        points=[{"at": at, "pnl_usd": pnl_usd} for at, pnl_usd in combined],
        bots=summaries,
    )


def summarize_bot(
    bot: Bot,
    last_decision: DecisionRow | None,
    valuation: Valuation | None,
    histories: dict[str, History],
) -> BotOverview:
    if valuation is None:
        return BotOverview(bot.id, last_decision)
    history = downsample_series(histories[valuation.ledger.id], SPARKLINE_POINT_COUNT)
    return BotOverview(
        bot.id,
        last_decision,
        get_daily_loss(valuation.ledger, bot.max_daily_loss_pct, valuation.unrealized_pnl_usd),
        valuation.open_position_count,
        [pnl_usd for _, pnl_usd in history],
    )


def load_histories(valuations: list[Valuation]) -> dict[str, History]:
    """Return each ledger's cumulative PnL over HISTORY_DURATION, ending with the current value."""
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
        valuation.ledger.id: [*stored.get(valuation.ledger.id, []), (now, valuation.pnl_usd)]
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


def get_last_decisions(bots: list[Bot]) -> dict[str, DecisionRow]:
    # Grouping by the index's prefix lets MySQL read one index entry per bot.
    latest = (
        select(Decision.bot_id, Decision.dry_run, func.max(Decision.at).label("at"))
        .where(Decision.bot_id.in_([bot.id for bot in bots]))
        .group_by(Decision.bot_id, Decision.dry_run)
        .subquery()
    )
    query = select(*LAST_DECISION_COLUMNS).join(
        latest,
        (Decision.bot_id == latest.c.bot_id)
        & (Decision.dry_run == latest.c.dry_run)
        & (Decision.at == latest.c.at),
    )
    rows = db.session.execute(query.where(Decision.dry_run == false()))
    return {row.bot_id: row._asdict() for row in rows}


def get_account_equity(user: User, valuations: list[Valuation]) -> Decimal | None:
    """Return the newest equity read from the exchange, plus the bots' price moves since then."""
    connection = find_connection(user.id)
    if connection is None:
        return None
    own = [item for item in valuations if item.ledger.address == connection.account_address]
    account = db.session.get(TradingAccount, own[0].ledger.account_id) if own else None
    if account is None or account.state_read_at is None:
        return connection.equity_usd
    if connection.verified_at and connection.verified_at > account.state_read_at:
        return connection.equity_usd
    return account.equity_usd + sum(item.pnl_usd - item.ledger.pnl_usd for item in own)
