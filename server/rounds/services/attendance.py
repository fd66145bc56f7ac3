from uuid import UUID

from django.db import transaction
from django.utils import timezone

from common.errors import ConflictError, InvalidInputError
from common.events import publish_change
from members.models import Member, MemberStatus
from rounds.models import Attendance, Round, RoundStatus
from rounds.selectors.players import list_assigned_member_ids
from rounds.services.locking import lock_uncancelled_round


@transaction.atomic
def save_attendance(*, round_id: UUID, played_member_ids: set[UUID]) -> Round:
    """Completes the round. Assigned members outside `played_member_ids` are marked absent."""
    round = lock_uncancelled_round(round_id)
    if timezone.now() < round.tee_time:
        raise ConflictError("round_not_started", "Attendance opens at the tee time.")
    if Member.objects.filter(id__in=played_member_ids).count() != len(played_member_ids):
        raise InvalidInputError(
            "unknown_member",
            "One of these players isn't on the member list.",
            field="played_member_ids",
        )

    # The admin chooses among active members, so omitting an inactive one is not a correction.
    retained = round.attendances.filter(played=True, member__status=MemberStatus.INACTIVE)
    played_ids = played_member_ids.union(retained.values_list("member", flat=True))
    round.attendances.all().delete()
    Attendance.objects.bulk_create(
        Attendance(round=round, member_id=member_id, played=member_id in played_ids)
        for member_id in played_ids.union(list_assigned_member_ids(round))
    )
    round.status = RoundStatus.COMPLETED
    round.save(update_fields=["status"])
    publish_change("rounds", "board", "members")
    return round
