"""Rows in the exchange's own shapes."""

ADDRESS = "0x" + "ab" * 20
OTHER_ADDRESS = "0x" + "cd" * 20


def build_fill_row(**changes):
    return {
        "coin": "SOL",
        "px": "150",
        "sz": "1",
        "side": "B",
        "time": 0,
        "startPosition": "0",
        "dir": "Open Long",
        "closedPnl": "0",
        "oid": 1,
        "crossed": True,
        "fee": "0.0675",
        "tid": 1,
    } | changes


def build_order_row():
    return {
        "coin": "SOL",
        "side": "A",
        "limitPx": "130",
        "sz": "1",
        "origSz": "1",
        "oid": 2,
        "timestamp": 0,
        "isTrigger": True,
        "triggerPx": "145",
        "isPositionTpsl": False,
        "reduceOnly": True,
        "orderType": "Stop Market",
    }
