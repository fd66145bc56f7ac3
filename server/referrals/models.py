import uuid

from django.db import models

from members.models import Member

DESCRIPTION_MAX_LENGTH = 200
NOTE_MAX_LENGTH = 500
MAX_VALUE_USD = 100_000_000


class ReferralStatus(models.TextChoices):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    DECLINED = "declined"


class Referral(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    giver = models.ForeignKey(Member, models.PROTECT, related_name="referrals_given")
    receiver = models.ForeignKey(Member, models.PROTECT, related_name="referrals_received")
    contact_description = models.CharField(max_length=DESCRIPTION_MAX_LENGTH)
    note = models.CharField(max_length=NOTE_MAX_LENGTH, blank=True)
    est_value_usd = models.PositiveIntegerField(null=True, blank=True)
    referred_on = models.DateField()
    status = models.CharField(max_length=16, choices=ReferralStatus, default=ReferralStatus.PENDING)
    responded_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["-referred_on", "-created_at", "-id"]
        indexes = [
            # The grouped counts of the directory and the board read only these indexes.
            models.Index(
                fields=["giver", "referred_on"],
                condition=models.Q(status="confirmed"),
                name="confirmed_referral_giver",
            ),
            models.Index(
                fields=["receiver"],
                condition=models.Q(status="confirmed"),
                name="confirmed_referral_receiver",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=~models.Q(giver=models.F("receiver")), name="giver_is_not_receiver"
            ),
            models.CheckConstraint(
                condition=models.Q(est_value_usd__lte=MAX_VALUE_USD), name="value_within_limit"
            ),
        ]

    def __str__(self) -> str:
        return f"Referral from member {self.giver_id} to member {self.receiver_id}"
