"""Reads of rounds, as plain dicts in the shape of RoundSerializer."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from operator import itemgetter
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, Q, QuerySet, TextField
from django.db.models.functions import Cast

from common.errors import NotFoundError
from common.league_time import get_league_today
from members.models import Member, MemberStatus
from members.selectors import list_member_summaries
from rounds.models import Attendance, Round, RoundStatus, Rsvp, RsvpResponse

ROUND_FIELDS = (
    "id",
    "date",
    "course_name",
    "course_address",
    "tee_time",
    "format",
    "format_note",
    "rsvp_deadline",
    "notes",
    "status",
    "season_year",
    "pairings_version",
)


def get_round(round_id: UUID, *, for_update: bool = False) -> Round:
    """Every write to a round, its RSVPs, groups or attendance holds the `for_update` lock.

    A transaction that also locks a member row locks it first.
    """
    rounds = Round.objects.select_for_update(no_key=True) if for_update else Round.objects.all()
    try:
        return rounds.get(id=round_id)
    except Round.DoesNotExist:
        raise NotFoundError("round_not_found", "We couldn't find that round.") from None


def select_upcoming_rounds() -> QuerySet[Round]:
    return Round.objects.filter(date__gte=get_league_today()).order_by("tee_time", "id")


def select_past_rounds() -> QuerySet[Round]:
    return Round.objects.filter(date__lt=get_league_today())


def build_round_details(
    rounds: Sequence[Round], *, viewer: Member, photo_base_url: str
) -> list[dict[str, Any]]:
    """Adds to `rounds` their counts, their groups and the RSVP and attendance of `viewer`."""
    details: dict[UUID, dict[str, Any]] = {
        round.id: {
            **{field: getattr(round, field) for field in ROUND_FIELDS},
            "my_rsvp": None,
            "in_count": 0,
            "out_count": 0,
            "no_response_count": 0,
            "played_count": 0,
            "has_played": False,
            "groups": [],
        }
        for round in rounds
    }
    add_rsvps(details, viewer)
    add_no_response_counts(details)
    add_attendance(details, viewer)
    add_groups(details, photo_base_url)
    return list(details.values())


def add_rsvps(details: dict[UUID, dict[str, Any]], viewer: Member) -> None:
    """Counts active members, and in a completed round also those deactivated since."""
    counts = (
        Rsvp.objects.filter(round__in=details)
        .values_list("round", "response", "member__status")
        .annotate(count=Count("id"), own_count=Count("id", filter=Q(member=viewer)))
    )
    for round_id, response, member_status, count, own_count in counts:
        detail = details[round_id]
        if own_count:
            detail["my_rsvp"] = response
        if member_status == MemberStatus.ACTIVE or detail["status"] == RoundStatus.COMPLETED:
            detail["in_count" if response == RsvpResponse.IN else "out_count"] += count


def add_no_response_counts(details: dict[UUID, dict[str, Any]]) -> None:
    """A completed round awaits no response."""
    incomplete = [
        detail for detail in details.values() if detail["status"] != RoundStatus.COMPLETED
    ]
    if not incomplete:
        return
    active_count = Member.objects.active().count()
    for detail in incomplete:
        response_count = detail["in_count"] + detail["out_count"]
        # A deactivation can commit between the two counting queries.
        detail["no_response_count"] = max(0, active_count - response_count)


def add_attendance(details: dict[UUID, dict[str, Any]], viewer: Member) -> None:
    counts = (
        Attendance.objects.filter(round__in=details, played=True)
        .values_list("round")
        .annotate(played_count=Count("id"), own_count=Count("id", filter=Q(member=viewer)))
    )
    for round_id, played_count, own_count in counts:
        details[round_id].update(played_count=played_count, has_played=own_count > 0)


def add_groups(details: dict[UUID, dict[str, Any]], photo_base_url: str) -> None:
    """Groups are ordered by number, and their members by name.

    The query returns one row per member, with parallel arrays over their groups. Ids and times
    arrive as text and are parsed once per group; parsing every element doubles the query's cost.
    """
    members = (
        Member.objects.filter(group_memberships__round__in=details)
        .annotate(
            round_ids=ArrayAgg(Cast("group_memberships__round", TextField())),
            numbers=ArrayAgg("group_memberships__group__number"),
            start_times=ArrayAgg(Cast("group_memberships__group__start_time", TextField())),
        )
        .order_by("name", "id")
    )
    array_fields = ("round_ids", "numbers", "start_times")
    members_by_group = defaultdict(list)
    for summary in list_member_summaries(members, *array_fields, photo_base_url=photo_base_url):
        for group in zip(*[summary.pop(field) for field in array_fields], strict=True):
            members_by_group[group].append(summary)

    for (round_id, number, start_time), summaries in members_by_group.items():
        details[UUID(round_id)]["groups"].append(
            {
                "number": number,
                "start_time": datetime.fromisoformat(start_time) if start_time else None,
                "members": summaries,
            }
        )
    for detail in details.values():
        detail["groups"].sort(key=itemgetter("number"))
