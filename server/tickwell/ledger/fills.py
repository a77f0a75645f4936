"""Attributes an account's fills to its bots' trades. Applying a fill twice changes nothing."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select

from tickwell.database import utc_now
from tickwell.exchange import types as exchange
from tickwell.extensions import db
from tickwell.ledger.models import (
    CloseCause,
    Fill,
    Order,
    OrderRole,
    Trade,
    TradeStatus,
    TradingAccount,
)
from tickwell.ledger.valuation import request_equity_point, round_amount


@dataclass(frozen=True)
class AppliedFill:
    """A fill that changed `trade`. `close_cause` is None for an entry."""

    trade: Trade
    order: Order | None
    fill: Fill
    close_cause: CloseCause | None


def apply_fills(
    account: TradingAccount, trades: list[Trade], fills: list[exchange.Fill]
) -> list[AppliedFill]:
    """Book the new ones among `fills`, which are oldest first, on the active `trades`."""
    stored_keys = db.session.execute(
        select(Fill.exchange_order_id, Fill.exchange_trade_id).where(
            Fill.account_id == account.id,
            Fill.exchange_order_id.in_({fill.exchange_order_id for fill in fills}),
        )
    )
    known_keys = {tuple(key) for key in stored_keys}
    trades_by_symbol = {trade.symbol: trade for trade in trades if trade.is_active}
    applied_fills = []
    for fill in fills:
        key = (fill.exchange_order_id, fill.trade_id)
        if key in known_keys:
            continue
        known_keys.add(key)
        row = Fill(
            account_id=account.id,
            exchange_order_id=fill.exchange_order_id,
            exchange_trade_id=fill.trade_id,
            price=fill.price,
            size=fill.size,
            fee_usd=fill.fee_usd,
            at=fill.filled_at,
        )
        trade = trades_by_symbol.get(fill.symbol)
        if trade and (applied_fill := apply_fill(trade, fill, row)):
            applied_fills.append(applied_fill)
        db.session.add(row)
    return applied_fills


def apply_fill(trade: Trade, fill: exchange.Fill, row: Fill) -> AppliedFill | None:
    signed_size = fill.size if fill.is_buy else -fill.size
    trade.account_size = fill.start_position + signed_size
    order = find_order(trade, fill)
    if order:
        row.order_id = order.id
        order.exchange_order_id = fill.exchange_order_id
        order.filled_size += fill.size
        order.record_execution(fill.filled_at)

    day_start_price = trade.day_start_mark_price or fill.price
    previous_size = trade.size
    previous_unrealized_pnl = trade.get_unrealized_pnl(day_start_price)
    if order and order.role == OrderRole.ENTRY:
        close_cause = None
        increase_position(trade, row)
        # The exchange nets the entry against an opposite position of the owner.
        netted_size = trade.size - max(Decimal(0), trade.account_size * trade.direction)
        row.realized_pnl_usd = reduce_position(trade, row, netted_size, CloseCause.MANUAL)
    elif trade.size and signed_size * trade.direction < 0:
        close_cause = get_close_cause(trade, order, fill)
        row.size = min(trade.size, fill.size)
        row.fee_usd = round_amount(fill.fee_usd * row.size / fill.size)
        row.realized_pnl_usd = reduce_position(trade, row, row.size, close_cause)
    else:
        return None

    row.trade_id = trade.id
    row.size_change = trade.size - previous_size
    add_to_totals(trade, row)
    if row.at < trade.ledger.day_started_at:
        # The fill happened before 00:00 UTC, so it is not part of today's PnL.
        unrealized_change = trade.get_unrealized_pnl(day_start_price) - previous_unrealized_pnl
        pnl_change = row.realized_pnl_usd - row.fee_usd + unrealized_change
        trade.ledger.day_start_pnl_usd += round_amount(pnl_change)
    return AppliedFill(trade, order, row, close_cause)


def find_order(trade: Trade, fill: exchange.Fill) -> Order | None:
    for order in trade.orders:
        if fill.client_order_id == order.client_order_id:
            return order
        if fill.exchange_order_id == order.exchange_order_id:
            return order
    return None


def get_close_cause(trade: Trade, order: Order | None, fill: exchange.Fill) -> CloseCause:
    if order is None:
        is_forced = fill.is_liquidation or fill.is_auto_deleveraging
        return CloseCause.LIQUIDATION if is_forced else CloseCause.MANUAL
    if order.role == OrderRole.STOP:
        return CloseCause.STOP
    if order.role == OrderRole.TAKE_PROFIT:
        return CloseCause.TAKE_PROFIT
    return trade.exit_cause or CloseCause.DECISION


def increase_position(trade: Trade, row: Fill) -> None:
    cost = trade.entry_price * trade.size + row.price * row.size
    trade.size += row.size
    trade.entry_price = round_amount(cost / trade.size)
    trade.status = TradeStatus.OPEN
    trade.opened_at = trade.opened_at or row.at


def reduce_position(trade: Trade, row: Fill, size: Decimal, cause: CloseCause) -> Decimal:
    """Close `size` at the price of `row` and return the realized PnL."""
    if size <= 0:
        return Decimal(0)
    proceeds = (trade.exit_price or 0) * trade.closed_size + row.price * size
    trade.size -= size
    trade.closed_size += size
    trade.exit_price = round_amount(proceeds / trade.closed_size)
    trade.close_cause = None if trade.size else cause
    return round_amount(trade.direction * size * (row.price - trade.entry_price))


def add_to_totals(trade: Trade, row: Fill) -> None:
    for totals in (trade, trade.ledger):
        totals.realized_pnl_usd += row.realized_pnl_usd
        totals.fees_usd += row.fee_usd
        totals.volume_usd += round_amount(row.price * row.size)
    request_equity_point(trade.ledger)


def finish_trade(trade: Trade) -> None:
    """End a trade that is flat and whose entry can no longer fill."""
    trade.target_size = None
    trade.unprotected_since = None
    trade.liquidation_price = None
    if trade.status == TradeStatus.PENDING:
        trade.status = TradeStatus.CANCELLED
        return
    trade.status = TradeStatus.CLOSED
    last_fill_at = db.session.scalar(
        select(Fill.at).where(Fill.trade_id == trade.id).order_by(Fill.at.desc()).limit(1)
    )
    trade.closed_at = last_fill_at or utc_now()
    trade.ledger.trade_count += 1
    trade.ledger.win_count += trade.pnl_usd > 0
    request_equity_point(trade.ledger)
