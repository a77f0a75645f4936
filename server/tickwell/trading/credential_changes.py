"""Replaces and removes credentials, and stops the bots that depend on them."""

from contextlib import suppress

from sqlalchemy import ColumnElement, select

from tickwell.bots.models import Bot, BotState
from tickwell.credentials import exchange_connections, provider_keys
from tickwell.credentials.models import ExchangeConnection
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.ledger.models import Trade
from tickwell.ledger.queries import IS_ACTIVE_TRADE, has_active_trades, list_trades
from tickwell.live import publish_after_commit
from tickwell.trading import execution
from tickwell.trading.stopping import stop_bots

KEY_DELETED_REASON = "Its AI key was deleted."
DISCONNECTED_REASON = "Your exchange account was disconnected."
ACCOUNT_CHANGED_REASON = "Your exchange account was changed."


def list_user_bots(user_id: str, condition: ColumnElement[bool]) -> list[Bot]:
    return list(db.session.scalars(select(Bot).where(Bot.user_id == user_id, condition)))


def stop_running_bots(user_id: str, reason: str) -> None:
    stop_bots(list_user_bots(user_id, Bot.state == BotState.RUNNING), reason)


def remove_provider_key(user_id: str, key_id: str) -> None:
    provider_key = provider_keys.get_provider_key(user_id, key_id)
    bots = list_user_bots(user_id, Bot.provider_key_id == key_id)
    # The foreign key clears the bots' key, which the ORM does not see.
    for bot in bots:
        publish_after_commit(bot.describe_change())
    # Deleting first leaves no moment at which a bot could start with the key after being stopped.
    provider_keys.delete_provider_key(provider_key)
    stop_bots(bots, KEY_DELETED_REASON)


def replace_connection(
    user_id: str, account_address: str, api_wallet_private_key: str
) -> ExchangeConnection:
    """Verify and store a connection. A new wallet for the same address leaves bots running."""
    candidate = exchange_connections.verify_candidate(
        user_id, account_address, api_wallet_private_key
    )
    if not exchange_connections.can_store_connection(candidate):
        return candidate
    current = exchange_connections.find_connection(user_id)
    if current is None or current.account_address == candidate.account_address:
        return exchange_connections.store_connection(candidate)

    check_no_active_trades(user_id)
    stop_running_bots(user_id, ACCOUNT_CHANGED_REASON)
    # A cycle can have opened a position before its bot stopped.
    check_no_active_trades(user_id)
    connection = exchange_connections.store_connection(candidate)
    stop_running_bots(user_id, ACCOUNT_CHANGED_REASON)
    return connection


def check_no_active_trades(user_id: str) -> None:
    if has_active_trades(user_id=user_id):
        reason = "A bot has a position or an order on your current account. Close it first."
        raise ApiError(409, "position_open", reason, {"accountAddress": reason})


def remove_connection(user_id: str) -> list[str]:
    """Delete the key, whatever the exchange answers. Return a note on each trade that remains."""
    connection = exchange_connections.get_connection(user_id)
    stop_running_bots(user_id, DISCONNECTED_REASON)
    with (
        suppress(execution.AccountBusyError),
        execution.lock_account(connection.account_address) as account,
    ):
        execution.cancel_entries_and_confirm_stops(account, user_id)
    exchange_connections.delete_connection(connection)
    # A bot can have been started on another device meanwhile.
    stop_running_bots(user_id, DISCONNECTED_REASON)
    trades = list_trades(Trade.user_id == user_id, IS_ACTIVE_TRADE)
    return [note for trade in trades for note in describe_remainder(trade)]


def describe_remainder(trade: Trade) -> list[str]:
    notes = []
    if trade.size:
        protection = (
            "It has no confirmed stop: close it at the exchange."
            if trade.unprotected_since
            else "Its stop stays at the exchange."
        )
        size = f"{trade.size.normalize():f}"
        notes.append(
            f"A {trade.side} position of {size} {trade.symbol} is still open. {protection}"
        )
    if trade.resting_entry is not None:
        notes.append(
            f"A {trade.symbol} entry order could not be cancelled. Cancel it at the exchange."
        )
    return notes
