import uuid

from django.db import models

from members.models import Member


class NotificationKind(models.TextChoices):
    PAIRINGS_POSTED = "pairings_posted"
    PAIRINGS_UPDATED = "pairings_updated"
    ROUND_CHANGED = "round_changed"
    ROUND_CANCELLED = "round_cancelled"
    PLAYER_DROPPED = "player_dropped"
    RSVP_REMINDER = "rsvp_reminder"
    REFERRAL_RECEIVED = "referral_received"


class NotificationStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    DROPPED = "dropped"


class Notification(models.Model):
    """An outbox row, written in the transaction that causes it."""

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
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["member", "deduplication_key"], name="one_notification_per_member_and_key"
            )
        ]

    def __str__(self) -> str:
        return f"{self.kind} for member {self.member_id}"
