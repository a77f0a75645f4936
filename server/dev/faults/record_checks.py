"""Compares the server's records with the exchange's. Each check returns one line per violation."""

from collections import Counter, defaultdict
from decimal import Decimal
from typing import Any

from sqlalchemy import Row

from dev.faults.records import Rows
from dev.standins.exchange.models import Account
from tickwell.bots.models import BotState
from tickwell.decisions.models import DecisionStatus
from tickwell.trading.outcomes import UNCOUNTED_FAILURES
from tickwell.trading.states import MAX_CONSECUTIVE_FAILURE_COUNT

# Both sides round each fill's amounts.
AMOUNT_TOLERANCE_USD = Decimal("0.001")
UNCOUNTED_REASONS = {failure.reason for failure in UNCOUNTED_FAILURES}


def check_orders(account: Account, stored_orders: Rows, cycles: Rows) -> list[str]:
    """A stored order is placed once, and a decision enters or reduces a symbol once."""
    decision_ids = {order.client_order_id: order.decision_id for order in stored_orders}
    violations = []
    for cloid, count in Counter(order.cloid for order in account.orders.values()).items():
        if cloid not in decision_ids:
            violations.append(f"Order cloid={cloid} of {account.address} is not stored")
        if count > 1:
            violations.append(f"Order cloid={cloid} of {account.address} was placed {count} times")

    entry_counts: Counter[tuple[str, str]] = Counter()
    exit_sizes: defaultdict[tuple[str, str], Decimal] = defaultdict(Decimal)
    for order in account.orders.values():
        key = (decision_ids.get(order.cloid, ""), order.coin)
        entry_counts[key] += order.kind == "entry"
        exit_sizes[key] += order.filled_size if order.kind == "exit" else 0
    for (decision_id, symbol), count in entry_counts.items():
        if count > 1:
            violations.append(f"decision_id={decision_id} sent {count} entries for {symbol}")
    for key, planned_size in get_partial_close_sizes(cycles).items():
        if exit_sizes[key] > planned_size:
            violations.append(f"{key} closed {exit_sizes[key]}, planned {planned_size}")
    return violations


def get_partial_close_sizes(cycles: Rows) -> dict[tuple[str, str], Decimal]:
    return {
        (cycle.id, action["symbol"]): Decimal(str(action["plan"]["size"]))
        for cycle in cycles
        for action in cycle.action
        if action["action"] == "close" and action["plan"] and not action["plan"]["is_full_close"]
    }


def check_fills(account: Account, fills: Rows, trades: Rows, ledger: Row[Any]) -> list[str]:
    """Every fill is booked once, and the positions and totals that follow from them agree."""
    executed = Counter((fill["tid"], Decimal(fill["sz"])) for fill in account.fills)
    booked = Counter((fill.exchange_trade_id, fill.size) for fill in fills)
    violations = [f"Fill {fill} of {account.address} is lost" for fill in executed - booked]
    violations += [f"Fill {fill} of {account.address} is doubled" for fill in booked - executed]

    expected_sizes = sorted((p.coin, abs(p.size)) for p in account.positions.values())
    if (sizes := sorted(map(tuple, trades))) != expected_sizes:
        violations.append(f"Positions of {account.address} are {sizes}, expected {expected_sizes}")
    for name, total in (("fee", ledger.fees_usd), ("closedPnl", ledger.realized_pnl_usd)):
        expected_total = sum(Decimal(fill[name]) for fill in account.fills)
        if abs(total - expected_total) > AMOUNT_TOLERANCE_USD:
            violations.append(f"{name} of {account.address} is {total}, expected {expected_total}")
    return violations


def check_bot_state(bot: Row[Any], cycles: Rows) -> list[str]:
    """Only its owner, or three failed cycles in a row, may have ended a bot's run."""
    if bot.state == BotState.RUNNING or (bot.state == BotState.STOPPED and not bot.state_reason):
        return []
    statuses = [
        cycle.status
        for cycle in cycles
        if cycle.run_id == bot.run_id
        and cycle.status in (DecisionStatus.COMPLETED, DecisionStatus.FAILED)
        and cycle.failure_reason not in UNCOUNTED_REASONS
    ]
    expected_statuses = [DecisionStatus.FAILED] * MAX_CONSECUTIVE_FAILURE_COUNT
    if bot.state == BotState.ERROR and statuses[-len(expected_statuses) :] == expected_statuses:
        return []
    return [f"bot_id={bot.id} is {bot.state} without three failed cycles: {bot.state_reason}"]
