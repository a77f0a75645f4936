"""The /info types that describe one address. An unknown address reads as an empty account."""

from collections.abc import Callable
from typing import Any

from .account_views import serialize_clearinghouse_state, serialize_open_orders, serialize_order
from .clearing import MAKER_FEE_RATE, TAKER_FEE_RATE
from .encoding import read_order_id, read_unsigned
from .models import Account, Json
from .state import State
from .units import format_decimal

FILL_PAGE_SIZE = 2000
AVAILABLE_FILL_COUNT = 10_000
FUNDING_PAGE_SIZE = 500


def get_clearinghouse_state(state: State, account: Account, body: Json) -> Json:
    is_visible = not _has_unified_balance(state, account) and not body.get("dex")
    return serialize_clearinghouse_state(state, account if is_visible else Account(account.address))


def get_spot_state(state: State, account: Account, body: Json) -> Json:
    total = account.spot_usd + (account.cash if _has_unified_balance(state, account) else 0)
    balance = {"coin": "USDC", "token": 0, "total": format_decimal(total)}
    return {"balances": [{**balance, "hold": "0.0", "entryNtl": "0.0"}] if total else []}


def list_open_orders(state: State, account: Account, body: Json) -> list[Json]:
    return serialize_open_orders(account)


def get_order_status(state: State, account: Account, body: Json) -> Json:
    order = account.find_order(read_order_id(body, "oid"))
    if not order:
        return {"status": "unknownOid"}
    details = {"status": order.status, "statusTimestamp": order.status_ms}
    return {"status": "order", "order": {"order": serialize_order(account, order), **details}}


def list_fills(state: State, account: Account, body: Json) -> list[Json]:
    return _select_page(account.fills[-AVAILABLE_FILL_COUNT:], body, FILL_PAGE_SIZE)


def list_funding(state: State, account: Account, body: Json) -> list[Json]:
    return _select_page(account.funding, body, FUNDING_PAGE_SIZE)


def list_ledger_updates(state: State, account: Account, body: Json) -> list[Json]:
    return _select_page(account.ledger, body, state.options.ledger_page_size)


def list_agents(state: State, account: Account, body: Json) -> list[Json]:
    return [
        {"name": agent.name or "", "address": address, "validUntil": agent.valid_until_ms}
        for address, agent in account.agents.items()
        if agent.name or state.options.lists_unnamed_agents
    ]


def get_role(state: State, account: Account, body: Json) -> Json:
    if owner_address := state.records.account_address_by_agent.get(account.address):
        return {"role": "agent", "data": {"user": owner_address}}
    return {"role": "user" if account.address in state.records.accounts else "missing"}


def get_mode(state: State, account: Account, body: Json) -> str:
    return account.mode


def get_fees(state: State, account: Account, body: Json) -> Json:
    taker_rate, maker_rate = format_decimal(TAKER_FEE_RATE), format_decimal(MAKER_FEE_RATE)
    return {
        "dailyUserVlm": [],
        "feeSchedule": {"cross": taker_rate, "add": maker_rate, "tiers": {"vip": [], "mm": []}},
        "userCrossRate": taker_rate,
        "userAddRate": maker_rate,
        "activeReferralDiscount": "0.0",
    }


def get_rate_limit(state: State, account: Account, body: Json) -> Json:
    return {
        "cumVlm": format_decimal(account.volume_usd),
        "nRequestsUsed": account.action_count,
        "nRequestsCap": account.action_allowance,
        "nRequestsSurplus": 0,
    }


def _has_unified_balance(state: State, account: Account) -> bool:
    if account.mode == "default":
        return not state.options.default_mode_is_manual
    return account.mode in ("unifiedAccount", "portfolioMargin")


def _select_page(rows: list[Json], body: Json, page_size: int) -> list[Json]:
    """Return the oldest `page_size` rows within the inclusive time bounds of `body`."""
    start_ms = read_unsigned(body, "startTime")
    end_ms = float("inf") if body.get("endTime") is None else read_unsigned(body, "endTime")
    return [row for row in rows if start_ms <= row["time"] <= end_ms][:page_size]


ACCOUNT_QUERIES: dict[str, Callable[[State, Account, Json], Any]] = {
    "clearinghouseState": get_clearinghouse_state,
    "spotClearinghouseState": get_spot_state,
    "frontendOpenOrders": list_open_orders,
    "orderStatus": get_order_status,
    "userFillsByTime": list_fills,
    "userFunding": list_funding,
    "userNonFundingLedgerUpdates": list_ledger_updates,
    "extraAgents": list_agents,
    "userRole": get_role,
    "userAbstraction": get_mode,
    "userFees": get_fees,
    "userRateLimit": get_rate_limit,
}
