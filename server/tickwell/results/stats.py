"""A ledger's results since its start."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sqlalchemy import func, select

from tickwell.bots.models import Bot
from tickwell.decisions.usage import ModelUsage
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.ledger.models import Ledger, Trade, TradeStatus
from tickwell.ledger.queries import CLOSED_TRADE_PNL, get_current_ledger
from tickwell.results.valuation import Valuation, calculate_roi_pct, value_ledger

ZERO = Decimal(0)


@dataclass(frozen=True)
class UsageTotals:
    model_cost_usd: Decimal = ZERO
    unpriced_decision_count: int = 0
    decision_count: int = 0


@dataclass(frozen=True)
class Stats(UsageTotals):
    started_at: datetime | None = None
    equity_usd: Decimal | None = None
    roi_pct: Decimal | None = None
    pnl_usd: Decimal = ZERO
    unrealized_pnl_usd: Decimal = ZERO
    volume_usd: Decimal = ZERO
    fees_usd: Decimal = ZERO
    funding_usd: Decimal = ZERO
    transfers_usd: Decimal = ZERO
    trade_count: int = 0
    win_rate_pct: Decimal | None = None
    max_drawdown_pct: Decimal = ZERO


@dataclass
class VersionResult:
    version: int
    decision_count: int = 0
    model_cost_usd: Decimal = ZERO
    trade_count: int = 0
    pnl_usd: Decimal = ZERO


def list_ledgers(bot: Bot) -> list[Ledger]:
    query = select(Ledger).where(Ledger.bot_id == bot.id).order_by(Ledger.started_at.desc())
    return list(db.session.scalars(query))


def find_ledger(bot: Bot, ledger_id: str | None = None) -> Ledger | None:
    """Return the named ledger of `bot`, or else its current one. A bot that never ran has none."""
    if ledger_id is None:
        return get_current_ledger(bot.id)
    ledger = db.session.get(Ledger, ledger_id)
    if ledger is None or ledger.bot_id != bot.id:
        raise ApiError.for_missing("history")
    return ledger


def get_stats(bot: Bot, ledger: Ledger | None) -> Stats:
    """Model figures cover the bot's whole life; the others cover `ledger`."""
    return build_stats(sum_model_usage([bot.id])[bot.id], value_ledger(ledger) if ledger else None)


def sum_model_usage(bot_ids: list[str]) -> dict[str, UsageTotals]:
    rows = db.session.execute(
        select(
            ModelUsage.bot_id,
            func.sum(ModelUsage.cost_usd),
            func.sum(ModelUsage.unpriced_count),
            func.sum(ModelUsage.decision_count),
        )
        .where(ModelUsage.bot_id.in_(bot_ids))
        .group_by(ModelUsage.bot_id)
    )
    return dict.fromkeys(bot_ids, UsageTotals()) | {
        bot_id: UsageTotals(cost_usd, int(unpriced_count), int(decision_count))
        for bot_id, cost_usd, unpriced_count, decision_count in rows
    }


def build_stats(usage: UsageTotals, valuation: Valuation | None) -> Stats:
    if valuation is None:
        return Stats(**vars(usage))
    ledger = valuation.ledger
    trade_count = ledger.trade_count
    return Stats(
        **vars(usage),
        started_at=ledger.started_at,
        equity_usd=valuation.equity_usd,
        roi_pct=calculate_roi_pct(valuation.pnl_usd, ledger.starting_equity_usd),
        pnl_usd=valuation.pnl_usd,
        unrealized_pnl_usd=valuation.unrealized_pnl_usd,
        volume_usd=ledger.volume_usd,
        fees_usd=ledger.fees_usd,
        funding_usd=ledger.funding_usd,
        transfers_usd=ledger.transfers_usd,
        trade_count=trade_count,
        win_rate_pct=Decimal(100 * ledger.win_count) / trade_count if trade_count else None,
        max_drawdown_pct=ledger.max_drawdown_pct,
    )


def list_version_results(bot: Bot) -> list[VersionResult]:
    """A closed trade counts for the version that opened it."""
    results = {version: VersionResult(version) for version in range(bot.version, 0, -1)}
    for usage in db.session.scalars(
        select(ModelUsage).where(ModelUsage.bot_id == bot.id, ModelUsage.bot_version <= bot.version)
    ):
        results[usage.bot_version].decision_count = usage.decision_count
        results[usage.bot_version].model_cost_usd = usage.cost_usd
    trade_totals = db.session.execute(
        select(
            Trade.bot_version,
            func.count(),
            func.sum(CLOSED_TRADE_PNL),
        )
        .where(
            Trade.bot_id == bot.id,
            Trade.status == TradeStatus.CLOSED,
            Trade.bot_version <= bot.version,
        )
        .group_by(Trade.bot_version)
    )
    for version, trade_count, pnl_usd in trade_totals:
        results[version].trade_count = trade_count
        results[version].pnl_usd = pnl_usd
    return list(results.values())
