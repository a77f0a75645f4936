"""Why a decision failed, with its message and next step. Providers define their own reasons."""

from enum import StrEnum
from typing import NamedTuple


class CycleFailureReason(StrEnum):
    UNPARSEABLE = "unparseable"
    EXCHANGE_UNAVAILABLE = "exchange_unavailable"
    EXCHANGE_BUSY = "exchange_busy"
    ORDER_FAILED = "order_failed"
    NO_MODEL = "no_model"
    INTERRUPTED = "interrupted"
    SERVER_ERROR = "server_error"


class Failure(NamedTuple):
    reason: str
    message: str
    next_step: str


UNPARSEABLE = Failure(
    CycleFailureReason.UNPARSEABLE,
    "The model’s answer was not a valid decision, so no action was taken.",
    "Read the raw answer. Remove any format instructions from the prompt, or choose another model.",
)
EXCHANGE_UNAVAILABLE = Failure(
    CycleFailureReason.EXCHANGE_UNAVAILABLE,
    "Tickwell could not get an answer from the exchange.",
    "Stops already at the exchange stay in force. Try again in a few minutes.",
)
EXCHANGE_BUSY = Failure(
    CycleFailureReason.EXCHANGE_BUSY,
    "The exchange connection is busy right now.",
    "Try again in a minute.",
)
ORDER_FAILED = Failure(
    CycleFailureReason.ORDER_FAILED,
    "The exchange did not confirm an order.",
    "The notes say which one. If it keeps happening, verify your exchange connection.",
)
NO_MODEL = Failure(
    CycleFailureReason.NO_MODEL,
    "This bot has no AI key or model.",
    "Choose both in the bot’s Model tab.",
)
INTERRUPTED = Failure(
    CycleFailureReason.INTERRUPTED,
    "The server was interrupted before it finished this decision.",
    "It is not repeated. A running bot decides again at its next turn.",
)
SERVER_ERROR = Failure(
    CycleFailureReason.SERVER_ERROR,
    "Something went wrong on our side.",
    "Stops already at the exchange stay in force. Try again in a few minutes.",
)
