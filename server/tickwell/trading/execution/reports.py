"""Timeline entries and notifications. Timeline text can be public, so it quotes no exchange."""

from dataclasses import dataclass
from decimal import Decimal
from itertools import groupby

from tickwell.bots.models import Bot
from tickwell.decisions.models import TimelineEvent
from tickwell.decisions.timeline import record_timeline_event
from tickwell.extensions import db
from tickwell.ledger.fills import AppliedFill
from tickwell.ledger.models import CloseCause, OrderType, Trade
from tickwell.market.rounding import round_price
from tickwell.notifications.models import NotificationEvent
from tickwell.notifications.service import record_notification


@dataclass(frozen=True)
class FillReport:
    title: str
    timeline_event: TimelineEvent | None
    notification_event: NotificationEvent = NotificationEvent.ORDER_FILLED


# A fill that directly follows a decision is shown under that decision.
DECISION_REPORT = FillReport("Order filled", None)
LIMIT_ENTRY_REPORT = FillReport("Order filled", TimelineEvent.ENTRY_FILLED)
REPORTS_BY_CLOSE_CAUSE = {
    CloseCause.DECISION: DECISION_REPORT,
    CloseCause.OWNER: FillReport("Position closed", TimelineEvent.OWNER_CLOSE),
    CloseCause.STOP: FillReport("Stop hit", TimelineEvent.STOP_HIT, NotificationEvent.STOP_HIT),
    CloseCause.TAKE_PROFIT: FillReport("Take-profit hit", TimelineEvent.TAKE_PROFIT),
    CloseCause.PROTECTIVE: FillReport("Closed for lack of a stop", TimelineEvent.PROTECTIVE_CLOSE),
    CloseCause.MANUAL: FillReport("Closed at the exchange", TimelineEvent.MANUAL_CLOSE),
    CloseCause.LIQUIDATION: FillReport(
        "Position liquidated", TimelineEvent.LIQUIDATION, NotificationEvent.LIQUIDATION
    ),
}


def format_grouped_number(value: Decimal | float) -> str:
    return f"{Decimal(str(value)).normalize():,f}"


def report_fills(applied_fills: list[AppliedFill]) -> None:
    """Report consecutive fills of one order as one event."""
    for _, group in groupby(applied_fills, lambda applied: applied.fill.exchange_order_id):
        report_order_fills(list(group))


def report_order_fills(group: list[AppliedFill]) -> None:
    trade, order, close_cause = group[0].trade, group[0].order, group[0].close_cause
    if close_cause:
        report = REPORTS_BY_CLOSE_CAUSE[close_cause]
    else:
        report = LIMIT_ENTRY_REPORT if trade.entry.type == OrderType.LIMIT else DECISION_REPORT
    bot = db.session.get_one(Bot, trade.bot_id)
    text = describe_fills(group)

    decision_id = order.decision_id if order else None
    if report.timeline_event:
        decision_id = record_timeline_event(bot, report.timeline_event, text, trade.symbol).id
        if order:
            order.fill_decision_id = decision_id
            order.decision_id = order.decision_id or decision_id
    if close_cause and not trade.size:
        trade.closing_decision_id = decision_id
    record_notification(
        bot.user_id,
        report.notification_event,
        report.title,
        f"{bot.name}: {text}",
        bot_id=bot.id,
        decision_id=decision_id,
    )


def describe_fills(group: list[AppliedFill]) -> str:
    trade, is_entry = group[0].trade, group[0].close_cause is None
    fills = [applied.fill for applied in group]
    size = sum((fill.size for fill in fills), Decimal(0))
    price = round_price(sum(fill.price * fill.size for fill in fills) / size)
    verb = "Bought" if trade.is_long == is_entry else "Sold"
    text = (
        f"{verb} {format_grouped_number(size)} {trade.symbol} at ${format_grouped_number(price)}."
    )
    if is_entry:
        return text
    pnl = sum(fill.realized_pnl_usd for fill in fills)
    return f"{text} {'Gain' if pnl >= 0 else 'Loss'} before fees: ${abs(pnl):,.2f}."


def report_problem(trade: Trade, key: str, title: str, text: str) -> None:
    """Notify the owner once for each trade and `key`."""
    record_notification(
        trade.user_id,
        NotificationEvent.ERROR,
        title,
        f"{db.session.get_one(Bot, trade.bot_id).name}: {text}",
        bot_id=trade.bot_id,
        deduplication_key=f"{key}:{trade.id}",
    )


def report_missing_stop(trade: Trade) -> None:
    text = (
        f"The exchange did not accept a stop for {trade.symbol}, so the position is being closed."
    )
    report_problem(trade, "missing-stop", "Stop could not be placed", text)


def report_missing_take_profit(trade: Trade) -> None:
    text = f"The exchange did not accept the take-profit for {trade.symbol}. The stop is in force."
    report_problem(trade, "missing-take-profit", "Take-profit could not be placed", text)


def report_failed_exit(trade: Trade) -> None:
    if trade.unprotected_since:
        key, advice = "failed-unprotected-exit", "It has no stop. Close it at the exchange now."
    else:
        key, advice = f"failed-exit:{trade.orders[-1].id}", "Its stop is still in force."
    text = f"The {trade.symbol} position is still open after several attempts. {advice}"
    report_problem(trade, key, "Position could not be closed", text)


def report_unavailable_signer(trade: Trade) -> None:
    text = (
        f"The {trade.symbol} orders need a change, but no working API wallet is connected. "
        "Connect one, or manage them at the exchange."
    )
    title = "Position has no stop" if trade.unprotected_since else "Orders need your attention"
    report_problem(trade, f"unavailable-signer:{title}", title, text)
