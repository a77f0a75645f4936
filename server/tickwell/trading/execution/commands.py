"""What the owner can ask for outside a cycle.

A request is stored on its trades first. If the exchange fails, reconciliation finishes the work.
"""

from sqlalchemy import select

from tickwell.bots.models import Bot
from tickwell.extensions import db
from tickwell.ledger.models import CloseCause, Ledger, Trade
from tickwell.trading.execution.exits import request_entry_cancel, request_exit
from tickwell.trading.execution.lock import LockedAccount
from tickwell.trading.execution.synchronization import try_synchronize_account


def get_bot_address(bot: Bot) -> str | None:
    """Return the address of the bot's positions, or None if it has never been started."""
    return db.session.scalar(select(Ledger.address).filter_by(bot_id=bot.id, closed_at=None))


def cancel_resting_entries(account: LockedAccount, bot: Bot) -> None:
    trades = [trade for trade in account.list_active_trades(bot.id) if trade.resting_entry]
    for trade in trades:
        request_entry_cancel(trade)
    synchronize_trades(account, trades)


def close_positions(account: LockedAccount, bot: Bot, symbol: str | None = None) -> None:
    """Close the bot's position in `symbol`, or all of them, and cancel their entries."""
    trades = [t for t in account.list_active_trades(bot.id) if symbol in (None, t.symbol)]
    for trade in trades:
        request_exit(trade, CloseCause.OWNER)
    synchronize_trades(account, trades)


def cancel_entries_and_confirm_stops(account: LockedAccount, user_id: str) -> list[Trade]:
    """Try once to cancel the user's entries and confirm their stops. Returns what is active."""
    trades = [trade for trade in account.trades if trade.user_id == user_id]
    for trade in trades:
        request_entry_cancel(trade)
    synchronize_trades(account, trades)
    return [trade for trade in trades if trade.is_active]


def synchronize_trades(account: LockedAccount, trades: list[Trade]) -> None:
    if trades:
        account.commit()
        account.is_urgent = True
        try_synchronize_account(account, trades)
