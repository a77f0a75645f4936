from decimal import Decimal

import pytest
from celery.signals import worker_ready

from tests.support.execution import build_action, kill_process, open_long, rest_long
from tickwell.bots.models import BotState
from tickwell.extensions import db, get_redis


def list_kill_points(request_indexes):
    return [(index, is_after) for index in request_indexes for is_after in (False, True)]


@pytest.mark.parametrize(("request_index", "after_response"), list_kill_points(range(5, 13)))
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
