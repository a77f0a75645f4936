"""A bot's open positions and resting entries, and how much of each limit they use."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select

from tickwell.bots.models import Bot
from tickwell.ledger.daily_loss import DailyLoss, get_daily_loss
from tickwell.ledger.models import Ledger, OrderRole, Trade, TradeStatus
from tickwell.ledger.queries import get_current_ledger, list_active_trades
from tickwell.market.prices import get_cached_mark_prices
from tickwell.paging import Page, fetch_page


@dataclass(frozen=True)
class Position:
    trade: Trade
    mark_price: Decimal

    @property
    def resting_size(self) -> Decimal:
        entry = self.trade.resting_entry
        return entry.remaining_size if entry else Decimal(0)

    @property
    def notional_usd(self) -> Decimal:
        return self.trade.size * self.mark_price + self.resting_size * self.trade.entry.limit_price

    @property
    def unrealized_pnl_usd(self) -> Decimal:
        return self.trade.get_unrealized_pnl(self.mark_price)

    @property
    def is_stop_confirmed(self) -> bool:
        stops = self.trade.list_working_orders(OrderRole.STOP)
        return self.trade.unprotected_since is None and any(stop.confirmed_at for stop in stops)

    @property
    def is_closing(self) -> bool:
        return self.trade.target_size is not None


@dataclass(frozen=True)
class Exposure:
    positions: list[Position]
    exposure_usd: Decimal
    daily_loss: DailyLoss | None


def get_exposure(bot: Bot) -> Exposure:
    mark_prices = get_cached_mark_prices()
    positions = [
        Position(trade, mark_prices.get(trade.symbol, trade.mark_price))
        for trade in list_active_trades(bot.id)
    ]
    unrealized_pnl = sum((position.unrealized_pnl_usd for position in positions), Decimal(0))
    ledger = get_current_ledger(bot.id)
    return Exposure(
        positions=positions,
        exposure_usd=sum((position.notional_usd for position in positions), Decimal(0)),
        daily_loss=get_daily_loss(ledger, bot.max_daily_loss_pct, unrealized_pnl)
        if ledger
        else None,
    )


def list_closed_trades(ledger: Ledger | None, cursor: str | None, limit: int) -> Page:
    if ledger is None:
        return Page([])
    query = select(Trade).where(
        Trade.bot_id == ledger.bot_id,
        Trade.status == TradeStatus.CLOSED,
        Trade.ledger_id == ledger.id,
    )
    return fetch_page(query, Trade.closed_at, cursor, limit)
