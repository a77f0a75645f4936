"""Reads of the ledger. None of them calls the exchange."""

from datetime import datetime

from sqlalchemy import ColumnElement, exists, func, or_, select
from sqlalchemy.orm import joinedload, selectinload

from tickwell.extensions import db
from tickwell.ledger.models import ACTIVE_TRADE_STATUSES, Ledger, Order, Trade, TradeStatus

IS_ACTIVE_TRADE = Trade.status.in_(ACTIVE_TRADE_STATUSES)
CLOSED_TRADE_PNL = Trade.realized_pnl_usd - Trade.fees_usd + Trade.funding_usd


def get_current_ledger(bot_id: str) -> Ledger | None:
    return db.session.scalar(
        select(Ledger)
        .where(Ledger.bot_id == bot_id, Ledger.closed_at.is_(None))
        .execution_options(populate_existing=True)
    )


def list_current_ledgers(account_id: str) -> list[Ledger]:
    statement = (
        select(Ledger)
        .where(Ledger.account_id == account_id, Ledger.closed_at.is_(None))
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))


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
    active_ids = select(Trade.id).where(Trade.account_id == account_id, IS_ACTIVE_TRADE)
    ids_with_orders = select(Order.trade_id).where(
        Order.account_id == account_id, Order.finished_at.is_(None)
    )
    trade_ids = db.session.scalars(active_ids.union(ids_with_orders)).all()
    return list_trades(Trade.id.in_(trade_ids)) if trade_ids else []


def has_active_trades(*, user_id: str | None = None, bot_id: str | None = None) -> bool:
    """Whether the bot, or else any bot of the user, has a position or a resting entry."""
    is_owned = Trade.bot_id == bot_id if bot_id else Trade.user_id == user_id
    return bool(db.session.scalar(select(exists().where(is_owned, IS_ACTIVE_TRADE))))


def get_last_close_times(bot_id: str, since: datetime) -> dict[str, datetime]:
    """Return, by symbol, when the bot last closed a trade at or after `since`."""
    rows = db.session.execute(
        select(Trade.symbol, func.max(Trade.closed_at))
        .where(Trade.bot_id == bot_id, Trade.status == TradeStatus.CLOSED, Trade.closed_at >= since)
        .group_by(Trade.symbol)
    )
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
