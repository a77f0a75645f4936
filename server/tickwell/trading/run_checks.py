"""Skips a cycle whose bot has stopped or changed host since its tick."""

from tickwell.bots.models import Bot, BotState
from tickwell.decisions.models import Decision
from tickwell.extensions import db
from tickwell.trading.claims import (
    has_current_lease,
)
from tickwell.trading.outcomes import CycleSkippedError

RUN_ENDED_NOTE = "The bot stopped before this decision was carried out. No order was sent."
LEASE_LOST_NOTE = "The bot changed host before this decision was carried out. No order was sent."


def require_same_run(bot: Bot, decision: Decision, allowed_states: set[BotState]) -> None:
    db.session.refresh(bot)
    if bot.run_id != decision.run_id or bot.state not in allowed_states:
        raise CycleSkippedError(RUN_ENDED_NOTE)
    require_current_lease(decision)


def require_current_lease(decision: Decision) -> None:
    if not has_current_lease(decision):
        raise CycleSkippedError(LEASE_LOST_NOTE)
