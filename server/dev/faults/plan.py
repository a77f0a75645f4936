"""Which faults a round injects, at which step of a cycle, and from when."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from itertools import cycle
from random import Random


class Step(StrEnum):
    QUEUED = "queued"
    READING_MARKET = "readingMarket"
    ASKING_MODEL = "askingModel"
    CHECKING_LIMITS = "checkingLimits"
    SETTING_LEVERAGE = "settingLeverage"
    # The entry's request has left. If its sender is killed, the request is dropped as well.
    ENTRY_STORED = "entryStored"
    # The exchange executes the entry, whatever happens to its sender.
    ENTRY_SENT = "entrySent"
    ENTRY_RESTING = "entryResting"
    READING_STATUS = "readingStatus"
    IMPORTING_FILLS = "importingFills"
    PLACING_STOP = "placingStop"
    SENDING_EXIT = "sendingExit"
    CANCELLING = "cancelling"
    # The API itself calls the exchange, for the owner's Start, Stop or close.
    OWNER_COMMAND = "ownerCommand"
    # A worker reads an account on which a position has no stop.
    STOP_MISSING = "stopMissing"


class Kind(StrEnum):
    KILL_WORKER = "killWorker"
    KILL_BEAT = "killBeat"
    KILL_API = "killApi"
    KILL_MYSQL = "killMysql"
    KILL_REDIS = "killRedis"
    FLUSH_REDIS = "flushRedis"
    # These have the names of the exchange stand-in's faults.
    TIMEOUT = "timeout"
    LOST_REQUEST = "lostRequest"
    LOST_RESPONSE = "lostResponse"
    RATE_LIMIT = "rateLimit"
    PARTIAL_FILL = "partialFill"


def list_steps_except(*excluded_steps: Step) -> list[Step]:
    return [step for step in Step if step not in (*excluded_steps, Step.STOP_MISSING)]


CYCLE_STEPS = list_steps_except(Step.ENTRY_RESTING, Step.OWNER_COMMAND)
REQUEST_STEPS = list_steps_except(Step.QUEUED, Step.ENTRY_STORED, Step.ENTRY_RESTING)
# The model's timeout is two minutes, which is longer than a round.
EXCHANGE_STEPS = [step for step in REQUEST_STEPS if step != Step.ASKING_MODEL]
# Most of the exchange's traffic is reads, so most of its faults hit one.
EXTRA_READ_STEPS = [Step.READING_STATUS] * 8 + [Step.IMPORTING_FILLS] * 4

STEPS_BY_KIND: dict[Kind, Sequence[Step]] = {
    Kind.KILL_WORKER: CYCLE_STEPS,
    Kind.KILL_BEAT: CYCLE_STEPS,
    Kind.KILL_API: [*CYCLE_STEPS, *[Step.OWNER_COMMAND] * 4],
    Kind.KILL_MYSQL: CYCLE_STEPS,
    Kind.KILL_REDIS: CYCLE_STEPS,
    Kind.FLUSH_REDIS: CYCLE_STEPS,
    Kind.TIMEOUT: EXCHANGE_STEPS + EXTRA_READ_STEPS,
    Kind.LOST_REQUEST: EXCHANGE_STEPS + EXTRA_READ_STEPS,
    Kind.LOST_RESPONSE: REQUEST_STEPS + EXTRA_READ_STEPS,
    Kind.RATE_LIMIT: REQUEST_STEPS,
    Kind.PARTIAL_FILL: [Step.ENTRY_SENT, Step.ENTRY_SENT, Step.SENDING_EXIT, Step.ENTRY_RESTING],
}

# Kills take seconds to recover from, and a 429 pauses its sender for ten, so they are few.
COUNT_PER_ROUND = {
    Kind.KILL_WORKER: 3,
    Kind.KILL_BEAT: 2,
    Kind.KILL_API: 2,
    Kind.KILL_MYSQL: 1,
    Kind.KILL_REDIS: 1,
    Kind.FLUSH_REDIS: 5,
    Kind.TIMEOUT: 15,
    Kind.LOST_REQUEST: 20,
    Kind.LOST_RESPONSE: 40,
    Kind.RATE_LIMIT: 3,
    Kind.PARTIAL_FILL: 30,
}
# The last fault of a round, in turn.
FINAL_KINDS = (Kind.KILL_WORKER, Kind.KILL_MYSQL, Kind.KILL_WORKER, Kind.KILL_REDIS)


@dataclass
class PlannedFault:
    kind: Kind
    step: Step
    # Seconds from the start of the round until the fault waits for its step.
    offset_seconds: float = 0


def generate_steps(steps: Sequence[Step], random: Random) -> Iterator[Step]:
    """Yield each of `steps` once, in random order, before any is repeated."""
    while True:
        yield from random.sample(steps, len(steps))


class FaultPlan:
    def __init__(self, seed: int, count_per_round: Mapping[Kind, int]) -> None:
        self._count_per_round = count_per_round
        self._final_kinds = cycle(FINAL_KINDS)
        self._random = Random(seed)
        self._steps = {
            kind: generate_steps(steps, Random(f"{seed}:{kind}"))
            for kind, steps in STEPS_BY_KIND.items()
        }

    def plan_round(self, missed_faults: list[PlannedFault], seconds: float) -> list[PlannedFault]:
        """Add new faults, due within `seconds`, to those that the previous round missed."""
        faults = []
        for kind, count in self._count_per_round.items():
            missed_steps = [fault.step for fault in missed_faults if fault.kind == kind]
            faults += [PlannedFault(kind, step) for step in missed_steps]
            faults += [
                PlannedFault(kind, next(self._steps[kind]), self._random.uniform(0, seconds))
                for _ in range(count - len(missed_steps))
            ]
        return faults

    def plan_final_faults(self) -> list[PlannedFault]:
        """Return a kill while a stop is missing, which leaves work for recovery, and its causes.

        A partial fill cancels the stop that is attached to its entry.
        """
        partial_fills = [PlannedFault(Kind.PARTIAL_FILL, Step.ENTRY_SENT) for _ in range(10)]
        return [PlannedFault(next(self._final_kinds), Step.STOP_MISSING), *partial_fills]
