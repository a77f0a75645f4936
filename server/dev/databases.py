"""Creates and drops the MySQL databases of development and test runs."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL, NullPool, create_engine, make_url


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    _execute_on_server(make_url(database_url), "CREATE DATABASE IF NOT EXISTS {} CHARSET utf8mb4")


def drop_database(database_url: str) -> None:
    _execute_on_server(make_url(database_url), "DROP DATABASE IF EXISTS {}")


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of an empty database on the server of `database_url`, then drop it."""
    temporary_url = replace_database_name(database_url, f"tickwell_tmp_{secrets.token_hex(4)}")
    create_database(temporary_url)
    try:
        yield temporary_url
    finally:
        drop_database(temporary_url)


def _execute_on_server(url: URL, statement_template: str) -> None:
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database)
    with engine.connect() as connection:
        connection.exec_driver_sql(statement_template.format(quoted_name))
