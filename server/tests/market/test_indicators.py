import statistics

import numpy as np
import pytest

from tickwell.database import utc_now
from tickwell.market.candles import CandleSeries
from tickwell.market.indicator_catalog import INDICATORS, expand_indicators, validate_periods
from tickwell.market.indicators import get_indicator_lines

# On a steady rise of 1 a candle, every indicator has a closed form.
RISING_CLOSES = range(101, 401)


def build_series(closes, volume=10):
    rows = [
        (i * 60, close - 1, close + 1, close - 1, close, volume) for i, close in enumerate(closes)
    ]
    return CandleSeries("1m", np.array(rows, dtype=float), utc_now())


def get_latest_values(series, name, periods):
    return {key: values[-1] for key, values in get_indicator_lines(series, name, periods).items()}


@pytest.mark.parametrize(
    ("name", "periods", "expected"),
    [
        ("ema", (21,), {"value": 390}),
        ("sma", (5,), {"value": 398}),
        ("rsi", (14,), {"value": 100}),
        ("macd", (12, 26, 9), {"macd": 7, "signal": 7, "histogram": 0}),
        ("atr", (14,), {"value": 2}),
        ("vwap", (11,), {"value": 395}),
        ("adx", (14,), {"value": 100}),
        ("stochastic", (9, 3, 3), {"k": 90, "d": 90}),
        ("obv", (), {"value": 200}),
    ],
)
def test_indicator_matches_its_closed_form(name, periods, expected):
    values = get_latest_values(build_series(RISING_CLOSES), name, periods)

    assert values == pytest.approx(expected, abs=1e-9)


def test_bollinger_bands_are_two_deviations_from_the_average():
    width = 2 * statistics.pstdev(RISING_CLOSES[-20:])

    values = get_latest_values(build_series(RISING_CLOSES), "bollinger", (20,))

    expected = {"upper": 390.5 + width, "middle": 390.5, "lower": 390.5 - width}
    assert values == pytest.approx(expected, abs=0.01)


def test_vwap_weights_by_volume():
    series = build_series([100, 200])
    series.rows[-1, -1] = 30

    assert get_latest_values(series, "vwap", (2,)) == {"value": 175}


def test_vwap_without_volume_has_no_value():
    assert get_latest_values(build_series([100] * 5, volume=0), "vwap", (2,)) == {"value": None}


def test_value_is_none_until_the_history_is_long_enough():
    assert get_indicator_lines(build_series([1, 2, 3]), "sma", (3,)) == {"value": [None, None, 2]}


def test_indicator_is_computed_once_for_a_series():
    series = build_series(RISING_CLOSES)

    assert get_indicator_lines(series, "rsi", (14,)) is get_indicator_lines(series, "rsi", (14,))


@pytest.mark.parametrize("candle_count", [1, 600])
@pytest.mark.parametrize("bound_name", ["min_period", "max_period"])
@pytest.mark.parametrize("name", INDICATORS)
def test_periods_at_their_bounds_can_be_computed(name, bound_name, candle_count):
    indicator = INDICATORS[name]
    periods = (getattr(indicator, bound_name),) * indicator.min_period_count

    values = get_latest_values(build_series(range(101, 101 + candle_count)), name, periods)

    assert candle_count == 1 or None not in values.values()


def test_each_moving_average_period_is_its_own_item():
    assert expand_indicators(["ema", "rsi"], {"ema": [9, 21]}) == [
        ("ema", (9,)),
        ("ema", (21,)),
        ("rsi", (14,)),
    ]


@pytest.mark.parametrize("name", INDICATORS)
def test_default_periods_are_valid(name):
    assert validate_periods(name, INDICATORS[name].default_periods) is None


@pytest.mark.parametrize(
    ("name", "periods", "expected_message"),
    [
        ("ichimoku", [9], "no indicator named"),
        ("ema", [5, 10, 20, 50], "EMA takes 1 to 3 periods"),
        ("rsi", [], "RSI takes one period"),
        ("obv", [5], "OBV takes no periods"),
        ("sma", [201], "whole numbers from 2 to 200"),
        ("atr", [2.5], "whole numbers from 2 to 100"),
        ("ema", [9, 9], "must be different"),
        ("macd", [26, 12, 9], "shorter than the slow one"),
    ],
)
def test_invalid_periods_are_explained(name, periods, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        validate_periods(name, periods)
