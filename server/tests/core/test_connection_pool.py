from unittest.mock import Mock

import pytest
from sqlalchemy import NullPool, create_engine, func, select, text, update

from tickwell import connection_pool
from tickwell.accounts.models import User
from tickwell.extensions import db


def read_connection_id():
    connection_id = db.session.scalar(select(func.connection_id()))
    db.session.commit()
    return connection_id


@pytest.mark.usefixtures("app")
def test_idle_connection_that_the_server_closed_is_replaced(database_url, monkeypatch):
    monkeypatch.setattr(connection_pool, "MAX_IDLE_SECONDS_WITHOUT_PING", 0)
    connection_id = read_connection_id()
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        connection.execute(text(f"KILL {connection_id}"))

    assert read_connection_id() != connection_id


@pytest.mark.usefixtures("app")
def test_connection_that_was_just_used_is_not_pinged(monkeypatch):
    monkeypatch.setattr(connection_pool, "MAX_IDLE_SECONDS_WITHOUT_PING", 3600)
    monkeypatch.setattr(db.engine.dialect, "do_ping", Mock())

    read_connection_id()

    db.engine.dialect.do_ping.assert_not_called()


def test_uncommitted_write_does_not_reach_the_next_user_of_its_connection(app, user):
    db.session.commit()
    with app.app_context():
        db.session.execute(update(User).values(email="uncommitted@tickwell.test"))
        connection_id = db.session.scalar(select(func.connection_id()))

    assert read_connection_id() == connection_id
    assert db.session.scalar(select(User.email)) != "uncommitted@tickwell.test"
