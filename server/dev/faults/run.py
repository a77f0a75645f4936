"""The run: rounds of faults, a check after each recovery, and the final comparison."""

import logging
import threading
import time
from collections import Counter
from collections.abc import Callable, Iterator, Mapping
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass, field
from functools import partial
from pathlib import Path
from random import Random

from sqlalchemy.exc import DBAPIError

from dev.faults import record_checks
from dev.faults.bots import TradingBot, create_bot, send_owner_commands, wait_for_live_update
from dev.faults.exchange_checks import list_unprotected_positions
from dev.faults.injector import Injector
from dev.faults.market import PriceWalk
from dev.faults.observer import Observer
from dev.faults.plan import COUNT_PER_ROUND, FaultPlan, Kind, PlannedFault, Step
from dev.faults.records import ServerRecords
from dev.faults.report import Report
from dev.faults.stack import FaultStack
from dev.faults.standins import ObservedStandins
from dev.processes import POLL_INTERVAL_SECONDS, START_TIMEOUT_SECONDS, wait_until
from tickwell.bots.models import BotState
from tickwell.database import utc_now

logger = logging.getLogger(__name__)

STOP_DEADLINE_SECONDS = 15
# The longest claim, of 130 s, then a one-minute interval and the cycle itself.
DECIDING_DEADLINE_SECONDS = 240
FILL_DEADLINE_SECONDS = 30
# Ticks and claims advance this many seconds more in each second of a round.
SCHEDULE_ADVANCE_SECONDS = 4


@dataclass(frozen=True, kw_only=True)
class RunOptions:
    log_directory: Path
    seed: int = 1
    bot_count: int = 50
    fault_count: int = 1000
    worker_count: int = 2
    count_per_round: Mapping[Kind, int] = field(default_factory=lambda: COUNT_PER_ROUND)
    # A round's faults become due at random times within this long.
    spread_seconds: float = 15
    # A round ends sooner if all its faults have taken effect.
    round_seconds: float = 25
    # No round starts after this long, even if `fault_count` has not been reached.
    timeout_seconds: float = 600
    # Advances ticks and claims also while the run waits for every bot to decide again.
    advances_final_schedule: bool = False


@contextmanager
def repeat_in_background(action: Callable[[], None], interval_seconds: float) -> Iterator[None]:
    stopped = threading.Event()

    def repeat_action() -> None:
        while not stopped.wait(interval_seconds):
            action()

    with ThreadPoolExecutor(max_workers=1) as executor:
        future = executor.submit(repeat_action)
        try:
            yield
        finally:
            stopped.set()
    future.result()


def wait_until_empty(list_violations: Callable[[], list[str]], timeout_seconds: float) -> list[str]:
    """Return the violations that remain after `timeout_seconds`."""
    with suppress(TimeoutError):
        wait_until(lambda: not list_violations(), timeout_seconds)
        return []
    return list_violations()


def run_faults(options: RunOptions) -> Report:
    with ExitStack() as cleanup:
        standins = ObservedStandins()
        standins.start()
        cleanup.callback(standins.stop)
        stack = FaultStack(standins, options.worker_count, options.log_directory)
        cleanup.enter_context(stack)
        records = ServerRecords(stack.environment["DATABASE_URL"])
        cleanup.callback(records.engine.dispose)
        with ThreadPoolExecutor(max_workers=8) as executor:
            bots = list(executor.map(create_bot, [stack] * options.bot_count))
        return FaultRun(options, stack, standins, records, bots).run_rounds()


