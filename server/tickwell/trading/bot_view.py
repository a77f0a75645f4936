"""Describes a bot's account, positions and history for its model's context."""

from decimal import Decimal

from tickwell.bots.models import Bot
from tickwell.credentials.exchange_connections import find_connection
from tickwell.decisions.models import Decision, DecisionKind
from tickwell.decisions.queries import list_recent_decisions
from tickwell.decisions.views import group_orders
from tickwell.exchange.types import BASE_FEE_RATES
from tickwell.extensions import db
from tickwell.ledger.models import Order, OrderSide, Trade
from tickwell.trading import execution
from tickwell.trading.context.snapshot import RECENT_DECISION_COUNT
from tickwell.trading.context.view import BotView, DecisionView, OrderView, PositionView

EXAMPLE_BALANCE_USD = Decimal(1_000)


def peek_bot_view(user_id: str, bot: Bot | None) -> BotView:
    """Read without changing anything. Without a connection, the balance is an example."""
    if find_connection(user_id) is None:
        db.session.commit()
        return BotView(EXAMPLE_BALANCE_USD, EXAMPLE_BALANCE_USD, is_example_balance=True)
    return build_bot_view(user_id, bot, execution.peek_account_view(user_id, bot))


def build_bot_view(user_id: str, bot: Bot | None, account: execution.AccountView) -> BotView:
    """Commits, so that no database connection is held while the market data is fetched."""
    connection, state, daily_loss = find_connection(user_id), account.state, account.daily_loss
    view = BotView(
        equity_usd=state.equity_usd,
        free_margin_usd=state.free_margin_usd,
        day_pnl_usd=daily_loss.pnl_usd if daily_loss else Decimal(0),
        day_start_equity_usd=daily_loss.day_start_equity_usd if daily_loss else None,
        fee_rates=connection.fee_rates if connection else BASE_FEE_RATES,
        positions=[describe_position(trade) for trade in account.trades if trade.size],
        open_orders=[describe_entry(t.entry) for t in account.trades if t.resting_entry],
        recent_decisions=describe_recent_decisions(bot) if bot else [],
        unavailable_symbols=state.unavailable_symbols,
        last_closed_at=state.last_closed_at,
    )
    db.session.commit()
    return view


def describe_position(trade: Trade) -> PositionView:
    return PositionView(
        symbol=trade.symbol,
        is_long=trade.is_long,
        size=trade.size,
        entry_price=trade.entry_price,
        leverage=trade.leverage,
        opened_at=trade.opened_at or trade.created_at,
        entry_reason=trade.entry_reason,
        stop_price=trade.stop_price,
        take_profit_price=trade.take_profit_price,
        liquidation_price=trade.liquidation_price,
    )


def describe_entry(order: Order) -> OrderView:
    is_buy = order.side == OrderSide.BUY
    return OrderView(order.symbol, "entry", is_buy, order.remaining_size, order.limit_price)


def describe_recent_decisions(bot: Bot) -> list[DecisionView]:
    decisions = list_recent_decisions(bot.id, RECENT_DECISION_COUNT)
    orders_by_decision_id = group_orders([d for d in decisions if d.kind != DecisionKind.HOLD])
    return [
        DecisionView(
            at=decision.at,
            summary=decision.summary,
            actions=[f"{action['action']} {action['symbol']}" for action in decision.action]
            or ([f"{decision.event} {decision.symbol}"] if decision.event else []),
            outcome=describe_outcome(decision, orders_by_decision_id[decision.id]),
        )
        for decision in decisions
    ]


def describe_outcome(decision: Decision, orders: list[Order]) -> str:
    if decision.kind == DecisionKind.HOLD:
        return f"held {decision.hold_count} times in a row" if decision.hold_count > 1 else "held"
    parts = [describe_fills(order) for order in orders if order.fills] + decision.notes
    return "; ".join(parts) or decision.failure_reason or "done"


def describe_fills(order: Order) -> str:
    size = sum(fill.size for fill in order.fills)
    average_price = sum(fill.price * fill.size for fill in order.fills) / Decimal(size)
    text = f"{order.role} filled at {float(average_price):.6g}"
    if not order.reduce_only:
        return text
    return f"{text}, PnL {sum(fill.realized_pnl_usd for fill in order.fills):.2f} USD before fees"
