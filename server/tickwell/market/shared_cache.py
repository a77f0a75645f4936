"""Values that one worker fetches for all. Redis holds them; each process decodes a version once."""

import logging
import math
import secrets
import time
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any, Generic, TypeVar

import msgpack

from tickwell.exchange.errors import ExchangeError, RateLimitedError
from tickwell.extensions import get_redis

logger = logging.getLogger(__name__)

T = TypeVar("T")

DEFAULT_LOCK_TIMEOUT = timedelta(seconds=12)
LOCK_POLL_SECONDS = 0.02
# A slow or killed holder must not delay a stop that can be priced from the previous copy.
MAX_WAIT_WITH_COPY_SECONDS = 1.0
RETENTION = timedelta(days=7)

_FETCHING, _FAILED, _RATE_LIMITED = b"fetching", b"failed", b"rate-limited"


class FeedError(Exception):
    """A news or calendar feed could not be downloaded or parsed."""


@dataclass(frozen=True)
class Lookup(Generic[T]):
    value: T | None  # After a failed refresh, the previous copy if there is one.
    is_rate_limited: bool = False


@dataclass(frozen=True)
class SharedCache(Generic[T]):
    name: str
    encode: Callable[[T], Any]  # To values that msgpack accepts, aware datetimes included.
    decode: Callable[[Any], T]
    retry_delay: timedelta  # After a failed fetch, no worker tries again for this long.
    # Longer than a fetch. It bounds the wait when the lock's holder is killed.
    lock_timeout: timedelta = DEFAULT_LOCK_TIMEOUT
    _decoded_by_key: dict[str, tuple[Any, T]] = field(default_factory=dict)

    def read_value(self, key: str) -> T | None:
        """Return the stored copy, however old, without fetching."""
        redis, redis_key = get_redis(), self._get_redis_key(key)
        decoded = self._decoded_by_key.get(key)
        if decoded and decoded[0] == redis.hget(redis_key, "version"):
            return decoded[1]
        stored: Any = redis.hgetall(redis_key)
        if not stored:
            return None
        value = self.decode(msgpack.unpackb(stored[b"payload"], timestamp=3))
        self._decoded_by_key[key] = (stored[b"version"], value)
        return value

    def get_value(
        self,
        key: str,
        is_current: Callable[[T], bool],
        fetch: Callable[[T | None], T],
        max_wait_seconds: float = MAX_WAIT_WITH_COPY_SECONDS,
    ) -> Lookup[T]:
        """Return the stored copy, first replacing it with fetch(copy) unless it is current.

        If a copy exists, the wait for another worker's fetch ends after `max_wait_seconds`.
        """
        value = self.read_value(key)
        if value is not None and is_current(value):
            return Lookup(value)

        redis, lock_key = get_redis(), f"{self._get_redis_key(key)}:lock"
        deadline = math.inf if value is None else time.monotonic() + max_wait_seconds
        while not redis.set(lock_key, _FETCHING, nx=True, px=self.lock_timeout):
            while (lock_state := redis.get(lock_key)) == _FETCHING and time.monotonic() < deadline:
                time.sleep(LOCK_POLL_SECONDS)
            value = self.read_value(key)
            if lock_state is not None or (value is not None and is_current(value)):
                return Lookup(value, lock_state == _RATE_LIMITED)

        try:
            # Another worker can have finished between the first read and the lock.
            value = self.read_value(key)
            if value is None or not is_current(value):
                value = fetch(value)
                self._write_value(key, value)
        except (ExchangeError, FeedError) as error:
            logger.warning("Refreshing %s failed: %s", self._get_redis_key(key), error)
            is_rate_limited = isinstance(error, RateLimitedError)
            redis.set(lock_key, _RATE_LIMITED if is_rate_limited else _FAILED, px=self.retry_delay)
            return Lookup(value, is_rate_limited)
        redis.delete(lock_key)
        return Lookup(value)

    def _write_value(self, key: str, value: T) -> None:
        redis_key, version = self._get_redis_key(key), secrets.token_bytes(8)
        payload = msgpack.packb(self.encode(value), datetime=True)
        with get_redis().pipeline() as pipeline:
            pipeline.hset(redis_key, mapping={"version": version, "payload": payload})
            pipeline.expire(redis_key, RETENTION)
            pipeline.execute()
        self._decoded_by_key[key] = (version, value)

    def _get_redis_key(self, key: str) -> str:
        return f"market:{self.name}:{key}"
