"""Validation inputs as a snapshot recorded them.

A dry run is checked against what its model saw, so that compared models get the same result for
the same answer, and a replay is checked against the prices and positions of its time.
"""

from dataclasses import replace
from datetime import datetime
from decimal import Decimal
from typing import Any

from tickwell.bots.settings import BotSettings
from tickwell.market.prices import get_market_snapshot
from tickwell.risk.state import AccountState, MarketState, OpenPosition, RestingEntry
from tickwell.trading.context.snapshot import Json, list_stale_symbols


def to_decimal(number: Any) -> Decimal:
    return Decimal(str(number))


def restore_account_state(snapshot: Json, settings: BotSettings) -> AccountState:
    account, markets = snapshot["account"], snapshot["markets"]
    day_loss_usd = -to_decimal(account["dayPnlUsd"])
    loss_limit_usd = to_decimal(account["dayStartEquityUsd"]) * settings.max_daily_loss_pct / 100
    return AccountState(
        equity_usd=to_decimal(account["equityUsd"]),
        free_margin_usd=to_decimal(account["freeMarginUsd"]),
        positions={row["symbol"]: restore_position(row) for row in snapshot["positions"]},
        resting_entries={
            row["symbol"]: RestingEntry(
                row["side"] == "buy", to_decimal(row["size"]), to_decimal(row["price"])
            )
            for row in snapshot["openOrders"]
        },
        unavailable_symbols=frozenset(row["symbol"] for row in markets if row["isUnavailable"]),
        last_closed_at={
            row["symbol"]: datetime.fromisoformat(row["lastClosedAt"])
            for row in markets
            if row["lastClosedAt"]
        },
        is_daily_loss_reached=day_loss_usd > 0 and day_loss_usd >= loss_limit_usd,
        taker_fee_rate=to_decimal(account["takerFeePct"]) / 100,
    )


def restore_position(row: Json) -> OpenPosition:
    size, entry_price = to_decimal(row["size"]), to_decimal(row["entryPrice"])
    return OpenPosition(
        is_long=row["side"] == "long",
        size=size,
        entry_price=entry_price,
        stop_price=to_decimal(row["stopPrice"]) if row["stopPrice"] else None,
        margin_usd=size * entry_price / row["leverage"],
    )


def restore_market_state(snapshot: Json) -> MarketState:
    """Tick sizes and leverage limits are today's. A symbol without a recorded price is stale."""
    markets = dict(get_market_snapshot().markets)
    priced_symbols = set()
    for row in snapshot["markets"]:
        symbol = row["symbol"]
        if row["markPrice"] is not None and symbol in markets:
            markets[symbol] = replace(markets[symbol], mark_price=to_decimal(row["markPrice"]))
            priced_symbols.add(symbol)
    stale_symbols = list_stale_symbols(snapshot) | (markets.keys() - priced_symbols)
    return MarketState(markets, datetime.fromisoformat(snapshot["takenAt"]), stale_symbols)
