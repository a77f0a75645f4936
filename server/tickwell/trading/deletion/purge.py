"""Deletes expired data in short transactions. An interrupted purge continues in the next run."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, delete, exists, select

from tickwell.accounts.models import User
from tickwell.bots.models import Bot
from tickwell.database import generate_id, utc_now
from tickwell.decisions.models import Decision
from tickwell.extensions import db, get_redis
from tickwell.ledger.models import EquityPoint, Ledger, Trade
from tickwell.notifications.models import Notification
from tickwell.trading import execution
from tickwell.trading.execution.lock import is_account_at
from tickwell.trading.reconciliation.schedule import delete_unreferenced_accounts

DELETED_BOT_RETENTION = timedelta(days=30)
DRY_RUN_RETENTION = timedelta(days=30)
NOTIFICATION_RETENTION = timedelta(days=90)
BATCH_SIZE = 500


def delete_in_batches(model: Any, *conditions: ColumnElement[bool]) -> None:
    query = select(model.id).where(*conditions).limit(BATCH_SIZE)
    while row_ids := db.session.scalars(query).all():
        db.session.execute(delete(model).where(model.id.in_(row_ids)))
        db.session.commit()


def list_deleted_bots(user_id: str) -> list[Bot]:
    """Return the deleted bots whose retention has not ended, most recently deleted first."""
    query = select(Bot).where(
        Bot.user_id == user_id, Bot.deleted_at > utc_now() - DELETED_BOT_RETENTION
    )
    return list(db.session.scalars(query.order_by(Bot.deleted_at.desc())))


def purge_expired_data() -> None:
    now = utc_now()
    expired_bots = select(Bot).where(Bot.deleted_at <= now - DELETED_BOT_RETENTION)
    for bot in db.session.scalars(expired_bots).all():
        purge_bot(bot)

    # Each condition names `bot_id` or `id`, so that an index serves it.
    for has_bot in (Decision.bot_id.is_(None), Decision.bot_id.in_(select(Bot.id))):
        delete_in_batches(
            Decision, has_bot, Decision.dry_run.expression, Decision.at <= now - DRY_RUN_RETENTION
        )
    delete_in_batches(Notification, Notification.id < generate_id(now - NOTIFICATION_RETENTION))


def purge_bot(bot: Bot) -> None:
    # The large tables go first, so that the final cascade is small.
    ledger_ids = select(Ledger.id).filter_by(bot_id=bot.id)
    delete_in_batches(Trade, Trade.bot_id == bot.id)
    delete_in_batches(EquityPoint, EquityPoint.ledger_id.in_(ledger_ids))
    delete_in_batches(Decision, Decision.bot_id == bot.id)
    delete_in_batches(
        Notification, Notification.user_id == bot.user_id, Notification.bot_id == bot.id
    )
    delete_in_batches(Bot, Bot.id == bot.id)


def list_deleted_user_ids() -> list[str]:
    return list(db.session.scalars(select(User.id).where(User.deleted_at.is_not(None))))


def purge_account(user_id: str) -> None:
    """Delete all that remains of a deleted account. Raises AccountBusyError."""
    has_running_cycle = exists().where(
        Decision.claim_expires_at > utc_now(), Decision.user_id == user_id
    )
    if db.session.scalar(select(has_running_cycle)):
        # The cycle still writes its outcome. `purge_deleted_accounts` repeats the attempt.
        return

    addresses = set(db.session.scalars(select(Ledger.address).filter_by(user_id=user_id)))
    for address in addresses:
        # Reconciliation writes these rows while it holds the lock.
        with execution.lock_account(address):
            ledger_ids = select(Ledger.id).filter_by(user_id=user_id, address=address)
            delete_in_batches(Trade, Trade.ledger_id.in_(ledger_ids))
            delete_in_batches(EquityPoint, EquityPoint.ledger_id.in_(ledger_ids))
            delete_in_batches(Ledger, Ledger.user_id == user_id, Ledger.address == address)
        delete_unreferenced_accounts(is_account_at(address))

    delete_in_batches(Decision, Decision.user_id == user_id)
    delete_in_batches(Notification, Notification.user_id == user_id)
    # Rate limit counters and measured response times.
    for key in get_redis().scan_iter(f"*{user_id}*", count=1000):
        get_redis().delete(key)
    delete_in_batches(User, User.id == user_id)
