"""Checks of the actions that reduce risk. The owner's limits never block them."""

from decimal import Decimal

from tickwell.exchange.rounding import (
    MIN_ORDER_NOTIONAL_USD,
    round_price_down,
    round_price_up,
    round_size_down,
)
from tickwell.exchange.types import Market
from tickwell.risk.checks import CheckName, CheckRecorder, CheckResult, format_price, format_usd
from tickwell.risk.decision_format import Action
from tickwell.risk.plans import CancelEntryPlan, ClosePlan, MoveStopPlan
from tickwell.risk.projection import ProjectedAccount
from tickwell.risk.state import OpenPosition
from tickwell.risk.trigger_prices import compute_stop_price

FULL_CLOSE_PCT = Decimal(100)


def require_position(
    symbol: str, state: ProjectedAccount, recorder: CheckRecorder
) -> tuple[OpenPosition, Market]:
    recorder.require_condition(
        CheckName.POSITION, symbol in state.positions, f"This bot has no {symbol} position."
    )
    if symbol not in state.market.markets:
        recorder.reject_action(CheckName.SYMBOL, f"The exchange no longer lists {symbol}.")
    return state.positions[symbol], state.market.markets[symbol]


def plan_close(action: Action, state: ProjectedAccount, recorder: CheckRecorder) -> ClosePlan:
    position, market = require_position(action.symbol, state, recorder)
    requested_pct = FULL_CLOSE_PCT if action.close_pct is None else action.close_pct
    if requested_pct == 0:
        recorder.reject_action(CheckName.CLOSE_PCT, "The model asked to close 0%.", requested_pct)

    close_pct = min(requested_pct, FULL_CLOSE_PCT)
    size = round_size_down(position.size * close_pct / 100, market.asset.size_decimals)
    smaller_part_usd = min(size, position.size - size) * market.mark_price
    if close_pct < FULL_CLOSE_PCT and smaller_part_usd < MIN_ORDER_NOTIONAL_USD:
        size = position.size
        note = (
            f"Closing all of {action.symbol}: the part closed or left would be below the "
            f"exchange's minimum of {format_usd(MIN_ORDER_NOTIONAL_USD)}."
        )
        recorder.record_check(
            CheckName.CLOSE_PCT, CheckResult.PASSED, requested_pct, FULL_CLOSE_PCT, note=note
        )
    else:
        note = "At most 100% of a position can be closed."
        recorder.record_trim(CheckName.CLOSE_PCT, requested_pct, close_pct, None, note)
    return ClosePlan(
        action.symbol, position.is_long, size, size == position.size, action.reason or ""
    )


def plan_stop_move(
    action: Action, state: ProjectedAccount, recorder: CheckRecorder
) -> MoveStopPlan:
    position, market = require_position(action.symbol, state, recorder)
    if not action.price:
        recorder.reject_action(CheckName.STOP_PRICE, "The stop move has no price.")

    side = 1 if position.is_long else -1
    size_decimals = market.asset.size_decimals
    price = (round_price_up if position.is_long else round_price_down)(action.price, size_decimals)
    if side * price >= side * market.mark_price:
        recorder.reject_action(
            CheckName.STOP_PRICE,
            f"A stop at {format_price(price)} is past the market price of "
            f"{format_price(market.mark_price)}.",
            requested=price,
            limit=market.mark_price,
        )
    current_price = position.stop_price or compute_stop_price(
        position.entry_price, position.is_long, state.limits.stop_loss_pct, size_decimals
    )
    recorder.require_condition(
        CheckName.STOP_PRICE,
        side * price > side * current_price,
        f"The stop at {format_price(current_price)} can only move toward less risk.",
        requested=price,
        limit=current_price,
    )
    return MoveStopPlan(action.symbol, position.is_long, position.size, price, action.reason or "")


def plan_entry_cancel(
    action: Action, state: ProjectedAccount, recorder: CheckRecorder
) -> CancelEntryPlan:
    recorder.require_condition(
        CheckName.RESTING_ENTRY,
        action.symbol in state.resting_entries,
        f"This bot has no resting {action.symbol} entry order.",
    )
    return CancelEntryPlan(action.symbol, action.reason or "")
