"""EIP-712 signing of exchange actions, apart from sending so that a body can be stored first."""

import json
import sys
from datetime import datetime

import msgpack
from eth_account import Account
from eth_account.messages import encode_typed_data
from eth_utils.crypto import keccak

from tickwell.exchange.actions import Action
from tickwell.exchange.timestamps import to_milliseconds
from tickwell.exchange.types import Network

# Importing eth_account raises the recursion limit to 100,000 (in py_ecc, for BLS signatures).
# Deeply nested JSON would then overflow the C stack and kill the process.
PYTHON_DEFAULT_RECURSION_LIMIT = 1000
sys.setrecursionlimit(PYTHON_DEFAULT_RECURSION_LIMIT)

# An API wallet can also change the account mode and move funds into vaults.
SIGNABLE_ACTION_TYPES = frozenset({"order", "cancel", "cancelByCloid", "updateLeverage"})

_DOMAIN = {
    "name": "Exchange",
    "version": "1",
    "chainId": 1337,
    "verifyingContract": "0x0000000000000000000000000000000000000000",
}
_MESSAGE_TYPES = {
    "Agent": [{"name": "source", "type": "string"}, {"name": "connectionId", "type": "bytes32"}]
}
_SOURCE_BY_NETWORK = {"mainnet": "a", "testnet": "b"}
_SECP256K1_ORDER = 0xFFFFFFFFFFFFFFFFFFFFFFFFFFFFFFFEBAAEDCE6AF48A03BBFD25E8CD0364141


def derive_address(private_key: str) -> str:
    """Return the lowercase address of private_key (64 hex digits, optionally after 0x)."""
    try:
        key_bytes = bytes.fromhex(private_key.removeprefix("0x"))
    except ValueError:
        key_bytes = b""
    if len(key_bytes) != 32 or not 0 < int.from_bytes(key_bytes) < _SECP256K1_ORDER:
        raise ValueError("private_key is not a secp256k1 key of 64 hex digits")
    return Account.from_key(key_bytes).address.lower()


def sign_action(
    action: Action, *, private_key: str, network: Network, nonce: int, expires_at: datetime
) -> str:
    """Return the JSON body for POST /exchange. The exchange executes one body at most once."""
    if action["type"] not in SIGNABLE_ACTION_TYPES:
        raise ValueError(f"Action type {action['type']!r} is not in SIGNABLE_ACTION_TYPES")
    expires_after = to_milliseconds(expires_at)
    action_hash = hash_action(action, nonce, expires_after)
    body = {
        "action": action,
        "nonce": nonce,
        "signature": sign_hash(action_hash, private_key, network),
        "expiresAfter": expires_after,
    }
    return json.dumps(body, separators=(",", ":"))


def hash_action(
    action: Action, nonce: int, expires_after: int | None, vault_address: str | None = None
) -> bytes:
    """Return the connectionId that the signature covers."""
    data = msgpack.packb(action) + nonce.to_bytes(8)
    data += b"\x01" + bytes.fromhex(vault_address[2:]) if vault_address else b"\x00"
    if expires_after is not None:
        data += b"\x00" + expires_after.to_bytes(8)
    return keccak(data)


def sign_hash(action_hash: bytes, private_key: str, network: Network) -> dict[str, str | int]:
    agent = {"source": _SOURCE_BY_NETWORK[network], "connectionId": action_hash}
    signed = Account.sign_message(encode_typed_data(_DOMAIN, _MESSAGE_TYPES, agent), private_key)
    return {"r": hex(signed.r), "s": hex(signed.s), "v": signed.v}
