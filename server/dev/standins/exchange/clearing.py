"""Effects of fills, funding and transfers on an account's balances and histories."""

from decimal import Decimal

from .models import Account, Json, Order, Position
from .state import State
from .units import ZERO, format_decimal, get_time_ms, round_usd

TAKER_FEE_RATE = Decimal("0.00045")
MAKER_FEE_RATE = Decimal("0.00015")
# The real exchange repeats this hash too, so a client must not deduplicate on it.
ZERO_HASH = "0x" + "0" * 64


def apply_fill(
    state: State, account: Account, order: Order, size: Decimal, price: Decimal, is_taker: bool
) -> Json:
    """Book a fill and return its row in `account.fills`."""
    position = account.positions.setdefault(order.coin, Position(order.coin))
    start_size = position.size
    closing_size = min(size, account.get_reducible_size(order))
    closed_pnl = _reduce_position(account, position, closing_size, price)
    _increase_position(account, position, (size - closing_size) * order.direction, price)
    fee = round_usd(size * price * (TAKER_FEE_RATE if is_taker else MAKER_FEE_RATE))
    if size > closing_size:
        _credit_position(account, position, -fee)
    else:
        account.cash -= fee
    if not position.size:
        del account.positions[order.coin]
    order.filled_size += size
    account.volume_usd += size * price
    fill = {
        "coin": order.coin,
        "px": format_decimal(price),
        "sz": format_decimal(size),
        "side": "B" if order.is_buy else "A",
        "time": get_time_ms(),
        "startPosition": format_decimal(start_size),
        "dir": _describe_direction(order, size, closing_size),
        "closedPnl": format_decimal(closed_pnl),
        "hash": ZERO_HASH if order.tpsl else f"0x{order.oid:064x}",
        "oid": order.oid,
        "crossed": is_taker,
        "fee": format_decimal(fee),
        "tid": state.records.allocate_id(),
        "feeToken": "USDC",
        "twapId": None,
        **({"cloid": order.cloid} if order.cloid else {}),
    }
    account.fills.append(fill)
    return fill


def apply_funding(
    state: State, account: Account, position: Position, rate: Decimal, time_ms: int
) -> None:
    amount = round_usd(-position.size * state.prices.get_mark_price(position.coin) * rate)
    _credit_position(account, position, amount)
    position.funding_paid -= amount
    delta = {
        "type": "funding",
        "coin": position.coin,
        "usdc": format_decimal(amount),
        "szi": format_decimal(position.size),
        "fundingRate": format_decimal(rate),
        "nSamples": None,
    }
    account.funding.append({"time": time_ms, "hash": ZERO_HASH, "delta": delta})


def apply_transfer(state: State, account: Account, amount: Decimal, kind: str) -> None:
    """Add `amount` to the perps balance, from outside (`external`) or from `spot`."""
    usdc = format_decimal(abs(amount))
    delta: Json
    if kind == "spot":
        account.spot_usd -= amount
        delta = {"type": "accountClassTransfer", "usdc": usdc, "toPerp": amount > 0}
    elif kind != "external":
        raise ValueError(f"kind must be 'external' or 'spot', got {kind!r}")
    elif amount > 0:
        delta = {"type": "deposit", "usdc": usdc}
    else:
        # The debit of a withdrawal is `usdc` plus `fee`.
        fee = min(Decimal(1), -amount)
        usdc = format_decimal(-amount - fee)
        delta = {"type": "withdraw", "usdc": usdc, "fee": format_decimal(fee)}
    account.cash += amount
    transaction_hash = f"0x{state.records.allocate_id():064x}"
    account.ledger.append({"time": get_time_ms(), "hash": transaction_hash, "delta": delta})


def _reduce_position(
    account: Account, position: Position, size: Decimal, price: Decimal
) -> Decimal:
    if not size:
        return ZERO
    fraction = size / abs(position.size)
    closed_pnl = round_usd(position.compute_pnl(price) * fraction)
    released_margin = round_usd(position.isolated_margin * fraction)
    position.isolated_margin -= released_margin
    position.size -= size.copy_sign(position.size)
    account.cash += released_margin + closed_pnl
    return closed_pnl


def _increase_position(
    account: Account, position: Position, signed_size: Decimal, price: Decimal
) -> None:
    if not signed_size:
        return
    cost = position.size * position.entry_price + signed_size * price
    position.size += signed_size
    position.entry_price = cost / position.size
    margin = round_usd(abs(signed_size) * price / account.get_leverage(position.coin).value)
    account.cash -= margin
    _credit_position(account, position, margin)


def _credit_position(account: Account, position: Position, amount: Decimal) -> None:
    if account.get_leverage(position.coin).is_cross:
        account.cash += amount
    else:
        position.isolated_margin += amount


def _describe_direction(order: Order, size: Decimal, closing_size: Decimal) -> str:
    opened, closed = ("Long", "Short") if order.is_buy else ("Short", "Long")
    if not closing_size:
        return f"Open {opened}"
    return f"Close {closed}" if closing_size == size else f"{closed} > {opened}"
