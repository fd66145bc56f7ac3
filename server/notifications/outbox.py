"""The interface through which other apps notify members."""

from collections.abc import Sequence
from contextvars import ContextVar
from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import CharField
from django.db.models.functions import Cast

from members.models import Member
from notifications.models import (
    TOGGLE_FIELD_BY_KIND,
    Notification,
    NotificationKind,
    NotificationStatus,
)
from notifications.tasks import dispatch_notifications, queue_task

undispatched_ids: ContextVar[tuple[UUID, ...]] = ContextVar("undispatched_ids", default=())


@dataclass(frozen=True)
class Message:
    member_id: UUID
    title: str
    body: str


def dispatch_committed_notifications() -> None:
    """Queues one task for all of a transaction's rows, however often it was registered."""
    notification_ids = undispatched_ids.get()
    undispatched_ids.set(())
    if notification_ids:
        queue_task(dispatch_notifications.s(notification_ids))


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
    undispatched_ids.set((*undispatched_ids.get(), *(row.id for row in notifications)))
    transaction.on_commit(dispatch_committed_notifications)


def drop_pending_notifications(**lookups: object) -> None:
    """Drops the undelivered rows that match `lookups`.

    Each gives up its deduplication key, so that the member is notified if its cause returns.
    """
    Notification.objects.pending().filter(**lookups).update(
        status=NotificationStatus.DROPPED, deduplication_key=Cast("id", CharField())
    )
