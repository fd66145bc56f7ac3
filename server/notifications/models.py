import uuid

from django.db import models
from django.utils import timezone

from accounts.models import AuthToken
from members.models import Member

DEVICE_TOKEN_MAX_LENGTH = 255


class NotificationKind(models.TextChoices):
    PAIRINGS_POSTED = "pairings_posted"
    PAIRINGS_UPDATED = "pairings_updated"
    ROUND_CHANGED = "round_changed"
    ROUND_CANCELLED = "round_cancelled"
    PLAYER_DROPPED = "player_dropped"
    RSVP_REMINDER = "rsvp_reminder"
    REFERRAL_RECEIVED = "referral_received"


TOGGLE_FIELD_BY_KIND: dict[str, str] = {
    NotificationKind.PAIRINGS_POSTED: "notify_pairings",
    NotificationKind.PAIRINGS_UPDATED: "notify_pairings",
    NotificationKind.ROUND_CHANGED: "notify_pairings",
    NotificationKind.ROUND_CANCELLED: "notify_pairings",
    NotificationKind.PLAYER_DROPPED: "notify_pairings",
    NotificationKind.RSVP_REMINDER: "notify_rsvp",
    NotificationKind.REFERRAL_RECEIVED: "notify_referrals",
}


class NotificationStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    DROPPED = "dropped"


class NotificationQuerySet(models.QuerySet["Notification"]):
    def pending(self) -> "NotificationQuerySet":
        return self.filter(status=NotificationStatus.PENDING)

    def due(self) -> "NotificationQuerySet":
        return self.pending().filter(due_at__lte=timezone.now())


class Notification(models.Model):
    """An outbox row, written in the transaction that causes it.

    It stays pending until a device acknowledges it or the mail server accepts its text. A worker
    may take it from `due_at`, which a lease, the wait for an acknowledgement and a retry each
    move forward.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    member = models.ForeignKey(Member, models.CASCADE, related_name="notifications")
    kind = models.CharField(max_length=32, choices=NotificationKind)
    title = models.TextField()
    body = models.TextField()
    round_id = models.UUIDField(null=True, blank=True)
    deduplication_key = models.CharField(max_length=200)
    status = models.CharField(
        max_length=16, choices=NotificationStatus, default=NotificationStatus.PENDING
    )
    expires_at = models.DateTimeField(null=True, blank=True)
    due_at = models.DateTimeField(default=timezone.now)
    is_pushed = models.BooleanField(default=False)
    failure_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = NotificationQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["member", "deduplication_key"], name="one_notification_per_member_and_key"
            )
        ]
        indexes = [
            models.Index(
                fields=["due_at"],
                condition=models.Q(status=NotificationStatus.PENDING),
                name="pending_notification_due_at",
            )
        ]

    def __str__(self) -> str:
        return f"{self.kind} for member {self.member_id}"


class Device(models.Model):
    """A phone that may display notifications. Revoking its AuthToken deletes it."""

    auth_token = models.OneToOneField(AuthToken, models.CASCADE, related_name="device")
    token = models.CharField(max_length=DEVICE_TOKEN_MAX_LENGTH, db_index=True)

    def __str__(self) -> str:
        return f"Device of token {self.auth_token_id}"
