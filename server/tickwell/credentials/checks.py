"""The three checks of an exchange connection, each with the way to fix a failure."""

from datetime import datetime
from decimal import Decimal

from tickwell.credentials.models import Check, CheckName
from tickwell.exchange.types import AddressRole, ApiWallet

# "default" means never set, which the exchange's clients treat as manual.
MANUAL_ACCOUNT_MODES = ("disabled", "default")

REVOKED_WALLET_CHECK = Check(
    name=CheckName.AUTHORIZATION,
    passed=False,
    title="API wallet no longer authorized",
    detail="It has expired or was removed. Create a new API wallet on the API page of your "
    "exchange, authorize it and enter its key.",
)


def check_account_mode(account_mode: str) -> Check:
    name = CheckName.ACCOUNT_MODE
    if account_mode in MANUAL_ACCOUNT_MODES:
        return _build_pass(name, "Manual account mode", "Your account is set up correctly.")
    return _build_failure(
        name,
        "Account is not in manual mode",
        "In your exchange’s settings, turn off unified account and portfolio margin so that the "
        "account mode is Manual, then verify again.",
    )


def check_collateral(equity_usd: Decimal, spot_usdc: Decimal) -> Check:
    name = CheckName.COLLATERAL
    if equity_usd > 0:
        return _build_pass(name, "Collateral in perps", f"${equity_usd:,.2f} of equity.")
    if spot_usdc > 0:
        return _build_failure(
            name,
            "Your funds are in spot",
            f"${spot_usdc:,.2f} is in your spot balance. In manual mode, transfer USDC from spot "
            "to perps on your exchange, then verify again.",
        )
    return _build_failure(
        name,
        "No collateral in perps",
        "Check that the address is the one you trade with. If it is, deposit USDC to perps on "
        "your exchange, then verify again.",
    )


def check_authorization(
    account_address: str, signer_role: AddressRole, wallet: ApiWallet | None, now: datetime
) -> Check:
    """`wallet` is the signer's entry among the account's listed API wallets, if it has one."""
    name = CheckName.AUTHORIZATION
    if signer_role.account_address is None:
        return _build_failure(
            name,
            "API wallet not authorized",
            "Open the API page on your exchange, choose Authorize next to this wallet, then "
            "verify again. If it has expired, create a new one.",
        )
    if signer_role.account_address != account_address:
        other_address = signer_role.account_address
        return _build_failure(
            name,
            "API wallet belongs to another account",
            f"It trades for {other_address[:6]}…{other_address[-4:]}. Enter that address, or "
            "create an API wallet while signed in to this account.",
        )
    if wallet is None or not wallet.name:
        return _build_failure(
            name,
            "API wallet has no name",
            "The exchange replaces an unnamed wallet without notice. Create one with a name on "
            "the API page, authorize it and enter its key.",
        )
    if wallet.valid_until is not None and wallet.valid_until <= now:
        return REVOKED_WALLET_CHECK
    return _build_pass(name, "API wallet authorized", "It can trade, but cannot withdraw.")


def describe_failures(checks: list[Check]) -> str | None:
    failures = [f"{check['title']}. {check['detail']}" for check in checks if not check["passed"]]
    return " ".join(failures) or None


def _build_pass(name: CheckName, title: str, detail: str) -> Check:
    return Check(name=name, passed=True, title=title, detail=detail)


def _build_failure(name: CheckName, title: str, detail: str) -> Check:
    return Check(name=name, passed=False, title=title, detail=detail)
