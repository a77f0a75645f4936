"""The owner's view of the timeline. Public routes need their own allowlists."""

from collections.abc import Iterable
from datetime import UTC, datetime
from typing import Any

from marshmallow import fields, validate

from tickwell.api import Number, Schema
from tickwell.bots.schemas import ModelName
from tickwell.decisions.failures import CycleFailureReason
from tickwell.decisions.models import DecisionKind, DecisionStage, DecisionStatus, TimelineEvent
from tickwell.decisions.queries import DecisionFilter
from tickwell.exchange.timestamps import EPOCH
from tickwell.ledger.models import OrderStatus
from tickwell.ledger.schemas import OrderSchema
from tickwell.market.context_schema import ContextSnapshotSchema
from tickwell.paging import PageQuerySchema
from tickwell.providers import FailureReason
from tickwell.risk.checks import CheckName, CheckResult
from tickwell.risk.decision_format import ActionType
from tickwell.risk.validation import Validation

ACTION_OUTCOMES = ("done", "skipped", "rejected", "unknown", "failed")
# Converting a time near year 1 or 9999 to UTC would overflow.
TIME_RANGE = validate.Range(EPOCH, datetime(9000, 1, 1, tzinfo=UTC))
NULLABLE: dict[str, Any] = {"required": True, "allow_none": True, "dump_default": None}


def build_description(text: str) -> dict[str, Any]:
    return {"metadata": {"description": text}}


def create_choice(choices: Iterable[str], **options: Any) -> fields.String:
    """Unlike `fields.Enum`, it dumps the plain strings that a JSON column returns."""
    return fields.String(validate=validate.OneOf([*map(str, choices)]), **options)


class CheckSchema(Schema):
    """Values are USD, prices, leverage, minutes, percent or a count, as the name implies.

    For `exposure` and `openPositions` they are totals that include this order.
    """

    action_index = fields.Integer(required=True)
    name = create_choice(CheckName, required=True)
    result = create_choice(CheckResult, required=True)
    requested = Number(**NULLABLE)
    applied = Number(**NULLABLE)
    limit = Number(**NULLABLE)
    note = fields.String(**NULLABLE)


class ActionPlanSchema(Schema):
    """What an action became after the limits. Only the fields of its kind are present."""

    is_long = fields.Boolean()
    order_type = fields.String()
    size = Number()
    limit_price = Number()
    expected_price = Number()
    leverage = fields.Integer()
    stop_price = Number()
    take_profit_price = Number()
    is_full_close = fields.Boolean()


class ActionSchema(Schema):
    """What the model asked for, and what became of it."""

    action = create_choice(ActionType, required=True)
    symbol = fields.String(required=True)
    order_type = fields.String(**NULLABLE)
    notional_usd = Number(**NULLABLE)
    leverage = fields.Integer(**NULLABLE)
    price = Number(**NULLABLE)
    close_pct = Number(**NULLABLE)
    reason = fields.String(**NULLABLE)
    validation = create_choice(Validation, required=True)
    plan = fields.Nested(ActionPlanSchema, **NULLABLE, **build_description("Null if rejected."))
    outcome = create_choice(
        ACTION_OUTCOMES,
        **NULLABLE,
        **build_description("At the exchange. Null if nothing was attempted."),
    )


class DecisionOrderSchema(OrderSchema):
    """An order that a dry run would place has no id, trade, status or time."""

    id = fields.String(**NULLABLE)
    bot_id = fields.String(**NULLABLE)
    trade_id = fields.String(**NULLABLE)
    status = fields.Enum(OrderStatus, by_value=True, **NULLABLE)
    created_at = fields.AwareDateTime(**NULLABLE)


class DecisionSchema(Schema):
    id = fields.String(required=True)
    bot_id = fields.String(**NULLABLE)
    bot_version = fields.Integer(**NULLABLE)
    at = fields.DateTime(required=True)
    dry_run = fields.Boolean(required=True)
    event = fields.Enum(
        TimelineEvent,
        by_value=True,
        **NULLABLE,
        **build_description("Set if this is not a model's decision; `summary` then describes it."),
    )
    symbol = fields.String(**NULLABLE, **build_description("The market of an event."))
    kind = fields.Enum(DecisionKind, by_value=True, required=True)
    status = fields.Enum(DecisionStatus, by_value=True, required=True)
    stage = fields.Enum(
        DecisionStage, by_value=True, **NULLABLE, **build_description("While pending.")
    )
    failure_reason = create_choice([*FailureReason, *CycleFailureReason], **NULLABLE)
    failure_message = fields.String(**NULLABLE)
    next_step = fields.String(**NULLABLE)

    validation = fields.Enum(Validation, by_value=True, **NULLABLE)
    summary = fields.String(**NULLABLE)
    action = fields.List(
        fields.Nested(ActionSchema),
        required=True,
        **build_description("Empty unless the model asked for any."),
    )
    checks = fields.List(fields.Nested(CheckSchema), required=True)
    notes = fields.List(fields.String(), required=True)
    orders = fields.List(fields.Nested(DecisionOrderSchema), required=True)
    fees_usd = Number(required=True, **build_description("The trading fees of the orders' fills."))
    hold_count = fields.Integer(
        required=True,
        **build_description("The holds in a row that end with this one; otherwise 0."),
    )
    holding_since = fields.DateTime(**NULLABLE)

    provider = fields.String(**NULLABLE)
    model = fields.String(**NULLABLE)
    model_name = ModelName()
    served_model = fields.String(**NULLABLE)
    input_tokens = fields.Integer(**NULLABLE)
    output_tokens = fields.Integer(**NULLABLE)
    cost_usd = Number(
        **NULLABLE, **build_description("The model's cost. Null if the price is unknown.")
    )
    latency_ms = fields.Integer(**NULLABLE)

    example_balance_usd = Number(
        **NULLABLE, **build_description("Set if a dry run had no exchange account to read.")
    )
    replayed_decision_id = fields.String(**NULLABLE)


class DecisionDetailSchema(DecisionSchema):
    context_snapshot = fields.Nested(ContextSnapshotSchema, **NULLABLE)
    model_input = fields.String(**NULLABLE)
    model_output = fields.String(**NULLABLE)


class DecisionQuerySchema(PageQuerySchema):
    decision_filter = fields.Enum(
        DecisionFilter, by_value=True, data_key="filter", load_default=None
    )
    collapse_holds = fields.Boolean(
        load_default=False,
        **build_description(
            "List only the newest hold of each run. Ignored together with `filter`."
        ),
    )
    dry_run = fields.Boolean(load_default=False, **build_description("List the dry runs instead."))
    since = fields.AwareDateTime(
        load_default=None, validate=TIME_RANGE, **build_description("The earliest `at`, inclusive.")
    )
    until = fields.AwareDateTime(
        load_default=None, validate=TIME_RANGE, **build_description("The latest `at`, inclusive.")
    )
