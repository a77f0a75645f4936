"""Switches for behaviour that the exchange's documentation leaves open."""

from dataclasses import dataclass
from typing import Literal

from ..validation import validate_fields


@dataclass(frozen=True)
class Options:
    network: Literal["mainnet", "testnet"] = "mainnet"
    charges_funding: bool = True
    taker_slippage_pct: float | int = 0

    # Accounts
    lists_unnamed_agents: bool = False
    default_mode_is_manual: bool = True

    # Orders
    duplicate_open_cloid: Literal["accept", "reject"] = "accept"
    oversized_reduce_only: Literal["clamp", "reject"] = "clamp"
    small_full_close: Literal["accept", "reject"] = "accept"
    # Where an invalid price or size is reported: in its item, as one item for the whole batch,
    # or as a failed action.
    validation_error_scope: Literal["item", "batch", "action"] = "item"
    appends_asset_to_errors: bool = True

    # Triggers
    partial_ioc_children: Literal["canceled", "active"] = "canceled"
    cancels_triggers_when_flat: bool = False
    trigger_while_flat: Literal["accept", "reject"] = "reject"
    crossed_trigger: Literal["fire", "reject"] = "fire"
    oid_after_trigger: Literal["same", "new"] = "same"
    limit_price_bounds_market_trigger: bool = True
    position_tpsl_scales: bool = False
    modifies_triggers: bool = True

    # Request weight; a `weight_limit` of None lifts the limit.
    weight_limit: int | None = 1200
    weight_window: Literal["sliding", "fixed"] = "sliding"
    row_weight_rounding: Literal["down", "up"] = "down"
    ledger_rows_add_weight: bool = True
    ledger_page_size: Literal[500, 2000] = 500

    def __post_init__(self) -> None:
        validate_fields(self)
