"""Reads of the members of one round."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from members.models import Member
from members.selectors import list_member_summaries
from rounds.models import Round, RoundStatus, RsvpResponse


def select_players(round: Round) -> QuerySet[Member]:
    """Returns the active members whose RSVP to `round` is "in"."""
    return Member.objects.active().filter(rsvps__round=round, rsvps__response=RsvpResponse.IN)


def list_player_ids(round: Round) -> list[UUID]:
    return list(select_players(round).values_list("id", flat=True))


def list_assigned_member_ids(round: Round) -> list[UUID]:
    return list(round.group_members.order_by("member_id").values_list("member", flat=True))


def list_member_rsvps(*, round: Round, photo_base_url: str) -> list[dict[str, Any]]:
    response_by_id = dict(round.rsvps.values_list("member", "response"))
    summaries = list_member_summaries(Member.objects.active(), photo_base_url=photo_base_url)
    return [
        {"member": summary, "response": response_by_id.get(summary["id"])} for summary in summaries
    ]


def list_played_member_ids(round: Round) -> list[UUID]:
    """Until attendance is saved, the assigned members are presumed to have played."""
    if round.status != RoundStatus.COMPLETED:
        return list_assigned_member_ids(round)
    attendances = round.attendances.filter(played=True).order_by("member_id")
    return list(attendances.values_list("member", flat=True))
