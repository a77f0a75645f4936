"""The shape of a context snapshot, which `trading.context` builds and `decisions` serves.

A snapshot is stored as JSON in camelCase, so these schemas name their fields in camelCase.
Null means that the owner did not select the item, unless a status says that it is missing.
"""

from typing import Any

from marshmallow import Schema, fields, validate


def _define_schema(name: str, /, **schema_fields: Any) -> type[Schema]:
    return Schema.from_dict(schema_fields, name=f"Context{name}Schema")


def _define_text(*choices: str, allow_none: bool = False) -> fields.String:
    validators = [validate.OneOf(choices)] if choices else []
    return fields.String(required=True, allow_none=allow_none, validate=validators)


def _define_time(*, allow_none: bool = False) -> fields.String:
    return fields.String(required=True, allow_none=allow_none, metadata={"format": "date-time"})


def _define_number(*, allow_none: bool = False) -> fields.Float:
    return fields.Float(required=True, allow_none=allow_none)


def _define_list(item: Any, description: str = "") -> fields.List:
    inner = fields.Nested(item) if isinstance(item, type) else item
    metadata = {"description": description} if description else {}
    return fields.List(inner, required=True, metadata=metadata)


_Account = _define_schema(
    "Account",
    equityUsd=_define_number(),
    freeMarginUsd=_define_number(),
    isExampleBalance=fields.Boolean(required=True),
    dayPnlUsd=_define_number(),
    dayStartEquityUsd=_define_number(),
    takerFeePct=_define_number(),
    makerFeePct=_define_number(),
)
_Position = _define_schema(
    "Position",
    symbol=_define_text(),
    side=_define_text("long", "short"),
    size=_define_number(),
    entryPrice=_define_number(),
    leverage=fields.Integer(required=True),
    openedAt=_define_time(),
    entryReason=_define_text(allow_none=True),
    unrealizedPnlUsd=_define_number(allow_none=True),
    stopPrice=_define_number(allow_none=True),
    takeProfitPrice=_define_number(allow_none=True),
    liquidationPrice=_define_number(allow_none=True),
)
_Order = _define_schema(
    "Order",
    symbol=_define_text(),
    purpose=_define_text(),
    side=_define_text("buy", "sell"),
    size=_define_number(),
    price=_define_number(),
)
_Decision = _define_schema(
    "Decision",
    at=_define_time(),
    summary=_define_text(allow_none=True),
    actions=_define_list(fields.String()),
    outcome=_define_text(),
)
_Candles = _define_schema(
    "Candles",
    openTime=_define_list(fields.Integer(), "Epoch seconds. Every column runs oldest to newest."),
    **{
        column: _define_list(fields.Float())
        for column in ("open", "high", "low", "close", "volume")
    },
)
_IndicatorLine = _define_schema(
    "IndicatorLine",
    name=_define_text(),
    values=_define_list(
        fields.Float(allow_none=True),
        "At the newest candles, oldest first. Null where the history is too short.",
    ),
)
_Indicator = _define_schema(
    "Indicator",
    name=_define_text(),
    periods=_define_list(fields.Integer()),
    lines=_define_list(_IndicatorLine),
)
_Series = _define_schema(
    "Series",
    timeframe=_define_text(),
    status=_define_text("fresh", "stale", "missing"),
    candles=fields.Nested(_Candles, required=True, allow_none=True),
    indicators=_define_list(_Indicator),
)
_Market = _define_schema(
    "Market",
    symbol=_define_text(),
    status=_define_text("fresh", "stale", "missing", "delisted"),
    isUnavailable=fields.Boolean(required=True),
    lastClosedAt=_define_time(allow_none=True),
    markPrice=_define_number(allow_none=True),
    change24hPct=_define_number(allow_none=True),
    maxLeverage=fields.Integer(required=True, allow_none=True),
    hourlyFundingPct=_define_number(allow_none=True),
    openInterestUsd=_define_number(allow_none=True),
    series=_define_list(_Series),
)
_FeedItem = _define_schema(
    "FeedItem", title=_define_text(), at=_define_time(), isAllDay=fields.Boolean(required=True)
)
_Feed = _define_schema(
    "Feed",
    status=_define_text("fresh", "partial", "stale", "missing"),
    fetchedAt=_define_time(allow_none=True),
    items=_define_list(_FeedItem, "Oldest first."),
)

ContextSnapshotSchema = _define_schema(
    "Snapshot",
    takenAt=_define_time(),
    pricesAt=_define_time(),
    account=fields.Nested(_Account, required=True),
    positions=_define_list(_Position),
    openOrders=_define_list(_Order),
    recentDecisions=_define_list(_Decision, "Oldest first."),
    markets=_define_list(_Market),
    news=fields.Nested(_Feed, required=True, allow_none=True),
    calendar=fields.Nested(_Feed, required=True, allow_none=True),
)
