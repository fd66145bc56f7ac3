"""The wording and recipients of round notifications. Each body also stands alone as a text."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from uuid import UUID, uuid4

from django.utils.dateformat import format as format_datetime

from common.league_time import get_league_today, to_league_time
from members.models import Member
from notifications.models import NotificationKind
from notifications.outbox import Message, drop_pending_notifications, queue_notifications
from rounds.models import Group, Round, RoundStatus
from rounds.selectors.players import list_player_ids

TITLE_BY_KIND = {
    NotificationKind.PAIRINGS_POSTED: "Pairings posted",
    NotificationKind.PAIRINGS_UPDATED: "Pairings updated",
    NotificationKind.ROUND_CHANGED: "Round changed",
    NotificationKind.ROUND_CANCELLED: "Round cancelled",
    NotificationKind.PLAYER_DROPPED: "Player dropped",
    NotificationKind.RSVP_REMINDER: "RSVP reminder",
}


def format_time(instant: datetime) -> str:
    return format_datetime(to_league_time(instant), "g:i A")


def format_date_and_time(instant: datetime) -> str:
    return f"{format_datetime(to_league_time(instant), 'D, M j')} at {format_time(instant)}"


def format_names(members: Sequence[Member]) -> str:
    *other_names, last_name = [member.name or "a new member" for member in members]
    return f"{', '.join(other_names)} and {last_name}" if other_names else last_name


def describe_round(round: Round) -> str:
    return f"{round.course_name}, {format_date_and_time(round.tee_time)}"


def describe_group(group: Group, partners: Sequence[Member]) -> str:
    text = f"You're in group {group.number}"
    if group.start_time:
        text += f" at {format_time(group.start_time)}"
    if partners:
        text += f" with {format_names(partners)}"
    return f"{text}."


def describe_assignments(round: Round) -> dict[UUID, str]:
    """Returns, by member id, a sentence with the group, start time and partners of that member."""
    members_by_group: dict[Group, list[Member]] = {}
    for row in round.group_members.select_related("group", "member").order_by("member__name"):
        members_by_group.setdefault(row.group, []).append(row.member)
    return {
        member.id: describe_group(group, [partner for partner in members if partner != member])
        for group, members in members_by_group.items()
        for member in members
    }


def is_history(round: Round) -> bool:
    """A round stays current for its whole league day, since groups start after the tee time."""
    return (
        round.status == RoundStatus.COMPLETED
        or round.date < get_league_today()
        or round.tee_time < round.created_at
    )


def queue_round_notifications(
    round: Round,
    kind: NotificationKind,
    body_by_member_id: dict[UUID, str],
    *,
    event_key: object,
    expires_at: datetime | None = None,
) -> None:
    """A member gets one notification per `round`, `kind` and `event_key`."""
    if is_history(round):
        return
    queue_notifications(
        [
            Message(member_id, TITLE_BY_KIND[kind], body)
            for member_id, body in body_by_member_id.items()
        ],
        kind=kind,
        deduplication_key=f"{kind}:{round.id}:{event_key}",
        round_id=round.id,
        expires_at=expires_at,
    )


def notify_pairings(
    round: Round, kind: NotificationKind, *, previous_member_ids: Iterable[UUID]
) -> None:
    sentences = dict.fromkeys(previous_member_ids, "You're no longer in a group.")
    sentences |= describe_assignments(round)
    summary = describe_round(round)
    bodies = {member_id: f"{summary}. {sentence}" for member_id, sentence in sentences.items()}
    queue_round_notifications(round, kind, bodies, event_key=round.pairings_version)


def notify_round_changed(round: Round, *, previous_description: str) -> None:
    summary = f"Now {describe_round(round)} (was {previous_description})."
    assignments = describe_assignments(round)
    bodies = {
        member_id: f"{summary} {assignments.get(member_id, '')}".rstrip()
        for member_id in list_player_ids(round)
    }
    # Each edit is an event of its own, even one that restores earlier values.
    queue_round_notifications(round, NotificationKind.ROUND_CHANGED, bodies, event_key=uuid4())


def notify_round_cancelled(round: Round) -> None:
    # An earlier notification that is being retried must not arrive after this one.
    drop_pending_notifications(round_id=round.id)
    bodies = dict.fromkeys(list_player_ids(round), f"{describe_round(round)} is cancelled.")
    queue_round_notifications(round, NotificationKind.ROUND_CANCELLED, bodies, event_key="once")


def notify_player_dropped(round: Round, *, member: Member, group_number: int) -> None:
    admins = Member.objects.filter(is_admin=True).exclude(id=member.id)
    body = f"{describe_round(round)}. Group {group_number} lost {format_names([member])}."
    queue_round_notifications(
        round,
        NotificationKind.PLAYER_DROPPED,
        dict.fromkeys(admins.values_list("id", flat=True), body),
        event_key=round.pairings_version,
    )


def notify_rsvp_due(round: Round) -> None:
    members = Member.objects.active().exclude(rsvps__round=round)
    body = (
        f"Are you in for {describe_round(round)}? "
        f"RSVP by {format_date_and_time(round.rsvp_deadline)}."
    )
    queue_round_notifications(
        round,
        NotificationKind.RSVP_REMINDER,
        dict.fromkeys(members.values_list("id", flat=True), body),
        event_key=round.rsvp_deadline.astimezone(UTC).isoformat(),
        expires_at=round.rsvp_deadline,
    )


def drop_reminders(round: Round, **lookups: object) -> None:
    drop_pending_notifications(kind=NotificationKind.RSVP_REMINDER, round_id=round.id, **lookups)
