"""Each provider's status and body for each class of failure."""

from typing import Any, Literal

from .catalog import Json

Failure = Literal[
    "invalidKey", "noCredit", "rateLimit", "overloaded", "modelNotFound", "invalidRequest"
]

RETRY_AFTER_SECONDS = 2

# Failure: (HTTP status, the provider's error code, message).
ERRORS: dict[str, dict[str, tuple[int, str, str]]] = {
    "openai": {
        "invalidKey": (
            401,
            "invalid_api_key",
            "Incorrect API key provided: {key_start}****{key_end}.",
        ),
        "noCredit": (429, "insufficient_quota", "You exceeded your current quota."),
        "rateLimit": (429, "rate_limit_exceeded", "Rate limit reached for {detail}."),
        "overloaded": (503, "server_is_overloaded", "The server is overloaded."),
        "modelNotFound": (404, "model_not_found", "The model `{detail}` does not exist."),
        "invalidRequest": (400, "invalid_request_error", "{detail}"),
    },
    "anthropic": {
        "invalidKey": (401, "authentication_error", "invalid x-api-key"),
        "noCredit": (400, "invalid_request_error", "Your credit balance is too low."),
        "rateLimit": (429, "rate_limit_error", "This request would exceed your rate limit."),
        "overloaded": (529, "overloaded_error", "Overloaded"),
        "modelNotFound": (404, "not_found_error", "model: {detail}"),
        "invalidRequest": (400, "invalid_request_error", "{detail}"),
    },
    "gemini": {
        "invalidKey": (400, "INVALID_ARGUMENT", "API key not valid."),
        "noCredit": (402, "RESOURCE_EXHAUSTED", "Your prepayment credits are depleted."),
        "rateLimit": (429, "RESOURCE_EXHAUSTED", "You exceeded your current quota."),
        "overloaded": (503, "UNAVAILABLE", "The model is overloaded."),
        "modelNotFound": (404, "NOT_FOUND", "models/{detail} is not found."),
        "invalidRequest": (400, "INVALID_ARGUMENT", "{detail}"),
    },
    "deepseek": {
        "invalidKey": (401, "authentication_error", "Your api key: ****{key_end} is invalid"),
        "noCredit": (402, "invalid_request_error", "Insufficient Balance"),
        "rateLimit": (429, "rate_limit_error", "Rate limit reached"),
        "overloaded": (503, "service_unavailable_error", "Server overloaded"),
        "modelNotFound": (400, "invalid_request_error", "Model Not Exist"),
        "invalidRequest": (400, "invalid_request_error", "{detail}"),
    },
    "xai": {
        "invalidKey": (400, "invalid-argument", "Incorrect API key provided."),
        "noCredit": (403, "permission-denied", "Your team has used all available credits."),
        "rateLimit": (429, "resource-exhausted", "Too many requests."),
        "overloaded": (503, "unavailable", "The service is unavailable."),
        "modelNotFound": (404, "not-found", "The model {detail} does not exist."),
        "invalidRequest": (400, "invalid-argument", "{detail}"),
    },
    "openrouter": {
        "invalidKey": (401, "", "User not found."),
        "noCredit": (402, "", "Insufficient credits"),
        "rateLimit": (429, "", "Rate limit exceeded"),
        "overloaded": (502, "", "Provider returned error"),
        "modelNotFound": (400, "", "{detail} is not a valid model ID"),
        "invalidRequest": (400, "", "{detail}"),
    },
}
GEMINI_DETAILS = {
    "invalidKey": {
        "@type": "type.googleapis.com/google.rpc.ErrorInfo",
        "reason": "API_KEY_INVALID",
    },
    "rateLimit": {
        "@type": "type.googleapis.com/google.rpc.RetryInfo",
        "retryDelay": f"{RETRY_AFTER_SECONDS}s",
    },
}


class ProviderError(Exception):
    """`detail` is the model name, or the message of an invalid request."""

    def __init__(self, failure: Failure, detail: str = "") -> None:
        super().__init__(failure)
        self.failure = failure
        self.detail = detail

    def build_response(self, provider: str, api_key: str) -> tuple[Json, int, dict[str, Any]]:
        status, code, template = ERRORS[provider][self.failure]
        message = template.format(detail=self.detail, key_start=api_key[:8], key_end=api_key[-4:])
        has_retry_header = self.failure == "rateLimit" and provider != "gemini"
        headers = {"Retry-After": RETRY_AFTER_SECONDS} if has_retry_header else {}
        return self._build_body(provider, status, code, message), status, headers

    def _build_body(self, provider: str, status: int, code: str, message: str) -> Json:
        match provider:
            case "anthropic":
                error = {"type": code, "message": message}
                return {"type": "error", "error": error, "request_id": "req_standin"}
            case "gemini":
                details = [GEMINI_DETAILS[self.failure]] if self.failure in GEMINI_DETAILS else []
                fields = {"code": status, "message": message, "status": code, "details": details}
                return {"error": fields}
            case "xai":
                return {"code": code, "error": message}
            case "openrouter":
                return {"error": {"code": status, "message": message}, "user_id": "user_standin"}
        is_generic = provider == "openai" and self.failure in ("invalidKey", "modelNotFound")
        error_type = "invalid_request_error" if is_generic else code
        return {"error": {"message": message, "type": error_type, "param": None, "code": code}}
