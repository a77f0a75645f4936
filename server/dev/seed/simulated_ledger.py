"""Books a sample bot's orders and fills with the product's ledger arithmetic."""

import secrets
from datetime import datetime, timedelta
from decimal import Decimal

from tickwell.bots.models import Bot
from tickwell.database import generate_id, utc_now
from tickwell.decisions.models import Decision
from tickwell.exchange.types import BASE_FEE_RATES
from tickwell.extensions import db
from tickwell.ledger import fills
from tickwell.ledger.models import (
    CloseCause,
    Fill,
    FundingPayment,
    Ledger,
    Order,
    OrderRole,
    OrderSide,
    OrderStatus,
    OrderType,
    Trade,
    TradeSide,
)
from tickwell.ledger.valuation import mark_to_market, record_equity_point, round_amount
from tickwell.risk.plans import EntryPlan

from . import market_history

TRIGGER_ROLES = {CloseCause.STOP: OrderRole.STOP, CloseCause.TAKE_PROFIT: OrderRole.TAKE_PROFIT}


class SimulatedLedger:
    """Every method acts at `utc_now()`, which the caller moves through the past."""

    def __init__(self, bot: Bot, equity_usd: Decimal) -> None:
        self.bot = bot
        self.open_trades: dict[str, Trade] = {}
        self.last_closed_at: dict[str, datetime] = {}
        self.ledger = Ledger(
            user_id=bot.user_id,
            bot_id=bot.id,
            account_id=generate_id(),
            address=f"0x{secrets.token_hex(20)}",
            network="mainnet",
            started_at=utc_now(),
            starting_equity_usd=equity_usd,
            day_started_at=utc_now(),
            day_start_account_equity_usd=equity_usd,
        )
        db.session.add(self.ledger)
        db.session.flush()

    def open_trade(self, plan: EntryPlan, decision: Decision) -> None:
        asset = market_history.get_asset(plan.symbol)
        trade = Trade(
            user_id=self.bot.user_id,
            bot_id=self.bot.id,
            ledger=self.ledger,
            account_id=self.ledger.account_id,
            bot_version=self.bot.version,
            symbol=plan.symbol,
            asset_index=asset.index,
            size_decimals=asset.size_decimals,
            side=TradeSide.LONG if plan.is_long else TradeSide.SHORT,
            leverage=plan.leverage,
            stop_loss_pct=self.bot.stop_loss_pct,
            entry_reason=plan.reason,
            opening_decision_id=decision.id,
            entry_price=plan.expected_price,
            mark_price=plan.expected_price,
            stop_price=plan.stop_price,
            take_profit_price=plan.take_profit_price,
            orders=[],
        )
        db.session.add(trade)
        db.session.flush()
        entry = self._add_order(trade, OrderRole.ENTRY, plan.size, plan.expected_price, decision)
        fill = self._fill_order(trade, entry)
        fills.increase_position(trade, fill)
        fills.add_to_totals(trade, fill)
        self._add_order(trade, OrderRole.STOP, plan.size, plan.stop_price, decision)
        if plan.take_profit_price:
            price = plan.take_profit_price
            self._add_order(trade, OrderRole.TAKE_PROFIT, plan.size, price, decision)
        self.open_trades[plan.symbol] = trade

    def close_trade(self, trade: Trade, cause: CloseCause, decision: Decision) -> Fill:
        if cause in TRIGGER_ROLES:
            (order,) = trade.list_working_orders(TRIGGER_ROLES[cause])
            order.fill_decision_id = decision.id
        else:
            price = market_history.get_price(trade.symbol, utc_now())
            order = self._add_order(trade, OrderRole.EXIT, trade.size, price, decision)
        fill = self._fill_order(trade, order)
        fill.realized_pnl_usd = fills.reduce_position(trade, fill, fill.size, cause)
        fills.add_to_totals(trade, fill)
        for trigger in trade.list_working_orders():
            trigger.status, trigger.finished_at = OrderStatus.CANCELLED, utc_now()
        trade.closing_decision_id = decision.id
        fills.finish_trade(trade)
        del self.open_trades[trade.symbol]
        self.last_closed_at[trade.symbol] = utc_now()
        return fill

    def pay_funding(self, duration: timedelta) -> None:
        """Book the hourly payments of `duration` as one."""
        for trade in self.open_trades.values():
            hourly_rate = market_history.get_funding_rate(trade.symbol, utc_now())
            rate = hourly_rate * (duration // timedelta(hours=1))
            amount = round_amount(-trade.direction * trade.size * trade.mark_price * rate)
            db.session.add(FundingPayment(trade_id=trade.id, amount_usd=amount, at=utc_now()))
            trade.funding_usd += amount
            self.ledger.funding_usd += amount

    def update_prices(self) -> None:
        prices = {name: market_history.get_price(name, utc_now()) for name in self.open_trades}
        mark_to_market([self.ledger], list(self.open_trades.values()), prices)
        if self.ledger.day_started_at.date() != utc_now().date():
            self.ledger.day_started_at = utc_now()
            self.ledger.day_start_pnl_usd = self.ledger.pnl_usd
            self.ledger.day_start_account_equity_usd = self.ledger.equity_usd

    def record_point(self) -> None:
        self.update_prices()
        record_equity_point(self.ledger, self.ledger.equity_usd)

    def _add_order(
        self, trade: Trade, role: OrderRole, size: Decimal, price: Decimal, decision: Decision
    ) -> Order:
        is_trigger = role in TRIGGER_ROLES.values()
        order = Order(
            id=generate_id(),
            user_id=trade.user_id,
            bot_id=trade.bot_id,
            account_id=trade.account_id,
            decision_id=decision.id,
            created_at=utc_now(),
            symbol=trade.symbol,
            side=OrderSide.BUY if trade.is_long == (role == OrderRole.ENTRY) else OrderSide.SELL,
            type=OrderType.STOP if role == OrderRole.STOP else OrderType.MARKET,
            role=role,
            size=size,
            limit_price=price,
            trigger_price=price if is_trigger else None,
            leverage=trade.leverage,
            client_order_id=f"0x{secrets.token_hex(16)}",
            exchange_order_id=secrets.randbits(48),
            signed_body="",
            expires_at=utc_now(),
            status=OrderStatus.OPEN,
            confirmed_at=utc_now() if is_trigger else None,
            reported_size=Decimal(0),
            fills=[],
        )
        trade.orders.append(order)
        return order

    def _fill_order(self, trade: Trade, order: Order) -> Fill:
        fill = Fill(
            account_id=order.account_id,
            trade_id=trade.id,
            exchange_order_id=order.exchange_order_id,
            exchange_trade_id=secrets.randbits(48),
            price=order.limit_price,
            size=order.size,
            fee_usd=round_amount(order.limit_price * order.size * BASE_FEE_RATES.taker_rate),
            realized_pnl_usd=Decimal(0),
            size_change=-order.size if order.reduce_only else order.size,
            at=utc_now(),
        )
        order.fills.append(fill)
        order.filled_size = order.size
        order.record_execution(fill.at)
        return fill
