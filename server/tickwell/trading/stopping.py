"""Stop, and the owner's closes.

The new state is committed first, so that a busy account or an exchange outage cannot keep a bot
running. The account lock is taken afterwards: once it is free, no entry is on its way.
"""

from collections.abc import Sequence
from contextlib import suppress

from tickwell.bots.models import Bot, BotState
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.ledger.models import Trade
from tickwell.ledger.queries import list_active_trades
from tickwell.trading import execution
from tickwell.trading.states import stop_bot_row


def stop_bots(bots: Sequence[Bot], reason: str | None = None) -> None:
    """Stop the bots and cancel their resting entries. Positions keep their stops."""
    for bot in bots:
        stop_bot_row(bot, reason)
        db.session.commit()
    for bot in bots:
        finish_stop(bot)


def finish_stop(bot: Bot) -> None:
    """Wait for an entry in flight, then cancel the resting entries of a bot that has stopped."""
    address = execution.get_bot_address(bot)
    if address is None:
        return
    # Reconciliation also cancels them, and after a lock timeout no earlier entry is still unsent.
    with suppress(execution.AccountBusyError), execution.lock_account(address) as account:
        db.session.refresh(bot)
        if bot.state != BotState.RUNNING:
            execution.cancel_resting_entries(account, bot)


def stop_by_owner(bots: Sequence[Bot], close_positions: bool) -> list[Trade]:
    """Return the positions and entries that remain."""
    stop_bots(bots)
    if close_positions:
        for bot in bots:
            close_trades(bot)
    return [trade for bot in bots for trade in list_active_trades(bot.id)]


def close_position(bot: Bot, symbol: str) -> list[Trade]:
    """Close one position, whatever the bot's state. Return the bot's trades that remain."""
    if all(trade.symbol != symbol for trade in list_active_trades(bot.id)):
        raise ApiError(404, "not_found", "This position is already closed.")
    close_trades(bot, symbol)
    return list_active_trades(bot.id)


def close_trades(bot: Bot, symbol: str | None = None) -> None:
    address = execution.get_bot_address(bot)
    if address is not None and list_active_trades(bot.id):
        with execution.lock_account(address) as account:
            execution.close_positions(account, bot, symbol)
