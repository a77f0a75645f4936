"""The owner's view of orders, fills and trades. Public routes need their own allowlists."""

from marshmallow import fields

from tickwell.api import Number, Schema
from tickwell.ledger.models import (
    CloseCause,
    OrderRole,
    OrderSide,
    OrderStatus,
    OrderType,
    TradeSide,
    TradeStatus,
)


class FillSchema(Schema):
    id = fields.String(required=True)
    order_id = fields.String(required=True, allow_none=True)
    price = Number(required=True)
    size = Number(required=True)
    fee_usd = Number(required=True)
    realized_pnl_usd = Number(required=True)
    at = fields.AwareDateTime(required=True)


class OrderSchema(Schema):
    id = fields.String(required=True)
    decision_id = fields.String(required=True, allow_none=True)
    bot_id = fields.String(required=True)
    trade_id = fields.String(required=True)
    symbol = fields.String(required=True)
    side = fields.Enum(OrderSide, by_value=True, required=True)
    type = fields.Enum(OrderType, by_value=True, required=True)
    role = fields.Enum(OrderRole, by_value=True, required=True)
    size = Number(required=True)
    filled_size = Number(required=True, attribute="executed_size")
    price = Number(
        required=True,
        allow_none=True,
        metadata={"description": "The limit or trigger price; null for a market order."},
    )
    leverage = fields.Integer(required=True)
    reduce_only = fields.Boolean(required=True)
    exchange_order_id = fields.String(required=True, allow_none=True)
    status = fields.Enum(OrderStatus, by_value=True, required=True)
    reason = fields.String(required=True, allow_none=True)
    created_at = fields.AwareDateTime(required=True)
    confirmed_at = fields.AwareDateTime(
        required=True,
        allow_none=True,
        metadata={"description": "When the exchange confirmed this stop or take-profit as active."},
    )
    finished_at = fields.AwareDateTime(required=True, allow_none=True)
    fills = fields.List(fields.Nested(FillSchema), required=True)


class TradeSchema(Schema):
    id = fields.String(required=True)
    bot_id = fields.String(required=True)
    bot_version = fields.Integer(required=True)
    symbol = fields.String(required=True)
    side = fields.Enum(TradeSide, by_value=True, required=True)
    status = fields.Enum(TradeStatus, by_value=True, required=True)
    size = Number(required=True, metadata={"description": "The size that is still open."})
    total_size = Number(required=True)
    leverage = fields.Integer(required=True)
    entry_price = Number(required=True)
    exit_price = Number(required=True, allow_none=True)
    mark_price = Number(required=True)
    stop_price = Number(required=True)
    take_profit_price = Number(required=True, allow_none=True)
    liquidation_price = Number(required=True, allow_none=True)
    unprotected_since = fields.AwareDateTime(required=True, allow_none=True)
    pnl_usd = Number(required=True, metadata={"description": "After fees and funding."})
    unrealized_pnl_usd = Number(required=True)
    fees_usd = Number(required=True)
    funding_usd = Number(required=True)
    volume_usd = Number(required=True)
    entry_reason = fields.String(required=True)
    close_cause = fields.Enum(CloseCause, by_value=True, required=True, allow_none=True)
    opening_decision_id = fields.String(required=True, allow_none=True)
    closing_decision_id = fields.String(required=True, allow_none=True)
    opened_at = fields.AwareDateTime(required=True, allow_none=True)
    closed_at = fields.AwareDateTime(required=True, allow_none=True)
