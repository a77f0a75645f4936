"""The shape of a context snapshot, which `trading.context` builds and `decisions` serves.

A snapshot is stored as JSON in camelCase, so these schemas name their fields in camelCase.
Null means that the owner did not select the item, unless a status says that it is missing.
"""

from typing import Any

from marshmallow import Schema, fields, validate


def _define(name: str, /, **schema_fields: Any) -> type[Schema]:
    return Schema.from_dict(schema_fields, name=f"Context{name}Schema")


def _text(*choices: str, allow_none: bool = False) -> fields.String:
    validators = [validate.OneOf(choices)] if choices else []
    return fields.String(required=True, allow_none=allow_none, validate=validators)


def _time(*, allow_none: bool = False) -> fields.String:
    return fields.String(required=True, allow_none=allow_none, metadata={"format": "date-time"})


def _number(*, allow_none: bool = False) -> fields.Float:
    return fields.Float(required=True, allow_none=allow_none)


def _list(item: Any, description: str = "") -> fields.List:
    inner = fields.Nested(item) if isinstance(item, type) else item
    metadata = {"description": description} if description else {}
    return fields.List(inner, required=True, metadata=metadata)


_Account = _define(
    "Account",
    equityUsd=_number(),
    freeMarginUsd=_number(),
    isExampleBalance=fields.Boolean(required=True),
    dayPnlUsd=_number(),
    dayStartEquityUsd=_number(),
    takerFeePct=_number(),
    makerFeePct=_number(),
)
_Position = _define(
    "Position",
    symbol=_text(),
    side=_text("long", "short"),
    size=_number(),
    entryPrice=_number(),
    leverage=fields.Integer(required=True),
    openedAt=_time(),
    entryReason=_text(allow_none=True),
    unrealizedPnlUsd=_number(allow_none=True),
    stopPrice=_number(allow_none=True),
    takeProfitPrice=_number(allow_none=True),
    liquidationPrice=_number(allow_none=True),
)
_Order = _define(
    "Order",
    symbol=_text(),
    purpose=_text(),
    side=_text("buy", "sell"),
    size=_number(),
    price=_number(),
)
_Decision = _define(
    "Decision",
    at=_time(),
    summary=_text(allow_none=True),
    actions=_list(fields.String()),
    outcome=_text(),
)
_Candles = _define(
    "Candles",
    openTime=_list(fields.Integer(), "Epoch seconds. Every column runs oldest to newest."),
    **{column: _list(fields.Float()) for column in ("open", "high", "low", "close", "volume")},
)
_IndicatorLine = _define(
    "IndicatorLine",
    name=_text(),
    values=_list(
        fields.Float(allow_none=True),
        "At the newest candles, oldest first. Null where the history is too short.",
    ),
)
_Indicator = _define(
    "Indicator", name=_text(), periods=_list(fields.Integer()), lines=_list(_IndicatorLine)
)
_Series = _define(
    "Series",
    timeframe=_text(),
    status=_text("fresh", "stale", "missing"),
    candles=fields.Nested(_Candles, required=True, allow_none=True),
    indicators=_list(_Indicator),
)
_Market = _define(
    "Market",
    symbol=_text(),
    status=_text("fresh", "stale", "missing", "delisted"),
    isUnavailable=fields.Boolean(required=True),
    lastClosedAt=_time(allow_none=True),
    markPrice=_number(allow_none=True),
    change24hPct=_number(allow_none=True),
    maxLeverage=fields.Integer(required=True, allow_none=True),
    hourlyFundingPct=_number(allow_none=True),
    openInterestUsd=_number(allow_none=True),
    series=_list(_Series),
)
_FeedItem = _define("FeedItem", title=_text(), at=_time(), isAllDay=fields.Boolean(required=True))
_Feed = _define(
    "Feed",
    status=_text("fresh", "partial", "stale", "missing"),
    fetchedAt=_time(allow_none=True),
    items=_list(_FeedItem, "Oldest first."),
)

ContextSnapshotSchema = _define(
    "Snapshot",
    takenAt=_time(),
    pricesAt=_time(),
    account=fields.Nested(_Account, required=True),
    positions=_list(_Position),
    openOrders=_list(_Order),
    recentDecisions=_list(_Decision, "Oldest first."),
    markets=_list(_Market),
    news=fields.Nested(_Feed, required=True, allow_none=True),
    calendar=fields.Nested(_Feed, required=True, allow_none=True),
)
