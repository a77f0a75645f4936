"""Asks the exchange whether an API wallet can trade for an account. Stores nothing."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from tickwell.credentials import checks
from tickwell.credentials.models import Check
from tickwell.database import utc_now
from tickwell.errors import ApiError
from tickwell.exchange.client import ExchangeClient
from tickwell.exchange.errors import ExchangeError
from tickwell.exchange.types import BASE_FEE_RATES, AddressRole, FeeRates

MAIN_WALLET_KEY_REASON = (
    "This is a main wallet key, which can withdraw funds. It was not saved. "
    "Only an API wallet key is accepted."
)
API_WALLET_ADDRESS_REASON = (
    "This is the API wallet’s own address. Enter the address of your main account."
)
EXCHANGE_UNAVAILABLE_REASON = (
    "The exchange is not answering, so nothing was checked or changed. Try again in a minute."
)


@dataclass(frozen=True)
class Verification:
    checks: list[Check]
    equity_usd: Decimal
    api_wallet_expires_at: datetime | None
    fee_rates: FeeRates


def verify_api_wallet(
    exchange: ExchangeClient, account_address: str, api_wallet_address: str
) -> Verification:
    """Raise a 422 for a main wallet, and a 503 if the exchange does not answer."""
    try:
        signer_role = exchange.fetch_address_role(api_wallet_address)
        _validate_signer(signer_role, is_own_account=api_wallet_address == account_address)
        return _run_checks(exchange, account_address, api_wallet_address, signer_role)
    except ExchangeError:
        if api_wallet_address == account_address:
            raise ApiError.for_field("apiWalletPrivateKey", MAIN_WALLET_KEY_REASON) from None
        raise ApiError(503, "exchange_unavailable", EXCHANGE_UNAVAILABLE_REASON) from None


def _validate_signer(signer_role: AddressRole, is_own_account: bool) -> None:
    if is_own_account and signer_role.role == "agent":
        raise ApiError.for_field("accountAddress", API_WALLET_ADDRESS_REASON)
    if is_own_account or signer_role.role == "user":
        raise ApiError.for_field("apiWalletPrivateKey", MAIN_WALLET_KEY_REASON)


def _run_checks(
    exchange: ExchangeClient, account_address: str, api_wallet_address: str, role: AddressRole
) -> Verification:
    account_mode = exchange.fetch_account_mode(account_address)
    equity_usd = exchange.fetch_account_state(account_address).equity_usd
    # The remaining requests are skipped where they cannot matter, to save the request budget.
    spot_usdc = exchange.fetch_spot_usdc(account_address) if equity_usd <= 0 else Decimal(0)
    wallets = (
        exchange.fetch_api_wallets(account_address)
        if role.account_address == account_address
        else []
    )
    wallet = next((entry for entry in wallets if entry.address == api_wallet_address), None)
    return Verification(
        checks=[
            checks.check_account_mode(account_mode),
            checks.check_collateral(equity_usd, spot_usdc),
            checks.check_authorization(account_address, role, wallet, utc_now()),
        ],
        equity_usd=equity_usd,
        api_wallet_expires_at=wallet.valid_until if wallet else None,
        fee_rates=exchange.fetch_fee_rates(account_address) if wallet else BASE_FEE_RATES,
    )
