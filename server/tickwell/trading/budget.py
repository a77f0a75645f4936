"""Delays cycles while the exchange's request budget is nearly spent."""

from tickwell.extensions import db
from tickwell.market.exchange_client import get_exchange_client

# Covers an entry, or new candles of three markets, together with a refresh of the shared prices.
CYCLE_WEIGHT = 100
# With the wait for the account lock, this stays below the claim of a stage.
BUDGET_TIMEOUT_SECONDS = 30


def wait_for_budget() -> None:
    """Delay the cycle through a peak of exchange requests, which would otherwise skip it."""
    db.session.commit()
    rate_limiter = get_exchange_client().transport.rate_limiter
    rate_limiter.wait_for_weight(CYCLE_WEIGHT, BUDGET_TIMEOUT_SECONDS)
