"""An account as one bot sees it, for the model's context and for validation."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select

from tickwell.bots.models import Bot
from tickwell.credentials.exchange_connections import find_connection
from tickwell.database import utc_now
from tickwell.exchange import types as exchange
from tickwell.extensions import db
from tickwell.ledger import queries
from tickwell.ledger.daily_loss import DailyLoss, get_daily_loss
from tickwell.ledger.models import Ledger, Trade, TradingAccount
from tickwell.market.exchange_client import get_exchange_client
from tickwell.risk.state import AccountState, OpenPosition, RestingEntry
from tickwell.trading.execution.lock import LockedAccount, is_account_at
from tickwell.trading.execution.order_status import read_open_orders
from tickwell.trading.execution.positions import get_own_size
from tickwell.trading.execution.synchronization import synchronize_account


@dataclass(frozen=True)
class AccountView:
    """`trades` are the bot's open positions and resting entries.

    `daily_loss` is None for a bot that has never been started on this account.
    """

    state: AccountState
    trades: list[Trade]
    daily_loss: DailyLoss | None


def read_account_view(
    account: LockedAccount, bot: Bot, include_open_orders: bool = False
) -> AccountView:
    """Synchronize the account, which can halt `bot`, and return the result. Raises ExchangeError.

    `include_open_orders` costs weight 20 and finds the owner's resting entries. Set it before
    validating an entry. The caller commits before its next outbound call.
    """
    owner_orders = read_open_orders(account) if include_open_orders else []
    account.is_observed = False
    synchronize_account(account)
    owner_symbols = [order.symbol for order in owner_orders if not order.reduce_only]
    return build_view(
        bot, account.find_ledger(bot.id), account.trades, account.state, owner_symbols
    )


def peek_account_view(user_id: str, bot: Bot | None) -> AccountView:
    """Return a view without locking or changing anything, for a dry run. Raises ExchangeError."""
    connection = find_connection(user_id)
    if connection is None:
        raise ValueError(f"user_id={user_id} has no exchange connection")
    address = connection.account_address
    db.session.commit()
    state = get_exchange_client().fetch_account_state(address)

    account_id = db.session.scalar(select(TradingAccount.id).where(is_account_at(address)))
    trades = queries.list_unfinished_trades(account_id) if account_id else []
    ledger = queries.get_current_ledger(bot.id) if bot else None
    if ledger and ledger.account_id != account_id:
        ledger = None
    return build_view(bot, ledger, trades, state, [])


def build_view(
    bot: Bot | None,
    ledger: Ledger | None,
    account_trades: list[Trade],
    state: exchange.AccountState,
    owner_symbols: Iterable[str],
) -> AccountView:
    trades = [t for t in account_trades if bot and t.bot_id == bot.id and t.is_active]
    positions = {t.symbol: build_position(t, state) for t in trades if get_own_size(t, state)}
    resting_entries = {t.symbol: build_resting_entry(t) for t in trades if t.resting_entry}

    # The bot's own trade frees a symbol only if nothing else occupies it.
    unavailable_symbols = set(owner_symbols)
    unavailable_symbols.update(t.symbol for t in account_trades if t not in trades)
    unavailable_symbols.update(
        symbol
        for symbol, position in state.positions.items()
        if symbol not in positions or positions[symbol].size != abs(position.size)
    )

    daily_loss, last_closed_at = None, {}
    if bot and ledger:
        daily_loss = get_daily_loss(ledger, bot.max_daily_loss_pct)
        cooldown_start = utc_now() - timedelta(minutes=bot.reentry_cooldown_min)
        last_closed_at = queries.get_last_close_times(bot.id, cooldown_start)
    account_state = AccountState(
        equity_usd=state.equity_usd,
        free_margin_usd=state.free_margin_usd,
        positions=positions,
        resting_entries=resting_entries,
        unavailable_symbols=frozenset(unavailable_symbols),
        last_closed_at=last_closed_at,
        is_daily_loss_reached=daily_loss is not None and daily_loss.is_reached,
    )
    return AccountView(account_state, trades, daily_loss)


def build_position(trade: Trade, state: exchange.AccountState) -> OpenPosition:
    size, account_position = get_own_size(trade, state), state.positions[trade.symbol]
    return OpenPosition(
        is_long=trade.is_long,
        size=size,
        entry_price=trade.entry_price,
        stop_price=trade.stop_price,
        margin_usd=account_position.margin_used_usd * size / abs(account_position.size),
    )


def build_resting_entry(trade: Trade) -> RestingEntry:
    entry = trade.entry
    return RestingEntry(
        is_long=trade.is_long,
        size=entry.remaining_size,
        price=entry.limit_price,
        margin_usd=entry.remaining_size * entry.limit_price / trade.leverage,
    )
