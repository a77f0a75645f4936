"""Rules that span several settings or need stored data. Single-field rules are in the schema."""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import select

from tickwell.bots.models import Bot
from tickwell.bots.settings import BotSettings, SizingMode
from tickwell.credentials.models import ProviderKey
from tickwell.errors import ApiError
from tickwell.exchange.rounding import MIN_ORDER_NOTIONAL_USD
from tickwell.extensions import db
from tickwell.market.prices import get_market_snapshot
from tickwell.risk.parser import normalize_symbol

MAX_MARKET_LIST_AGE = timedelta(minutes=5)


def validate_version(bot: Bot, base_version: int | None) -> None:
    if bot.version != base_version:
        raise ApiError(409, "version_conflict", "This bot was changed on another device.")


def resolve_symbols(symbols: list[str], current_symbols: Collection[str] = ()) -> list[str]:
    """Return `symbols` in the exchange's spelling, without duplicates.

    A delisted market passes only if it is among `current_symbols`. Commits first, because the
    market list can need an exchange request. Raises ExchangeError without that list.
    """
    db.session.commit()
    markets = get_market_snapshot(MAX_MARKET_LIST_AGE).markets
    resolved_symbols = list(dict.fromkeys(normalize_symbol(text, markets) for text in symbols))
    for symbol in resolved_symbols:
        if symbol in current_symbols:
            continue
        if symbol not in markets:
            raise ApiError.for_field("symbols", f"The exchange has no market named {symbol}")
        if markets[symbol].asset.is_delisted:
            raise ApiError.for_field("symbols", f"{symbol} is no longer traded on the exchange")
    return resolved_symbols


def validate_settings(user_id: str, settings: BotSettings) -> None:
    if settings.sizing_mode == SizingMode.PCT_EQUITY and settings.sizing_value > 100:
        raise ApiError.for_field("sizingValue", "Order size must be at most 100% of equity")
    if (
        settings.sizing_mode == SizingMode.FIXED_USD
        and settings.sizing_value < MIN_ORDER_NOTIONAL_USD
    ):
        raise ApiError.for_field(
            "sizingValue",
            f"Order size must be at least the exchange's ${MIN_ORDER_NOTIONAL_USD} minimum",
        )
    if not (settings.allow_long or settings.allow_short):
        raise ApiError.for_field("allowLong", "Allow long positions, short positions or both")
    if settings.provider_key_id is not None:
        owner_id = db.session.scalar(
            select(ProviderKey.user_id).where(ProviderKey.id == settings.provider_key_id)
        )
        if owner_id != user_id:
            raise ApiError.for_field("providerKeyId", "Choose one of your AI keys")
