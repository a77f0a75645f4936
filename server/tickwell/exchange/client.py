"""Typed calls to Hyperliquid. Every method raises only subclasses of ExchangeError."""

import json
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import UTC, datetime
from decimal import Decimal
from typing import Any, Self, TypeVar

from tickwell.exchange import parsing
from tickwell.exchange.errors import (
    DuplicateNonceError,
    OutcomeUnknownError,
    RejectedError,
    SignerRejectedError,
)
from tickwell.exchange.timestamps import to_milliseconds
from tickwell.exchange.transport import Transport
from tickwell.exchange.types import (
    AccountState,
    ActionAllowance,
    AddressRole,
    ApiWallet,
    Candle,
    FeeRates,
    Fill,
    FundingPayment,
    MarketSnapshot,
    Network,
    OpenOrder,
    OrderResult,
    OrderStatus,
    Transfer,
)

T = TypeVar("T")

DEFAULT_INFO_WEIGHT = 20
INFO_WEIGHTS = {
    "allMids": 2,
    "clearinghouseState": 2,
    "spotClearinghouseState": 2,
    "orderStatus": 2,
    "userRole": 60,
}
ROWS_PER_EXTRA_WEIGHT = {
    "candleSnapshot": 60,
    "userFillsByTime": 20,
    "userFunding": 20,
    "userNonFundingLedgerUpdates": 20,
}
PAGE_SIZES = {"userFillsByTime": 2000, "userFunding": 500, "userNonFundingLedgerUpdates": 500}
ITEMS_PER_EXTRA_ACTION_WEIGHT = 40


