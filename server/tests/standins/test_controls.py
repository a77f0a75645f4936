import pytest

from tests.standins.trader import build_limit, build_trigger


def test_created_account_holds_its_equity_and_transfers(call_control):
    address = call_control("POST", "/accounts", {"equityUsd": 500}).json()["accountAddress"]

    call_control("POST", f"/accounts/{address}/transfers", {"amountUsd": -120.5})

    assert call_control("GET", f"/accounts/{address}").json()["equityUsd"] == "379.5"


def test_fixing_a_price_fires_triggers(trader, call_control):
    trader.place_orders(build_limit(), build_trigger())

    call_control("POST", "/prices", {"BTC": "97000", "kPEPE": None})

    account = call_control("GET", f"/accounts/{trader.address}").json()
    assert (account["positions"], account["openOrders"], len(account["fills"])) == ([], [], 2)


def test_usage_counts_weight_and_requests(trader, call_control):
    trader.query_info("meta")

    usage = call_control("GET", "/usage").json()

    assert (usage["exchangeWeight"], usage["exchangeRequestCount"]) == (21, 2)


@pytest.mark.parametrize(
    ("path", "body", "expected_status"),
    [
        ("/options", {"crossedTriger": "fire"}, 400),
        ("/options", {"crossedTrigger": "explode"}, 400),
        ("/faults", {"type": "timeout", "orderKind": "stoploss"}, 400),
        ("/prices", {"BTC": "cheap"}, 400),
        ("/prices", {"NOPE": "1"}, 404),
        ("/accounts", [], 400),
        ("/replies", {"text": "no key"}, 400),
    ],
)
def test_invalid_input_is_refused_with_a_reason(call_control, path, body, expected_status):
    response = call_control("POST", path, body)

    assert response.status_code == expected_status
    assert response.json()["reason"]


def test_browsers_may_call_controls(call_control):
    assert call_control("OPTIONS", "/usage").headers["Access-Control-Allow-Origin"] == "*"


def test_new_account_is_the_body_of_an_exchange_connection(client, call_control):
    account = call_control("POST", "/accounts", {"equityUsd": 500}).json()
    assert client.put("/exchange-connection", json=account).json["status"] == "ok"
