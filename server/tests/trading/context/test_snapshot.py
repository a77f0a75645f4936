import json
from datetime import timedelta

import pytest

from tests.support.market_source import DELISTED_SYMBOL
from tests.trading.context.builders import (
    ALL_INPUT_SETTINGS,
    build_busy_view,
    build_position,
    build_settings,
    build_view,
)
from tickwell.exchange.errors import OutcomeUnknownError, RateLimitedError
from tickwell.market.context_schema import ContextSnapshotSchema
from tickwell.trading.context.snapshot import build_snapshot, list_stale_symbols

pytestmark = pytest.mark.usefixtures("set_feeds")


@pytest.fixture
def full_snapshot():
    settings = build_settings(symbols=["BTC", DELISTED_SYMBOL, "UNLISTED"], **ALL_INPUT_SETTINGS)
    return build_snapshot(settings, build_busy_view(["BTC"]))


def test_snapshot_is_plain_json(full_snapshot):
    assert json.loads(json.dumps(full_snapshot, allow_nan=False)) == full_snapshot


def test_schema_describes_every_field(full_snapshot):
    assert ContextSnapshotSchema().validate(full_snapshot) == {}
    assert ContextSnapshotSchema().dump(full_snapshot) == full_snapshot


def test_snapshot_holds_only_what_the_owner_selected():
    snapshot = build_snapshot(build_settings(), build_view())

    (market,) = snapshot["markets"]
    assert [(s["timeframe"], s["indicators"]) for s in market["series"]] == [("5m", [])]
    assert (market["hourlyFundingPct"], market["openInterestUsd"]) == (None, None)
    assert (snapshot["news"], snapshot["calendar"]) == (None, None)


def test_second_bot_causes_no_exchange_request(market_source):
    build_snapshot(build_settings(indicators=["ema"]), build_view())
    market_source.requests.clear()

    build_snapshot(build_settings(indicators=["rsi"]), build_view())

    assert market_source.requests == []


@pytest.mark.parametrize(("is_long", "expected_usd"), [(True, 9.7), (False, -9.7)])
def test_position_pnl_follows_the_mark_price(is_long, expected_usd):
    view = build_view(positions=[build_position(is_long=is_long)])

    (position,) = build_snapshot(build_settings(), view)["positions"]

    assert position["unrealizedPnlUsd"] == expected_usd


def test_five_newest_decisions_are_kept_oldest_first(full_snapshot):
    times = [decision["at"][11:16] for decision in full_snapshot["recentDecisions"]]

    assert times == ["14:07", "14:12", "14:17", "14:22", "14:27"]


def test_fresh_data_has_no_stale_symbol():
    assert list_stale_symbols(build_snapshot(build_settings(), build_view())) == set()


@pytest.mark.parametrize("info_type", ["candleSnapshot", "metaAndAssetCtxs"])
def test_symbol_is_stale_when_its_prices_or_candles_stall(market_source, info_type):
    build_snapshot(build_settings(), build_view())
    market_source.errors_by_type[info_type] = OutcomeUnknownError()
    market_source.clock.shift(timedelta(minutes=10))

    assert list_stale_symbols(build_snapshot(build_settings(), build_view())) == {"BTC"}


def test_no_budget_for_any_candles_skips_the_tick(market_source):
    market_source.errors_by_type["candleSnapshot"] = RateLimitedError(5)

    with pytest.raises(RateLimitedError):
        build_snapshot(build_settings(), build_view())


def test_no_budget_for_one_market_marks_only_that_market(market_source):
    build_snapshot(build_settings(), build_view())
    market_source.errors_by_type["candleSnapshot"] = RateLimitedError(5)

    snapshot = build_snapshot(build_settings(symbols=["BTC", "ETH"]), build_view())

    assert list_stale_symbols(snapshot) == {"ETH"}
