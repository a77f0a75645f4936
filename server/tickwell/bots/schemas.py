from collections.abc import Collection
from dataclasses import asdict
from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields, pre_load, validate, validates

from tickwell.api import LowercaseToken, Number, Schema, Text, Token, WholeNumber
from tickwell.bots.models import (
    MAX_IDEMPOTENCY_KEY_LENGTH,
    MAX_MODEL_LENGTH,
    MAX_NAME_LENGTH,
    BotState,
    HostType,
)
from tickwell.bots.settings import FREQUENCIES_MIN, ORDER_TYPES, RISK_FIELDS, SizingMode
from tickwell.exchange.rounding import MIN_ORDER_NOTIONAL_USD
from tickwell.market.indicator_catalog import INDICATORS, validate_periods
from tickwell.market.timeframes import TIMEFRAMES
from tickwell.providers import ReasoningEffort
from tickwell.providers.catalog import format_model_name

MIN_PROMPT_LENGTH = 20
MAX_PROMPT_LENGTH = 8000
MAX_AMOUNT_USD = 100_000_000
MAX_SYMBOL_COUNT = 10


class Name(Text):
    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        return " ".join(super()._deserialize(value, attr, data, **kwargs).split())


class ModelName(fields.String):
    """The display name of the row's `model`."""

    def __init__(self) -> None:
        super().__init__(attribute="model", dump_only=True, required=True, allow_none=True)

    def _serialize(self, value: Any, attr: Any, obj: Any, **kwargs: Any) -> str | None:
        return value and format_model_name(value)


class ChoiceList(fields.List):
    """A subset of `choices`, in their order, so that equal selections compare equal."""

    def __init__(self, choices: Collection[str], **kwargs: Any) -> None:
        is_choice = validate.OneOf(list(choices), error="Choose from {choices}")
        super().__init__(LowercaseToken(validate=is_choice), **kwargs)
        self.choices = choices

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> list[Any]:
        selected = super()._deserialize(value, attr, data, **kwargs)
        return [choice for choice in self.choices if choice in selected]


def create_range(
    label: str, minimum: Decimal | str | int, maximum: int, unit: str = ""
) -> validate.Range:
    error = f"{label} must be between {minimum}{unit} and {maximum:,}{unit}"
    return validate.Range(Decimal(minimum), maximum, error=error)


