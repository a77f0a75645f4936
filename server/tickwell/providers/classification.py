"""Maps HTTP statuses and error bodies to a FailureReason."""

import json
from typing import Any

from tickwell.providers.errors import FailureReason

# Several providers report these failures under a generic status (400, 403 or 429), so the error
# object is searched first. Markers are lowercase codes or message fragments.
_MARKERS_BY_REASON = {
    FailureReason.INVALID_KEY: ("api_key_invalid", "invalid_api_key", "incorrect api key"),
    FailureReason.NO_CREDIT: (
        "insufficient_quota",
        "credit_balance_exhausted",
        "spend_limit_exceeded",
        "spend_limit_reached",
        "organization_usage_limit_exceeded",
        "credit balance is too low",
        "api usage limits",
        "prepayment credits",
        "used all available credits",
    ),
    FailureReason.MODEL_NOT_FOUND: (
        "model_not_found",
        "model not found",
        "model not exist",
        "not a valid model id",
    ),
    FailureReason.RATE_LIMITED: ("rate_limit_exceeded",),
}

_REASONS_BY_STATUS = {
    401: FailureReason.INVALID_KEY,
    402: FailureReason.NO_CREDIT,
    403: FailureReason.FORBIDDEN,
    404: FailureReason.MODEL_NOT_FOUND,
    408: FailureReason.TIMEOUT,
    429: FailureReason.RATE_LIMITED,
}


def classify_error(status_code: int, body: Any, has_retry_after: bool) -> FailureReason | None:
    """Return None if the response is not an error. `body` is parsed JSON of any shape, or None."""
    error = _find_error(body)
    if status_code == 200:
        if not error:
            return None
        status_code = _get_embedded_status(error)
    if status_code < 400:
        return FailureReason.INVALID_RESPONSE

    # OpenRouter's metadata quotes upstream errors, which concern its own key and not the owner's.
    metadata = error.get("metadata") if isinstance(error, dict) else None
    if metadata is not None:
        error = error.get("message")
    error_text = json.dumps(error, default=str).lower()
    for reason, markers in _MARKERS_BY_REASON.items():
        if any(marker in error_text for marker in markers):
            return reason

    if status_code == 402 and has_retry_after:
        return FailureReason.RATE_LIMITED
    if status_code == 403 and isinstance(metadata, dict) and "limit_source" in metadata:
        return FailureReason.NO_CREDIT
    if status_code >= 500:
        return FailureReason.OVERLOADED
    return _REASONS_BY_STATUS.get(status_code, FailureReason.BAD_REQUEST)


def _find_error(body: Any) -> Any:
    match body:
        case {"error": error} if error:
            return error
        case {"choices": [{"error": error}, *_]}:
            return error
    return None


def _get_embedded_status(error: Any) -> int:
    """Return the status of an error sent under HTTP 200, after generation had started."""
    match error:
        case {"code": int(code)}:
            return code
    return 500
