"""Opens a trade. An entry is sent once and never again, whatever happens to its request."""

from collections.abc import Callable

from tickwell.bots.models import Bot
from tickwell.exchange.errors import ExchangeError
from tickwell.exchange.types import Asset
from tickwell.extensions import db
from tickwell.ledger.models import Order, OrderRole, OrderStatus, OrderType, Trade, TradeSide
from tickwell.risk.plans import EntryPlan
from tickwell.trading.execution import sending
from tickwell.trading.execution.allowance import has_spare_actions
from tickwell.trading.execution.lock import LockedAccount
from tickwell.trading.execution.reports import format_grouped_number
from tickwell.trading.execution.results import (
    ALLOWANCE_NOTE,
    Outcome,
    PlanResult,
    build_error_result,
    build_result,
)
from tickwell.trading.execution.synchronization import (
    schedule_retry,
    synchronize_account,
    try_synchronize_account,
)
from tickwell.trading.execution.triggers import build_trigger


def execute_entry(
    account: LockedAccount,
    bot: Bot,
    decision_id: str,
    plan: EntryPlan,
    asset: Asset,
    may_enter: Callable[[], bool],
) -> PlanResult:
    """Raises ExchangeError if it fails before the entry is stored."""
    if not account.is_observed:
        synchronize_account(account)
    if plan.symbol in {*account.state.positions, *(trade.symbol for trade in account.trades)}:
        return build_result(plan, Outcome.SKIPPED, "The market is in use on this account.")
    if not has_spare_actions(account):
        return build_result(plan, Outcome.SKIPPED, ALLOWANCE_NOTE)

    # The owner can change it at the exchange, and reading it costs more than setting it.
    sending.set_leverage(account, bot.user_id, asset.index, plan.leverage)
    if not may_enter():
        return build_result(plan, Outcome.SKIPPED, "The bot stopped before the order was sent.")

    trade = build_trade(account, bot, decision_id, plan, asset)
    orders = build_entry_orders(trade, plan)
    signed_action = sending.store_orders(account, trade, orders)
    db.session.add(trade)
    account.trades.append(trade)
    schedule_retry(account)
    try:
        sending.send_orders(account, orders, signed_action)
    except ExchangeError as error:
        try_synchronize_account(account, [trade])
        return build_error_result(plan, error)
    try_synchronize_account(account, [trade])
    return build_entry_result(plan, trade)


def build_trade(
    account: LockedAccount, bot: Bot, decision_id: str, plan: EntryPlan, asset: Asset
) -> Trade:
    ledger = account.find_ledger(bot.id)
    if ledger is None:
        raise ValueError(f"bot_id={bot.id} has no ledger on account_id={account.row.id}")
    return Trade(
        user_id=bot.user_id,
        bot_id=bot.id,
        ledger=ledger,
        account_id=account.row.id,
        bot_version=bot.version,
        symbol=plan.symbol,
        asset_index=asset.index,
        size_decimals=asset.size_decimals,
        side=TradeSide.LONG if plan.is_long else TradeSide.SHORT,
        leverage=plan.leverage,
        stop_loss_pct=bot.stop_loss_pct,
        take_profit_pct=bot.take_profit_pct,
        entry_reason=plan.reason,
        opening_decision_id=decision_id,
        entry_price=plan.expected_price,
        mark_price=plan.expected_price,
        stop_price=plan.stop_price,
        take_profit_price=plan.take_profit_price,
    )


def build_entry_orders(trade: Trade, plan: EntryPlan) -> list[Order]:
    order_type, decision_id = OrderType(plan.order_type), trade.opening_decision_id
    entry = sending.build_order(
        trade, OrderRole.ENTRY, order_type, plan.size, plan.limit_price, decision_id
    )
    attached_triggers = [build_trigger(trade, OrderRole.STOP, plan.size, plan.stop_price)]
    if plan.take_profit_price is not None:
        attached_triggers.append(
            build_trigger(trade, OrderRole.TAKE_PROFIT, plan.size, plan.take_profit_price)
        )
    for trigger in attached_triggers:
        trigger.is_attached = True
    return [entry, *attached_triggers]


def build_entry_result(plan: EntryPlan, trade: Trade) -> PlanResult:
    entry = trade.entry
    if entry.status == OrderStatus.PENDING:
        note = "The exchange did not answer. The order is being checked and is not sent again."
        return build_result(plan, Outcome.UNKNOWN, note)
    if not entry.is_working and not entry.executed_size:
        return build_result(plan, Outcome.REJECTED, "The exchange did not fill the order.")
    if not entry.is_working and entry.remaining_size:
        filled, requested = map(format_grouped_number, (entry.executed_size, entry.size))
        return build_result(plan, Outcome.DONE, f"Filled {filled} of {requested}.")
    return PlanResult(plan, Outcome.DONE)
