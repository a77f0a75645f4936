"""What anyone can read of a public bot.

`Meta.fields` is an allowlist: a field that is added to an owner's schema stays private.
"""

from typing import Any

from marshmallow import fields, post_dump

from tickwell.api import Schema
from tickwell.bots.models import BotState
from tickwell.bots.schemas import BotSettingsSchema, ModelName
from tickwell.decisions import schemas as decision_schemas
from tickwell.decisions.failures import CycleFailureReason
from tickwell.ledger import schemas as ledger_schemas
from tickwell.redaction import redact_json
from tickwell.results import schemas as result_schemas

MODEL_FAILURE_MESSAGE = "The model gave no usable answer, so no action was taken."


def split_names(names: str) -> tuple[str, ...]:
    return tuple(names.split())


SETTING_FIELDS = split_names("""
    name prompt symbols timeframes indicators indicator_periods use_news use_calendar use_funding
    use_open_interest frequency_min sizing_mode sizing_value max_leverage stop_loss_pct
    take_profit_pct max_exposure_usd max_open_positions max_daily_loss_pct allow_long allow_short
    allowed_order_types max_slippage_pct reentry_cooldown_min model reasoning_effort
""")
DECISION_FIELDS = split_names("""
    id bot_id bot_version at event symbol kind status stage failure_reason failure_message
    validation summary action checks notes orders fees_usd hold_count holding_since provider model
    model_name served_model input_tokens output_tokens cost_usd latency_ms
""")


class RedactedSchema(Schema):
    """The base of every public response that holds free text, at any depth."""

    @post_dump
    def redact_strings(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        return redact_json(data)


class PublicStatsSchema(result_schemas.StatsSchema):
    class Meta:
        fields = split_names("""
            started_at equity_usd roi_pct pnl_usd unrealized_pnl_usd volume_usd fees_usd funding_usd
            transfers_usd trade_count win_rate_pct max_drawdown_pct decision_count model_cost_usd
            unpriced_decision_count
        """)


class PublicMarkerSchema(result_schemas.MarkerSchema):
    class Meta:
        fields = split_names("at kind version symbol pnl_usd decision_id")


class PublicEquityPointSchema(result_schemas.EquityPointSchema):
    class Meta:
        fields = split_names("at pnl_usd equity_usd")


class PublicEquityChartSchema(result_schemas.EquityChartSchema):
    points = fields.List(fields.Nested(PublicEquityPointSchema), required=True)
    markers = fields.List(fields.Nested(PublicMarkerSchema), required=True)

    class Meta:
        fields = split_names("equity_usd pnl_usd roi_pct transfers_usd points markers")


class PublicTradeSchema(RedactedSchema, ledger_schemas.TradeSchema):
    class Meta:
        fields = split_names("""
            id bot_version symbol side status size total_size leverage entry_price exit_price
            stop_price take_profit_price pnl_usd fees_usd funding_usd volume_usd entry_reason
            close_cause opening_decision_id closing_decision_id opened_at closed_at
        """)


class PublicPositionSchema(result_schemas.PositionSchema):
    trade = fields.Nested(PublicTradeSchema, required=True)

    class Meta:
        fields = split_names("""
            trade mark_price notional_usd unrealized_pnl_usd resting_size is_stop_confirmed
            is_closing
        """)


class PublicProfileSchema(RedactedSchema, BotSettingsSchema):
    id = fields.String(required=True)
    model_name = ModelName()
    version = fields.Integer(required=True)
    state = fields.Enum(BotState, by_value=True, required=True)
    is_paused = fields.Boolean(required=True, metadata={"description": "Its host is silent."})
    is_testnet = fields.Boolean(required=True)
    share_url = fields.String(required=True)
    stats = fields.Nested(PublicStatsSchema, required=True)
    positions = fields.List(fields.Nested(PublicPositionSchema), required=True)

    class Meta:
        fields = SETTING_FIELDS + split_names(
            "id model_name version state is_paused is_testnet share_url stats positions"
        )


class PublicVersionSchema(RedactedSchema, BotSettingsSchema):
    version = fields.Integer(required=True)
    created_at = fields.DateTime(required=True)

    class Meta:
        fields = (*SETTING_FIELDS, "version", "created_at")


class PublicFillSchema(ledger_schemas.FillSchema):
    class Meta:
        fields = split_names("price size fee_usd realized_pnl_usd at")


class PublicOrderSchema(ledger_schemas.OrderSchema):
    fills = fields.List(fields.Nested(PublicFillSchema), required=True)

    class Meta:
        fields = split_names("""
            symbol side type role size filled_size price leverage reduce_only status created_at
            confirmed_at fills
        """)


class PublicActionSchema(decision_schemas.ActionSchema):
    class Meta:
        fields = split_names("""
            action symbol order_type notional_usd leverage price close_pct reason validation plan
            outcome
        """)


class PublicCheckSchema(decision_schemas.CheckSchema):
    class Meta:
        fields = split_names("action_index name result requested applied limit note")


class PublicDecisionSchema(RedactedSchema, decision_schemas.DecisionDetailSchema):
    action = fields.List(fields.Nested(PublicActionSchema), required=True)
    checks = fields.List(fields.Nested(PublicCheckSchema), required=True)
    orders = fields.List(fields.Nested(PublicOrderSchema), required=True)

    class Meta:
        fields = DECISION_FIELDS

    @post_dump
    def replace_provider_message(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        """A provider failure's message addresses the owner, about their key or account."""
        if data["failureReason"] and data["failureReason"] not in list(CycleFailureReason):
            data["failureMessage"] = MODEL_FAILURE_MESSAGE
        return data


class PublicDecisionDetailSchema(PublicDecisionSchema):
    class Meta:
        fields = (*DECISION_FIELDS, "context_snapshot", "model_input", "model_output")
