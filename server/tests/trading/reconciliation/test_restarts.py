from datetime import timedelta
from decimal import Decimal

import pytest
from celery.signals import worker_ready
from sqlalchemy import update

from tests.support.execution import build_action, kill_process, open_long, rest_long
from tickwell.bots.models import BotState
from tickwell.database import utc_now
from tickwell.extensions import db, get_redis
from tickwell.ledger.models import TradingAccount
from tickwell.trading.cycle import run_cycle
from tickwell.trading.execution import triggers
from tickwell.trading.execution.lock import LOCK_LIFETIME, is_account_at, lock_account
from tickwell.trading.reconciliation import price_watch, schedule, tasks
from tickwell.worker import DEFAULT_QUEUE, PROTECTION_QUEUE


def list_kill_points(request_indexes):
    return [(index, is_after) for index in request_indexes for is_after in (False, True)]


@pytest.mark.parametrize(("request_index", "after_response"), list_kill_points(range(4, 12)))
def test_partial_fill_is_protected_after_a_crash_at_any_request(
    account_driver, bot_driver, request_index, after_response
):
    account_driver.exchange.add_fault("partialFill", order_kind="entry")

    with kill_process(request_index, after_response=after_response):
        bot_driver.decide(open_long())
    account_driver.run_beat()

    size = account_driver.get_position()
    assert bot_driver.get_trade().size == size
    assert account_driver.list_triggers() == ([(size, 1_900)] if size else [])


@pytest.mark.parametrize(("request_index", "after_response"), list_kill_points(range(3, 9)))
def test_partial_close_completes_once_after_a_crash_at_any_request(
    account_driver, bot_driver, request_index, after_response
):
    bot_driver.decide(open_long())

    with kill_process(request_index, after_response=after_response):
        bot_driver.decide(build_action("close", close_pct=25))
    account_driver.run_beat(20)

    assert account_driver.get_position() == bot_driver.get_trade().size == Decimal("0.75")
    assert account_driver.list_triggers() == [(Decimal("0.75"), 1_900)]


def test_worker_start_reconciles_at_once(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.trade_manually(-1)

    worker_ready.send(sender=None)

    assert bot_driver.get_trade().size == 0


def test_entry_is_cancelled_if_the_process_that_stopped_its_bot_died(account_driver, bot_driver):
    bot_driver.decide(rest_long())
    bot_driver.get_bot().state = BotState.STOPPED
    db.session.commit()

    account_driver.run_beat()

    assert account_driver.list_orders(status="open") == []


def test_losing_redis_loses_no_check(account_driver, bot_driver):
    account_driver.exchange.add_fault("serverError", request_type="orderStatus")
    bot_driver.decide(open_long())

    get_redis().flushdb()
    account_driver.run_beat()

    assert bot_driver.get_trade().size == 1


def test_account_is_checked_as_soon_as_the_lock_of_a_crashed_process_expires(
    account_driver, bot_driver
):
    bot_driver.decide(open_long())
    account_driver.trade_manually(-1)
    with kill_process(0, after_response=True):
        bot_driver.read_view()

    account_driver.run_beat(LOCK_LIFETIME.seconds + 1)

    assert bot_driver.get_trade().size == 0


def test_stop_that_was_lost_in_a_crash_is_replaced_by_the_first_check(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.exchange.cancel_order(
        account_driver.address, account_driver.list_orders("stop")[0]["oid"]
    )
    # The status of the stop and the state precede its replacement.
    with kill_process(2, after_response=False):
        bot_driver.read_view()

    account_driver.run_beat(LOCK_LIFETIME.seconds + 1)

    assert account_driver.list_triggers() == [(1, 1_900)]


def test_stop_is_replaced_after_an_error_in_the_cycle_that_found_it_missing(
    account_driver, bot_driver
):
    bot_driver.decide(open_long())
    account_driver.exchange.cancel_order(
        account_driver.address, account_driver.list_orders("stop")[0]["oid"]
    )
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(triggers, "place_stop", lambda *_: 1 / 0)
        with pytest.raises(ZeroDivisionError):
            bot_driver.read_view()

    account_driver.run_beat(2)

    assert account_driver.list_triggers() == [(1, 1_900)]


def test_open_transaction_on_one_account_delays_no_check_of_another(app):
    stalled_address, other_address = "0x" + "1" * 40, "0x" + "2" * 40
    for address in (stalled_address, other_address):
        with lock_account(address) as account:
            account.row.next_check_at = utc_now()

    with db.engine.begin() as stalled_process:
        stalled_process.execute(
            update(TradingAccount).where(is_account_at(stalled_address)).values(last_nonce=1)
        )

        assert schedule.claim_due_addresses() == [other_address]


def test_worker_start_spreads_its_checks_and_begins_with_trades(account_driver, bot_driver):
    bot_driver.decide(open_long())
    flat_address = "0x" + "0" * 40
    with lock_account(flat_address) as flat_account:
        flat_account.row.next_check_at = utc_now() + timedelta(minutes=1)

    schedule.schedule_accounts_in_use()

    assert schedule.claim_due_addresses() == [account_driver.address]


def test_prices_are_evaluated_again_after_a_failure(account_driver, bot_driver):
    bot_driver.decide(open_long())
    account_driver.set_price(1_890)
    account_driver.advance_clock(10)
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(price_watch, "find_affected_addresses", lambda _: 1 / 0)
        with pytest.raises(ZeroDivisionError):
            tasks.watch_mark_prices.delay()

    account_driver.run_beat(2)

    assert bot_driver.get_trade().size == 0


@pytest.mark.parametrize(
    ("task", "expected_queue"),
    [
        (tasks.dispatch_due_checks, PROTECTION_QUEUE),
        (tasks.watch_mark_prices, PROTECTION_QUEUE),
        (tasks.reconcile_account, PROTECTION_QUEUE),
        (run_cycle, DEFAULT_QUEUE),
    ],
)
def test_checks_and_cycles_have_separate_queues(app, task, expected_queue):
    router = app.extensions["celery"].amqp.router

    assert router.route({}, task.name)["queue"].name == expected_queue