class FaultRun:
    def __init__(
        self,
        options: RunOptions,
        stack: FaultStack,
        standins: ObservedStandins,
        records: ServerRecords,
        bots: list[TradingBot],
    ) -> None:
        self._options, self._stack, self._records, self._bots = options, stack, records, bots
        self._exchange = standins.exchange
        self._injector = Injector(stack, self._exchange)
        self._observer = Observer(standins, records, self._injector, bots, options.seed)
        self._owner_random = Random(f"{options.seed}:owners")
        self._plan = FaultPlan(options.seed, options.count_per_round)
        self._report = Report()

    def run_rounds(self) -> Report:
        options, report = self._options, self._report
        missed_faults: list[PlannedFault] = []
        deadline = time.monotonic() + options.timeout_seconds
        with repeat_in_background(PriceWalk(self._exchange, options.seed).move_prices, 1):
            while not self._has_enough_faults() and time.monotonic() < deadline:
                self._start_idle_bots()
                missed_faults = self._run_round(missed_faults)
                self._check_recovery()
                report.fault_counts = self._injector.count_faults()
                logger.info(
                    "%d faults; stops complete %.1f s after recovery; %d violations",
                    report.fault_counts.total(),
                    report.protection_delays[-1],
                    len(report.list_violations()) + len(self._observer.violations),
                )
        self._check_bots_decide()
        self._compare_records()
        return report

    def _has_enough_faults(self) -> bool:
        has_every_kind = not self._report.list_missing_kinds()
        return has_every_kind and self._report.fault_counts.total() >= self._options.fault_count

    def _advance_schedule(self) -> None:
        with suppress(DBAPIError):
            self._records.advance_schedule(SCHEDULE_ADVANCE_SECONDS)

    def _start_idle_bots(self) -> None:
        """Check why each bot is not running, then start it as its owner would."""
        rows, cycles = self._records.list_bots(), self._records.list_cycles()
        for row in rows:
            self._report.liveness_violations += record_checks.check_bot_state(row, cycles)
            self._report.error_count += row.state == BotState.ERROR
        idle_ids = {row.id for row in rows if row.state != BotState.RUNNING}
        with ThreadPoolExecutor(max_workers=8) as executor:
            list(executor.map(TradingBot.start, [b for b in self._bots if b.id in idle_ids]))

    def _run_round(self, missed_faults: list[PlannedFault]) -> list[PlannedFault]:
        """Return the faults whose step did not occur."""
        seconds = self._options.round_seconds
        faults = self._plan.plan_round(missed_faults, self._options.spread_seconds)
        act_as_owner = partial(send_owner_commands, self._bots, self._owner_random)
        with (
            repeat_in_background(self._advance_schedule, 1),
            repeat_in_background(act_as_owner, 1),
            repeat_in_background(self._observer.poll_queued_decisions, 0.02),
            repeat_in_background(self._observer.poll_resting_entries, 1),
        ):
            missed_faults = self._injector.inject_faults(faults, list(Step), seconds)
            final_faults = self._plan.plan_final_faults()
            self._injector.inject_faults(final_faults, [Step.STOP_MISSING], seconds / 2)
        return missed_faults

    def _check_recovery(self) -> None:
        report = self._report
        wait_until(self._injector.is_recovered, START_TIMEOUT_SECONDS)
        recovered_at = time.monotonic()
        deadline = recovered_at + STOP_DEADLINE_SECONDS
        while (unprotected := self._list_stop_violations()) and time.monotonic() < deadline:
            time.sleep(POLL_INTERVAL_SECONDS)
        report.stop_violations += unprotected
        report.protection_delays.append(time.monotonic() - recovered_at)

        for process in self._stack.processes.values():
            if process.has_crashed:
                report.liveness_violations.append(f"Process {process.name} exited by itself")
                process.restart()
        wait_for_live_update(self._bots[0])

    def _list_stop_violations(self) -> list[str]:
        return [
            f"{position} has no stop {STOP_DEADLINE_SECONDS} s after recovery, at {utc_now()}"
            for position in list_unprotected_positions(self._exchange)
        ]

    def _check_bots_decide(self) -> None:
        """Prices stand still and the model holds, so that the records can converge."""
        self._observer.is_trading = False
        since = utc_now()

        def list_silent_bots() -> list[str]:
            # A cycle that a fault hit can still end a run after the last round.
            self._start_idle_bots()
            deciding_ids = self._records.list_deciding_bot_ids(since)
            return [
                f"bot_id={b.id} does not decide" for b in self._bots if b.id not in deciding_ids
            ]

        with ExitStack() as background:
            if self._options.advances_final_schedule:
                background.enter_context(repeat_in_background(self._advance_schedule, 1))
            silent_bots = wait_until_empty(list_silent_bots, DECIDING_DEADLINE_SECONDS)
        self._report.liveness_violations += silent_bots
        self._report.deciding_seconds = (utc_now() - since).total_seconds()

    def _list_fill_violations(self) -> list[str]:
        records, violations = self._records, []
        for bot in self._bots:
            fills, trades = records.list_fills(bot.id), records.list_open_trades(bot.id)
            ledger = records.get_ledger(bot.id)
            with self._exchange.lock:
                account = self._exchange.state.records.accounts[bot.address]
                violations += record_checks.check_fills(account, fills, trades, ledger)
        return violations

    def _compare_records(self) -> None:
        report = self._report
        report.fill_violations = wait_until_empty(self._list_fill_violations, FILL_DEADLINE_SECONDS)
        report.stop_violations += wait_until_empty(
            self._list_stop_violations, STOP_DEADLINE_SECONDS
        )
        report.order_violations += self._observer.violations
        with self._exchange.lock:
            orders, cycles = self._records.list_orders(), self._records.list_cycles()
            for account in self._exchange.state.records.accounts.values():
                report.order_violations += record_checks.check_orders(account, orders, cycles)
                report.order_counts.update(order.kind for order in account.orders.values())
                report.fill_count += len(account.fills)
        report.cycle_counts = Counter(cycle.failure_reason or cycle.status for cycle in cycles)
