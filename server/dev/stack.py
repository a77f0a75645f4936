"""The whole server, run from the production entry against the stand-ins."""

import shutil
import subprocess
import sys
import tempfile
from collections.abc import Mapping
from contextlib import ExitStack
from dataclasses import dataclass, field
from functools import partial
from pathlib import Path
from typing import Self

import requests
from sqlalchemy import make_url

from dev.databases import create_database, drop_database, replace_database_name
from dev.ports import LOOPBACK, is_port_open, reserve_port
from dev.prerequisites import check_mysql, check_ports_free, check_redis
from dev.processes import SERVER_DIRECTORY, ManagedProcess, StackError
from dev.settings import read_environment
from dev.standins.environment import build_environment
from tickwell.worker import DEFAULT_QUEUE, PROTECTION_QUEUE

WORKER_CONCURRENCY = 500
PROTECTION_CONCURRENCY = 100
EXCHANGE_STATE_DIRECTORY = SERVER_DIRECTORY / ".exchange-state"


@dataclass(kw_only=True)
class StackOptions:
    """The defaults give a loopback-only stack on free ports."""

    api_port: int = field(default_factory=reserve_port)
    standins_port: int = field(default_factory=reserve_port)
    smtp_port: int = field(default_factory=reserve_port)
    web_port: int = 8081
    # This machine's address for phones. When set, the API and stand-ins listen on all interfaces.
    lan_address: str | None = None
    # Replaces the database name of DATABASE_URL.
    database_name: str | None = None
    has_fresh_database: bool = False
    has_private_redis: bool = False
    # Keeps the exchange stand-in's accounts for the next stack that uses the same database.
    keeps_exchange_state: bool = False
    worker_count: int = 1
    # As in production. Without it, the other workers also consume the protection queue.
    has_protection_worker: bool = False
    # Environment variables that take precedence over all others.
    overrides: Mapping[str, str] = field(default_factory=dict)


