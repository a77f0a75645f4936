"""Levels of detail. Rendering uses the first level whose text fits the character budget."""

from dataclasses import dataclass, replace
from itertools import accumulate
from typing import Any

from tickwell.bots.settings import BotSettings
from tickwell.market.feed_parsing import MAX_TITLE_LENGTH
from tickwell.market.feeds import MAX_ITEM_COUNT
from tickwell.market.indicators import RECENT_VALUE_COUNT
from tickwell.trading.context.snapshot import (
    MAX_NOTE_LENGTH,
    MAX_REASON_LENGTH,
    RECENT_DECISION_COUNT,
)

# The budget excludes the owner's prompt.
BASE_CHARACTER_BUDGET = 8_800
BASE_SERIES_COUNT = 6
CHARACTERS_PER_EXTRA_SERIES = 1_100
MAX_CHARACTER_BUDGET = 45_000


@dataclass(frozen=True)
class Detail:
    indicator_value_count: int = RECENT_VALUE_COUNT
    decision_count: int = RECENT_DECISION_COUNT
    headline_count: int = MAX_ITEM_COUNT
    reason_length: int = MAX_REASON_LENGTH
    note_length: int = MAX_NOTE_LENGTH
    title_length: int = MAX_TITLE_LENGTH
    candle_pct: int = 100
    has_summaries: bool = True
    # Markets never close, so an open is within a tick or two of the previous close.
    has_opens: bool = True


_REDUCTIONS: tuple[dict[str, Any], ...] = (
    {"indicator_value_count": 2, "decision_count": 3, "note_length": 100},
    {"has_opens": False},
    {"indicator_value_count": 1, "headline_count": 4, "reason_length": 200},
    {"has_summaries": False, "note_length": 80, "title_length": 100},
    {"decision_count": 2, "headline_count": 2, "title_length": 60},
    {"reason_length": 100, "note_length": 50},
    {"candle_pct": 60},
)

# Each level keeps the reductions of the levels before it.
DETAIL_LEVELS = tuple(
    accumulate(_REDUCTIONS, lambda detail, changes: replace(detail, **changes), initial=Detail())
)


def get_character_budget(settings: BotSettings) -> int:
    extra_count = max(0, len(settings.symbols) * len(settings.timeframes) - BASE_SERIES_COUNT)
    return min(
        BASE_CHARACTER_BUDGET + extra_count * CHARACTERS_PER_EXTRA_SERIES, MAX_CHARACTER_BUDGET
    )
