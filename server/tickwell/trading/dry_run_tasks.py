"""A dry run: the cycle's steps without execution. Nothing here can sign an exchange action."""

from typing import Any

from celery import shared_task

from tickwell.bots.models import Bot
from tickwell.bots.service import settings_schema
from tickwell.bots.settings import BotSettings
from tickwell.decisions.models import Decision
from tickwell.decisions.snapshots import load_snapshot
from tickwell.extensions import db
from tickwell.trading.bot_view import EXAMPLE_BALANCE_USD, peek_bot_view
from tickwell.trading.claims import take_queued_decision
from tickwell.trading.context.snapshot import Json, build_snapshot
from tickwell.trading.outcomes import classify_error, end_decision, record_outcome
from tickwell.trading.planned_orders import list_planned_orders
from tickwell.trading.snapshot_state import restore_account_state, restore_market_state
from tickwell.trading.steps import ask_model, check_limits, parse_answer


@shared_task
def prepare_dry_run(settings_by_decision_id: dict[str, dict[str, Any]]) -> None:
    """Take one snapshot, and let every variant's model answer it at the same time."""
    decisions = [row for row in map(take_queued_decision, settings_by_decision_id) if row]
    db.session.commit()
    if not decisions:
        return
    first = decisions[0]
    try:
        # Variants differ only in prompt and model, which a snapshot does not depend on.
        snapshot = obtain_snapshot(first, load_settings(settings_by_decision_id[first.id]))
    except Exception as error:
        db.session.rollback()
        problem = classify_error(error, first)
        for decision in decisions:
            end_decision(decision, problem)
        return
    for decision in decisions:
        run_dry_run_variant.delay(decision.id, settings_by_decision_id[decision.id], snapshot)


@shared_task
def run_dry_run_variant(decision_id: str, settings_json: dict[str, Any], snapshot: Json) -> None:
    decision = db.session.get_one(Decision, decision_id)
    with record_outcome(decision):
        settings = load_settings(settings_json)
        if snapshot["account"]["isExampleBalance"]:
            decision.example_balance_usd = EXAMPLE_BALANCE_USD

        reply = ask_model(decision, settings, snapshot)
        answer = parse_answer(decision, reply, snapshot)
        if not answer.actions:
            return

        account, market = restore_account_state(snapshot, settings), restore_market_state(snapshot)
        plans = check_limits(decision, answer, settings, account, market).plans
        decision.planned_orders = list_planned_orders(plans, snapshot)


def load_settings(settings_json: dict[str, Any]) -> BotSettings:
    return BotSettings(**settings_schema.load(settings_json))


def obtain_snapshot(decision: Decision, settings: BotSettings) -> Json:
    if decision.replayed_decision_id is not None:
        snapshot = load_snapshot(decision.replayed_decision_id).context_snapshot
        if snapshot is None:
            raise LookupError(f"decision_id={decision.replayed_decision_id} has no snapshot")
        return snapshot
    bot = db.session.get(Bot, decision.bot_id) if decision.bot_id else None
    return build_snapshot(settings, peek_bot_view(decision.user_id, bot))
