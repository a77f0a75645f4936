"""The record of each limit check, which the app shows under a decision."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from typing import NoReturn


class CheckName(StrEnum):
    SYMBOL = "symbol"
    SIDE = "side"
    ORDER_TYPE = "orderType"
    DAILY_LOSS = "dailyLoss"
    MARKET_DATA = "marketData"
    SYMBOL_AVAILABLE = "symbolAvailable"
    COOLDOWN = "cooldown"
    OPEN_POSITIONS = "openPositions"
    LIMIT_PRICE = "limitPrice"
    STOP_PRICE = "stopPrice"
    LEVERAGE = "leverage"
    LIQUIDATION = "liquidation"
    ORDER_SIZE = "orderSize"
    EXPOSURE = "exposure"
    MARGIN = "margin"
    MINIMUM_SIZE = "minimumSize"
    POSITION = "position"
    CLOSE_PCT = "closePct"
    RESTING_ENTRY = "restingEntry"


class CheckResult(StrEnum):
    PASSED = "passed"
    TRIMMED = "trimmed"
    REJECTED = "rejected"


Number = Decimal | int


@dataclass(frozen=True)
class Check:
    action_index: int
    name: CheckName
    result: CheckResult
    requested: Number | None = None
    applied: Number | None = None
    limit: Number | None = None
    note: str | None = None


class ActionRejectedError(Exception):
    """Ends the checks of one action. The reason is the recorder's last check."""


class CheckRecorder:
    """Collects the checks of one action."""

    def __init__(self, action_index: int) -> None:
        self.action_index = action_index
        self.checks: list[Check] = []

    def record_check(
        self,
        name: CheckName,
        result: CheckResult,
        requested: Number | None = None,
        applied: Number | None = None,
        limit: Number | None = None,
        note: str | None = None,
    ) -> None:
        self.checks.append(Check(self.action_index, name, result, requested, applied, limit, note))

    def reject_action(
        self,
        name: CheckName,
        note: str,
        requested: Number | None = None,
        limit: Number | None = None,
    ) -> NoReturn:
        self.record_check(name, CheckResult.REJECTED, requested, None, limit, note)
        raise ActionRejectedError(note)

    def require_condition(
        self,
        name: CheckName,
        condition: bool,
        rejection_note: str,
        requested: Number | None = None,
        limit: Number | None = None,
    ) -> None:
        if not condition:
            self.reject_action(name, rejection_note, requested, limit)
        self.record_check(name, CheckResult.PASSED, requested, requested, limit)

    def record_trim(
        self,
        name: CheckName,
        requested: Number,
        applied: Number,
        limit: Number | None,
        trim_note: str,
    ) -> None:
        """Records a pass if `applied` equals `requested`, and otherwise a trim."""
        if applied == requested:
            self.record_check(name, CheckResult.PASSED, requested, applied, limit)
        else:
            self.record_check(name, CheckResult.TRIMMED, requested, applied, limit, trim_note)


def format_usd(amount: Decimal) -> str:
    return f"${amount:,.2f}".removesuffix(".00")


def format_price(price: Decimal) -> str:
    return "$" + f"{price:,.6f}".rstrip("0").removesuffix(".")
