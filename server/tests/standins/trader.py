"""A minimal exchange client that signs with eth-account, unlike the simulator's own hashing."""

import itertools
import time

import msgpack
import requests
from eth_account import Account
from eth_utils import keccak

BTC_INDEX = 0
CLOID = "0x" + "ab" * 16
DOMAIN = {
    "name": "Exchange",
    "version": "1",
    "chainId": 1337,
    "verifyingContract": "0x" + "0" * 40,
}
TYPES = {
    "Agent": [{"name": "source", "type": "string"}, {"name": "connectionId", "type": "bytes32"}]
}


def build_limit(is_buy=True, price="101000", size="0.01", tif="Ioc", reduce_only=False, cloid=None):
    order = {"a": BTC_INDEX, "b": is_buy, "p": price, "s": size, "r": reduce_only}
    return {**order, "t": {"limit": {"tif": tif}}, **({"c": cloid} if cloid else {})}


def build_exit(size="0.01"):
    return build_limit(False, "99000", size, reduce_only=True)


def build_trigger(trigger_price="98000", tpsl="sl", size="0.01", price="90000", cloid=None):
    """Build a trigger that closes a long."""
    trigger = {"isMarket": True, "triggerPx": trigger_price, "tpsl": tpsl}
    return build_limit(False, price, size, None, True, cloid) | {"t": {"trigger": trigger}}


def build_action(*orders, grouping="na"):
    return {"type": "order", "orders": list(orders), "grouping": grouping}


class Trader:
    def __init__(self, standins, credentials):
        self.address = credentials.account_address
        self.credentials = credentials
        self._standins = standins
        self._nonces = itertools.count(int(time.time() * 1000))

    def sign_action(self, action, nonce=None, expires_after=None, source="a"):
        nonce = nonce or next(self._nonces)
        data = msgpack.packb(action) + nonce.to_bytes(8) + b"\x00"
        if expires_after:
            data += b"\x00" + expires_after.to_bytes(8)
        message = {"source": source, "connectionId": keccak(data)}
        key = self.credentials.api_wallet_private_key
        signed = Account.sign_typed_data(key, DOMAIN, TYPES, message)
        signature = {"r": hex(signed.r), "s": hex(signed.s), "v": signed.v}
        body = {"action": action, "nonce": nonce, "signature": signature}
        return {**body, "expiresAfter": expires_after}

    def post_body(self, path, body, timeout=5):
        return requests.post(self._standins.url + path, json=body, timeout=timeout)

    def send_action(self, action, **signing):
        return self.post_body("/exchange", self.sign_action(action, **signing)).json()

    def place_orders(self, *orders, grouping="na"):
        reply = self.send_action(build_action(*orders, grouping=grouping))
        return reply["response"]["data"]["statuses"]

    def cancel_order(self, oid):
        reply = self.send_action({"type": "cancel", "cancels": [{"a": BTC_INDEX, "o": oid}]})
        return reply["response"]["data"]["statuses"][0]

    def set_leverage(self, leverage, is_cross=False):
        fields = {"asset": BTC_INDEX, "isCross": is_cross, "leverage": leverage}
        return self.send_action({"type": "updateLeverage", **fields})

    def query_info(self, request_type, **fields):
        return self.post_body(
            "/info", {"type": request_type, "user": self.address, **fields}
        ).json()

    def get_position(self):
        positions = self.query_info("clearinghouseState")["assetPositions"]
        return positions[0]["position"] if positions else None

    def get_equity(self):
        return self.query_info("clearinghouseState")["marginSummary"]["accountValue"]

    def list_fills(self):
        return self.query_info("userFillsByTime", startTime=0)

    def list_statuses(self):
        return [order["status"] for order in self._standins.exchange.list_orders(self.address)]
