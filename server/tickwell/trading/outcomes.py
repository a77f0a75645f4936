"""Ends a decision as completed, skipped or failed, and counts failures against its bot."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from sqlalchemy import bindparam, select
from sqlalchemy.orm import load_only

from tickwell.bots.models import Bot, BotState
from tickwell.decisions import failures
from tickwell.decisions.failures import Failure
from tickwell.decisions.models import Decision, DecisionStage, DecisionStatus
from tickwell.decisions.timeline import complete_decision, fail_decision, skip_decision
from tickwell.decisions.usage import record_model_usage
from tickwell.exchange.errors import ExchangeError, LimiterUnavailableError, RateLimitedError
from tickwell.extensions import db
from tickwell.observability.cycles import record_cycle_end
from tickwell.trading import execution
from tickwell.trading.claims import ClaimLostError, lock_claim
from tickwell.trading.states import count_failed_cycle

logger = logging.getLogger(__name__)

EXCHANGE_BUSY_NOTE = "Skipped: the exchange connection was busy."
# Only the model's and the exchange's failures lead to `error`, not the server's own.
UNCOUNTED_FAILURES = {failures.SERVER_ERROR, failures.INTERRUPTED}
LOCK_BOT = (
    select(Bot)
    .where(Bot.id == bindparam("bot_id"))
    # Other columns load on access. Each selected column costs CPU in the pure-Python driver.
    .options(load_only(Bot.user_id, Bot.state, Bot.run_id, Bot.consecutive_failure_count))
    .with_for_update()
    # Without autoflush, the decision's changes are written once, by the commit.
    .execution_options(populate_existing=True, autoflush=False)
)


class CycleFailedError(Exception):
    def __init__(self, failure: Failure) -> None:
        super().__init__(failure.reason)
        self.failure = failure


class CycleSkippedError(Exception):
    """The message is the note for the bot's owner."""


def classify_error(error: Exception, decision: Decision) -> Failure | str:
    """Return the failure that `error` stands for, or the note of a skipped cycle."""
    match error:
        case CycleFailedError():
            return error.failure
        case CycleSkippedError():
            return str(error)
        case execution.AccountBusyError() if decision.stage == DecisionStage.PLACING_ORDERS:
            return failures.INTERRUPTED
        case RateLimitedError() | execution.AccountBusyError():
            return failures.EXCHANGE_BUSY if decision.dry_run else EXCHANGE_BUSY_NOTE
        case ExchangeError() if not isinstance(error, LimiterUnavailableError):
            logger.warning("decision_id=%s failed with %r", decision.id, error)
            return failures.EXCHANGE_UNAVAILABLE
        case ClaimLostError():
            return failures.INTERRUPTED
    logger.error("decision_id=%s failed", decision.id, exc_info=error)
    return failures.SERVER_ERROR


@contextmanager
def record_outcome(decision: Decision) -> Iterator[None]:
    """End `decision` when the block ends. An exception discards what the block left uncommitted."""
    try:
        yield
    except Exception as error:
        db.session.rollback()
        end_decision(decision, classify_error(error, decision))
    else:
        end_decision(decision, None)


def end_decision(decision: Decision, problem: Failure | str | None) -> None:
    """Record `problem` (see `classify_error`). The commit publishes the result."""
    with suppress(ClaimLostError):
        bot = None if decision.dry_run else db.session.scalar(LOCK_BOT, {"bot_id": decision.bot_id})
        lock_claim(decision)
        if problem is None:
            complete_decision(decision)
        elif isinstance(problem, Failure):
            fail_decision(decision, problem)
        else:
            skip_decision(decision, problem)

        if bot is not None and decision.provider is not None:
            record_model_usage(decision)
        if bot is not None and bot.state == BotState.RUNNING and bot.run_id == decision.run_id:
            if decision.status == DecisionStatus.COMPLETED:
                bot.consecutive_failure_count = 0
            elif isinstance(problem, Failure) and problem not in UNCOUNTED_FAILURES:
                count_failed_cycle(bot, decision.id, problem)
    db.session.commit()
    record_cycle_end(decision)
