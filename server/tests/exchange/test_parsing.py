import pytest

from tests.exchange.rows import ADDRESS, OTHER_ADDRESS, build_fill_row, build_order_row
from tickwell.exchange import parsing


def parse_delta(delta):
    return parsing.parse_transfer({"time": 0, "hash": "0x0", "delta": delta}, ADDRESS.upper())


def build_send(sender, source_dex, recipient, destination_dex, fee="0"):
    return {
        "type": "send",
        "user": sender,
        "sourceDex": source_dex,
        "destination": recipient,
        "destinationDex": destination_dex,
        "usdcValue": "50",
        "fee": fee,
    }


@pytest.mark.parametrize(
    ("delta", "expected_usd"),
    [
        ({"type": "deposit", "usdc": "50"}, 50),
        ({"type": "withdraw", "usdc": "49", "fee": "1"}, -50),
        ({"type": "accountClassTransfer", "usdc": "50", "toPerp": True}, 50),
        ({"type": "internalTransfer", "usdc": "50", "user": ADDRESS}, -50),
        ({"type": "subAccountTransfer", "usdc": "50", "destination": ADDRESS}, 50),
        ({"type": "vaultDeposit", "usdc": "50"}, -50),
        ({"type": "vaultWithdraw", "netWithdrawnUsd": "50"}, 50),
        (build_send(ADDRESS, "spot", ADDRESS, ""), 50),
        (build_send(OTHER_ADDRESS, "", ADDRESS, "", fee="1"), 50),
        (build_send(ADDRESS, "", OTHER_ADDRESS, "", fee="1"), -51),
    ],
)
def test_transfer_is_signed_by_its_effect_on_the_perps_balance(delta, expected_usd):
    assert parse_delta(delta).amount_usd == expected_usd


@pytest.mark.parametrize(
    "delta",
    [
        {"type": "liquidation"},
        {"type": "futureType"},
        build_send(ADDRESS, "spot", OTHER_ADDRESS, ""),
        build_send(ADDRESS, "", ADDRESS, ""),
    ],
)
def test_row_without_effect_on_the_perps_balance_is_no_transfer(delta):
    assert parse_delta(delta) is None


def test_transfers_with_the_same_time_and_hash_have_different_keys():
    first, second = (parse_delta({"type": "deposit", "usdc": usdc}) for usdc in ("1", "2"))

    assert first.key != second.key


@pytest.mark.parametrize(
    ("liquidation", "expected"),
    [
        (None, False),
        ({"liquidatedUser": ADDRESS}, True),
        ({"method": "backstop"}, True),
        ({"liquidatedUser": OTHER_ADDRESS}, False),
    ],
)
def test_only_the_liquidated_account_has_a_liquidation_fill(liquidation, expected):
    fill = parsing.parse_fill(build_fill_row(liquidation=liquidation), ADDRESS)

    assert fill.is_liquidation is expected


@pytest.mark.parametrize(
    ("status", "expected_state"),
    [
        ("open", "open"),
        ("triggered", "triggered"),
        ("siblingFilledCanceled", "canceled"),
        ("scheduledCancel", "canceled"),
        ("iocCancelRejected", "rejected"),
        ("futureStatus", "unrecognized"),
    ],
)
def test_order_status_is_classified_by_suffix(status, expected_state):
    row = {"order": build_order_row(), "status": status, "statusTimestamp": 0}

    assert parsing.parse_order_status({"status": "order", "order": row}).state == expected_state
