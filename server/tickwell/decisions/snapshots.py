"""Stores what a model saw and answered. Bytes keep it exact: a JSON column rewrites numbers.

A bot's consecutive inputs share their instructions, their prompt and most of their candles. So
one input is stored whole, as a base, and is the compression dictionary of the next ones. A base
belongs to the same bot and is deleted with it. A dry run expires earlier, so it is stored whole
and is never a base.
"""

import json
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy import Row, bindparam, insert, select
from sqlalchemy.orm import aliased
from zstandard import DICT_TYPE_RAWCONTENT, ZstdCompressionDict, ZstdCompressor, ZstdDecompressor

from tickwell.decisions.models import Decision, DecisionReply, DecisionSnapshot
from tickwell.decisions.queries import select_timeline
from tickwell.extensions import db

# 10% smaller than the default level, for 0.1 ms a snapshot. Higher levels gain little.
COMPRESSION_LEVEL = 6
# An older base shares fewer candles with the input, and a new one costs four times the bytes.
BASE_LIFETIME_TICKS = 12

SELECT_NEWEST_BASE = (
    select_timeline(bindparam("bot_id"))
    .with_only_columns(DecisionSnapshot.id, DecisionSnapshot.compressed_input)
    .join_from(Decision, DecisionSnapshot)
    .where(Decision.at > bindparam("since"), DecisionSnapshot.base_id.is_(None))
    .order_by(Decision.at.desc())
    .limit(1)
    # The other join order would read the bases of all bots.
    .prefix_with("STRAIGHT_JOIN")
)
INSERT_SNAPSHOT = insert(DecisionSnapshot)
INSERT_REPLY = insert(DecisionReply)


@dataclass(frozen=True)
class Snapshot:
    """A field is None until the cycle has reached it."""

    context_snapshot: dict[str, Any] | None = None
    model_input: str | None = None
    model_output: str | None = None


def compress_json(value: Any, compressed_base: bytes | None = None) -> bytes:
    dictionary = load_dictionary(compressed_base)
    compressor = ZstdCompressor(COMPRESSION_LEVEL, dictionary, write_checksum=True)
    return compressor.compress(json.dumps(value, separators=(",", ":")).encode())


def decompress_json(data: bytes, compressed_base: bytes | None = None) -> Any:
    return json.loads(ZstdDecompressor(load_dictionary(compressed_base)).decompress(data))


def load_dictionary(compressed_base: bytes | None) -> ZstdCompressionDict | None:
    if compressed_base is None:
        return None
    return ZstdCompressionDict(ZstdDecompressor().decompress(compressed_base), DICT_TYPE_RAWCONTENT)


def store_model_input(
    decision: Decision, context_snapshot: dict[str, Any], model_input: str, interval: timedelta
) -> None:
    """`interval` is the time between the ticks of the decision's bot."""
    base = find_base(decision, max_age=interval * BASE_LIFETIME_TICKS)
    base_id, compressed_base = base or (None, None)
    db.session.connection().execute(
        INSERT_SNAPSHOT,
        {
            "decision_id": decision.id,
            "base_id": base_id,
            "compressed_input": compress_json([context_snapshot, model_input], compressed_base),
        },
    )


def find_base(decision: Decision, max_age: timedelta) -> Row[int, bytes] | None:
    """Return the id and the compressed input of the bot's newest base within `max_age`."""
    if decision.dry_run or decision.bot_id is None:
        return None
    parameters = {"bot_id": decision.bot_id, "since": decision.at - max_age}
    return db.session.connection().execute(SELECT_NEWEST_BASE, parameters).first()


def store_model_output(decision_id: str, model_output: str) -> None:
    parameters = {"decision_id": decision_id, "compressed_output": compress_json(model_output)}
    db.session.connection().execute(INSERT_REPLY, parameters)


def load_snapshot(decision_id: str) -> Snapshot:
    base = aliased(DecisionSnapshot)
    query = (
        select(
            DecisionSnapshot.compressed_input,
            DecisionReply.compressed_output,
            base.compressed_input,
        )
        .select_from(DecisionSnapshot)
        .outerjoin(DecisionReply, DecisionReply.decision_id == DecisionSnapshot.decision_id)
        .outerjoin(base, base.id == DecisionSnapshot.base_id)
        .where(DecisionSnapshot.decision_id == decision_id)
    )
    row = db.session.execute(query).first()
    if row is None:
        return Snapshot()
    compressed_input, compressed_output, compressed_base = row
    context_snapshot, model_input = decompress_json(compressed_input, compressed_base)
    model_output = decompress_json(compressed_output) if compressed_output else None
    return Snapshot(context_snapshot, model_input, model_output)
