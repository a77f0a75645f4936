"""The steps that a cycle and a dry run share: ask the model, parse, and check the limits."""

from dataclasses import asdict, fields
from datetime import timedelta
from decimal import Decimal
from typing import Any

from tickwell.bots.models import MAX_MODEL_LENGTH
from tickwell.bots.settings import BotSettings
from tickwell.credentials.models import ProviderKey
from tickwell.credentials.provider_keys import generate_text
from tickwell.decisions import failures
from tickwell.decisions.failures import Failure
from tickwell.decisions.models import Decision, DecisionStage
from tickwell.decisions.snapshots import store_model_input, store_model_output
from tickwell.extensions import db
from tickwell.providers import FailureReason, Generation, GenerationRequest, ProviderError
from tickwell.risk.decision_format import DECISION_JSON_SCHEMA, ModelDecision
from tickwell.risk.json_extraction import UnreadableReplyError
from tickwell.risk.parser import parse_reply
from tickwell.risk.plans import Plan
from tickwell.risk.state import AccountState, MarketState, RiskLimits
from tickwell.risk.validation import ValidatedDecision, Validation, validate_actions
from tickwell.trading.claims import MODEL_TIMEOUT, advance_stage
from tickwell.trading.context.rendering import ModelInput, render_model_input
from tickwell.trading.outcomes import CycleFailedError


def join_model_input(model_input: ModelInput) -> str:
    return f"{model_input.system}\n\n{model_input.user}"


def ask_model(decision: Decision, settings: BotSettings, snapshot: dict[str, Any]) -> str:
    """Return the model's complete reply. It is stored with the input and the usage."""
    key_id = settings.provider_key_id
    provider_key = db.session.get(ProviderKey, key_id) if key_id else None
    if provider_key is None or settings.model is None:
        raise CycleFailedError(failures.NO_MODEL)

    model_input = render_model_input(snapshot, settings)
    decision.provider, decision.model = provider_key.provider, settings.model
    interval = timedelta(minutes=settings.frequency_min)
    store_model_input(decision, snapshot, join_model_input(model_input), interval)
    advance_stage(decision, DecisionStage.ASKING_MODEL)

    request = GenerationRequest(
        model=settings.model,
        system_prompt=model_input.system,
        user_prompt=model_input.user,
        output_schema=DECISION_JSON_SCHEMA,
        reasoning_effort=settings.reasoning_effort,
        timeout_seconds=MODEL_TIMEOUT.total_seconds(),
    )
    try:
        generation = generate_text(provider_key, request)
    except ProviderError as error:
        if error.generation is not None:
            record_generation(decision, error.generation)
            if error.reason == FailureReason.TRUNCATED:
                reject_reply(decision, error.message)
            db.session.commit()
        raise CycleFailedError(Failure(error.reason, error.message, error.next_step)) from error
    record_generation(decision, generation)
    return generation.text


def record_generation(decision: Decision, generation: Generation) -> None:
    store_model_output(decision.id, generation.text)
    decision.served_model = generation.served_model[:MAX_MODEL_LENGTH]
    decision.cost_usd = generation.cost_usd
    decision.latency_ms = generation.latency_ms
    if generation.usage is not None:
        decision.input_tokens = generation.usage.input_tokens
        decision.output_tokens = generation.usage.output_tokens


def reject_reply(decision: Decision, explanation: str) -> None:
    decision.validation = Validation.REJECTED
    decision.notes = [f"Rejected with no action. {explanation}"]


def parse_answer(decision: Decision, reply: str, snapshot: dict[str, Any]) -> ModelDecision:
    known_symbols = {
        item["symbol"] for part in ("markets", "positions", "openOrders") for item in snapshot[part]
    }
    try:
        answer = parse_reply(reply, known_symbols)
    except UnreadableReplyError as error:
        reject_reply(decision, str(error))
        db.session.commit()
        raise CycleFailedError(failures.UNPARSEABLE) from error
    decision.summary = answer.summary
    if answer.actions:
        advance_stage(decision, DecisionStage.CHECKING_LIMITS)
    else:
        decision.validation = Validation.ACCEPTED
    return answer


def check_limits(
    decision: Decision,
    answer: ModelDecision,
    settings: BotSettings,
    account: AccountState,
    market: MarketState,
) -> ValidatedDecision:
    limits = RiskLimits(
        **{field.name: getattr(settings, field.name) for field in fields(RiskLimits)}
    )
    validated = validate_actions(answer.actions, limits, account, market)
    decision.validation = validated.validation
    decision.notes = validated.notes
    decision.checks = [convert_to_json(check) for check in validated.checks]
    decision.action = [
        {
            **convert_to_json(result.action),
            "validation": result.validation,
            "plan": describe_plan(result.plan),
        }
        for result in validated.actions
    ]
    return validated


def describe_plan(plan: Plan | None) -> dict[str, Any] | None:
    if plan is None:
        return None
    # The action beside it already has these two.
    return {
        name: value
        for name, value in convert_to_json(plan).items()
        if name not in ("symbol", "reason")
    }


def convert_to_json(record: Any) -> dict[str, Any]:
    """Return a dataclass for display: its exact values are in the orders and the raw reply."""
    return {
        name: float(value) if isinstance(value, Decimal) else value
        for name, value in asdict(record).items()
        if value is not None
    }
