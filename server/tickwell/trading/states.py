"""Changes of a running bot's state. They touch no order and leave the commit to the caller."""

from tickwell.bots.models import Bot, BotState
from tickwell.decisions.failures import Failure
from tickwell.decisions.models import TimelineEvent
from tickwell.decisions.timeline import record_timeline_event
from tickwell.extensions import db
from tickwell.notifications.models import NotificationEvent
from tickwell.notifications.service import record_notification

MAX_CONSECUTIVE_FAILURE_COUNT = 3
OPEN_POSITIONS_NOTICE = "Open positions stay open, with their stops."
HALT_REASON = "The daily loss limit was reached. You can start again from 00:00 UTC."


def lock_bot_row(bot: Bot) -> None:
    """Reload `bot` and lock its row until the commit."""
    # A refresh discards changes that are not flushed.
    db.session.flush()
    db.session.refresh(bot, with_for_update=True)


def end_run(bot: Bot, state: BotState, reason: str | None) -> None:
    bot.state = state
    bot.state_reason = reason
    bot.next_tick_at = None


def stop_bot_row(bot: Bot, reason: str | None = None) -> None:
    """Stop a running bot. Without a `reason` the owner pressed Stop, which needs no notice."""
    lock_bot_row(bot)
    if bot.state != BotState.RUNNING:
        return
    end_run(bot, BotState.STOPPED, reason)
    if reason is not None:
        record_notification(
            bot.user_id,
            NotificationEvent.BOT_STOPPED,
            "Bot stopped",
            f"{bot.name}: {reason} {OPEN_POSITIONS_NOTICE}",
            bot_id=bot.id,
        )


def halt_bot(bot: Bot) -> None:
    lock_bot_row(bot)
    if bot.state != BotState.RUNNING:
        return
    end_run(bot, BotState.HALTED_BY_LIMIT, HALT_REASON)
    entry = record_timeline_event(bot, TimelineEvent.HALT, "The daily loss limit was reached.")
    record_notification(
        bot.user_id,
        NotificationEvent.HALTED_BY_LIMIT,
        "Bot halted: daily loss limit",
        f"{bot.name}: {HALT_REASON} {OPEN_POSITIONS_NOTICE}",
        bot_id=bot.id,
        decision_id=entry.id,
    )


def count_failed_cycle(bot: Bot, decision_id: str, failure: Failure) -> None:
    """Count a failure of the current run. The caller has locked the bot's row."""
    bot.consecutive_failure_count += 1
    if bot.consecutive_failure_count < MAX_CONSECUTIVE_FAILURE_COUNT:
        return
    reason = (
        f"{MAX_CONSECUTIVE_FAILURE_COUNT} decisions in a row failed. "
        f"{failure.message} {failure.next_step}"
    )
    end_run(bot, BotState.ERROR, reason)
    record_notification(
        bot.user_id,
        NotificationEvent.ERROR,
        "Bot stopped after repeated errors",
        f"{bot.name}: {reason} {OPEN_POSITIONS_NOTICE}",
        bot_id=bot.id,
        decision_id=decision_id,
    )
