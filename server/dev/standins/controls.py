"""The /control routes. Each passes its camelCase parameters to one method of a stand-in."""

import re
from collections.abc import Callable
from dataclasses import asdict, is_dataclass
from functools import partial
from typing import TYPE_CHECKING, Any

from flask import Blueprint, request
from flask_cors import CORS

from .exchange.errors import ActionError

if TYPE_CHECKING:
    from .server import Standins

Json = dict[str, Any]


def create_control_blueprint(standins: "Standins") -> Blueprint:
    exchange, providers, messenger = standins.exchange, standins.providers, standins.messenger
    controls: dict[str, Callable[..., Any]] = {
        "POST /reset": standins.reset,
        "POST /accounts": partial(_create_account, standins),
        "GET /accounts/<address>": exchange.get_account,
        "PATCH /accounts/<address>": exchange.update_account,
        "DELETE /accounts/<address>/api-wallet": exchange.revoke_api_wallet,
        "POST /accounts/<address>/transfers": exchange.transfer_funds,
        "POST /accounts/<address>/trades": lambda **body: {"oid": exchange.trade_manually(**body)},
        "POST /accounts/<address>/fills": exchange.fill_order,
        "POST /accounts/<address>/cancels": exchange.cancel_order,
        "POST /accounts/<address>/funding": exchange.charge_funding,
        "POST /accounts/<address>/liquidations": exchange.liquidate_position,
        "GET /actions": exchange.list_actions,
        "POST /delistings": exchange.delist_market,
        "POST /replay": exchange.load_replay,
        "POST /replay/step": lambda **body: {"remainingCount": exchange.step_replay(**body)},
        "POST /options": exchange.set_options,
        "POST /faults": exchange.add_fault,
        "DELETE /faults": exchange.clear_faults,
        "GET /usage": exchange.get_usage,
        "POST /replies": providers.queue_reply,
        "POST /providers": providers.configure_defaults,
        "GET /providers/requests": providers.list_requests,
        "GET /providers/replies": providers.list_sent_replies,
        "GET /mail": standins.mailbox.list_messages,
        "POST /mail": standins.mailbox.set_down,
        "POST /messenger/updates": messenger.send_user_message,
        "GET /messenger/messages": messenger.list_messages,
        "POST /messenger/faults": messenger.add_fault,
        "DELETE /messenger/faults": messenger.clear_faults,
    }
    blueprint = Blueprint("control", __name__, url_prefix="/control")
    CORS(blueprint)
    for route, control in controls.items():
        method, rule = route.split()
        blueprint.add_url_rule(rule, route, partial(_call_control, control), methods=[method])

    # Its keys are coin names, which must keep their letter case.
    @blueprint.post("/prices")
    def set_prices() -> Json:
        exchange.set_prices(_read_body())
        return {}

    @blueprint.errorhandler(KeyError)
    def report_unknown_name(error: KeyError) -> tuple[Json, int]:
        return {"code": "not_found", "reason": f"unknown name {error}"}, 404

    @blueprint.errorhandler(ActionError)
    @blueprint.errorhandler(ArithmeticError)
    @blueprint.errorhandler(TypeError)
    @blueprint.errorhandler(ValueError)
    def report_invalid_input(error: Exception) -> tuple[Json, int]:
        return {"code": "invalid_input", "reason": str(error)}, 400

    return blueprint


def _create_account(
    standins: "Standins", include_main_wallet_key: bool = False, **options: Any
) -> Json:
    """By default, the answer is exactly the body of the API's PUT /exchange-connection."""
    account = standins.exchange.create_account(**options)
    answer = {
        "accountAddress": account.account_address,
        "apiWalletPrivateKey": account.api_wallet_private_key,
    }
    if include_main_wallet_key:
        answer["mainWalletPrivateKey"] = account.main_wallet_private_key
    return answer


def _read_body() -> Json:
    body = request.get_json(force=True) if request.get_data() else {}
    if not isinstance(body, dict):
        raise TypeError(f"body must be a JSON object, got {type(body).__name__}")
    return body


def _call_control(control: Callable[..., Any], **path_parameters: str) -> Json:
    parameters = {**request.args.to_dict(), **_read_body(), **path_parameters}
    result = control(**{_convert_to_snake_case(key): value for key, value in parameters.items()})
    if isinstance(result, list):
        return {"items": [_serialize_result(item) for item in result]}
    return _serialize_result(result)


def _serialize_result(result: Any) -> Json:
    if is_dataclass(result) and not isinstance(result, type):
        return {_convert_to_camel_case(key): value for key, value in asdict(result).items()}
    return result or {}


def _convert_to_snake_case(name: str) -> str:
    return re.sub("[A-Z]", lambda match: "_" + match[0].lower(), name)


def _convert_to_camel_case(name: str) -> str:
    return re.sub("_([a-z])", lambda match: match[1].upper(), name)
