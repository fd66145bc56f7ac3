import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.canvas import Signature
from django.utils import timezone
from kombu.exceptions import OperationalError
from redis.exceptions import RedisError

from notifications.delivery import ACK_TIMEOUT, attempt_delivery
from notifications.models import Notification, NotificationQuerySet

logger = logging.getLogger(__name__)

RETENTION_PERIOD = timedelta(days=90)
# Keeps the follow-up task from running just before its row is due.
TIMER_MARGIN = timedelta(milliseconds=250)


def queue_task(signature: Signature) -> None:
    """Tolerates a broker that is down, since `requeue_notifications` finds the rows later."""
    try:
        signature.apply_async()
    except (OperationalError, RedisError) as error:
        logger.warning("Task %s not queued: %s", signature.task, type(error).__name__)


@shared_task
def deliver_notification(notification_id: UUID) -> None:
    is_awaiting_ack = attempt_delivery(notification_id)
    if is_awaiting_ack:
        countdown = (ACK_TIMEOUT + TIMER_MARGIN).total_seconds()
        queue_task(deliver_notification.s(notification_id).set(countdown=countdown))


def queue_deliveries(notifications: NotificationQuerySet) -> None:
    """Gives each due row a task of its own, so that a slow send delays no other."""
    for notification_id in notifications.due().order_by("due_at").values_list("id", flat=True):
        deliver_notification.delay(notification_id)


@shared_task
def dispatch_notifications(notification_ids: Sequence[UUID]) -> None:
    queue_deliveries(Notification.objects.filter(id__in=notification_ids))


@shared_task
def requeue_notifications() -> None:
    """Finds the retries that are due, expired leases, and rows whose task was lost."""
    queue_deliveries(Notification.objects.all())


@shared_task
def purge_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
