"""Checks that decide whether an entry may be placed at all. They reject and never trim."""

import math

from tickwell.risk.checks import CheckName, CheckRecorder
from tickwell.risk.decision_format import Action
from tickwell.risk.projection import ProjectedAccount


def check_settings(
    action: Action, is_long: bool, state: ProjectedAccount, recorder: CheckRecorder
) -> str:
    """Checks symbol, side and order type against the bot's settings; returns the order type."""
    limits, symbol = state.limits, action.symbol
    if symbol not in limits.symbols:
        recorder.reject_action(CheckName.SYMBOL, f"{symbol} is not one of this bot's markets.")
    market = state.market.markets.get(symbol)
    recorder.require_condition(
        CheckName.SYMBOL,
        market is not None and not market.asset.is_delisted,
        f"The exchange no longer lists {symbol}.",
    )
    recorder.require_condition(
        CheckName.SIDE,
        limits.allow_long if is_long else limits.allow_short,
        f"This bot may not open {'long' if is_long else 'short'} positions.",
    )
    if action.order_type is None and action.price:
        recorder.reject_action(CheckName.ORDER_TYPE, "The model gave a price but no order type.")
    order_type = action.order_type or "market"
    recorder.require_condition(
        CheckName.ORDER_TYPE,
        order_type in limits.allowed_order_types,
        f"This bot may not use {order_type} orders.",
    )
    return order_type


def check_account(symbol: str, state: ProjectedAccount, recorder: CheckRecorder) -> None:
    recorder.require_condition(
        CheckName.DAILY_LOSS,
        not state.account.is_daily_loss_reached,
        "The daily loss limit is reached. No new positions until 00:00 UTC.",
    )
    recorder.require_condition(
        CheckName.MARKET_DATA,
        symbol not in state.market.stale_symbols and state.market.markets[symbol].mark_price > 0,
        f"Market data for {symbol} is out of date, so no position was opened.",
    )
    own_symbols = state.get_own_symbols()
    if symbol in own_symbols:
        recorder.reject_action(
            CheckName.SYMBOL_AVAILABLE,
            f"This bot already has a {symbol} position or entry order and cannot add to it.",
        )
    # Notes can be public, so this one does not say what else the account holds.
    recorder.require_condition(
        CheckName.SYMBOL_AVAILABLE,
        symbol not in state.account.unavailable_symbols,
        f"{symbol} is unavailable to this bot right now.",
    )
    check_cooldown(symbol, state, recorder)
    max_count = state.limits.max_open_positions
    recorder.require_condition(
        CheckName.OPEN_POSITIONS,
        len(own_symbols) < max_count,
        f"This would be open position {len(own_symbols) + 1}. Your limit is {max_count}.",
        requested=len(own_symbols) + 1,
        limit=max_count,
    )


def check_cooldown(symbol: str, state: ProjectedAccount, recorder: CheckRecorder) -> None:
    closed_at = state.last_closed_at.get(symbol)
    cooldown_min = state.limits.reentry_cooldown_min
    if closed_at is None or cooldown_min == 0:
        return
    elapsed_min = max(0, math.floor((state.market.now - closed_at).total_seconds() / 60))
    recorder.require_condition(
        CheckName.COOLDOWN,
        elapsed_min >= cooldown_min,
        f"{symbol} was closed {elapsed_min} min ago. Your re-entry wait is {cooldown_min} min.",
        requested=elapsed_min,
        limit=cooldown_min,
    )
