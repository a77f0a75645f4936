"""The Trade screen's figures for all of an owner's bots, in a constant number of queries."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from sqlalchemy import false, func, select
from sqlalchemy.orm import load_only

from tickwell.accounts.models import User
from tickwell.bots.models import Bot
from tickwell.bots.service import list_bots
from tickwell.credentials.exchange_connections import find_connection
from tickwell.decisions.models import Decision
from tickwell.extensions import db
from tickwell.ledger.daily_loss import DailyLoss, get_daily_loss
from tickwell.ledger.models import TradingAccount
from tickwell.results.valuation import Valuation, value_current_ledgers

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

    @property
    def today_pnl_usd(self) -> Decimal:
        return self.daily_loss.pnl_usd if self.daily_loss else Decimal(0)


@dataclass(frozen=True)
class Overview:
    account_equity_usd: Decimal | None
    today_pnl_usd: Decimal
    bots: list[BotOverview]


def get_overview(user: User) -> Overview:
    bots = list_bots(user, load_only(Bot.created_at, Bot.max_daily_loss_pct))
    valuations = value_current_ledgers([bot.id for bot in bots])
    last_decisions = get_last_decisions(bots)
    summaries = [
        summarize_bot(bot, last_decisions.get(bot.id), valuations.get(bot.id)) for bot in bots
    ]
    return Overview(
        account_equity_usd=get_account_equity(user, list(valuations.values())),
        today_pnl_usd=sum((summary.today_pnl_usd for summary in summaries), Decimal(0)),
        bots=summaries,
    )


def summarize_bot(
    bot: Bot, last_decision: DecisionRow | None, valuation: Valuation | None
) -> BotOverview:
    if valuation is None:
        return BotOverview(bot.id, last_decision)
    return BotOverview(
        bot.id,
        last_decision,
        get_daily_loss(valuation.ledger, bot.max_daily_loss_pct, valuation.unrealized_pnl_usd),
        valuation.open_position_count,
    )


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
