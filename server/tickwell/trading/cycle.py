"""One decision of a running bot, from its claimed tick to its orders."""

from dataclasses import replace

from celery import shared_task

from tickwell.bots.models import Bot, BotState
from tickwell.credentials.exchange_connections import find_connection
from tickwell.database import utc_now
from tickwell.decisions import failures
from tickwell.decisions.models import Decision, DecisionStage
from tickwell.extensions import db
from tickwell.market.exchange_client import get_exchange_client
from tickwell.market.prices import get_market_snapshot, get_market_snapshot_since
from tickwell.observability.cycles import record_cycle_start
from tickwell.risk.decision_format import ActionType
from tickwell.risk.state import AccountState, MarketState
from tickwell.trading import execution
from tickwell.trading.bot_view import build_bot_view
from tickwell.trading.claims import (
    advance_stage,
    has_current_lease,
    may_send_entry,
    take_queued_decision,
)
from tickwell.trading.context.snapshot import Json, build_snapshot, list_stale_symbols
from tickwell.trading.outcomes import CycleFailedError, CycleSkippedError, record_outcome
from tickwell.trading.steps import ask_model, check_limits, parse_answer
from tickwell.trading.stopping import finish_stop

ENTRY_ACTIONS = {ActionType.OPEN_LONG, ActionType.OPEN_SHORT}
# Covers an entry, or new candles of three markets, together with a refresh of the shared prices.
CYCLE_WEIGHT = 100
# With the wait for the account lock, this stays below the claim of a stage.
BUDGET_TIMEOUT_SECONDS = 30
RUN_ENDED_NOTE = "The bot stopped before this decision was carried out. No order was sent."
LEASE_LOST_NOTE = "The bot changed host before this decision was carried out. No order was sent."


@shared_task
def run_cycle(decision_id: str) -> None:
    decision = take_queued_decision(decision_id)
    if decision is None:
        return
    record_cycle_start(decision)
    bot = db.session.get_one(Bot, decision.bot_id)

    with record_outcome(decision):
        address = execution.get_bot_address(bot)
        if address is None:
            raise LookupError(f"bot_id={bot.id} is running without a ledger")
        wait_for_budget()
        with execution.lock_account(address) as account:
            view = execution.read_account_view(account, bot)
        require_same_run(bot, decision, {BotState.RUNNING})
        settings, decision.bot_version = bot.settings, bot.version
        snapshot = build_snapshot(settings, build_bot_view(bot.user_id, bot, view))

        reply = ask_model(decision, settings, snapshot)
        answer = parse_answer(decision, reply, snapshot)
        if not answer.actions:
            return

        # The model can take minutes, so everything that the limits depend on is read again.
        has_entry = any(action.action in ENTRY_ACTIONS for action in answer.actions)
        if all(action.action in ENTRY_ACTIONS for action in answer.actions):
            wait_for_budget()
        with execution.lock_account(address) as account:
            # A halt blocks only entries: an exit that the model has decided on still goes out.
            require_same_run(bot, decision, {BotState.RUNNING, BotState.HALTED_BY_LIMIT})
            account.is_urgent = any(action.action == ActionType.CLOSE for action in answer.actions)
            view = execution.read_account_view(account, bot, include_open_orders=has_entry)
            state = apply_fee_rate(bot.user_id, view.state)
            market = read_market_state(snapshot, has_entry)
            # A move to another host does not wait for the account lock.
            require_current_lease(decision)
            plans = check_limits(decision, answer, bot.settings, state, market).plans
            advance_stage(decision, DecisionStage.PLACING_ORDERS)

            results = execution.execute_plans(
                account, bot, decision.id, plans, may_enter=lambda: may_send_entry(decision)
            )
            record_results(decision, results)
        if any(result.is_exchange_failure for result in results):
            raise CycleFailedError(failures.ORDER_FAILED)

    if bot.state == BotState.ERROR:
        finish_stop(bot)


def wait_for_budget() -> None:
    """Delay the cycle through a peak of exchange requests, which would otherwise skip it."""
    db.session.commit()
    rate_limiter = get_exchange_client().transport.rate_limiter
    rate_limiter.wait_for_weight(CYCLE_WEIGHT, BUDGET_TIMEOUT_SECONDS)


def require_same_run(bot: Bot, decision: Decision, allowed_states: set[BotState]) -> None:
    db.session.refresh(bot)
    if bot.run_id != decision.run_id or bot.state not in allowed_states:
        raise CycleSkippedError(RUN_ENDED_NOTE)
    require_current_lease(decision)


def require_current_lease(decision: Decision) -> None:
    if not has_current_lease(decision):
        raise CycleSkippedError(LEASE_LOST_NOTE)


def apply_fee_rate(user_id: str, state: AccountState) -> AccountState:
    connection = find_connection(user_id)
    db.session.commit()
    return replace(state, taker_fee_rate=connection.taker_fee_rate) if connection else state


def read_market_state(snapshot: Json, has_entry: bool) -> MarketState:
    """Return prices. A symbol is stale if they are not new, or if the model saw stale data."""
    requested_at = utc_now()
    # A short fills at any higher price, so sizing it from the shared copy could exceed its limit.
    prices = get_market_snapshot_since(requested_at) if has_entry else get_market_snapshot()
    if prices.fetched_at < requested_at:
        return MarketState(prices.markets, utc_now(), frozenset(prices.markets))
    return MarketState(prices.markets, utc_now(), list_stale_symbols(snapshot))


def record_results(decision: Decision, results: list[execution.PlanResult]) -> None:
    """`results` has one item for each action that was not rejected, in their order."""
    outcomes = (result.outcome for result in results)
    decision.action = [
        action if action["plan"] is None else {**action, "outcome": next(outcomes)}
        for action in decision.action
    ]
    decision.notes = [*decision.notes, *(result.note for result in results if result.note)]
