"""The production processes on a private MySQL and Redis. Each is restarted after a kill."""

from concurrent.futures import Future, ThreadPoolExecutor
from functools import partial
from pathlib import Path
from urllib.parse import urlsplit

import psutil
from redis import Redis

from dev.faults.database_server import build_database_url, create_database_server
from dev.ports import reserve_port
from dev.processes import ManagedProcess
from dev.stack import DevelopmentStack, StackOptions
from dev.standins import Standins
from dev.standins.environment import build_environment

CYCLE_WORKER_NAMES = ("worker", "worker2")
WORKER_NAMES = (*CYCLE_WORKER_NAMES, "protection")
SENDER_NAMES = ("api", *WORKER_NAMES)


class FaultStack(DevelopmentStack):
    """`processes` also has "mysql", and no "standins": those run in the caller's process."""

    def __init__(self, standins: Standins, worker_count: int, log_directory: Path) -> None:
        self._standins = standins
        self._log_directory = log_directory
        self._mysql_port = reserve_port()
        self._restarts: dict[str, Future[None]] = {}
        self._executor = ThreadPoolExecutor(max_workers=8)
        overrides = {
            "DATABASE_URL": build_database_url(self._mysql_port),
            # The run's cycles are far more frequent than one address's budget allows.
            "EXCHANGE_WEIGHT_LIMIT": "1000000",
        }
        options = StackOptions(
            standins_port=urlsplit(standins.url).port or 0,
            smtp_port=standins.smtp_port,
            has_private_redis=True,
            worker_count=worker_count,
            has_protection_worker=True,
            overrides=overrides,
        )
        super().__init__(options)

    def __exit__(self, *exception_info: object) -> None:
        self._executor.shutdown()
        super().__exit__(*exception_info)

    def is_up(self, name: str) -> bool:
        """False from a kill until the next process is ready. Raises if that one failed to start."""
        restart = self._restarts.get(name)
        return restart is None or (restart.done() and restart.result() is None)

    def is_recovered(self) -> bool:
        return all(map(self.is_up, self.processes))

    def crash_process(self, name: str) -> None:
        """Send SIGKILL, then start the process again in the background, as a supervisor would."""
        process = self.processes[name]
        process.kill()
        self._restarts[name] = self._executor.submit(process.start)

    def flush_redis(self) -> None:
        with Redis.from_url(self.environment["REDIS_URL"]) as redis:
            redis.flushall()

    def _check_prerequisites(self) -> None:
        """The run starts every server itself."""

    def _migrate_database(self) -> None:
        self._cleanup.callback(self.processes["mysql"].kill)
        self.processes["mysql"].start()
        super()._migrate_database()

    def _define_processes(self, state_directory: str) -> list[ManagedProcess]:
        processes = [create_database_server(Path(state_directory), self._mysql_port)]
        processes += [p for p in super()._define_processes(state_directory) if p.name != "standins"]
        for process in processes:
            log_path = self._log_directory / f"{process.name}.log"
            process.output_file = self._cleanup.enter_context(log_path.open("ab"))
            if process.name in SENDER_NAMES:
                # The path prefix tells the stand-ins which process sent a request.
                url = f"{self.standins_url}/{process.name}"
                addresses = build_environment(url, self._standins.smtp_port)
                process.environment = {**self.environment, **addresses, "EGRESS_NAME": process.name}
            if process.name in ("beat", *WORKER_NAMES):
                process.is_ready = partial(self._is_connected_to_redis, process)
        return processes

    def _is_connected_to_redis(self, process: ManagedProcess) -> bool:
        """Celery connects to its broker once it has loaded the application."""
        connections = psutil.Process(process.pid).net_connections("tcp4")
        return any(item.raddr and item.raddr.port == self._redis_port for item in connections)
