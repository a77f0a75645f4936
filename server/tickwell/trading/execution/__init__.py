"""Turns plans into exchange orders and keeps every position protected.

Start with `synchronization`: everything else records a desired state or serves that procedure.
"""

from tickwell.trading.execution.commands import (
    cancel_entries_and_confirm_stops,
    cancel_resting_entries,
    close_positions,
    get_bot_address,
)
from tickwell.trading.execution.lock import AccountBusyError, LockedAccount, lock_account
from tickwell.trading.execution.plans import execute_plans
from tickwell.trading.execution.results import Outcome, PlanResult
from tickwell.trading.execution.sweep import open_ledger
from tickwell.trading.execution.view import AccountView, peek_account_view, read_account_view

__all__ = [
    "AccountBusyError",
    "AccountView",
    "LockedAccount",
    "Outcome",
    "PlanResult",
    "cancel_entries_and_confirm_stops",
    "cancel_resting_entries",
    "close_positions",
    "execute_plans",
    "get_bot_address",
    "lock_account",
    "open_ledger",
    "peek_account_view",
    "read_account_view",
]
