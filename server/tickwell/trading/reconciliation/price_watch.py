"""Finds the accounts on which the shared mark prices imply a fill or a daily loss."""

from collections import defaultdict
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import and_, exists, select
from sqlalchemy.orm import joinedload

from tickwell.bots.models import Bot, BotState
from tickwell.config import get_settings
from tickwell.exchange.types import MarketSnapshot
from tickwell.extensions import db, get_redis
from tickwell.ledger.daily_loss import get_daily_loss
from tickwell.ledger.models import Ledger, Order, OrderRole, Trade
from tickwell.ledger.queries import IS_ACTIVE_TRADE
from tickwell.market.exchange_client import get_exchange_client
from tickwell.market.prices import get_market_snapshot
from tickwell.trading.execution.positions import TRIGGER_ROLES, is_trigger_reached

# An entry fills on traded prices, which can touch it while every sampled mark price stays short.
ENTRY_PROXIMITY = Decimal("0.001")
# More distant entries are polled too, while less than this share of the budget is in use.
POLLING_BUDGET_PCT = 50
# The status of the entry and the state of the account.
POLL_WEIGHT = 4
# The watch runs every 2 s, so this gives new prices every 10 s, where 10 s would give 12.
MAX_PRICE_AGE = timedelta(seconds=9)
SNAPSHOT_CLAIM_LIFETIME = timedelta(minutes=1)


def list_addresses_to_check() -> set[str]:
    """Evaluate each price snapshot once. Raises ExchangeError if there is none."""
    has_active_trades = db.session.scalar(select(exists().where(IS_ACTIVE_TRADE)))
    db.session.commit()
    if not has_active_trades:
        return set()
    snapshot = get_market_snapshot(MAX_PRICE_AGE)
    claim_key = f"reconciliation:watched:{snapshot.fetched_at.isoformat()}"
    if not get_redis().set(claim_key, 1, nx=True, ex=SNAPSHOT_CLAIM_LIFETIME):
        return set()
    return find_affected_addresses(snapshot)


def find_affected_addresses(snapshot: MarketSnapshot) -> set[str]:
    is_resting_entry = and_(
        Order.trade_id == Trade.id, Order.role == OrderRole.ENTRY, Order.finished_at.is_(None)
    )
    rows = db.session.execute(
        select(Trade, Order.limit_price, Bot.state, Bot.max_daily_loss_pct)
        .join(Bot, Bot.id == Trade.bot_id)
        .outerjoin(Order, is_resting_entry)
        .where(IS_ACTIVE_TRADE)
        .options(joinedload(Trade.ledger))
        .execution_options(populate_existing=True)
    )
    addresses = set()
    entry_distances: list[tuple[Decimal, str]] = []
    unrealized_pnls: dict[tuple[Ledger, Decimal], Decimal] = defaultdict(Decimal)
    for trade, entry_price, bot_state, max_daily_loss_pct in rows:
        market = snapshot.markets.get(trade.symbol)
        if market is None or trade.ledger.network != get_settings().exchange_network:
            continue
        if is_fill_likely(trade, entry_price, market.mark_price):
            addresses.add(trade.ledger.address)
        elif entry_price:
            entry_distances.append((abs(market.mark_price / entry_price - 1), trade.ledger.address))
        if bot_state == BotState.RUNNING:
            unrealized_pnl = trade.get_unrealized_pnl(market.mark_price)
            unrealized_pnls[trade.ledger, max_daily_loss_pct] += unrealized_pnl
        elif entry_price and not trade.is_entry_cancel_requested:
            # The process that stopped the bot ended before it could cancel the entry.
            addresses.add(trade.ledger.address)

    for (ledger, max_daily_loss_pct), unrealized_pnl in unrealized_pnls.items():
        if get_daily_loss(ledger, max_daily_loss_pct, unrealized_pnl).is_reached:
            addresses.add(ledger.address)
    return addresses | select_polled_addresses(entry_distances)


def select_polled_addresses(entry_distances: list[tuple[Decimal, str]]) -> set[str]:
    """Return the accounts of the nearest entries that the spare budget covers.

    A wick between two snapshots can fill part of an entry, which leaves its attached stop inactive.
    """
    used_weight = get_exchange_client().transport.rate_limiter.get_used_weight()
    spare_weight = get_settings().exchange_weight_limit * POLLING_BUDGET_PCT // 100 - used_weight
    poll_count = max(0, spare_weight // POLL_WEIGHT)
    return {address for _, address in sorted(entry_distances)[:poll_count]}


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
