import json

import pytest
import zstandard

from tests.support.market_source import BASE_PRICES
from tests.trading.context.builders import (
    ALL_INPUT_SETTINGS,
    build_busy_view,
    build_position,
    build_settings,
    build_view,
)
from tickwell.market.timeframes import TIMEFRAMES
from tickwell.trading.context.detail import MAX_CHARACTER_BUDGET
from tickwell.trading.context.rendering import render_model_input
from tickwell.trading.context.snapshot import build_snapshot

pytestmark = pytest.mark.usefixtures("set_feeds")

THREE_MARKETS = ["BTC", "ETH", "SOL"]
MOST_PERIODS = {"ema": [9, 50, 200], "sma": [20, 100, 200]}


def count_characters(model_input, settings):
    return len(model_input.system) + len(model_input.user) - len(settings.prompt)


def test_usual_input_fits_8800_characters_in_full_detail():
    settings = build_settings(
        symbols=THREE_MARKETS, timeframes=["5m", "1h"], indicators=["ema", "rsi", "macd", "atr"]
    )
    snapshot = build_snapshot(settings, build_view(positions=[build_position()]))

    model_input = render_model_input(snapshot, settings)

    assert count_characters(model_input, settings) <= 8_800
    assert model_input.user.count("\nopen ") == 6


@pytest.mark.parametrize(
    ("symbols", "expected_candle_count"), [(THREE_MARKETS, 20), (["XRP", "DOGE", "kPEPE"], 12)]
)
def test_input_with_every_option_fits_8800_characters(symbols, expected_candle_count):
    settings = build_settings(
        symbols=symbols,
        timeframes=["5m", "1h"],
        indicator_periods=MOST_PERIODS,
        **ALL_INPUT_SETTINGS,
    )

    model_input = render_model_input(build_snapshot(settings, build_busy_view(symbols)), settings)

    assert count_characters(model_input, settings) <= 8_800
    assert model_input.user.count(f": {expected_candle_count} candles") == 6


def test_largest_input_is_bounded():
    symbols = list(BASE_PRICES)[:10]
    settings = build_settings(
        symbols=symbols,
        timeframes=list(TIMEFRAMES),
        indicator_periods=MOST_PERIODS,
        **ALL_INPUT_SETTINGS,
    )

    model_input = render_model_input(build_snapshot(settings, build_busy_view(symbols)), settings)

    assert count_characters(model_input, settings) <= MAX_CHARACTER_BUDGET


def test_snapshot_and_input_compress_to_about_4_kb():
    settings = build_settings(
        symbols=THREE_MARKETS, timeframes=["5m", "1h"], indicators=["ema", "rsi", "macd", "atr"]
    )
    snapshot = build_snapshot(settings, build_view(positions=[build_position()]))
    record = [snapshot, vars(render_model_input(snapshot, settings))]

    compressed = zstandard.compress(json.dumps(record, separators=(",", ":")).encode())

    assert len(compressed) <= 4_500
