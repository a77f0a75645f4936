"""Executes the validated plans of one decision, in order."""

from collections.abc import Callable, Sequence
from decimal import Decimal

from tickwell.bots.models import Bot
from tickwell.exchange.errors import ExchangeError
from tickwell.ledger.models import CloseCause, OrderRole, Trade
from tickwell.risk.plans import CancelEntryPlan, ClosePlan, EntryPlan, MoveStopPlan, Plan
from tickwell.risk.state import MarketState
from tickwell.trading.execution import positions
from tickwell.trading.execution.allowance import has_spare_actions
from tickwell.trading.execution.entries import execute_entry
from tickwell.trading.execution.exits import request_entry_cancel, request_exit
from tickwell.trading.execution.lock import LockedAccount
from tickwell.trading.execution.results import (
    ALLOWANCE_NOTE,
    Outcome,
    PlanResult,
    build_error_result,
    build_result,
)
from tickwell.trading.execution.synchronization import try_synchronize_account

RETRY_NOTE = "The exchange has not confirmed this yet. It is tried again automatically."


def execute_plans(
    account: LockedAccount,
    bot: Bot,
    decision_id: str,
    plans: Sequence[Plan],
    market: MarketState,
    may_enter: Callable[[], bool],
) -> list[PlanResult]:
    """Execute `plans`, validated against `market` and `read_account_view` under this same lock.

    `may_enter` is called immediately before each entry is signed. Exchange errors become results.
    """
    results: list[PlanResult] = []
    for plan in plans:
        try:
            if not isinstance(plan, EntryPlan):
                result = change_trade(account, bot, decision_id, plan)
            elif any(map(is_incomplete_reduction, results)):
                # The entry was validated against the exposure that the reduction would leave.
                result = build_result(plan, Outcome.SKIPPED, "An earlier exit did not complete.")
            else:
                asset = market.markets[plan.symbol].asset
                result = execute_entry(account, bot, decision_id, plan, asset, may_enter)
        except ExchangeError as error:
            result = build_error_result(plan, error)
        results.append(result)
    account.commit()
    return results


def is_incomplete_reduction(result: PlanResult) -> bool:
    return isinstance(result.plan, ClosePlan | CancelEntryPlan) and result.outcome != Outcome.DONE


def change_trade(
    account: LockedAccount,
    bot: Bot,
    decision_id: str,
    plan: ClosePlan | MoveStopPlan | CancelEntryPlan,
) -> PlanResult:
    trade = next((t for t in account.list_active_trades(bot.id) if t.symbol == plan.symbol), None)
    if trade is None:
        return build_result(plan, Outcome.SKIPPED, "The position or order had already ended.")
    if isinstance(plan, ClosePlan):
        return close_position(account, trade, decision_id, plan)
    if isinstance(plan, MoveStopPlan):
        return move_stop(account, trade, decision_id, plan)
    return cancel_entry(account, trade, plan)


def close_position(
    account: LockedAccount, trade: Trade, decision_id: str, plan: ClosePlan
) -> PlanResult:
    remaining_size = positions.get_own_size(trade, account.state) - plan.size
    target_size = Decimal(0) if plan.is_full_close else max(Decimal(0), remaining_size)
    request_exit(trade, CloseCause.DECISION, target_size, decision_id)
    if try_synchronize_account(account, [trade]):
        if positions.get_own_size(trade, account.state) <= target_size and not trade.resting_entry:
            return PlanResult(plan, Outcome.DONE)
        if trade.target_size is None:
            return build_result(plan, Outcome.REJECTED, "The exchange did not fill the whole exit.")
    return build_result(plan, Outcome.UNKNOWN, RETRY_NOTE)


def move_stop(
    account: LockedAccount, trade: Trade, decision_id: str, plan: MoveStopPlan
) -> PlanResult:
    if not has_spare_actions(account):
        return build_result(plan, Outcome.SKIPPED, ALLOWANCE_NOTE)
    trade.stop_price, trade.stop_decision_id = plan.stop_price, decision_id
    trade.retry_at = None
    if try_synchronize_account(account, [trade]):
        if trade.stop_price != plan.stop_price:
            note = "The new stop could not be placed. The previous one is in force."
            return build_result(plan, Outcome.REJECTED, note)
        if not trade.is_active:
            return build_result(plan, Outcome.SKIPPED, "The position closed in the meantime.")
        if positions.find_desired_trigger(trade, OrderRole.STOP, account.state):
            return PlanResult(plan, Outcome.DONE)
    return build_result(plan, Outcome.UNKNOWN, RETRY_NOTE)


def cancel_entry(account: LockedAccount, trade: Trade, plan: CancelEntryPlan) -> PlanResult:
    executed_size = trade.entry.executed_size
    request_entry_cancel(trade)
    if not try_synchronize_account(account, [trade]) or trade.resting_entry:
        return build_result(plan, Outcome.UNKNOWN, RETRY_NOTE)
    if trade.entry.executed_size > executed_size:
        return build_result(plan, Outcome.REJECTED, "The order filled before it was cancelled.")
    return PlanResult(plan, Outcome.DONE)
