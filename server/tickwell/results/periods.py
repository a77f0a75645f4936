from datetime import datetime, timedelta
from enum import StrEnum

from tickwell.database import utc_now


class Period(StrEnum):
    DAY = "24h"
    WEEK = "7d"
    MONTH = "30d"
    ALL = "all"


DURATIONS = {
    Period.DAY: timedelta(days=1),
    Period.WEEK: timedelta(days=7),
    Period.MONTH: timedelta(days=30),
}


def get_period_start(period: Period, started_at: datetime) -> datetime:
    """Return when `period` begins for a history that begins at `started_at`."""
    if period == Period.ALL:
        return started_at
    return max(started_at, utc_now() - DURATIONS[period])
