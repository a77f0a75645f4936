"""Writes finished timeline entries. The caller commits."""

from datetime import datetime

from sqlalchemy import bindparam
from sqlalchemy.orm import load_only

from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.decisions.failures import Failure
from tickwell.decisions.models import Decision, DecisionKind, DecisionStatus, TimelineEvent
from tickwell.decisions.queries import select_timeline
from tickwell.extensions import db
from tickwell.risk.validation import Validation

NOTICE_EVENTS = {
    TimelineEvent.HALT,
    TimelineEvent.SKIPPED_TICK,
    TimelineEvent.HOST_TAKEOVER,
    TimelineEvent.HOST_HANDBACK,
    TimelineEvent.HOST_MOVED,
    TimelineEvent.HOST_OFFLINE,
}
HOLD_RUN_COLUMNS = (
    Decision.user_id,
    Decision.bot_id,
    Decision.kind,
    Decision.hold_count,
    Decision.holding_since,
)
SELECT_PREVIOUS_ENTRY = (
    select_timeline(bindparam("bot_id"))
    .where(Decision.at < bindparam("at"))
    .order_by(Decision.at.desc())
    .limit(1)
    .options(load_only(*HOLD_RUN_COLUMNS))
    # The hold is then written once, with its count.
    .execution_options(autoflush=False)
)


def record_timeline_event(
    bot: Bot,
    event: TimelineEvent,
    text: str,
    symbol: str | None = None,
    at: datetime | None = None,
) -> Decision:
    """Add an entry that is not a model's decision. `text` is public if the bot is.

    Orders whose `decision_id` is the returned entry's id are shown under it.
    """
    is_skipped = event == TimelineEvent.SKIPPED_TICK
    entry = Decision(
        user_id=bot.user_id,
        bot_id=bot.id,
        at=at or utc_now(),
        event=event,
        symbol=symbol,
        status=DecisionStatus.SKIPPED if is_skipped else DecisionStatus.COMPLETED,
        kind=DecisionKind.NOTICE if event in NOTICE_EVENTS else DecisionKind.TRADE,
        summary=text,
        notes=[text] if is_skipped else [],
    )
    db.session.add(entry)
    db.session.flush()
    return entry


def complete_decision(decision: Decision) -> None:
    if not decision.action:
        finish_decision(decision, DecisionStatus.COMPLETED, DecisionKind.HOLD)
        extend_hold_run(decision)
    elif decision.validation == Validation.REJECTED:
        finish_decision(decision, DecisionStatus.COMPLETED, DecisionKind.REJECTED)
    else:
        finish_decision(decision, DecisionStatus.COMPLETED, DecisionKind.TRADE)


def fail_decision(decision: Decision, failure: Failure) -> None:
    finish_decision(decision, DecisionStatus.FAILED, DecisionKind.ERROR)
    decision.failure_reason = failure.reason
    decision.failure_message = failure.message
    decision.next_step = failure.next_step


def skip_decision(decision: Decision, note: str) -> None:
    finish_decision(decision, DecisionStatus.SKIPPED, DecisionKind.NOTICE)
    decision.notes = [*decision.notes, note]
    decision.summary = decision.summary or note


def finish_decision(decision: Decision, status: DecisionStatus, kind: DecisionKind) -> None:
    decision.status = status
    decision.kind = kind
    decision.stage = None
    decision.claim_expires_at = None


def extend_hold_run(hold: Decision) -> None:
    hold.hold_count, hold.holding_since = 1, hold.at
    if hold.dry_run or hold.bot_id is None:
        return
    previous = db.session.scalar(SELECT_PREVIOUS_ENTRY, {"bot_id": hold.bot_id, "at": hold.at})
    if previous is not None and previous.kind == DecisionKind.HOLD:
        previous.is_collapsed = True
        hold.hold_count, hold.holding_since = previous.hold_count + 1, previous.holding_since
