from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db import transaction

from common.errors import ConflictError, InvalidInputError
from common.events import publish_change
from members.models import Member
from notifications.models import NotificationKind
from rounds.models import Group, GroupMember, Round, RoundStatus
from rounds.selectors.players import list_player_ids
from rounds.services.locking import lock_uncancelled_round
from rounds.services.notifications import notify_pairings

START_TIME_WINDOW = timedelta(days=1)


@dataclass(frozen=True)
class GroupAssignment:
    member_ids: frozenset[UUID]
    start_time: datetime | None = None


@transaction.atomic
def post_pairings(
    *, round_id: UUID, pairings_version: int, assignments: Sequence[GroupAssignment]
) -> Round:
    """Replaces the groups with `assignments`, which were drafted from `pairings_version`."""
    round = lock_uncancelled_round(round_id)
    previous_assignments = list_assignments(round)
    if list(assignments) == previous_assignments:
        return round
    if pairings_version != round.pairings_version:
        raise ConflictError(
            "pairings_changed",
            "The pairings changed while you were editing. Review them and post again.",
        )
    previous_member_ids = collect_member_ids(previous_assignments)
    validate_players(round, collect_member_ids(assignments) - previous_member_ids)
    validate_start_times(round, assignments)

    replace_groups(round, assignments)
    kind = NotificationKind.PAIRINGS_UPDATED
    if round.status == RoundStatus.SCHEDULED:
        kind = NotificationKind.PAIRINGS_POSTED
        round.status = RoundStatus.PAIRINGS_POSTED
    round.pairings_version += 1
    round.save(update_fields=["status", "pairings_version"])
    notify_pairings(round, kind, previous_member_ids=previous_member_ids)
    publish_change("rounds")
    return round


def list_assignments(round: Round) -> list[GroupAssignment]:
    groups = round.groups.annotate(member_ids=ArrayAgg("group_members__member")).order_by("number")
    return [GroupAssignment(frozenset(group.member_ids), group.start_time) for group in groups]


def collect_member_ids(assignments: Sequence[GroupAssignment]) -> set[UUID]:
    return {member_id for assignment in assignments for member_id in assignment.member_ids}


def validate_players(round: Round, member_ids: set[UUID]) -> None:
    ineligible_ids = member_ids.difference(list_player_ids(round))
    if ineligible_ids:
        member = Member.objects.filter(id__in=ineligible_ids).exclude(name="").first()
        name = member.name if member else "One of these players"
        raise InvalidInputError(
            "player_not_in", f"{name} isn't in for this round, so can't be placed.", field="groups"
        )


def validate_start_times(round: Round, assignments: Sequence[GroupAssignment]) -> None:
    start_times = [assignment.start_time for assignment in assignments if assignment.start_time]
    if any(abs(start_time - round.tee_time) >= START_TIME_WINDOW for start_time in start_times):
        raise InvalidInputError(
            "start_time_out_of_range",
            "Group times must be within a day of the tee time.",
            field="groups",
        )


def replace_groups(round: Round, assignments: Sequence[GroupAssignment]) -> None:
    round.groups.all().delete()
    groups = Group.objects.bulk_create(
        Group(round=round, number=number, start_time=assignment.start_time)
        for number, assignment in enumerate(assignments, start=1)
    )
    GroupMember.objects.bulk_create(
        GroupMember(group=group, round=round, member_id=member_id)
        for group, assignment in zip(groups, assignments, strict=True)
        for member_id in assignment.member_ids
    )
