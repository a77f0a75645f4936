"""Wallets, and recovery of an action's signer from its EIP-712 signature."""

from dataclasses import dataclass

import msgpack
from coincurve import PrivateKey, PublicKey
from eth_hash.auto import keccak

from .encoding import canonicalize_action, read_address, read_field, read_text, read_unsigned
from .errors import MalformedRequestError
from .models import Json

CHAIN_ID = 1337
SOURCE_BY_NETWORK = {"mainnet": b"a", "testnet": b"b"}
AGENT_TYPE_HASH = keccak(b"Agent(string source,bytes32 connectionId)")
DOMAIN_HASH = keccak(
    keccak(b"EIP712Domain(string name,string version,uint256 chainId,address verifyingContract)")
    + keccak(b"Exchange")
    + keccak(b"1")
    + CHAIN_ID.to_bytes(32)
    + bytes(32)
)


@dataclass(frozen=True)
class SignedAction:
    action: Json
    nonce: int
    expires_after_ms: int | None
    vault_address: str | None
    signer: str


def generate_wallet() -> tuple[str, str]:
    """Return a new address and its private key."""
    private_key = PrivateKey()
    return _derive_address(private_key.public_key), "0x" + private_key.to_hex()


def parse_signed_action(body: Json, network: str) -> SignedAction:
    action = canonicalize_action(read_field(body, "action", dict))
    nonce = read_unsigned(body, "nonce")
    data = msgpack.packb(action) + nonce.to_bytes(8)
    vault_address = expires_after_ms = None
    if body.get("vaultAddress") is None:
        data += b"\x00"
    else:
        vault_address = read_address(body, "vaultAddress")
        data += b"\x01" + bytes.fromhex(vault_address[2:])
    if body.get("expiresAfter") is not None:
        expires_after_ms = read_unsigned(body, "expiresAfter")
        data += b"\x00" + expires_after_ms.to_bytes(8)
    agent_hash = keccak(AGENT_TYPE_HASH + keccak(SOURCE_BY_NETWORK[network]) + keccak(data))
    digest = keccak(b"\x19\x01" + DOMAIN_HASH + agent_hash)
    signer = _recover_signer(digest, read_field(body, "signature", dict))
    return SignedAction(action, nonce, expires_after_ms, vault_address, signer)


def _recover_signer(digest: bytes, signature: Json) -> str:
    r, s = (int(read_text(signature, key, "0x[0-9a-fA-F]{1,64}"), 16) for key in "rs")
    v = read_unsigned(signature, "v")
    if v not in (27, 28):
        raise MalformedRequestError(f"v must be 27 or 28, got {v}")
    compact = r.to_bytes(32) + s.to_bytes(32) + bytes([v - 27])
    try:
        return _derive_address(PublicKey.from_signature_and_message(compact, digest, hasher=None))
    except ValueError as error:
        raise MalformedRequestError(f"signature is not recoverable: {error}") from error


def _derive_address(public_key: PublicKey) -> str:
    return "0x" + keccak(public_key.format(compressed=False)[1:])[-20:].hex()
