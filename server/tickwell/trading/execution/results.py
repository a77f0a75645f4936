"""What became of each plan of a decision."""

from dataclasses import dataclass
from enum import StrEnum

from tickwell.exchange.errors import ExchangeError, LimiterUnavailableError, RateLimitedError
from tickwell.risk.plans import Plan
from tickwell.trading.execution.sending import SignerUnavailableError

ALLOWANCE_NOTE = "The account's remaining requests at the exchange are reserved for exits."


class Outcome(StrEnum):
    DONE = "done"
    SKIPPED = "skipped"  # Nothing was sent.
    REJECTED = "rejected"  # The exchange declined the order.
    UNKNOWN = "unknown"  # Reconciliation finds out, or finishes the work.
    FAILED = "failed"


@dataclass(frozen=True)
class PlanResult:
    """`note` is text for the user. It can be public, so it never quotes the exchange."""

    plan: Plan
    outcome: Outcome
    note: str | None = None

    @property
    def is_exchange_failure(self) -> bool:
        return self.outcome in (Outcome.UNKNOWN, Outcome.FAILED)


def build_result(plan: Plan, outcome: Outcome, note: str) -> PlanResult:
    return PlanResult(plan, outcome, f"{plan.symbol}: {note}")


def build_error_result(plan: Plan, error: ExchangeError) -> PlanResult:
    if isinstance(error, RateLimitedError):
        return build_result(plan, Outcome.SKIPPED, "The exchange's request limit was reached.")
    if isinstance(error, LimiterUnavailableError):
        return build_result(plan, Outcome.SKIPPED, "Something went wrong on our side.")
    if isinstance(error, SignerUnavailableError):
        return build_result(plan, Outcome.FAILED, "The exchange does not accept the API wallet.")
    return build_result(plan, Outcome.FAILED, "The exchange refused the request or did not answer.")
