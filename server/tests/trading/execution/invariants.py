"""Assertions that compare the ledger with the exchange stand-in's own records."""

from collections import Counter, defaultdict
from decimal import Decimal

from sqlalchemy import select

from tickwell.extensions import db
from tickwell.ledger.models import Order

CENT = Decimal("0.01")


def get_bot_ids_by_client_order_id(account_driver):
    client_order_ids = [order["cloid"] for order in account_driver.list_orders() if order["cloid"]]
    statement = select(Order.client_order_id, Order.bot_id)
    rows = db.session.execute(statement.where(Order.client_order_id.in_(client_order_ids)))
    return {row.client_order_id: row.bot_id for row in rows}


def assert_one_exchange_order_per_stored_order(account_driver):
    actions = account_driver.exchange.list_actions(account_driver.address, "order")
    counts = Counter(order["c"] for entry in actions for order in entry["action"]["orders"])
    stored_ids = db.session.scalars(select(Order.client_order_id)).all()
    assert set(counts) <= set(stored_ids)
    assert set(counts.values()) <= {1}


def assert_owners_orders_are_untouched(account_driver):
    owner_orders = [order for order in account_driver.list_orders() if order["cloid"] is None]
    assert all(order["status"] != "canceled" for order in owner_orders)


class ReferenceBook:
    """Replays the exchange's fills and funding, independently of the ledger's code.

    It tracks cash: a bot's PnL is its cash plus the value of what it holds.
    """

    def __init__(self, account_driver):
        self.cash_by_bot = defaultdict(Decimal)
        self.holders = {}
        self.sizes = defaultdict(Decimal)
        self.overtrading_fills = []
        self._exchange = account_driver.exchange
        self._bot_ids = get_bot_ids_by_client_order_id(account_driver)
        self._kinds = {order["oid"]: order["kind"] for order in account_driver.list_orders()}
        account = self._exchange.get_account(account_driver.address)
        for row in sorted(account["funding"] + account["fills"], key=lambda row: row["time"]):
            if "delta" in row:
                self._apply_funding(row["delta"])
            else:
                self._apply_fill(row)

    def get_size(self, bot_id, symbol):
        return self.sizes[symbol] if self.holders.get(symbol) == bot_id else 0

    def get_pnl(self, bot_id):
        values = (self.get_size(bot_id, s) * self._exchange.get_price(s) for s in self.holders)
        return self.cash_by_bot[bot_id] + sum(values)

    def _apply_funding(self, delta):
        if size := self.sizes[delta["coin"]]:
            share = size / Decimal(delta["szi"])
            self.cash_by_bot[self.holders[delta["coin"]]] += Decimal(delta["usdc"]) * share

    def _apply_fill(self, fill):
        symbol, bot_id = fill["coin"], self._bot_ids.get(fill.get("cloid"))
        change = Decimal(fill["sz"]) * (1 if fill["side"] == "B" else -1)
        held_size, kind = self.sizes[symbol], self._kinds[fill["oid"]]
        if bot_id and kind == "entry":
            assert not held_size or self.holders[symbol] == bot_id
            self.holders[symbol], fee_share = bot_id, 1
            position = Decimal(fill["startPosition"]) + change
            new_size = min(held_size + change, position, key=abs) if position * change > 0 else 0
        else:
            reduction = min(abs(held_size), abs(change)) if held_size * change < 0 else 0
            new_size = held_size + Decimal(reduction).copy_sign(change)
            fee_share = reduction / abs(change)
            if bot_id and kind == "exit" and fee_share < 1:
                self.overtrading_fills.append(fill)
        if fee_share:
            cost = (new_size - held_size) * Decimal(fill["px"]) + Decimal(fill["fee"]) * fee_share
            self.cash_by_bot[self.holders[symbol]] -= cost
            self.sizes[symbol] = Decimal(new_size)
