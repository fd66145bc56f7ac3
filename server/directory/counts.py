"""Counts by member id, one grouped query each. Members with a count of zero are absent."""

from uuid import UUID

from django.db.models import Count, QuerySet

from referrals.models import Referral, ReferralStatus
from rounds.models import Attendance


def count_by_member(rows: QuerySet, member_field: str) -> dict[UUID, int]:
    return dict(rows.values_list(member_field).annotate(count=Count("*")).order_by())


def count_rounds_played(*, season_year: int | None = None) -> dict[UUID, int]:
    attendances = Attendance.objects.filter(played=True)
    if season_year is not None:
        attendances = attendances.filter(round__season_year=season_year)
    return count_by_member(attendances, "member_id")


def count_referrals_given(*, season_year: int | None = None) -> dict[UUID, int]:
    referrals = Referral.objects.filter(status=ReferralStatus.CONFIRMED)
    if season_year is not None:
        referrals = referrals.filter(referred_on__year=season_year)
    return count_by_member(referrals, "giver_id")


def count_referrals_received() -> dict[UUID, int]:
    return count_by_member(Referral.objects.filter(status=ReferralStatus.CONFIRMED), "receiver_id")
