"""The demo league's rounds, unsaved and without players."""

from datetime import date, datetime, timedelta
from typing import NamedTuple

from django.utils import timezone

from common.league_time import get_league_today
from dev.demo_league.values import add_days_to_today, build_league_instant, get_season_start
from rounds.models import Round, RoundFormat, RoundStatus


class Course(NamedTuple):
    name: str
    address: str
    format: RoundFormat
    notes: str = ""


COURSES = [
    Course(
        "Willow Creek Golf Club",
        "4100 Fairway Dr, Littleton",
        RoundFormat.SCRAMBLE,
        "Check in by 3:00. Carts included.",
    ),
    Course("Arrowleaf Ridge", "880 Arrowleaf Pkwy, Golden", RoundFormat.BEST_BALL),
    Course(
        "Cottonwood Links",
        "2250 Cottonwood Trail, Aurora",
        RoundFormat.STABLEFORD,
        "Dinner on the patio afterward. Bring business cards.",
    ),
    Course("Red Mesa Golf Course", "71 Red Mesa Rd, Morrison", RoundFormat.STROKE),
]
INDOOR_COURSE = Course("Fore Seasons Indoor Golf", "1500 Depot St, Denver", RoundFormat.STROKE)

HISTORY_WEEK_COUNT = 12
INDOOR_TEE_HOURS = (9, 12, 15, 10, 13, 16)


def build_round(tee_time: datetime, course: Course, status: RoundStatus) -> Round:
    round = Round(
        course_name=course.name,
        course_address=course.address,
        format=course.format,
        notes=course.notes,
        status=status,
    )
    round.set_tee_time(tee_time)
    round.rsvp_deadline = build_league_instant(round.date - timedelta(days=2), 17)
    return round


def build_weekly_round(week_offset: int, status: RoundStatus) -> Round:
    """`week_offset` 0 is the next round, two days from today."""
    tee_time = build_league_instant(add_days_to_today(2 + 7 * week_offset), 15, 30)
    return build_round(tee_time, COURSES[week_offset % len(COURSES)], status)


def build_next_round() -> Round:
    round = build_weekly_round(0, RoundStatus.PAIRINGS_POSTED)
    round.rsvp_deadline = build_league_instant(add_days_to_today(-1), 17)
    return round


def build_completed_rounds() -> list[Round]:
    """Returns last summer's rounds, the recent weeks', and enough to fill this season's board."""
    season_start = get_season_start()
    summer_start = date(season_start.year - 1, 6, 1)
    rounds = [
        build_round(
            build_league_instant(summer_start + timedelta(weeks=index), 15, 30),
            COURSES[index % len(COURSES)],
            RoundStatus.COMPLETED,
        )
        for index in range(HISTORY_WEEK_COUNT)
    ]
    rounds += [
        build_weekly_round(week_offset, RoundStatus.COMPLETED)
        for week_offset in range(-1 - HISTORY_WEEK_COUNT, -1)
    ]
    if sum(round.date >= season_start for round in rounds) < len(INDOOR_TEE_HOURS):
        rounds += build_indoor_rounds()
    return rounds


def build_indoor_rounds() -> list[Round]:
    """Returns rounds spread between January 1 and now."""
    season_start = get_season_start()
    interval = (get_league_today() - season_start) / len(INDOOR_TEE_HOURS)
    current_hour = timezone.now().replace(minute=0, second=0, microsecond=0)
    return [
        build_round(
            min(build_league_instant(season_start + interval * index, hour), current_hour),
            INDOOR_COURSE,
            RoundStatus.COMPLETED,
        )
        for index, hour in enumerate(INDOOR_TEE_HOURS)
    ]
