"""Prices and reasoning efforts that the providers' own model lists do not report."""

import csv
import re
from collections.abc import Collection
from datetime import datetime
from decimal import Decimal
from pathlib import Path

from tickwell.providers.types import ModelPrice, Provider, ReasoningEffort, Usage

TOKENS_PER_PRICE_UNIT = 1_000_000
DEEPSEEK_PEAK_HOURS_UTC = {1, 2, 3, 6, 7, 8, 9}

_SNAPSHOT_SUFFIX = re.compile(r"-(\d{4}-\d{2}-\d{2}|\d{8})$")
_WORD_SPELLINGS = {"gpt": "GPT", "deepseek": "DeepSeek", "chatgpt": "ChatGPT"}

# USD per million tokens, standard tier, short context. Source: models.dev (MIT), January 2027.
with Path(__file__).with_name("catalog.csv").open(encoding="utf-8") as _catalog_file:
    _ROWS = {(row["provider"], row["model"]): row for row in csv.DictReader(_catalog_file)}


def get_price(provider: Provider, model: str) -> ModelPrice | None:
    row = _find_row(provider, model)
    if row is None:
        return None
    return ModelPrice(
        input_usd=Decimal(row["input_usd"]),
        output_usd=Decimal(row["output_usd"]),
        cached_input_usd=Decimal(row["cached_input_usd"]) if row["cached_input_usd"] else None,
    )


def get_reasoning_efforts(provider: Provider, model: str) -> tuple[ReasoningEffort, ...]:
    row = _find_row(provider, model)
    return sort_efforts(row["reasoning_efforts"].split()) if row else ()


def sort_efforts(names: Collection[str]) -> tuple[ReasoningEffort, ...]:
    """Return the known efforts among `names` in ascending order."""
    return tuple(effort for effort in ReasoningEffort if effort in names)


def compute_cost(provider: Provider, model: str, usage: Usage, at: datetime) -> Decimal | None:
    """Return the cost in USD of a call made at `at` (UTC), or None if the price is unknown."""
    price = get_price(provider, model)
    if price is None:
        return None
    cached_tokens = min(usage.cached_tokens, usage.input_tokens)
    cached_input_usd = price.input_usd if price.cached_input_usd is None else price.cached_input_usd
    cost_usd = (
        (usage.input_tokens - cached_tokens) * price.input_usd
        + cached_tokens * cached_input_usd
        + usage.output_tokens * price.output_usd
    ) / TOKENS_PER_PRICE_UNIT
    is_peak_time = at.isoweekday() <= 5 and at.hour in DEEPSEEK_PEAK_HOURS_UTC
    return cost_usd * 2 if provider == Provider.DEEPSEEK and is_peak_time else cost_usd


def format_model_name(model: str) -> str:
    """Derive a display name from an id: `openai/gpt-6.2-sol` gives `GPT-6.2 Sol`."""
    model = model.rpartition("/")[2]
    snapshot = _SNAPSHOT_SUFFIX.search(model)
    # Some ids write version 5.6 as 5-6.
    base_id = re.sub(r"(?<=-\d)-(?=\d(-|$))", ".", _SNAPSHOT_SUFFIX.sub("", model))
    words = [_format_word(word) for word in base_id.split("-")]
    name = " ".join(words).replace("GPT ", "GPT-", 1)
    return f"{name} ({snapshot[1]})" if snapshot else name


def _format_word(word: str) -> str:
    is_openai_o_series = re.fullmatch(r"o\d", word)
    return word if is_openai_o_series else _WORD_SPELLINGS.get(word, word.capitalize())


def _find_row(provider: Provider, model: str) -> dict[str, str] | None:
    return _ROWS.get((provider, model)) or _ROWS.get((provider, _SNAPSHOT_SUFFIX.sub("", model)))
