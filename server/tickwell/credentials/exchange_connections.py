"""An owner's one exchange connection. Stopping bots around a change is the caller's job."""

from sqlalchemy import bindparam, select

from tickwell.accounts.models import User
from tickwell.credentials.checks import REVOKED_WALLET_CHECK, describe_failures
from tickwell.credentials.encryption import decrypt_secret, encrypt_secret
from tickwell.credentials.models import Check, CheckName, ConnectionStatus, ExchangeConnection
from tickwell.credentials.verification import Verification, verify_api_wallet
from tickwell.database import utc_now
from tickwell.errors import ApiError
from tickwell.exchange.signing import derive_address
from tickwell.extensions import db
from tickwell.market.exchange_client import get_exchange_client

SELECT_CONNECTION = (
    select(ExchangeConnection)
    .where(ExchangeConnection.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)


def find_connection(user_id: str) -> ExchangeConnection | None:
    return db.session.scalar(SELECT_CONNECTION, {"user_id": user_id})


def get_connection(user_id: str) -> ExchangeConnection:
    connection = find_connection(user_id)
    if connection is None:
        raise ApiError.for_missing("exchange connection")
    return connection


def decrypt_api_wallet_key(connection: ExchangeConnection) -> str:
    return decrypt_secret(connection.api_wallet_key_cipher)


def verify_candidate(
    user_id: str, account_address: str, api_wallet_private_key: str
) -> ExchangeConnection:
    """Return an unsaved connection with the result of its checks. Commits first."""
    candidate = ExchangeConnection(
        user_id=user_id,
        account_address=account_address.lower(),
        api_wallet_address=derive_address(api_wallet_private_key),
        api_wallet_key_cipher=encrypt_secret(api_wallet_private_key),
    )
    _apply_verification(candidate, _fetch_verification(candidate))
    return candidate


def can_store_connection(candidate: ExchangeConnection) -> bool:
    if candidate.status == ConnectionStatus.OK:
        return True
    # A key that the exchange does not confirm as an API wallet could be anyone's main key.
    if not _is_authorized(candidate):
        return False
    # An authorized wallet may be guarding open positions, even if another check failed.
    current = find_connection(candidate.user_id)
    return current is None or not _is_authorized(current)


def store_connection(candidate: ExchangeConnection) -> ExchangeConnection:
    current = _lock_connection(candidate.user_id)
    if current is not None:
        candidate.id = current.id
    connection = db.session.merge(candidate)
    db.session.commit()
    return connection


def verify_connection(connection: ExchangeConnection) -> ExchangeConnection:
    """Repeat the checks on a stored connection."""
    api_wallet_address = connection.api_wallet_address
    verification = _fetch_verification(connection)
    current = _lock_connection(connection.user_id)
    # The owner can replace the wallet on another device while the exchange answers.
    if current is not None and current.api_wallet_address == api_wallet_address:
        _apply_verification(current, verification)
    db.session.commit()
    return get_connection(connection.user_id)


def record_revoked_api_wallet(user_id: str, api_wallet_address: str) -> None:
    """Record that the exchange rejected this wallet's signature, if it is still stored. Commits."""
    current = _lock_connection(user_id)
    if current is not None and current.api_wallet_address == api_wallet_address:
        checks = [check for check in current.checks if check["name"] != CheckName.AUTHORIZATION]
        _apply_checks(current, [*checks, REVOKED_WALLET_CHECK])
    db.session.commit()


def delete_connection(connection: ExchangeConnection) -> None:
    if current := _lock_connection(connection.user_id):
        db.session.delete(current)
    db.session.commit()


def _lock_connection(user_id: str) -> ExchangeConnection | None:
    """Serialize changes until the next commit. The user's row exists even if no connection does."""
    db.session.execute(select(User.id).filter_by(id=user_id).with_for_update())
    return find_connection(user_id)


def _fetch_verification(connection: ExchangeConnection) -> Verification:
    db.session.commit()
    return verify_api_wallet(
        get_exchange_client(), connection.account_address, connection.api_wallet_address
    )


def _apply_verification(connection: ExchangeConnection, verification: Verification) -> None:
    _apply_checks(connection, verification.checks)
    connection.equity_usd = verification.equity_usd
    connection.api_wallet_expires_at = verification.api_wallet_expires_at
    connection.taker_fee_rate = verification.fee_rates.taker_rate
    connection.maker_fee_rate = verification.fee_rates.maker_rate
    connection.verified_at = utc_now()


def _apply_checks(connection: ExchangeConnection, checks: list[Check]) -> None:
    connection.checks = checks
    connection.last_error = describe_failures(checks)
    connection.status = ConnectionStatus.ERROR if connection.last_error else ConnectionStatus.OK


def _is_authorized(connection: ExchangeConnection) -> bool:
    return any(
        check["name"] == CheckName.AUTHORIZATION and check["passed"] for check in connection.checks
    )
