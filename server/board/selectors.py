from typing import Any

from django.db import models

from common.league_time import get_league_today
from directory.counts import count_referrals_given, count_rounds_played
from members.models import Member
from members.selectors import list_member_summaries


class BoardMetric(models.TextChoices):
    REFERRALS = "referrals"
    ROUNDS = "rounds"


class BoardPeriod(models.TextChoices):
    SEASON = "season"
    ALL = "all"


def list_ranking_rows(*, metric: str, period: str, photo_base_url: str) -> list[dict[str, Any]]:
    """Returns the members with a count above zero. Ties share a rank and are ordered by name."""
    season_year = get_league_today().year if period == BoardPeriod.SEASON else None
    if metric == BoardMetric.REFERRALS:
        counts = count_referrals_given(season_year=season_year)
    else:
        counts = count_rounds_played(season_year=season_year)

    members = list_member_summaries(Member.objects.all(), photo_base_url=photo_base_url)
    rows: list[dict[str, Any]] = [
        {"count": count, "member": member}
        for member in members
        if (count := counts.get(member["id"]))
    ]
    # The sort is stable, so ties keep the database's collated name order.
    rows.sort(key=lambda row: row["count"], reverse=True)
    rank_by_count: dict[int, int] = {}
    for position, row in enumerate(rows, start=1):
        row["rank"] = rank_by_count.setdefault(row["count"], position)
    return rows
