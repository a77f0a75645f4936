"""The sample bots' prompts, and rules that answer as a model following them would."""

from dataclasses import dataclass
from typing import Any

Json = dict[str, Any]


@dataclass(frozen=True)
class Strategy:
    """`direction` is 1 to follow a move and -1 to trade against it."""

    direction: int
    candle_count: int
    threshold_pct: float

    def write_prompt(self, timeframe: str) -> str:
        idea, entry = (
            ("Follow moves that are already under way.", "in its direction")
            if self.direction > 0
            else ("Trade against moves that have gone too far.", "against it")
        )
        return (
            f"{idea}\n\n"
            f"Entry: measure the change over the last {self.candle_count} candles ({timeframe}). "
            f"If it exceeds {self.threshold_pct:g}%, open a position {entry}.\n\n"
            "Managing: keep the position until that change flips its sign, then close it. "
            "Leave the stop where it is.\n\n"
            "Fees add up, so when in doubt, hold."
        )

    def decide(self, snapshot: Json, leverage: int) -> Json:
        """Return the reply to `snapshot`, for the first market that calls for an action."""
        sides = {position["symbol"]: position["side"] for position in snapshot["positions"]}
        observations = []
        for market in snapshot["markets"]:
            symbol = market["symbol"]
            closes = market["series"][0]["candles"]["close"]
            change_pct = (closes[-1] / closes[-1 - self.candle_count] - 1) * 100
            side = "long" if change_pct * self.direction > 0 else "short"
            observation = (
                f"{symbol} is {'up' if change_pct > 0 else 'down'} {abs(change_pct):.1f}% "
                f"over {self.candle_count} candles"
            )
            if symbol in sides and sides[symbol] != side:
                reason = f"{observation}, so the reason for the {sides[symbol]} is gone."
                return build_reply(reason, {"action": "close", "symbol": symbol})
            if symbol not in sides and abs(change_pct) > self.threshold_pct:
                expectation = "continue" if self.direction > 0 else "reverse"
                action = {"action": f"open_{side}", "symbol": symbol, "leverage": leverage}
                return build_reply(f"{observation}. I expect the move to {expectation}.", action)
            observations.append(observation)
        conclusion = "The position still fits the plan" if sides else "No edge after fees"
        return {"summary": f"{'; '.join(observations)}. {conclusion}.", "actions": []}


def build_reply(reason: str, action: Json) -> Json:
    return {"summary": reason, "actions": [{**action, "reason": reason}]}
