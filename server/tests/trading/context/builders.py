from datetime import timedelta
from decimal import Decimal

from tests.support.market_source import BASE_PRICES, START_TIME
from tickwell.bots.settings import BotSettings
from tickwell.market.indicator_catalog import INDICATORS
from tickwell.trading.context.view import BotView, DecisionView, OrderView, PositionView

ALL_INPUT_SETTINGS = {
    "indicators": list(INDICATORS),
    "use_news": True,
    "use_calendar": True,
    "use_funding": True,
    "use_open_interest": True,
}
LONG_TEXT = "Price reclaimed the hourly average on rising volume; exit on a close below it. " * 20


def build_settings(**changes):
    defaults = {"prompt": "Follow the hourly trend.", "symbols": ["BTC"], "timeframes": ["5m"]}
    return BotSettings(**defaults | changes)


def build_view(**changes):
    return BotView(**{"equity_usd": Decimal(1000), "free_margin_usd": Decimal(900)} | changes)


def build_position(symbol="BTC", **changes):
    price = Decimal(str(BASE_PRICES[symbol]))
    defaults = {
        "is_long": True,
        "size": round(970 / price, 4),
        "entry_price": price * Decimal("0.99"),
        "leverage": 5,
        "opened_at": START_TIME - timedelta(hours=3),
        "entry_reason": "Breakout; exit below the EMA.",
        "stop_price": price * Decimal("0.97"),
    }
    return PositionView(symbol, **defaults | changes)


def build_busy_view(symbols):
    """A position with every optional field and an order in each market, and the longest texts."""
    prices = {symbol: Decimal(str(BASE_PRICES[symbol])) for symbol in symbols}
    actions = [f"move_stop {symbol}" for symbol in symbols]
    return build_view(
        positions=[
            build_position(
                symbol,
                entry_reason=LONG_TEXT,
                take_profit_price=price * Decimal("1.0437"),
                liquidation_price=price * Decimal("0.8123"),
            )
            for symbol, price in prices.items()
        ],
        open_orders=[
            OrderView(symbol, "entry", True, round(970 / price, 4), price)
            for symbol, price in prices.items()
        ],
        recent_decisions=[
            DecisionView(START_TIME - timedelta(minutes=5 * index), LONG_TEXT, actions, LONG_TEXT)
            for index in range(1, 9)
        ],
    )
