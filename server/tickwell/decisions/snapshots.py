"""Stores what a model saw and answered. Bytes keep it exact: a JSON column rewrites numbers."""

import json
from dataclasses import dataclass
from typing import Any

import zstandard
from sqlalchemy import update

from tickwell.decisions.models import DecisionSnapshot
from tickwell.extensions import db

# 5% smaller than the default level, for 0.15 ms a snapshot. Higher levels gain little.
COMPRESSION_LEVEL = 6


@dataclass(frozen=True)
class Snapshot:
    """A field is None until the cycle has reached it."""

    context_snapshot: dict[str, Any] | None = None
    model_input: str | None = None
    model_output: str | None = None


def compress_json(value: Any) -> bytes:
    return zstandard.compress(json.dumps(value, separators=(",", ":")).encode(), COMPRESSION_LEVEL)


def decompress_json(data: bytes) -> Any:
    return json.loads(zstandard.decompress(data))


def store_model_input(decision_id: str, context_snapshot: dict[str, Any], model_input: str) -> None:
    compressed_input = compress_json([context_snapshot, model_input])
    db.session.add(DecisionSnapshot(decision_id=decision_id, compressed_input=compressed_input))


def store_model_output(decision_id: str, model_output: str) -> None:
    db.session.execute(
        update(DecisionSnapshot)
        .where(DecisionSnapshot.decision_id == decision_id)
        .values(compressed_output=compress_json(model_output))
    )


def load_snapshot(decision_id: str) -> Snapshot:
    row = db.session.get(DecisionSnapshot, decision_id)
    if row is None:
        return Snapshot()
    context_snapshot, model_input = decompress_json(row.compressed_input)
    model_output = decompress_json(row.compressed_output) if row.compressed_output else None
    return Snapshot(context_snapshot, model_input, model_output)