class BotSettingsSchema(Schema):
    """Lengths count Unicode code points, after trimming."""

    name = Name(
        required=True,
        validate=validate.Length(
            3, MAX_NAME_LENGTH, error="Name must be {min} to {max} characters"
        ),
        error_messages={"required": "Give the bot a name"},
    )
    prompt = Text(
        required=True,
        validate=[
            validate.Length(
                min=MIN_PROMPT_LENGTH, error="Prompt must be at least {min} characters"
            ),
            validate.Length(
                max=MAX_PROMPT_LENGTH, error="Prompt must be at most {max:,} characters"
            ),
        ],
        error_messages={"required": "Write a prompt"},
    )
    symbols = fields.List(
        Token(validate=validate.Length(1, 32, error="This market does not exist")),
        required=True,
        validate=validate.Length(1, MAX_SYMBOL_COUNT, error="Choose {min} to {max} markets"),
        error_messages={"required": "Choose a market"},
    )
    timeframes = ChoiceList(
        TIMEFRAMES, validate=validate.Length(min=1, error="Choose at least one timeframe")
    )
    indicators = ChoiceList(INDICATORS)
    indicator_periods = fields.Dict(
        LowercaseToken(),
        fields.List(WholeNumber()),
        metadata={"x_indicators": [asdict(indicator) for indicator in INDICATORS.values()]},
    )
    use_news = fields.Boolean()
    use_calendar = fields.Boolean()
    use_funding = fields.Boolean()
    use_open_interest = fields.Boolean()

    frequency_min = WholeNumber(
        validate=validate.OneOf(FREQUENCIES_MIN, error="Decide every {choices} minutes")
    )
    sizing_mode = fields.Enum(SizingMode, by_value=True)
    sizing_value = Number(validate=create_range("Order size", "0.01", MAX_AMOUNT_USD))
    max_leverage = WholeNumber(validate=create_range("Leverage", 1, 50, "x"))
    stop_loss_pct = Number(validate=create_range("Stop-loss", "0.1", 50, "%"))
    take_profit_pct = Number(
        allow_none=True, validate=create_range("Take-profit", "0.1", 1000, "%")
    )
    max_exposure_usd = Number(
        validate=create_range("Total exposure", MIN_ORDER_NOTIONAL_USD, MAX_AMOUNT_USD, " USD")
    )
    max_open_positions = WholeNumber(validate=create_range("Open positions", 1, 10))
    max_daily_loss_pct = Number(validate=create_range("Daily loss limit", 1, 100, "%"))
    allow_long = fields.Boolean()
    allow_short = fields.Boolean()
    allowed_order_types = ChoiceList(
        ORDER_TYPES, validate=validate.Length(min=1, error="Allow at least one order type")
    )
    max_slippage_pct = Number(validate=create_range("Slippage", "0.01", 5, "%"))
    reentry_cooldown_min = WholeNumber(validate=create_range("Re-entry wait", 0, 10_080, " min"))

    provider_key_id = Token(allow_none=True)
    model = Token(
        allow_none=True,
        validate=validate.Regexp(
            rf"[A-Za-z0-9~@][A-Za-z0-9._:/@+~-]{{0,{MAX_MODEL_LENGTH - 1}}}$",
            error="Enter the model's name as its provider writes it, without spaces",
        ),
    )
    reasoning_effort = LowercaseToken(
        allow_none=True, validate=validate.OneOf([*map(str, ReasoningEffort)])
    )

    is_public = fields.Boolean()

    @pre_load
    def discard_read_only_fields(self, data: Any, **kwargs: Any) -> Any:
        """Let a client send back a bot that it has read. Any other unknown key is refused."""
        if not isinstance(data, dict):
            return data
        read_only_keys = BOT_KEYS - {field.data_key for field in self.load_fields.values()}
        return {key: value for key, value in data.items() if key not in read_only_keys}

    @validates("indicator_periods")
    def validate_indicator_periods(self, value: dict[str, list[int]], data_key: str) -> None:
        for name, periods in value.items():
            if name not in INDICATORS:
                raise ValidationError(f"Choose from {', '.join(INDICATORS)}")
            try:
                validate_periods(name, periods)
            except ValueError as error:
                raise ValidationError(str(error)) from error


class BotCreateSchema(BotSettingsSchema):
    draft_revision = WholeNumber(
        metadata={"description": "Clears the draft, if it is still at this revision."}
    )


class BotUpdateSchema(BotCreateSchema):
    """Any of the settings, and the version that the edit is based on."""

    version = WholeNumber(required=True)

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"partial": ("name", "prompt", "symbols"), **kwargs})

    def on_bind_field(self, field_name: str, field_obj: fields.Field) -> None:
        super().on_bind_field(field_name, field_obj)
        if field_name in RISK_FIELDS:
            field_obj.metadata = {**field_obj.metadata, "x_stops_running_bot": True}


class BotSchema(BotSettingsSchema):
    id = fields.String(required=True)
    version = fields.Integer(required=True)
    model_name = ModelName()
    state = fields.Enum(BotState, by_value=True, required=True)
    state_reason = fields.String(required=True, allow_none=True)
    next_tick_at = fields.DateTime(required=True, allow_none=True)
    host_type = fields.Enum(HostType, by_value=True, required=True)
    host_device_id = fields.String(required=True, allow_none=True)
    backup_device_id = fields.String(required=True, allow_none=True)
    starting_equity_usd = Number(required=True, allow_none=True)
    copied_from_bot_id = fields.String(required=True, allow_none=True)
    copied_from_name = fields.String(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)
    updated_at = fields.DateTime(required=True)
    deleted_at = fields.DateTime(required=True, allow_none=True)


BOT_KEYS = frozenset(field.data_key for field in BotSchema().fields.values())


class BotVersionSchema(BotSettingsSchema):
    version = fields.Integer(required=True)
    created_at = fields.DateTime(required=True)


class IdempotencyHeaderSchema(Schema):
    idempotency_key = Token(
        data_key="Idempotency-Key",
        load_default=None,
        validate=validate.Length(1, MAX_IDEMPOTENCY_KEY_LENGTH),
        metadata={"description": "A repeat with the same key returns the first request's bot."},
    )
