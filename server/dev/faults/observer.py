"""Finds the step that a bot is at, from its requests and its decision's stage."""

from contextlib import suppress
from random import Random

from sqlalchemy.exc import DBAPIError

from dev.faults import market
from dev.faults.bots import TradingBot
from dev.faults.exchange_checks import check_entry, is_stop_missing
from dev.faults.injector import Event, Injector
from dev.faults.plan import Kind, Step
from dev.faults.records import ServerRecords
from dev.faults.standins import ObservedStandins
from dev.standins.exchange.actions import parse_orders
from dev.standins.exchange.gateway import Call
from dev.standins.exchange.markets import MARKETS
from tickwell.decisions.models import DecisionStage

MODEL_LATENCY_MS = 300
STEPS_BY_ORDER_KIND = {
    "entry": [Step.ENTRY_STORED, Step.ENTRY_SENT],
    "stop": [Step.PLACING_STOP],
    "exit": [Step.SENDING_EXIT],
}
STEPS_BY_REQUEST_TYPE = {
    "updateLeverage": [Step.SETTING_LEVERAGE],
    "cancelByCloid": [Step.CANCELLING],
    "orderStatus": [Step.READING_STATUS],
    "clearinghouseState": [Step.READING_STATUS],
    "userFillsByTime": [Step.IMPORTING_FILLS],
}
STEPS_BY_STAGE = {
    DecisionStage.READING_MARKET: [Step.READING_MARKET],
    DecisionStage.CHECKING_LIMITS: [Step.CHECKING_LIMITS],
}


class Observer:
    """It also answers as the model, and checks each entry against the account as it is then."""

    def __init__(
        self,
        standins: ObservedStandins,
        records: ServerRecords,
        injector: Injector,
        bots: list[TradingBot],
        seed: int,
    ) -> None:
        self.is_trading = True
        self.violations: list[str] = []
        self._standins, self._records, self._injector = standins, records, injector
        self._bots_by_address = {bot.address: bot for bot in bots}
        self._bots_by_api_key = {bot.owner.api_key: bot for bot in bots}
        self._randoms = {bot.id: Random(f"{seed}:{index}") for index, bot in enumerate(bots)}
        self._seen_stages: set[tuple[str, DecisionStage]] = set()
        standins.on_exchange_call = self._handle_exchange_call
        standins.on_model_call = self._handle_model_call

    def poll_queued_decisions(self) -> None:
        with suppress(DBAPIError):
            for decision_id in self._records.list_queued_decision_ids():
                if self._mark_stage_seen(decision_id, DecisionStage.QUEUED):
                    self._injector.handle_event(Event([Step.QUEUED]))

    def poll_resting_entries(self) -> None:
        exchange = self._standins.exchange
        for address in self._bots_by_address:
            with exchange.lock:
                entries = market.list_resting_entries(exchange.state.records.accounts[address])
            for entry in entries:
                half_size = MARKETS[entry.coin].round_size(entry.remaining_size / 2)
                if entry.filled_size or not half_size:
                    continue
                if self._injector.handle_event(Event([Step.ENTRY_RESTING])):
                    # The entry can have ended since it was listed.
                    with suppress(ValueError):
                        exchange.fill_order(address, entry.oid, "0.5")
                    return

    def _handle_model_call(self, sender: str, api_key: str) -> None:
        bot, providers = self._bots_by_api_key[api_key], self._standins.providers
        kind = self._injector.handle_event(Event([Step.ASKING_MODEL], sender))
        actions = market.choose_actions(self._standins.exchange, bot.address, self._randoms[bot.id])
        providers.queue_reply(
            api_key,
            market.write_reply(actions if self.is_trading else []),
            delay_ms=MODEL_LATENCY_MS,
            drops_connection=kind == Kind.LOST_RESPONSE,
            failure="rateLimit" if kind == Kind.RATE_LIMIT else None,
        )

    def _handle_exchange_call(self, sender: str, call: Call) -> None:
        if call.address is None:
            return
        orders = parse_orders(call.signed.action) if call.signed else []
        if orders and orders[0].kind == "entry":
            self.violations += check_entry(self._standins.exchange, call.address, orders[0])

        if sender == "api":
            steps = [Step.OWNER_COMMAND]
        elif orders:
            steps = STEPS_BY_ORDER_KIND.get(orders[0].kind, [])
        else:
            steps = self._list_stage_steps(call.address)
            steps = steps or STEPS_BY_REQUEST_TYPE.get(call.request_type, [])
            if is_stop_missing(self._standins.exchange, call.address):
                steps = [*steps, Step.STOP_MISSING]
        self._injector.handle_event(Event(steps, sender, call.address, call.request_type))

    def _list_stage_steps(self, address: str) -> list[Step]:
        """Only a stage's first request counts, because the stage of a killed cycle stays stored."""
        with suppress(DBAPIError):
            decision = self._records.find_pending_decision(self._bots_by_address[address].id)
            if decision and decision.stage in STEPS_BY_STAGE:
                is_first = self._mark_stage_seen(decision.id, decision.stage)
                return STEPS_BY_STAGE[decision.stage] if is_first else []
        return []

    def _mark_stage_seen(self, decision_id: str, stage: DecisionStage) -> bool:
        """Return whether this is the first time."""
        is_first = (decision_id, stage) not in self._seen_stages
        self._seen_stages.add((decision_id, stage))
        return is_first
