"""Conversion of the exchange's JSON to value types. Unknown fields and values are tolerated."""

import hashlib
import json
from datetime import datetime
from decimal import Decimal
from typing import Any

from tickwell.exchange.timestamps import from_milliseconds
from tickwell.exchange.types import (
    AccountState,
    ActionAllowance,
    AddressRole,
    ApiWallet,
    Asset,
    Candle,
    FeeRates,
    Fill,
    FundingPayment,
    MarginTier,
    Market,
    MarketSnapshot,
    OpenOrder,
    OrderResult,
    OrderStatus,
    Position,
    Transfer,
    TriggerKind,
)

_TRIGGER_KINDS: dict[str, TriggerKind] = {
    "Stop Market": "sl",
    "Stop Limit": "sl",
    "Take Profit Market": "tp",
    "Take Profit Limit": "tp",
}
_PERPS_DEX = ""


def parse_assets(meta: Any) -> list[Asset]:
    tiers_by_table_id = {
        table_id: tuple(
            MarginTier(Decimal(tier["lowerBound"]), tier["maxLeverage"])
            for tier in table["marginTiers"]
        )
        for table_id, table in meta.get("marginTables", [])
    }
    return [
        Asset(
            symbol=row["name"],
            index=index,
            size_decimals=row["szDecimals"],
            max_leverage=row["maxLeverage"],
            is_delisted=row.get("isDelisted", False),
            margin_tiers=tiers_by_table_id.get(row.get("marginTableId"), ()),
        )
        for index, row in enumerate(meta["universe"])
    ]


def parse_market_snapshot(body: Any, fetched_at: datetime) -> MarketSnapshot:
    meta, contexts = body
    markets = {
        asset.symbol: Market(
            asset=asset,
            mark_price=Decimal(context["markPx"]),
            previous_day_price=Decimal(context["prevDayPx"]),
            volume_24h_usd=Decimal(context["dayNtlVlm"]),
            funding_rate=Decimal(context["funding"]),
            open_interest=Decimal(context["openInterest"]),
        )
        for asset, context in zip(parse_assets(meta), contexts, strict=True)
    }
    return MarketSnapshot(markets, fetched_at)


def parse_mid_prices(body: Any) -> dict[str, Decimal]:
    return {symbol: Decimal(price) for symbol, price in body.items()}


def parse_candles(body: Any) -> list[Candle]:
    return [
        Candle(from_milliseconds(row["t"]), *(Decimal(row[k]) for k in "ohlcv")) for row in body
    ]


def parse_account_state(body: Any) -> AccountState:
    positions = [_parse_position(row["position"]) for row in body["assetPositions"]]
    return AccountState(
        equity_usd=Decimal(body["marginSummary"]["accountValue"]),
        free_margin_usd=Decimal(body["withdrawable"]),
        positions={position.symbol: position for position in positions if position.size},
        read_at=from_milliseconds(body["time"]),
    )


def _parse_position(row: Any) -> Position:
    return Position(
        symbol=row["coin"],
        size=Decimal(row["szi"]),
        entry_price=Decimal(row["entryPx"]),
        leverage=row["leverage"]["value"],
        is_isolated=row["leverage"]["type"] == "isolated",
        notional_usd=Decimal(row["positionValue"]),
        unrealized_pnl_usd=Decimal(row["unrealizedPnl"]),
        margin_used_usd=Decimal(row["marginUsed"]),
        liquidation_price=Decimal(row["liquidationPx"]) if row.get("liquidationPx") else None,
    )


def parse_spot_usdc(body: Any) -> Decimal:
    totals = (Decimal(row["total"]) for row in body["balances"] if row["coin"] == "USDC")
    return sum(totals, Decimal(0))


def parse_open_order(row: Any) -> OpenOrder:
    return OpenOrder(
        exchange_order_id=row["oid"],
        client_order_id=row.get("cloid"),
        symbol=row["coin"],
        is_buy=row["side"] == "B",
        limit_price=Decimal(row["limitPx"]),
        remaining_size=Decimal(row["sz"]),
        original_size=Decimal(row["origSz"]),
        reduce_only=row["reduceOnly"],
        trigger_kind=_TRIGGER_KINDS.get(row["orderType"]),
        trigger_price=Decimal(row["triggerPx"]) if row["isTrigger"] else None,
        is_position_trigger=row["isPositionTpsl"],
        placed_at=from_milliseconds(row["timestamp"]),
        child_order_ids=tuple(child["oid"] for child in row.get("children", [])),
    )


def parse_order_status(body: Any) -> OrderStatus | None:
    if body["status"] == "unknownOid":
        return None
    row = body["order"]
    return OrderStatus(
        order=parse_open_order(row["order"]),
        state=_classify_order_status(row["status"]),
        exchange_status=row["status"],
        updated_at=from_milliseconds(row["statusTimestamp"]),
    )


