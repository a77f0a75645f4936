"""Running totals of a bot's model calls, so that results never sum over its decisions."""

from decimal import Decimal

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.database import BotId, Model
from tickwell.decisions.models import Decision
from tickwell.extensions import db


class ModelUsage(Model):
    __tablename__ = "model_usage"

    bot_id: Mapped[BotId] = mapped_column(primary_key=True)
    bot_version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    decision_count: Mapped[int]
    cost_usd: Mapped[Decimal]
    # Calls that used tokens at an unknown price, which `cost_usd` leaves out.
    unpriced_count: Mapped[int]


COUNTER_NAMES = ("decision_count", "cost_usd", "unpriced_count")
_insert = insert(ModelUsage)
ADD_USAGE = _insert.on_duplicate_key_update(
    {name: getattr(ModelUsage, name) + _insert.inserted[name] for name in COUNTER_NAMES}
)


def record_model_usage(decision: Decision) -> None:
    """Add a finished cycle to its version's totals, in the caller's transaction."""
    usage = {
        "bot_id": decision.bot_id,
        "bot_version": decision.bot_version,
        "decision_count": 1,
        "cost_usd": decision.cost_usd or Decimal(0),
        "unpriced_count": int(decision.cost_usd is None and decision.input_tokens is not None),
    }
    db.session.connection().execute(ADD_USAGE, usage)
