from typing import Any

from marshmallow import fields, validate

from tickwell.api import Number, Schema, Text, Token, WholeNumber
from tickwell.bots.schemas import MAX_PROMPT_LENGTH, MAX_SYMBOL_COUNT, BotSettingsSchema, ChoiceList
from tickwell.decisions.schemas import NULLABLE, build_description
from tickwell.ledger.schemas import TradeSchema
from tickwell.market.context_schema import ContextSnapshotSchema
from tickwell.market.timeframes import TIMEFRAMES

MAX_VARIANT_COUNT = 4


class StopSchema(Schema):
    close_positions = fields.Boolean(
        load_default=False, **build_description("Otherwise positions stay open, with their stops.")
    )


class RemainingTradesSchema(Schema):
    open_trades = fields.List(
        fields.Nested(TradeSchema),
        required=True,
        **build_description(
            "Positions and resting entries that remain. A requested close is retried."
        ),
    )


class DisconnectionSchema(Schema):
    notes = fields.List(
        fields.String(),
        required=True,
        **build_description("One for each position or order that remains."),
    )


class UnsavedSettingsSchema(BotSettingsSchema):
    """The editor's settings, complete or not. An omitted one keeps its saved or default value."""

    name = Text()  # type: ignore[assignment]
    prompt = Text(
        validate=validate.Length(
            max=MAX_PROMPT_LENGTH, error="Prompt must be at most {max:,} characters"
        )
    )
    symbols = fields.List(
        Token(),
        validate=validate.Length(max=MAX_SYMBOL_COUNT, error="Choose at most {max} markets"),
    )
    timeframes = ChoiceList(TIMEFRAMES)


class DryRunVariantSchema(Schema):
    """Replaces the model, or the prompt with that of a saved version, for one comparison."""

    provider_key_id = BotSettingsSchema().fields["provider_key_id"]
    model = BotSettingsSchema().fields["model"]
    reasoning_effort = BotSettingsSchema().fields["reasoning_effort"]
    version = WholeNumber(validate=validate.Range(1, 2**31 - 1))


class DryRunSchema(Schema):
    changes = fields.Nested(UnsavedSettingsSchema, data_key="settings", load_default=dict)
    variants = fields.List(
        fields.Nested(DryRunVariantSchema),
        load_default=list,
        validate=validate.Length(max=MAX_VARIANT_COUNT, error="Compare at most {max} at a time"),
        **build_description(
            "One decision each, on one snapshot. `{}` stands for the settings as they are."
        ),
    )
    replay_decision_id = Token(
        load_default=None,
        **build_description("Use the snapshot of this decision instead of a new one."),
    )


class DryRunStartedSchema(Schema):
    decision_ids = fields.List(
        fields.String(), required=True, **build_description("In variant order.")
    )


class PreviewInputSchema(Schema):
    bot_id = Token(
        load_default=None,
        **build_description("Adds this bot's saved settings, positions and history."),
    )
    changes = fields.Nested(UnsavedSettingsSchema, data_key="settings", load_default=dict)


COST_OPTIONS: dict[str, Any] = NULLABLE | build_description(
    "Null without a model or a known price."
)


class PreviewSchema(Schema):
    model_input = fields.String(
        required=True, **build_description("The exact text that the model gets.")
    )
    context_snapshot = fields.Nested(ContextSnapshotSchema, required=True)
    estimated_input_tokens = fields.Integer(required=True)
    estimated_output_tokens = fields.Integer(required=True)
    estimated_cost_usd = Number(**COST_OPTIONS)
    estimated_daily_cost_usd = Number(**COST_OPTIONS)
    example_balance_usd = Number(**NULLABLE)
