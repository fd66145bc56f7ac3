"""The daily limit on regenerations, per member and round."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, time, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from common.errors import RateLimitError
from common.league_time import get_league_time_zone, get_league_today
from members.models import Member
from talking_points.models import Regeneration

DAILY_REGENERATION_LIMIT = 3
# Longer than any model call. It frees the reservation of a process that died mid-call.
RESERVATION_DURATION = timedelta(minutes=1)


def list_regenerations_today(*, round_id: UUID, requester: Member) -> QuerySet[Regeneration]:
    return Regeneration.objects.filter(
        round_id=round_id, requester=requester, date=get_league_today()
    )


def count_remaining_regenerations(*, round_id: UUID, requester: Member) -> int:
    regenerations = list_regenerations_today(round_id=round_id, requester=requester)
    return DAILY_REGENERATION_LIMIT - regenerations.filter(reserved_until=None).count()


@contextmanager
def charge_regeneration(*, round_id: UUID, requester: Member) -> Iterator[None]:
    """Reserves a regeneration for the block, and releases it if the block raises."""
    regeneration = reserve_regeneration(round_id=round_id, requester=requester)
    reservation = Regeneration.objects.filter(id=regeneration.id)
    try:
        yield
    except Exception:
        reservation.delete()
        raise
    reservation.update(reserved_until=None)


def reserve_regeneration(*, round_id: UUID, requester: Member) -> Regeneration:
    """The unique `number` keeps parallel requests within the limit without holding a lock."""
    now = timezone.now()
    today = get_league_today()
    regenerations = list_regenerations_today(round_id=round_id, requester=requester)
    regenerations.filter(reserved_until__lte=now).delete()
    for number in range(1, DAILY_REGENERATION_LIMIT + 1):
        regeneration, is_created = Regeneration.objects.get_or_create(
            round_id=round_id,
            requester=requester,
            date=today,
            number=number,
            defaults={"reserved_until": now + RESERVATION_DURATION},
        )
        if is_created:
            return regeneration
    next_midnight = datetime.combine(today + timedelta(days=1), time.min, get_league_time_zone())
    raise RateLimitError(
        "regeneration_limit_reached",
        f"You've reached today's limit of {DAILY_REGENERATION_LIMIT} regenerations for this "
        "round. Try again tomorrow.",
        retry_after=next_midnight - now,
    )
