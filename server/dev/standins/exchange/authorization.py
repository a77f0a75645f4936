"""Checks that precede every action: signer, nonce, expiry and the address's allowance."""

from .errors import ActionError
from .models import Account, Json
from .signatures import SignedAction
from .state import State
from .units import DAY_MS, get_time_ms

KEPT_NONCE_COUNT = 100
EXPIRED_ACTION_COST = 5
THROTTLED_INTERVAL_MS = 10_000
EXTRA_CANCEL_ALLOWANCE = 100_000


def count_batch_items(action: Json) -> int:
    return len(action.get("orders") or action.get("cancels") or [action])


def authorize_action(state: State, signed: SignedAction) -> Account:
    account = state.find_signer_account(signed.signer)
    if not account:
        raise ActionError(f"User or API Wallet {signed.signer} does not exist.")
    if signed.vault_address:
        raise ActionError(f"Vault not registered: {signed.vault_address}")
    _consume_nonce(state.records.nonces_by_signer.setdefault(signed.signer, set()), signed.nonce)
    if signed.expires_after_ms is not None and signed.expires_after_ms < get_time_ms():
        account.action_count += EXPIRED_ACTION_COST
        raise ActionError("Action already expired")
    _consume_allowance(account, signed.action)
    return account


def _consume_nonce(kept_nonces: set[int], nonce: int) -> None:
    now_ms = get_time_ms()
    is_full = len(kept_nonces) == KEPT_NONCE_COUNT
    if nonce in kept_nonces:
        raise ActionError(f"Invalid nonce: duplicate nonce {nonce}")
    if nonce <= now_ms - 2 * DAY_MS or (is_full and nonce < min(kept_nonces)):
        raise ActionError(f"Invalid nonce: nonce {nonce} too low")
    if nonce >= now_ms + DAY_MS:
        raise ActionError(f"Invalid nonce: nonce {nonce} too high")
    if is_full:
        kept_nonces.remove(min(kept_nonces))
    kept_nonces.add(nonce)


def _consume_allowance(account: Account, action: Json) -> None:
    allowance = account.action_allowance
    if "cancels" in action:
        allowance = min(allowance + EXTRA_CANCEL_ALLOWANCE, 2 * allowance)
    action_count = account.action_count + count_batch_items(action)
    now_ms = get_time_ms()
    if action_count > allowance and now_ms - account.last_action_ms < THROTTLED_INTERVAL_MS:
        raise ActionError(
            f"Too many cumulative requests sent ({action_count} > {allowance}) "
            f"for cumulative volume traded ${account.volume_usd:.2f}."
        )
    account.action_count, account.last_action_ms = action_count, now_ms
