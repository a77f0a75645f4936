"""The development stack on a temporary SQLite file and fakeredis. Nothing outlives it."""

import sys
import tempfile
from dataclasses import replace

from sqlalchemy import create_engine

import tickwell.app  # noqa: F401  Its imports declare every table.
from dev.prerequisites import check_ports_free
from dev.stack import DevelopmentStack, StackOptions
from tickwell.database import Model


class MemoryStack(DevelopmentStack):
    entry_module = "dev.memory.wsgi"

    def __init__(self, options: StackOptions) -> None:
        super().__init__(
            replace(
                options,
                has_private_redis=True,
                has_fresh_database=False,
                keeps_exchange_state=False,
            )
        )
        # A file, because the API and the worker are separate processes.
        database_directory = self._cleanup.enter_context(tempfile.TemporaryDirectory())
        self.environment["DATABASE_URL"] = f"sqlite+mysqllike:///{database_directory}/tickwell"

    def _check_prerequisites(self) -> None:
        check_ports_free(self.options.api_port, self.options.standins_port)

    def _migrate_database(self) -> None:
        engine = create_engine(self.environment["DATABASE_URL"])
        self._cleanup.callback(engine.dispose)
        with engine.connect() as connection:
            connection.exec_driver_sql("PRAGMA journal_mode = WAL")
        Model.metadata.create_all(engine)

    def _build_redis_command(self, state_directory: str) -> list[str]:
        return [sys.executable, "-m", "dev.memory.redis_server", str(self._redis_port)]
