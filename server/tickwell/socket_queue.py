"""The Redis queue that carries Socket.IO events between processes."""

from threading import BoundedSemaphore
from typing import Any

from socketio import RedisManager

MAX_PUBLISHER_COUNT = 10


class BoundedRedisManager(RedisManager):
    """RedisManager opens one connection per simultaneous `emit` and accepts no blocking pool."""

    def __init__(self, url: str, channel: str) -> None:
        super().__init__(url, channel)
        self._publishers = BoundedSemaphore(MAX_PUBLISHER_COUNT)

    def emit(self, *args: Any, **kwargs: Any) -> None:
        with self._publishers:
            super().emit(*args, **kwargs)
