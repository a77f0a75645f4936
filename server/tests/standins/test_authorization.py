import json
import time

import pytest

from dev.standins.exchange.signatures import parse_signed_action
from tests.standins.trader import build_action, build_limit

DAY_MS = 86_400_000
BUY = build_action(build_limit())


@pytest.mark.parametrize("network", ["mainnet", "testnet"])
def test_recovers_the_signer_of_recorded_vectors(recordings_directory, network):
    path = recordings_directory / "exchange" / "signing_vectors.json"
    supported_types = ("order", "cancel", "cancelByCloid", "updateLeverage", "modify")
    vectors = json.loads(path.read_text())["vectors"]
    vectors = [vector for vector in vectors if vector["action"]["type"] in supported_types]

    bodies = [
        {
            "action": vector["action"],
            "nonce": vector["nonce"],
            "vaultAddress": vector["vault_address"],
            "expiresAfter": vector["expires_after"],
            "signature": vector[f"expected_{network}"],
        }
        for vector in vectors
    ]

    signers = [parse_signed_action(body, network).signer for body in bodies]
    assert signers
    assert signers == [vector["signer_address"] for vector in vectors]


@pytest.mark.parametrize(
    "order",
    [
        build_limit(price="101000.0"),
        build_limit(cloid="ab" * 16),
        dict(reversed(build_limit().items())),
    ],
    ids=["trailing zero", "cloid without prefix", "key order"],
)
def test_non_canonical_action_recovers_an_unknown_signer(trader, order):
    assert "does not exist" in trader.send_action(build_action(order))["response"]


def test_signature_for_the_other_network_is_refused(trader):
    assert "does not exist" in trader.send_action(BUY, source="b")["response"]


def test_revoked_api_wallet_is_refused(trader, exchange):
    exchange.revoke_api_wallet(trader.address)

    assert "does not exist" in trader.send_action(BUY)["response"]


def test_expired_api_wallet_is_refused(trader, exchange):
    exchange.update_account(trader.address, valid_for_days=-1)

    assert "does not exist" in trader.send_action(BUY)["response"]


def test_identical_body_executes_once(trader):
    body = trader.sign_action(BUY)
    trader.post_body("/exchange", body)

    assert "duplicate nonce" in trader.post_body("/exchange", body).json()["response"]
    assert len(trader.list_fills()) == 1


@pytest.mark.parametrize("offset_ms", [-3 * DAY_MS, 2 * DAY_MS])
def test_nonce_far_from_the_current_time_is_refused(trader, offset_ms):
    reply = trader.send_action(BUY, nonce=int(time.time() * 1000) + offset_ms)

    assert reply["response"].startswith("Invalid nonce")


def test_expired_action_is_refused_and_costs_five(trader):
    used_count = trader.query_info("userRateLimit")["nRequestsUsed"]

    assert trader.send_action(BUY, expires_after=1)["response"] == "Action already expired"
    assert trader.query_info("userRateLimit")["nRequestsUsed"] == used_count + 5


def test_exhausted_allowance_refuses_orders_but_not_cancels(trader, exchange):
    [status] = trader.place_orders(build_limit(price="99000", tif="Gtc"))
    exchange.update_account(trader.address, remaining_action_count=0)

    assert "Too many cumulative requests" in trader.send_action(BUY)["response"]
    assert trader.cancel_order(status["resting"]["oid"]) == "success"


@pytest.mark.parametrize("path", ["/info", "/exchange"])
def test_malformed_body_gets_422(trader, path):
    assert trader.post_body(path, {"type": "unknown"}).status_code == 422
