import json
from decimal import Decimal

import pytest

from dev.ports import reserve_port
from tests.exchange.rows import ADDRESS, build_fill_row
from tickwell.exchange import errors
from tickwell.exchange.client import PAGE_SIZES, ExchangeClient
from tickwell.exchange.timestamps import EPOCH
from tickwell.exchange.transport import Transport
from tickwell.exchange.types import OrderResult

ENTRY_WITH_STOP = json.dumps({"action": {"type": "order", "orders": [{"a": 0}, {"a": 0}]}})


def build_response(*statuses):
    return {"status": "ok", "response": {"type": "order", "data": {"statuses": statuses}}}


def test_results_follow_the_order_of_the_request(server, exchange_client):
    filled = {"filled": {"oid": 7, "totalSz": "0.4", "avgPx": "101.5"}}
    server.queue_response(build_response(filled, "waitingForTrigger"))

    assert exchange_client.send_orders(ENTRY_WITH_STOP) == [
        OrderResult("filled", 7, Decimal("0.4"), Decimal("101.5")),
        OrderResult("waitingForTrigger"),
    ]


def test_single_error_rejects_every_order_of_a_batch(server, exchange_client):
    server.queue_response(build_response({"error": "Invalid TP/SL price."}))

    results = exchange_client.send_orders(ENTRY_WITH_STOP)

    assert results == [OrderResult("rejected", error="Invalid TP/SL price.")] * 2


@pytest.mark.parametrize(
    ("message", "expected_class"),
    [
        ("Must deposit before performing actions.", errors.SignerRejectedError),
        ("Invalid nonce: duplicate nonce 5", errors.DuplicateNonceError),
        ("Action already expired", errors.RejectedError),
    ],
)
def test_failed_action_raises_the_exchange_text(server, exchange_client, message, expected_class):
    server.queue_response({"status": "err", "response": message})

    with pytest.raises(errors.RejectedError) as raised:
        exchange_client.send_leverage(ENTRY_WITH_STOP)

    assert (raised.type, str(raised.value)) == (expected_class, message)


def test_http_422_is_a_rejection(server, exchange_client):
    server.queue_response(b"Failed to deserialize", status=422)

    with pytest.raises(errors.RejectedError):
        exchange_client.send_orders(ENTRY_WITH_STOP)


@pytest.mark.parametrize(
    ("body", "status"),
    [
        (b"Bad gateway", 502),
        (b"<html>", 200),
        (None, 200),
        (build_response("waitingForFill"), 200),
        (build_response("newState", "newState"), 200),
    ],
)
def test_unreadable_response_leaves_the_outcome_unknown(server, exchange_client, body, status):
    server.queue_response(body, status)

    with pytest.raises(errors.OutcomeUnknownError):
        exchange_client.send_orders(ENTRY_WITH_STOP)


def test_lost_response_is_unknown_and_not_retried(server, exchange_client):
    server.queue_disconnect()

    with pytest.raises(errors.OutcomeUnknownError):
        exchange_client.send_orders(ENTRY_WITH_STOP)

    assert len(server.requests) == 1


def test_timeout_leaves_the_outcome_unknown(server, rate_limiter):
    server.responders.append(lambda _: server.finished.wait())
    client = ExchangeClient(Transport(server.url, rate_limiter, timeout_seconds=0.2), "mainnet")

    with pytest.raises(errors.OutcomeUnknownError):
        client.send_orders(ENTRY_WITH_STOP)


def test_refused_connection_is_not_sent(rate_limiter):
    transport = Transport(f"http://127.0.0.1:{reserve_port()}", rate_limiter)

    with pytest.raises(errors.NotSentError):
        ExchangeClient(transport, "mainnet").send_orders(ENTRY_WITH_STOP)


def test_http_429_pauses_later_requests(server, exchange_client):
    server.queue_response(b"", status=429)

    for _ in range(2):
        with pytest.raises(errors.RateLimitedError):
            exchange_client.fetch_open_orders(ADDRESS)

    assert len(server.requests) == 1


def test_priority_client_sends_when_the_ordinary_budget_is_used(
    server, exchange_client, rate_limiter
):
    rate_limiter.add_weight(960)
    server.queue_response([])

    assert exchange_client.with_priority().fetch_open_orders(ADDRESS) == []


def test_rows_add_weight_after_the_response(server, exchange_client, rate_limiter):
    server.queue_response([build_fill_row(tid=index) for index in range(41)])

    exchange_client.fetch_fills(ADDRESS, EPOCH)

    assert rate_limiter.get_used_weight() == 20 + 3


def test_paging_keeps_each_fill_of_a_split_millisecond_once(server, exchange_client):
    page_size = PAGE_SIZES["userFillsByTime"]
    rows = [build_fill_row(tid=index, time=index // 3) for index in range(page_size + 5)]
    last_time = rows[page_size - 1]["time"]
    server.queue_response(rows[:page_size])
    server.queue_response([row for row in rows if row["time"] >= last_time])

    fills = exchange_client.fetch_fills(ADDRESS, EPOCH)

    assert server.requests[1].body["startTime"] == last_time
    assert [fill.trade_id for fill in fills] == list(range(len(rows)))
