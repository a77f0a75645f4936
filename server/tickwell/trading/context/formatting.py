"""Numbers, times and quoted text as a model reads them."""

import json
from datetime import datetime
from decimal import Decimal

from tickwell.market.feed_parsing import clean_text

MISSING = "MISSING"
_MAGNITUDES = ((10**9, "B"), (10**6, "M"), (10**3, "k"))
# Quoted text cannot contain a tag, so it cannot end the block that marks it as untrusted.
_ANGLE_BRACKETS = str.maketrans("<>", "‹›")


def format_number(value: float | Decimal | None) -> str:
    """Return value without an exponent or trailing zeros."""
    if value is None:
        return MISSING
    text = str(value)
    if isinstance(value, Decimal) or "e" in text:
        return f"{Decimal(text).normalize():f}"
    return text.removesuffix(".0")


def format_magnitude(value: float | None) -> str:
    """Return 520M for 520000000. Values below 10,000 are not abbreviated."""
    if value is None or abs(value) < 10_000:
        return format_number(value)
    factor, suffix = next(item for item in _MAGNITUDES if abs(value) >= item[0])
    return f"{value / factor:g}{suffix}"


def format_time(time: str | datetime) -> str:
    """Return month, day, hour and minute. The input states the year and time zone once."""
    return f"{datetime.fromisoformat(time) if isinstance(time, str) else time:%m-%d %H:%M}"


def quote_text(text: str, max_length: int) -> str:
    return json.dumps(clean_text(text, max_length).translate(_ANGLE_BRACKETS), ensure_ascii=False)
