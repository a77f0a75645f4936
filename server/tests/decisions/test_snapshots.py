import random
from datetime import timedelta

import pytest
from sqlalchemy import delete, func, select

from tickwell.database import utc_now
from tickwell.decisions.models import Decision, DecisionSnapshot
from tickwell.decisions.snapshots import BASE_LIFETIME_TICKS, load_snapshot, store_model_input
from tickwell.extensions import db

INTERVAL = timedelta(minutes=5)
# Random, so that only a base can shorten it.
PROMPT = random.Random(0).randbytes(4_000).hex()


@pytest.fixture
def bot(create_bot):
    return create_bot()


@pytest.fixture
def store_input(bot):
    """Store the input of a decision that is `tick_index` ticks after the first."""
    start_at = utc_now()

    def store_decision_input(tick_index, text=PROMPT, context=None, **values):
        values = {"bot_id": bot.id, "at": start_at + INTERVAL * tick_index} | values
        decision = Decision(user_id=bot.user_id, **values)
        db.session.add(decision)
        db.session.flush()
        store_model_input(decision, context or {}, text, INTERVAL)
        return db.session.scalars(select(DecisionSnapshot).filter_by(decision_id=decision.id)).one()

    return store_decision_input


def test_input_that_depends_on_a_base_is_restored_exactly(store_input):
    store_input(0)
    text, context = f'{PROMPT}\r\n"1.10" \\ 📈\x00 ', {"b": 0.1 + 0.2, "a": [1e-7, None]}

    snapshot = load_snapshot(store_input(1, text, context).decision_id)

    assert (snapshot.model_input, snapshot.context_snapshot) == (text, context)


def test_text_that_the_base_has_is_not_stored_again(store_input):
    base, dependent = store_input(0), store_input(1, f"{PROMPT} and one new line")

    assert len(dependent.compressed_input) < 100 < len(base.compressed_input)


def test_inputs_depend_on_a_base_and_never_on_each_other(store_input):
    base, *dependents = (store_input(tick_index) for tick_index in range(4))

    assert {row.base_id for row in dependents} == {base.id}


def test_expired_base_is_replaced(store_input):
    store_input(0)

    new_base, dependent = store_input(BASE_LIFETIME_TICKS), store_input(BASE_LIFETIME_TICKS + 1)

    assert (new_base.base_id, dependent.base_id) == (None, new_base.id)


def test_input_of_another_bot_is_no_base(store_input, create_bot):
    store_input(0, bot_id=create_bot().id)

    assert store_input(1).base_id is None


def test_dry_run_is_no_base(store_input):
    store_input(0, dry_run=True)

    assert store_input(1).base_id is None


def test_dry_run_depends_on_no_base(store_input):
    store_input(0)

    assert store_input(1, dry_run=True).base_id is None


def test_deleting_a_base_leaves_no_unreadable_snapshot(store_input):
    base, _ = store_input(0), store_input(1)

    db.session.execute(delete(Decision).filter_by(id=base.decision_id))

    assert db.session.scalar(select(func.count(DecisionSnapshot.decision_id))) == 0
