"""Exchange failures, separated by what the caller knows about the request's effect."""


class ExchangeError(Exception):
    """Base class of every failure that the exchange client raises."""


class NotSentError(ExchangeError):
    """The exchange did not process the request, so this attempt had no effect."""


class RateLimitedError(NotSentError):
    """The weight budget is used up, or the exchange answered HTTP 429."""

    def __init__(self, retry_after_seconds: float) -> None:
        super().__init__(retry_after_seconds)
        self.retry_after_seconds = retry_after_seconds

    def __str__(self) -> str:
        return f"Exchange rate limit reached; retry after {self.retry_after_seconds:.1f} s"


class LimiterUnavailableError(NotSentError):
    """The rate limiter cannot reach Redis. The failure is the server's, not the exchange's."""


class RejectedError(ExchangeError):
    """The exchange refused the whole request. The message is the exchange's own text."""


class SignerRejectedError(RejectedError):
    """The exchange does not know the signer: the API wallet is revoked or expired."""


class DuplicateNonceError(RejectedError):
    """The nonce was used before. For a resent body, an earlier attempt was processed."""


class OutcomeUnknownError(ExchangeError):
    """The request may have been processed: timeout, lost connection, 5xx or unreadable body.

    After an action, query the order by client order id once its expiresAfter has passed.
    """
