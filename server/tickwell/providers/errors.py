from enum import StrEnum

from tickwell.providers.types import PROVIDER_NAMES, Generation, Provider


class FailureReason(StrEnum):
    INVALID_KEY = "invalid_key"
    NO_CREDIT = "no_credit"
    FORBIDDEN = "forbidden"
    RATE_LIMITED = "rate_limited"
    OVERLOADED = "overloaded"
    MODEL_NOT_FOUND = "model_not_found"
    BAD_REQUEST = "bad_request"
    REFUSED = "refused"
    TRUNCATED = "truncated"
    EMPTY = "empty"
    TIMEOUT = "timeout"
    UNREACHABLE = "unreachable"
    RESPONSE_TOO_LARGE = "response_too_large"
    INVALID_RESPONSE = "invalid_response"


# (message, next step). Providers echo parts of the key in error bodies, so no text that a user
# sees is taken from a response.
_USER_TEXTS = {
    FailureReason.INVALID_KEY: (
        "{provider} does not accept this key.",
        "It may be incomplete or revoked. Create a new key at {provider} and add it in AI keys.",
    ),
    FailureReason.NO_CREDIT: (
        "Your {provider} account has no credit left.",
        "Add credit or raise your spending limit at {provider}, then try again.",
    ),
    FailureReason.FORBIDDEN: (
        "{provider} does not allow this request with your key.",
        "Check the key’s permissions and your account’s access at {provider}.",
    ),
    FailureReason.RATE_LIMITED: (
        "{provider} is limiting how often this key can be used.",
        "Try again in a minute. If it keeps happening, run your bots less often or raise your "
        "rate limit at {provider}.",
    ),
    FailureReason.OVERLOADED: (
        "{provider} is overloaded or down right now.",
        "Nothing is wrong with your key. Try again in a few minutes.",
    ),
    FailureReason.MODEL_NOT_FOUND: (
        "{provider} does not offer this model to your key.",
        "It may be retired or misspelled. Choose another model.",
    ),
    FailureReason.BAD_REQUEST: (
        "{provider} rejected the request for this model.",
        "Set reasoning effort to its default, give the bot less context, or choose another model.",
    ),
    FailureReason.REFUSED: (
        "The model refused to answer.",
        "Reword the bot’s prompt or choose another model.",
    ),
    FailureReason.TRUNCATED: (
        "The model’s answer was cut off before it finished.",
        "Lower the reasoning effort or choose another model.",
    ),
    FailureReason.EMPTY: (
        "The model finished without giving an answer.",
        "Try again. If it keeps happening, choose another model.",
    ),
    FailureReason.TIMEOUT: (
        "{provider} took too long to answer.",
        "Try again. If it keeps happening, choose a faster model or a lower reasoning effort.",
    ),
    FailureReason.UNREACHABLE: (
        "Tickwell could not reach {provider}.",
        "This is a connection problem, not a problem with your key. Try again in a few minutes.",
    ),
    FailureReason.RESPONSE_TOO_LARGE: (
        "{provider} sent an answer that is too large to use.",
        "Ask for a shorter answer in the bot’s prompt, or choose another model.",
    ),
    FailureReason.INVALID_RESPONSE: (
        "{provider} sent an answer that Tickwell could not read.",
        "Try again. If it keeps happening, check the status page of {provider}.",
    ),
}


class ProviderError(Exception):
    """A failed provider call. Contains neither the API key nor any part of an error body."""

    def __init__(
        self, provider: Provider, reason: FailureReason, generation: Generation | None = None
    ) -> None:
        super().__init__(f"Call to provider={provider} failed with reason={reason}")
        self.provider = provider
        self.reason = reason
        # Set for refused, truncated and empty replies, which are billed. Its text is for the
        # record only: a partial reply must never be executed.
        self.generation = generation
        message, next_step = _USER_TEXTS[reason]
        self.message = message.format(provider=PROVIDER_NAMES[provider])
        self.next_step = next_step.format(provider=PROVIDER_NAMES[provider])
