"""Reads of the stored equity points."""

import json
from datetime import datetime
from decimal import Decimal

from sqlalchemy import ColumnElement, Text, func, select

from tickwell.extensions import db
from tickwell.ledger.models import EquityPoint

History = list[tuple[datetime, Decimal]]


def load_pnl_histories(*conditions: ColumnElement[bool]) -> dict[str, History]:
    """Return the cumulative PnL of the matching points by ledger id, oldest first."""
    # One row per ledger: the driver takes several times as long to read one row per point.
    points = func.json_arrayagg(func.json_array(EquityPoint.at, EquityPoint.pnl_usd), type_=Text)
    rows = db.session.execute(
        select(EquityPoint.ledger_id, points).where(*conditions).group_by(EquityPoint.ledger_id)
    )
    return {ledger_id: parse_history(points_json) for ledger_id, points_json in rows}


def parse_history(points_json: str) -> History:
    points = json.loads(points_json, parse_float=Decimal, parse_int=Decimal)
    return sorted((datetime.fromisoformat(f"{at}Z"), pnl_usd) for at, pnl_usd in points)
