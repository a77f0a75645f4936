"""Injected failures and the requests that they apply to."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Literal

from ..validation import validate_fields

OrderKind = Literal["entry", "exit", "stop", "takeProfit"]
FaultType = Literal[
    "timeout",  # Held for `delay_ms`, then dropped without being executed.
    "lostRequest",  # Dropped at once without being executed.
    "lostResponse",  # Executed, then dropped.
    "delay",  # Executed after `delay_ms`.
    "rateLimit",  # HTTP 429.
    "serverError",  # HTTP 502.
    "rejection",  # An error with `message`, for one order or for any other action.
    "partialFill",  # The order's next fill is `fraction` of its size.
]
TRANSPORT_FAULT_TYPES = frozenset(
    {"timeout", "lostRequest", "lostResponse", "delay", "rateLimit", "serverError"}
)
DEFAULT_TIMEOUT_MS = 30_000


@dataclass
class Fault:
    type: FaultType
    # An /info type, an action type, or the endpoint: "info" or "exchange".
    request_type: str | None = None
    order_kind: OrderKind | None = None
    account: str | None = None
    # None applies the fault until it is cleared.
    count: int | None = 1
    skip_count: int = 0
    delay_ms: int | None = None
    fraction: float | str = 0.5
    message: str = "Injected rejection."

    def __post_init__(self) -> None:
        validate_fields(self)

    @property
    def delay_seconds(self) -> float:
        default_ms = DEFAULT_TIMEOUT_MS if self.type == "timeout" else 0
        return (default_ms if self.delay_ms is None else self.delay_ms) / 1000


class FaultQueue:
    def __init__(self) -> None:
        self.pending: list[Fault] = []

    def take_fault(
        self,
        fault_types: Collection[str],
        request_types: Collection[str],
        address: str | None,
        order_kinds: Collection[str] = (),
    ) -> Fault | None:
        """Return the oldest matching fault and count one use of it."""
        for fault in self.pending:
            if (
                fault.type not in fault_types
                or fault.count == 0
                or fault.request_type not in (None, *request_types)
                or fault.order_kind not in (None, *order_kinds)
                or (fault.account and fault.account.lower() != address)
            ):
                continue
            if fault.skip_count:
                fault.skip_count -= 1
                continue
            if fault.count is not None:
                fault.count -= 1
            return fault
        return None
