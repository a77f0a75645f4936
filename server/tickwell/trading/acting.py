"""The part of a cycle between the model's answer and its orders."""

from dataclasses import replace
from decimal import Decimal

from tickwell.bots.models import Bot, BotState
from tickwell.credentials.exchange_connections import find_connection
from tickwell.database import utc_now
from tickwell.decisions import failures
from tickwell.decisions.models import Decision, DecisionStage
from tickwell.exchange.types import MarketSnapshot
from tickwell.market.prices import (
    fetch_new_market_snapshot,
    fetch_snapshot_at_mid_prices,
    get_market_snapshot,
)
from tickwell.risk.decision_format import ActionType, ModelDecision
from tickwell.risk.state import AccountState, MarketState
from tickwell.trading import execution
from tickwell.trading.budget import wait_for_budget
from tickwell.trading.claims import lock_claim, may_send_entry, set_stage
from tickwell.trading.context.snapshot import Json, list_stale_symbols
from tickwell.trading.execution.lock import LockedAccount
from tickwell.trading.outcomes import CycleFailedError
from tickwell.trading.run_checks import require_same_run
from tickwell.trading.steps import check_limits

ENTRY_ACTIONS = {ActionType.OPEN_LONG, ActionType.OPEN_SHORT}
# A mid price stands for the mark price if they differ by no more than either of these.
MAX_MID_PRICE_GAP_PCT = Decimal("0.1")
MAX_MID_PRICE_GAP_SHARE_OF_SLIPPAGE = Decimal("0.2")


def execute_answer(
    bot: Bot, decision: Decision, answer: ModelDecision, snapshot: Json, address: str
) -> None:
    """Check the answer against the limits and send its orders. `snapshot` is what the model saw.

    The model can take minutes, so everything that the limits depend on is read again.
    """
    entry_symbols = [action.symbol for action in answer.actions if action.action in ENTRY_ACTIONS]
    if len(entry_symbols) == len(answer.actions):
        wait_for_budget()
    with execution.lock_account(address) as account:
        account.is_urgent = any(action.action == ActionType.CLOSE for action in answer.actions)
        view = execution.read_account_view(account, bot, include_open_orders=bool(entry_symbols))
        state = apply_fee_rate(bot.user_id, view.state) if entry_symbols else view.state
        account.commit()
        market = read_market_state(account, bot, snapshot, entry_symbols, state)

        # After the last read, because a move to another host does not wait for the account lock.
        # A halt blocks only entries: an exit that the model has decided on still goes out.
        require_same_run(bot, decision, {BotState.RUNNING, BotState.HALTED_BY_LIMIT})
        plans = check_limits(decision, answer, bot.settings, state, market).plans
        # The commit that precedes the first action stores the stage and the checks too.
        lock_claim(decision)
        set_stage(decision, DecisionStage.PLACING_ORDERS)

        results = execution.execute_plans(
            account, bot, decision.id, plans, market, may_enter=lambda: may_send_entry(decision)
        )
        record_results(decision, results)
    if any(result.is_exchange_failure for result in results):
        raise CycleFailedError(failures.ORDER_FAILED)


def apply_fee_rate(user_id: str, state: AccountState) -> AccountState:
    connection = find_connection(user_id)
    return replace(state, taker_fee_rate=connection.taker_fee_rate) if connection else state


def read_market_state(
    account: LockedAccount, bot: Bot, snapshot: Json, entry_symbols: list[str], state: AccountState
) -> MarketState:
    """Return prices. A symbol is stale if they are not new, or if the model saw stale data."""
    requested_at = utc_now()
    if entry_symbols:
        # A short fills at any higher price, so sizing it from the shared copy could exceed its
        # limit. The bot's other trades count toward its exposure.
        symbols = {*entry_symbols, *state.positions, *state.resting_entries}
        prices = fetch_entry_prices(account, symbols, bot.max_slippage_pct)
    else:
        prices = get_market_snapshot()
    if prices.fetched_at < requested_at:
        return MarketState(prices.markets, utc_now(), frozenset(prices.markets))
    return MarketState(prices.markets, utc_now(), list_stale_symbols(snapshot))


def fetch_entry_prices(
    account: LockedAccount, symbols: set[str], slippage_pct: Decimal
) -> MarketSnapshot:
    tolerance_pct = min(MAX_MID_PRICE_GAP_PCT, slippage_pct * MAX_MID_PRICE_GAP_SHARE_OF_SLIPPAGE)
    if prices := fetch_snapshot_at_mid_prices(symbols, tolerance_pct):
        return prices
    # Two timeouts outlast the account lock, and its loss would drop the decision's exits too.
    account.renew_if_due()
    return fetch_new_market_snapshot()


def record_results(decision: Decision, results: list[execution.PlanResult]) -> None:
    """`results` has one item for each action that was not rejected, in their order."""
    outcomes = (result.outcome for result in results)
    decision.action = [
        action if action["plan"] is None else {**action, "outcome": next(outcomes)}
        for action in decision.action
    ]
    decision.notes = [*decision.notes, *(result.note for result in results if result.note)]