@dataclass(frozen=True)
class ExchangeClient:
    """An address is always the account's: an API wallet's own address reads as empty."""

    transport: Transport
    network: Network
    is_priority: bool = False

    def with_priority(self) -> Self:
        """Return a client that may use the budget reserved for stops and closes."""
        return replace(self, is_priority=True)

    def fetch_market_snapshot(self) -> MarketSnapshot:
        requested_at = datetime.now(UTC)
        return self._query(
            "metaAndAssetCtxs", lambda body: parsing.parse_market_snapshot(body, requested_at)
        )

    def fetch_mid_prices(self) -> dict[str, Decimal]:
        """Return the middle of each order book by symbol, spot pairs included."""
        return self._query("allMids", parsing.parse_mid_prices)

    def fetch_candles(
        self, symbol: str, timeframe: str, start: datetime, end: datetime
    ) -> list[Candle]:
        """Return the candles that overlap start..end, oldest first. The last can be unfinished."""
        request = {
            "coin": symbol,
            "interval": timeframe,
            "startTime": to_milliseconds(start),
            "endTime": to_milliseconds(end),
        }
        return self._query("candleSnapshot", parsing.parse_candles, req=request)

    def fetch_account_state(self, address: str) -> AccountState:
        return self._query("clearinghouseState", parsing.parse_account_state, user=address)

    def fetch_spot_usdc(self, address: str) -> Decimal:
        return self._query("spotClearinghouseState", parsing.parse_spot_usdc, user=address)

    def fetch_open_orders(self, address: str) -> list[OpenOrder]:
        return self._query(
            "frontendOpenOrders", _parse_each(parsing.parse_open_order), user=address
        )

    def fetch_order_status(self, address: str, order_id: int | str) -> OrderStatus | None:
        """order_id is an exchange or client order id. Returns None if it is unknown."""
        return self._query("orderStatus", parsing.parse_order_status, user=address, oid=order_id)

    def fetch_fills(self, address: str, since: datetime) -> list[Fill]:
        """Like funding and transfers: every page, oldest first, since inclusive."""
        return self._query_history(
            "userFillsByTime", lambda row: parsing.parse_fill(row, address), address, since
        )

    def fetch_funding(self, address: str, since: datetime) -> list[FundingPayment]:
        return self._query_history("userFunding", parsing.parse_funding_payment, address, since)

    def fetch_transfers(self, address: str, since: datetime) -> list[Transfer]:
        transfers = self._query_history(
            "userNonFundingLedgerUpdates",
            lambda row: parsing.parse_transfer(row, address),
            address,
            since,
        )
        return [transfer for transfer in transfers if transfer]

    def fetch_api_wallets(self, address: str) -> list[ApiWallet]:
        return self._query("extraAgents", _parse_each(parsing.parse_api_wallet), user=address)

    def fetch_address_role(self, any_address: str) -> AddressRole:
        return self._query("userRole", parsing.parse_address_role, user=any_address)

    def fetch_account_mode(self, address: str) -> str:
        """Return disabled (manual), default (never set), unifiedAccount or another mode."""
        return self._query("userAbstraction", str, user=address)

    def fetch_fee_rates(self, address: str) -> FeeRates:
        return self._query("userFees", parsing.parse_fee_rates, user=address)

    def fetch_action_allowance(self, address: str) -> ActionAllowance:
        return self._query("userRateLimit", parsing.parse_action_allowance, user=address)

    def send_orders(self, signed_body: str) -> list[OrderResult]:
        """Send a body from sign_action once. Returns one result per order, in request order."""
        return self._send_batch(signed_body, "orders", parsing.parse_order_result)

    def send_cancels(self, signed_body: str) -> list[str | None]:
        """Returns, per cancel, None for success or the exchange's error text."""
        return self._send_batch(
            signed_body, "cancels", lambda item: None if item == "success" else item["error"]
        )

    def send_leverage(self, signed_body: str) -> None:
        self._send_action(signed_body, item_count=1)

    def _query(self, info_type: str, parse: Callable[[Any], T], **parameters: Any) -> T:
        body = self.transport.post_json(
            "/info",
            json.dumps({"type": info_type, **parameters}),
            weight=INFO_WEIGHTS.get(info_type, DEFAULT_INFO_WEIGHT),
            is_priority=self.is_priority,
        )
        with _translate_parse_errors(info_type):
            if info_type in ROWS_PER_EXTRA_WEIGHT and body:
                # The exchange does not document its rounding, so round up.
                row_weight = -(-len(body) // ROWS_PER_EXTRA_WEIGHT[info_type])
                self.transport.rate_limiter.add_weight(row_weight)
            return parse(body)

    def _query_history(
        self, info_type: str, parse_row: Callable[[Any], T], address: str, since: datetime
    ) -> list[T]:
        parse_page = _parse_each(lambda row: (row["time"], parse_row(row)))
        start_time = to_milliseconds(since)
        items: dict[T, None] = {}
        while True:
            page = self._query(info_type, parse_page, user=address, startTime=start_time)
            items.update((item, None) for _, item in page)
            if len(page) < PAGE_SIZES[info_type]:
                return list(items)
            # A page can end within one millisecond's rows, so the next page overlaps it.
            start_time = max(page[-1][0], start_time + 1)

    def _send_batch(
        self, signed_body: str, items_key: str, parse_item: Callable[[Any], T]
    ) -> list[T]:
        item_count = len(json.loads(signed_body)["action"][items_key])
        response = self._send_action(signed_body, item_count)
        with _translate_parse_errors(items_key):
            statuses = response["data"]["statuses"]
            # Pre-validation answers a whole batch with a single error.
            if len(statuses) == 1 and "error" in statuses[0]:
                statuses *= item_count
            if len(statuses) != item_count:
                raise ValueError(f"Expected {item_count} statuses, got {len(statuses)}")
            return [parse_item(status) for status in statuses]

    def _send_action(self, signed_body: str, item_count: int) -> Any:
        weight = 1 + item_count // ITEMS_PER_EXTRA_ACTION_WEIGHT
        body = self.transport.post_json(
            "/exchange", signed_body, weight=weight, is_priority=self.is_priority
        )
        with _translate_parse_errors("action"):
            if body["status"] == "err":
                raise _build_rejection(body["response"])
            return body["response"]


def _parse_each(parse_row: Callable[[Any], T]) -> Callable[[Any], list[T]]:
    return lambda rows: [parse_row(row) for row in rows]


def _build_rejection(message: str) -> RejectedError:
    if "does not exist" in message or "Must deposit" in message:
        return SignerRejectedError(message)
    if "duplicate nonce" in message:
        return DuplicateNonceError(message)
    return RejectedError(message)


@contextmanager
def _translate_parse_errors(response_name: str) -> Iterator[None]:
    try:
        yield
    except (LookupError, TypeError, ValueError, AttributeError, ArithmeticError) as error:
        raise OutcomeUnknownError(f"Unexpected {response_name} response: {error!r}") from error
