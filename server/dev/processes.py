"""Child processes of the development stack."""

import contextlib
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from typing import BinaryIO, TypeVar

import psutil

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 5
POLL_INTERVAL_SECONDS = 0.1

Result = TypeVar("Result")


class StackError(Exception):
    """The stack cannot run. The message is one line that says what to do."""


def wait_until(get_result: Callable[[], Result], timeout_seconds: float = 60) -> Result:
    """Poll `get_result` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result.__qualname__} was falsy for {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@dataclass
class ManagedProcess:
    """A command that can be started, stopped and started again."""

    name: str
    command: Sequence[str]
    environment: Mapping[str, str]
    is_ready: Callable[[], bool] = lambda: True
    # Ctrl-C signals a whole process group. A process in its own group keeps running until `stop`.
    has_own_process_group: bool = False
    # Receives stdout and stderr, which are inherited without it.
    output_file: BinaryIO | None = None
    _process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    @property
    def pid(self) -> int | None:
        return self._process.pid if self._process else None

    @property
    def has_crashed(self) -> bool:
        """Whether the process ended without a call to `stop` or `kill`."""
        return self._process is not None and self._process.poll() is not None

    def spawn(self) -> None:
        if self._process is None:
            self._process = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=self.output_file,
                stderr=self.output_file,
                process_group=0 if self.has_own_process_group else None,
            )

    def wait_until_ready(self) -> None:
        wait_until(lambda: self.has_crashed or self.is_ready(), START_TIMEOUT_SECONDS)
        if self.has_crashed:
            raise StackError(f"Process {self.name!r} exited during start-up; see its output above.")

    def start(self) -> None:
        self.spawn()
        self.wait_until_ready()

    def stop(self) -> None:
        """Send SIGTERM, then SIGKILL to whatever remains after STOP_TIMEOUT_SECONDS."""
        self._end(STOP_TIMEOUT_SECONDS)

    def kill(self) -> None:
        """Send SIGKILL to the process and its children, as a machine failure would."""
        self._end(grace_seconds=0)

    def restart(self) -> None:
        self.stop()
        self.start()

    def _end(self, grace_seconds: float) -> None:
        process, self._process = self._process, None
        if process is None or process.poll() is not None:
            return
        children = psutil.Process(process.pid).children(recursive=True)
        if grace_seconds:
            process.terminate()
            with contextlib.suppress(subprocess.TimeoutExpired):
                process.wait(grace_seconds)
        process.kill()
        for child in children:
            with contextlib.suppress(psutil.NoSuchProcess):
                child.kill()
        process.wait()
