"""A bot's decisions and fills as CSV, newest first, read in batches so that memory is constant."""

from collections.abc import Iterator, Sequence
from typing import Any

from sqlalchemy import Row, Select, and_, func, or_, select

from tickwell.decisions.models import Decision, DecisionStatus
from tickwell.decisions.queries import select_timeline
from tickwell.exports.csv_format import stream_csv
from tickwell.extensions import db
from tickwell.ledger.models import Fill, Order, Trade

BATCH_SIZE = 1000

DECISION_COLUMNS: dict[str, Any] = {
    "Time (UTC)": Decision.at,
    "Kind": Decision.kind,
    "Event": Decision.event,
    "Validation": Decision.validation,
    "Actions": Decision.action,
    "Summary": Decision.summary,
    "Notes": Decision.notes,
    "Error": Decision.failure_message,
    "Bot version": Decision.bot_version,
    "Model": Decision.model,
    "Input tokens": Decision.input_tokens,
    "Output tokens": Decision.output_tokens,
    "Model cost (USD)": Decision.cost_usd,
    "Decision ID": Decision.id,
}
ACTIONS_INDEX = list(DECISION_COLUMNS).index("Actions")
NOTES_INDEX = list(DECISION_COLUMNS).index("Notes")

FILL_COLUMNS: dict[str, Any] = {
    "Time (UTC)": Fill.at,
    "Market": Trade.symbol,
    "Position": Trade.side,
    "Size": Fill.size,
    "Position change": Fill.size_change,
    "Price (USD)": Fill.price,
    "Fee (USD)": Fill.fee_usd,
    "Realized PnL (USD)": Fill.realized_pnl_usd,
    # Empty for a liquidation or a close made at the exchange.
    "Order role": Order.role,
    "Decision ID": Order.decision_id,
    "Trade ID": Fill.trade_id,
    "Fill ID": Fill.id,
}


def read_batches(query: Select[Any], model: type[Decision | Fill]) -> Iterator[Sequence[Row[Any]]]:
    """Yield the rows of `query`, which selects `model.at` and `model.id`."""
    query = query.order_by(model.at.desc(), model.id.desc()).limit(BATCH_SIZE)
    batch_query = query
    while rows := db.session.execute(batch_query).all():
        # A slow download must not hold a connection.
        db.session.commit()
        yield rows
        last = rows[-1]
        batch_query = query.where(
            or_(model.at < last.at, and_(model.at == last.at, model.id < last.id))
        )


def describe_action(action: dict[str, Any]) -> str:
    words = (action.get("action"), action.get("symbol"))
    return f"{' '.join(filter(None, words))} ({action['validation']})"


def flatten_decision(row: Row[Any]) -> list[Any]:
    cells = list(row)
    cells[ACTIONS_INDEX] = ", ".join(map(describe_action, cells[ACTIONS_INDEX]))
    cells[NOTES_INDEX] = " ".join(cells[NOTES_INDEX])
    return cells


def stream_decisions(bot_id: str) -> Iterator[str]:
    query = (
        select_timeline(bot_id)
        .with_only_columns(*DECISION_COLUMNS.values())
        .where(Decision.status != DecisionStatus.PENDING)
    )
    batches = (map(flatten_decision, rows) for rows in read_batches(query, Decision))
    return stream_csv(list(DECISION_COLUMNS), batches)


def read_fill_batches(bot_id: str) -> Iterator[Sequence[Row[Any]]]:
    """Read one account after another along its index, so that no batch sorts all the fills."""
    query = (
        select(*FILL_COLUMNS.values())
        .select_from(Fill)
        .prefix_with("STRAIGHT_JOIN")
        .with_hint(Fill, "FORCE INDEX (ix_fills_account_id_at)", "mysql")
        .join(Trade, Fill.trade_id == Trade.id)
        .outerjoin(Order, Fill.order_id == Order.id)
        .where(Trade.bot_id == bot_id)
    )
    accounts_query = (
        select(Trade.account_id)
        .filter_by(bot_id=bot_id)
        .group_by(Trade.account_id)
        .order_by(func.max(Trade.created_at).desc())
    )
    for account_id in db.session.scalars(accounts_query).all():
        yield from read_batches(query.where(Fill.account_id == account_id), Fill)


def stream_fills(bot_id: str) -> Iterator[str]:
    return stream_csv(list(FILL_COLUMNS), read_fill_batches(bot_id))
