"""What an owner sets for a bot. The defaults are the Cautious preset."""

from dataclasses import dataclass, field, fields
from decimal import Decimal
from enum import StrEnum
from typing import Any

FREQUENCIES_MIN = (1, 5, 15, 60, 240, 1440)
ORDER_TYPES = ("market", "limit")

# Changing one of these stops a running bot.
RISK_FIELDS = frozenset(
    {
        "frequency_min",
        "sizing_mode",
        "sizing_value",
        "max_leverage",
        "stop_loss_pct",
        "take_profit_pct",
        "max_exposure_usd",
        "max_open_positions",
        "max_daily_loss_pct",
        "allow_long",
        "allow_short",
        "allowed_order_types",
        "max_slippage_pct",
        "reentry_cooldown_min",
    }
)


class SizingMode(StrEnum):
    FIXED_USD = "fixedUsd"
    PCT_EQUITY = "pctEquity"


@dataclass(frozen=True, kw_only=True)
class BotSettings:
    name: str = ""
    prompt: str = ""

    symbols: list[str] = field(default_factory=list)
    timeframes: list[str] = field(default_factory=lambda: ["15m", "4h"])
    indicators: list[str] = field(default_factory=list)
    # An indicator without an entry uses its default periods.
    indicator_periods: dict[str, list[int]] = field(default_factory=dict)
    use_news: bool = False
    use_calendar: bool = False
    use_funding: bool = False
    use_open_interest: bool = False

    frequency_min: int = 15
    sizing_mode: SizingMode = SizingMode.FIXED_USD
    sizing_value: Decimal = Decimal(100)
    max_leverage: int = 2
    stop_loss_pct: Decimal = Decimal(2)
    take_profit_pct: Decimal | None = None
    max_exposure_usd: Decimal = Decimal(200)
    max_open_positions: int = 1
    max_daily_loss_pct: Decimal = Decimal(2)
    allow_long: bool = True
    allow_short: bool = True
    allowed_order_types: list[str] = field(default_factory=lambda: list(ORDER_TYPES))
    max_slippage_pct: Decimal = Decimal("0.5")
    reentry_cooldown_min: int = 15

    provider_key_id: str | None = None
    model: str | None = None
    reasoning_effort: str | None = None

    is_public: bool = False


SETTING_NAMES = tuple(setting.name for setting in fields(BotSettings))


def find_changed_settings(current: BotSettings, changes: dict[str, Any]) -> set[str]:
    return {name for name, value in changes.items() if getattr(current, name) != value}
