"""A moving-average strategy that answers in place of a model when no reply is queued."""

import json
import random
import zlib
from typing import Any, NamedTuple

from .catalog import Json
from .prompts import Prompt
from .situation import Holding, Quote, Situation, read_situation

LIMIT_OFFSET = 0.0003


class Style(NamedTuple):
    average_length: int
    leverage: int
    # The gain at which to close, as a multiple of the stop distance.
    target_ratio: float


class Choice(NamedTuple):
    summary: str
    action: Json | None = None


# A model's name selects its style, so that models differ when they are compared.
STYLES = (Style(20, 3, 1.0), Style(12, 5, 0.6), Style(8, 2, 0.4), Style(16, 4, 0.8))


def write_reply(prompt: Prompt, trade_probability: float | None) -> str:
    situation = read_situation(prompt.system, prompt.user)
    if situation:
        style = STYLES[zlib.crc32(prompt.model.encode()) % len(STYLES)]
        choices = _choose_actions(situation, style, trade_probability)
    elif prompt.schema:
        choices = []
    else:
        return "OK"
    summary = " ".join(choice.summary for choice in choices) or "No market can be traded right now."
    actions = [choice.action for choice in choices if choice.action]
    return json.dumps({"summary": summary, "actions": actions})


def _choose_actions(
    situation: Situation, style: Style, trade_probability: float | None
) -> list[Choice]:
    if trade_probability is not None:
        if random.random() >= trade_probability:
            return [Choice("Nothing has changed enough to act on.")]
        if situation.holdings:
            return [_close_position(situation.holdings[0], "The move has run its course.")]
    choices = [
        _manage_position(holding, situation.quotes[holding.symbol], situation, style)
        for holding in situation.holdings
        if holding.symbol in situation.quotes
    ]
    choices += [Choice(f"Waiting for the {s} entry to fill.") for s in situation.resting_symbols]
    if not situation.holdings and not situation.resting_symbols:
        candidates = [quote for quote in situation.quotes.values() if quote.allows_entry]
        if candidates:
            choices.append(_open_position(candidates, situation, style))
    return choices


def _open_position(candidates: list[Quote], situation: Situation, style: Style) -> Choice:
    quote = max(candidates, key=lambda item: abs(item.compute_trend_pct(style.average_length)))
    trend_pct = quote.compute_trend_pct(style.average_length)
    trend_side = "long" if trend_pct >= 0 else "short"
    side = trend_side if trend_side in situation.sides else situation.sides[0]
    observation = (
        f"{quote.symbol} is {abs(trend_pct):.2f}% {'above' if trend_pct >= 0 else 'below'} "
        f"its {quote.timeframe} average"
    )
    thesis = (
        "momentum should carry it further" if side == trend_side else "the move looks stretched"
    )
    target_pct = situation.stop_pct * style.target_ratio
    action = _build_action(
        f"open_{side}",
        quote.symbol,
        f"{observation}. Exit at a {target_pct:.1f}% gain, or if the trend turns.",
        order_type="market",
        leverage=min(style.leverage, situation.max_leverage),
    )
    if not situation.allows_market_orders:
        offset = -LIMIT_OFFSET if side == "long" else LIMIT_OFFSET
        action |= {"order_type": "limit", "price": _round_price(quote.price * (1 + offset))}
    return Choice(f"{observation} and {thesis}. Opening a {side}.", action)


def _manage_position(holding: Holding, quote: Quote, situation: Situation, style: Style) -> Choice:
    gain_pct = (quote.price / holding.entry_price - 1) * 100 * holding.direction
    trend_pct = quote.compute_trend_pct(style.average_length) * holding.direction
    target_pct = situation.stop_pct * style.target_ratio
    status = (
        f"The {holding.symbol} {holding.side} is {'up' if gain_pct >= 0 else 'down'} "
        f"{abs(gain_pct):.2f}%"
    )
    if gain_pct >= target_pct:
        return _close_position(holding, f"{status} and has reached its target.")
    if trend_pct < 0 and abs(gain_pct) > situation.stop_pct / 3:
        return _close_position(holding, f"{status} and the {quote.timeframe} trend has turned.")
    breakeven_price = _round_price(holding.entry_price * (1 + holding.direction * LIMIT_OFFSET))
    stop_price = holding.stop_price
    is_at_risk = stop_price and (holding.entry_price - stop_price) * holding.direction > 0
    if is_at_risk and gain_pct >= max(target_pct / 2, 0.1):
        reason = f"{status}, halfway to its target."
        action = _build_action("move_stop", holding.symbol, reason, price=breakeven_price)
        return Choice(f"{reason} Moving the stop to the entry price.", action)
    outlook = "the trend still supports it" if trend_pct >= 0 else "the pullback is still shallow"
    return Choice(f"{status} and {outlook}. Holding.")


def _close_position(holding: Holding, reason: str) -> Choice:
    return Choice(f"{reason} Closing it.", _build_action("close", holding.symbol, reason))


def _build_action(action: str, symbol: str, reason: str, **fields: Any) -> Json:
    unused = dict.fromkeys(("order_type", "notional_usd", "leverage", "price", "close_pct"))
    return {"action": action, "symbol": symbol, **unused, **fields, "reason": reason}


def _round_price(price: float) -> float:
    return float(f"{price:.5g}")
