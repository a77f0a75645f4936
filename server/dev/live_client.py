"""A device's socket and a second API process, for tests and benchmarks of live updates."""

from collections.abc import Iterator
from contextlib import contextmanager
from queue import Queue
from typing import Any, Self

import socketio

from dev.ports import LOOPBACK, reserve_port
from dev.processes import ManagedProcess
from dev.stack import DevelopmentStack, is_api_healthy
from dev.stack_client import JsonClient

TIMEOUT_SECONDS = 30


class LiveSocket:
    """A context manager that connects to `api_url` with the session of `api`."""

    def __init__(self, api_url: str, api: JsonClient) -> None:
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("changes", self._record_changes)
        # Every change that has arrived, including those that `wait_for_change` has consumed.
        self.changes: list[dict[str, Any]] = []
        self._unread_changes: Queue[dict[str, Any]] = Queue()
        self._api_url = api_url
        self._token = api.headers.get("Authorization", "").removeprefix("Bearer ")

    def __enter__(self) -> Self:
        self.client.connect(
            self._api_url,
            auth={"token": self._token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.client.disconnect()

    def _record_changes(self, payload: dict[str, Any]) -> None:
        for change in payload["changes"]:
            self.changes.append(change)
            self._unread_changes.put(change)

    def wait_for_change(self, resource: str) -> dict[str, Any]:
        """Consume changes up to the next of `resource`. Raises queue.Empty on a timeout."""
        while True:
            change = self._unread_changes.get(timeout=TIMEOUT_SECONDS)
            if change["resource"] == resource:
                return change


@contextmanager
def run_second_api(stack: DevelopmentStack) -> Iterator[str]:
    """Yield the URL of another API process, which shares only MySQL and Redis with the first."""
    port = reserve_port()
    api_url = f"http://{LOOPBACK}:{port}"
    command = [
        f"--bind={LOOPBACK}:{port}" if argument.startswith("--bind=") else argument
        for argument in stack.processes["api"].command
    ]
    process = ManagedProcess("api2", command, stack.environment, lambda: is_api_healthy(api_url))
    try:
        process.start()
        yield api_url
    finally:
        process.stop()
