from datetime import date, datetime
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils import timezone


def get_league_time_zone() -> ZoneInfo:
    return ZoneInfo(settings.LEAGUE_TIME_ZONE)


def to_league_time(instant: datetime) -> datetime:
    return instant.astimezone(get_league_time_zone())


def get_league_today() -> date:
    return to_league_time(timezone.now()).date()
