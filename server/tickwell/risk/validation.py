"""Checks a decision's actions in order, each against the state that the earlier ones leave."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import StrEnum

from tickwell.risk.checks import ActionRejectedError, Check, CheckRecorder, CheckResult
from tickwell.risk.decision_format import Action, ActionType
from tickwell.risk.entries import plan_entry
from tickwell.risk.exits import plan_close, plan_entry_cancel, plan_stop_move
from tickwell.risk.plans import Plan
from tickwell.risk.projection import ProjectedAccount
from tickwell.risk.state import AccountState, MarketState, RiskLimits

PLANNERS: dict[ActionType, Callable[[Action, ProjectedAccount, CheckRecorder], Plan]] = {
    ActionType.OPEN_LONG: plan_entry,
    ActionType.OPEN_SHORT: plan_entry,
    ActionType.CLOSE: plan_close,
    ActionType.MOVE_STOP: plan_stop_move,
    ActionType.CANCEL_ENTRY: plan_entry_cancel,
}


class Validation(StrEnum):
    ACCEPTED = "accepted"
    TRIMMED = "trimmed"
    REJECTED = "rejected"


@dataclass(frozen=True)
class ValidatedAction:
    """`plan` is None if the action is rejected."""

    action: Action
    plan: Plan | None
    checks: tuple[Check, ...]

    @property
    def validation(self) -> Validation:
        if self.plan is None:
            return Validation.REJECTED
        is_trimmed = any(check.result == CheckResult.TRIMMED for check in self.checks)
        return Validation.TRIMMED if is_trimmed else Validation.ACCEPTED


@dataclass(frozen=True)
class ValidatedDecision:
    actions: tuple[ValidatedAction, ...]

    @property
    def validation(self) -> Validation:
        results = {action.validation for action in self.actions}
        if results == {Validation.REJECTED}:
            return Validation.REJECTED
        return Validation.TRIMMED if results - {Validation.ACCEPTED} else Validation.ACCEPTED

    @property
    def plans(self) -> list[Plan]:
        return [action.plan for action in self.actions if action.plan]

    @property
    def checks(self) -> list[Check]:
        return [check for action in self.actions for check in action.checks]

    @property
    def notes(self) -> list[str]:
        return [check.note for check in self.checks if check.note]


def validate_actions(
    actions: Sequence[Action], limits: RiskLimits, account: AccountState, market: MarketState
) -> ValidatedDecision:
    state = ProjectedAccount(limits, account, market)
    results = []
    for action_index, action in enumerate(actions):
        recorder = CheckRecorder(action_index)
        plan: Plan | None
        try:
            plan = PLANNERS[action.action](action, state, recorder)
        except ActionRejectedError:
            plan = None
        else:
            state.apply_plan(plan)
        results.append(ValidatedAction(action, plan, tuple(recorder.checks)))
    return ValidatedDecision(tuple(results))
