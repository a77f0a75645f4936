import pytest
from cryptography.fernet import Fernet

from tickwell.config import get_settings
from tickwell.credentials.encryption import decrypt_secret
from tickwell.credentials.exchange_connections import decrypt_api_wallet_key
from tickwell.extensions import db

NEW_KEY = Fernet.generate_key().decode()


@pytest.fixture
def run_rotation(app, override_settings):
    def run_rotation(*encryption_keys):
        override_settings(encryption_keys=encryption_keys)
        result = app.test_cli_runner().invoke(args=["rotate-keys"])
        db.session.expire_all()
        return result

    return run_rotation


def test_after_rotation_the_new_key_alone_decrypts_every_secret(
    run_rotation, override_settings, add_provider_key, connect_exchange
):
    provider_key = add_provider_key(key="dev-secret")
    connection = connect_exchange()
    api_wallet_key = decrypt_api_wallet_key(connection)

    run_rotation(NEW_KEY, *get_settings().encryption_keys)
    override_settings(encryption_keys=(NEW_KEY,))

    assert decrypt_secret(provider_key.key_cipher) == "dev-secret"
    assert decrypt_api_wallet_key(connection) == api_wallet_key


def test_rotation_without_the_old_key_fails_and_keeps_the_secret(run_rotation, add_provider_key):
    provider_key = add_provider_key()
    cipher = provider_key.key_cipher

    result = run_rotation(NEW_KEY)

    assert result.exit_code == 1
    assert f"provider_keys id={provider_key.id}" in result.output
    assert provider_key.key_cipher == cipher
