import json
from datetime import UTC, datetime
from decimal import Decimal

import pytest

from tickwell.exchange import actions
from tickwell.exchange.actions import Limit, OrderRequest, Trigger
from tickwell.exchange.signing import derive_address, hash_action, sign_action, sign_hash
from tickwell.exchange.timestamps import from_milliseconds

PRIVATE_KEY = "0x" + "00" * 31 + "01"
LEVERAGE_ACTION = actions.build_leverage_action(0, 5)


def build_signed_body(action=LEVERAGE_ACTION, **changes):
    defaults = {
        "private_key": PRIVATE_KEY,
        "network": "mainnet",
        "nonce": 1,
        "expires_at": datetime(2027, 1, 1, tzinfo=UTC),
    }
    return sign_action(action, **defaults | changes)


def convert_signature(signature):
    return int(signature["r"], 16), int(signature["s"], 16), signature["v"]


def rebuild_order(order):
    trigger = order["t"].get("trigger")
    order_type = (
        Trigger(trigger["tpsl"], Decimal(trigger["triggerPx"]))
        if trigger
        else Limit(order["t"]["limit"]["tif"])
    )
    price, size = Decimal(order["p"]), Decimal(order["s"])
    return OrderRequest(order["a"], order["b"], price, size, order["r"], order_type, order.get("c"))


@pytest.fixture
def vectors(load_recording):
    return {vector["name"]: vector for vector in load_recording("signing_vectors.json")["vectors"]}


@pytest.mark.parametrize("private_key", [PRIVATE_KEY, PRIVATE_KEY.removeprefix("0x")])
def test_address_is_derived_in_lowercase(private_key):
    assert derive_address(private_key) == "0x7e5f4552091a69125d5dfcb7b8c2659029395bdf"


@pytest.mark.parametrize("private_key", ["", "0x12", "zz" * 32, "00" * 32, "ff" * 32])
def test_invalid_private_key_is_refused(private_key):
    with pytest.raises(ValueError, match=r"^private_key is not a secp256k1 key of 64 hex digits$"):
        derive_address(private_key)


@pytest.mark.parametrize("action_type", ["vaultTransfer", "agentSetAbstraction", "modify"])
def test_only_order_cancel_and_leverage_actions_are_signed(action_type):
    with pytest.raises(ValueError, match="SIGNABLE_ACTION_TYPES"):
        build_signed_body({"type": action_type})


@pytest.mark.parametrize(
    "change",
    [{"network": "testnet"}, {"nonce": 2}, {"expires_at": datetime(2027, 1, 2, tzinfo=UTC)}],
)
def test_signature_covers_network_nonce_and_expiry(change):
    assert (
        json.loads(build_signed_body(**change))["signature"]
        != json.loads(build_signed_body())["signature"]
    )


def test_body_carries_the_expiry_in_milliseconds():
    assert json.loads(build_signed_body())["expiresAfter"] == 1_798_761_600_000


@pytest.mark.parametrize("network", ["mainnet", "testnet"])
def test_every_vector_is_reproduced(vectors, network):
    for name, vector in vectors.items():
        action_hash = hash_action(
            vector["action"], vector["nonce"], vector["expires_after"], vector["vault_address"]
        )
        signature = sign_hash(action_hash, vector["private_key"], network)

        assert f"0x{action_hash.hex()}" == vector["expected_connection_id"], name
        assert convert_signature(signature) == convert_signature(vector[f"expected_{network}"])


def test_signed_body_carries_the_signature_of_its_vector(vectors):
    vector = vectors["entry_with_stop_and_take_profit"]

    body = build_signed_body(
        vector["action"],
        private_key=vector["private_key"],
        nonce=vector["nonce"],
        expires_at=from_milliseconds(vector["expires_after"]),
    )

    signature = json.loads(body)["signature"]
    assert convert_signature(signature) == convert_signature(vector["expected_mainnet"])


def test_order_builder_keeps_the_key_order_of_the_vectors(vectors):
    for expected in [v["action"] for v in vectors.values() if v["action"]["type"] == "order"]:
        orders = [rebuild_order(order) for order in expected["orders"]]

        action = actions.build_order_action(orders, expected["grouping"])

        assert json.dumps(action) == json.dumps(expected)


def test_cancel_and_leverage_builders_keep_the_key_order_of_the_vectors(vectors):
    client_order_id = vectors["cancel_by_cloid"]["action"]["cancels"][0]["cloid"]
    actions_by_name = {
        "cancel_by_cloid": actions.build_cancel_by_client_id_action([(0, client_order_id)]),
        "update_leverage": LEVERAGE_ACTION,
    }

    for name, action in actions_by_name.items():
        assert json.dumps(action) == json.dumps(vectors[name]["action"])
