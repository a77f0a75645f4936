from marshmallow import fields, validate

from tickwell.api import Number, NumberList, Schema, Token
from tickwell.decisions.schemas import DecisionSchema
from tickwell.ledger.schemas import TradeSchema
from tickwell.paging import PageQuerySchema
from tickwell.results.periods import Period


class LedgerQuerySchema(Schema):
    ledger_id = Token(
        load_default=None,
        metadata={"description": "A ledger on an earlier account. Default: the current one."},
    )


class EquityQuerySchema(LedgerQuerySchema):
    period = fields.Enum(Period, by_value=True, load_default=Period.MONTH)


class TradeQuerySchema(PageQuerySchema, LedgerQuerySchema):
    pass


class LedgerSchema(Schema):
    id = fields.String(required=True)
    address = fields.String(required=True)
    network = fields.String(required=True)
    started_at = fields.DateTime(required=True)
    closed_at = fields.DateTime(required=True, allow_none=True)


class StatsSchema(Schema):
    started_at = fields.DateTime(required=True, allow_none=True)
    equity_usd = Number(required=True, allow_none=True)
    roi_pct = Number(required=True, allow_none=True)
    pnl_usd = Number(required=True)
    unrealized_pnl_usd = Number(required=True)
    volume_usd = Number(required=True)
    fees_usd = Number(required=True)
    funding_usd = Number(required=True)
    transfers_usd = Number(required=True)
    trade_count = fields.Integer(required=True)
    win_rate_pct = Number(required=True, allow_none=True)
    max_drawdown_pct = Number(required=True)
    decision_count = fields.Integer(required=True)
    model_cost_usd = Number(required=True)
    unpriced_decision_count = fields.Integer(
        required=True, metadata={"description": "Model calls that modelCostUsd leaves out."}
    )


class VersionResultSchema(Schema):
    version = fields.Integer(required=True)
    decision_count = fields.Integer(required=True)
    model_cost_usd = Number(required=True)
    trade_count = fields.Integer(required=True)
    pnl_usd = Number(required=True)


class PnlPointSchema(Schema):
    at = fields.DateTime(required=True)
    pnl_usd = Number(required=True)


class EquityPointSchema(PnlPointSchema):
    equity_usd = Number(
        required=True, metadata={"description": "Equity at the period's start plus pnlUsd."}
    )


class MarkerSchema(Schema):
    at = fields.DateTime(required=True)
    kind = fields.String(required=True, validate=validate.OneOf(["trade", "version"]))
    version = fields.Integer(required=True)
    symbol = fields.String(required=True, allow_none=True)
    pnl_usd = Number(required=True, allow_none=True)
    decision_id = fields.String(required=True, allow_none=True)


class EquityChartSchema(Schema):
    equity_usd = Number(required=True, allow_none=True)
    pnl_usd = Number(required=True)
    roi_pct = Number(required=True, allow_none=True)
    transfers_usd = Number(required=True)
    points = fields.List(fields.Nested(EquityPointSchema), required=True)
    markers = fields.List(fields.Nested(MarkerSchema), required=True)


class DailyLossSchema(Schema):
    pnl_usd = Number(required=True)
    limit_usd = Number(required=True)
    is_reached = fields.Boolean(required=True)
    resets_at = fields.DateTime(required=True)


class PositionSchema(Schema):
    trade = fields.Nested(TradeSchema, required=True)
    mark_price = Number(required=True)
    notional_usd = Number(required=True)
    unrealized_pnl_usd = Number(required=True)
    resting_size = Number(required=True)
    is_stop_confirmed = fields.Boolean(required=True)
    is_closing = fields.Boolean(required=True)


class ExposureSchema(Schema):
    positions = fields.List(fields.Nested(PositionSchema), required=True)
    exposure_usd = Number(required=True)
    daily_loss = fields.Nested(DailyLossSchema, required=True, allow_none=True)


class LastDecisionSchema(DecisionSchema):
    """What the title of a decision is made of."""

    class Meta:
        fields = ("id", "at", "event", "symbol", "kind", "action")


class BotOverviewSchema(Schema):
    bot_id = fields.String(required=True)
    today_pnl_usd = Number(required=True)
    daily_loss = fields.Nested(DailyLossSchema, required=True, allow_none=True)
    open_position_count = fields.Integer(required=True)
    last_decision = fields.Nested(LastDecisionSchema, required=True, allow_none=True)


class OverviewSchema(Schema):
    account_equity_usd = Number(required=True, allow_none=True)
    today_pnl_usd = Number(required=True)
    bots = fields.List(fields.Nested(BotOverviewSchema), required=True)


class BotHistorySchema(Schema):
    bot_id = fields.String(required=True)
    sparkline = NumberList(required=True)


class OverviewHistorySchema(Schema):
    points = fields.List(
        fields.Nested(PnlPointSchema),
        required=True,
        metadata={"description": "The bots' combined PnL over the past 7 days."},
    )
    bots = fields.List(fields.Nested(BotHistorySchema), required=True)
