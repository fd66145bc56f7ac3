"""Dates and ids for the demo rows."""

from datetime import date, datetime, time, timedelta
from uuid import NAMESPACE_OID, UUID, uuid5

from common.league_time import get_league_time_zone, get_league_today


def derive_id(key: str) -> UUID:
    """Returns the same id on every run, so that avatar colors and links stay the same."""
    return uuid5(NAMESPACE_OID, key)


def add_days_to_today(day_count: int) -> date:
    return get_league_today() + timedelta(days=day_count)


def get_season_start() -> date:
    return date(get_league_today().year, 1, 1)


def build_league_instant(day: date, hour: int, minute: int = 0) -> datetime:
    return datetime.combine(day, time(hour, minute), get_league_time_zone())
