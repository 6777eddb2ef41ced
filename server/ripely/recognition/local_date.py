"""The latest date that a document can carry, when its time zone is unknown."""

from datetime import date, timedelta

from ripely.core.clock import get_current_time

MAX_UTC_OFFSET = timedelta(hours=14)


def get_latest_local_date() -> date:
    """Return today's date in the time zone that is furthest ahead."""
    return (get_current_time() + MAX_UTC_OFFSET).date()
