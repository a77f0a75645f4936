"""Rules that span several settings or need stored data. Single-field rules are in the schema."""

from sqlalchemy import select

from tickwell.bots.settings import BotSettings, SizingMode
from tickwell.credentials.models import ProviderKey
from tickwell.errors import ApiError
from tickwell.extensions import db

MIN_ORDER_USD = 10


def validate_settings(user_id: str, settings: BotSettings) -> None:
    if settings.sizing_mode == SizingMode.PCT_EQUITY and settings.sizing_value > 100:
        raise ApiError.for_field("sizingValue", "Order size must be at most 100% of equity")
    if settings.sizing_mode == SizingMode.FIXED_USD and settings.sizing_value < MIN_ORDER_USD:
        raise ApiError.for_field(
            "sizingValue", f"Order size must be at least the exchange's ${MIN_ORDER_USD} minimum"
        )
    if not (settings.allow_long or settings.allow_short):
        raise ApiError.for_field("allowLong", "Allow long positions, short positions or both")
    if settings.provider_key_id is not None:
        owner_id = db.session.scalar(
            select(ProviderKey.user_id).where(ProviderKey.id == settings.provider_key_id)
        )
        if owner_id != user_id:
            raise ApiError.for_field("providerKeyId", "Choose one of your AI keys")
