"""Database connections. A cycle has many short transactions, so a checkout costs no round trip."""

import time
from datetime import datetime
from typing import Any

from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import Engine, event
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry

# The pool serves waiters in no order. In a burst, 30 s would fail cycles whose claims still hold.
POOL_TIMEOUT_SECONDS = 120
# Shorter than any restart of the database, so a connection from before one is always pinged.
MAX_IDLE_SECONDS_WITHOUT_PING = 0.25
CHECKED_IN_AT_KEY = "checked_in_at"


def build_engine_options(pool_size: int) -> dict[str, Any]:
    return {
        # Each statement sees the latest commit, which claims and locks rely on.
        "isolation_level": "READ COMMITTED",
        "pool_size": pool_size,
        # An overflow connection is closed after each use, and PyMySQL loads the CA store to open
        # one, which costs as much CPU as a whole cycle.
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        # The connection that was used last is the least likely to need a ping.
        "pool_use_lifo": True,
        # A session commits or rolls back before it returns its connection, at the latest when the
        # application context ends. The default would send another ROLLBACK after each COMMIT.
        "pool_reset_on_return": None,
        # Keeps ciphertexts and e-mail addresses out of exception messages.
        "hide_parameters": True,
        # PyMySQL's own parser, a regular expression, is the largest cost of reading a row.
        "connect_args": {"conv": {**conversions, FIELD_TYPE.DATETIME: datetime.fromisoformat}},
    }


def ping_idle_connections(engine: Engine) -> None:
    """Replace dead connections at checkout like `pool_pre_ping`, which pings at every checkout."""

    @event.listens_for(engine, "checkin")
    def record_checkin(connection: Any, entry: ConnectionPoolEntry) -> None:
        if connection is not None:
            entry.info[CHECKED_IN_AT_KEY] = time.monotonic()

    @event.listens_for(engine, "checkout")
    def ping_if_idle(connection: Any, entry: ConnectionPoolEntry, proxy: Any) -> None:
        now = time.monotonic()
        if now - entry.info.get(CHECKED_IN_AT_KEY, now) < MAX_IDLE_SECONDS_WITHOUT_PING:
            return
        try:
            engine.dialect.do_ping(connection)
        except engine.dialect.loaded_dbapi.Error as error:
            raise InvalidatePoolError from error
