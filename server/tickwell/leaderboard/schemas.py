from typing import Any

from marshmallow import fields, pre_load, validate
from webargs.fields import DelimitedList

from tickwell.api import Number, Schema, Token
from tickwell.bots.models import MAX_MODEL_LENGTH
from tickwell.bots.schemas import BotSettingsSchema, LowercaseToken, ModelName
from tickwell.decisions.schemas import DecisionQuerySchema
from tickwell.leaderboard.comparison import MAX_BOT_COUNT
from tickwell.leaderboard.models import RANKED_PERIODS
from tickwell.leaderboard.public_schemas import (
    SETTING_FIELDS,
    PublicStatsSchema,
    RedactedSchema,
    split_names,
)
from tickwell.leaderboard.rankings import Sort
from tickwell.paging import PageQuerySchema
from tickwell.results.periods import Period

MAX_SEARCH_LENGTH = 80


def create_query_choice(choices: Any, default: str) -> LowercaseToken:
    is_choice = validate.OneOf([*map(str, choices)], error="Choose from {choices}")
    return LowercaseToken(load_default=str(default), validate=is_choice)


class PeriodQuerySchema(Schema):
    period = fields.Enum(Period, by_value=True, load_default=Period.MONTH)


class RankedPeriodQuerySchema(Schema):
    period = create_query_choice(RANKED_PERIODS, Period.MONTH)

    @pre_load
    def discard_empty_values(self, data: Any, **kwargs: Any) -> dict[str, Any]:
        """`?sort=&period=` means the defaults."""
        return {key: value for key, value in data.items() if value != ""}


class LeaderboardQuerySchema(PageQuerySchema, RankedPeriodQuerySchema):
    sort = create_query_choice(Sort, Sort.ROI)
    search = Token(
        load_default="",
        validate=validate.Length(max=MAX_SEARCH_LENGTH, error="Search with up to {max} characters"),
        metadata={"description": "Every word must occur in the name, the model or a market."},
    )
    model = Token(load_default=None, validate=validate.Length(max=MAX_MODEL_LENGTH))
    cursor = Token(
        load_default=None,
        validate=validate.Regexp(
            r"-?[0-9]{1,18}(\.[0-9]{1,12})?_[0-9a-f]{32}$", error="The cursor is not valid"
        ),
    )


class PublicDecisionQuerySchema(DecisionQuerySchema):
    class Meta:
        fields = split_names("cursor limit decision_filter collapse_holds since until")


class ComparisonQuerySchema(PeriodQuerySchema):
    bot_ids = DelimitedList(
        Token(),
        required=True,
        validate=validate.Length(1, MAX_BOT_COUNT, error="Compare {min} to {max} bots"),
    )


class LeaderboardRowSchema(RedactedSchema):
    bot_id = fields.String(required=True)
    bot_name = fields.String(required=True)
    model = fields.String(required=True, allow_none=True)
    model_name = ModelName()
    period = fields.Enum(Period, by_value=True, required=True)
    roi_pct = Number(required=True, allow_none=True)
    pnl_usd = Number(required=True)
    volume_usd = Number(required=True)
    trades = fields.Integer(required=True, attribute="trade_count")
    age_days = fields.Integer(required=True)
    has_large_deposits = fields.Boolean(
        required=True, metadata={"description": "Net deposits exceed 25% of the ROI's base."}
    )
    sparkline = fields.Raw(
        required=True,
        metadata={"type": "array", "items": {"type": "number"}, "description": "PnL in USD."},
    )


class ModelRankingSchema(RedactedSchema):
    model = fields.String(required=True)
    model_name = ModelName()
    median_roi_pct = Number(required=True, allow_none=True)
    bot_count = fields.Integer(required=True, metadata={"description": "The bots in the median."})
    profitable_bot_count = fields.Integer(required=True)


class RoiPointSchema(Schema):
    at = fields.DateTime(required=True)
    roi_pct = Number(required=True)


class ComparedBotSchema(RedactedSchema, BotSettingsSchema):
    id = fields.String(required=True)
    model_name = ModelName()
    is_testnet = fields.Boolean(required=True)
    roi_pct = Number(required=True, allow_none=True)
    pnl_usd = Number(required=True)
    transfers_usd = Number(required=True)
    stats = fields.Nested(PublicStatsSchema, required=True)
    points = fields.List(fields.Nested(RoiPointSchema), required=True)

    class Meta:
        fields = SETTING_FIELDS + split_names(
            "id model_name is_testnet roi_pct pnl_usd transfers_usd stats points"
        )


class BenchmarkSchema(Schema):
    symbol = fields.String(required=True)
    roi_pct = Number(required=True)
    points = fields.List(fields.Nested(RoiPointSchema), required=True)


class ComparisonSchema(Schema):
    bots = fields.List(fields.Nested(ComparedBotSchema), required=True)
    benchmark = fields.Nested(BenchmarkSchema, required=True, allow_none=True)
