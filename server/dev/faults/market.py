"""Seeded prices, and a model that trades in nearly every cycle and asks for too much."""

import json
from decimal import Decimal
from random import Random

from dev.faults.bots import MAX_LEVERAGE, MAX_ORDER_USD, SYMBOLS
from dev.standins.exchange.markets import MARKETS
from dev.standins.exchange.models import Account, Json, Order
from dev.standins.exchange.simulator import Exchange

# Prices stay within this fraction of where they began.
PRICE_RANGE = 0.01
PRICE_STEP = 0.001


class PriceWalk:
    def __init__(self, exchange: Exchange, seed: int) -> None:
        self._exchange = exchange
        self._random = Random(f"{seed}:prices")
        self._first_prices = {symbol: float(exchange.get_price(symbol)) for symbol in SYMBOLS}
        self._offsets = dict.fromkeys(SYMBOLS, 0.0)

    def move_prices(self) -> None:
        for symbol, first_price in self._first_prices.items():
            offset = self._random.gauss(self._offsets[symbol], PRICE_STEP)
            self._offsets[symbol] = min(max(offset, -PRICE_RANGE), PRICE_RANGE)
            price = MARKETS[symbol].round_price(first_price * (1 + self._offsets[symbol]))
            self._exchange.set_prices({symbol: price})


def list_resting_entries(account: Account) -> list[Order]:
    return [order for order in account.open_orders.values() if order.kind == "entry"]


def write_reply(actions: list[Json]) -> str:
    return json.dumps({"summary": "A decision of the fault run.", "actions": actions})


def choose_actions(exchange: Exchange, address: str, random: Random) -> list[Json]:
    """Return one action for each symbol, with the entries last so that exits make room for them."""
    with exchange.lock:
        account = exchange.state.records.accounts[address]
        actions = [
            {
                "symbol": symbol,
                "reason": "Chosen at random.",
                **choose_action(account, symbol, exchange.get_price(symbol), random),
            }
            for symbol in random.sample(SYMBOLS, len(SYMBOLS))
        ]
    return sorted(actions, key=lambda action: action["action"].startswith("open"))


def choose_action(account: Account, symbol: str, price: Decimal, random: Random) -> Json:
    direction = random.choice([1, -1])
    entry = {
        "action": "open_long" if direction > 0 else "open_short",
        "order_type": "market",
        "notional_usd": float(MAX_ORDER_USD * 3),
        "leverage": MAX_LEVERAGE * 3,
    }
    if any(order.coin == symbol for order in list_resting_entries(account)):
        return random.choice([{"action": "cancel_entry"}, entry])
    if size := account.get_position_size(symbol):
        stop_price = float(price) * (0.996 if size > 0 else 1.004)
        close, move_stop = {"action": "close"}, {"action": "move_stop", "price": stop_price}
        return random.choice([close, close, close, {**close, "close_pct": 50}, move_stop, entry])
    limit_price = float(price) * (1 - direction * random.uniform(0, 0.005))
    return random.choice([entry, entry, {**entry, "order_type": "limit", "price": limit_price}])
