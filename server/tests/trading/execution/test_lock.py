from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress

import pytest
from sqlalchemy import event, select, update

from tests.support.execution import open_long
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.ledger.models import TradingAccount
from tickwell.trading.execution import AccountBusyError, lock_account
from tickwell.trading.execution.lock import LOCK_LIFETIME, RENEWAL_INTERVAL, acquire_lock
from tickwell.trading.execution.order_status import EXPIRY_MARGIN
from tickwell.trading.execution.sending import ACTION_LIFETIME

ADDRESS = "0x" + "1" * 40


def test_second_holder_is_refused(app):
    with lock_account(ADDRESS), app.app_context(), pytest.raises(AccountBusyError):
        acquire_lock(ADDRESS, wait_seconds=0)


def test_lock_is_released_after_an_error(app):
    with pytest.raises(ZeroDivisionError), lock_account(ADDRESS):
        raise ZeroDivisionError

    assert acquire_lock(ADDRESS, wait_seconds=0).address == ADDRESS


def test_nonces_increase_across_holders_within_one_millisecond(app, frozen_clock):
    with lock_account(ADDRESS) as account:
        first_nonce = account.allocate_nonce()

    with app.app_context(), lock_account(ADDRESS) as account:
        assert account.allocate_nonce() == first_nonce + 1


def test_concurrent_holders_never_share_a_nonce(app, frozen_clock):
    def allocate_nonce(_):
        with app.app_context(), lock_account(ADDRESS) as account:
            return account.allocate_nonce()

    with ThreadPoolExecutor(4) as pool:
        assert len(set(pool.map(allocate_nonce, range(12)))) == 12


def test_two_bots_that_enter_one_symbol_at_once_open_one_position(
    app, account_driver, bot_driver, start_bot_driver
):
    def open_position(driver):
        with app.app_context():
            return driver.decide(open_long())

    with ThreadPoolExecutor(2) as pool:
        list(pool.map(open_position, [bot_driver, start_bot_driver(account_driver)]))

    assert account_driver.get_position() == 1


def test_process_that_lost_the_lock_sends_no_entry(app, account_driver, bot_driver):
    def stall_until_taken_over():
        account_driver.advance_clock(LOCK_LIFETIME.total_seconds() + 1)
        with app.app_context():
            acquire_lock(account_driver.address, wait_seconds=0)
        return True

    with pytest.raises(AccountBusyError):
        bot_driver.decide(open_long(), may_enter=stall_until_taken_over)

    assert account_driver.list_orders() == []
    assert bot_driver.list_trades() == []


def test_actions_of_a_holder_expire_before_its_lock():
    assert ACTION_LIFETIME + EXPIRY_MARGIN < LOCK_LIFETIME


def test_reads_keep_the_lock_beyond_its_lifetime(app, frozen_clock):
    with lock_account(ADDRESS) as account:
        for _ in range(LOCK_LIFETIME // RENEWAL_INTERVAL + 1):
            frozen_clock.shift(RENEWAL_INTERVAL)
            account.prepare_read()

        with app.app_context(), pytest.raises(AccountBusyError):
            acquire_lock(ADDRESS, wait_seconds=0)


def test_read_holds_no_database_connection(app):
    with lock_account(ADDRESS) as account:
        db.session.connection()

        account.prepare_read()

        assert not db.session().in_transaction()


def test_error_discards_uncommitted_changes_of_the_account(app):
    with suppress(ZeroDivisionError), lock_account(ADDRESS) as account:
        account.row.equity_usd = 5
        raise ZeroDivisionError

    assert acquire_lock(ADDRESS, wait_seconds=0).row.equity_usd == 0


def test_process_that_lost_the_lock_runs_no_further_statement(app, frozen_clock):
    results = []

    with suppress(AccountBusyError), lock_account(ADDRESS):
        frozen_clock.shift(2 * LOCK_LIFETIME)
        with app.app_context():
            acquire_lock(ADDRESS, wait_seconds=0)
        results.append(db.session.scalar(select(1)))

    assert results == []


@contextmanager
def stall_in_transaction(account_driver):
    """Yield a holder that has written its ledger, while the next one writes the account's row."""
    with suppress(AccountBusyError), lock_account(account_driver.address) as account:
        account.ledgers[0].fees_usd += 1
        db.session.flush()
        account_driver.clock.shift(2 * LOCK_LIFETIME)
        with db.engine.begin() as next_holder:
            next_holder.execute(update(TradingAccount).values(lock_token="next"))
            yield account


def test_holder_that_stalled_in_a_transaction_does_not_wait_to_commit(account_driver, bot_driver):
    with stall_in_transaction(account_driver) as account, pytest.raises(AccountBusyError):
        account.commit()


def test_holder_that_stalled_in_a_transaction_writes_no_more(account_driver, bot_driver):
    with stall_in_transaction(account_driver) as account:
        account.ledgers[0].fees_usd += 1

        with pytest.raises(AccountBusyError):
            db.session.flush()


def test_slow_request_keeps_a_lock_that_nobody_took(account_driver, bot_driver):
    with lock_account(account_driver.address) as account:
        account_driver.clock.shift(2 * LOCK_LIFETIME)
        account.ledgers[0].fees_usd += 1
        db.session.flush()

    assert bot_driver.get_ledger().fees_usd == 1


@contextmanager
def delay_checkouts(clock):
    def wait_for_pool(*_):
        clock.shift(2 * LOCK_LIFETIME)

    event.listen(db.engine, "checkout", wait_for_pool)
    try:
        yield
    finally:
        event.remove(db.engine, "checkout", wait_for_pool)


def read_lock_expiry():
    with db.engine.connect() as connection:
        return connection.scalar(select(TradingAccount.lock_expires_at))


def test_wait_for_a_connection_does_not_shorten_a_new_lock(app, frozen_clock):
    with delay_checkouts(frozen_clock):
        acquire_lock(ADDRESS, wait_seconds=0)

    assert read_lock_expiry() == utc_now() + LOCK_LIFETIME


def test_wait_for_a_connection_does_not_shorten_a_renewal(app, frozen_clock):
    with lock_account(ADDRESS) as account:
        with delay_checkouts(frozen_clock):
            account.commit()

        assert read_lock_expiry() == utc_now() + LOCK_LIFETIME
