"""Finds the accounts on which the shared mark prices imply a fill or a daily loss."""

from collections import defaultdict
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import exists, select
from sqlalchemy.orm import joinedload

from tickwell.bots.models import Bot, BotState
from tickwell.config import get_settings
from tickwell.exchange.types import MarketSnapshot
from tickwell.extensions import db, get_redis
from tickwell.ledger.daily_loss import get_daily_loss
from tickwell.ledger.models import Ledger, Order, Trade
from tickwell.ledger.queries import IS_ACTIVE_TRADE
from tickwell.market.prices import get_market_snapshot
from tickwell.trading.execution.positions import TRIGGER_ROLES, is_trigger_reached
from tickwell.trading.reconciliation.entry_polling import IS_RESTING_ENTRY
from tickwell.trading.reconciliation.schedule import claim_addresses

# An entry fills on traded prices, which can touch it while every sampled mark price stays short.
ENTRY_PROXIMITY = Decimal("0.001")
# The watch runs every 2 s, so this gives new prices every 10 s, where 10 s would give 12.
MAX_PRICE_AGE = timedelta(seconds=9)
EVALUATION_MARK_LIFETIME = timedelta(minutes=1)


def claim_affected_addresses() -> set[str]:
    """Evaluate each price snapshot once. Raises ExchangeError if there is none."""
    has_active_trades = db.session.scalar(select(exists().where(IS_ACTIVE_TRADE)))
    db.session.commit()
    if not has_active_trades:
        return set()
    snapshot = get_market_snapshot(MAX_PRICE_AGE)
    evaluated_key = f"reconciliation:watched:{snapshot.fetched_at.isoformat()}"
    if get_redis().exists(evaluated_key):
        return set()
    addresses = find_affected_addresses(snapshot)
    claim_addresses(addresses)
    # Set last, so that the next run repeats an evaluation that a crash interrupted.
    get_redis().set(evaluated_key, 1, ex=EVALUATION_MARK_LIFETIME)
    return addresses


def find_affected_addresses(snapshot: MarketSnapshot) -> set[str]:
    rows = db.session.execute(
        select(Trade, Order.limit_price, Bot.state, Bot.max_daily_loss_pct)
        .join(Bot, Bot.id == Trade.bot_id)
        .outerjoin(Order, IS_RESTING_ENTRY)
        .where(IS_ACTIVE_TRADE)
        .options(joinedload(Trade.ledger))
        .execution_options(populate_existing=True)
    )
    addresses = set()
    unrealized_pnls: dict[tuple[Ledger, Decimal], Decimal] = defaultdict(Decimal)
    for trade, entry_price, bot_state, max_daily_loss_pct in rows:
        market = snapshot.markets.get(trade.symbol)
        if market is None or trade.ledger.network != get_settings().exchange_network:
            continue
        if is_fill_likely(trade, entry_price, market.mark_price):
            addresses.add(trade.ledger.address)
        if bot_state == BotState.RUNNING:
            unrealized_pnl = trade.get_unrealized_pnl(market.mark_price)
            unrealized_pnls[trade.ledger, max_daily_loss_pct] += unrealized_pnl
        elif entry_price and not trade.is_entry_cancel_requested:
            # The process that stopped the bot ended before it could cancel the entry.
            addresses.add(trade.ledger.address)

    for (ledger, max_daily_loss_pct), unrealized_pnl in unrealized_pnls.items():
        if get_daily_loss(ledger, max_daily_loss_pct, unrealized_pnl).is_reached:
            addresses.add(ledger.address)
    return addresses


def is_fill_likely(trade: Trade, entry_price: Decimal | None, mark_price: Decimal) -> bool:
    """`entry_price` is the limit price of the trade's resting entry, if it has one."""
    if entry_price and (mark_price / entry_price - 1) * trade.direction <= ENTRY_PROXIMITY:
        return True
    if not trade.size:
        return False
    liquidation_price = trade.liquidation_price
    if liquidation_price and (mark_price - liquidation_price) * trade.direction <= 0:
        return True
    return any(is_trigger_reached(trade, role, mark_price) for role in TRIGGER_ROLES)
