"""The interface through which other apps notify members."""

from collections.abc import Iterable, Sequence
from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from members.models import Member
from notifications.models import Notification, NotificationKind, NotificationStatus

TOGGLE_FIELD_BY_KIND = {
    NotificationKind.PAIRINGS_POSTED: "notify_pairings",
    NotificationKind.PAIRINGS_UPDATED: "notify_pairings",
    NotificationKind.ROUND_CHANGED: "notify_pairings",
    NotificationKind.ROUND_CANCELLED: "notify_pairings",
    NotificationKind.PLAYER_DROPPED: "notify_pairings",
    NotificationKind.RSVP_REMINDER: "notify_rsvp",
    NotificationKind.REFERRAL_RECEIVED: "notify_referrals",
}


@dataclass(frozen=True)
class Message:
    member_id: UUID
    title: str
    body: str


def queue_notifications(
    messages: Sequence[Message],
    *,
    kind: NotificationKind,
    deduplication_key: str,
    round_id: UUID | None = None,
    expires_at: datetime | None = None,
) -> None:
    """Stores `messages` for delivery after commit.

    Skips inactive members, members who turned `kind` off, and members who already have a
    notification with `deduplication_key`. A row not delivered by `expires_at` is dropped.
    """
    recipient_ids = set(
        Member.objects.active()
        .filter(id__in=[message.member_id for message in messages])
        .filter(**{TOGGLE_FIELD_BY_KIND[kind]: True})
        .values_list("id", flat=True)
    )
    notifications = [
        Notification(
            **asdict(message),
            kind=kind,
            deduplication_key=deduplication_key,
            round_id=round_id,
            expires_at=expires_at,
        )
        for message in messages
        if message.member_id in recipient_ids
    ]
    Notification.objects.bulk_create(notifications, ignore_conflicts=True)


def drop_pending_notifications(
    *, kind: NotificationKind, round_id: UUID, member_ids: Iterable[UUID] | None = None
) -> None:
    """Drops the undelivered rows of `kind` for `round_id`, of `member_ids` or of every member."""
    notifications = Notification.objects.filter(
        kind=kind, round_id=round_id, status=NotificationStatus.PENDING
    )
    if member_ids is not None:
        notifications = notifications.filter(member_id__in=member_ids)
    notifications.update(status=NotificationStatus.DROPPED)
