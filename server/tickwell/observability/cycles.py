"""The log records and the tick lag histogram of cycles.

The histogram is in Redis, so it sums the workers of every machine and any API process can serve it.
"""

import logging
import math
from contextlib import suppress
from itertools import accumulate
from typing import cast

from redis import RedisError

from tickwell.database import utc_now
from tickwell.decisions.models import Decision
from tickwell.extensions import get_redis
from tickwell.observability.logs import bind_log_fields

logger = logging.getLogger(__name__)

TICK_LAG_KEY = "metrics:tick-lag"
TICK_LAG_BOUNDS_SECONDS = (0.25, 0.5, 1.0, 2.5, 5.0, 10.0, 30.0, 60.0, math.inf)


def record_cycle_start(decision: Decision) -> None:
    bind_log_fields(cycle_id=decision.id, bot_id=decision.bot_id)
    if decision.tick_at is not None:
        record_tick_lag(max(0.0, (utc_now() - decision.tick_at).total_seconds()))


def record_cycle_end(decision: Decision) -> None:
    fields = {
        "status": decision.status,
        "failure_reason": decision.failure_reason,
        "duration_ms": round((utc_now() - decision.at).total_seconds() * 1000),
    }
    logger.info("Cycle finished", extra=fields)


def record_tick_lag(lag_seconds: float) -> None:
    upper_bound = next(bound for bound in TICK_LAG_BOUNDS_SECONDS if lag_seconds <= bound)
    # A metric must not fail a cycle.
    with suppress(RedisError), get_redis().pipeline() as pipeline:
        pipeline.hincrby(TICK_LAG_KEY, str(upper_bound))
        pipeline.hincrbyfloat(TICK_LAG_KEY, "sum", lag_seconds)
        pipeline.execute()


def read_tick_lag() -> tuple[dict[float, int], float]:
    """Return the cumulative cycle count by upper bound, and the sum of all lags in seconds."""
    stored = cast(dict[bytes, bytes], get_redis().hgetall(TICK_LAG_KEY))
    counts = (int(stored.get(str(bound).encode(), 0)) for bound in TICK_LAG_BOUNDS_SECONDS)
    cumulative_counts = dict(zip(TICK_LAG_BOUNDS_SECONDS, accumulate(counts), strict=True))
    return cumulative_counts, float(stored.get(b"sum", 0))
