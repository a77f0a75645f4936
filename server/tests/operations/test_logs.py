import io
import json
import logging

import pytest

from tickwell.observability.logs import create_log_handler

logger = logging.getLogger(__name__)


@pytest.fixture
def read_records(app, base_settings, caplog):
    caplog.set_level(logging.INFO)
    stream, handler = io.StringIO(), create_log_handler(base_settings)
    handler.setStream(stream)
    logging.getLogger().addHandler(handler)
    yield lambda: [json.loads(line) for line in stream.getvalue().splitlines()]
    logging.getLogger().removeHandler(handler)


def test_a_request_is_logged_with_the_id_of_its_response(visitor_client, read_records):
    response = visitor_client.get("/auth/link?token=planted")

    (record,) = read_records()

    assert record["request_id"] == response.headers["X-Request-Id"]
    assert (record["method"], record["path"], record["status"]) == ("GET", "/auth/link", 200)


@pytest.mark.parametrize(("sent_id", "is_kept"), [("proxy-0123456789", True), ('"a b"', False)])
def test_only_a_well_formed_request_id_of_a_proxy_is_kept(visitor_client, sent_id, is_kept):
    response = visitor_client.get("/health", headers={"X-Request-Id": sent_id})

    assert (response.headers["X-Request-Id"] == sent_id) is is_kept


def test_a_cycle_is_logged_with_its_id(trader, read_records):
    decision = trader.start()

    (record,) = (record for record in read_records() if record["message"] == "Cycle finished")

    assert (record["cycle_id"], record["bot_id"]) == (decision["id"], trader.bot.id)
    assert record["status"] == "completed"


def test_a_query_string_is_removed_from_a_message(read_records):
    logger.error("Error handling request %s", "/auth/link?token=planted&next=1")

    assert read_records()[0]["message"] == "Error handling request /auth/link?[redacted]"


def test_a_configured_secret_is_removed_from_a_traceback(base_settings, read_records):
    error = ConnectionError(f"/bot{base_settings.telegram_bot_token}/sendMessage")

    logger.error("Sending failed", exc_info=error)

    assert read_records()[0]["traceback"] == "ConnectionError: /bot[redacted]/sendMessage"
