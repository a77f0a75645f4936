"""Reads of the ledger. None of them calls the exchange."""

from datetime import datetime

from sqlalchemy import ColumnElement, bindparam, exists, func, or_, select
from sqlalchemy.orm import joinedload, selectinload

from tickwell.extensions import db
from tickwell.ledger.models import ACTIVE_TRADE_STATUSES, Ledger, Order, Trade, TradeStatus

IS_ACTIVE_TRADE = Trade.status.in_(ACTIVE_TRADE_STATUSES)
CLOSED_TRADE_PNL = Trade.realized_pnl_usd - Trade.fees_usd + Trade.funding_usd

# Every cycle runs these, and building a statement costs about as much as running it.
SELECT_CURRENT_LEDGERS = (
    select(Ledger)
    .where(Ledger.account_id == bindparam("account_id"), Ledger.closed_at.is_(None))
    .execution_options(populate_existing=True)
)
SELECT_UNFINISHED_TRADE_IDS = (
    select(Trade.id)
    .where(Trade.account_id == bindparam("account_id"), IS_ACTIVE_TRADE)
    .union(
        select(Order.trade_id).where(
            Order.account_id == bindparam("account_id"), Order.finished_at.is_(None)
        )
    )
)
SELECT_TRADES_BY_ID = (
    select(Trade)
    .where(Trade.id.in_(bindparam("trade_ids")))
    .options(selectinload(Trade.orders))
    .order_by(Trade.id)
    .execution_options(populate_existing=True)
)
SELECT_LAST_CLOSE_TIMES = (
    select(Trade.symbol, func.max(Trade.closed_at))
    .where(
        Trade.bot_id == bindparam("bot_id"),
        Trade.status == TradeStatus.CLOSED,
        Trade.closed_at >= bindparam("since"),
    )
    .group_by(Trade.symbol)
)


def get_current_ledger(bot_id: str) -> Ledger | None:
    return db.session.scalar(
        select(Ledger)
        .where(Ledger.bot_id == bot_id, Ledger.closed_at.is_(None))
        .execution_options(populate_existing=True)
    )


def list_current_ledgers(account_id: str) -> list[Ledger]:
    return list(db.session.scalars(SELECT_CURRENT_LEDGERS, {"account_id": account_id}))


def list_trades(*conditions: ColumnElement[bool]) -> list[Trade]:
    """Return matching trades with their ledger and orders, as the database holds them now."""
    statement = (
        select(Trade)
        .where(*conditions)
        .options(joinedload(Trade.ledger), selectinload(Trade.orders))
        .order_by(Trade.id)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))


def list_active_trades(bot_id: str) -> list[Trade]:
    """Return the bot's open positions and resting entries."""
    return list_trades(Trade.bot_id == bot_id, IS_ACTIVE_TRADE)


def list_unfinished_trades(account_id: str) -> list[Trade]:
    """Return the account's active trades, and ended ones that still have a working order."""
    trade_ids = db.session.scalars(SELECT_UNFINISHED_TRADE_IDS, {"account_id": account_id}).all()
    if not trade_ids:
        return []
    return list(db.session.scalars(SELECT_TRADES_BY_ID, {"trade_ids": trade_ids}))


def has_active_trades(*, user_id: str | None = None, bot_id: str | None = None) -> bool:
    """Whether the bot, or else any bot of the user, has a position or a resting entry."""
    is_owned = Trade.bot_id == bot_id if bot_id else Trade.user_id == user_id
    return bool(db.session.scalar(select(exists().where(is_owned, IS_ACTIVE_TRADE))))


def get_last_close_times(bot_id: str, since: datetime) -> dict[str, datetime]:
    """Return, by symbol, when the bot last closed a trade at or after `since`."""
    rows = db.session.execute(SELECT_LAST_CLOSE_TIMES, {"bot_id": bot_id, "since": since})
    return {symbol: closed_at for symbol, closed_at in rows if closed_at}


def list_decision_orders(decision_ids: list[str]) -> list[Order]:
    """Return, with their fills, the orders that these timeline entries placed or report on."""
    if not decision_ids:
        return []
    statement = (
        select(Order)
        .where(or_(Order.decision_id.in_(decision_ids), Order.fill_decision_id.in_(decision_ids)))
        .options(selectinload(Order.fills))
        .order_by(Order.id)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))
