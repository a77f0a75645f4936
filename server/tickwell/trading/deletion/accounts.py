"""Account deletion. Keys, sign-ins and the e-mail address go at once; `purge.py` does the rest."""

from contextlib import suppress

from redis import RedisError
from sqlalchemy import delete, update

from tickwell.accounts.models import SignInLink, User
from tickwell.accounts.sessions import revoke_user_sessions
from tickwell.bots.models import Bot
from tickwell.bots.service import list_bots
from tickwell.credentials import exchange_connections, model_cache, provider_keys
from tickwell.credentials.models import ExchangeConnection, ProviderKey
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.ledger.models import Trade
from tickwell.ledger.queries import IS_ACTIVE_TRADE, list_trades
from tickwell.notifications.messenger.links import unlink_chat
from tickwell.trading.credential_changes import describe_remainder, remove_connection
from tickwell.trading.execution.lock import is_account_at
from tickwell.trading.reconciliation.schedule import delete_unreferenced_accounts
from tickwell.trading.stopping import stop_bots


def list_open_trades(user_id: str) -> list[Trade]:
    return list_trades(Trade.user_id == user_id, IS_ACTIVE_TRADE)


def delete_account(user: User) -> list[str]:
    """Delete the account, whatever the exchange answers. Return a note on each remaining trade."""
    stop_bots(list_bots(user))
    if connection := exchange_connections.find_connection(user.id):
        remove_connection(user.id)
        delete_unreferenced_accounts(is_account_at(connection.account_address))
    notes = [note for trade in list_open_trades(user.id) for note in describe_remainder(trade)]

    deleted_keys = provider_keys.list_provider_keys(user.id)
    unlink_chat(user)
    erase_identity(user)
    revoke_user_sessions(user)
    # The owner needs `notes` even if Redis is down, and a model list expires within an hour.
    with suppress(RedisError):
        for provider_key in deleted_keys:
            model_cache.delete_models(provider_key)
    return notes


def erase_identity(user: User) -> None:
    """Leave the commit to the caller, so that the sessions end in the same transaction."""
    now = utc_now()
    db.session.execute(
        update(Bot).filter_by(user_id=user.id).values(deleted_at=now, is_public=False)
    )
    db.session.execute(delete(ProviderKey).filter_by(user_id=user.id))
    # Another device can have connected an account since `remove_connection`.
    db.session.execute(delete(ExchangeConnection).filter_by(user_id=user.id))
    db.session.execute(delete(SignInLink).filter_by(email=user.email))
    # The column is unique, and an id is not an address that can sign in.
    user.email = user.id
    user.deleted_at = now
