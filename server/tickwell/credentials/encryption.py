"""Encryption of stored secrets with ENCRYPTION_KEYS."""

from dataclasses import dataclass, field

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from sqlalchemy import select, update

from tickwell.config import get_settings
from tickwell.credentials.models import ExchangeConnection, ProviderKey
from tickwell.extensions import db

CIPHER_COLUMNS = (ExchangeConnection.api_wallet_key_cipher, ProviderKey.key_cipher)


@dataclass
class RotationResult:
    rotated_count: int = 0
    # "<table> id=<id>" of each row that no configured key decrypts.
    unreadable_rows: list[str] = field(default_factory=list)


def encrypt_secret(secret: str) -> str:
    return _create_fernet().encrypt(secret.encode()).decode()


def decrypt_secret(cipher: str) -> str:
    return _create_fernet().decrypt(cipher).decode()


def rotate_secrets() -> RotationResult:
    """Re-encrypt every secret with the first key. It is safe to run while the server runs."""
    result = RotationResult()
    for column in CIPHER_COLUMNS:
        model = column.class_
        for row_id, cipher in db.session.execute(select(model.id, column)).all():
            try:
                new_cipher = _create_fernet().rotate(cipher).decode()
            except InvalidToken:
                result.unreadable_rows.append(f"{model.__tablename__} id={row_id}")
                continue
            # Matching the old cipher keeps a secret that its owner replaced in the meantime.
            is_unchanged = (model.id == row_id) & (column == cipher)
            db.session.execute(update(model).where(is_unchanged).values({column: new_cipher}))
            db.session.commit()
            result.rotated_count += 1
    return result


def _create_fernet() -> MultiFernet:
    return MultiFernet([Fernet(key) for key in get_settings().encryption_keys])
