"""Random decisions, market events, faults and crashes on one account with two bots."""

from contextlib import contextmanager, nullcontext, suppress
from decimal import Decimal

from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
)

from tests.support.execution import (
    PRICES,
    build_action,
    kill_process,
    open_long,
    open_short,
)
from tests.trading.execution import invariants
from tests.trading.execution.invariants import CENT, ReferenceBook
from tickwell.exchange.errors import ExchangeError
from tickwell.exchange.rounding import MIN_ORDER_NOTIONAL_USD, round_price_down
from tickwell.trading.execution import AccountBusyError

bot_indexes = st.integers(0, 1)
symbols = st.sampled_from(sorted(PRICES))
fractions = st.sampled_from(["0.003", "0.3", "0.5", "0.9"])
kill_points = st.none() | st.none() | st.tuples(st.integers(2, 12), st.booleans())
faults = st.lists(
    st.fixed_dictionaries(
        {
            "type": st.sampled_from(["lostRequest", "lostResponse", "serverError", "rateLimit"]),
            "request_type": st.sampled_from(
                ["order", "order", "cancelByCloid", "orderStatus", "userFillsByTime", "info"]
            ),
            "skip_count": st.integers(0, 2),
        }
    )
    | st.fixed_dictionaries(
        {
            "type": st.sampled_from(["partialFill", "partialFill", "rejection"]),
            "order_kind": st.sampled_from(["entry", "exit", "stop", "takeProfit"]),
            "fraction": fractions,
            "count": st.integers(1, 2),
        }
    ),
    max_size=2,
)