class DevelopmentStack:
    """A context manager that migrates the database, starts every process and stops them on exit.

    `processes` maps "standins", "api", "beat", "worker" ("worker2", ...) and, if the options ask
    for them, "protection" and "redis" to processes that can be stopped, killed and started singly.
    """

    entry_module = "tickwell.wsgi"

    def __init__(self, options: StackOptions) -> None:
        self.options = options
        self.api_url = f"http://{LOOPBACK}:{options.api_port}"
        self.standins_url = f"http://{LOOPBACK}:{options.standins_port}"
        self.processes: dict[str, ManagedProcess] = {}
        self._redis_port = reserve_port()
        self._cleanup = ExitStack()
        self.environment = self._build_environment()

    def __enter__(self) -> Self:
        with self._cleanup as cleanup:
            self._check_prerequisites()
            state_directory = cleanup.enter_context(tempfile.TemporaryDirectory())
            self.processes = {
                process.name: process for process in self._define_processes(state_directory)
            }
            if self.options.has_fresh_database:
                self._discard_data()
            self._migrate_database()
            for process in self.processes.values():
                cleanup.callback(process.stop)
                process.spawn()
            for process in self.processes.values():
                process.wait_until_ready()
            self._cleanup = cleanup.pop_all()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._cleanup.close()

    def _build_environment(self) -> dict[str, str]:
        options = self.options
        public_host = options.lan_address or LOOPBACK
        environment = {
            **read_environment(),
            **build_environment(self.standins_url, options.smtp_port),
            "API_URL": f"http://{public_host}:{options.api_port}",
            "WEB_APP_URL": f"http://localhost:{options.web_port}",
            "EXTRA_ALLOWED_ORIGINS": ",".join(
                f"http://{host}:{options.web_port}" for host in (LOOPBACK, public_host)
            ),
            "PYTHONUNBUFFERED": "1",
        }
        if options.database_name:
            environment["DATABASE_URL"] = replace_database_name(
                environment["DATABASE_URL"], options.database_name
            )
        if options.has_private_redis:
            environment["REDIS_URL"] = f"redis://{LOOPBACK}:{self._redis_port}/0"
        return {**environment, **options.overrides}

    def _check_prerequisites(self) -> None:
        check_mysql(self.environment["DATABASE_URL"])
        if not self.options.has_private_redis:
            check_redis(self.environment["REDIS_URL"])
        elif not shutil.which("redis-server"):
            raise StackError("redis-server is not on PATH. Install Redis.")
        check_ports_free(self.options.api_port, self.options.standins_port)

    def _get_exchange_state_path(self) -> Path:
        return EXCHANGE_STATE_DIRECTORY / str(make_url(self.environment["DATABASE_URL"]).database)

    def _discard_data(self) -> None:
        drop_database(self.environment["DATABASE_URL"])
        self._get_exchange_state_path().unlink(missing_ok=True)

    def _migrate_database(self) -> None:
        create_database(self.environment["DATABASE_URL"])
        # A child process, because create_app rebinds the global extensions of a test process.
        command = [sys.executable, "-m", "flask", "--app", "tickwell.migrate", "db", "upgrade"]
        if subprocess.run(command, cwd=SERVER_DIRECTORY, env=self.environment).returncode:
            raise StackError("The migration failed. To discard the database, pass --fresh.")

    def _build_redis_command(self, state_directory: str) -> list[str]:
        command = ["redis-server", "--bind", LOOPBACK, "--port", str(self._redis_port)]
        return [*command, "--save", "", "--dir", state_directory, "--logfile", "redis.log"]

    def _define_processes(self, state_directory: str) -> list[ManagedProcess]:
        options, environment = self.options, self.environment
        bind_host = "0.0.0.0" if options.lan_address else LOOPBACK
        python = [sys.executable, "-m"]
        celery = [*python, "celery", "--quiet", f"--app={self.entry_module}:celery"]

        redis = self._build_redis_command(state_directory)
        standins = [*python, "dev.standins", f"--host={bind_host}"]
        standins += [f"--port={options.standins_port}", f"--smtp-port={options.smtp_port}"]
        if options.keeps_exchange_state:
            EXCHANGE_STATE_DIRECTORY.mkdir(exist_ok=True)
            standins += [f"--state-file={self._get_exchange_state_path()}"]
        api = [*python, "gunicorn", "--log-level=warning"]
        api += [f"--bind={bind_host}:{options.api_port}", "--graceful-timeout=1"]
        api += [f"{self.entry_module}:app"]
        beat = [*celery, "beat", f"--schedule={state_directory}/beat"]

        is_healthy = partial(is_api_healthy, self.api_url)
        processes = []
        if options.has_private_redis:
            # Redis must outlive the worker, which needs it to shut down.
            is_listening = partial(is_port_open, self._redis_port)
            processes.append(
                ManagedProcess(
                    "redis", redis, environment, is_listening, has_own_process_group=True
                )
            )
        processes += [
            ManagedProcess(
                "standins", standins, environment, lambda: is_port_open(options.standins_port)
            ),
            # gunicorn's gevent worker answers SIGINT with a traceback.
            ManagedProcess("api", api, environment, is_healthy, has_own_process_group=True),
        ]
        processes += self._define_workers(celery)
        return [*processes, ManagedProcess("beat", beat, environment)]

    def _define_workers(self, celery: list[str]) -> list[ManagedProcess]:
        def define_worker(name: str, concurrency: int, *arguments: str) -> ManagedProcess:
            command = [*celery, "worker", "--pool=gevent", f"--concurrency={concurrency}"]
            command += ["--without-gossip", "--without-mingle", "--without-heartbeat"]
            command += [f"--hostname={name}@%h", *arguments]
            return ManagedProcess(name, command, self.environment)

        names = ["worker", *(f"worker{n}" for n in range(2, self.options.worker_count + 1))]
        if not self.options.has_protection_worker:
            return [define_worker(name, WORKER_CONCURRENCY) for name in names]
        return [
            *(define_worker(n, WORKER_CONCURRENCY, f"--queues={DEFAULT_QUEUE}") for n in names),
            define_worker("protection", PROTECTION_CONCURRENCY, f"--queues={PROTECTION_QUEUE}"),
        ]


def is_api_healthy(api_url: str) -> bool:
    """An open port is not enough: gunicorn listens before its worker has loaded the application."""
    try:
        return requests.get(f"{api_url}/health", timeout=5).ok
    except requests.RequestException:
        return False
