"""The daily summary: the trades that an owner's bots closed during the previous UTC day."""

from collections import defaultdict
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import ColumnElement, and_, func, select

from tickwell.bots.models import Bot, BotState
from tickwell.database import utc_now
from tickwell.extensions import db
from tickwell.ledger.daily_loss import get_day_start
from tickwell.ledger.models import Ledger, Trade, TradeStatus
from tickwell.notifications.models import NotificationEvent
from tickwell.notifications.service import record_notification

DAY = timedelta(days=1)


def record_daily_summaries() -> None:
    day_start = get_day_start(utc_now()) - DAY
    for user_id in list_active_user_ids(day_start):
        record_notification(
            user_id,
            NotificationEvent.DAILY_SUMMARY,
            f"Daily summary for {day_start:%b} {day_start.day}",
            describe_day(user_id, day_start),
            deduplication_key=f"daily-summary:{day_start:%Y-%m-%d}",
        )
        db.session.commit()


def is_closed_on(day_start: datetime) -> ColumnElement[bool]:
    return and_(
        Trade.status == TradeStatus.CLOSED,
        Trade.closed_at >= day_start,
        Trade.closed_at < day_start + DAY,
    )


def list_active_user_ids(day_start: datetime) -> list[str]:
    """Return the users with a running bot, an open position or a trade closed on that day."""
    with_running_bot = (
        select(Bot.user_id)
        .join(Ledger)
        .where(Bot.state == BotState.RUNNING, Ledger.started_at < day_start + DAY)
    )
    with_trade = select(Trade.user_id).where(
        (Trade.status == TradeStatus.OPEN) | is_closed_on(day_start)
    )
    return list(db.session.scalars(with_running_bot.union(with_trade)))


def describe_day(user_id: str, day_start: datetime) -> str:
    open_count = db.session.execute(
        select(func.count(Trade.id)).filter_by(user_id=user_id, status=TradeStatus.OPEN)
    ).scalar_one()
    sentences = describe_closed_trades(user_id, day_start)
    if open_count:
        sentences.append(f"{format_count(open_count, 'position')} still open.")
    return " ".join(sentences)


def describe_closed_trades(user_id: str, day_start: datetime) -> list[str]:
    rows = db.session.execute(
        select(Bot, Trade).join(Trade).where(Bot.user_id == user_id, is_closed_on(day_start))
    ).all()
    if not rows:
        return ["No trades closed."]
    pnl_by_bot: dict[Bot, Decimal] = defaultdict(Decimal)
    for bot, trade in rows:
        pnl_by_bot[bot] += trade.pnl_usd
    total = format_pnl(sum(pnl_by_bot.values(), Decimal(0)))
    sentences = [f"{total} after fees from {format_count(len(rows), 'closed trade')}."]
    if len(pnl_by_bot) > 1:
        best, *_, worst = sorted(pnl_by_bot, key=lambda bot: -pnl_by_bot[bot])
        sentences.append(f"Best: {best.name}, {format_pnl(pnl_by_bot[best])}.")
        sentences.append(f"Worst: {worst.name}, {format_pnl(pnl_by_bot[worst])}.")
    return sentences


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def format_pnl(amount: Decimal) -> str:
    """Use a word for the sign, because a line can break between a minus and a dollar sign."""
    return f"${abs(amount):,.2f} {'loss' if amount < 0 else 'gain'}"
