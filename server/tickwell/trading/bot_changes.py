"""Edits and deletions of a bot, which can stop it or be refused because of what it holds."""

from typing import Any

from tickwell.bots.models import Bot, BotState
from tickwell.bots.service import update_bot
from tickwell.bots.settings import RISK_FIELDS
from tickwell.database import utc_now
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.ledger.queries import has_active_trades
from tickwell.trading.states import lock_bot_row, stop_bot_row
from tickwell.trading.stopping import finish_stop


def edit_bot(bot: Bot, base_version: int, changes: dict[str, Any]) -> Bot:
    changed_names = update_bot(bot, base_version, changes)
    stop_reason = get_stop_reason(bot, changed_names)
    if stop_reason is not None:
        stop_bot_row(bot, stop_reason)
    db.session.commit()
    if stop_reason is not None:
        finish_stop(bot)
    return bot


def get_stop_reason(bot: Bot, changed_names: set[str]) -> str | None:
    if bot.state != BotState.RUNNING:
        return None
    if changed_names & RISK_FIELDS:
        return "Its risk settings were changed."
    if bot.provider_key_id is None or bot.model is None:
        return "Its AI key or model was removed."
    return None


def delete_bot(bot: Bot) -> None:
    """Hide the bot. Its timeline stays readable until it is purged."""
    lock_bot_row(bot)
    if bot.state == BotState.RUNNING:
        raise ApiError(409, "bot_running", "Stop this bot before you delete it.")
    if has_active_trades(bot_id=bot.id):
        raise ApiError(409, "position_open", "Close this bot’s positions before you delete it.")
    bot.deleted_at = utc_now()
    db.session.commit()
