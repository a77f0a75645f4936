"""An address's lifetime limit on actions. Entries and stop moves leave enough for exits."""

from datetime import timedelta

from tickwell.database import utc_now
from tickwell.trading.execution.lock import LockedAccount

# Replacing a stop and a take-profit, every exit attempt, and the cancels that follow.
RESERVED_ACTIONS_PER_TRADE = 12
MAX_ESTIMATE_AGE = timedelta(days=1)
# A sweep reads it before MAX_ESTIMATE_AGE, so that an entry does not wait for the request.
SWEEP_ESTIMATE_AGE = timedelta(hours=22)
# Trading volume raises the limit, so a low estimate is read again sooner.
MAX_LOW_ESTIMATE_AGE = timedelta(minutes=5)


def has_spare_actions(account: LockedAccount) -> bool:
    """Whether one more trade fits beside those that are active. Raises ExchangeError."""
    required_count = RESERVED_ACTIONS_PER_TRADE * (len(account.list_active_trades()) + 2)
    is_low = account.row.remaining_action_count < required_count
    refresh_allowance(account, MAX_LOW_ESTIMATE_AGE if is_low else MAX_ESTIMATE_AGE)
    return account.row.remaining_action_count >= required_count


def refresh_allowance(account: LockedAccount, max_age: timedelta) -> None:
    """Read the allowance if its estimate is older than `max_age`. Raises ExchangeError."""
    row = account.row
    if row.action_allowance_read_at is None or utc_now() - row.action_allowance_read_at > max_age:
        client = account.prepare_read(is_priority=False)
        row.remaining_action_count = client.fetch_action_allowance(account.address).remaining_count
        row.action_allowance_read_at = utc_now()
