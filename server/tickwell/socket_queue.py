"""The Redis queue that carries Socket.IO events between processes."""

from concurrent.futures import Future, ThreadPoolExecutor
from typing import Any

from socketio import RedisManager

MAX_PUBLISHER_COUNT = 10


class BackgroundRedisManager(RedisManager):
    """Publishes from a pool, so that a commit in the trading path never waits for Redis.

    The pool also bounds the connections: RedisManager opens one per simultaneous `emit`.
    RedisManager logs a failed publish and drops the event; clients catch up by polling.
    """

    def __init__(self, url: str, channel: str) -> None:
        super().__init__(url, channel)
        self._publishers = ThreadPoolExecutor(MAX_PUBLISHER_COUNT)

    def emit(self, *args: Any, **kwargs: Any) -> Future[None]:
        return self._publishers.submit(super().emit, *args, **kwargs)
