"""Applies each planned fault when a bot reaches the fault's step."""

import threading
import time
from collections import Counter
from collections.abc import Collection
from contextlib import suppress
from dataclasses import dataclass

from dev.faults.plan import Kind, PlannedFault, Step
from dev.faults.stack import CYCLE_WORKER_NAMES, FaultStack
from dev.processes import wait_until
from dev.standins.exchange.faults import Fault
from dev.standins.exchange.simulator import Exchange
from tickwell.exchange.transport import DEFAULT_TIMEOUT_SECONDS

HOLD_SECONDS = DEFAULT_TIMEOUT_SECONDS + 0.5
PROCESS_BY_KIND = {
    Kind.KILL_BEAT: "beat",
    Kind.KILL_API: "api",
    Kind.KILL_MYSQL: "mysql",
    Kind.KILL_REDIS: "redis",
    Kind.FLUSH_REDIS: "redis",
}


@dataclass(frozen=True)
class Event:
    """A bot is at `steps`. An event without a `sender` was found by polling, not by a request."""

    steps: Collection[Step]
    sender: str | None = None
    address: str | None = None
    request_type: str | None = None


class Injector:
    def __init__(self, stack: FaultStack, exchange: Exchange) -> None:
        self._stack = stack
        self._exchange = exchange
        self._lock = threading.Lock()
        self._waiting_faults: list[PlannedFault] = []
        self._applied_faults: list[tuple[PlannedFault, Fault | None]] = []
        self._started_at = 0.0
        self._held_until = 0.0

    def inject_faults(
        self, faults: list[PlannedFault], awaited_steps: list[Step], timeout_seconds: float
    ) -> list[PlannedFault]:
        """Wait until no fault for `awaited_steps` remains. Return those that were not applied."""
        with self._lock:
            self._waiting_faults, self._started_at = faults, time.monotonic()
        with suppress(TimeoutError):
            wait_until(lambda: not self._is_waiting_for(awaited_steps), timeout_seconds)
        with self._lock:
            missed_faults, self._waiting_faults = self._waiting_faults, []
            self._exchange.clear_faults()
        return missed_faults

    def is_recovered(self) -> bool:
        """Whether every process is ready and the exchange holds no request."""
        return self._stack.is_recovered() and time.monotonic() > self._held_until

    def count_faults(self) -> Counter[tuple[Kind, Step]]:
        """Count the faults that took effect. One for the exchange counts once it was used."""
        with self._lock:
            return Counter(
                (fault.kind, fault.step)
                for fault, exchange_fault in self._applied_faults
                if exchange_fault is None or exchange_fault.count == 0
            )

    def handle_event(self, event: Event) -> Kind | None:
        """Apply the first fault that waits for `event`, and return its kind.

        The caller carries out a fault of a model's reply or of a resting entry.
        """
        with self._lock:
            elapsed_seconds = time.monotonic() - self._started_at
            for fault in self._waiting_faults:
                is_due = fault.step in event.steps and fault.offset_seconds <= elapsed_seconds
                if is_due and all(map(self._stack.is_up, self._list_targets(fault.kind, event))):
                    self._waiting_faults.remove(fault)
                    self._applied_faults.append((fault, self._apply_fault(fault, event)))
                    return fault.kind
        return None

    def _is_waiting_for(self, steps: list[Step]) -> bool:
        with self._lock:
            return any(fault.step in steps for fault in self._waiting_faults)

    def _list_targets(self, kind: Kind, event: Event) -> list[str]:
        if kind != Kind.KILL_WORKER:
            return [PROCESS_BY_KIND[kind]] if kind in PROCESS_BY_KIND else []
        # Any worker can hold the task of a queued decision.
        names = [name for name in CYCLE_WORKER_NAMES if name in self._stack.processes]
        return [event.sender] if event.sender else names

    def _apply_fault(self, fault: PlannedFault, event: Event) -> Fault | None:
        targets = self._list_targets(fault.kind, event)
        if fault.kind == Kind.FLUSH_REDIS:
            self._stack.flush_redis()
        elif targets:
            for name in targets:
                self._stack.crash_process(name)
            if fault.step == Step.ENTRY_STORED and event.sender in targets:
                return self._add_exchange_fault(Kind.LOST_REQUEST, event)
        elif event.request_type:
            return self._add_exchange_fault(fault.kind, event)
        return None

    def _add_exchange_fault(self, kind: Kind, event: Event) -> Fault:
        delay_ms = None
        if kind == Kind.TIMEOUT:
            delay_ms, self._held_until = int(HOLD_SECONDS * 1000), time.monotonic() + HOLD_SECONDS
        return self._exchange.add_fault(
            kind.value,  # type: ignore[arg-type]
            account=event.address,
            request_type=event.request_type,
            delay_ms=delay_ms,
        )
