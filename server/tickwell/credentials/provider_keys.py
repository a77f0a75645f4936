"""An owner's AI keys, and every provider call that uses one."""

from typing import Any

from sqlalchemy import delete, select, update

from tickwell.config import get_settings
from tickwell.credentials import model_cache
from tickwell.credentials.encryption import decrypt_secret, encrypt_secret
from tickwell.credentials.models import ProviderKey, ProviderKeyStatus
from tickwell.database import utc_now
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.live import publish_after_commit
from tickwell.providers import (
    PROVIDER_NAMES,
    FailureReason,
    Generation,
    GenerationRequest,
    ModelInfo,
    Provider,
    ProviderClient,
    ProviderError,
)

MAX_KEYS_PER_USER = 20

# Other failures, such as an outage, say nothing about the key and leave its status unchanged.
STATUS_AFTER_FAILED_TEST = {
    FailureReason.INVALID_KEY: ProviderKeyStatus.INVALID,
    FailureReason.NO_CREDIT: ProviderKeyStatus.UNTESTED,
    FailureReason.FORBIDDEN: ProviderKeyStatus.UNTESTED,
}


def list_provider_keys(user_id: str) -> list[ProviderKey]:
    query = select(ProviderKey).filter_by(user_id=user_id).order_by(ProviderKey.id.desc())
    return list(db.session.scalars(query))


def get_provider_key(user_id: str, key_id: str) -> ProviderKey:
    query = select(ProviderKey).filter_by(id=key_id, user_id=user_id)
    provider_key = db.session.scalar(query.execution_options(populate_existing=True))
    if provider_key is None:
        raise ApiError.for_missing("AI key")
    return provider_key


def create_provider_key(user_id: str, provider: str, label: str, key: str) -> ProviderKey:
    if len(list_provider_keys(user_id)) >= MAX_KEYS_PER_USER:
        reason = f"You can keep up to {MAX_KEYS_PER_USER} AI keys. Delete one first."
        raise ApiError(409, "too_many_keys", reason)
    provider_key = ProviderKey(
        user_id=user_id,
        provider=Provider(provider),
        label=label or PROVIDER_NAMES[Provider(provider)],
        key_cipher=encrypt_secret(key),
        last4=key[-4:],
    )
    db.session.add(provider_key)
    db.session.commit()
    return provider_key


def delete_provider_key(provider_key: ProviderKey) -> None:
    """Stopping the bots that use the key is the caller's job."""
    publish_after_commit(provider_key.describe_change())
    db.session.execute(delete(ProviderKey).filter_by(id=provider_key.id))
    db.session.commit()


def verify_provider_key(provider_key: ProviderKey) -> ProviderKey:
    """Run a minimal generation and record the result in `status` and `failure_reason`."""
    try:
        _open_client(provider_key).verify_key()
    except ProviderError as error:
        changes: dict[str, Any] = {"failure_reason": error.reason}
        if error.reason in STATUS_AFTER_FAILED_TEST:
            changes["status"] = STATUS_AFTER_FAILED_TEST[error.reason]
    else:
        changes = {"failure_reason": None, "status": ProviderKeyStatus.OK}
    _update_key(provider_key, tested_at=utc_now(), **changes)
    return provider_key


def generate_text(provider_key: ProviderKey, request: GenerationRequest) -> Generation:
    """Call a model with a stored key. Commits before the call. Raises ProviderError."""
    try:
        generation = _open_client(provider_key).generate_text(request)
    except ProviderError as error:
        _record_key_rejection(provider_key, error)
        raise
    model_cache.record_latency(provider_key, request.model, generation.latency_ms)
    if provider_key.failure_reason or provider_key.status != ProviderKeyStatus.OK:
        _update_key(provider_key, status=ProviderKeyStatus.OK, failure_reason=None)
    return generation


def list_models(provider_key: ProviderKey) -> list[ModelInfo]:
    """Return the key's models, from the cache if possible. Raises ProviderError."""
    models = model_cache.find_models(provider_key)
    if models is None:
        try:
            models = _open_client(provider_key).list_models()
        except ProviderError as error:
            _record_key_rejection(provider_key, error)
            raise
        model_cache.store_models(provider_key, models)
    return models


def _open_client(provider_key: ProviderKey) -> ProviderClient:
    """Also commits, which releases the database connection for the duration of the call."""
    client = ProviderClient(
        provider_key.provider,
        decrypt_secret(provider_key.key_cipher),
        get_settings().provider_urls[provider_key.provider],
    )
    db.session.commit()
    return client


def _record_key_rejection(provider_key: ProviderKey, error: ProviderError) -> None:
    if error.reason == FailureReason.INVALID_KEY:
        _update_key(provider_key, status=ProviderKeyStatus.INVALID, failure_reason=error.reason)
    elif error.reason == FailureReason.NO_CREDIT:
        # The status stays, so that bots can start again as soon as the owner adds credit.
        _update_key(provider_key, failure_reason=error.reason)


def _update_key(provider_key: ProviderKey, **changes: Any) -> None:
    """An UPDATE statement, unlike a flush, tolerates a key deleted during the provider call."""
    db.session.execute(update(ProviderKey).filter_by(id=provider_key.id).values(**changes))
    publish_after_commit(provider_key.describe_change())
    db.session.commit()