def _classify_order_status(status: str) -> Any:
    if status in ("open", "filled", "triggered"):
        return status
    if status.lower().endswith(("canceled", "cancel")):
        return "canceled"
    return "rejected" if status.lower().endswith("rejected") else "unrecognized"


def parse_order_result(item: Any) -> OrderResult:
    if item in ("waitingForFill", "waitingForTrigger"):
        return OrderResult(item)
    if "error" in item:
        return OrderResult("rejected", error=item["error"])
    if "resting" in item:
        return OrderResult("resting", item["resting"]["oid"])
    filled = item["filled"]
    return OrderResult(
        "filled", filled["oid"], Decimal(filled["totalSz"]), Decimal(filled["avgPx"])
    )


def parse_fill(row: Any, address: str) -> Fill:
    # The counterparty's fill carries the liquidation object too.
    liquidation = row.get("liquidation")
    liquidated_address = liquidation and (liquidation.get("liquidatedUser") or address).lower()
    return Fill(
        trade_id=row["tid"],
        exchange_order_id=row["oid"],
        client_order_id=row.get("cloid"),
        symbol=row["coin"],
        is_buy=row["side"] == "B",
        price=Decimal(row["px"]),
        size=Decimal(row["sz"]),
        start_position=Decimal(row["startPosition"]),
        closed_pnl_usd=Decimal(row["closedPnl"]),
        fee_usd=Decimal(row["fee"]),
        is_taker=row["crossed"],
        is_liquidation=liquidated_address == address.lower(),
        is_auto_deleveraging=row["dir"] == "Auto-Deleveraging",
        filled_at=from_milliseconds(row["time"]),
    )


def parse_funding_payment(row: Any) -> FundingPayment:
    delta = row["delta"]
    return FundingPayment(
        symbol=delta["coin"],
        amount_usd=Decimal(delta["usdc"]),
        position_size=Decimal(delta["szi"]),
        rate=Decimal(delta["fundingRate"]),
        paid_at=from_milliseconds(row["time"]),
    )


def parse_transfer(row: Any, address: str) -> Transfer | None:
    """Return None for a ledger row that leaves the perps balance of address unchanged."""
    amount_usd = _compute_perps_change(row["delta"], address.lower())
    if not amount_usd:
        return None
    # The hash alone repeats, or is all zeros.
    identity = json.dumps([row["time"], row["hash"], row["delta"]["type"], str(amount_usd)])
    return Transfer(
        key=hashlib.sha256(identity.encode()).hexdigest(),
        kind=row["delta"]["type"],
        amount_usd=amount_usd,
        transferred_at=from_milliseconds(row["time"]),
    )


def _compute_perps_change(delta: Any, address: str) -> Decimal:
    is_sender = delta.get("user", "").lower() == address
    is_recipient = delta.get("destination", "").lower() == address
    match delta["type"]:
        case "deposit":
            return Decimal(delta["usdc"])
        case "withdraw":
            return -Decimal(delta["usdc"]) - Decimal(delta["fee"])
        case "accountClassTransfer":
            return Decimal(delta["usdc"]) * (1 if delta["toPerp"] else -1)
        case "internalTransfer" | "subAccountTransfer":
            return Decimal(delta["usdc"]) * (is_recipient - is_sender)
        case "send":
            enters_perps = is_recipient and delta["destinationDex"] == _PERPS_DEX
            leaves_perps = is_sender and delta["sourceDex"] == _PERPS_DEX
            fee_usd = Decimal(delta["fee"]) if leaves_perps else 0
            return Decimal(delta["usdcValue"]) * (enters_perps - leaves_perps) - fee_usd
        case "vaultDeposit":
            return -Decimal(delta["usdc"])
        case "vaultWithdraw":
            return Decimal(delta["netWithdrawnUsd"])
    return Decimal(0)


def parse_api_wallet(row: Any) -> ApiWallet:
    valid_until = from_milliseconds(row["validUntil"]) if row.get("validUntil") else None
    return ApiWallet(row["name"], row["address"].lower(), valid_until)


def parse_address_role(body: Any) -> AddressRole:
    is_agent = body["role"] == "agent"
    return AddressRole(body["role"], body["data"]["user"].lower() if is_agent else None)


def parse_fee_rates(body: Any) -> FeeRates:
    return FeeRates(Decimal(body["userCrossRate"]), Decimal(body["userAddRate"]))


def parse_action_allowance(body: Any) -> ActionAllowance:
    return ActionAllowance(body["nRequestsUsed"], body["nRequestsCap"])