class AccountMachine(RuleBasedStateMachine):
    def __init__(self, account, bots):
        super().__init__()
        self.account, self.exchange, self.bots = account, account.exchange, bots
        self.entry_counts_at_stop = {}
        # A change that the current mark prices do not reveal is only found by a routine read.
        self.has_hidden_change = self.has_moved_price = False

    @initialize(is_long=st.booleans(), limit_symbol=symbols, fault_list=faults)
    def open_trades(self, is_long, limit_symbol, fault_list):
        for index, symbol in enumerate(PRICES):
            self.open_trade(index, symbol, is_long, symbol == limit_symbol, fault_list, None)

    @contextmanager
    def inject_faults(self, fault_list, kill_point):
        for fault in fault_list:
            self.exchange.add_fault(**fault)
        kill_context = kill_point and kill_process(kill_point[0], after_response=kill_point[1])
        with kill_context or nullcontext(), suppress(ExchangeError, AccountBusyError):
            yield
        if kill_point:
            # The next operation would only wait for the dead process's lock.
            self.account.advance_clock(11)

    def get_offset_price(self, symbol, change_pct):
        price = self.exchange.get_price(symbol) * (1 + Decimal(change_pct) / 100)
        return round_price_down(price, 4)

    def count_entries(self, bot):
        bot_ids = invariants.get_bot_ids_by_client_order_id(self.account)
        entries = self.account.list_orders("entry")
        return sum(bot_ids.get(order["cloid"]) == bot.bot_id for order in entries)

    @rule(
        index=bot_indexes,
        symbol=symbols,
        is_long=st.booleans(),
        is_limit=st.booleans(),
        fault_list=faults,
        kill_point=kill_points,
    )
    def open_trade(self, index, symbol, is_long, is_limit, fault_list, kill_point):
        limit = {
            "order_type": "limit",
            "price": self.get_offset_price(symbol, -1 if is_long else 1),
        }
        action = (open_long if is_long else open_short)(symbol, **limit if is_limit else {})
        with self.inject_faults(fault_list, kill_point):
            self.bots[index].decide(action)

    @rule(
        symbol=symbols,
        change=st.sampled_from(["close", "close_part", "reverse", "move_stop", "cancel_entry"]),
        fault_list=faults,
        kill_point=kill_points,
    )
    def change_trade(self, symbol, change, fault_list, kill_point):
        for bot in self.bots:
            for trade in bot.list_trades():
                if trade.is_active and trade.symbol == symbol:
                    with self.inject_faults(fault_list, kill_point):
                        bot.decide(*self.build_change(trade, change))

    def build_change(self, trade, change):
        symbol = trade.symbol
        if change == "close_part":
            return [build_action("close", symbol, close_pct=40)]
        if change == "reverse":
            return [
                build_action("close", symbol),
                (open_short if trade.is_long else open_long)(symbol),
            ]
        if change == "move_stop":
            return [
                build_action(change, symbol, price=self.get_offset_price(symbol, -trade.direction))
            ]
        return [build_action(change, symbol)]

    @rule(
        symbol=symbols,
        change_pct=st.sampled_from([-22, -6, -2, -1, 1, 2, 6, 22]),
        fault_list=faults,
    )
    def move_price(self, symbol, change_pct, fault_list):
        self.has_hidden_change |= self.has_moved_price
        self.has_moved_price = True
        with self.inject_faults(fault_list, None):
            self.account.set_price(self.get_offset_price(symbol, change_pct), symbol)

    @rule(fraction=fractions)
    def fill_resting_entries(self, fraction):
        self.has_hidden_change = True
        self.account.advance_clock(1)
        for order in self.account.list_orders("entry", "open"):
            # The fraction of a small remainder can round to zero.
            with suppress(ValueError):
                self.exchange.fill_order(self.account.address, order["oid"], fraction)

    @rule(symbol=symbols, amount=st.sampled_from(["-1.5", "-0.3", "0.3", "1.5", "flat", "resting"]))
    def trade_manually(self, symbol, amount):
        self.has_hidden_change = True
        unit_size = Decimal(2_000) / PRICES[symbol]
        if amount == "resting":
            # Refused if the account lacks the margin.
            with suppress(ValueError):
                limit_price = self.get_offset_price(symbol, -3)
                self.account.trade_manually(unit_size / 10, symbol, limit_price=limit_price)
        elif amount != "flat":
            self.account.trade_manually(unit_size * Decimal(amount), symbol)
        elif size := self.account.get_position(symbol):
            self.account.trade_manually(-size, symbol)

    @rule()
    def add_to_positions_manually(self):
        self.has_hidden_change = True
        for symbol in PRICES:
            if size := self.account.get_position(symbol):
                self.account.trade_manually((Decimal(600) / PRICES[symbol]).copy_sign(size), symbol)

    @rule()
    def cancel_stops_manually(self):
        self.has_hidden_change = True
        for order in self.account.list_orders("stop", "open"):
            if order["isActive"]:
                self.exchange.cancel_order(self.account.address, order["oid"])

    @rule(deposit_usd=st.sampled_from([-100, 250]))
    def pay_funding_and_transfer(self, deposit_usd):
        self.account.advance_clock(1)
        self.exchange.charge_funding(self.account.address)
        self.exchange.transfer_funds(self.account.address, deposit_usd)

    @rule(
        index=bot_indexes, close_positions=st.booleans(), fault_list=faults, kill_point=kill_points
    )
    def stop_or_start(self, index, close_positions, fault_list, kill_point):
        bot = self.bots[index]
        with self.inject_faults(fault_list, kill_point):
            if self.entry_counts_at_stop.pop(index, None) is None:
                bot.stop(close_positions)
                self.entry_counts_at_stop[index] = self.count_entries(bot)
                # A cycle that was waiting for its model when the bot stopped.
                bot.decide(*(open_long(symbol) for symbol in PRICES))
            else:
                bot.start()

    @rule(fault_list=faults, kill_point=kill_points)
    def reconcile_with_faults(self, fault_list, kill_point):
        with self.inject_faults(fault_list, kill_point):
            self.account.run_routine_check()

    @rule()
    def recover_account(self):
        """Once the faults end, 15 s must be enough to protect every position."""
        self.exchange.clear_faults()
        trades = [trade for bot in self.bots for trade in bot.list_trades()]
        is_awaiting_exit_round = any(t.retry_at and t.target_size is not None for t in trades)
        if self.has_hidden_change or is_awaiting_exit_round:
            self.account.advance_clock(305)
        self.has_hidden_change = self.has_moved_price = False
        self.account.run_beat(15)
        book = ReferenceBook(self.account)
        for symbol in PRICES:
            self.assert_protected(symbol, abs(book.sizes[symbol]))
            for bot in self.bots:
                trades = [trade for trade in bot.list_trades() if trade.symbol == symbol]
                assert sum(t.size * t.direction for t in trades) == book.get_size(
                    bot.bot_id, symbol
                )
        bot_ids = invariants.get_bot_ids_by_client_order_id(self.account)
        entry_bot_ids = {bot_ids.get(o["cloid"]) for o in self.account.list_orders("entry", "open")}
        assert not entry_bot_ids & {self.bots[index].bot_id for index in self.entry_counts_at_stop}

    def assert_protected(self, symbol, own_size):
        stop_sizes, take_profit_sizes = (
            [size or abs(self.account.get_position(symbol)) for size, _ in triggers]
            for triggers in (self.account.list_triggers(k, symbol) for k in ("stop", "takeProfit"))
        )
        # The exchange can refuse every order for a position this small, a close included.
        is_too_small = own_size * self.exchange.get_price(symbol) < MIN_ORDER_NOTIONAL_USD * 13 / 10
        if own_size and not is_too_small:
            assert stop_sizes == [own_size]
            assert take_profit_sizes in ([], [own_size])
        elif own_size != abs(self.account.get_position(symbol)) or not own_size:
            assert all(size <= own_size for size in stop_sizes + take_profit_sizes)

    @invariant()
    def check_orders(self):
        invariants.assert_one_exchange_order_per_stored_order(self.account)
        invariants.assert_owners_orders_are_untouched(self.account)
        assert ReferenceBook(self.account).overtrading_fills == []
        for index, entry_count in self.entry_counts_at_stop.items():
            assert self.count_entries(self.bots[index]) == entry_count

    def teardown(self):
        self.recover_account()
        self.account.run_sweep()
        book = ReferenceBook(self.account)
        for bot in self.bots:
            assert abs(bot.get_ledger().pnl_usd - book.get_pnl(bot.bot_id)) < CENT
