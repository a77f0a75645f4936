"""The request weight budget of one egress address, shared by all workers through Redis."""

import logging
import time
from contextlib import suppress

from redis import Redis, RedisError

from tickwell.exchange.errors import LimiterUnavailableError, RateLimitedError

logger = logging.getLogger(__name__)

PRIORITY_RESERVE_PCT = 20
# One-second buckets. The 61st covers the part of the oldest second that is still in the minute.
WINDOW_BUCKET_COUNT = 61
BACKOFF_SECONDS = 10
PRIORITY_BACKOFF_SECONDS = 1
WEIGHTS_KEY_PREFIX = "exchange:weight:"

# KEYS: weight by second, time of the last 429.
# ARGV: now, weight, limit, bucket count, backoff, 1 to record the weight if it fits.
# Returns the seconds until the weight fits.
_ACQUIRE_SCRIPT = """
local now, weight, limit = tonumber(ARGV[1]), tonumber(ARGV[2]), tonumber(ARGV[3])
local bucket_count, second = tonumber(ARGV[4]), math.floor(now)
local backoff = tonumber(redis.call('GET', KEYS[2]) or 0) + tonumber(ARGV[5]) - now
if backoff > 0 then return math.ceil(backoff) end

local fields, weights, excess = redis.call('HGETALL', KEYS[1]), {}, weight - limit
for index = 1, #fields, 2 do
  local bucket = tonumber(fields[index])
  if bucket <= second - bucket_count then
    redis.call('HDEL', KEYS[1], fields[index])
  else
    weights[bucket] = tonumber(fields[index + 1])
    excess = excess + weights[bucket]
  end
end
if excess <= 0 then
  if ARGV[6] == '1' then
    redis.call('HINCRBY', KEYS[1], second, weight)
    redis.call('EXPIRE', KEYS[1], bucket_count)
  end
  return 0
end
for wait = 1, bucket_count do
  excess = excess - (weights[second - bucket_count + wait] or 0)
  if excess <= 0 then return wait end
end
return bucket_count
"""


def list_egress_names(redis: Redis) -> list[str]:
    """Return the names that have recorded weight in the last minute."""
    keys = redis.scan_iter(f"{WEIGHTS_KEY_PREFIX}*", count=1000)
    return [key.decode().removeprefix(WEIGHTS_KEY_PREFIX) for key in keys]


class RateLimiter:
    def __init__(self, redis: Redis, egress_name: str, weight_limit: int) -> None:
        self._redis = redis
        self._weight_limit = weight_limit
        self._weights_key = WEIGHTS_KEY_PREFIX + egress_name
        self._throttled_at_key = f"exchange:throttled-at:{egress_name}"
        self._acquire_script = redis.register_script(_ACQUIRE_SCRIPT)

    def acquire_weight(self, weight: int, *, is_priority: bool = False) -> None:
        """Record weight, or raise RateLimitedError. Only a priority call can use the reserve."""
        try:
            wait_seconds = self._run_script(weight, is_priority=is_priority, is_recorded=True)
        except RedisError as error:
            if not is_priority:
                raise LimiterUnavailableError("The rate limiter cannot reach Redis") from error
            logger.warning("Sending a priority request unmetered: Redis is unreachable")
            return
        if wait_seconds:
            raise RateLimitedError(wait_seconds)

    def get_wait_seconds(self, weight: int) -> int:
        """Return how long until `weight` fits outside the reserve, without recording it."""
        try:
            return self._run_script(weight, is_priority=False, is_recorded=False)
        except RedisError:
            # `acquire_weight` decides what a request does without Redis.
            return 0

    def wait_for_weight(self, weight: int, timeout_seconds: int) -> None:
        """Sleep until `weight` fits, or until it is certain not to within `timeout_seconds`."""
        while 0 < (wait_seconds := self.get_wait_seconds(weight)) <= timeout_seconds:
            time.sleep(wait_seconds)
            timeout_seconds -= wait_seconds

    def add_weight(self, weight: int) -> None:
        """Record weight that is known only from a response, even if it exceeds the limit."""
        # A Redis failure must not discard a response that has already arrived.
        with suppress(RedisError), self._redis.pipeline() as pipeline:
            pipeline.hincrby(self._weights_key, str(int(time.time())), weight)
            pipeline.expire(self._weights_key, WINDOW_BUCKET_COUNT)
            pipeline.execute()

    def start_backoff(self) -> None:
        """Pause every worker of this egress address after an HTTP 429."""
        with suppress(RedisError):
            self._redis.set(self._throttled_at_key, time.time(), ex=BACKOFF_SECONDS)

    def get_used_weight(self) -> int:
        """Return the weight recorded in the last minute."""
        oldest_bucket = int(time.time()) - WINDOW_BUCKET_COUNT + 1
        weights = self._redis.hgetall(self._weights_key)
        return sum(int(weight) for key, weight in weights.items() if int(key) >= oldest_bucket)

    def _run_script(self, weight: int, *, is_priority: bool, is_recorded: bool) -> int:
        limit_pct = 100 if is_priority else 100 - PRIORITY_RESERVE_PCT
        limit = self._weight_limit * limit_pct // 100
        backoff = PRIORITY_BACKOFF_SECONDS if is_priority else BACKOFF_SECONDS
        return self._acquire_script(
            keys=[self._weights_key, self._throttled_at_key],
            args=[time.time(), weight, limit, WINDOW_BUCKET_COUNT, backoff, int(is_recorded)],
        )
