"""Reads the server's database, and advances the times in it that the run does not wait for."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Executable, Row, create_engine, func, select, text, update

import tickwell.app  # noqa: F401  Its imports declare every table.
from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.decisions.models import Decision, DecisionStage, DecisionStatus
from tickwell.ledger.models import Fill, Ledger, Order, Trade

Rows = Sequence[Row[Any]]


class ServerRecords:
    """Every method raises sqlalchemy.exc.DBAPIError while MySQL is down."""

    def __init__(self, database_url: str) -> None:
        self.engine = create_engine(
            database_url, isolation_level="READ COMMITTED", pool_pre_ping=True, max_overflow=50
        )

    def advance_schedule(self, seconds: int) -> None:
        """Bring ticks and the expiry of claims nearer. Locks and reconciliation keep real time."""
        for model, column in ((Bot, Bot.next_tick_at), (Decision, Decision.claim_expires_at)):
            with self.engine.begin() as connection:
                query = select(model.id).where(column > utc_now()).with_for_update(skip_locked=True)
                is_selected = model.id.in_(connection.scalars(query).all())
                earlier_time = func.timestampadd(text("SECOND"), -seconds, column)
                connection.execute(update(model).where(is_selected).values({column: earlier_time}))

    def find_pending_decision(self, bot_id: str) -> Row[Any] | None:
        query = select(Decision.id, Decision.stage).where(
            Decision.bot_id == bot_id, Decision.claim_expires_at > utc_now()
        )
        return next(iter(self._list_rows(query.order_by(Decision.id.desc()))), None)

    def list_queued_decision_ids(self) -> list[str]:
        query = select(Decision.id).where(
            Decision.claim_expires_at > utc_now(), Decision.stage == DecisionStage.QUEUED
        )
        return [row.id for row in self._list_rows(query)]

    def list_deciding_bot_ids(self, since: datetime) -> set[str]:
        """Return the bots that have completed a cycle whose tick was at or after `since`."""
        query = select(Decision.bot_id).where(
            Decision.tick_at >= since, Decision.status == DecisionStatus.COMPLETED
        )
        return {row.bot_id for row in self._list_rows(query)}

    def list_bots(self) -> Rows:
        return self._list_rows(select(Bot.id, Bot.state, Bot.state_reason, Bot.run_id))

    def list_cycles(self) -> Rows:
        columns = (Decision.id, Decision.run_id, Decision.status, Decision.failure_reason)
        query = select(*columns, Decision.action).where(Decision.tick_at.is_not(None))
        return self._list_rows(query.order_by(Decision.tick_at))

    def list_orders(self) -> Rows:
        return self._list_rows(select(Order.client_order_id, Order.decision_id))

    def list_fills(self, bot_id: str) -> Rows:
        query = select(Fill.exchange_trade_id, Fill.size).join(Trade, Trade.id == Fill.trade_id)
        return self._list_rows(query.where(Trade.bot_id == bot_id))

    def list_open_trades(self, bot_id: str) -> Rows:
        query = select(Trade.symbol, Trade.size).where(Trade.bot_id == bot_id, Trade.size > 0)
        return self._list_rows(query)

    def get_ledger(self, bot_id: str) -> Row[Any]:
        query = select(Ledger.fees_usd, Ledger.realized_pnl_usd).filter_by(bot_id=bot_id)
        (ledger,) = self._list_rows(query)
        return ledger

    def _list_rows(self, query: Executable) -> Rows:
        with self.engine.connect() as connection:
            return connection.execute(query).all()
