"""Skips a cycle whose bot has stopped or changed host since its tick."""

from sqlalchemy import bindparam, select

from tickwell.bots.models import Bot, BotState
from tickwell.decisions.models import Decision
from tickwell.extensions import db
from tickwell.hosts.models import Lease
from tickwell.trading.outcomes import CycleSkippedError

RUN_ENDED_NOTE = "The bot stopped before this decision was carried out. No order was sent."
LEASE_LOST_NOTE = "The bot changed host before this decision was carried out. No order was sent."

SELECT_RUN = (
    select(Bot.state, Bot.run_id, Bot.version, Lease.token)
    .outerjoin(Lease, Lease.bot_id == Bot.id)
    .where(Bot.id == bindparam("bot_id"))
)


def require_same_run(bot: Bot, decision: Decision, allowed_states: set[BotState]) -> None:
    """Also reloads `bot` if its state or its settings have changed."""
    state, run_id, version, lease_token = db.session.execute(SELECT_RUN, {"bot_id": bot.id}).one()
    if (state, run_id, version) != (bot.state, bot.run_id, bot.version):
        db.session.refresh(bot)
    if bot.run_id != decision.run_id or bot.state not in allowed_states:
        raise CycleSkippedError(RUN_ENDED_NOTE)
    if lease_token != decision.lease_token:
        raise CycleSkippedError(LEASE_LOST_NOTE)
