"""A SQLite dialect that runs the application's MySQL statements.

Reads outside a transaction see the latest commit, as under READ COMMITTED. A write or a locking
read takes SQLite's single write lock until the commit, which stands in for every row lock.
"""

import sqlite3
import time
from collections.abc import Callable
from decimal import Decimal
from typing import Any

from sqlalchemy import Dialect, Engine, Float, Numeric, event, type_coerce
from sqlalchemy.dialects.sqlite.base import SQLiteCompiler, SQLiteTypeCompiler
from sqlalchemy.dialects.sqlite.pysqlite import SQLiteDialect_pysqlite

LOCKING_READ_MARKER = " /* FOR UPDATE */"
LOCK_TIMEOUT_SECONDS = 30
LOCK_POLL_SECONDS = 0.005
DECIMAL_PLACES = 12


class ShortestDecimal(Numeric):
    """SQLite stores a float. Its shortest representation reads 0.1 back as exactly 0.1."""

    def result_processor(self, dialect: Dialect, coltype: object) -> Callable[[Any], Any]:
        return lambda value: None if value is None else round(Decimal(str(value)), DECIMAL_PLACES)


class TypeCompiler(SQLiteTypeCompiler):
    def visit_MEDIUMBLOB(self, type_: Any, **options: Any) -> str:  # noqa: N802
        return "BLOB"

    def visit_big_integer(self, type_: Any, **options: Any) -> str:
        # Only a primary key of exactly this type increments by itself.
        return "INTEGER"


class StatementCompiler(SQLiteCompiler):
    def visit_select(self, *args: Any, **options: Any) -> str:
        return super().visit_select(*args, **options).replace("SELECT STRAIGHT_JOIN ", "SELECT ")

    def visit_json_arrayagg_func(self, function: Any, **options: Any) -> str:
        return f"json_group_array{self.function_argspec(function, **options)}"

    def for_update_clause(self, select: Any, **options: Any) -> str:
        return LOCKING_READ_MARKER

    def visit_on_duplicate_key_update(self, clause: Any, **options: Any) -> str:
        columns = clause.inserted_alias.columns
        assignments = ", ".join(
            f"{self.preparer.quote(name)} = {self.process(type_coerce(value, columns[name].type))}"
            for name, value in clause.update.items()
        )
        # SQLite's name for the row that was to be inserted.
        return f"ON CONFLICT DO UPDATE SET {assignments}".replace(" inserted.", " excluded.")


class MySqlLikeDialect(SQLiteDialect_pysqlite):
    supports_statement_cache = True
    statement_compiler = StatementCompiler
    type_compiler_cls = TypeCompiler
    colspecs = SQLiteDialect_pysqlite.colspecs | {Numeric: ShortestDecimal, Float: Float}

    def connect(self, *args: Any, **kwargs: Any) -> sqlite3.Connection:
        kwargs.pop("conv", None)  # An option of PyMySQL.
        # SQLite's own wait blocks every greenlet, the lock's holder included, so it is short.
        connection = sqlite3.connect(*args, **kwargs, isolation_level=None, timeout=0.02)
        connection.executescript("PRAGMA foreign_keys = ON; PRAGMA synchronous = OFF")
        return connection

    def get_isolation_level_values(self, dbapi_connection: Any) -> list[str]:
        return ["READ COMMITTED"]

    def set_isolation_level(self, dbapi_connection: Any, level: str) -> None:
        """`lock_before_write` provides the only level."""

    @classmethod
    def engine_created(cls, engine: Engine) -> None:
        event.listen(engine, "before_cursor_execute", lock_before_write)


def lock_before_write(connection: Any, cursor: sqlite3.Cursor, statement: str, *_: Any) -> None:
    is_plain_read = statement.startswith(("SELECT", "WITH", "PRAGMA"))
    needs_lock = not is_plain_read or LOCKING_READ_MARKER in statement
    deadline = time.monotonic() + LOCK_TIMEOUT_SECONDS
    while needs_lock and not cursor.connection.in_transaction:
        try:
            cursor.execute("BEGIN IMMEDIATE")
        except sqlite3.OperationalError:
            if time.monotonic() > deadline:
                raise
            time.sleep(LOCK_POLL_SECONDS)
