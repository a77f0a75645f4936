"""The exchange's own HTTP API."""

from flask import Blueprint, Response, jsonify, request

from ..transport import Delays, drop_connection
from .errors import ActionError, MalformedRequestError
from .simulator import Exchange

ERROR_STATUS_BY_FAULT = {"rateLimit": 429, "serverError": 502}


def create_exchange_blueprint(exchange: Exchange, delays: Delays) -> Blueprint:
    blueprint = Blueprint("exchange", __name__)

    @blueprint.post("/<any(info, exchange):endpoint_name>")
    def handle_call(endpoint_name: str) -> Response:
        gateway = exchange.gateway
        body = request.get_json(silent=True)
        with exchange.lock:
            call = gateway.parse_call(endpoint_name, body, request.remote_addr or "")
            if not gateway.admit_call(call):
                return Response("null", 429, mimetype="application/json")
            fault = gateway.take_transport_fault(call)
        if fault and fault.type in ERROR_STATUS_BY_FAULT:
            return Response("null", ERROR_STATUS_BY_FAULT[fault.type], mimetype="application/json")
        if fault and fault.type in ("timeout", "lostRequest"):
            return drop_connection(delays, fault.delay_seconds)
        if fault and fault.type == "delay":
            delays.wait_seconds(fault.delay_seconds)
        with exchange.lock:
            try:
                response = jsonify(gateway.execute_call(call))
            except ActionError as error:
                response = reject_action(error)
        if fault and fault.type == "lostResponse":
            return drop_connection(delays, fault.delay_seconds)
        return response

    @blueprint.errorhandler(ActionError)
    def reject_action(error: ActionError) -> Response:
        return jsonify(status="err", response=str(error))

    @blueprint.errorhandler(MalformedRequestError)
    def reject_body(error: MalformedRequestError) -> Response:
        message = f"Failed to deserialize the JSON body into the target type: {error}"
        return Response(message, 422, mimetype="text/plain")

    return blueprint
