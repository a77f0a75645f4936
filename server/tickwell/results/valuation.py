"""PnL at the latest shared mark prices. Reading results never calls the exchange."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import load_only

from tickwell.extensions import db
from tickwell.ledger.models import Ledger, Trade, TradeStatus
from tickwell.market.prices import get_cached_mark_prices

VALUATION_COLUMNS = (
    Trade.ledger_id,
    Trade.symbol,
    Trade.side,
    Trade.size,
    Trade.entry_price,
    Trade.mark_price,
)


@dataclass(frozen=True)
class Valuation:
    ledger: Ledger
    unrealized_pnl_usd: Decimal
    open_position_count: int

    @property
    def pnl_usd(self) -> Decimal:
        return self.ledger.pnl_usd - self.ledger.unrealized_pnl_usd + self.unrealized_pnl_usd

    @property
    def equity_usd(self) -> Decimal:
        return self.ledger.starting_equity_usd + self.ledger.transfers_usd + self.pnl_usd


def value_ledgers(ledgers: list[Ledger]) -> list[Valuation]:
    open_trades = db.session.scalars(
        select(Trade)
        .options(load_only(*VALUATION_COLUMNS))
        .where(
            Trade.bot_id.in_([ledger.bot_id for ledger in ledgers]),
            Trade.status == TradeStatus.OPEN,
        )
    ).all()
    mark_prices = get_cached_mark_prices()
    valuations = []
    for ledger in ledgers:
        amounts = [
            trade.get_unrealized_pnl(mark_prices.get(trade.symbol, trade.mark_price))
            for trade in open_trades
            if trade.ledger_id == ledger.id
        ]
        valuations.append(Valuation(ledger, sum(amounts, Decimal(0)), len(amounts)))
    return valuations


def value_ledger(ledger: Ledger) -> Valuation:
    return value_ledgers([ledger])[0]


def value_current_ledgers(bot_ids: list[str]) -> dict[str, Valuation]:
    """Return the valuations by bot id. A bot that never ran has none."""
    query = select(Ledger).where(Ledger.bot_id.in_(bot_ids), Ledger.closed_at.is_(None))
    valuations = value_ledgers(list(db.session.scalars(query)))
    return {valuation.ledger.bot_id: valuation for valuation in valuations}


def calculate_roi_pct(pnl_usd: Decimal, base_usd: Decimal) -> Decimal | None:
    return pnl_usd / base_usd * 100 if base_usd > 0 else None
