"""A request's way through the simulator: parsing, faults, weight and dispatch."""

from collections import deque
from dataclasses import dataclass
from typing import Any

from .account_info import ACCOUNT_QUERIES
from .actions import execute_action, parse_orders
from .authorization import authorize_action, count_batch_items
from .encoding import read_address, read_text
from .errors import ActionError
from .faults import TRANSPORT_FAULT_TYPES, Fault
from .market_info import MARKET_QUERIES
from .models import Account, Json
from .settlement import settle_account
from .signatures import SignedAction, parse_signed_action
from .state import State
from .units import get_time_ms
from .weights import (
    BATCH_ITEMS_PER_WEIGHT,
    DEFAULT_INFO_WEIGHT,
    INFO_WEIGHTS,
    WeightMeter,
    compute_row_weight,
)

MAX_LOGGED_ACTION_COUNT = 50_000
INFO_TYPE_PATTERN = "|".join([*MARKET_QUERIES, *ACCOUNT_QUERIES])


@dataclass(frozen=True)
class Call:
    endpoint: str
    request_type: str
    weight: int
    ip: str
    address: str | None
    body: Json
    signed: SignedAction | None = None


class Gateway:
    def __init__(self, state: State) -> None:
        self.meter = WeightMeter()
        self.action_log: deque[Json] = deque(maxlen=MAX_LOGGED_ACTION_COUNT)
        self._state = state

    def parse_call(self, endpoint: str, body: Any, ip: str) -> Call:
        if endpoint == "info":
            request_type = read_text(body, "type", INFO_TYPE_PATTERN)
            address = read_address(body, "user") if request_type in ACCOUNT_QUERIES else None
            weight = INFO_WEIGHTS.get(request_type, DEFAULT_INFO_WEIGHT)
            return Call(endpoint, request_type, weight, ip, address, body)
        signed = parse_signed_action(body, self._state.options.network)
        account = self._state.find_signer_account(signed.signer)
        address = account.address if account else None
        weight = 1 + count_batch_items(signed.action) // BATCH_ITEMS_PER_WEIGHT
        return Call(endpoint, signed.action["type"], weight, ip, address, body, signed)

    def admit_call(self, call: Call) -> bool:
        options = self._state.options
        return self.meter.admit_request(options, call.ip, call.request_type, call.weight)

    def take_transport_fault(self, call: Call) -> Fault | None:
        orders = parse_orders(call.signed.action) if call.signed else []
        return self._state.faults.take_fault(
            TRANSPORT_FAULT_TYPES,
            [call.endpoint, call.request_type],
            call.address,
            [order.kind for order in orders],
        )

    def execute_call(self, call: Call) -> Any:
        if call.signed:
            return self._execute_action(call.signed)
        result = self._answer_query(call)
        if isinstance(result, list):
            weight = compute_row_weight(self._state.options, call.request_type, len(result))
            self.meter.charge_weight(call.ip, call.request_type, weight)
        return result

    def _answer_query(self, call: Call) -> Any:
        if call.address is None:
            return MARKET_QUERIES[call.request_type](self._state, call.body)
        account = self._state.records.accounts.get(call.address) or Account(call.address, "default")
        settle_account(self._state, account)
        return ACCOUNT_QUERIES[call.request_type](self._state, account, call.body)

    def _execute_action(self, signed: SignedAction) -> Json:
        account = authorize_action(self._state, signed)
        settle_account(self._state, account)
        entry = {
            "account": account.address,
            "time": get_time_ms(),
            "nonce": signed.nonce,
            "action": signed.action,
        }
        try:
            response = execute_action(self._state, account, signed.action)
        except ActionError as error:
            self.action_log.append({**entry, "status": "err", "response": str(error)})
            raise
        self.action_log.append({**entry, "status": "ok", "response": response})
        settle_account(self._state, account)
        return {"status": "ok", "response": response}
