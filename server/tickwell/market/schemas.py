from marshmallow import fields, validate

from tickwell.api import Number, Schema
from tickwell.market.indicator_catalog import INDICATORS


class MarketSchema(Schema):
    symbol = fields.String(required=True, attribute="asset.symbol")
    mark_price = Number(required=True)
    change_24h_pct = Number(required=True, allow_none=True)
    volume_24h_usd = Number(required=True)
    max_leverage = fields.Integer(required=True, attribute="asset.max_leverage")
    size_decimals = fields.Integer(required=True, attribute="asset.size_decimals")


class IndicatorSchema(Schema):
    name = fields.String(required=True, validate=validate.OneOf(list(INDICATORS)))
    label = fields.String(required=True)
    default_periods = fields.List(fields.Integer(), required=True)
    period_labels = fields.List(fields.String(), required=True)
    min_period_count = fields.Integer(required=True)
    max_period_count = fields.Integer(required=True)
    min_period = fields.Integer(required=True)
    max_period = fields.Integer(required=True)
