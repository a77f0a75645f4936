"""The sections of the user text about the bot itself."""

from decimal import Decimal

from tickwell.bots.settings import BotSettings
from tickwell.market.feed_parsing import clean_text
from tickwell.trading.context.detail import Detail
from tickwell.trading.context.formatting import format_number, format_time, quote_text
from tickwell.trading.context.snapshot import Json


def render_bot(snapshot: Json, settings: BotSettings, detail: Detail) -> list[str]:
    decisions = snapshot["recentDecisions"][-detail.decision_count :]
    lines_by_title = {
        "Account": [_render_account(snapshot["account"], settings)],
        "Your positions": [_render_position(p, detail) for p in snapshot["positions"]],
        "Your open orders": [_render_order(order) for order in snapshot["openOrders"]],
        "Your recent decisions": [_render_decision(d, detail) for d in decisions],
    }
    return [
        "\n".join([f"# {title}", *(lines or ["none"])]) for title, lines in lines_by_title.items()
    ]


def _render_account(account: Json, settings: BotSettings) -> str:
    loss_limit_usd = Decimal(str(account["dayStartEquityUsd"])) * settings.max_daily_loss_pct / 100
    example_note = " (example balance)" if account["isExampleBalance"] else ""
    return (
        f"Equity {format_number(account['equityUsd'])} USD{example_note}, "
        f"free margin {format_number(account['freeMarginUsd'])}. "
        f"PnL today {format_number(account['dayPnlUsd'])}; "
        f"trading halts at -{format_number(round(loss_limit_usd, 2))}. "
        f"Fees: taker {format_number(account['takerFeePct'])}%, "
        f"maker {format_number(account['makerFeePct'])}%."
    )


def _render_position(position: Json, detail: Detail) -> str:
    parts = [
        f"{position['symbol']} {position['side']} {format_number(position['size'])} "
        f"at {format_number(position['entryPrice'])}",
        f"{position['leverage']}x",
        f"since {format_time(position['openedAt'])}",
        f"PnL {format_number(position['unrealizedPnlUsd'])}",
        f"stop {format_number(position['stopPrice'])}",
    ]
    if position["takeProfitPrice"]:
        parts.append(f"take-profit {format_number(position['takeProfitPrice'])}")
    if position["liquidationPrice"]:
        parts.append(f"liquidation {format_number(position['liquidationPrice'])}")
    if position["entryReason"]:
        parts.append(f"reason {quote_text(position['entryReason'], detail.reason_length)}")
    return ", ".join(parts)


def _render_order(order: Json) -> str:
    return (
        f"{order['symbol']} {order['purpose']}: {order['side']} {format_number(order['size'])} "
        f"at {format_number(order['price'])}"
    )


def _render_decision(decision: Json, detail: Detail) -> str:
    parts = [
        format_time(decision["at"]),
        clean_text(", ".join(decision["actions"]), detail.note_length) or "no action",
    ]
    if decision["summary"] and detail.has_summaries:
        parts.append(quote_text(decision["summary"], detail.note_length))
    if decision["outcome"]:
        parts.append(f"-> {clean_text(decision['outcome'], detail.note_length)}")
    return " ".join(parts)
