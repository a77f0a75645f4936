"""One decision of a running bot, from its claimed tick to its orders."""

from celery import shared_task
from sqlalchemy import bindparam, select

from tickwell.bots.models import Bot, BotState
from tickwell.extensions import db
from tickwell.ledger.models import Ledger
from tickwell.observability.cycles import record_cycle_start
from tickwell.trading import execution
from tickwell.trading.acting import execute_answer
from tickwell.trading.bot_view import build_bot_view
from tickwell.trading.budget import wait_for_budget
from tickwell.trading.claims import take_queued_decision
from tickwell.trading.context.snapshot import build_snapshot
from tickwell.trading.outcomes import record_outcome
from tickwell.trading.run_checks import require_same_run
from tickwell.trading.steps import ask_model, parse_answer
from tickwell.trading.stopping import finish_stop

SELECT_BOT_AND_ADDRESS = (
    select(Bot, Ledger.address)
    .outerjoin(Ledger, (Ledger.bot_id == Bot.id) & Ledger.closed_at.is_(None))
    .where(Bot.id == bindparam("bot_id"))
)


@shared_task
def run_cycle(decision_id: str) -> None:
    decision = take_queued_decision(decision_id)
    if decision is None:
        return
    bot, address = db.session.execute(SELECT_BOT_AND_ADDRESS, {"bot_id": decision.bot_id}).one()
    db.session.commit()
    record_cycle_start(decision)

    with record_outcome(decision):
        if address is None:
            raise LookupError(f"bot_id={bot.id} is running without a ledger")
        wait_for_budget()
        with execution.lock_account(address) as account:
            view = execution.read_account_view(account, bot)
        require_same_run(bot, decision, {BotState.RUNNING})
        settings, decision.bot_version = bot.settings, bot.version
        snapshot = build_snapshot(settings, build_bot_view(bot.user_id, bot, view))

        reply = ask_model(decision, settings, snapshot)
        answer = parse_answer(decision, reply, snapshot)
        if answer.actions:
            execute_answer(bot, decision, answer, snapshot, address)

    if bot.state == BotState.ERROR:
        finish_stop(bot)
