from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from tickwell.providers.errors import FailureReason
from tickwell.providers.types import Usage

# Larger values are corrupt, and would overflow the columns that store them.
MAX_TOKEN_COUNT = 100_000_000
MAX_COST_USD = 10_000


@dataclass(frozen=True)
class Reply:
    text: str
    # None only if the provider marks the reply as complete. Unknown stop reasons are failures.
    failure: FailureReason | None
    served_model: str | None
    usage: Usage | None
    reported_cost_usd: Decimal | None = None


def read_token_count(usage: Any, *path: str) -> int:
    """Return the count at `path` in nested objects, or 0 if it is absent or null."""
    value = usage
    for key in path:
        value = (value or {}).get(key)
    count = int(value or 0)
    if not 0 <= count <= MAX_TOKEN_COUNT:
        raise ValueError(f"Token count at path={path} is outside 0..{MAX_TOKEN_COUNT}")
    return count


def read_cost(value: Any, units_per_usd: int = 1) -> Decimal | None:
    if value is None:
        return None
    cost_usd = Decimal(value) / units_per_usd
    if not 0 <= cost_usd <= MAX_COST_USD:
        raise ValueError(f"Reported cost is outside 0..{MAX_COST_USD} USD")
    return cost_usd
