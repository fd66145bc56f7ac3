"""Two members shared a round if they were in one of its groups and neither was marked absent."""

from collections import Counter
from collections.abc import Sequence
from itertools import combinations
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, Exists, OuterRef, QuerySet
from django.utils import timezone

from members.models import Member
from rounds.models import Attendance, GroupMember, Round, RoundStatus


def select_present_group_members() -> QuerySet[GroupMember]:
    absences = Attendance.objects.filter(
        round=OuterRef("round"), member=OuterRef("member"), played=False
    )
    return GroupMember.objects.filter(~Exists(absences))


def count_rounds_shared_with(*, member: Member) -> dict[UUID, int]:
    """Returns the all-time count by partner id, over the rounds whose tee time has passed."""
    own_group_ids = (
        select_present_group_members()
        .filter(member=member, round__tee_time__lte=timezone.now())
        .exclude(round__status=RoundStatus.CANCELLED)
        .values("group")
    )
    partners = select_present_group_members().filter(group__in=own_group_ids).exclude(member=member)
    return dict(partners.values_list("member").annotate(Count("id")))


def count_season_meetings(*, round: Round, member_ids: Sequence[UUID]) -> Counter[tuple[int, int]]:
    """Counts the rounds of its season that each pair shared before `round`.

    A key is a pair of indexes into `member_ids`, in ascending order.
    """
    groups = (
        select_present_group_members()
        .filter(round__season_year=round.season_year, round__tee_time__lt=round.tee_time)
        .exclude(round__status=RoundStatus.CANCELLED)
        .values("group")
        .annotate(member_ids=ArrayAgg("member"))
        .values_list("member_ids", flat=True)
    )
    index_by_id = {member_id: index for index, member_id in enumerate(member_ids)}
    meeting_counts: Counter[tuple[int, int]] = Counter()
    for group in groups:
        indexes = sorted(index for index in map(index_by_id.get, group) if index is not None)
        meeting_counts.update(combinations(indexes, 2))
    return meeting_counts
