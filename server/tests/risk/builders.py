"""A roomy bot and account, so that each test narrows only the limit that it is about."""

from dataclasses import replace
from datetime import UTC, datetime
from decimal import Decimal

from tickwell.exchange.types import Asset, Market
from tickwell.risk.decision_format import Action, ActionType
from tickwell.risk.state import AccountState, MarketState, OpenPosition, RiskLimits
from tickwell.risk.validation import validate_actions

NOW = datetime(2027, 1, 5, 12, tzinfo=UTC)
MARKETS = {
    "BTC": Market(Asset("BTC", 0, 5, 40), Decimal(100_000)),
    "ETH": Market(Asset("ETH", 1, 4, 25), Decimal(2_000)),
    "DOGE": Market(Asset("DOGE", 2, 1, 3), Decimal("0.082801")),
}
LIMITS = RiskLimits(
    symbols=tuple(MARKETS),
    sizing_mode="fixedUsd",
    sizing_value=Decimal(1_000),
    max_leverage=5,
    stop_loss_pct=Decimal(2),
    take_profit_pct=None,
    max_exposure_usd=Decimal(5_000),
    max_open_positions=3,
    allow_long=True,
    allow_short=True,
    allowed_order_types=("market", "limit"),
    max_slippage_pct=Decimal("0.5"),
    reentry_cooldown_min=15,
)
ACCOUNT = AccountState(equity_usd=Decimal(10_000), free_margin_usd=Decimal(10_000))
MARKET = MarketState(MARKETS, NOW)
ETH_LONG = OpenPosition(True, Decimal(1), Decimal(2_000), Decimal(1_960), Decimal(400))


def build_action(action, symbol="BTC", **fields):
    return Action(ActionType(action), symbol, **fields)


def validate_decision(*actions, limits=None, account=None, market=None):
    """Validates with the given fields of the default limits, account and market replaced."""
    return validate_actions(
        actions,
        replace(LIMITS, **limits or {}),
        replace(ACCOUNT, **account or {}),
        replace(MARKET, **market or {}),
    )


def get_rejection(result):
    """Returns the name of the check that rejected the last action."""
    last_action = result.actions[-1]
    assert last_action.plan is None
    return last_action.checks[-1].name
