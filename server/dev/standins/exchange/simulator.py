"""The simulated exchange as tests and control routes see it."""

import pickle
import threading
from collections.abc import Mapping, Sequence
from dataclasses import replace
from decimal import Decimal
from pathlib import Path
from typing import Any

from .account_controls import AccountControls
from .faults import Fault, FaultType
from .gateway import Gateway
from .markets import MARKETS
from .matching import cancel_coin_orders, trade_at_price
from .models import Json
from .options import Options
from .replay import CandleRow, Replay
from .settlement import settle_account
from .state import State
from .units import Number, parse_decimal


class Exchange(AccountControls):
    def __init__(self) -> None:
        self.lock = threading.RLock()
        self.default_options = Options()
        self.reset()

    def reset(self) -> None:
        with self.lock:
            self.state = State(options=self.default_options)
            self.gateway = Gateway(self.state)

    def set_options(self, **changes: Any) -> Options:
        """Change the named fields of `Options`."""
        with self.lock:
            self.state.options = replace(self.state.options, **changes)
            return self.state.options

    def add_fault(self, type: FaultType, **fields: Any) -> Fault:
        """Queue a `Fault`; the returned object's `count` decreases as it is applied."""
        fault = Fault(type, **fields)
        with self.lock:
            self.state.faults.pending.append(fault)
        return fault

    def clear_faults(self) -> None:
        with self.lock:
            self.state.faults.pending.clear()

    def get_price(self, coin: str) -> Decimal:
        return self.state.prices.get_mark_price(coin)

    def set_prices(self, prices: Mapping[str, Number | None]) -> None:
        """Fix mark prices (None releases one), then fill, liquidate and trigger at them."""
        with self.lock:
            for coin, price in prices.items():
                if price is None:
                    self.state.prices.release_price(coin)
                else:
                    self.state.prices.fix_price(coin, parse_decimal(price))
            self.settle_accounts()

    def load_replay(
        self, candles: Mapping[str, Sequence[CandleRow]], interval: str, history_count: int = 1
    ) -> None:
        """Replay rows with keys o, h, l, c and v; the first `history_count` are already closed."""
        with self.lock:
            for coin, rows in candles.items():
                replay = Replay.parse_rows(rows, interval, history_count)
                self.set_prices({coin: MARKETS[coin].round_price(replay.last_close)})
                self.state.prices.replays[coin] = replay

    def step_replay(self, count: int = 1) -> int:
        """Move prices through the next `count` candles and return how many remain."""
        with self.lock:
            replays = self.state.prices.replays
            remaining_count = min((item.remaining_count for item in replays.values()), default=0)
            if count > remaining_count:
                raise ValueError(f"count {count} exceeds the {remaining_count} remaining candles")
            for _ in range(count):
                for coin, replay in replays.items():
                    for price in replay.play_candle():
                        self.set_prices({coin: MARKETS[coin].round_price(price)})
            return remaining_count - count

    def delist_market(self, coin: str) -> None:
        with self.lock:
            price = self.get_price(coin)
            self.state.delisted_coins.add(coin)
            for account in self.state.records.accounts.values():
                cancel_coin_orders(self.state, account, coin, "delistedCanceled")
                if size := account.get_position_size(coin):
                    trade_at_price(self.state, account, coin, -size, price)["dir"] = "Settlement"

    def settle_accounts(self) -> None:
        # Locking per account keeps requests responsive when there are many accounts.
        state = self.state
        for account in list(state.records.accounts.values()):
            with self.lock:
                settle_account(state, account)

    def list_actions(self, address: str | None = None, type: str | None = None) -> list[Json]:
        """Return authorized actions, oldest first, with their `status` and `response`."""
        with self.lock:
            return [
                entry
                for entry in self.gateway.action_log
                if (address is None or entry["account"] == address.lower())
                and type in (None, entry["action"]["type"])
            ]

    def get_usage(self) -> Json:
        with self.lock:
            meter = self.gateway.meter
            return {
                "exchangeWeight": meter.weight_by_type.total(),
                "exchangeRequestCount": meter.request_count_by_type.total(),
                "rateLimitedCount": meter.rate_limited_count,
                "weightByType": dict(meter.weight_by_type),
                "requestCountByType": dict(meter.request_count_by_type),
            }

    def load_records(self, state_file: Path) -> None:
        if state_file.exists():
            self.state.records = pickle.loads(state_file.read_bytes())

    def save_records(self, state_file: Path) -> None:
        with self.lock:
            data = pickle.dumps(self.state.records)
        if state_file.exists() and state_file.read_bytes() == data:
            return
        state_file.parent.mkdir(parents=True, exist_ok=True)
        temporary_file = state_file.with_suffix(".tmp")
        temporary_file.write_bytes(data)
        temporary_file.replace(state_file)
