from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.locks import lock_member
from common.errors import ConflictError, NotFoundError
from common.events import publish_change
from members.models import Member, MemberStatus
from rounds.models import Round, RoundStatus, Rsvp, RsvpResponse
from rounds.services.locking import lock_uncancelled_round
from rounds.services.notifications import drop_reminders, notify_player_dropped


@transaction.atomic
def set_rsvp(*, round_id: UUID, member_id: UUID, response: str, enforce_deadline: bool) -> Round:
    # The member lock orders this write against a deactivation, which deletes RSVPs.
    member = lock_member(id=member_id, status=MemberStatus.ACTIVE)
    if member is None:
        raise NotFoundError("member_not_found", "That member isn't active in the league.")
    round = lock_uncancelled_round(round_id)
    if enforce_deadline and timezone.now() >= round.rsvp_deadline:
        raise ConflictError("rsvp_closed", "RSVP closed")

    Rsvp.objects.bulk_create(
        [Rsvp(round=round, member=member, response=response)],
        update_conflicts=True,
        unique_fields=["round", "member"],
        update_fields=["response", "updated_at"],
    )
    if response == RsvpResponse.OUT:
        remove_from_group(round, member)
    drop_reminders(round, member=member)
    publish_change("rounds")
    return round


@transaction.atomic
def remove_member_from_unplayed_rounds(*, member: Member) -> None:
    """Withdraws `member` from each round before its tee time. The caller locks the member row."""
    rounds = Round.objects.filter(tee_time__gt=timezone.now(), rsvps__member=member)
    # A fixed order keeps two concurrent deactivations from deadlocking.
    for round in rounds.select_for_update(no_key=True, of=["self"]).order_by("id"):
        remove_from_round(round, member)
    publish_change("rounds")


def remove_from_round(round: Round, member: Member) -> None:
    round.rsvps.filter(member=member).delete()
    remove_from_group(round, member)


def remove_from_group(round: Round, member: Member) -> None:
    """The remaining groups keep their numbers, which their members were already sent."""
    membership = round.group_members.select_related("group").filter(member=member).first()
    if membership is None:
        return
    group = membership.group
    membership.delete()
    if not group.group_members.exists():
        group.delete()
    round.pairings_version += 1
    round.save(update_fields=["pairings_version"])
    if round.status != RoundStatus.CANCELLED:
        notify_player_dropped(round, member=member, group_number=group.number)
