"""Runs AccountMachine. For a long run, set STATEFUL_EXAMPLE_COUNT."""

import os
from decimal import Decimal

import pytest
from hypothesis import Phase, settings
from hypothesis.stateful import (
    run_state_machine_as_test,
)
from sqlalchemy import delete

from tests.trading.execution.account_machine import AccountMachine
from tickwell.bots.models import Bot
from tickwell.extensions import db, get_redis
from tickwell.ledger.models import TradingAccount

EXAMPLE_COUNT = int(os.environ.get("STATEFUL_EXAMPLE_COUNT", "2"))
STEP_COUNT = 25
# The two values of each behaviour that the exchange does not document.
OPTION_VALUES = {
    "duplicate_open_cloid": ("accept", "reject"),
    "oversized_reduce_only": ("clamp", "reject"),
    "small_full_close": ("accept", "reject"),
    "validation_error_scope": ("item", "batch"),
    "partial_ioc_children": ("canceled", "active"),
    "cancels_triggers_when_flat": (False, True),
    "trigger_while_flat": ("reject", "accept"),
    "crossed_trigger": ("fire", "reject"),
    "oid_after_trigger": ("same", "new"),
    "limit_price_bounds_market_trigger": (True, False),
    "position_tpsl_scales": (False, True),
}
# Each option has both values in these runs, and adjacent options have every pair of values.
OPTION_PATTERNS = [(0, 0), (1, 1), (0, 1), (1, 0)]


def clear_trading_records():
    db.session.rollback()
    for model in (Bot, TradingAccount):
        db.session.execute(delete(model))
    db.session.commit()
    get_redis().flushdb()


@pytest.mark.parametrize("option_pattern", OPTION_PATTERNS)
def test_invariants_hold_and_the_ledger_matches_the_exchange(
    standins, create_account_driver, start_bot_driver, option_pattern
):
    options = {
        name: values[option_pattern[index % 2]]
        for index, (name, values) in enumerate(OPTION_VALUES.items())
    }

    def create_machine():
        clear_trading_records()
        standins.reset()
        standins.exchange.set_options(**options)
        account = create_account_driver(equity_usd=100_000)
        bots = [start_bot_driver(account, take_profit_pct=pct) for pct in (None, Decimal(4))]
        return AccountMachine(account, bots)

    run_settings = settings(
        max_examples=EXAMPLE_COUNT, stateful_step_count=STEP_COUNT, phases=[Phase.generate]
    )
    run_state_machine_as_test(create_machine, settings=run_settings)
