"""Signs and sends actions. An order is committed before its request leaves."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from tickwell.credentials import exchange_connections
from tickwell.database import generate_id, utc_now
from tickwell.exchange import actions
from tickwell.exchange.errors import (
    ExchangeError,
    NotSentError,
    OutcomeUnknownError,
    RejectedError,
    SignerRejectedError,
)
from tickwell.exchange.rounding import round_price_down, round_price_up
from tickwell.exchange.signing import sign_action
from tickwell.exchange.types import OrderResult
from tickwell.ledger.models import Order, OrderRole, OrderSide, OrderStatus, OrderType, Trade
from tickwell.market.exchange_client import get_exchange_client
from tickwell.trading.execution.lock import LockedAccount
from tickwell.trading.execution.order_status import finish_order, record_result

ACTION_LIFETIME = timedelta(seconds=5)
# The exchange charges five actions for an expired one, so a resend needs time to arrive.
MIN_RESEND_LIFETIME = timedelta(seconds=1)
ALREADY_FINISHED_ERROR = "never placed, already canceled, or filled"


class SignerUnavailableError(NotSentError):
    """The owner has no API wallet for this account, or the exchange no longer accepts it."""


@dataclass(frozen=True)
class SignedAction:
    body: str
    expires_at: datetime
    user_id: str
    # The owner can replace the wallet while the request is in flight.
    api_wallet_address: str


def get_exit_price(trade: Trade, price: Decimal, slippage_pct: Decimal) -> Decimal:
    """Return the worst price that a reducing order accepts, `slippage_pct` beyond `price`."""
    if trade.is_long:
        return round_price_up(price * (1 - slippage_pct / 100), trade.size_decimals)
    return round_price_down(price * (1 + slippage_pct / 100), trade.size_decimals)


def build_order(
    trade: Trade,
    role: OrderRole,
    order_type: OrderType,
    size: Decimal,
    limit_price: Decimal,
    decision_id: str | None,
) -> Order:
    is_buy = trade.is_long == (role == OrderRole.ENTRY)
    return Order(
        user_id=trade.user_id,
        bot_id=trade.bot_id,
        account_id=trade.account_id,
        decision_id=decision_id,
        symbol=trade.symbol,
        side=OrderSide.BUY if is_buy else OrderSide.SELL,
        type=order_type,
        role=role,
        size=size,
        limit_price=limit_price,
        leverage=trade.leverage,
        client_order_id=actions.generate_client_order_id(),
    )


def store_orders(account: LockedAccount, trade: Trade, orders: Sequence[Order]) -> SignedAction:
    """Sign `orders` as one action and add them to `trade`."""
    grouping: actions.Grouping = "na"
    if len(orders) > 1:
        grouping = "normalTpsl"
    elif orders[0].is_position_trigger:
        grouping = "positionTpsl"
    action = actions.build_order_action([build_request(trade, o) for o in orders], grouping)
    signed_action = sign_for_user(account, trade.user_id, action, len(orders))
    for order in orders:
        # The offset keeps a trade's orders sorted by id within one tick of the clock.
        order.id = generate_id(utc_now() + timedelta(microseconds=len(trade.orders)))
        order.signed_body, order.expires_at = signed_action.body, signed_action.expires_at
        trade.orders.append(order)
    return signed_action


def send_orders(
    account: LockedAccount, orders: Sequence[Order], signed_action: SignedAction
) -> None:
    """Send stored orders and record the results. They stay pending if the outcome is unknown.

    Raises NotSentError or RejectedError, after marking the orders as rejected.
    """
    try:
        with detect_revoked_signer(account, signed_action):
            results = post_orders(account, orders[0], signed_action.body)
    except OutcomeUnknownError:
        return
    except ExchangeError as error:
        for order in orders:
            finish_order(order, OrderStatus.REJECTED, str(error))
        raise
    for order, result in zip(orders, results, strict=True):
        record_result(order, result)


def post_orders(account: LockedAccount, first_order: Order, body: str) -> list[OrderResult]:
    client = account.prepare_action(is_priority=first_order.reduce_only)
    try:
        return client.send_orders(body)
    except OutcomeUnknownError:
        if first_order.reduce_only and utc_now() < first_order.expires_at - MIN_RESEND_LIFETIME:
            # The nonce executes once. A failed resend says nothing about the first attempt.
            with suppress(ExchangeError):
                return account.prepare_action(is_priority=True).send_orders(body)
        raise


def place_reducing_order(account: LockedAccount, trade: Trade, order: Order) -> None:
    """Place an exit or trigger. One that was not sent leaves no row, as it is tried again."""
    signed_action = store_orders(account, trade, [order])
    try:
        send_orders(account, [order], signed_action)
    except NotSentError:
        trade.orders.remove(order)
        raise


def cancel_orders(account: LockedAccount, trade: Trade, orders: Sequence[Order]) -> None:
    targets = [(trade.asset_index, order.client_order_id) for order in orders]
    action = actions.build_cancel_by_client_id_action(targets)
    signed_action = sign_for_user(account, trade.user_id, action, len(orders))
    with detect_revoked_signer(account, signed_action):
        errors = account.prepare_action(is_priority=True).send_cancels(signed_action.body)
    for order, error in zip(orders, errors, strict=True):
        if error and ALREADY_FINISHED_ERROR not in error:
            raise RejectedError(error)
        # An entry ends with its next status, which gives the filled size, unless its statuses are
        # unrecognized (`reason` is set).
        if order.reduce_only or order.reason:
            finish_order(order, OrderStatus.CANCELLED, order.reason)


def set_leverage(account: LockedAccount, user_id: str, asset_index: int, leverage: int) -> None:
    action = actions.build_leverage_action(asset_index, leverage)
    signed_action = sign_for_user(account, user_id, action, 1)
    with detect_revoked_signer(account, signed_action):
        account.prepare_action(is_priority=False).send_leverage(signed_action.body)


def build_request(trade: Trade, order: Order) -> actions.OrderRequest:
    order_type: actions.Limit | actions.Trigger
    if order.trigger_price is not None:
        is_stop = order.role == OrderRole.STOP
        order_type = actions.Trigger("sl" if is_stop else "tp", order.trigger_price)
    else:
        order_type = actions.Limit("Gtc" if order.type == OrderType.LIMIT else "Ioc")
    return actions.OrderRequest(
        asset_index=trade.asset_index,
        is_buy=order.side == OrderSide.BUY,
        limit_price=order.limit_price,
        size=Decimal(0) if order.is_position_trigger else order.size,
        reduce_only=order.reduce_only,
        order_type=order_type,
        client_order_id=order.client_order_id,
    )


def sign_for_user(
    account: LockedAccount, user_id: str, action: actions.Action, item_count: int
) -> SignedAction:
    """From here on, the account has to be read again."""
    connection = exchange_connections.find_connection(user_id)
    if connection is None or connection.account_address != account.address:
        raise SignerUnavailableError("No API wallet is connected for this account.")
    expires_at = utc_now() + ACTION_LIFETIME
    body = sign_action(
        action,
        private_key=exchange_connections.decrypt_api_wallet_key(connection),
        network=get_exchange_client().network,
        nonce=account.allocate_nonce(),
        expires_at=expires_at,
    )
    account.row.remaining_action_count -= item_count
    account.is_observed = False
    account.is_urgent = True
    return SignedAction(body, expires_at, user_id, connection.api_wallet_address)


@contextmanager
def detect_revoked_signer(account: LockedAccount, signed_action: SignedAction) -> Iterator[None]:
    try:
        yield
    except SignerRejectedError as error:
        account.commit()
        exchange_connections.record_revoked_api_wallet(
            signed_action.user_id, signed_action.api_wallet_address
        )
        raise SignerUnavailableError("The exchange no longer accepts the API wallet.") from error
