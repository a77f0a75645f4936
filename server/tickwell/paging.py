"""Keyset paging, newest first."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from marshmallow import validate
from sqlalchemy import Select, and_, or_
from sqlalchemy.orm import InstrumentedAttribute

from tickwell.api import Schema, Token, WholeNumber
from tickwell.exchange.timestamps import EPOCH
from tickwell.extensions import db

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
MICROSECOND = timedelta(microseconds=1)


class PageQuerySchema(Schema):
    cursor = Token(
        load_default=None,
        validate=validate.Regexp(r"[0-9]{1,17}-[0-9a-f]{32}$", error="The cursor is not valid"),
    )
    limit = WholeNumber(
        load_default=DEFAULT_PAGE_SIZE,
        validate=validate.Range(1, MAX_PAGE_SIZE, error="A page holds {min} to {max} items"),
    )


@dataclass(frozen=True)
class Page:
    items: list[Any]
    next_cursor: str | None = None


def encode_cursor(at: datetime, row_id: str) -> str:
    return f"{(at - EPOCH) // MICROSECOND}-{row_id}"


def decode_cursor(cursor: str) -> tuple[datetime, str]:
    microseconds, row_id = cursor.split("-")
    return EPOCH + int(microseconds) * MICROSECOND, row_id


def fetch_page(
    query: Select[Any], time_column: InstrumentedAttribute[Any], cursor: str | None, limit: int
) -> Page:
    """Return one page of a model query, ordered by `time_column` and then by id."""
    id_column = time_column.class_.id
    if cursor:
        at, row_id = decode_cursor(cursor)
        query = query.where(or_(time_column < at, and_(time_column == at, id_column < row_id)))
    query = query.order_by(time_column.desc(), id_column.desc()).limit(limit + 1)
    rows = list(db.session.scalars(query))
    if len(rows) <= limit:
        return Page(rows)
    last_row = rows[limit - 1]
    return Page(rows[:limit], encode_cursor(getattr(last_row, time_column.key), last_row.id))
