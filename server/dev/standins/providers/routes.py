"""The providers' own HTTP APIs, each under /providers/<name>."""

import json
import re

from flask import Blueprint, Response, abort, request
from flask.typing import ResponseReturnValue

from ..transport import Delays, drop_connection
from .catalog import MODELS, Json, build_model_list, build_xai_language_models
from .completions import render_completion
from .errors import ProviderError
from .prompts import parse_prompt
from .simulator import Providers, validate_key

GENERATION_PATH_PATTERNS = {
    "openai": "responses|chat/completions",
    "anthropic": "messages",
    "gemini": "models/[^/]+:generateContent",
    "deepseek": "responses|chat/completions",
    "xai": "responses|chat/completions",
    "openrouter": "chat/completions",
}
KEY_PROTECTED_RESOURCES: dict[tuple[str, str], Json] = {
    ("xai", "language-models"): build_xai_language_models(),
    ("xai", "api-key"): {
        "api_key_blocked": False,
        "api_key_disabled": False,
        "team_blocked": False,
    },
    ("openrouter", "key"): {"data": {"label": "dev", "limit": None, "usage": 0}},
}


def create_provider_blueprint(providers: Providers, delays: Delays) -> Blueprint:
    url_prefix = f"/providers/<any({', '.join(MODELS)}):provider>"
    blueprint = Blueprint("providers", __name__, url_prefix=url_prefix)

    @blueprint.get("/models")
    def list_models(provider: str) -> Json:
        # OpenRouter's list is public, so it proves nothing about a key.
        if provider != "openrouter":
            validate_key(_read_api_key(provider))
        return build_model_list(provider)

    @blueprint.get("/<resource>")
    def get_resource(provider: str, resource: str) -> Json:
        validate_key(_read_api_key(provider))
        return KEY_PROTECTED_RESOURCES.get((provider, resource)) or abort(404)

    @blueprint.post("/<path:path>")
    def generate_reply(provider: str, path: str) -> ResponseReturnValue:
        if not re.fullmatch(GENERATION_PATH_PATTERNS[provider], path):
            abort(404)
        if provider == "anthropic" and "anthropic-version" not in request.headers:
            raise ProviderError("invalidRequest", "anthropic-version: header is required")
        prompt = parse_prompt(provider, _read_api_key(provider), path, request.get_json())
        reply = providers.take_reply(prompt)
        delays.wait_seconds((reply.delay_ms or 0) / 1000)
        if reply.drops_connection:
            return drop_connection(delays)
        if reply.failure:
            raise ProviderError(reply.failure, prompt.model)
        if reply.status:
            body = reply.body if isinstance(reply.body, str) else json.dumps(reply.body)
            return Response(body, reply.status, reply.headers, mimetype="application/json")
        return render_completion(path, providers.complete_prompt(prompt, reply))

    @blueprint.errorhandler(ProviderError)
    def report_error(error: ProviderError) -> ResponseReturnValue:
        provider = (request.view_args or {})["provider"]
        return error.build_response(provider, _read_api_key(provider))

    return blueprint


def _read_api_key(provider: str) -> str:
    if provider == "gemini":
        return request.headers.get("x-goog-api-key", "")
    if provider == "anthropic" and "x-api-key" in request.headers:
        return request.headers["x-api-key"]
    return request.headers.get("Authorization", "").removeprefix("Bearer ")
