"""No plan exceeds the owner's limits, whatever the settings, the account and the reply."""

from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.risk.builders import MARKET, MARKETS
from tests.support.rounding import is_valid_price, is_valid_size
from tickwell.risk.decision_format import Action, ActionType
from tickwell.risk.plans import CancelEntryPlan, ClosePlan, EntryPlan
from tickwell.risk.state import AccountState, OpenPosition, RestingEntry, RiskLimits
from tickwell.risk.validation import validate_actions

SEEDED = settings(derandomize=True, deadline=None, max_examples=250)


def generate_decimals(minimum, maximum):
    return st.integers(int(minimum * 100), int(maximum * 100)).map(
        lambda cents: Decimal(cents) / 100
    )


@st.composite
def generate_limits(draw):
    sizing_mode = draw(st.sampled_from(["fixedUsd", "pctEquity"]))
    return RiskLimits(
        symbols=draw(st.sampled_from([tuple(MARKETS), ("BTC", "DOGE")])),
        sizing_mode=sizing_mode,
        sizing_value=draw(generate_decimals(20, 50_000 if sizing_mode == "fixedUsd" else 100)),
        max_leverage=draw(st.integers(1, 50)),
        stop_loss_pct=draw(generate_decimals(0.1, 50)),
        take_profit_pct=draw(st.none() | generate_decimals(0.1, 200)),
        max_exposure_usd=draw(generate_decimals(500, 50_000)),
        max_open_positions=draw(st.integers(1, 3)),
        allow_long=True,
        allow_short=draw(st.booleans()),
        allowed_order_types=draw(st.sampled_from([("market", "limit"), ("market",)])),
        max_slippage_pct=draw(generate_decimals(0.01, 5)),
        reentry_cooldown_min=draw(st.sampled_from([0, 15])),
    )


@st.composite
def generate_account(draw):
    holdings = {"position": {}, "resting": {}, "foreign": {}, "none": {}}
    for symbol, market in MARKETS.items():
        kind = draw(st.sampled_from(["none", "none", "position", "resting", "foreign"]))
        size = round(
            draw(generate_decimals(20, 3_000)) / market.mark_price, market.asset.size_decimals
        )
        holdings[kind][symbol] = (draw(st.booleans()), size, market.mark_price)
    equity_usd = draw(generate_decimals(50, 100_000))
    return AccountState(
        equity_usd=equity_usd,
        free_margin_usd=equity_usd * draw(generate_decimals(0.05, 1)),
        positions={key: OpenPosition(*row, None) for key, row in holdings["position"].items()},
        resting_entries={key: RestingEntry(*row) for key, row in holdings["resting"].items()},
        unavailable_symbols=frozenset(holdings["foreign"]),
    )


@st.composite
def generate_action(draw):
    symbol = draw(st.sampled_from(list(MARKETS)))
    extreme = st.sampled_from([Decimal(0), Decimal("1e-900"), Decimal("9e14")])
    near_mark = generate_decimals(0.5, 1.5).map(lambda ratio: ratio * MARKETS[symbol].mark_price)
    return Action(
        action=draw(st.sampled_from([ActionType.OPEN_LONG, *ActionType])),
        symbol=symbol,
        order_type=draw(st.sampled_from(["market", "limit"])),
        notional_usd=draw(st.none() | generate_decimals(5, 100_000) | extreme),
        leverage=draw(st.none() | st.integers(0, 200)),
        price=draw(near_mark | extreme),
        close_pct=draw(st.none() | generate_decimals(0, 150) | extreme),
    )


SCENARIO = (
    generate_limits(),
    generate_account(),
    st.lists(generate_action(), min_size=2, max_size=6),
)


def get_highest_notional(plan, limits):
    mark_price = MARKETS[plan.symbol].mark_price
    return plan.size * max(plan.limit_price, mark_price * (1 + limits.max_slippage_pct / 100))


@SEEDED
@given(*SCENARIO)
def test_every_entry_is_within_the_per_order_limits(limits, account, actions):
    plans = validate_actions(actions, limits, account, MARKET).plans

    for plan in (plan for plan in plans if isinstance(plan, EntryPlan)):
        asset, mark_price = MARKETS[plan.symbol].asset, MARKETS[plan.symbol].mark_price
        side = 1 if plan.is_long else -1
        sizing_limit = limits.sizing_value
        if limits.sizing_mode == "pctEquity":
            sizing_limit *= account.equity_usd / 100 * plan.leverage
        stop_distance = side * (1 - plan.stop_price / plan.expected_price)
        assert plan.symbol in set(limits.symbols) - account.unavailable_symbols
        assert plan.is_long or limits.allow_short
        assert plan.order_type in limits.allowed_order_types
        assert 1 <= plan.leverage <= min(limits.max_leverage, asset.max_leverage)
        assert 10 <= get_highest_notional(plan, limits) <= sizing_limit
        assert side * (plan.limit_price / mark_price - 1) <= limits.max_slippage_pct / 100
        assert 0 < stop_distance <= limits.stop_loss_pct / 100
        assert stop_distance < Decimal(1) / plan.leverage
        assert is_valid_size(plan.size, asset.size_decimals)
        assert is_valid_price(plan.limit_price, asset.size_decimals)
        assert is_valid_price(plan.stop_price, asset.size_decimals)


@SEEDED
@given(*SCENARIO)
def test_no_sequence_of_plans_exceeds_the_account_wide_limits(limits, account, actions):
    holdings = {**account.positions, **account.resting_entries}
    notionals = {
        symbol: held.size * MARKETS[symbol].mark_price for symbol, held in holdings.items()
    }
    free_margin_usd = account.free_margin_usd

    for plan in validate_actions(actions, limits, account, MARKET).plans:
        if isinstance(plan, EntryPlan):
            assert plan.symbol not in notionals
            notionals[plan.symbol] = get_highest_notional(plan, limits)
            free_margin_usd -= notionals[plan.symbol] / plan.leverage
            assert sum(notionals.values()) <= limits.max_exposure_usd
            assert len(notionals) <= limits.max_open_positions
            assert free_margin_usd >= 0
        elif isinstance(plan, ClosePlan):
            assert plan.symbol in account.positions
            notionals[plan.symbol] -= plan.size * MARKETS[plan.symbol].mark_price
            assert notionals[plan.symbol] >= 0
            if notionals[plan.symbol] == 0:
                del notionals[plan.symbol]
        elif isinstance(plan, CancelEntryPlan):
            assert plan.symbol in account.resting_entries
            del notionals[plan.symbol]
