"""What a cycle costs in statements and bytes. `docs/performance.md` has the targets."""

from collections import Counter
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import event, func, select, update

from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.decisions.models import DecisionSnapshot
from tickwell.extensions import db
from tickwell.trading.cycle import run_cycle
from tickwell.trading.tasks import dispatch_due_ticks


@pytest.fixture
def count_statements(app, monkeypatch):
    """Return the number of statements that a call sends, by their first word."""

    def count_call_statements(function, *args):
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        with monkeypatch.context() as patch:
            for name in ("commit", "rollback"):
                record_calls(patch, db.engine.dialect, f"do_{name}", statements, name.upper())
            event.listen(db.engine, "before_cursor_execute", record_statement, named=True)
            function(*args)
            event.remove(db.engine, "before_cursor_execute", record_statement)
        return Counter(statement.split()[0] for statement in statements)

    return count_call_statements


def record_calls(patch, target, method_name, records, record):
    method = getattr(target, method_name)

    def record_and_call(*args):
        records.append(record)
        return method(*args)

    patch.setattr(target, method_name, record_and_call)


def make_ticks_due():
    db.session.execute(update(Bot).values(next_tick_at=utc_now()))
    db.session.commit()


def test_hold_cycle_sends_a_fixed_number_of_statements(trader, count_statements, monkeypatch):
    trader.start()
    decision_ids = []
    monkeypatch.setattr(run_cycle, "delay", decision_ids.append)
    make_ticks_due()
    dispatch_due_ticks.delay()

    counts = count_statements(run_cycle, *decision_ids)

    assert counts == {"SELECT": 16, "UPDATE": 6, "INSERT": 3, "COMMIT": 6}


def test_dispatcher_reads_and_commits_once_for_a_batch(
    trader, create_trader, count_statements, monkeypatch
):
    for each_trader in (trader, create_trader(trader.address), create_trader(trader.address)):
        each_trader.start()
    monkeypatch.setattr(run_cycle, "delay", lambda _: None)
    make_ticks_due()

    counts = count_statements(dispatch_due_ticks)

    assert counts == {"SELECT": 3, "UPDATE": 1, "INSERT": 1, "COMMIT": 1}


def test_next_input_takes_under_half_the_bytes_of_the_first(create_trader, connect_exchange):
    address = connect_exchange().account_address
    trader = create_trader(address, timeframes=["5m", "1h"], frequency_min=5)
    trader.start()

    with time_machine.travel(utc_now() + timedelta(minutes=5)):
        trader.run_tick()

    lengths = select(func.length(DecisionSnapshot.compressed_input))
    first_bytes, next_bytes = db.session.scalars(lengths.order_by(DecisionSnapshot.decision_id))
    assert next_bytes < first_bytes / 2
