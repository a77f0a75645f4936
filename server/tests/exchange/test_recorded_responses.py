"""Real responses, served to the client. Endpoints that it never calls have no test."""

import json
from datetime import UTC, datetime
from decimal import Decimal

import pytest

from tests.exchange.rows import ADDRESS
from tickwell.exchange import parsing
from tickwell.exchange.errors import SignerRejectedError
from tickwell.exchange.timestamps import EPOCH, from_milliseconds
from tickwell.exchange.types import BASE_FEE_RATES, AddressRole, OrderResult

ONE_ITEM_BODY = json.dumps({"action": {"orders": [{}], "cancels": [{}]}})


@pytest.fixture
def replay(server, exchange_client, load_recording):
    def queue_recording(name):
        server.queue_response(load_recording(f"responses/{name}.json"))
        return exchange_client

    return queue_recording


def test_market_snapshot(replay):
    btc = replay("metaAndAssetCtxs").fetch_market_snapshot().markets["BTC"]

    assert (btc.asset.size_decimals, btc.asset.max_leverage, btc.mark_price) == (5, 40, 66344)
    assert round(btc.change_24h_pct, 2) == Decimal("-4.62")


def test_mid_prices(replay):
    mid_prices = replay("allMids").fetch_mid_prices()

    assert (mid_prices["0G"], mid_prices["@1"]) == (Decimal("0.898545"), Decimal("21.522"))


def test_delisted_asset_keeps_its_index(load_recording):
    assets = parsing.parse_assets(load_recording("responses/meta.json"))

    assert [(a.symbol, a.index, a.is_delisted) for a in assets[3:5]] == [
        ("MATIC", 3, True),
        ("DYDX", 4, False),
    ]


def test_market_snapshot_with_null_fields(replay):
    assert replay("metaAndAssetCtxs_hip3").fetch_market_snapshot().markets["xyz:TSLA"].mark_price


def test_candles(replay, server, load_recording):
    request = load_recording("requests.json")["candleSnapshot.json"]["request"]
    start, end = (from_milliseconds(request["req"][key]) for key in ("startTime", "endTime"))

    candles = replay("candleSnapshot").fetch_candles("kPEPE", "1h", start, end)

    assert server.requests[0].body == request
    assert (len(candles), candles[0].high) == (24, Decimal("0.001616"))
    assert candles[0].opened_at == datetime(2023, 5, 21, 20, tzinfo=UTC)


def test_account_with_an_isolated_position(replay):
    state = replay("clearinghouseState_isolated").fetch_account_state(ADDRESS)

    position = state.positions["HYPE"]
    assert (state.equity_usd, state.free_margin_usd) == (Decimal("83.307638"), Decimal("75.781884"))
    assert (position.size, position.leverage, position.is_isolated) == (2, 10, True)


def test_empty_account(replay):
    state = replay("clearinghouseState_empty").fetch_account_state(ADDRESS)

    assert (state.equity_usd, state.positions) == (0, {})


def test_spot_balance(replay):
    assert replay("spotClearinghouseState").fetch_spot_usdc(ADDRESS) == Decimal("19.9969993")


def test_resting_entry_with_attached_triggers(replay):
    take_profit, stop, entry = replay("frontendOpenOrders").fetch_open_orders(ADDRESS)

    assert (take_profit.trigger_kind, stop.trigger_kind, entry.trigger_kind) == ("tp", "sl", None)
    assert stop.trigger_price == Decimal("9.995")
    assert entry.child_order_ids == (stop.exchange_order_id, take_profit.exchange_order_id)


def test_filled_order_status(replay):
    status = replay("orderStatus_filled").fetch_order_status(ADDRESS, 1)

    assert (status.state, status.order.original_size) == ("filled", Decimal("0.0025"))


def test_unknown_order_status(replay):
    assert replay("orderStatus_unknown").fetch_order_status(ADDRESS, 1) is None


def test_historical_order_statuses(load_recording):
    rows = load_recording("responses/historicalOrders.json")

    states = [parsing.parse_order_status({"status": "order", "order": row}).state for row in rows]

    assert states == ["rejected"] * 3 + ["canceled"] * 2


def test_fills(replay):
    fills = replay("userFillsByTime").fetch_fills(ADDRESS, EPOCH)

    assert [(fill.is_buy, fill.closed_pnl_usd, fill.fee_usd) for fill in fills] == [
        (True, 0, Decimal("0.004845")),
        (False, Decimal("-0.00925"), Decimal("0.004841")),
    ]


def test_funding(replay):
    payments = replay("userFunding").fetch_funding(ADDRESS, EPOCH)

    assert (len(payments), payments[0].amount_usd) == (13, Decimal("0.145796"))


def test_transfers_omit_spot_rows(replay):
    transfers = replay("userNonFundingLedgerUpdates").fetch_transfers(ADDRESS, EPOCH)

    assert [round(t.amount_usd) for t in transfers] == [2_703_997, -12, -2_684_105, 1_099_995]


def test_api_wallets(replay):
    wallets = replay("extraAgents").fetch_api_wallets(ADDRESS)

    assert [(w.name, w.valid_until.month) for w in wallets] == [("ok", 1), ("new", 2)]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("userRole_agent", AddressRole("agent", "0x" + "c" * 40)),
        ("userRole_vault", AddressRole("vault", None)),
    ],
)
def test_address_role(replay, name, expected):
    assert replay(name).fetch_address_role(ADDRESS) == expected


def test_fee_rates(replay):
    assert replay("userFees").fetch_fee_rates(ADDRESS) == BASE_FEE_RATES


def test_action_allowance(replay):
    allowance = replay("userRateLimit").fetch_action_allowance(ADDRESS)

    assert allowance.remaining_count == 133_453_900_369


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("order_resting", OrderResult("resting", 41545810396)),
        ("order_resting_cloid", OrderResult("resting", 41569108691)),
        (
            "order_error_minimum_notional",
            OrderResult("rejected", error="Order must have minimum value of $10. asset=173"),
        ),
    ],
)
def test_order_result(replay, name, expected):
    assert replay(name).send_orders(ONE_ITEM_BODY) == [expected]


def test_unknown_signer(replay):
    with pytest.raises(SignerRejectedError):
        replay("order_error_unknown_signer").send_orders(ONE_ITEM_BODY)


def test_successful_cancel(replay):
    assert replay("cancelByCloid_success").send_cancels(ONE_ITEM_BODY) == [None]


def test_cancel_of_a_missing_order(replay):
    (error,) = replay("cancel_error_missing_order").send_cancels(ONE_ITEM_BODY)

    assert error.startswith("Order was never placed")
