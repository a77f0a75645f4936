"""The text that a model would receive for the editor's settings, and what it would cost."""

from decimal import Decimal
from typing import Any

from tickwell.bots.models import Bot
from tickwell.bots.settings import BotSettings
from tickwell.credentials.model_cache import find_models
from tickwell.credentials.provider_keys import get_provider_key
from tickwell.providers import ModelPrice, Provider
from tickwell.providers.catalog import TOKENS_PER_PRICE_UNIT, get_price
from tickwell.trading.bot_view import peek_bot_view
from tickwell.trading.context.rendering import render_model_input
from tickwell.trading.context.snapshot import build_snapshot
from tickwell.trading.dry_runs import apply_changes
from tickwell.trading.steps import join_model_input

MINUTES_PER_DAY = 1440
# An assumption, not a measurement: a short decision and some reasoning, which is billed as output.
ESTIMATED_OUTPUT_TOKENS = 500


def build_preview(user_id: str, bot: Bot | None, changes: dict[str, Any]) -> dict[str, Any]:
    settings = apply_changes(bot, changes)
    price = find_price(user_id, settings)
    view = peek_bot_view(user_id, bot)
    snapshot = build_snapshot(settings, view)
    model_input = render_model_input(snapshot, settings)
    input_tokens = model_input.estimate_token_count()
    cost_usd = estimate_cost(price, input_tokens) if price else None
    return {
        "model_input": join_model_input(model_input),
        "context_snapshot": snapshot,
        "estimated_input_tokens": input_tokens,
        "estimated_output_tokens": ESTIMATED_OUTPUT_TOKENS,
        "estimated_cost_usd": cost_usd,
        "estimated_daily_cost_usd": cost_usd
        and cost_usd * MINUTES_PER_DAY / settings.frequency_min,
        "example_balance_usd": view.equity_usd if view.is_example_balance else None,
    }


def find_price(user_id: str, settings: BotSettings) -> ModelPrice | None:
    """Prefer the price in the key's cached model list: some providers report their own."""
    if settings.provider_key_id is None or settings.model is None:
        return None
    provider_key = get_provider_key(user_id, settings.provider_key_id)
    listed_prices = {model.id: model.price for model in find_models(provider_key) or []}
    return listed_prices.get(settings.model) or get_price(
        Provider(provider_key.provider), settings.model
    )


def estimate_cost(price: ModelPrice, input_tokens: int) -> Decimal:
    total = input_tokens * price.input_usd + ESTIMATED_OUTPUT_TOKENS * price.output_usd
    return total / TOKENS_PER_PRICE_UNIT
