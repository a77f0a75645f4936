"""Books funding payments and transfers. Applying one twice changes nothing."""

from decimal import Decimal

from sqlalchemy import exists, func, or_, select

from tickwell.exchange import types as exchange
from tickwell.extensions import db
from tickwell.ledger.models import (
    Fill,
    FundingPayment,
    Ledger,
    Trade,
    TradeStatus,
    TradingAccount,
    Transfer,
)
from tickwell.ledger.queries import list_trades
from tickwell.ledger.valuation import request_equity_point, round_amount


def apply_funding(account: TradingAccount, payments: list[exchange.FundingPayment]) -> None:
    """Give each trade its share of `payments`. The fills up to their times must be applied."""
    if not payments:
        return
    trades = list_trades(
        Trade.account_id == account.id,
        or_(Trade.status == TradeStatus.OPEN, Trade.closed_at >= payments[0].paid_at),
    )
    for payment in payments:
        for trade in trades:
            if trade.symbol == payment.symbol and payment.position_size * trade.direction > 0:
                apply_funding_share(trade, payment)


def apply_funding_share(trade: Trade, payment: exchange.FundingPayment) -> None:
    is_stored = exists().where(
        FundingPayment.trade_id == trade.id, FundingPayment.at == payment.paid_at
    )
    if db.session.scalar(select(is_stored)):
        return
    held_size = db.session.scalar(
        select(func.sum(Fill.size_change)).where(
            Fill.trade_id == trade.id, Fill.at < payment.paid_at
        )
    )
    if not held_size:
        return
    share = min(Decimal(1), held_size / abs(payment.position_size))
    amount = round_amount(payment.amount_usd * share)
    db.session.add(FundingPayment(trade_id=trade.id, amount_usd=amount, at=payment.paid_at))

    ledger = trade.ledger
    was_win = trade.pnl_usd > 0
    trade.funding_usd += amount
    ledger.funding_usd += amount
    if trade.status == TradeStatus.CLOSED:
        ledger.win_count += (trade.pnl_usd > 0) - was_win
    if payment.paid_at < ledger.day_started_at:
        ledger.day_start_pnl_usd += amount
    request_equity_point(ledger)


def apply_transfers(
    account: TradingAccount, ledgers: list[Ledger], transfers: list[exchange.Transfer]
) -> None:
    """Add each new transfer to those of `ledgers` whose starting equity does not include it."""
    stored_keys = select(Transfer.exchange_key).where(
        Transfer.account_id == account.id,
        Transfer.exchange_key.in_([transfer.key for transfer in transfers]),
    )
    known_keys = set(db.session.scalars(stored_keys))
    for transfer in transfers:
        if transfer.key in known_keys:
            continue
        known_keys.add(transfer.key)
        at, amount = transfer.transferred_at, transfer.amount_usd
        db.session.add(
            Transfer(account_id=account.id, exchange_key=transfer.key, amount_usd=amount, at=at)
        )
        for ledger in ledgers:
            if at > ledger.started_at:
                ledger.transfers_usd += amount
                if at < ledger.day_started_at:
                    ledger.day_start_transfers_usd += amount
                request_equity_point(ledger)
