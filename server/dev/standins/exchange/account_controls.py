"""What an account's owner, or the exchange itself, does outside the trading client."""

import threading
from dataclasses import dataclass

from . import clearing, matching, settlement
from .account_views import serialize_clearinghouse_state, serialize_open_orders, serialize_order
from .actions import update_leverage
from .margin import compute_free_margin, compute_liquidation_price
from .markets import MARKETS
from .models import Account, Agent, Json, Leverage, Order
from .placement import place_orders
from .signatures import generate_wallet
from .state import State
from .units import DAY_MS, Number, get_time_ms, parse_decimal

ACCOUNT_MODES = ("disabled", "default", "unifiedAccount", "portfolioMargin", "dexAbstraction")


@dataclass(frozen=True)
class Credentials:
    account_address: str
    api_wallet_private_key: str
    api_wallet_address: str
    main_wallet_private_key: str


class AccountControls:
    lock: threading.RLock
    state: State

    def create_account(
        self,
        equity_usd: Number = 10_000,
        *,
        mode: str = "disabled",
        spot_usd: Number = 0,
        is_approved: bool = True,
        api_wallet_name: str | None = "tickwell",
        valid_for_days: float | None = 180,
    ) -> Credentials:
        """Create an account; a negative `valid_for_days` gives an expired API wallet."""
        address, main_key = generate_wallet()
        agent_address, agent_key = generate_wallet()
        account = Account(address, _validate_mode(mode), spot_usd=parse_decimal(spot_usd))
        with self.lock:
            if equity := parse_decimal(equity_usd):
                clearing.apply_transfer(self.state, account, equity, "external")
                # The initial deposit precedes anything that a test does, even on a frozen clock.
                account.ledger[0]["time"] -= DAY_MS
            if is_approved:
                account.agents[agent_address] = Agent(api_wallet_name, _add_days(valid_for_days))
                self.state.records.account_address_by_agent[agent_address] = address
            self.state.records.accounts[address] = account
        return Credentials(address, agent_key, agent_address, main_key)

    def update_account(
        self,
        address: str,
        *,
        mode: str | None = None,
        valid_for_days: float | None = None,
        remaining_action_count: int | None = None,
    ) -> None:
        with self.lock:
            account = self._load_account(address)
            if mode is not None:
                account.mode = _validate_mode(mode)
            if valid_for_days is not None:
                for agent in account.agents.values():
                    agent.valid_until_ms = _add_days(valid_for_days)
            if remaining_action_count is not None:
                account.action_count = account.action_allowance - remaining_action_count
                account.last_action_ms = get_time_ms()

    def revoke_api_wallet(self, address: str) -> None:
        with self.lock:
            agents = self._load_account(address).agents
            while agents:
                del self.state.records.account_address_by_agent[agents.popitem()[0]]

    def get_account(self, address: str) -> Json:
        """Return the account in the exchange's shapes, plus `orders` with statuses and equity."""
        with self.lock:
            account = self._load_account(address)
            summary = serialize_clearinghouse_state(self.state, account)
            return {
                "equityUsd": summary["marginSummary"]["accountValue"],
                "positions": summary["assetPositions"],
                "openOrders": serialize_open_orders(account),
                "fills": list(account.fills),
                "funding": list(account.funding),
                "ledger": list(account.ledger),
                "orders": self.list_orders(address),
            }

    def list_orders(self, address: str) -> list[Json]:
        """Return every order, oldest first, with `status`, `kind`, `isActive` and `filledSz`."""
        with self.lock:
            account = self._load_account(address)
            return [
                {
                    **serialize_order(account, order),
                    "status": order.status,
                    "kind": order.kind,
                    "isActive": order.is_active and order.status == "open",
                    "filledSz": f"{order.filled_size:f}",
                }
                for order in account.orders.values()
            ]

    def transfer_funds(self, address: str, amount_usd: Number, kind: str = "external") -> None:
        """Deposit, or withdraw if negative; `kind="spot"` moves funds from or to spot."""
        amount = parse_decimal(amount_usd)
        with self.lock:
            account = self._load_account(address)
            if -amount > (free_margin := compute_free_margin(self.state, account)):
                raise ValueError(f"amount_usd {amount} exceeds the withdrawable {free_margin}")
            clearing.apply_transfer(self.state, account, amount, kind)

    def trade_manually(
        self,
        address: str,
        coin: str,
        size: Number,
        *,
        limit_price: Number | None = None,
        isolated_leverage: int | None = None,
    ) -> int:
        """Buy `size`, or sell if negative, at the mark or with a Gtc order; return the oid."""
        signed_size = parse_decimal(size)
        with self.lock:
            account = self._load_account(address)
            if isolated_leverage:
                update_leverage(account, MARKETS[coin], Leverage(isolated_leverage, False))
            if limit_price is None:
                price = self.state.prices.get_mark_price(coin)
                return matching.trade_at_price(self.state, account, coin, signed_size, price)["oid"]
            price = parse_decimal(limit_price)
            order = Order(coin, signed_size > 0, price, abs(signed_size), tif="Gtc")
            [status] = place_orders(self.state, account, [order], "na")
            if isinstance(status, dict) and "error" in status:
                raise ValueError(status["error"])
            return order.oid

    def fill_order(self, address: str, order_id: int | str, fraction: Number = 1) -> None:
        """Fill `fraction` of a resting limit order's remaining size at its limit price."""
        with self.lock:
            account = self._load_account(address)
            order = _get_open_order(account, order_id)
            size = MARKETS[order.coin].round_size(order.remaining_size * parse_decimal(fraction))
            if order.awaits_trigger or not 0 < size <= order.remaining_size:
                raise ValueError(f"cannot fill fraction {fraction} of order {order_id}")
            matching.fill_order(self.state, account, order, size, order.limit_price, is_taker=False)

    def cancel_order(self, address: str, order_id: int | str, status: str = "canceled") -> None:
        with self.lock:
            account = self._load_account(address)
            matching.finish_order(self.state, account, _get_open_order(account, order_id), status)

    def charge_funding(self, address: str, rate: Number = "0.0001") -> None:
        """Charge one funding payment on every position now; longs pay a positive `rate`."""
        with self.lock:
            account = self._load_account(address)
            # Clients identify a payment by coin and time, so no two payments share a time.
            previous_ms = account.funding[-1]["time"] if account.funding else 0
            time_ms = max(get_time_ms(), previous_ms + 1)
            for position in account.positions.values():
                clearing.apply_funding(self.state, account, position, parse_decimal(rate), time_ms)

    def liquidate_position(self, address: str, coin: str) -> None:
        """Liquidate at the position's liquidation price without moving the market."""
        with self.lock:
            account = self._load_account(address)
            position = account.positions[coin]
            price = compute_liquidation_price(self.state, account, position)
            price = MARKETS[coin].round_price(price or self.state.prices.get_mark_price(coin))
            settlement.liquidate_position(self.state, account, position, price)

    def _load_account(self, address: str) -> Account:
        account = self.state.records.accounts[address.lower()]
        settlement.settle_account(self.state, account)
        return account


def _validate_mode(mode: str) -> str:
    if mode not in ACCOUNT_MODES:
        raise ValueError(f"mode must be one of {ACCOUNT_MODES}, got {mode!r}")
    return mode


def _add_days(day_count: float | None) -> int | None:
    return None if day_count is None else get_time_ms() + int(day_count * DAY_MS)


def _get_open_order(account: Account, order_id: int | str) -> Order:
    order = account.find_order(order_id)
    if not order or order.status != "open":
        raise ValueError(f"order {order_id} is not open")
    return order
