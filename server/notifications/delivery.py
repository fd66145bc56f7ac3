"""Delivers one outbox row: as a push, and as a text if no device acknowledges the push."""

import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from common.text_messages import send_text
from notifications.gateway import get_push_gateway
from notifications.models import TOGGLE_FIELD_BY_KIND, Notification, NotificationStatus

logger = logging.getLogger(__name__)

ACK_TIMEOUT = timedelta(seconds=5)
TEXT_TIMEOUT_SECONDS = 60
# Longer than TEXT_TIMEOUT_SECONDS, so that only a dead worker's lease expires.
LEASE_DURATION = timedelta(minutes=2)
RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=3), timedelta(minutes=9))


@transaction.atomic
def lease_notification(notification_id: UUID) -> Notification | None:
    """Returns the row if it is due, and hides it from other workers for LEASE_DURATION."""
    due_rows = Notification.objects.due().select_related("member")
    notification = due_rows.select_for_update(of=["self"]).filter(id=notification_id).first()
    if notification is not None:
        notification.due_at = timezone.now() + LEASE_DURATION
        notification.save(update_fields=["due_at"])
    return notification


def end_lease(notification: Notification, **changes: object) -> None:
    """Writes `changes`, unless the row was acknowledged, dropped or leased again meanwhile."""
    leased_row = Notification.objects.pending().filter(
        id=notification.id, due_at=notification.due_at
    )
    leased_row.update(**changes)


def is_deliverable(notification: Notification) -> bool:
    member = notification.member
    is_enabled: bool = getattr(member, TOGGLE_FIELD_BY_KIND[notification.kind])
    is_expired = notification.expires_at is not None and notification.expires_at <= timezone.now()
    return member.is_active and is_enabled and not is_expired


def send_as_push(notification: Notification) -> bool:
    return get_push_gateway().send(
        notification.member_id,
        notification.title,
        notification.body,
        notification_id=notification.id,
        kind=notification.kind,
        round_id=notification.round_id,
    )


def send_as_text(notification: Notification) -> None:
    separator = " " if notification.title.endswith((".", "!", "?")) else ". "
    send_text(
        phone=notification.member.phone,
        gateway_domain=notification.member.sms_gateway_domain,
        body=f"Linkside: {notification.title}{separator}{notification.body}",
        timeout_seconds=TEXT_TIMEOUT_SECONDS,
    )


def record_failure(notification: Notification, error: Exception) -> None:
    failure_count = notification.failure_count + 1
    if failure_count > len(RETRY_DELAYS):
        logger.error(
            "Notification %s abandoned after %d attempts: %r", notification.id, failure_count, error
        )
        end_lease(notification, failure_count=failure_count, status=NotificationStatus.FAILED)
    else:
        logger.warning("Notification %s will be retried: %r", notification.id, error)
        due_at = timezone.now() + RETRY_DELAYS[failure_count - 1]
        end_lease(notification, failure_count=failure_count, due_at=due_at)


def attempt_delivery(notification_id: UUID) -> bool:
    """Makes the row's next attempt if it is due. Returns whether it awaits an acknowledgement."""
    notification = lease_notification(notification_id)
    if notification is None:
        return False
    if not is_deliverable(notification):
        end_lease(notification, status=NotificationStatus.DROPPED)
        return False
    try:
        is_awaiting_ack = not notification.is_pushed and send_as_push(notification)
        if not is_awaiting_ack:
            send_as_text(notification)
    except Exception as error:
        record_failure(notification, error)
        return False
    if is_awaiting_ack:
        end_lease(notification, is_pushed=True, due_at=timezone.now() + ACK_TIMEOUT)
    else:
        end_lease(notification, status=NotificationStatus.SENT)
    return is_awaiting_ack


def acknowledge_notification(*, notification_id: UUID, member_id: UUID) -> None:
    """Records that a device of `member_id` displayed the notification, which cancels its text."""
    notifications = Notification.objects.pending().filter(id=notification_id, member_id=member_id)
    notifications.update(status=NotificationStatus.SENT)
