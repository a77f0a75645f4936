from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.rounding import is_valid_price, is_valid_size
from tickwell.exchange import rounding
from tickwell.exchange.liquidation import compute_liquidation_price
from tickwell.exchange.types import Asset, MarginTier

PRICES = st.decimals("0.000001", "2000000", places=9)
SIZE_DECIMALS = st.integers(0, 5)


@pytest.mark.parametrize(
    ("price", "size_decimals", "expected_down", "expected_up"),
    [
        ("2345.678", 4, "2345.6", "2345.7"),
        ("0.083215", 1, "0.08321", "0.08322"),
        ("104321.7", 5, "104321", "104322"),
        ("999.999", 2, "999.99", "1000"),
    ],
)
def test_price_rounds_to_both_digit_limits(price, size_decimals, expected_down, expected_up):
    assert rounding.round_price_down(Decimal(price), size_decimals) == Decimal(expected_down)
    assert rounding.round_price_up(Decimal(price), size_decimals) == Decimal(expected_up)


@given(PRICES, SIZE_DECIMALS)
def test_rounded_prices_are_valid_and_enclose_the_price(price, size_decimals):
    lower = rounding.round_price_down(price, size_decimals)
    upper = rounding.round_price_up(price, size_decimals)

    assert lower <= price <= upper
    assert lower == 0 or is_valid_price(lower, size_decimals)
    assert is_valid_price(upper, size_decimals)


def test_size_never_rounds_up():
    assert rounding.round_size_down(Decimal("0.01999"), 2) == Decimal("0.01")


@pytest.mark.parametrize(
    ("value", "expected"), [("120000.0", "120000"), ("5E-7", "0.0000005"), ("-0.00", "0")]
)
def test_wire_decimal_has_no_exponent_or_trailing_zero(value, expected):
    assert rounding.format_wire_decimal(Decimal(value)) == expected


@pytest.mark.parametrize("value", ["0.000000001", "-1", "NaN", "Infinity"])
def test_wire_decimal_refuses_a_value_that_it_cannot_represent(value):
    with pytest.raises(ValueError, match="value must be"):
        rounding.format_wire_decimal(Decimal(value))


@pytest.mark.parametrize("size", [Decimal(2), Decimal(-2)])
def test_margin_equals_maintenance_at_the_liquidation_price(size):
    price = compute_liquidation_price(
        size=size, entry_price=Decimal(100), margin_usd=Decimal(40), max_leverage=10
    )

    assert 40 + size * (price - 100) == pytest.approx(abs(size) * price / 20)


def test_unleveraged_long_has_no_liquidation_price():
    price = compute_liquidation_price(
        size=Decimal(1), entry_price=Decimal(100), margin_usd=Decimal(100), max_leverage=10
    )

    assert price is None


def test_margin_tier_lowers_the_leverage_limit():
    tiers = (MarginTier(Decimal(0), 40), MarginTier(Decimal(10_000), 25))
    asset = Asset("BTC", 0, 5, 40, margin_tiers=tiers)

    assert [asset.get_max_leverage(Decimal(usd)) for usd in (9_999, 10_000)] == [40, 25]


def test_recorded_price_cases(load_recording):
    for case in load_recording("rounding_cases.json")["prices"]:
        arguments = Decimal(case["price"]), case["sz_decimals"]
        assert is_valid_price(*arguments) == case["expected_valid"], case
        assert rounding.round_price_down(*arguments) == Decimal(case["expected_round_down"] or 0)
        assert rounding.round_price_up(*arguments) == Decimal(case["expected_round_up"]), case


def test_recorded_size_cases(load_recording):
    for case in load_recording("rounding_cases.json")["sizes"]:
        arguments = Decimal(case["size"]), case["sz_decimals"]
        assert is_valid_size(*arguments) == case["expected_valid"], case
        assert rounding.round_size_down(*arguments) == Decimal(case["expected_round_down"] or 0)


def test_recorded_wire_strings(load_recording):
    for case in load_recording("rounding_cases.json")["wire_strings"]:
        assert rounding.format_wire_decimal(Decimal(case["decimal"])) == case["expected_wire"]


def test_recorded_liquidation_cases(load_recording):
    for case in load_recording("liquidation_cases.json")["cases"]:
        size, entry_price = Decimal(case["szi"]), Decimal(case["entry_price"])
        expected = case["expected_liquidation_price"]

        price = compute_liquidation_price(
            size=size,
            entry_price=entry_price,
            margin_usd=Decimal(case["raw_usd"]) + size * entry_price,
            max_leverage=case["max_leverage"],
        )

        assert price == (expected and pytest.approx(Decimal(expected), rel=Decimal("1e-8"))), case
